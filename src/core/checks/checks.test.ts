import fs from 'node:fs';

import {analyse} from '../analysis/analyser';
import {fixturePath} from '../testing/cases';
import {rectangle} from '../testing/sites';
import {describeFinding, describeVerdict} from '../text/describeFinding';
import {describeRemedy} from '../text/describeFix';
import {requirementsOf} from './requirements';
import {
  checked,
  door,
  field,
  imperial,
  metric,
  shipped,
  under,
  workedPlan,
} from './testing/plans';

describe('one cause is one finding', () => {
  test('a single exit is too few, and not also one way out or an exit lost', () => {
    const {findings, conditions, text} = checked(
      field(1200, {exits: [door(50, 0, 1.8)]}),
    );
    expect([findings, conditions]).toEqual([
      ['too-few-exits'],
      ['no-ems-corridor'],
    ]);
    expect(text('too-few-exits')).toBe(
      '1,200 people need 3 separate exits, and the site has 1.',
    );
  });

  test('too few exits names those that are drawn open and do not count', () => {
    const exits = [
      door(0, 30),
      door(100, 30, 4, {name: 'East gate', zoneIds: []}),
      door(50, 0, 4, {enabled: false}),
      door(50, 60, 4, {use: 'vehicles'}),
    ];
    expect(checked(field(500, {exits})).text('too-few-exits')).toBe(
      '500 people need 2 separate exits, and the site has 1. East gate does not count: it is blocked, or linked to no zone with people.',
    );
  });

  test('a plan with no exit yet has one finding, however many its zones', () => {
    const zones = [{rings: [rectangle(0, 70, 20, 20)], population: 100}];
    const {findings, text} = checked(field(900, {zones, exits: []}));
    expect(findings).toEqual(['no-exit']);
    expect(text('no-exit')).toMatch(/^Field and Field have no open exit/);
  });

  test('a row of slots is one narrow exit, and not also a narrow way out', () => {
    const exits = Array.from({length: 12}, (_, i) => door(8 * i + 4, 0, 0.6));
    const {findings, text} = checked(field(1000, {exits}));
    expect(findings).toEqual(['narrow-exit']);
    expect(text('narrow-exit')).toBe(
      'Exit 1, Exit 2, Exit 3 and 9 more are 0.6 m wide. An exit needs 1.05 m.',
    );
  });

  test('a site that is late is not also late with an exit lost', () => {
    expect(checked(field(11_000)).findings).toEqual(['slow-queue']);
  });

  test('a late queue is set against the target', () => {
    expect(checked(field(11_000)).text('slow-queue')).toMatch(
      /^Field needs [\d.]+ min through .+\. The target is 10 min\.$/,
    );
  });

  test('a zone in a late queue that is also too far to walk has one time', () => {
    const {findings, text} = checked(workedPlan('evacuation/long-street'));
    expect(findings).toEqual(['too-few-exits', 'slow-queue']);
    expect(text('slow-queue').match(/[\d.]+ min/g)).toHaveLength(1);
    expect(text('slow-queue')).toMatch(/too far to walk in time/);
  });

  test('a start delay that uses up the target has a finding', () => {
    const {analysis} = checked(under(field(10), {startDelayMin: 10}));
    expect(analysis.site).toMatchObject({evacuation: 'fail', verdict: 'fail'});
    expect(analysis.findings).toHaveLength(1);
  });
});

test('the worst finding comes first', () => {
  const exits = [door(0, 30, 20), door(100, 30, 20), door(50, 0, 1)];
  expect(checked(field(12_001, {exits})).findings).toEqual([
    'narrow-exit',
    'over-capacity',
  ]);
  expect(checked(field(14_000, {exits})).findings).toEqual([
    'over-capacity',
    'narrow-exit',
  ]);
});

test.each([
  ['planning-default', 1.05],
  ['germany-open-air', 1.2],
  ['us-assembly', 0.81],
])('under %s an exit of %d m passes, and 1 cm less fails', (id, widthM) => {
  const withDoor = metres =>
    checked(under(field(40, {exits: [door(50, 0, metres)]}), shipped(id)));
  expect(withDoor(widthM).findings).toEqual([]);
  expect(withDoor(widthM - 0.01).findings).toEqual(['narrow-exit']);
});

test('a closed exit or a vehicle gate may be narrow', () => {
  const plan = field(40, {
    exits: [
      door(50, 0),
      door(0, 30, 0.6, {enabled: false}),
      door(100, 30, 0.6, {use: 'vehicles'}),
    ],
  });
  expect(checked(plan).findings).toEqual([]);
});

describe('conditions', () => {
  test('stewards are told whom to send where', () => {
    const {analysis, text} = checked(workedPlan('exit-rules/needs-stewards'));
    expect(text('needs-stewards')).toMatch(
      /clears in 3\.\d min only if .* it takes 19\.\d min, .* Send [\d,]+ people in Front away from Exit 1, to Exit \d and Exit \d\.$/,
    );
    const {site, conditions} = analysis;
    expect(describeVerdict(metric.intl, site.verdict, conditions.length)).toBe(
      'Pass, 2 conditions',
    );
  });

  test('that stays short however many exits are crowded', () => {
    const near = Array.from({length: 8}, (_, i) => door(12 * i + 8, 0, 1.05));
    const exits = [...near, door(20, 200, 30), door(80, 200, 30)];
    const text = checked(field(11_000, {exits})).text('needs-stewards');
    expect(text.match(/Send /g)).toHaveLength(3);
    expect(text).toMatch(/must be turned away from 5 more exits\.$/);
  });

  test('a lost exit fails the plan only under a standard that loses one', () => {
    const plan = field(7500);
    expect(checked(plan).findings).toEqual(['exit-lost']);
    const allowed = checked(under(plan, {loseWorstExit: false}));
    expect(allowed.findings).toEqual([]);
    expect(allowed.conditions).toContain('exit-lost');
  });

  const front = more => ({
    rings: [rectangle(30, 45, 40, 15)],
    population: 500,
    safeDensity: 3.5,
    ...more,
  });
  const linked = ids => [0, 100, 50].map(x => door(x, 0, 12, {zoneIds: ids}));
  const concert = (population, stageY, {zones = [], ...drawn} = {}) =>
    checked(
      field(population, {
        zones: [
          ...zones,
          {type: 'stage', rings: [rectangle(40, stageY, 20, 10)]},
        ],
        exits: linked(['zones0', 'zones1']),
        ...drawn,
      }),
    ).conditions.filter(kind => kind !== 'no-ems-corridor');

  test('a large crowd before a stage needs a front zone', () => {
    expect(concert(5000, 65)).toEqual(['no-front-zone']);
    expect(concert(4999, 65)).toEqual([]);
    expect(concert(5000, 65.1)).toEqual([]);
  });

  test('so does one before its pit', () => {
    const structures = [{kind: 'no-public', rings: [rectangle(40, 62, 20, 8)]}];
    expect(concert(5000, 70, {structures})).toEqual(['no-front-zone']);
  });

  test('a front zone is a condition only while it is occupied, and denser', () => {
    const withFront = more => concert(5000, 65, {zones: [front(more)]});
    expect(withFront()).toEqual(['dense-zone']);
    expect(withFront({population: 0})).toEqual([]);
    expect(withFront({safeDensity: 2})).toEqual([]);
  });
});

describe('required against provided', () => {
  const rowsOf = plan =>
    Object.fromEntries(
      requirementsOf(metric, plan, analyse(plan)).map(
        ({kind, required, provided, status}) => [
          kind,
          [required, provided, status],
        ],
      ),
    );

  test('a rule whose finding another covers still reads as broken', () => {
    expect(rowsOf(field(1200, {exits: [door(50, 0, 1.8)]}))).toMatchObject({
      'too-few-exits': ['At least 3', '1', 'fails'],
      'one-way-out': ['At most 60', '1,200 (Field)', 'fails'],
      'exit-lost': [
        'At most 10 min',
        '1,200 people trapped (without Exit 1)',
        'fails',
      ],
      'narrow-exit': ['At least 1.05 m', '1.8 m (Exit 1)', 'met'],
    });
  });

  test('what could not be worked out is never met', () => {
    const rows = rowsOf(field(1200, {exits: []}));
    for (const kind of [
      'one-way-out',
      'narrow-way-out',
      'slow-queue',
      'exit-lost',
    ])
      expect(rows[kind].slice(1)).toEqual(['—', 'not-checked']);
  });
});

test('the worked plans’ findings are whole sentences in feet, and agree with their tables', () => {
  const plans = ['capacity', 'evacuation', 'exit-rules', 'structures'].flatMap(
    group =>
      fs
        .readdirSync(fixturePath(`cases/${group}`))
        .filter(file => !/^(expected|festival)/.test(file))
        .map(file => workedPlan(`${group}/${file.replace('.json', '')}`)),
  );
  expect(plans.length).toBeGreaterThan(60);
  for (const plan of plans) {
    const analysis = analyse(plan);
    for (const one of [...analysis.findings, ...analysis.conditions]) {
      const words = `${describeFinding(imperial, plan, analysis, one)} ${describeRemedy(imperial, one)}`;
      expect(words).toMatch(/\. .+\.$/);
      expect(words).not.toMatch(/undefined|NaN|—|\d m²?(?!\w)/);
    }
    const rows = requirementsOf(imperial, plan, analysis);
    expect(rows.some(({status}) => status === 'fails')).toBe(
      analysis.site.verdict === 'fail',
    );
  }
});

test('a walk that is late for the start delay says so', () => {
  const plan = under(field(10), {targetClearMin: 6, startDelayMin: 7});
  expect(checked(plan).text('long-walk')).toMatch(
    /, and the start delay takes 7.min\.$/,
  );
});
