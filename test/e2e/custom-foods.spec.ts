import { expect, test } from '@/test/e2e/fixtures';
import { expectDose } from '@/test/helpers/app';
import { chooseBackup, confirm, downloadBackup, openBackup } from '@/test/helpers/backup';
import { fillAll, logAmount, openEditor, saveToCard, startFood } from '@/test/helpers/own-foods';
import { setPremium } from '@/test/helpers/premium';

const CARBS = 'Carbohydrate per 100 g';
const FLAPJACK = { Name: 'Gran’s flapjack', [CARBS]: '60' };

test.beforeEach(async ({ app, page }) => {
  await app.setUp();
  await setPremium(page, true);
  await startFood(app);
});

async function logFlapjack(app, more = {}) {
  await fillAll(app, { ...FLAPJACK, ...more });
  await saveToCard(app);
  await logAmount(app, '50');
}

test('9. a deleted custom food stays in the diary @acceptance', async ({ app, page }) => {
  await logFlapjack(app, { Energy: '450', Fat: '20' });
  await openEditor(app, FLAPJACK.Name);
  await app.field('Fat').fill('21');
  await app.tap('Delete this food');
  await app.tap('Delete');
  await expect(app.heading('Add food')).toBeVisible();
  await expect(app.part('food').filter({ hasText: FLAPJACK.Name })).toHaveCount(0);

  await page.goto('/');
  await expectDose(app.doses('Breakfast'), 30, 3);
  await app.entries('Breakfast').filter({ hasText: FLAPJACK.Name }).click();
  await expect(app.part('nutrient-kcal')).toContainText('450 kcal');
  await app.field('Quantity').fill('100');
  await app.tap('Save');
  await expectDose(app.doses('Breakfast'), 60, 6);
});

test('A7: an edit reaches a ticked food and no entry', async ({ app, page }) => {
  await logFlapjack(app);
  await app.tap('Add to Lunch');
  await page.getByRole('checkbox', { name: FLAPJACK.Name }).click();
  await app.part('food').click();
  await app.tap('Edit this food');
  await app.field(CARBS).fill('30');
  await saveToCard(app);
  await app.tap('Back');
  await app.tap('Add 1 food');
  await expectDose(app.doses('Lunch'), 15, 1.5);
  await expectDose(app.doses('Breakfast'), 30, 3);
});

test('a label per serving is stored per 100 g and gives a portion', async ({ app }) => {
  await app.choose('Per serving');
  await app.tap('Add a portion');
  await fillAll(app, {
    Name: "M&M's <mini>",
    'Brand (optional)': 'Гречка',
    'Serving weight': '36',
    'Carbohydrate per serving': '18',
    Salt: '0,18',
    'Portion 1': 'bag',
    'Weight of portion 1': '90',
  });
  await saveToCard(app);
  await expect(app.heading("M&M's <mini> (Гречка)")).toBeVisible();
  await expect(app.part('nutrient-carbs')).toContainText('50 g');
  await expect(app.part('nutrient-sodiumMg')).toContainText('200 mg');
  await expect(app.part('preview')).toContainText('18 g carbs');

  await app.choose('bag · 90 g');
  await app.tap('Edit this food');
  await app.field('Weight of portion 1').fill('80');
  await saveToCard(app);
  await expect(app.part('preview')).toContainText('40 g carbs');
});

test('a US label loses its fibre once, however often it is saved', async ({ app }) => {
  const printed = { 'Total carbohydrate per serving': '19', 'Dietary fibre per serving': '15' };
  await app.choose('US');
  await fillAll(app, { Name: 'Wrap', 'Serving weight': '43', ...printed });
  await expect(app.part('counted')).toContainText('Counts as 4 g carbs per serving');
  await saveToCard(app);
  await app.tap('Edit this food');
  for (const [label, text] of Object.entries(printed))
    await expect(app.field(label)).toHaveValue(text);
  await saveToCard(app);
  await app.tap('Add');
  await expectDose(app.doses('Breakfast'), 4, 0.5);
});

test('an impossible food is refused, and leaving asks first', async ({ app }) => {
  await fillAll(app, { [CARBS]: '64.4', Protein: '32.2', Fat: '3.5' });
  await app.tap('Save');
  await expect(app.text('Enter a name.')).toBeVisible();
  await expect(app.text('come to 100.1 g')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');
  await fillAll(app, { Name: 'Powder', Fat: '3.4' });
  await saveToCard(app);
});

test('a failed save keeps the typing, and a double tap makes one food', async ({ app, page }) => {
  await fillAll(app, FLAPJACK);
  await app.storageFault('failWrites');
  await app.tap('Save');
  await expect(app.text('Could not save')).toBeVisible();
  await app.storageFault('slow');
  await app.button('Save').dblclick();
  await expect(app.heading(FLAPJACK.Name)).toBeVisible();
  await page.goto('/my-foods');
  await expect(app.part('food')).toHaveCount(1);
});

test('an alcoholic drink shows the figure for the food alone', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'Alcoholic drink' }).click();
  await logFlapjack(app, { Name: 'Sloe gin' });
  await expect(app.card('Breakfast')).toContainText('Food alone');
});

test('My foods searches, deletes and undoes', async ({ app }) => {
  await logFlapjack(app);
  await app.openFromProfile('My foods');
  await app.tap('New food');
  await fillAll(app, { Name: 'Apple cake', [CARBS]: '40' });
  await app.tap('Save');
  await expect(app.part('food')).toHaveText([/Apple cake/, /flapjack/]);
  await app.search('flap');
  await expect(app.part('food')).toHaveText([/flapjack/]);

  await app.part('food').click();
  await app.tap('Delete this food');
  await app.tap('Delete');
  await expect(app.text('No food found')).toBeVisible();
  await app.tap('Undo');
  await expect(app.part('food')).toHaveText([/flapjack/]);
});

test('B6: after a lapse a custom food is logged but not edited', async ({ app, page }) => {
  await logFlapjack(app);
  await setPremium(page, false);
  await openEditor(app, FLAPJACK.Name);
  await expect(app.button('Restore purchases')).toBeVisible();
  await app.tap('Back');
  await logAmount(app, '100');
  await expectDose(app.doses('Lunch'), 60, 6);
  await page.goto('/recipe');
  await expect(app.button('Restore purchases')).toBeVisible();
});

test('My foods holds 600 foods and states an unreadable one', async ({ app, page }) => {
  await logFlapjack(app);
  await openBackup(app);
  const backup = JSON.parse(await downloadBackup(app));
  const table = backup.tables.customFoods;
  const [cells] = table.rows;
  const row = (fields) => table.columns.map((column, at) => fields[column] ?? cells[at]);
  table.rows = Array.from({ length: 600 }, (_, n) =>
    row({ id: `custom:${n}`, name: n ? `Bake ${n}` : 'Zabaglione' }),
  );
  table.unreadable = [row({ definition: '{' })];
  await chooseBackup(app, JSON.stringify(backup));
  await confirm(app);

  await page.goto('/my-foods');
  await expect(app.text('600 foods')).toBeVisible();
  await expect(app.text('1 of your foods could not be read')).toBeVisible();
  expect(await app.part('food').count()).toBeLessThan(100);
  await app.search('zaba');
  await expect(app.part('food')).toHaveText([/Zabaglione/]);
});
