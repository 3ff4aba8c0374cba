const {createProject, expect, test} = require('../support');

test('6. 820 people, 60 m from a 2 m exit, clear in 5.8 min', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-50, -25], 20, 50);
  await site.type('Population', 820);
  await site.draw('Exit', [20, 0]);
  await expect(site.field('Width')).toHaveValue('2');
  await site.goTo('Evacuation');

  const zone = page.getByTestId('evacuation-zone');
  await expect(zone).toContainText(
    'T_clear 5.8 min = 820 ÷ (2.0 m × 82 people/m/min) + ',
  );
  await expect(zone).toContainText('Pass');
  // With everyone leaving, the mean walk is a little over the centroid's 60 m.
  await expect(page.getByTestId('evacuation-site')).toContainText(
    /Pass5\.[89] min/,
  );
});
