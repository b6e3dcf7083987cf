import { sampleBackup } from '@/scripts/bench/screens/sample-backup';
import { expect, test } from '@/test/e2e/fixtures';
import { App, expectDose, TODAY } from '@/test/helpers/app';
import { chooseBackup, downloadBackup, openBackup } from '@/test/helpers/backup';

async function expectBreakfast(app) {
  await expect(app.entries('Breakfast')).toHaveCount(1);
  await expectDose(app.doses('Breakfast'), 30, 3);
}

test.describe('faults', { tag: '@data' }, () => {
  test.beforeEach(async ({ app }) => {
    await app.setUp();
    await app.addFood('50');
  });

  test('a failed write loses nothing and keeps the form', async ({ app, page }) => {
    await app.openFood('40', { slot: 'Lunch' });
    await app.storageFault('failWrites');
    await app.tap('Add');
    await expect(app.text('Could not save')).toBeVisible();
    await expect(app.field('Quantity')).toHaveValue('40');

    await app.storageFault('none');
    await app.tap('Add');
    await app.onDiary();
    await page.reload();
    await expectBreakfast(app);
    await expect(app.entries('Lunch')).toHaveCount(1);
  });

  test('a failed read offers Retry, for a day and at launch', async ({ app, page }) => {
    await app.tap('Previous day');
    await expect(app.text('Nothing logged yet')).toBeVisible();
    for (const read of [() => app.tap('Next day'), () => page.reload()]) {
      await app.storageFault('failReads');
      await read();
      await app.tap('Retry');
      await expect(app.text('could not be read')).toBeVisible();
      await expect(app.card('Breakfast')).toBeHidden();
      await app.storageFault('none');
      await app.tap('Retry');
      await expectBreakfast(app);
    }
  });

  test('a restore that is killed part of the way leaves the diary as it was', async ({
    app,
    page,
  }) => {
    await openBackup(app);
    const before = await downloadBackup(app);
    // Long enough to overflow SQLite's cache, so that the file itself is half written.
    await chooseBackup(app, await sampleBackup(TODAY, 1000));
    await app.storageFault('slow');
    await app.tap('Restore');
    const killed = page.waitForEvent('load');
    await page.getByRole('progressbar').evaluate((bar) => {
      const watch = new MutationObserver(() => {
        if (Number(bar.ariaValueNow) < 80) return;
        watch.disconnect();
        location.reload();
      });
      watch.observe(bar, { attributes: true });
    });
    await killed;
    expect(await downloadBackup(app)).toBe(before);
  });

  test('a second tab waits for the first to close', async ({ context, page }) => {
    const second = new App(await context.newPage());
    await second.page.goto('/');
    await expect(second.heading('Open in another tab')).toBeVisible();
    await page.close();
    await second.tap('Retry');
    await expectBreakfast(second);
  });

  test('the diary survives a wiped AsyncStorage and setup', async ({ app, page }) => {
    await page.evaluate(() => localStorage.clear());
    await app.setUp();
    await expectBreakfast(app);
  });

  test('an unreadable profile is reported, kept and entered again', async ({ app, page }) => {
    await page.evaluate(() => localStorage.setItem('carbfolio.profile', '{half a profile'));
    await page.reload();
    await expect(app.text('Your personal data cannot be read')).toBeVisible();
    await app.tap('Continue without them');
    await app.fillProfile();
    await app.tap('Save');
    await expectBreakfast(app);

    await page.reload();
    await openBackup(app);
    await expect(app.text('1 stored record cannot be read')).toBeVisible();
    expect(await downloadBackup(app)).toContain('{half a profile');
  });

  test('a screen that crashes leaves a backup and the way back', async ({ app, page }) => {
    await app.tab('Profile');
    await page.evaluate(() => {
      document.createElement = (tag) => {
        if (tag === 'input') throw new Error('No field can be drawn');
        return Document.prototype.createElement.call(document, tag);
      };
    });
    await app.tap(/^Insulin ratio/);
    await expect(app.heading('Something went wrong')).toBeVisible();
    await page.evaluate(() => delete document.createElement);
    expect(JSON.parse(await downloadBackup(app)).tables.entries.rows).toHaveLength(1);
    await app.tap('Back to the diary');
    await expectBreakfast(app);
  });
});
