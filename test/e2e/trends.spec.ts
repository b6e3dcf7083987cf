import { expect, test } from '@/test/e2e/fixtures';
import { expectDose, TODAY, YESTERDAY } from '@/test/helpers/app';

const EARLIER = '2027-02-20';
const chartOf = (page) => page.getByRole('img', { name: /^Carbohydrate each day/ });

test('with nothing logged, Trends says so', async ({ app }) => {
  await app.setUp();
  await app.tab('Trends');
  await expect(app.text('No entries in this period')).toBeVisible();
});

test.describe('with two days logged', () => {
  test.beforeEach(async ({ app }) => {
    await app.setUp();
    await app.addFood('100');
    await app.tap('Treat a low');
    await app.tap('Log 15 g');
    await app.onDiary();
    await app.field('Calendar').fill(EARLIER);
    await app.addFood('50');
    await app.tab('Trends');
  });

  test('figures cover the logged days of the period, and other days are gaps', async ({
    app,
    page,
  }) => {
    await expect(app.text('1 of 7 days logged')).toBeVisible();
    await app.tab('30 days');
    await expect(chartOf(page)).toHaveAccessibleName(
      'Carbohydrate each day, 9 Feb 2027 to 10 Mar 2027, with 2 of 30 days logged. The average is 52.5 grams, the least 30 and the most 75.',
    );
    await expect(app.part(`bar-${TODAY}`).locator('div')).toHaveCount(2);
    await expect(app.part(`bar-${YESTERDAY}`).locator('div')).toHaveCount(0);
    await expect(app.text('Estimated target 251 g')).toBeVisible();
    await expectDose(app.doses('A typical day'), 45, 4.5);
    await expect(app.card('Lows treated')).toContainText('1 in this period');
  });

  test('a bar leads to its day', async ({ app }) => {
    await app.tab('90 days');
    await app.part(`bar-${EARLIER}`).click();
    await expectDose(app.doses('Breakfast'), 30, 3);
  });

  test('so does the list of days', async ({ app }) => {
    await app.tab('90 days');
    await app.tap('List the days');
    await expect(app.button('Wed 10 Mar, 75 g carbs, 1 low')).toBeVisible();
    await app.tap('Sat 20 Feb, 30 g carbs');
    await expectDose(app.doses('Breakfast'), 30, 3);
  });
});
