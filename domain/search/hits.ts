/**
 * A matching food packed into one integer, so that thousands sort natively: its score, whether
 * the query had the whole head of its name, and its position, reversed so that ties keep order.
 */
export type Hit = number;

const FOOD_BITS = 17;
export const FOOD_MASK = (1 << FOOD_BITS) - 1;
export const NAMED_FLAG = 1 << FOOD_BITS;
export const SCORE_SHIFT = FOOD_BITS + 1;

export function foodOf(hit: Hit): number {
  return ~hit & FOOD_MASK;
}

export function scoreOf(hit: Hit): number {
  return hit >> SCORE_SHIFT;
}

export function isNamed(hit: Hit): boolean {
  return (hit & NAMED_FLAG) !== 0;
}

export function bestFirst(hits: Hit[]): Int32Array {
  return new Int32Array(hits).sort().reverse();
}
