const {createProject, expect, goBack, test} = require('../support');

test('3. a 20 % air derate leaves 800 m², at a density of 1.88', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-10, -25], 20, 50);
  await site.type('Population', 1500);
  await site.closeSheet();

  await site.goTo('Scenarios');
  await site.press('Clone baseline');
  await site.type('Air derate', 20);
  await site.press('Done');
  await goBack(page);

  await site.tap([0, 0]);
  await expect(page.getByTestId('zone-usable-area')).toHaveText(
    'Usable area800 m²',
  );
  await expect(page.getByTestId('zone-density')).toHaveText(
    'Density1.88 people/m²',
  );
  await site.sheet.getByText('Working').tap();
  await expect(site.sheet).toContainText('Air derate− 200 m²20 %');
});
