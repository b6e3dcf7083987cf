import { expect, test } from '@/test/e2e/fixtures';
import { expectDose } from '@/test/helpers/app';
import { addSampleFortnight, setDevMode, setDevSwitch, setPremium } from '@/test/helpers/premium';

const PAYWALL = 'Carbfolio Premium';
const UNAVAILABLE = 'Store unavailable, try later';
const BUY = /^Subscribe for/;

test.beforeEach(({ app }) => app.setUp());

test('5. on the free tier, "Per slot" opens the Paywall @acceptance', async ({ app, page }) => {
  await app.openFromProfile('Insulin ratio');
  await app.tab('Per slot');
  await expect(app.heading(PAYWALL)).toBeVisible();
  await expect(page.getByRole('radio')).toContainText([
    '£0.99 a week',
    '£2.99 a month',
    '£19.99 a year',
  ]);
  await expect(app.button('Restore purchases')).toBeVisible();
});

test('6. per-slot ratios of 8 and 12 make 48 g 6 U and 4 U @acceptance', async ({ app }) => {
  await app.openFromProfile('Insulin ratio');
  await app.tab('Per slot');
  await app.tap(BUY);
  await app.page.getByRole('textbox', { name: /^Breakfast/ }).fill('8');
  await app.page.getByRole('textbox', { name: /^Lunch/ }).fill('12');
  await app.tap('Save');
  await app.tab('Diary');

  await app.addFood('80', { slot: 'Breakfast' });
  await app.addFood('80', { slot: 'Lunch' });
  await expectDose(app.doses('Breakfast'), 48, 6);
  await expectDose(app.doses('Lunch'), 48, 4);
});

test('12. offline, the Paywall says that the store is unavailable @acceptance', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.tap('Advertisement');
  await expect(app.text(UNAVAILABLE)).toBeVisible();
  await expect(app.button(BUY)).toBeHidden();

  await context.setOffline(false);
  await app.tap('Retry');
  await expect(app.button(BUY)).toBeVisible();
});

test.describe('@premium', () => {
  test('buying from the ad removes it, and the plan lasts across a restart', async ({
    app,
    page,
  }) => {
    await app.tap('Advertisement');
    await app.choose(/^Yearly/);
    await expect(app.text(/renews by itself/)).toBeVisible();
    await app.tap('Subscribe for £19.99 a year');
    await app.onDiary();
    await expect(app.button('Advertisement')).toBeHidden();

    await page.goto('/subscription');
    await expect(app.text('Premium · Yearly')).toBeVisible();
    await expect(app.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    await app.tap('Manage or cancel');
    await expect(app.heading('Dev controls')).toBeVisible();
  });

  test('a link to a premium screen meets the lock, and buying lands on it', async ({
    app,
    page,
  }) => {
    for (const path of ['/custom-food', '/recipe', '/export', '/reminders']) {
      await page.goto(path);
      await expect(app.heading(PAYWALL)).toBeVisible();
    }
    await app.tap(BUY);
    await expect(app.heading('Reminders')).toBeVisible();
    await app.tap('Back');
    await app.onDiary();
  });

  test('a refused or cancelled purchase changes nothing', async ({ app, page }) => {
    await app.tap('Advertisement');
    await setDevMode(page, 'Offline');
    await app.tap(BUY);
    await expect(app.text(UNAVAILABLE)).toBeVisible();

    await setDevMode(page, 'Cancelling');
    await app.tap(BUY);
    await expect(page.getByRole('alert')).toBeHidden();
    await app.tap('Back');
    await expect(app.button('Advertisement')).toBeVisible();
  });

  test('a pending purchase grants nothing until the store approves it', async ({ app, page }) => {
    await setDevMode(page, 'Pending');
    await app.openFromProfile('Reminders');
    await app.tap(BUY);
    await expect(app.text(/payment is pending/)).toBeVisible();
    await expect(app.heading(PAYWALL)).toBeVisible();

    await setPremium(page, true);
    await expect(app.heading('Reminders')).toBeVisible();
  });

  test('a slow store never holds up the Diary, and the Paywall gives up on it', async ({
    app,
    page,
  }) => {
    await setDevMode(page, 'Slow');
    await page.reload();
    await app.addFood('50');
    await expectDose(app.doses('Breakfast'), 30, 3);
    await app.tap('Advertisement');
    await expect(app.text(UNAVAILABLE)).toBeVisible({ timeout: 30_000 });
  });

  test('Restore purchases says what it found', async ({ app, page }) => {
    await app.openFromProfile('Subscription');
    await app.tap('Restore purchases');
    await expect(app.text(/no active subscription/)).toBeVisible();

    await setDevMode(page, 'Offline');
    await setDevSwitch(page, 'Premium', true);
    await app.tap('Restore purchases');
    await expect(app.text(UNAVAILABLE)).toBeVisible();
    await expect(app.text(/^Free$/)).toBeVisible();

    await setDevMode(page, 'Working');
    await app.tap('Restore purchases');
    await expect(app.text('Your subscription is restored.')).toBeVisible();
    await expect(app.text('Premium · Monthly')).toBeVisible();
  });

  test('offline, Premium lasts seven days and returns with the store', async ({ app, page }) => {
    await setPremium(page, true);
    await setDevMode(page, 'Offline');
    await app.setClock('11:59', '2027-03-17');
    await page.reload();
    await expect(app.text('Go online today to keep Premium')).toBeVisible();
    await expect(app.button('Advertisement')).toBeHidden();

    await app.setClock('12:01', '2027-03-17');
    await expect(app.button('Advertisement')).toBeVisible();

    await setDevMode(page, 'Working');
    await app.resume();
    await expect(app.button('Advertisement')).toBeHidden();
  });

  test('setting the clock back does not stretch Premium', async ({ app, page }) => {
    await setPremium(page, true);
    await setDevMode(page, 'Offline');
    await app.setClock('12:00', '2027-03-01');
    await app.openFromProfile('Subscription');
    await expect(app.text(/Premium is paused/)).toBeVisible();
  });

  test('an ad that fails leaves its slot empty and the Diary working', async ({ app, page }) => {
    await expect(app.button('Advertisement')).toBeVisible();
    await setDevSwitch(page, 'Ad fails', true);
    await expect(app.button('Advertisement')).toBeHidden();
    await app.onDiary();
  });

  test('the sample fortnight stops at now and leaves logged days alone', async ({ app, page }) => {
    await app.tap('Previous day');
    await app.addFood('50');
    await addSampleFortnight(page);
    await expect(app.part('entry')).toHaveCount(1);

    await app.tap('Next day');
    await expect(app.entries('Breakfast')).toContainText(['Porridge', 'Banana']);
    await expect(app.entries('Dinner')).toHaveCount(0);
  });
});
