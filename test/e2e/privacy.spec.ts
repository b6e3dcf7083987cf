import { expect, test } from '@/test/e2e/fixtures';
import { setPremium } from '@/test/helpers/premium';

test('no request leaves the app’s own origin', async ({ app, baseURL, origins, page }) => {
  await app.setUp();
  await app.addFood('120', { query: 'banana' });
  await setPremium(page, true);
  await app.openFromProfile('Export');
  await app.tap('Create PDF');
  await expect(app.sheet()).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});
