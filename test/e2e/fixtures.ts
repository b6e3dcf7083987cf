import { test as base, expect } from '@playwright/test';

import { App } from '@/test/helpers/app';

export { expect };

/** `app` starts at noon on a fixed day, and fails the test on any uncaught error in the page. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new App(page);
    await app.setClock('12:00');
    await provide(app);
    expect(errors).toEqual([]);
  },
});
