const {
  createProject,
  expect,
  fixturePlan,
  goBack,
  openPlan,
  test,
  text,
} = require('../support');

const verdict = page => page.getByTestId('plan-verdict');

const findingOf = (page, title) =>
  page.getByTestId('finding').filter({hasText: title});
/** Until then, each fix that arrives pushes the findings under it down. */
async function fixesAreIn(page) {
  await expect(page.getByTestId('fix').first()).toBeEnabled();
  await expect(page.getByTestId('fixes.searching')).toHaveCount(0);
}

test('a tent with one door goes from Fail to Pass by the offered fixes alone', async ({
  page,
  site,
}) => {
  await createProject(page, 'Beer tent');
  await site.rectangle([-20, 0], 40, 20);
  await site.type('Population', 1700);
  await site.press('Fence this zone');
  await site.draw('Exit', [0, 0]);
  await site.type('Width', 1);
  await site.closeSheet();
  await page.getByTestId('editor.status').tap();
  await expect(verdict(page)).toContainText('Fail4 things to put right');
  await expect(page.getByTestId('finding').first()).toContainText(
    '1,700 people need 3 separate exits, and the site has 1.',
  );

  for (const [fix, left] of [
    ['Add 2 exits of 2.0 m', '2 things to put right'],
    ['Admit 160 fewer people', '1 thing to put right'],
    ['Widen Exit 1 to 1.05 m', 'Pass'],
  ]) {
    await fixesAreIn(page);
    await site.press(fix);
    await expect(verdict(page)).toContainText(left);
  }
  await expect(page.getByTestId('finding')).toHaveCount(0);
  await goBack(page);
  await expect(page.getByTestId('editor.verdict')).toContainText('Pass');
});

test('each fix for a lost exit makes the plan pass, and can be undone', async ({
  page,
  site,
}) => {
  await openPlan(page, 'exit-rules/worst-exit-lost-fails');
  await page.getByTestId('editor.status').tap();
  await expect(page.getByTestId('finding')).toContainText(
    /If Exit 1 cannot be used, the site needs 14\.\d min/,
  );

  for (const fix of [
    'Widen Exit 2 and Exit 3 to 3.0 m',
    'Add an exit of 2.0 m',
    /^Admit 1,[34]\d\d fewer people$/,
  ]) {
    await expect(verdict(page)).toContainText('Fail');
    await site.press(fix);
    await expect(verdict(page)).toContainText('Pass');
    await expect(page.getByTestId('finding')).toHaveCount(0);
    await site.press('Undo');
  }
});

test('a pass is shown with its conditions, and one says whom to send where', async ({
  page,
}) => {
  await openPlan(page, 'exit-rules/needs-stewards');
  await expect(page.getByTestId('editor.verdict')).toContainText(
    'Pass, 2 conditions',
  );
  await page.getByTestId('editor.status').tap();
  await expect(verdict(page)).toContainText('Pass, 2 conditions');
  await page.getByTestId('condition').first().tap();
  await expect(page.getByTestId('editor.finding')).toContainText(
    /Send [\d,]+ people in Front away from Exit 1/,
  );
});

test('tapping a finding shows its place on the map', async ({page, site}) => {
  const plan = await openPlan(page, 'evacuation/shared-exit');
  await site.goTo('Findings');
  await fixesAreIn(page);
  await findingOf(page, 'Too slow to clear').tap();

  await expect(page.getByTestId('screen.Editor')).toBeVisible();
  await expect(async () => {
    const {focus, toScreen} = await site.view();
    const exit = toScreen(plan.exits[0].point.coordinates);
    expect(Math.hypot(exit.x - focus.x, exit.y - focus.y)).toBeLessThan(5);
  }).toPass();
  await expect(text(page, 'Too slow to clear')).toBeVisible();
  await expect(page.getByTestId('editor.finding')).toContainText(
    'West and East need 15.2 min',
  );
});

test('a finding that is pushed from under the finger still takes the tap', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/shared-exit');
  await site.goTo('Findings');
  await fixesAreIn(page);
  const finding = findingOf(page, 'Too slow to clear');
  await finding.evaluate(card =>
    card.addEventListener('pointerdown', () => (card.style.top = '300px')),
  );
  await finding.tap();
  await expect(page.getByTestId('editor.finding')).toContainText(
    'West and East need',
  );
});

test('a fix takes no tap in the moment that it arrives', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/shared-exit');
  await page.evaluate(() => {
    window.onArrival = new Map();
    new MutationObserver(() => {
      for (const fix of document.querySelectorAll('[data-testid="fix"]')) {
        if (!window.onArrival.has(fix)) window.onArrival.set(fix, fix.disabled);
      }
    }).observe(document.body, {subtree: true, childList: true});
  });
  await site.goTo('Findings');
  await fixesAreIn(page);
  expect(
    await page.evaluate(() => [...new Set(window.onArrival.values())]),
  ).toEqual([true]);
});

test('a gap that is too narrow is widened from its finding', async ({
  page,
  site,
}) => {
  await openPlan(page, 'evacuation/narrow-gap');
  await site.goTo('Findings');
  await fixesAreIn(page);
  await site.press('Widen the gap to 2.7 m');
  await expect(verdict(page)).toContainText('1 thing to put right');
  await expect(findingOf(page, 'Too slow to clear')).toBeHidden();
  await site.press('Show on the map');
  await expect(page.getByTestId('editor.status')).toContainText(
    /Clears in 9\.\d min/,
  );
});

test('admitting fewer says which typed populations change, and where', async ({
  page,
  site,
}) => {
  const plan = fixturePlan('evacuation/shared-exit');
  plan.scenarios.push({
    ...plan.scenarios[0],
    id: 'other',
    name: 'Other',
    isBaseline: false,
  });
  await openPlan(page, plan);
  await site.goTo('Findings');
  await expect(
    text(
      page,
      /population of West to 77\d and East to 77\d, in every scenario/,
    ),
  ).toBeVisible();
});

test('a name with markup in it is the same text on every screen', async ({
  page,
  site,
}) => {
  const name = '<b>&"Ü"</b> ]]> 🎪';
  const plan = fixturePlan('capacity/rectangle');
  plan.scenarios.push({
    ...plan.scenarios[0],
    id: 'other',
    name: 'Other',
    isBaseline: false,
  });
  await openPlan(page, plan);
  await site.tap([10, 25]);
  await site.type('Name', name);
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();

  await site.goTo('Evacuation');
  await expect(page.getByTestId('evacuation-zone')).toContainText(name);
  await site.press('The plan fails: see 1 finding');
  await expect(
    text(page, `${name} has no open exit that leads out.`),
  ).toBeVisible();
  await goBack(page);
  await goBack(page);

  await site.goTo('Scenarios');
  await site.press('Compare');
  await expect(page.getByTestId('compare-zone')).toContainText(name);
});
