import { expect } from '@playwright/test';

import { chooseBackup, downloadBackup, openBackup } from '@/test/helpers/backup';
import { fillAll } from '@/test/helpers/own-foods';
import { addSampleFortnight, setDevMode, setPremium } from '@/test/helpers/premium';

/** Between them, these open every screen and sheet, and call `stop` with a name at each. */
export const TOURS = {
  async onboarding(app, stop) {
    await app.page.goto('/');
    await expect(app.button('I understand')).toBeVisible();
    await stop('Disclaimer');
    await app.tap('I understand');
    await app.tap('Save');
    await stop('setup with problems');
    await app.fillProfile({ birthDate: '2022-09-01', ratio: '1.5' });
    await app.tap('Save');
    await stop('inverted ratio');
    await app.tap('Use 6.7 g/U');
    await app.tap('Save');
    await app.onDiary();
    await stop('empty Diary');
  },

  async logging(app, stop) {
    await app.setUp();
    await app.openFood('1500', { query: 'beer' });
    await app.tab('Portions');
    await stop('Food card');
    await app.tap('Add');
    await app.onDiary();
    await app.setClock('12:20');
    await app.openFood('1234.5');
    await app.tap('Add');
    await expect(app.sheet()).toBeVisible();
    await stop('outsize meal');
    await app.tap('Yes, save it');
    await app.onDiary();
    await stop('second helping');
    await app.part('insulin-lead').click();
    await stop('working');
    await app.tap('Close');
    await app.tap('Record dose taken');
    await stop('dose taken');
    await app.tap('Record');
    await app.entries('Breakfast').last().click();
    await app.field('Quantity').fill('100');
    await stop('Entry edit');
    await app.tap('Delete entry');
    await stop('delete entry');
    await app.tap('Delete');
    await app.tap('Treat a low');
    await stop('Treat a low');
    await app.tap('Log 15 g');
    await app.openCarbs('45');
    await stop('Carbs only');
    await app.tab('From a label');
    await app.choose('US');
    await app.choose('Per serving');
    await stop('Carbs only from a label');
  },

  async diary(app, stop) {
    await app.setUp();
    await addSampleFortnight(app.page);
    await stop('Diary');
    await app.tab('Nutrition');
    await stop('Nutrition');
    await app.tab('Trends');
    await stop('Trends');
    await app.tap('List the days');
    await stop('list of days');
    await app.tap('Close');
    await app.tap('Previous day');
    await stop('yesterday');
    await app.tap('More for Lunch');
    await stop('slot menu');
    await app.tap('Save as a meal');
    await app.field('Meal name').fill('Usual lunch');
    await stop('save a meal');
    await app.tap('Save');
    await app.tap('More for Lunch');
    await app.tap('Copy to another day or slot');
    await stop('Copy');
    await app.tap('Back');
    await app.tap('Add to Dinner');
    await app.tap('Edit Usual lunch');
    await stop('saved meal');
    await app.tap('Close');
    await app.page.getByRole('checkbox').first().click();
    await stop('Add food with ticks');
    await app.part('plate').click();
    await stop('ticked foods');
    await app.tap('Close');
    await app.tap('Back');
    await stop('discard');
    await app.tap('Discard');
    await app.tap('Add to Dinner');
    await app.search('zzqx');
    await stop('no food found');
  },

  async profile(app, stop) {
    await app.setUp();
    await app.tab('Profile');
    await stop('Profile');
    for (const row of [
      'Personal data',
      'Insulin ratio',
      'Export',
      'Carbohydrate guide',
      'Subscription',
      'Disclaimer',
      'Privacy',
      'Credits',
    ]) {
      await app.openFromProfile(row);
      await stop(row);
      await app.tap('Back');
    }
  },

  async ownFoods(app, stop) {
    await app.setUp();
    await setPremium(app.page, true);
    await app.openFromProfile('My foods');
    await stop('no foods yet');
    await app.tap('New food');
    await app.tap('Add a portion');
    await app.tap('Save');
    await stop('custom food with problems');
    await fillAll(app, { Name: 'Oat bar', 'Carbohydrate per 100 g': '62.5' });
    await app.tap('Save');
    await app.tap('New recipe');
    await app.tap('Add ingredient');
    await stop('ingredient search');
    await (await app.search('banana')).click();
    await stop('ingredient amount');
    await app.tap('Put in recipe');
    await fillAll(app, { Name: 'Mash', 'Number of servings': '2' });
    await stop('recipe');
    await app.tap('Save');
    await expect(app.part('food')).toHaveCount(2);
    await stop('My foods');
    await app.part('food').last().click();
    await app.tap('Delete this food');
    await stop('delete a food');
  },

  async data(app, stop) {
    await app.setUp();
    await openBackup(app);
    const backup = await downloadBackup(app);
    await stop('Backup');
    await chooseBackup(app, backup);
    await expect(app.sheet()).toBeVisible();
    await stop('restore review');
    await app.tap('Close');
    await app.tap(/^Erase all data/);
    await stop('erase');
    await app.tap('Continue');
    await stop('erase, last step');
    await app.tap('Erase everything');
    await app.tap('I understand');
    await app.tap('Restore from a backup');
    await stop('restore at setup');
    await app.page.evaluate(() => localStorage.setItem('carbfolio.profile', '{'));
    await app.page.reload();
    await expect(app.button('Retry')).toBeVisible();
    await stop('unreadable settings');
  },

  async premium(app, stop) {
    await app.setUp();
    await addSampleFortnight(app.page);
    await setPremium(app.page, true);
    await setDevMode(app.page, 'Denied');
    for (const row of ['Subscription', 'Reminders', 'Export']) {
      await app.openFromProfile(row);
      await stop(row);
      await app.tap('Back');
    }
    await app.openFromProfile('Insulin ratio');
    await app.tab('Per slot');
    await app.field('Breakfast: 1 unit covers').fill('7.5');
    await stop('per-slot ratios');
    await app.tap('Save');
    await expect(app.heading('Profile')).toBeVisible();
    await setPremium(app.page, false);
    await stop('ratios changing');
  },
};
