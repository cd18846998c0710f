const project = (platform) => {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, babel] = preset.transform[scripts];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    testEnvironment: '<rootDir>/testing/environment.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/nativeModules.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/aroundEachTest.ts'],
    transform: {
      ...preset.transform,
      [scripts]: [transformer, { ...babel, plugins: ['dynamic-import-node'] }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', '.pnpm|@shopify/flash-list|'),
    ),
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/startServer.mjs',
  globalTeardown: '<rootDir>/testing/stopServer.mjs',
  // With a cold cache, the first test to render the app also waits for Babel to compile it.
  testTimeout: 180_000,
};
