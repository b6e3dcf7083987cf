import { expect, test } from '@/test/e2e/fixtures';
import { expectDose } from '@/test/helpers/app';
import {
  chooseBackup,
  confirm,
  downloadBackup,
  openBackup,
  restoreAtSetup,
} from '@/test/helpers/backup';
import { inDevControls, setPremium } from '@/test/helpers/premium';

async function backToDiary(app) {
  await app.tap('Back');
  await app.tab('Diary');
}

async function erase(app) {
  await app.tap('Erase all data');
  await app.tap('Continue');
  await confirm(app, 'Erase everything');
}

test.describe('backup and restore', { tag: '@data' }, () => {
  let file;

  test.beforeEach(async ({ app }) => {
    await app.setUp();
    await app.addFood('50');
    await app.recordDose('2.5');
    await openBackup(app);
    file = await downloadBackup(app);
    await expect(app.text('Backup made')).toBeVisible();
  });

  test('backup, erase and restore from setup give the same diary', async ({ app, page }) => {
    await app.tap('Back');
    await expect(app.text('Last backup: 10 Mar 2027')).toBeVisible();
    await app.tab('Diary');
    const breakfast = await app.card('Breakfast').textContent();
    await openBackup(app);
    await erase(app);

    await page.reload();
    await restoreAtSetup(
      app,
      `\uFEFF${JSON.stringify(JSON.parse(file), null, 2).replaceAll('\n', '\r\n')}`,
    );
    await page.reload();
    await expect(app.card('Breakfast')).toHaveText(breakfast);
    await app.tab('Profile');
    await expect(app.text('2010 kcal')).toBeVisible();
  });

  test('erasing takes two steps, and leaves no entry or reminder', async ({ app, page }) => {
    await setPremium(page, true);
    await page.goto('/reminders');
    await page.getByRole('switch', { name: 'Lunch reminder' }).click();
    const expectReminders = (count) =>
      inDevControls(page, (panel) =>
        expect(panel.getByRole('button', { name: /^Tap reminder/ })).toHaveCount(count),
      );
    await expectReminders(1);

    await page.goto('/backup');
    await app.tap('Erase all data');
    await app.button('Continue').dblclick();
    await expect(app.sheet()).toBeHidden();
    await expectReminders(1);
    await erase(app);
    await expectReminders(0);
    await app.setUp();
    await expect(app.text('Nothing logged yet')).toBeVisible();
  });

  test('a restore says what it replaces, and can be undone after a restart', async ({
    app,
    page,
  }) => {
    await backToDiary(app);
    await app.setRatio('15');
    await app.addFood('75', { slot: 'Lunch' });
    await openBackup(app);
    await chooseBackup(app, file);
    await expect(app.card('Backup of 10 Mar 2027, 12:00')).toContainText(
      /1 entry, 1 recorded dose.*10 g\/U/s,
    );
    await expect(app.card('It replaces, on this phone')).toContainText(/2 entries.*15 g\/U/s);
    await expect(app.text('lose their changes: 1 entry.')).toBeVisible();
    await expect(app.text('Your insulin ratio will change')).toBeVisible();
    await confirm(app);
    await backToDiary(app);
    await expect(app.entries('Lunch')).toHaveCount(0);
    await app.addFood('50', { slot: 'Dinner' });

    await page.goto('/backup');
    await app.tap(/^Undo the restore/);
    await expect(app.text('lose their changes: 1 entry.')).toBeVisible();
    await confirm(app, 'Undo restore');
    await backToDiary(app);
    await expectDose(app.doses('Lunch'), 45, 3);
    await expect(app.entries('Dinner')).toHaveCount(0);

    await openBackup(app);
    await app.tap(/^Redo the restore/);
    await confirm(app);
    await backToDiary(app);
    await expectDose(app.doses('Dinner'), 30, 3);
  });

  test('a bad file or a failed restore changes nothing', async ({ app }) => {
    await backToDiary(app);
    await app.addFood('75', { slot: 'Lunch' });
    await openBackup(app);
    const before = await downloadBackup(app);
    for (const [text, cause] of [
      [file.slice(0, file.length / 2), 'cut short'],
      ['%PDF-1.7', 'not a Carbfolio backup'],
      [file.replace('"version":1', '"version":2'), 'newer version'],
      [file.replace('"12:00"', '"25:00"'), 'damaged at tables.entries.rows.0'],
    ]) {
      await chooseBackup(app, text);
      await expect(app.text(cause)).toBeVisible();
    }
    await chooseBackup(app, file);
    await app.storageFault('failWrites');
    await app.tap('Restore');
    await expect(app.text('Could not save')).toBeVisible();
    await app.tap('Cancel');
    expect(await downloadBackup(app)).toBe(before);
    await expect(app.button(/^Undo the restore/)).toBeHidden();
  });
});
