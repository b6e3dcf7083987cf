import { expect, test } from '@/test/e2e/fixtures';
import {
  inDevControls,
  openDevControls,
  setDevMode,
  setDevSwitch,
  setPremium,
} from '@/test/helpers/premium';

const toggle = (page, slot) => page.getByRole('switch', { name: `${slot} reminder` });
const notices = (panel) => panel.getByRole('button', { name: /^Tap reminder/ });

const expectScheduled = (page, texts) =>
  inDevControls(page, (panel) => expect(notices(panel)).toHaveText(texts));

async function switchOn(page, slot) {
  await toggle(page, slot).click();
  await expect(toggle(page, slot)).toBeChecked();
}

test.beforeEach(async ({ app, page }) => {
  await app.setUp();
  await setPremium(page, true);
  await app.openFromProfile('Reminders');
});

test('11. refusing notifications disables the toggles and links to settings @acceptance', async ({
  app,
  page,
}) => {
  await setDevMode(page, 'Will refuse');
  await expect(app.text('Notifications are off')).toBeHidden();
  await toggle(page, 'Breakfast').click();

  await expect(app.text('Notifications are off')).toBeVisible();
  await expect(page.getByRole('switch', { checked: false, disabled: true })).toHaveCount(4);

  await app.tap('Open settings');
  await app.choose('Allowed');
  await app.tap('Close');
  await switchOn(page, 'Breakfast');
});

test.describe('@premium', () => {
  test('the schedule follows the toggles and times, across a restart', async ({ app, page }) => {
    await switchOn(page, 'Breakfast');
    await switchOn(page, 'Dinner');
    await app.field('Dinner time').fill('18:30');
    await expectScheduled(page, [/Breakfast time, 08:00/, /Dinner time, 18:30/]);

    await page.reload();
    await expect(toggle(page, 'Breakfast')).toBeChecked();
    await toggle(page, 'Breakfast').click();
    await expectScheduled(page, [/Dinner time, 18:30/]);
  });

  test('resuming schedules afresh, which is what follows a clock change', async ({ app, page }) => {
    const phone = () => page.evaluate(() => localStorage.getItem('dev.outside') ?? '');
    await switchOn(page, 'Lunch');
    await expect.poll(phone).toContain('13:00');
    await page.evaluate(() => localStorage.removeItem('dev.outside'));
    await app.resume();
    await expect.poll(phone).toContain('13:00');
  });

  test('a lapse cancels reminders, and a renewal brings them back', async ({ app, page }) => {
    await switchOn(page, 'Lunch');
    await setPremium(page, false);
    await expect(app.heading('Carbfolio Premium')).toBeVisible();
    await expectScheduled(page, []);

    await setPremium(page, true);
    await expectScheduled(page, [/Lunch time, 13:00/]);
  });

  test('a tap opens a fresh Add food for that slot today, over the Diary', async ({
    app,
    page,
  }) => {
    await switchOn(page, 'Lunch');
    await page.goto('/');
    await app.tap('Previous day');
    await app.addFood('50');
    await app.tap('Add to Dinner');
    await page.getByRole('checkbox').first().check();

    await notices(await openDevControls(page)).click();
    await app.tap('Discard');
    await expect(app.text(/^Lunch.*Today/)).toBeVisible();
    await expect(page.getByRole('checkbox').first()).not.toBeChecked();
    await app.tap('Back');
    await app.onDiary();
  });

  test('without exact alarms, it says that reminders can be late', async ({ app, page }) => {
    await switchOn(page, 'Snacks');
    await expect(app.button('Allow alarms')).toBeHidden();
    await setDevSwitch(page, 'Exact alarms', false);
    await expect(app.button('Allow alarms')).toBeVisible();
  });

  test('a toggle that cannot be saved stays off and says so', async ({ app, page }) => {
    await app.storageFault('failWrites');
    await toggle(page, 'Lunch').click();
    await expect(app.text(/^Could not save/)).toBeVisible();
    await expect(toggle(page, 'Lunch')).not.toBeChecked();
    await expectScheduled(page, []);
  });
});
