const {createProject, expect, test} = require('../support');
const {lineOf, near, storedPlan} = require('./plans');

test('points snap to corners, edges and right angles until that is switched off', async ({
  page,
  site,
}) => {
  const snap = page.getByTestId('editor.snap');
  await createProject(page);
  await site.rectangle([-40, 20], 40, 30);
  await site.taps('Barrier', [1.5, 51]);
  await expect(snap).toHaveText('Corner');
  await site.tap([2, 30]);
  await expect(snap).toHaveText('Edge');
  await site.tap([25, 32]);
  await expect(snap).toHaveText('Right angle');

  await page.getByRole('switch', {name: 'Snap'}).tap();
  await site.tap([2, 18]);
  await expect(snap).toBeHidden();
  await site.press('Finish');

  const [barrier] = (await storedPlan(page)).barriers;
  expect(lineOf(barrier).map(site.placeOf)).toEqual(
    near([
      [0, 50],
      [0, 30],
      [25, 30],
      [2, 18],
    ]),
  );
});

test('the crosshair shows its snap before the point is added', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-40, 20], 40, 30);
  await site.tool('Barrier');
  await site.centreOn([1, 19]);
  await expect(page.getByTestId('editor.snap')).toHaveText('Corner');
});
