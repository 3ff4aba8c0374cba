import fc from 'fast-check';

import {createCapacityAnalyser} from '../analysis/capacity';
import {holds} from '../testing/arbitraries';
import {readCase} from '../testing/cases';
import {pairs, planOf, rectangle} from '../testing/sites';
import {putRecord, removeRecord, updateRecord} from './edits';
import {PlanProblem} from './problem';
import {checkEdit, parsePlan} from './validate';

const site = planOf({
  zones: [{rings: [rectangle(0, 0, 20, 50)]}],
  barriers: [{line: pairs('0,0 20,0')}],
  exits: [{at: [0, 0], zoneIds: ['zones0'], name: 'North gate'}],
  corridors: [{line: pairs('0,9 20,9')}],
});

function withValue(path, value) {
  const copy = JSON.parse(JSON.stringify(site));
  const keys = path.split('.');
  keys.slice(0, -1).reduce((node, key) => node[key], copy)[keys.at(-1)] = value;
  return copy;
}

test.each([
  ['evacuation', 'festival-site.json'],
  ['capacity', 'circle.json'],
  ['capacity', 'hole.json'],
  ['corridors', 'congestion-edge.json'],
])('%s/%s comes back as it was', (group, file) => {
  const data = readCase(group, file);
  const {format, version} = data;
  expect({format, version, ...parsePlan(data)}).toEqual({
    ...data,
    standard: expect.objectContaining(data.standard),
    structures: [],
  });
});

test.each([
  ['exits.0.zoneIds', ['zones0', 'zones0']],
  ['exits.0.point.coordinates.2', 35],
  ['exits.0.colour', 'red'],
  ['barriers.0.thicknessM', undefined],
  ['barriers.0.thicknessM', null],
  ['barriers.0.name', null],
  ['corridors.0.minWidthM', undefined],
  ['corridors.0.minWidthM', null],
  ['standard.projectId', null],
  ['standard.policies.0.notes', null],
  ['zones.0.geometry.coordinates.0.length', 4],
  [
    'zones.0.geometry.coordinates.0.5',
    site.zones[0].geometry.coordinates[0][0],
  ],
])('tidies %s', (path, value) => {
  expect(parsePlan(withValue(path, value))).toEqual(site);
});

test.each(
  [
    ['zones', undefined, '“zones” is missing'],
    ['zones.0', null, 'Zone 1: This is not a record of a plan'],
    ['zones.0.type', 'pit', 'Zone “Field”: “type” is not valid'],
    [
      'zones.0.projectId',
      'q',
      'Zone “Field”: It belongs to another project, “q”',
    ],
    ['zones.0.geometry.coordinates.0.1', [1], 'Zone “Field”: Each coordinate'],
    ['barriers.0.blocksFlow', 'yes', 'Barrier 1: “blocksFlow” is not valid'],
    [
      'barriers.1',
      site.barriers[0],
      'Barrier 2: The id “barriers0” is used twice',
    ],
    ['exits.0.widthM', undefined, 'Exit “North gate”: Width must be a number'],
    [
      'exits.0.zoneIds',
      ['x'],
      'Exit “North gate”: There is no zone with the id “x”',
    ],
    ['exits.0.point.coordinates', [179.8343, -51.5073], '50 km across'],
    ['corridors.0.geometry.coordinates.length', 1, 'Corridor 1: A line needs'],
    ['scenarios.0.disabledExitIds', ['x'], 'There is no exit with the id “x”'],
    ['scenarios.0.isBaseline', false, 'Exactly one scenario'],
    ['scenarios.1', {...site.scenarios[0], id: 'b'}, 'Exactly one scenario'],
    ['project.activeScenarioId', 'x', 'Project: There is no scenario'],
    ['project.standardId', 'x', 'Project: There is no standard'],
    ['project.updatedAt', 'yesterday', 'Project: “updatedAt” is not valid'],
    ['standard.safeDensity', 6, 'Standard: Safe density must be no more'],
    [
      'standard.policies.0.maxDensity',
      1,
      'Standard: Safe density must be no more',
    ],
    ['standard.policies.0.type', 'queue', 'Standard: “policies” is not valid'],
    ['exits', Array(5000).fill(null), 'at most 5,000 objects'],
    [
      'barriers.0.geometry.coordinates',
      Array(200_000).fill(0),
      'at most 200,000 points',
    ],
  ].map(([path, value, reason]) => [path, reason, value]),
)('refuses %s: %s', (path, reason, value) => {
  expect(() => parsePlan(withValue(path, value))).toThrow(reason);
});

test('a site may be 50 km across in any direction, and no more', () => {
  const across = (metres, turn) =>
    planOf(
      {exits: [0, -0.5, 0.5].map(share => ({at: [share * metres, 0]}))},
      {turn},
    );
  for (const turn of [0, 0.4, Math.PI / 4]) {
    expect(parsePlan(across(49_900, turn)).exits).toHaveLength(3);
    expect(() => parsePlan(across(50_100, turn))).toThrow('50 km across');
  }
});

const pathsIn = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) => [
    prefix + key,
    ...(value && typeof value === 'object'
      ? pathsIn(value, `${prefix}${key}.`)
      : []),
  ]);

test('any spoiled value gives a refusal, or a plan with finite figures', () => {
  const values = fc.oneof(fc.jsonValue({maxDepth: 2}), fc.double());
  holds(
    1000,
    fc.noBias(fc.constantFrom(...pathsIn(site))),
    values,
    (path, value) => {
      let plan;
      try {
        plan = parsePlan(withValue(path, value));
      } catch (error) {
        return error instanceof PlanProblem;
      }
      return Object.values(createCapacityAnalyser().site(plan).site).every(
        Number.isFinite,
      );
    },
  );
});

test('an edit is judged by what it changed', () => {
  const reasonFor = after => checkEdit(site, after)?.message ?? null;
  const change = changes => updateRecord(site, 'zones', 'zones0', changes);
  const [bowTie] = planOf({zones: [{rings: [pairs('0,0 9,9 9,0 0,9')]}]}).zones;
  const far = {
    ...site.exits[0],
    id: 'far',
    point: {type: 'Point', coordinates: [2, 48]},
  };

  expect(reasonFor(change({population: 1500}))).toBeNull();
  expect(reasonFor(removeRecord(site, 'zones', 'zones0'))).toBeNull();
  expect(reasonFor(change({population: 1.5}))).toMatch(/^Population must be/);
  expect(reasonFor(change({geometry: bowTie.geometry}))).toBe(
    'Shape crosses itself',
  );
  expect(reasonFor({...site, zones: []})).toMatch('There is no zone');
  expect(reasonFor(putRecord(site, 'exits', far))).toMatch('50 km across');
  expect(
    reasonFor({...site, standard: {...site.standard, walkSpeedMps: 0}}),
  ).toBe('Walking speed must be above 0');
});
