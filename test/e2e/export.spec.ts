import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

import { expect, test } from '@/test/e2e/fixtures';
import { FOOD_F_NAME, TODAY } from '@/test/helpers/app';
import { printPdf } from '@/test/helpers/pdf';
import { setPremium } from '@/test/helpers/premium';

test.beforeEach(async ({ app, page }) => {
  await app.setUp();
  await setPremium(page, true);
  await app.addFood('50');
});

/** Creates the report, and returns what the share sheet was given. */
async function createPdf(app) {
  await app.tap('Create PDF');
  const frame = app.page.getByRole('dialog', { name: 'Share sheet' }).locator('iframe');
  await expect(frame.contentFrame().getByRole('heading', { level: 1 })).toBeVisible();
  const shared = {
    fileName: await frame.getAttribute('title'),
    html: await frame.getAttribute('srcdoc'),
  };
  await app.tap('Close');
  return shared;
}

async function exportCsv(app) {
  await app.openFromProfile('Export');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export CSV')]);
  expect(download.suggestedFilename()).toBe('Carbfolio-diary-2027-02-11-to-2027-03-10.csv');
  return Papa.parse(await readFile(await download.path(), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
}

test('10. a month’s PDF lists days with slot totals, and an empty range makes none @acceptance', async ({
  app,
  context,
}) => {
  await app.field('Calendar').fill('2027-02-25');
  await app.addFood('40', { slot: 'Lunch' });
  await app.openFromProfile('Export');
  await app.choose('Month');
  await expect(app.text('2 of 28 days logged')).toBeVisible();

  const { fileName, html } = await createPdf(app);
  expect(fileName).toBe('Carbfolio-diary-2027-02-11-to-2027-03-10.pdf');
  expect((await printPdf(context, html)).pages[1]).toMatch(
    /25 Feb 2027.* Lunch 24 g 10 g\/unit 2\.5 units.*10 Mar 2027.* Breakfast 30 g 10 g\/unit 3 units/,
  );

  await app.choose('Custom');
  await app.field('To').fill('2027-02-24');
  await expect(app.text('No entries in this period')).toBeVisible();
  await expect(app.button('Create PDF')).toBeDisabled();
  await expect(app.button('Share')).toBeHidden();
});

test('a PDF can be shared again and printed, until an input changes', async ({ app, page }) => {
  await app.openFromProfile('Export');
  expect((await createPdf(app)).html).toContain(FOOD_F_NAME);
  await app.tap('Share');
  await app.tap('Close');

  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.body.textContent);
  });
  await app.tap('Print');
  await expect.poll(() => page.evaluate(() => window.printed ?? '')).toContain(FOOD_F_NAME);

  await page.getByRole('switch', { name: 'List the foods' }).click();
  await expect(app.button('Print')).toBeHidden();
  expect((await createPdf(app)).html).not.toContain(FOOD_F_NAME);
});

test('a range that runs backwards or past 366 days is refused', async ({ app }) => {
  await app.openFromProfile('Export');
  for (const [from, problem] of [
    ['2027-03-11', 'Choose an end date on or after the start date.'],
    ['2026-03-09', 'That is 367 days. Choose at most 366.'],
  ]) {
    await app.field('From').fill(from);
    await expect(app.text(problem)).toBeVisible();
    await expect(app.button('Create PDF')).toBeDisabled();
    await expect(app.button('Export CSV')).toBeDisabled();
  }
  await app.field('From').fill('2026-03-10');
  expect((await createPdf(app)).html).toContain('1 of 366 days logged');
});

test('a failed read is not taken for an empty period', async ({ app }) => {
  await app.openFromProfile('Export');
  await app.storageFault('failReads');
  await app.choose('Week');
  await expect(app.text('This could not be read')).toBeVisible();
  await expect(app.button('Create PDF')).toBeDisabled();
  await app.storageFault('none');
  await app.tap('Retry');
  await expect(app.text('1 of 7 days logged')).toBeVisible();
});

test('Export closes when Premium ends', async ({ app, page }) => {
  await app.openFromProfile('Export');
  await expect(app.button('Create PDF')).toBeVisible();
  await setPremium(page, false);
  await expect(app.button('Restore purchases')).toBeVisible();
  await expect(app.button('Create PDF')).toBeHidden();
});

test('the CSV holds the period’s entries @data', async ({ app }) => {
  expect((await exportCsv(app)).data).toMatchObject([
    {
      Date: TODAY,
      Slot: 'Breakfast',
      Food: FOOD_F_NAME,
      'Weight (g)': '50',
      'Carbohydrate (g)': '30',
    },
  ]);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('the CSV has semicolons and decimal commas @data', async ({ app }) => {
    await app.addFood('12,5', { slot: 'Lunch' });
    const { data, meta } = await exportCsv(app);
    expect([meta.delimiter, data[1]['Carbohydrate (g)']]).toEqual([';', '7,5']);
  });
});
