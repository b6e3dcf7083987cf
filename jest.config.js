const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testPathIgnorePatterns: ['/node_modules/'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/test/setup/hermes.js', '<rootDir>/test/setup/phone.js'],
  testMatch: ['**/*.test.tsx'],
});

// A `.test.ts` file runs on plain Node. A `.test.tsx` file runs under both phone presets.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      setupFiles: ['<rootDir>/test/setup/hermes.js'],
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
