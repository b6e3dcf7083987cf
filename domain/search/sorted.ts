/** The first position in a sorted list whose text is not before `text`. */
export function lowerBound(sorted: readonly string[], text: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The position of `text` in a sorted list, or -1. */
export function positionOf(sorted: readonly string[], text: string): number {
  const at = lowerBound(sorted, text);
  return sorted[at] === text ? at : -1;
}
