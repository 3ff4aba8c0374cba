import {pairs, planOf, rectangle} from '../testing/sites';
import {requirementsOf} from './requirements';
import {checked, metric, under, workedPlan} from './testing/plans';

const worked = name => checked(workedPlan(`access/${name}`));

test.each([
  [
    'lane-sealed-in',
    'corridor-unreachable',
    'No vehicle can get to Corridor 1: it would have to drive through the crowd.',
  ],
  [
    'two-pieces-at-a-fence',
    'corridor-unreachable',
    'No vehicle can get to Corridor 2: the way in is blocked by Barrier 1.',
  ],
  [
    'hairpin',
    'corridor-too-tight',
    'A bend in Corridor 1 has room for a turning radius of 2.5 m. A vehicle needs 6.5 m.',
  ],
  [
    'lane-through-a-building',
    'corridor-obstructed',
    'Corridor 1 narrows to 0.0 m clear at Building 1. It needs 3.5 m.',
  ],
])('%s has one finding, which says why', (name, kind, text) => {
  const plan = worked(name);
  expect(plan.findings).toEqual([kind]);
  expect(plan.text(kind)).toBe(text);
});

test.each([
  ['no-lane', 'no-ems-corridor', /2,000 people/],
  ['bend-with-room', 'dead-end', /reverse 48 m .* limit is 20 m/],
  [
    'lane-through-a-public-exit',
    'shared-gate',
    /on Corridor 1 would meet the crowd/,
  ],
  ['stage-out-of-reach', 'ems-reach', /a walk of 60\.\d m .* limit is 50 m/],
])('%s passes on a condition', (name, kind, text) => {
  const plan = worked(name);
  expect(plan.findings).toEqual([]);
  expect(plan.text(kind)).toMatch(text);
});

test('a gate that is closed across a lane is named, and opening it is the fix', () => {
  const open = workedPlan('access/lane-through-a-vehicle-gate');
  const gate = open.exits.find(({use}) => use === 'vehicles');
  const {findings, text, labels} = checked({
    ...open,
    exits: open.exits.map(exit =>
      exit === gate ? {...exit, name: 'Ambulance gate'} : exit,
    ),
    scenarios: open.scenarios.map(one => ({
      ...one,
      disabledExitIds: [gate.id],
    })),
  });
  expect(findings).toEqual(['corridor-crossed']);
  expect(text('corridor-crossed')).toBe(
    'Ambulance gate is closed across Corridor 1.',
  );
  expect(labels('corridor-crossed')).toEqual(['Open Ambulance gate']);
});

test('the limits are the standard’s', () => {
  const lax = name =>
    checked(
      under(workedPlan(`access/${name}`), {maxDeadEndM: 48, maxEmsReachM: 61}),
    );
  expect(lax('bend-with-room').conditions).not.toContain('dead-end');
  expect(lax('stage-out-of-reach').conditions).not.toContain('ems-reach');
});

test('all the stalls that are out of reach are one condition, the farthest first', () => {
  const {conditions, text} = checked(
    planOf({
      corridors: [{line: pairs('0,0 40,0')}],
      structures: [10, 60, 70].map(y => ({rings: [rectangle(5, y, 3, 3)]})),
    }),
  );
  expect(conditions).toEqual(['ems-reach']);
  expect(text('ems-reach')).toMatch(/^Stall 3 is a walk of 70 m.*: Stall 2\.$/);
});

test('a gate is offered where a fence stops a lane, and widened where it narrows one', () => {
  const gate = ['Put a vehicle gate of 4.0 m there'];
  expect(
    checked(workedPlan('corridors/ems-crossed')).labels('corridor-crossed'),
  ).toEqual([expect.stringMatching(/^Put a vehicle gate of 5\.[01] m/)]);
  expect(
    worked('two-pieces-at-a-fence').labels('corridor-unreachable'),
  ).toEqual(gate);
  expect(
    worked('gate-too-narrow-for-the-lane').labels('corridor-obstructed'),
  ).toEqual([expect.stringMatching(/^Widen .* to 4\.0 m$/)]);
});

test('a checkpoint gives its queue, and the lanes that would clear it', () => {
  const {text, labels} = worked('search-lanes');
  expect(text('congestion')).toMatch(
    /its 6 lanes pass only 42 people\/min\. The queue grows to 7,110, .* 169\.3 min/,
  );
  expect(labels('congestion')).toEqual([
    'Open 29 lanes in all',
    'Hold the flow to 42 people/min',
  ]);
});

test('a lane that fails leaves its dead ends unchecked, not met', () => {
  const plan = workedPlan('access/lane-sealed-in');
  const rows = requirementsOf(metric, plan, checked(plan).analysis);
  expect(
    Object.fromEntries(rows.map(row => [row.kind, row.status])),
  ).toMatchObject({
    'corridor-narrow': 'met',
    'corridor-unreachable': 'fails',
    'dead-end': 'not-checked',
  });
});

const arena = {
  zones: [{rings: [rectangle(0, 0, 80, 60)]}],
  barriers: [{line: pairs('0,0 80,0 80,60 0,60 0,0')}],
  corridors: [{line: pairs('-1,30 15,30')}],
};

test('a fence across a lane is one finding, though it also bars the way in', () => {
  expect(checked(planOf(arena)).findings).toEqual(['corridor-crossed']);
});

test('a lane shares the public gate that it overlaps, and not one that it runs beside', () => {
  const conditions = vehiclesM => {
    const exits = [
      {at: [0, 28 + vehiclesM / 2], widthM: vehiclesM, use: 'vehicles'},
      {at: [0, 29 + vehiclesM], widthM: 2},
    ];
    return checked(planOf({...arena, exits})).conditions;
  };
  expect([3.2, 4].map(conditions)).toEqual([['shared-gate'], []]);
});
