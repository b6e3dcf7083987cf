/** The first position in a sorted list whose text is not before `text`. */
export function lowerBound(length: number, textAt: (at: number) => string, text: string): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (textAt(middle) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The position of `text` in a sorted list, or -1. */
export function positionOf(sorted: readonly string[], text: string): number {
  const found = lowerBound(sorted.length, (at) => sorted[at], text);
  return sorted[found] === text ? found : -1;
}

/** Where the texts that begin with `prefix` start and end in a sorted list. */
export function prefixRange(sorted: readonly string[], prefix: string): [number, number] {
  const bound = (text: string) => lowerBound(sorted.length, (at) => sorted[at], text);
  return [bound(prefix), bound(`${prefix}\uffff`)];
}
