import { expect, test } from '@/test/e2e/fixtures';
import { expectDose, FOOD_F_NAME } from '@/test/helpers/app';
import {
  addIngredient,
  fillAll,
  logAmount,
  openEditor,
  saveToCard,
  startFood,
} from '@/test/helpers/own-foods';
import { setPremium } from '@/test/helpers/premium';

// Each test starts in a new recipe that holds 400 g of carbohydrate.
test.beforeEach(async ({ app, page }) => {
  await app.setUp();
  await setPremium(page, true);
  await startFood(app);
  await fillAll(app, { Name: 'Pudding grains', 'Carbohydrate per 100 g': '80' });
  await saveToCard(app);
  await app.tap('Back');
  await app.tap('Create custom food');
  await app.tap('Make a recipe');
  await app.field('Name').fill('Sunday pudding');
  await addIngredient(app, 'Pudding grains', '425');
  await addIngredient(app, FOOD_F_NAME, '100');
  await expect(app.part('recipe-total')).toContainText('400 g carbs');
});

test('a plate of a recipe is weighed, and an edit changes no entry @logging', async ({ app }) => {
  await app.field('Cooked weight').fill('2000');
  await saveToCard(app);
  await logAmount(app, '320');
  await expectDose(app.doses('Breakfast'), 64, 6.5);

  await openEditor(app, 'Sunday pudding');
  await app.part('entry').last().click();
  await app.tap('Remove from recipe');
  await app.part('entry').click();
  await app.field('Quantity').fill('250');
  await app.tap('Put in recipe');
  await saveToCard(app);
  await app.tap('Add');
  await expectDose(app.doses('Lunch'), 32, 3);
  await expectDose(app.doses('Breakfast'), 64, 6.5);
});

test('a weight that the ingredients cannot have is refused with the reason', async ({ app }) => {
  await app.tap('Save');
  await expect(app.text('Enter the cooked weight or the number of servings.')).toBeVisible();
  await app.field('Cooked weight').fill('200');
  await expect(
    app.text(/The ingredients hold 40\d g of carbohydrate, protein and fat/),
  ).toBeVisible();
});

test('a recipe that was not weighed is logged in servings alone', async ({ app, page }) => {
  const grams = page.getByRole('tab', { name: 'Grams' });
  await app.field('Number of servings').fill('8');
  await expect(app.part('counted')).toHaveText('50 g carbs per serving');
  await saveToCard(app);
  await expect(grams).toHaveCount(0);
  await logAmount(app, '1.5', 'Number of portions');
  await expectDose(app.doses('Breakfast'), 75, 7.5);

  await openEditor(app, 'Sunday pudding');
  await app.tap('Delete this recipe');
  await app.tap('Delete');
  await expect(app.heading('Add food')).toBeVisible();
  await app.tap('Back');
  await app.entries('Breakfast').click();
  await expect(app.field('Number of portions')).toHaveValue('1.5');
  await expect(grams).toHaveCount(0);
});

test('going back from the search keeps the recipe, and leaving it asks', async ({ app }) => {
  await app.tap('Add ingredient');
  await app.tap('Back');
  await expect(app.part('entry')).toHaveCount(2);
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.heading('Add food')).toBeVisible();
});
