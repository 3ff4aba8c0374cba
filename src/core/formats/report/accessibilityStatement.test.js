import {updateRecord} from '../../plan/edits';
import {fixturePlan} from '../../testing/fixturePlan';
import {pairs, planOf, rectangle} from '../../testing/sites';
import {fullPlan} from '../testing/samples';
import {accessibilityStatement} from './accessibilityStatement';
import {textOf} from './testing/reading';

const statement = (plan, units) => textOf(accessibilityStatement, plan, units);

const withExitOf = (widthM, units) =>
  statement(updateRecord(fullPlan(), 'exits', 'east', {widthM}), units).match(
    /^Exit 2\n Usable width: (.*)\n Against the minimum: (.*)/m,
  );

test('it says what it has not assessed, and claims nothing', () => {
  const text = statement(fullPlan());
  expect(text).toContain('Toilets: Not assessed');
  expect(text).not.toContain('Ambulance lane');
  expect(text.match(/.{12}compli\w+/g)).toEqual(['no claim of compliance']);
});

test.each([
  ['metric', 'a minimum of 1.525 m (60 in), the passing width of ADA 403.5.3'],
  ['imperial', 'a minimum of 5.0 ft (60 in), the passing width of ADA 403.5.3'],
])('in %s units it credits the ADA with its own figure', (units, words) => {
  expect(statement(fullPlan(), units)).toContain(words);
});

test.each([
  [1.5, 'metric', '1.50 m', 'Below'],
  [1.5249, 'metric', '1.52 m', 'Below'],
  [1.525, 'metric', '1.525 m', 'At or above'],
  [1.5, 'imperial', '4.92 ft', 'Below'],
  [1.5239, 'imperial', '4.999 ft', 'Below'],
  [1.524, 'imperial', '5.00 ft', 'At or above'],
])('an exit of %s m in %s units is %s: %s', (widthM, units, ...expected) => {
  expect(withExitOf(widthM, units).slice(1)).toEqual(expected);
});

test('a 5 ft corridor is not rounded to under the minimum', () => {
  const plan = updateRecord(fullPlan(), 'corridors', 'path', {widthM: 1.524});
  expect(statement(plan, 'imperial')).toContain(
    'Clear width: 5.00 ft\n Against the minimum: At or above',
  );
});

test('a narrow gap that is a zone’s only way out is judged, though its exit is wide', () => {
  const text = statement(
    planOf({
      zones: [
        {name: 'Pen', rings: [rectangle(1, 1, 18, 18)]},
        {name: 'Lawn', rings: [rectangle(30, 0, 20, 20)]},
      ],
      barriers: [{line: pairs('10.35,0 20,0 20,20 0,20 0,0 9.65,0')}],
      exits: [{at: [25, -20], widthM: 4, zoneIds: ['zones0', 'zones1']}],
    }),
  );
  expect(text).toContain(
    'Some of the ground of Pen has no way out that is 1.525 m wide all along.',
  );
  expect(text).toMatch(
    /Pen\n Narrowest place: A gap at 51\.5073\d, -0\.1655\d\n Width: 0\.70 m\n Against the minimum: Below/,
  );
  expect(text).toContain(
    'Lawn\n Narrowest place: Exit 1\n Width: 4.00 m\n Against the minimum: At or above',
  );
});

test.each([
  ['capacity/no-exit', 'No exit'],
  ['evacuation/closed-pen', 'Cut off'],
])('%s has no way out to measure', (name, words) => {
  expect(statement(fixturePlan(name))).toContain(
    `Width: —\n Against the minimum: ${words}`,
  );
});
