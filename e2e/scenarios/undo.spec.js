const {button, expect, goBack, openPlan, test} = require('../support');

const notice = page => page.getByTestId('notice.change');
const verdict = page => page.getByTestId('editor.verdict');

test('undo and redo say what they changed where the map cannot show it', async ({
  page,
  site,
}) => {
  await openPlan(page, 'capacity/clearance');
  await site.goTo('Evacuation');
  await site.type('Target time', 5);
  await goBack(page);
  await expect(verdict(page)).toContainText('Fail');

  await site.press('Undo');
  await expect(notice(page)).toContainText(
    'Undone. Standard: Target time changed from 5 min to 10 min.',
  );
  await site.press('Redo');
  await expect(notice(page)).toContainText(/Redone.*from 10 min to 5 min/);
});

test('a refused entry leaves no step, and keeps Redo', async ({page, site}) => {
  await openPlan(page, 'capacity/rectangle');
  await site.tap([10, 25]);
  await site.type('Population', 900);
  await site.press('Undo');
  for (const label of ['Population', 'Width']) {
    await site.field(label).selectText();
    await site.field(label).pressSequentially('25x');
    await expect(button(page, 'Undo')).toBeDisabled();
  }
  await site.press('Redo');
  await expect(site.field('Population')).toHaveValue('900');
});

test('deleting an exit says that a scenario no longer closes it', async ({
  page,
  site,
}) => {
  const plan = await openPlan(page, 'capacity/clearance');
  await site.goTo('Scenarios');
  await site.press('Clone baseline');
  await site.type('Name', 'baseline');
  await expect(page.getByRole('dialog')).toContainText('That name is in use');
  await site.type('Name', 'Gate shut');
  await page.getByRole('checkbox', {name: 'Exit 1'}).tap();
  await site.press('Done');
  await goBack(page);
  await expect(notice(page)).toBeHidden();

  await site.tap(site.placeOf(plan.exits[0].point.coordinates));
  await site.press('Delete');
  await expect(notice(page)).toContainText(
    'Scenario “Gate shut” no longer closes Exit 1.',
  );
});
