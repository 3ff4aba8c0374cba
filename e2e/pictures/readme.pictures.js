const path = require('node:path');

const {button, expect, openPlan, test} = require('../support');
const {riverside} = require('./riverside');

test.beforeEach(({network}) => {
  network.tiles = 'failing';
});

const take = (page, name) =>
  page.screenshot({
    path: path.join(__dirname, `../../docs/images/${name}.png`),
    animations: 'disabled',
  });

test('a plan that passes', async ({page, site}) => {
  await openPlan(page, riverside());
  await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
  await site.view();
  await take(page, 'editor');

  await site.tap([-20, 0]);
  await expect(page.getByTestId('zone-way-out')).toContainText('Pass');
  await site.view();
  await take(page, 'zone');

  await site.goTo('Heat map');
  await expect(button(page, 'See the plan’s condition')).toBeVisible();
  await site.view();
  await take(page, 'heat-map');
});

test('a scenario that fails', async ({page, site}) => {
  const plan = riverside();
  plan.project.activeScenarioId = 'sold-out';
  await openPlan(page, plan);
  await site.goTo('Findings');
  await expect(page.getByTestId('plan-verdict')).toContainText('Fail');
  await expect(button(page, /^Admit/).first()).toBeEnabled();
  await take(page, 'findings');
});
