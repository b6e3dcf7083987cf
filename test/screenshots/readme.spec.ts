import { expect, test } from '@/test/e2e/fixtures';
import { addSampleFortnight, setPremium } from '@/test/helpers/premium';

test('the README’s screenshots', async ({ app, page }) => {
  async function shoot(name, subject) {
    await expect(subject).toBeInViewport();
    await page.screenshot({
      path: `docs/screenshots/${name}.png`,
      style: '[data-testid=dev-controls] { display: none }',
    });
  }

  await app.setClock('08:05');
  await app.setUp();
  await addSampleFortnight(page);
  await setPremium(page, true);
  await shoot('diary', app.part('insulin-lead'));

  await app.setClock('12:40');
  await app.tap('Add to Lunch');
  await (await app.search('banana')).click();
  await app.tab('Portions');
  await shoot('food-card', app.part('insulin-lead'));
  await app.tap('Back');
  await app.tap('Clear search');
  for (const row of [0, 1]) await page.getByRole('checkbox').nth(row).click();
  await shoot('add-food', app.part('insulin-lead'));
  await app.tap('Add 2 foods');
  await app.tap('Dismiss');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await app.tab('Trends');
  await shoot('trends', app.button('List the days'));
});
