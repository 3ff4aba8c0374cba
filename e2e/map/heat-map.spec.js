const {expect, importPlan, test} = require('../support');

const RED = 'rgb(188, 39, 26)';

async function openHeatMap(page, site, name) {
  await importPlan(page, name);
  await site.goTo('Heat map');
  const screen = page.getByTestId('screen.HeatMap');
  await expect(screen.getByTestId('map.shapes')).toBeVisible();
  await expect(screen.getByTestId('heatMap.status')).toBeHidden();
  return screen;
}

test('a gap that is too narrow is marked in red with its ratio', async ({
  page,
  site,
}) => {
  const screen = await openHeatMap(page, site, 'evacuation/narrow-gap');
  const mark = screen.getByTestId(/^map\.label\.bottleneck/);
  // 2,000 people through 1.5 m at 82 a metre, against 10 minutes.
  await expect(mark).toContainText('1.63');
  await expect(mark.locator('> div')).toHaveCSS('background-color', RED);
});

test('tapping a zone draws its route and its farthest point', async ({
  page,
  site,
  touch,
}) => {
  const screen = await openHeatMap(page, site, 'evacuation/detour');
  await expect(screen.getByTestId('heatMap.route')).toBeHidden();
  await touch.tap(
    await screen.getByTestId('map.label.zone.field').boundingBox(),
  );
  // Round the end of the barrier, so more than one leg.
  await expect(
    screen.getByTestId('heatMap.route').locator('path').last(),
  ).toHaveAttribute('d', /l.*l/);
  await expect(screen.getByTestId('map.label.route')).toContainText(
    /12[789](\.\d)? m/,
  );
  await expect(screen.getByTestId('map.label.farthest')).toContainText(
    /15\d(\.\d)? m/,
  );
  await expect(screen.getByTestId('heatMap.zone')).toContainText('Pass');
});

test('ground that reaches no exit is hatched', async ({page, site}) => {
  const screen = await openHeatMap(page, site, 'evacuation/corner-cut-off');
  await expect(
    screen.locator('path[fill="url(#heatMap-cut-off)"]'),
  ).toBeVisible();
  await expect(screen.getByTestId('heatMap.legend')).toContainText(
    'Cut off from exits',
  );
});

for (const [name, words] of [
  ['ems-crossed', 'Crossed'],
  ['ems-intruded', '2.8 m clear'],
]) {
  test(`the spot where a corridor fails is marked: ${words}`, async ({
    page,
    site,
  }) => {
    const screen = await openHeatMap(page, site, `corridors/${name}`);
    await expect(
      screen.getByTestId(/^map\.label\.(crossing|narrowest)/),
    ).toContainText(words);
    await expect(screen.getByTestId('map.label.corridor.lane')).toContainText(
      'Fail',
    );
  });
}
