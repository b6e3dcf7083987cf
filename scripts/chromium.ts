import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The browser on PATH. Undefined leaves Playwright to look for its own download. */
export function findChromium(): string | undefined {
  return NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0];
}
