const {
  button,
  expect,
  fixturePlan,
  goBack,
  openPlan,
  saved,
  storedPlans,
  test,
} = require('../support');

const FIELD = [10, 25];

async function stored(page) {
  await saved(page);
  return (await storedPlans(page))[0];
}

async function typeKeys(site, label, keys) {
  await site.field(label).tap();
  await site.field(label).selectText();
  await site.field(label).pressSequentially(keys);
}

async function openInFeet(page, site) {
  await openPlan(page, 'capacity/rectangle');
  await site.goTo('Settings');
  await site.choose('Imperial');
  await goBack(page);
}

test('a number typed key by key is one undo step', async ({page, site}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.tap(FIELD);
  await typeKeys(site, 'Population', '3,400');
  await expect(site.sheet).toContainText('170 % of safe capacity');

  await site.press('Undo');
  await expect(site.field('Population')).toHaveValue('1500');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('an ambiguous number gets a message, and none of it is saved', async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.tap(FIELD);
  await typeKeys(site, 'Population', '2.500');
  await expect(site.sheet.getByRole('alert')).toHaveText(
    'Enter a whole number, such as 2500',
  );
  expect((await stored(page)).zones[0].population).toBe(1500);
});

test('a value typed in feet reads back as typed, and is stored in metres', async ({
  page,
  site,
}) => {
  await openInFeet(page, site);

  await site.tap(FIELD);
  await expect(site.field('Width')).toHaveValue('65.62');
  await typeKeys(site, 'Width', '100');
  await typeKeys(site, 'Length', '80.5');
  await typeKeys(site, 'Exclusion', '1,000');
  await site.closeSheet();

  await site.tap([10, 20]);
  await expect(site.field('Width')).toHaveValue('100');
  await expect(site.field('Length')).toHaveValue('80.5');
  await expect(site.field('Exclusion')).toHaveValue('1000');
  await expect(page.getByTestId('zone-usable-area')).toContainText('7,050 ft²');
  expect((await stored(page)).zones[0].exclusionM2).toBe(92.90304);
});

test('in feet, a density is the ground that each person has, typed and shown', async ({
  page,
  site,
}) => {
  await openInFeet(page, site);
  await site.tap(FIELD);
  await expect(page.getByTestId('zone-density')).toContainText(
    '7.2 ft²/person',
  );

  await site.press('Seats or its own density');
  await site.type('Safe density', 1);
  await expect(site.sheet).toContainText('is denser than the maximum');
  await site.type('Safe density', 15);
  await expect(page.getByTestId('zone-safe-capacity')).toContainText('717');
  await site.sheet.getByText('Working').tap();
  await expect(site.sheet).toContainText('10,763.9 ft² ÷ 15 ft²/person');

  await site.goTo('Heat map');
  await expect(page.getByTestId('heatMap.legend')).toContainText(
    /ft²\/person.*Low> 5\.4Moderate5\.4–3\.1High3\.1–2\.2Critical< 2\.2/,
  );
});

test('a zone links all exits with one tap', async ({page, site}) => {
  const plan = fixturePlan('capacity/rectangle');
  plan.exits = fixturePlan('capacity/two-exits')
    .exits.slice(0, 2)
    .map(exit => ({
      ...exit,
      zoneIds: [],
    }));
  await openPlan(page, plan);
  await site.tap(FIELD);
  await expect(site.sheet).toContainText('No exit');

  await site.press('Link all exits');
  await expect(site.sheet.getByRole('checkbox', {checked: true})).toHaveCount(
    2,
  );
  await expect(site.sheet).toContainText('T_clear');
});

test('a congestion point is flagged once its flow is more than it can pass', async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.draw('Congestion point', FIELD);
  await site.type('Expected flow', 164);
  await expect(page.getByTestId('congestion-ratio')).toContainText('Ratio1.00');
  await expect(page.getByText('Flagged', {exact: true})).toBeHidden();

  await site.type('Expected flow', 165);
  await expect(page.getByTestId('congestion-ratio')).toContainText('Ratio1.01');
  await expect(page.getByText('Flagged', {exact: true})).toBeVisible();
});

test('20 typed over a side that shows as 20 makes it exact', async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.tap(FIELD);
  await site.type('Width', '19.9961');
  await site.field('Width').blur();
  await expect(site.field('Width')).toHaveValue('20.00');
  await expect(site.sheet).toContainText('1,999');
  await site.type('Width', 20);
  await expect(site.sheet).toContainText('2,000');
});

test('in feet, the minimum width that is shown passes', async ({
  page,
  site,
}) => {
  await openInFeet(page, site);
  await site.draw('Corridor', [-5, 5], [-5, 45]);
  await site.type('Width', `10'6"`);
  await expect(site.sheet).toContainText('is 10.5 ft wide. It needs 11.48 ft');
  await site.type('Width', await site.field('Minimum width').inputValue());
  await expect(site.sheet).toContainText('Clear width11.48 ft');
  await expect(site.sheet).not.toContainText('It needs');
});

test('a refusal shows over a raised sheet', async ({page, site, touch}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.draw('Barrier', [40, 20], [60, 20]);
  await site.draw('Exit', [50, 20]);
  await site.type('Width', 18);
  const top = async () => (await button(page, 'Close').boundingBox()).y;
  await expect(async () => {
    await button(page, 'Close').tap({trial: true});
    await touch.drag({x: 150, y: (await top()) + 20}, {x: 150, y: 110});
    await button(page, 'Close').tap({trial: true});
    expect(await top()).toBeLessThan(150);
  }).toPass();
  // There is no room for it on the barrier.
  await site.press('Duplicate');

  const toast = page.getByTestId('editor.toast');
  await expect(toast).toBeInViewport({ratio: 1});
  // It takes no touches, so it is told to for a moment, to see what is on top.
  const isOnTop = () =>
    toast.evaluate(element => {
      element.style.setProperty('pointer-events', 'auto', 'important');
      const {x, y, width, height} = element.getBoundingClientRect();
      return element.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    });
  await expect.poll(isOnTop).toBe(true);
});
