const {createProject, expect, test} = require('../support');

test('2. 1500 people on 20 m × 50 m are a low risk, at 1.5 a square metre', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-10, -25], 20, 50);
  await site.type('Population', 1500);

  const figures = {
    'zone-gross-area': 'Gross area1,000 m²',
    'zone-usable-area': 'Usable area1,000 m²',
    'zone-density': 'Density1.5 people/m²',
    'zone-area-per-person': 'Area per person0.67 m²',
    'zone-safe-capacity': /^Safe capacity2,000The ground alone/,
    'zone-risk': 'Low risk',
  };
  for (const [id, words] of Object.entries(figures)) {
    await expect(page.getByTestId(id)).toHaveText(words);
    await expect(page.getByTestId(id)).toBeInViewport({ratio: 0.99});
  }
  await expect(site.field('Population')).toBeInViewport({ratio: 0.99});

  // The whole zone stays in view above its sheet.
  const foot = await site.pointOf([0, -25]);
  const title = await page.getByRole('heading', {name: 'Zone 1'}).boundingBox();
  expect(foot.y).toBeLessThan(title.y);

  await expect(page.getByTestId('zone-way-out')).toContainText(
    'Place one with the Exit tool',
  );
  await expect(site.sheet).not.toContainText('Permitted');
  await site.sheet.getByText('Working').tap();
  await expect(site.sheet).toContainText(
    /Maximum capacity5,000.*Not a figure to plan for/,
  );
});
