const {createProject, expect, test} = require('../support');

test('600 people on 100 m² show as critical, in red, on the heat map', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-5, 10], 10, 10);
  await site.type('Population', 600);
  await site.closeSheet();
  await site.goTo('Heat map');

  const screen = page.getByTestId('screen.HeatMap');
  await expect(screen.getByTestId(/^map\.label\.zone/)).toContainText(
    '6/m² · Critical',
  );
  await expect(
    screen.getByTestId('map.shapes').locator('path'),
  ).toHaveAttribute('fill', /^rgba\(188,39,26,/);
});
