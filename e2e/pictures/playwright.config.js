const tests = require('../../playwright.config');

// The browser tests' harness, pointed at the README's pictures.
module.exports = {
  ...tests,
  testDir: '.',
  testMatch: '*.pictures.js',
  globalSetup: require.resolve('../support/buildApp'),
  use: {...tests.use, deviceScaleFactor: 1.5},
};
