const {createProject, expect, test} = require('../support');

test('a fence makes a plan fail, and cutting a gap makes it pass', async ({
  page,
  site,
}) => {
  const verdict = page.getByTestId('editor.verdict');
  await createProject(page);
  await site.rectangle([-20, 30], 40, 30);
  await site.type('Population', 60);
  await expect(page.getByTestId('editor.status')).toHaveText(
    /60 people.*No exit yet.*Place one next/,
  );
  await site.draw('Exit', [0, 10]);
  await expect(verdict).toContainText('Pass');

  await site.closeSheet();
  await site.tap([0, 45]);
  await site.press('Fence this zone');
  await expect(verdict).toContainText('Fail');
  await expect(page.getByTestId('editor.status')).toContainText('Cannot clear');

  await site.cutGap([0, 30], 2);
  await expect(verdict).toContainText('Pass');
  // 60 people through 2 m at 82 a metre, and 35 m at 1.2 m/s.
  await expect(page.getByTestId('editor.status')).toContainText(
    /Clears in 0\.9 min/,
  );
  await page.getByTestId('editor.status').tap();
  await expect(page.getByTestId('screen.Findings')).toBeVisible();
});
