const {chromium, expect} = require('@playwright/test');

const {launchOptions, phone} = require('./browser');
const {standInForNetwork} = require('./network');
const {touchScreen} = require('./touch');

/** Starts the app in a browser of its own, whose storage lasts in `profile`. */
async function launchApp(profile, appUrl) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    ...phone,
    baseURL: appUrl,
  });
  await standInForNetwork(context);
  const session = await context.browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  const {id} = processInfo.find(({type}) => type === 'browser');

  const [page] = context.pages();
  await page.goto('/');
  await expect(page.getByTestId('screen.ProjectList')).toBeVisible();

  return {
    page,
    touch: await touchScreen(page),
    close: () => context.close(),
    /** With no chance to tidy up. The browser leads a process group of its own. */
    async kill() {
      const closed = context.waitForEvent('close');
      process.kill(-id, 'SIGKILL');
      await closed;
    },
  };
}

module.exports = {launchApp};
