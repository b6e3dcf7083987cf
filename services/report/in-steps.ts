export type OnProgress = (share: number) => void;

const ITEMS_PER_STEP = 31;

/** Maps a long list in steps, and lets the screen draw between them. */
export async function mapInSteps<T, Result>(
  items: readonly T[],
  convert: (item: T) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item));
    if (results.length % ITEMS_PER_STEP > 0) continue;
    onProgress?.(results.length / items.length);
    await new Promise((resolve) => setTimeout(resolve));
  }
  onProgress?.(1);
  return results;
}
