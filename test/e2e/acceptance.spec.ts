import { expect, test } from '@/test/e2e/fixtures';
import { expectDose, FOOD_F_NAME } from '@/test/helpers/app';

test.describe('the free app', { tag: '@acceptance' }, () => {
  test('1. a fresh install leads through the Disclaimer and setup to an empty Diary', async ({
    app,
    page,
  }) => {
    await page.goto('/');
    await expect(app.text('does not replace medical advice')).toBeVisible();
    await app.tap('I understand');
    await expect(app.heading('Profile setup')).toBeVisible();
    await page.reload();
    await expect(app.field('1 unit covers')).toHaveValue('');
    await app.fillProfile();
    await app.tap('Save');
    await expect(app.text('Nothing logged yet. Tap + to add a meal.')).toBeVisible();
    await expect(app.text('Today, 10 Mar')).toBeVisible();
  });

  test('2. the requirement is 2010 kcal', async ({ app }) => {
    await app.setUp();
    await app.tab('Profile');
    await expect(app.button('Daily requirement, 2010 kcal')).toBeVisible();
  });

  test('3. 50 g at breakfast is 30 g and 3 U', async ({ app }) => {
    await app.setUp();
    await app.addFood('50');
    await expectDose(app.doses('Breakfast'), 30, 3);
    await expect(app.doses('Breakfast')).toContainText('Suggestion only');
  });

  test('4. 40 g at lunch is 24 g and 2.5 U', async ({ app }) => {
    await app.setUp();
    await app.addFood('40', { slot: 'Lunch' });
    await expectDose(app.doses('Lunch'), 24, 2.5);
  });

  test('7. a ratio change recalculates today and leaves yesterday', async ({ app }) => {
    await app.setUp();
    await app.addFood('100');
    await app.tap('Previous day');
    await app.addFood('100');
    await app.setRatio('15');
    await expectDose(app.doses('Breakfast'), 60, 6);
    await app.tap('Go to today');
    await expectDose(app.doses('Breakfast'), 60, 4);
  });

  test('8. a star puts a food in Favourites and takes it out', async ({ app }) => {
    await app.setUp();
    await app.openFood('50');
    await app.tap('Add to favourites');
    await app.tap('Back');
    await app.tap('Clear search');
    await app.tab('Favourites');
    await expect(app.part('food')).toHaveText([new RegExp(FOOD_F_NAME)]);
    await app.part('food').click();
    await app.tap('Remove from favourites');
    await app.tap('Back');
    await expect(app.text('Tap the star')).toBeVisible();
    await expect(app.part('food')).toHaveCount(0);
  });

  test('12. search, logging and the rings work offline', async ({ app, context, page }) => {
    await app.setUp();
    await context.setOffline(true);
    await app.addFood('50');
    await expectDose(app.doses('Breakfast'), 30, 3);
    await expect(
      page.getByRole('img', { name: 'Carbohydrate is 30 grams, of 251.' }),
    ).toBeVisible();
  });

  test('a banana added by its portion is still there after a reload', async ({ app, page }) => {
    await app.setUp();
    await app.tap('Add to Breakfast');
    await (await app.search('banana')).click();
    await expect(app.field('Number of portions')).toHaveValue('1');
    await expect(app.part('preview')).toContainText('26.5 g carbs · 122 kcal');
    await app.tap('Add');
    await app.onDiary();
    await page.reload();
    await expect(app.entries('Breakfast')).toContainText('Banana, raw1 × banana (126 g)');
    await expectDose(app.doses('Breakfast'), 26.5, 2.5);
  });
});
