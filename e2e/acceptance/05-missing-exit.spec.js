const {createProject, expect, test} = require('../support');

test('5. a zone with no exits shows "No exit" and fails', async ({
  page,
  site,
}) => {
  await createProject(page);
  await site.rectangle([-10, -25], 20, 50);
  await site.type('Population', 100);
  await site.goTo('Evacuation');

  await expect(page.getByTestId('evacuation-zone')).toContainText(
    /No exit.*Fail/,
  );
  await expect(page.getByTestId('evacuation-site')).toContainText('Fail');
});
