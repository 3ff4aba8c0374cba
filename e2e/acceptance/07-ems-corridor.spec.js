const {createProject, expect, test} = require('../support');

test('a 3 m EMS corridor is flagged red on the heat map, and a 4 m one is not', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.draw('Corridor', [-20, 0], [20, 0]);
  await site.draw('Corridor', [-20, 25], [20, 25]);
  await site.type('Width', 3);
  await site.closeSheet();
  await site.goTo('Heat map');

  const screen = page.getByTestId('screen.HeatMap');
  await expect(screen.getByTestId(/^map\.label\.corridor/)).toHaveText([
    /EMS · 3.0 m.*Fails: needs 3.5 m/,
    'EMS · 4.0 m',
  ]);
  await expect(
    screen.locator('[data-testid="map.shapes"] path[fill^="rgba(188,39,26,"]'),
  ).toHaveCount(1);
  await expect(screen.getByText('Failing corridor')).toBeVisible();
});
