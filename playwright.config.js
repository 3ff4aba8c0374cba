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
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    ...phone,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
