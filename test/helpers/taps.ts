import type { Page } from '@playwright/test';

/** Starts counting real presses. The function that it returns gives the count so far. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    document.addEventListener('pointerdown', () => taps.count++, true);
    return taps;
  });
  return () => counter.evaluate((taps) => taps.count);
}
