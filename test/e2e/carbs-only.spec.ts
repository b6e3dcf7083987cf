import { expect, test } from '@/test/e2e/fixtures';
import { expectDose, FOOD_F_NAME } from '@/test/helpers/app';
import { fillAll } from '@/test/helpers/own-foods';
import { countTaps } from '@/test/helpers/taps';

test.beforeEach(({ app }) => app.setUp());

test('carbohydrate only takes 3 taps and saves no food @logging', async ({ app, page }) => {
  const taps = await countTaps(page);
  await app.tap('Add to Lunch');
  await app.tap('Carbs only');
  await expect(app.field('Carbohydrate')).toBeFocused();
  await page.keyboard.type('45');
  await app.tap('Add');
  await expectDose(app.doses('Lunch'), 45, 4.5);
  expect(await taps()).toBe(3);

  await app.tap('Add to Lunch');
  await app.tab('Recent');
  await expect(app.text('Foods that you log appear here')).toBeVisible();
  await app.tap('Back');
  await app.tab('Nutrition');
  await expect(app.part('nutrient-fat')).toContainText('1 food has no value');
});

test('two amounts of carbohydrate both join the ticked foods', async ({ app, page }) => {
  await app.addFood('50');
  await app.tap('Add to Lunch');
  await page.getByRole('checkbox', { name: FOOD_F_NAME }).click();
  for (const grams of ['10', '20']) {
    await app.tap('Carbs only');
    await app.field('Carbohydrate').fill(grams);
    await app.tap('Put with the ticked foods');
  }
  await app.tap('Add 3 foods');
  await expectDose(app.doses('Lunch'), 60, 6);
});

test('a UK label is weighed, and an outsize amount is questioned', async ({ app }) => {
  await app.tap('Add to Lunch');
  await app.tap('Carbs only');
  await app.tab('From a label');
  await fillAll(app, { 'Carbohydrate per 100 g': '60', 'Weight eaten': '1500' });
  await app.tap('Add');
  await expect(app.sheet()).toContainText('This holds 900 g');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a label gives no dose until its fibre is known', async ({ app }) => {
    await app.tap('Add to Dinner');
    await app.tap('Carbs only');
    await app.tab('From a label');
    await fillAll(app, {
      'Serving weight': '43',
      'Total carbohydrate per serving': '19',
      'Servings eaten': '2',
      'Name (optional)': 'Wraps',
    });
    await app.tap('Add');
    await expect(app.text('Enter the fibre, or 0')).toBeVisible();
    await expect(app.part('preview')).toContainText('–');

    await app.field('Dietary fibre per serving').fill('15');
    await app.tap('Add');
    await expectDose(app.doses('Dinner'), 8, 1);
    await expect(app.entries('Dinner')).toContainText('Wraps2 × serving (86 g)');
  });
});
