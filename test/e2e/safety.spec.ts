import { expect, test } from '@/test/e2e/fixtures';
import { expectDose } from '@/test/helpers/app';
import { setPremium } from '@/test/helpers/premium';
import { countTaps } from '@/test/helpers/taps';

const CHILD = { birthDate: '2022-09-01', height: '104', weight: '17', ratio: '15' };

test.describe('dose safety', { tag: '@safety' }, () => {
  test('B1: each sitting has its own dose, and only the latest is to be acted on', async ({
    app,
  }) => {
    await app.setClock('22:00');
    await app.setUp();
    for (const [carbs, time] of [
      ['20', '10:30'],
      ['25', '16:00'],
    ])
      await app.addCarbs(carbs, { slot: 'Snacks', time });
    await app.openCarbs('15', { slot: 'Snacks' });
    await expectDose(app.part('insulin-lead'), 15, 1.5);
    await app.tap('Add');

    const doses = app.doses('Snacks');
    await expectDose(doses.nth(0), 20, 2);
    await expectDose(doses.nth(1), 25, 2.5);
    await expectDose(app.part('insulin-lead'), 15, 1.5);
    await expect(app.part('insulin-lead')).toHaveCount(1);
    await expectDose(app.part('insulin-minor'), 60, 6);
    await expect(app.part('insulin-minor')).toContainText('not one dose');

    await app.setClock('07:00', '2027-03-11');
    await app.tap('Previous day');
    await expect(doses).toHaveCount(4);
    await expect(app.part('insulin-lead')).toHaveCount(0);
  });

  for (const isRecorded of [false, true]) {
    test(`B2: a second helping leads with its own dose, ${isRecorded ? 'with' : 'without'} a record`, async ({
      app,
    }) => {
      await app.setUp();
      await app.addFood('100');
      if (isRecorded) await app.recordDose();
      await app.setClock('12:20');
      await app.openFood('50');
      await expectDose(app.part('insulin-lead'), 30, 3);
      await app.tap('Add');
      await app.onDiary();
      await expect(app.part('insulin-lead')).toContainText('Added since');
      await expectDose(app.part('insulin-lead'), 30, 3);
      await expect(app.doses('Breakfast').filter({ hasText: '9 U' })).toContainText(
        isRecorded ? 'not one dose' : 'only if nothing was taken yet',
      );
    });
  }

  test('B2: a record survives edits and ratio changes, and can be corrected or removed', async ({
    app,
  }) => {
    await app.setUp();
    await app.addFood('100');
    await app.recordDose('5,5');
    await app.setRatio('15');
    await app.entries('Breakfast').click();
    await app.field('Quantity').fill('80');
    await app.tap('Save');
    await expectDose(app.doses('Breakfast'), 60, 5.5);
    await expect(app.card('Breakfast')).toContainText('12 g less than this dose was taken for');

    await app.doses('Breakfast').click();
    await app.field('Units taken').fill('5');
    await app.tap('Save correction');
    await expectDose(app.doses('Breakfast'), 60, 5);
    await app.doses('Breakfast').click();
    await app.tap('Remove record');
    await expectDose(app.doses('Breakfast'), 48, 3);
  });

  test('B2: food that replaces a refused meal is not dosed again', async ({ app }) => {
    await app.setUp(CHILD);
    await app.addFood('75');
    await app.recordDose();
    await app.entries('Breakfast').click();
    await app.tap('Delete entry');
    await app.tap('Delete');
    await app.openCarbs('30');
    await expectDose(app.part('insulin-lead'), 0, 0);
    await expect(app.part('insulin-lead')).toContainText('covers 45 g that were not eaten');
    await app.field('Carbohydrate').fill('60');
    await app.tap('Add');
    await app.onDiary();
    await expectDose(app.part('insulin-lead'), 15, 1);
  });

  test('B2: a record ten times the suggestion is questioned', async ({ app }) => {
    await app.setUp();
    await app.addFood('25');
    await app.tap('Record dose taken');
    await app.field('Units taken').fill('15');
    await app.tap('Record');
    await app.tap('Yes, record 15 units');
    await expectDose(app.doses('Breakfast'), 15, 15);
  });

  test('B3: a low takes two taps, remembers its amount and never has units', async ({
    app,
    page,
  }) => {
    await app.setUp();
    const taps = await countTaps(page);
    await app.tap('Treat a low');
    await app.tap('Log 15 g');
    await expect(app.card('Lows treated')).toContainText('15 g carbs, no insulin');
    expect(await taps()).toBe(2);

    await app.tap('Treat a low');
    await app.field('Carbohydrate taken').fill('120');
    await app.tap('Log 120 g');
    await app.tap('Treat a low');
    await expect(app.field('Carbohydrate taken')).toHaveValue('120');
    await app.tap('Back');

    await app.addFood('25');
    await app.entries('Breakfast').click();
    await page.getByRole('switch', { name: 'Treating a low' }).click();
    await app.tap('Save');
    await expect(app.entries('Lows treated')).toHaveCount(3);
    await expect(app.part(/^insulin-/)).toHaveCount(0);
    await expect(page.getByRole('img', { name: /Carbohydrate is 150 grams/ })).toBeVisible();
  });

  test('B4: a ratio under 4 is questioned, and can be converted or kept', async ({ app, page }) => {
    await page.goto('/');
    await app.tap('I understand');
    await app.fillProfile({ ratio: '1.5' });
    await expectDose(app.part('insulin-minor'), 60, 40);
    await app.tap('Save');
    await expect(app.sheet()).toContainText('Did you mean units per 10 g?');
    await app.tap('Use 6.7 g/U');
    await expectDose(app.part('insulin-minor'), 60, 9);
    await app.tap('Save');

    await app.openFromProfile('Insulin ratio, 1 unit covers 6.7 g');
    await app.field('1 unit covers').fill('3');
    await app.tap('Save');
    await app.tap('Keep 3 g/U');
    await expect(app.button('Insulin ratio, 1 unit covers 3 g')).toBeVisible();
  });

  test('B5: an outsize entry is questioned once, and never clamped', async ({ app }) => {
    await app.setUp();
    await app.openFood('1500');
    await app.tap('Add');
    await expectDose(app.sheet(), 900, 90);
    await app.tap('No, go back');
    await expect(app.field('Quantity')).toHaveValue('1500');
    await app.tap('Add');
    await app.tap('Yes, save it');
    await app.addFood('50');
    await expectDose(app.doses('Breakfast'), 930, 93);
  });

  test('B6: a lapse or a renewal shows old and new ratios before any dose', async ({
    app,
    page,
  }) => {
    await app.setUp(CHILD);
    await setPremium(page, true);
    await app.openFromProfile('Insulin ratio');
    await app.tab('Per slot');
    await app.field('Dinner: 1 unit covers').fill('30');
    await app.tap('Save');
    await app.tab('Diary');
    await app.addFood('75', { slot: 'Dinner' });
    await expectDose(app.doses('Dinner'), 45, 1.5);

    await setPremium(page, false);
    await expect(app.part('change-dinner')).toContainText('30 g/U → 15 g/U');
    await page.reload();
    await expect(app.text('1.5 U → 3 U')).toBeVisible();
    await expect(app.card('Dinner')).toBeHidden();
    await app.tap('Treat a low');
    await app.tap('Log 15 g');
    await app.field('1 unit covers').fill('22');
    await app.tap('Use these ratios');
    await expectDose(app.doses('Dinner'), 45, 2);
    await expect(app.entries('Lows treated')).toHaveCount(1);

    await setPremium(page, true);
    await expect(app.part('change-dinner')).toContainText('22 g/U → 30 g/U');
    await app.tap('Use these ratios');
    await expectDose(app.doses('Dinner'), 45, 1.5);
  });

  test('B7: a ratio change shows its effect on today before it is saved', async ({ app }) => {
    await app.setUp();
    await app.addFood('100');
    await app.openFromProfile('Insulin ratio');
    await app.field('1 unit covers').fill('15');
    const effect = app.part('insulin-minor').filter({ hasText: 'Breakfast' });
    await expect(effect).toContainText('6 U → 4 U');
    await expect(effect).toBeInViewport();
    await app.tap('Back');
    await app.tap('Discard');
    await app.tab('Diary');
    await expectDose(app.doses('Breakfast'), 60, 6);
  });

  test('B8: with alcohol the food alone has its own figure', async ({ app }) => {
    await app.setUp();
    await app.addFood('100', { slot: 'Dinner' });
    await app.addFood('1420', { slot: 'Dinner', query: 'beer' });
    await expect(app.part('insulin-lead')).toContainText('11 U');
    await expectDose(app.doses('Dinner').filter({ hasText: 'Food alone' }), 60, 6);
    await expect(app.card('Dinner')).toContainText('care team’s plan');
  });

  test('B9: a child is asked for the care team’s targets, which drive the rings', async ({
    app,
    page,
  }) => {
    await page.goto('/');
    await app.tap('I understand');
    await app.fillProfile({ type: 'Gestational' });
    await expect(app.part('requirement')).toContainText('Adult estimate');
    await app.fillProfile(CHILD);
    await expect(app.part('requirement')).toContainText('Adult estimate');
    await app.field('Energy target').fill('1300');
    await app.field('Carbohydrate target').fill('140');
    await app.tap('Save');
    await expect(page.getByRole('img', { name: 'Carbohydrate is 0 grams, of 140.' })).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Energy is 0 kilocalories, of 1300.' }),
    ).toBeVisible();
  });
});
