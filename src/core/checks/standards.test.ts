import {
  DEFAULT_STANDARD,
  SHIPPED_STANDARDS,
  withShippedRules,
} from '../plan/standards';
import {checkStandard} from '../plan/validate';
import {ownValuesLost} from './ownValues';
import {describeValue, sourceOfValue, STANDARD_VALUES} from './standardValues';
import {metric, shipped} from './testing/plans';

const valueOf = key => STANDARD_VALUES.find(value => value.key === key);

test('every value of a standard belongs to one check', () => {
  const {
    id: _id,
    name: _name,
    policies: _policies,
    ...values
  } = DEFAULT_STANDARD;
  expect(STANDARD_VALUES.map(({key}) => key).sort()).toEqual(
    Object.keys(values).sort(),
  );
});

// In the order that they ship. A star marks the app's own choice.
test.each([
  ['safeDensity', '2|2*|2|2|1.53'],
  ['maxDensity', '5*|4.7|3.3|2*|2.15'],
  ['flowRatePpmPerM', '82*|82|76|82*|82*'],
  ['walkSpeedMps', '1.2*|1.2*|1.2*|1.2*|1.2*'],
  ['targetClearMin', '10*|8|2|10*|10*'],
  ['startDelayMin', '0*|0*|0*|0*|0*'],
  ['maxTravelM', 'null*|null*|18|null*|null*'],
  ['minExitWidthM', '1.05|1.05*|1.05|1.2|0.81'],
  [
    'exitsNeeded',
    '60,2,600,3*|60,2,600,3*|60,2,600,3*|200,2*|49,2,500,3,1000,4',
  ],
  ['loseWorstExit', 'true|false|true|false|false'],
  ['peoplePerExitM', 'null*|null*|null*|500|196.85'],
  ['turnRadiusM', '6.5|6.5|6.5|9*|11.4*'],
  ['maxDeadEndM', '20|20|20|20*|45.7'],
  ['maxEmsReachM', '50|50|50|50|45.7'],
])('%s ships as %s', (key, row) => {
  const cell = standard =>
    `${standard[key]}${sourceOfValue(standard, valueOf(key)) === 'document' ? '' : '*'}`;
  expect(SHIPPED_STANDARDS.map(cell).join('|')).toBe(row);
});

test('a changed value, or a standard of the user’s, is credited to no document', () => {
  const copy = {...shipped('uk-marquee'), id: 'own', targetClearMin: 3};
  expect(sourceOfValue(copy, valueOf('targetClearMin'))).toBe('user');
  expect(sourceOfValue(copy, valueOf('maxTravelM'))).toBe('document');
  expect(sourceOfValue({...copy, name: 'Mine'}, valueOf('maxTravelM'))).toBe(
    'user',
  );
});

test('values are put in words', () => {
  const words = key => describeValue(metric, DEFAULT_STANDARD, valueOf(key));
  expect(
    ['exitsNeeded', 'loseWorstExit', 'maxTravelM', 'minExitWidthM'].map(words),
  ).toEqual(['2 over 60; 3 over 600', 'Yes', 'No limit', '1.05 m']);
});

test('rules that are left out come from the shipped standard with that id', () => {
  expect(
    withShippedRules({id: 'germany-open-air', minExitWidthM: null}),
  ).toMatchObject({
    minExitWidthM: 1.2,
    peoplePerExitM: 500,
  });
  expect(
    withShippedRules({id: 'germany-open-air', peoplePerExitM: null})
      .peoplePerExitM,
  ).toBeNull();
  expect(withShippedRules({id: 'parish'})).toMatchObject({
    minExitWidthM: 1.05,
    loseWorstExit: true,
  });
});

test('the table of exits needed must rise', () => {
  const exitsNeeded = [
    [600, 3],
    [60, 2],
  ];
  expect(checkStandard({...DEFAULT_STANDARD, exitsNeeded}).message).toMatch(
    /more people, and more exits/,
  );
});

describe('picking another standard', () => {
  const own = {
    ...DEFAULT_STANDARD,
    id: 'own',
    projectId: 'p',
    targetClearMin: 8,
    startDelayMin: 1,
  };
  const lost = (current, id) =>
    ownValuesLost(current, shipped(id), SHIPPED_STANDARDS);

  test('would lose what was typed for the project, unless it has the same', () => {
    expect(lost(own, 'uk-marquee')).toEqual({
      targetClearMin: 8,
      startDelayMin: 1,
    });
    expect(lost(own, 'uk-sports-ground')).toEqual({startDelayMin: 1});
  });

  test('loses nothing of a shared standard, and all of one from a file', () => {
    expect(lost(DEFAULT_STANDARD, 'uk-marquee')).toEqual({});
    expect(lost({...own, name: 'Parish'}, 'uk-sports-ground')).toEqual({
      maxDensity: 5,
      loseWorstExit: true,
      startDelayMin: 1,
    });
  });
});
