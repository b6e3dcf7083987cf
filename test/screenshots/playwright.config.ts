import config from '@/playwright.config';

export default {
  ...config,
  testDir: '.',
  use: { ...config.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  webServer: { ...config.webServer, cwd: '../..' },
};
