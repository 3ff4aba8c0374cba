const {DEFAULT_STANDARD} = require('../../src/core/plan/standards');
const {
  button,
  expect,
  goBack,
  fixturePlan,
  saved,
  storePlans,
  test,
  text,
} = require('../support');

const field = (within, name) =>
  within.getByRole('textbox', {name, exact: true}).filter({visible: true});
const option = (page, name) =>
  page.getByRole('radio', {name}).filter({visible: true});

function usingDefaultStandard() {
  const plan = fixturePlan('capacity/rectangle');
  plan.project.standardId = DEFAULT_STANDARD.id;
  return {...plan, standard: DEFAULT_STANDARD};
}

test('editing a standard, or its policy, recalculates the projects that use it', async ({
  page,
}) => {
  const row = page.getByTestId('projects.row');
  await storePlans(page, [usingDefaultStandard()]);
  await button(page, 'Settings').tap();
  await button(page, 'Edit Planning default').tap();
  await expect(text(page, 'recalculates the project')).toBeVisible();

  await field(page, 'Safe density').first().fill('6');
  await expect(text(page, 'no more than maximum density')).toBeVisible();
  await field(page, 'Safe density').first().fill('1,5');
  await goBack(page);
  await goBack(page);
  await expect(row).toContainText('1,500 people');

  await button(page, 'Settings').tap();
  await button(page, 'Edit Planning default (modified)').tap();
  await page.getByRole('switch', {name: 'General admission'}).tap();
  await field(page.getByTestId('policy.ga'), 'Safe density').fill('3');
  await expect(page.getByTestId('policy.ga')).toContainText('denser crowd');
  await saved(page);
  await page.reload();
  await expect(row).toContainText('3,000 people');

  await button(page, 'Settings').tap();
  await button(page, 'Edit Planning default (modified)').tap();
  await page.getByRole('button', {name: /^Reset/}).tap();
  await button(page, 'Reset').tap();
  await expect(field(page, 'Safe density').first()).toHaveValue('2');
});

test('a standard is added, made the default, copied and deleted', async ({
  page,
}) => {
  await button(page, 'Settings').tap();
  await button(page, 'Add a standard').tap();
  await field(page, 'Name').fill('Town rules');
  await button(page, 'Save').tap();
  await field(page, 'Target time').fill('6');
  await button(page, 'Duplicate').tap();
  await expect(field(page, 'Name')).toHaveValue('Town rules (copy)');
  await expect(field(page, 'Target time')).toHaveValue('6');
  await button(page, 'Delete').tap();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).tap();

  await option(page, 'Town rules').tap();
  await saved(page);
  await page.reload();
  await button(page, 'Settings').tap();
  await expect(option(page, 'Town rules')).toBeChecked();
});

test('other units change what is shown, and no stored value', async ({
  page,
}) => {
  await button(page, 'Settings').tap();
  await option(page, 'Imperial').tap();
  await expect(field(page, 'High below')).toHaveValue('3.08');
  await field(page, 'High below').tap();
  await option(page, 'Metric').tap();
  await expect(field(page, 'High above')).toHaveValue('3.5');
  await expect(button(page, 'Reset thresholds')).toBeHidden();
});

test('risk thresholds must rise', async ({page}) => {
  await button(page, 'Settings').tap();
  await field(page, 'Moderate from').fill('1.5');
  await field(page, 'High above').fill('7');
  await expect(text(page, 'three rising numbers')).toBeVisible();
  await page.reload();
  await button(page, 'Settings').tap();
  await expect(field(page, 'Moderate from')).toHaveValue('1.5');
  await expect(field(page, 'High above')).toHaveValue('3.5');
});

test('an address is checked, saved and put back', async ({page}) => {
  const row = page.getByRole('button', {name: 'Street tiles'});
  await button(page, 'Settings').tap();
  await row.tap();
  await field(page, 'Address').fill('http://127.0.0.1/tiles');
  await button(page, 'Save').tap();
  await expect(text(page, 'needs {z} {x} {y}')).toBeVisible();
  await field(page, 'Address').fill(' http://127.0.0.1/{z}/{x}/{y} ');
  await button(page, 'Save').tap();
  await expect(row).toContainText('http://127.0.0.1/{z}/{x}/{y}');

  await row.tap();
  await field(page, 'Address').fill('');
  await button(page, 'Save').tap();
  await expect(row).toContainText('tile.openstreetmap.org');
});

test('the language changes at once, numbers included', async ({page}) => {
  await button(page, 'Settings').tap();
  await option(page, 'Español').tap();
  await expect(field(page, 'Alto, más de')).toHaveValue('3,5');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('two densities are saved in whichever order they are typed', async ({
  page,
}) => {
  await button(page, 'Settings').tap();
  await button(page, 'Edit Planning default').tap();
  await field(page, 'Safe density').first().fill('6');
  await expect(text(page, 'no more than maximum density')).toBeVisible();
  await field(page, 'Maximum density').first().fill('7');
  await expect(text(page, 'no more than maximum density')).toBeHidden();
  await goBack(page);
  await expect(option(page, 'Planning default (modified)')).toContainText(
    /6\speople\/m²/,
  );
});

test('large text hides no digit behind a long unit', async ({page}) => {
  await button(page, 'Settings').tap();
  await button(page, 'Edit Planning default').tap();
  const flow = field(page, 'Flow rate');
  await flow.fill('60.5');
  await page.evaluate(() => {
    const all = [...document.querySelectorAll('[dir="auto"], input')];
    const sizes = all.map(one => parseFloat(getComputedStyle(one).fontSize));
    all.forEach((one, i) => (one.style.fontSize = `${2 * sizes[i]}px`));
  });
  expect(await flow.evaluate(one => one.scrollWidth - one.clientWidth)).toBe(0);
});
