import { expect, test } from '@/test/e2e/fixtures';
import { expectDose, FOOD_F_NAME, YESTERDAY } from '@/test/helpers/app';
import { fillAll, logAmount, openEditor, saveToCard, startFood } from '@/test/helpers/own-foods';
import { setPremium } from '@/test/helpers/premium';
import { countTaps } from '@/test/helpers/taps';

const tick = (page, name) =>
  page.getByRole('checkbox', { name: `Tick ${name}`, exact: true }).click();

/** Yesterday's breakfast: 30 + 21 + 12.7 g of carbohydrate, with a recorded dose. */
async function logYesterday(app) {
  await app.setClock('08:00', YESTERDAY);
  await app.setUp();
  await app.addFood('50');
  await app.addFood('100', { query: 'Banana, raw' });
  await app.addFood('100', { query: 'Apple, raw' });
  await app.recordDose();
  await app.setClock('07:30');
}

test.describe('quick logging', { tag: '@logging' }, () => {
  test('the last meal is repeated in 1 tap, at today’s ratio and time', async ({ app, page }) => {
    await logYesterday(app);
    await app.setRatio('15');
    await expect(app.button(/^Repeat/)).toContainText(`${FOOD_F_NAME}: 50 g`);
    const taps = await countTaps(page);
    await app.tap(/^Repeat/);
    await expectDose(app.part('insulin-lead'), 63.7, 4);
    await expect(app.entries('Breakfast')).toHaveText([/07:30/, /07:30/, /07:30/]);
    expect(await taps()).toBe(1);
  });

  test('three recent foods take 5 taps, with a running dose', async ({ app, page }) => {
    await logYesterday(app);
    const taps = await countTaps(page);
    await app.tap('Add to Lunch');
    await tick(page, FOOD_F_NAME);
    await expectDose(app.part('insulin-lead'), 30, 3);
    await tick(page, 'Banana, raw');
    await tick(page, 'Apple, raw');
    await expectDose(app.part('insulin-lead'), 63.7, 6.5);
    await app.tap('Add 3 foods');
    await expectDose(app.doses('Lunch'), 63.7, 6.5);
    expect(await taps()).toBe(5);
  });

  test('a saved meal takes 3 taps, and can be renamed and deleted', async ({ app, page }) => {
    await logYesterday(app);
    await app.tap('Previous day');
    await app.tap('More for Breakfast');
    await app.tap('Save as a meal');
    await app.field('Meal name').fill('Usual');
    await app.tap('Save');
    await app.tap('Go to today');

    const taps = await countTaps(page);
    await app.tap('Add to Dinner');
    await tick(page, 'Usual');
    await app.tap('Add 3 foods');
    await expectDose(app.doses('Dinner'), 63.7, 6.5);
    expect(await taps()).toBe(3);

    await app.tap('Add to Dinner');
    await app.tap('Edit Usual');
    await app.field('Meal name').fill('Weekday');
    await app.tap('Save');
    await app.tap('Edit Weekday');
    await app.tap('Delete meal');
    await expect(app.part('food')).toHaveCount(3);
    await app.tap('Undo');
    await expect(app.button('Edit Weekday')).toBeVisible();
  });

  test('ticked foods survive searches and a Food card, and count the sitting', async ({
    app,
    page,
  }) => {
    await app.setUp();
    await app.addFood('50');
    await app.tap('Add to Breakfast');
    await tick(page, FOOD_F_NAME);
    await (await app.search('Banana, raw')).click();
    await app.tab('Grams');
    await app.field('Quantity').fill('100');
    await app.tap('Put with the ticked foods');
    await app.search('rice');
    await expect(app.part('plate')).toContainText(`${FOOD_F_NAME}: 50 gBanana, raw: 100 g`);
    await expectDose(app.part('insulin-lead'), 81, 8);
    await app.tap('Back');
    await app.tap('Keep editing');
    await app.tap('Add 2 foods');
    await expectDose(app.doses('Breakfast'), 81, 8);
  });

  test('a ticked food that is then edited is saved with its new figures', async ({ app, page }) => {
    await app.setUp();
    await setPremium(page, true);
    await startFood(app);
    await fillAll(app, { Name: 'Zbar', 'Carbohydrate per 100 g': '60' });
    await saveToCard(app);
    await app.tap('Back');
    const row = await app.search('Zbar');
    await tick(page, 'Zbar');
    await row.click();
    await app.tap('Edit this food');
    await app.field('Carbohydrate per 100 g').fill('30');
    await saveToCard(app);
    await app.tap('Back');
    await app.tap('Add 1 food');
    await expectDose(app.doses('Breakfast'), 30, 3);
  });

  test('a repeat uses a corrected food’s new figures', async ({ app, page }) => {
    await app.setClock('08:00', YESTERDAY);
    await app.setUp();
    await setPremium(page, true);
    await startFood(app);
    await fillAll(app, { Name: 'Zloaf', 'Carbohydrate per 100 g': '80' });
    await saveToCard(app);
    await logAmount(app, '100');
    await app.setClock('08:00');
    await openEditor(app, 'Zloaf');
    await app.field('Carbohydrate per 100 g').fill('8');
    await saveToCard(app);
    await logAmount(app, '10');
    await expect(app.button(/^Repeat/)).toContainText('· 8 g carbs');
    await app.tap(/^Repeat/);
    await expectDose(app.doses('Breakfast'), 8, 1);
  });

  test('the Food card opens on the amount last used', async ({ app }) => {
    await app.setUp();
    await app.addFood('37,5');
    await app.tap('Add to Lunch');
    await app.part('food').click();
    await expect(app.field('Quantity')).toHaveValue('37.5');
  });

  test('a copied slot keeps its sittings apart and leaves its record behind', async ({ app }) => {
    await app.setUp();
    await app.addCarbs('20', { slot: 'Snacks', time: '09:00' });
    await app.addCarbs('25', { slot: 'Snacks' });
    await app.recordDose('4');
    await app.tap('More for Snacks');
    await app.tap('Copy to another day or slot');
    await app.field('Date').fill(YESTERDAY);
    await app.choose('Lunch');
    await app.tap('Copy');
    await expectDose(app.doses('Lunch').nth(0), 20, 2);
    await expectDose(app.doses('Lunch').nth(1), 25, 2.5);
    await expect(app.card('Lunch')).not.toContainText('Recorded');
  });

  test('a repeat, an add and a delete can each be undone', async ({ app }) => {
    await logYesterday(app);
    await app.tap(/^Repeat/);
    await app.tap('Undo');
    await app.tap(/^Repeat/);
    await app.addFood('10');
    await app.tap('Undo');
    await expect(app.entries('Breakfast')).toHaveCount(3);
    await app.entries('Breakfast').first().click();
    await app.tap('Delete entry');
    await app.tap('Delete');
    await expect(app.entries('Breakfast')).toHaveCount(2);
    await app.tap('Undo');
    await expectDose(app.doses('Breakfast'), 63.7, 6.5);
  });

  test('a repeat meets the outsize question too', async ({ app }) => {
    await app.setClock('08:00', YESTERDAY);
    await app.setUp();
    await app.addFood('150');
    await app.setClock('08:00');
    await app.setRatio('5');
    await app.tap(/^Repeat/);
    await expectDose(app.sheet(), 90, 18);
    await app.tap('No, go back');
    await expect(app.entries('Breakfast')).toHaveCount(0);
  });

  test('a search from Favourites reaches the archive, and odd text is safe', async ({ app }) => {
    await app.setUp();
    await app.tap('Add to Lunch');
    await app.tab('Favourites');
    await expect(await app.search('lentils')).toBeVisible();
    await app.search('zzqx (*🍕'.repeat(1200));
    await expect(app.text('No food found')).toBeVisible();
  });
});
