import { expect, test } from '@/test/e2e/fixtures';
import { axeViolations, doubleText, layoutFaults } from '@/test/helpers/audit';
import { TOURS } from '@/test/helpers/tours';

const settled = (page) => expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

test.describe('accessibility', { tag: '@a11y' }, () => {
  test.slow();

  for (const [area, tour] of Object.entries(TOURS)) {
    test(`${area}: no axe violation in light or dark, and no small control`, async ({
      app,
      page,
    }) => {
      await tour(app, async (name) => {
        await settled(page);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          expect.soft(await axeViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        }
        expect.soft(await layoutFaults(page), name).toEqual([]);
      });
    });

    test(`${area}: nothing is cut or out of reach at 320 px with text at 200 %`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await doubleText(page);
      await tour(app, async (name) => {
        await settled(page);
        expect.soft(await layoutFaults(page), name).toEqual([]);
      });
    });
  }

  test('a dose is spoken as a sentence', async ({ app }) => {
    await app.setUp();
    await app.addFood('40');
    await expect(app.doses('Breakfast')).toHaveAccessibleName(
      'Meal at 12:00: 2.5 units for 24 grams of carbohydrate. Suggestion only.',
    );
  });

  test('with reduced motion a ring jumps straight to its share', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.setUp();
    const arc = page
      .getByRole('img', { name: /^Carbohydrate is/ })
      .locator('circle')
      .last();
    const offsets = await arc.evaluateHandle((circle) => {
      const seen = new Set();
      const note = () => seen.add(circle.getAttribute('stroke-dashoffset'));
      note();
      new MutationObserver(note).observe(circle, { attributes: true });
      return seen;
    });
    await app.addFood('100');
    await expect(arc).toHaveAttribute('stroke-dashoffset', /^155\.4/);
    expect(await offsets.evaluate((seen) => seen.size)).toBe(2);
  });

  for (const [locale, day, dose] of [
    ['de-DE', 'Today, 10. März', /12:00.*2,5 U/],
    ['en-US', 'Today, Mar 10', /12:00\sPM.*2\.5 U/],
  ]) {
    test.describe(locale, () => {
      test.use({ locale });
      test('dates, times and the decimal mark follow the region', async ({ app }) => {
        await app.setUp();
        await app.addFood('40');
        await expect(app.text(day)).toBeVisible();
        await expect(app.doses('Breakfast')).toContainText(dose);
      });
    });
  }
});
