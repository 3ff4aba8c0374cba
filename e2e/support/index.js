const {test: base, expect} = require('@playwright/test');

const {serve} = require('../../bin/serve');
const {siteOn} = require('./drawing');
const {standInForNetwork} = require('./network');
const {touchScreen} = require('./touch');

/**
 * `page` starts on the project list of a fresh install. An uncaught error, or a
 * request to a host that the app should not know, fails the test.
 */
const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const {server, url} = await serve(0);
      await provide(url);
      server.close();
      server.closeAllConnections();
    },
    {scope: 'worker'},
  ],

  baseURL: ({appUrl}, provide) => provide(appUrl),

  network: async ({context}, provide) => {
    const network = await standInForNetwork(context);
    await provide(network);
    expect(network.otherRequests).toEqual([]);
  },

  page: async ({page, network}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    if (process.env.E2E_SLOWDOWN) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setCPUThrottlingRate', {
        rate: Number(process.env.E2E_SLOWDOWN),
      });
    }
    await page.goto('/');
    await expect(page.getByTestId('screen.ProjectList')).toBeVisible();
    await provide(page);
    expect(errors).toEqual([]);
  },

  touch: async ({page}, provide) => provide(await touchScreen(page)),

  site: ({page, touch}, provide) => provide(siteOn(page, touch)),
});

module.exports = {
  test,
  expect,
  ...require('./database'),
  ...require('./exports'),
  ...require('./projects'),
};
