import {createIntl} from '@formatjs/intl';

import {checkField, checkRiskThresholds} from './fieldRules';
import {describeProblem} from './problem';

test.each([
  ['population', [0, 10_000_000], [-1, 1.5, 10_000_001, '5', NaN, null]],
  ['popMultiplier', [0.1, 5], [0.09, 5.01]],
  ['airDeratePct', [0, 50], [-0.1, 50.1]],
  ['widthM', [0.01, 500], [0, -2, 1e-300, Infinity, '2']],
  ['exclusionM2', [0, 1e6], [-0.01, 1e300]],
  [
    'projectName',
    ['A', 'a'.repeat(80), '🎪'.repeat(80)],
    ['', '  ', 'a'.repeat(81), 7],
  ],
  ['optionalName', ['', 'North gate'], [null, 'a'.repeat(201)]],
])('%s', (field, valid, invalid) => {
  expect(
    [...valid, ...invalid].filter(value => !checkField(field, value)),
  ).toEqual(valid);
});

test('risk thresholds are three rising numbers above 0', () => {
  expect(checkRiskThresholds([2, 3.5, 5])).toBeNull();
  for (const values of [[2, 2, 5], [0, 1, 2], [1, 2], [1, 2, NaN], null]) {
    expect(checkRiskThresholds(values)?.message).toMatch(
      'three rising numbers',
    );
  }
});

test("a problem is told in the user's language, and a name stays as typed", () => {
  const intl = createIntl({
    locale: 'de',
    messages: {
      'problem.inObject': '{object}: {cause}',
      'rule.range':
        '{field} muss zwischen {min, number} und {max, number} liegen',
      'rule.label.popMultiplier': 'Faktor',
    },
  });
  const problem = checkField('popMultiplier', 9).in('<b>{x}');
  expect(problem.message).toBe('<b>{x}: Multiplier must be from 0.1 to 5');
  expect(describeProblem(intl, problem)).toBe(
    '<b>{x}: Faktor muss zwischen 0,1 und 5 liegen',
  );
});
