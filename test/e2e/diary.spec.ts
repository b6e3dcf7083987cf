import { expect, test } from '@/test/e2e/fixtures';
import { expectDose, TODAY, YESTERDAY } from '@/test/helpers/app';

test('a food joining a meal shows its own share and the meal’s dose', async ({ app }) => {
  await app.setUp({ ratio: '30' });
  for (let count = 0; count < 3; count++) await app.addCarbs('8');
  await app.openCarbs('8');
  await expect(app.part('insulin-lead')).toContainText('adds 0.26 U');
  await expectDose(app.part('insulin-lead'), 32, 1);
  await app.tap('Add');
  await expectDose(app.doses('Breakfast'), 32, 1);
  await expect(app.entries('Breakfast').filter({ hasText: /\d U/ })).toHaveCount(0);
});

test('tapping a dose shows its working', async ({ app }) => {
  await app.setUp({ ratio: '30' });
  await app.addCarbs('22,54');
  await app.doses('Breakfast').click();
  await expect(app.sheet()).toContainText('22.54 g ÷ 30 = 0.75 → 1 U');
  await expect(app.sheet()).toContainText(
    'glucose level and any insulin still active are not counted',
  );
});

test('an invalid amount says why, previews a dash and cannot be saved', async ({ app }) => {
  await app.setUp();
  await app.openFood('50');
  for (const [text, reason] of [
    ['', 'Enter the weight'],
    ['1,000', 'thousands or decimals'],
    ['12abc', 'only digits'],
    ['5001', 'at most 5000'],
  ]) {
    await app.field('Quantity').fill(text);
    await expect(app.text(reason)).toBeVisible();
    await expect(app.part('insulin-lead')).not.toContainText(/\d/);
    await app.tap('Add');
  }
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.text('Nothing logged yet')).toBeVisible();
});

test('a double tap on slow storage saves once, and the same food twice makes two rows', async ({
  app,
}) => {
  await app.setUp();
  await app.openFood('50');
  await app.storageFault('slow');
  await app.button('Add').dblclick();
  await app.onDiary();
  await app.addFood('50');
  await expect(app.entries('Breakfast')).toHaveCount(2);
});

test('an entry can be changed, moved to another slot and day, and deleted', async ({ app }) => {
  await app.setUp();
  await app.setRatio('15');
  await app.addFood('50');
  await app.entries('Breakfast').click();
  await app.field('Quantity').fill('100');
  await app.choose('Dinner');
  await app.field('Date').fill(YESTERDAY);
  await app.field('Time').fill('19:30');
  await app.tap('Save');
  await expect(app.text('Yesterday, 9 Mar')).toBeVisible();
  await expect(app.entries('Dinner')).toContainText('100 g · 19:30');
  await expectDose(app.doses('Dinner'), 60, 6);
  await app.entries('Dinner').click();
  await app.tap('Delete entry');
  await app.tap('Delete');
  await expect(app.text('Nothing logged yet')).toBeVisible();
});

test('a snack on another day asks for its time', async ({ app }) => {
  await app.setUp();
  await app.field('Calendar').fill('2027-02-01');
  await app.openFood('50', { slot: 'Snacks' });
  await app.tap('Add');
  await expect(app.text('Choose the time it was eaten.').first()).toBeVisible();
  await app.field('Time').fill('15:10');
  await app.tap('Add');
  await expect(app.entries('Snacks')).toHaveText([/15:10/]);
});

test('a swipe turns the day', async ({ app, page }) => {
  await app.setUp();
  const { y } = await app.card('Lunch').boundingBox();
  await page.mouse.move(60, y + 20);
  await page.mouse.down();
  await page.mouse.move(260, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(app.field('Calendar')).toHaveValue(YESTERDAY);
  await expect(app.text('Not today')).toBeVisible();
});

test('a Diary left on today moves on at midnight', async ({ app, page }) => {
  await app.setClock('23:59');
  await app.setUp();
  await app.addFood('50');
  await page.clock.setFixedTime(new Date('2027-03-11T00:00:01Z'));
  await expect(app.text('Today, 11 Mar')).toBeVisible();
  await expect(app.entries('Breakfast')).toHaveCount(0);
  await app.tap('Show that meal');
  await expectDose(app.doses('Breakfast'), 30, 3);
});

for (const [timezoneId, instant, time] of [
  ['Pacific/Auckland', '2027-03-09T11:30Z', '00:30'],
  ['America/Los_Angeles', '2027-03-11T07:30Z', '23:30'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test(`${time} belongs to the local date`, async ({ app, page }) => {
      await page.clock.setFixedTime(new Date(instant));
      await app.setUp();
      await app.addFood('50');
      await app.entries('Breakfast').click();
      await expect(app.field('Date')).toHaveValue(TODAY);
      await expect(app.field('Time')).toHaveValue(time);
    });
  });
}

test('Nutrition gives each total, its share of the reference and what is missing', async ({
  app,
}) => {
  await app.setUp();
  await app.addFood('100');
  await app.addCarbs('5');
  await app.tab('Nutrition');
  await expect(app.part('nutrient-carbs')).toHaveText('Carbohydrate65 g25 %');
  await expect(app.part('nutrient-sugars')).toContainText('1 food has no value for this.');
});

test('the new dose is in sight after a save on a long day', async ({ app }) => {
  await app.setUp();
  for (const slot of ['Breakfast', 'Lunch', 'Dinner'])
    await app.addCarbs('30', { slot, time: '09:00' });
  await app.openCarbs('20');
  await app.choose('Snacks');
  await app.tap('Add');
  await expect(app.doses('Snacks')).toBeInViewport({ ratio: 1 });
});

test('setup names each field that is wrong', async ({ app, page }) => {
  await page.goto('/');
  await app.tap('I understand');
  await app.fillProfile({ birthDate: '2026-12-01', height: '1,65', weight: '400', ratio: '151' });
  await app.tap('Save');
  for (const problem of ['at least 1 year', 'from 50 to 250', 'from 2 to 350', 'from 1 to 150']) {
    await expect(app.text(problem)).toBeVisible();
  }
});

test('a refused form scrolls to its first problem', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await app.tap('I understand');
  await app.field('1 unit covers').fill('10');
  await expect(page.getByRole('radio', { name: 'Female' })).not.toBeInViewport();
  await app.tap('Save');
  await expect(app.text('Choose one.').first()).toBeInViewport();
});

test('leaving Personal data with unsaved typing asks first', async ({ app }) => {
  await app.setUp();
  await app.openFromProfile('Personal data');
  await app.field('Weight').fill('70');
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');
  await expect(app.button('Daily requirement, 2160 kcal')).toBeVisible();
});
