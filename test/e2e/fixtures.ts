import { test as base, expect } from '@playwright/test';

import { App } from '@/test/helpers/app';

export { expect };

/**
 * `app` starts at noon on a fixed day. Every test that uses it fails on an uncaught error, and on
 * any request that leaves the app's own origin.
 */
export const test = base.extend<{ app: App; origins: Set<string> }>({
  origins: async ({ context }, provide) => {
    const origins = new Set<string>();
    context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await provide(origins);
  },
  app: async ({ baseURL, origins, page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new App(page);
    await app.setClock('12:00');
    await provide(app);
    expect(errors).toEqual([]);
    expect([...origins].filter((origin) => origin !== baseURL)).toEqual([]);
  },
});
