const {defineConfig} = require('@playwright/test');

const {launchOptions, phone} = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.{js,ts}',
  globalSetup: './e2e/support/buildApp.js',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 1),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Only to stop a hang: no test is about time.
  timeout: 300_000,
  expect: {timeout: 60_000, toPass: {timeout: 60_000}},
  use: {
    ...phone,
    launchOptions,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
