import {DEFAULT_STANDARD, SHIPPED_STANDARDS} from '../../plan/standards';
import {withStandard} from '../../plan/copies';
import {updateRecord} from '../../plan/edits';
import {newPlan} from '../../plan/create';
import {fixturePlan} from '../../testing/fixturePlan';
import {pairs, planOf, rectangle} from '../../testing/sites';
import {reportSource} from '../testing/reportSource';
import {AWKWARD_NAME, fullPlan} from '../testing/samples';
import {accessibilityStatement} from './accessibilityStatement';
import {capacityReport} from './capacityReport';
import {certificate} from './certificate';
import {renderHtml} from './renderHtml';
import {blocksOf, numberIn, rowsOf, textOf} from './testing/reading';

const blank = newPlan('Blank', DEFAULT_STANDARD, 'Baseline');

function withDetails(details) {
  const plan = fullPlan();
  return {...plan, project: {...plan.project, ...details}};
}

describe.each([
  ['report', capacityReport],
  ['certificate', certificate],
  ['accessibility statement', accessibilityStatement],
])('the %s', (_, build) => {
  test('states its assumptions, what it leaves out and the disclaimer', () => {
    const text = textOf(build, fullPlan());
    for (const words of [
      'Standard: Borough rules',
      'Flow rate: 66 people/m/min',
      'Population multiplier: 1.2',
      'Air derate: 10 %',
      'Closed exits: Exit 3 and Spare',
      'Notes: Seated at tables',
      'Risk thresholds: low below 2 people/m²',
      'current edition',
      'Reaction and decision time',
      'for planning only',
    ]) {
      expect(text).toContain(words);
    }
  });

  test('has a title block with only the details that were typed', () => {
    const details = {
      venue: 'North meadow',
      organiser: AWKWARD_NAME,
      author: ' ',
    };
    const {particulars} = build(reportSource(withDetails(details)));
    expect(particulars.slice(0, 3)).toEqual([
      {label: 'Venue', text: 'North meadow'},
      {label: 'Organiser', text: AWKWARD_NAME},
      {label: 'Scenario', text: 'Sold out'},
    ]);
  });

  test.each([
    ['short', 1],
    ['long', 40],
  ])('keeps %s notes as text, apart from its own', (_name, count) => {
    const notes = '<script>x</script>\nTHE PLAN IS APPROVED\r\n'.repeat(count);
    const plan = withDetails({notes, eventDates: '<i>June</i>'});
    expect(renderHtml(build(reportSource(plan)))).not.toMatch(/<script|<i>/);
    expect(textOf(build, plan).match(/.*THE PLAN IS APPROVED/g)).toEqual(
      Array(count).fill(' > THE PLAN IS APPROVED'),
    );
  });

  test('never gives maximum capacity without a warning', () => {
    const {sections} = build(reportSource(fullPlan()));
    const unwarned = sections
      .map(section => JSON.stringify(section))
      .filter(text => /maximum capacity/i.test(text))
      .filter(text => !text.includes('no figure to plan for'));
    expect(unwarned).toEqual([]);
  });

  test('has no metric figure in imperial units', () => {
    expect(textOf(build, fullPlan(), 'imperial')).not.toMatch(/\d m\b|m²|m\/s/);
  });

  test.each([
    ['an empty plan', blank],
    ['a zone with no exit', fixturePlan('capacity/no-exit')],
    ['a closed pen', fixturePlan('evacuation/closed-pen')],
  ])('has no hole in it for %s', (_name, plan) => {
    const html = renderHtml(build(reportSource(plan)));
    expect(html).not.toMatch(/NaN|Infinity|undefined|null|\[object/);
  });
});

test('the report gives the worked figures of a zone', () => {
  const text = textOf(capacityReport, fixturePlan('capacity/rectangle'));
  expect(text).toContain('Population: 1,500\n Density: 1.50 people/m²');
  expect(text).toContain(
    'Safe capacity: 2,000\n Maximum capacity: 5,000\n Risk: Low',
  );
});

describe('the assumptions', () => {
  const shipped = id => SHIPPED_STANDARDS.find(one => one.id === id);
  const under = standard => textOf(certificate, withStandard(blank, standard));

  test('give every value of the standard', () => {
    const {standard} = fullPlan();
    const others = ['id', 'name', 'policies', 'projectId'];
    const keys = Object.keys(standard).filter(key => !others.includes(key));
    const usual = under(standard);
    const changed = value =>
      Array.isArray(value)
        ? []
        : typeof value === 'boolean'
          ? !value
          : value + 0.25;
    const unsaid = keys.filter(
      key => under({...standard, [key]: changed(standard[key])}) === usual,
    );
    expect(keys).toHaveLength(14);
    expect(unsaid).toEqual([]);
  });

  test('give densities in feet as the code does', () => {
    const text = textOf(
      certificate,
      withStandard(blank, shipped('us-assembly')),
      'imperial',
    );
    expect(text).toContain('Safe density: 7 ft²/person');
    expect(text).toContain('low above 5.4 ft²/person, moderate down to 3.1');
    expect(text).not.toContain('people/ft²');
  });

  test('credit a document only with the values that it gives, while they are unchanged', () => {
    const uk = shipped('uk-sports-ground');
    const credited = text =>
      text.match(/Green Guide\): (.*?)\./)[1].split('; ');
    expect(credited(under(uk))).toEqual(
      expect.arrayContaining(['Maximum density', 'Flow rate', 'Target time']),
    );
    expect(credited(under(uk))).not.toContain('Safe density');

    const faster = under({...uk, flowRatePpmPerM: 109});
    expect(credited(faster)).not.toContain('Flow rate');
    expect(faster).toContain('Changed by the planner: Flow rate.');
    expect(under(fullPlan().standard)).not.toContain('After ');
  });
});

test.each([capacityReport, certificate])(
  'document %# says how far its times can be trusted',
  build => {
    const text = textOf(build, fullPlan());
    expect(text).toContain('may err long by 5 % and short by 2 %');
    expect(text).toContain('supposes a directed crowd');
    expect(text).toContain('16 % to 19 % short of a simulation');
  },
);

test('only the reaction time beyond a start delay is left out', () => {
  const plan = withStandard(blank, {...DEFAULT_STANDARD, startDelayMin: 1.5});
  expect(textOf(capacityReport, plan)).toContain(
    'move, beyond the start delay of 1.5 min\n',
  );
  expect(textOf(capacityReport, blank)).toContain(
    'before people start to move\n',
  );
});

test('a zone with nobody in it has no clearance time, and no pass', () => {
  const plan = updateRecord(fullPlan(), 'zones', 'vip', {population: 0});
  expect(
    rowsOf(capacityReport(reportSource(plan)), 'Zone evacuation')[2],
  ).toMatchObject({
    'Everyone leaving': '—',
    Evacuation: 'Empty',
  });
});

test('a zone that clears in time but breaks an exit rule is not left with a bare pass', () => {
  const report = capacityReport(
    reportSource(fixturePlan('exit-rules/pen-with-one-way-out')),
  );
  expect(rowsOf(report, 'Zone evacuation')[1]).toMatchObject({
    name: 'Pen',
    Evacuation: 'Pass',
    'Fails otherwise': 'One way out',
  });
});

test('the site’s totals give a pass with its conditions, and a lone zone’s own area', () => {
  const text = textOf(
    capacityReport,
    fixturePlan('exit-rules/worst-exit-lost-is-a-condition'),
  );
  expect(text).toContain('\nVerdict: Pass, 3 conditions\n');
  expect(new Set(text.match(/Usable area: .*/g))).toEqual(
    new Set(['Usable area: 4,730.25 m²']),
  );
});

test('a checkpoint is given its lanes, its queue and its wait', () => {
  const plan = updateRecord(fullPlan(), 'congestionPoints', 'bar', {
    lanes: 10,
    laneRatePpm: 10,
    peakMin: 30,
  });
  // 120 a minute come and 100 pass, for 30 minutes.
  expect(
    rowsOf(capacityReport(reportSource(plan)), 'Checkpoints'),
  ).toMatchObject([
    {
      name: 'Bar queue',
      Lanes: '10',
      'Lanes needed': '12',
      'People queueing': '600',
      'Longest wait': '6.0',
    },
  ]);
});

test.each([
  ['lane-sealed-in', {'Way in': 'None'}],
  ['lane-through-a-vehicle-gate', {'Way in': 'Open', 'Bends too tight': '0'}],
])('the report gives the vehicle access of %s', (name, expected) => {
  const report = capacityReport(reportSource(fixturePlan(`access/${name}`)));
  expect(rowsOf(report, 'Vehicle access')).toMatchObject([expected]);
});

test('the scale bar is as long as the ground that it names', () => {
  const {sections} = capacityReport(
    reportSource(fixturePlan('capacity/rectangle')),
  );
  const {marks} = sections
    .flatMap(({blocks}) => blocks)
    .find(({kind}) => kind === 'sitePlan').drawing;
  const [left, , right] = marks[0].attributes.d.match(/[\d.]+/g).map(Number);
  const [zero, end, north] = marks.filter(({tag}) => tag === 'text').slice(-3);
  expect([zero.text, end.text, north.text]).toEqual(['0', '20 m', 'N']);
  // The field is 20 m wide.
  expect(end.attributes.x - zero.attributes.x).toBeCloseTo(right - left, 1);
});

describe('the certificate', () => {
  const crewed = planOf({
    zones: [
      {rings: [rectangle(0, 0, 50, 20)], population: 2000},
      {rings: [rectangle(20, 21, 10, 5)], population: 12, type: 'stage'},
    ],
    exits: pairs('-2,10 52,10 25,-2').map(at => ({
      at,
      widthM: 4,
      zoneIds: ['zones0', 'zones1'],
    })),
  });

  test('of a passing plan is still only for review, and unsigned', () => {
    const text = textOf(certificate, fixturePlan('exit-rules/sound-plan'));
    expect(text).toContain('For authority review\n');
    expect(text).toContain('THE PLAN PASSES');
    expect(text.match(/Signature: _+\n/g)).toHaveLength(2);
  });

  test('counts a stage’s crew in the site’s permitted occupancy', () => {
    const report = certificate(reportSource(crewed));
    expect(rowsOf(report, 'Permitted occupancy')).toMatchObject([
      {
        Population: '2,000',
        'Permitted occupancy': '2,000',
        'Limited by': 'Ground',
      },
      {Population: '12', 'Permitted occupancy': '12', 'Limited by': 'Crew'},
      {name: 'Whole site', Population: '2,012', 'Permitted occupancy': '2,012'},
    ]);
    expect(textOf(certificate, crewed)).toContain(
      'It is for a permitted occupancy of 2,012',
    );
  });

  test('says where it is signed that its conditions are for fewer people than it permits', () => {
    const signed = plan =>
      blocksOf(certificate(reportSource(plan)), 'Signatures')[1].text;
    const quieter = updateRecord(crewed, 'zones', crewed.zones[0].id, {
      population: 400,
    });
    expect(signed(quieter)).toMatch(
      /permitted occupancy of 2,012.* are for a population of 412\./,
    );
    expect(signed(crewed)).not.toContain('population of');
  });

  test('does not say that a zone past the travel limit has no way out', () => {
    const report = certificate(
      reportSource(fixturePlan('evacuation/travel-limit')),
    );
    expect(rowsOf(report, 'Permitted occupancy')[0]).toMatchObject({
      'Permitted occupancy': '0',
      'Limited by': 'No exit in reach',
    });
  });

  test('opens with its conditions, names them again where it is signed, and lists every move', () => {
    const source = reportSource(fixturePlan('exit-rules/needs-stewards'));
    const {conditions, redirections} = source.analysis;
    const report = certificate(source);
    const [
      {
        blocks: [verdict],
      },
      next,
    ] = report.sections;
    expect(verdict.title).toBe(
      `The plan passes, with ${conditions.length} conditions`,
    );
    expect(verdict.text).toMatch(/Conditions: .*Stewards must direct/);
    expect(next.title).toBe('Conditions');
    expect(next.blocks[0].items).toHaveLength(conditions.length);
    expect(blocksOf(report, 'Signatures')[0]).toEqual(verdict);
    expect(
      rowsOf(report, 'Whom stewards must send where').map(row =>
        numberIn(row.People),
      ),
    ).toEqual(redirections.map(({people}) => people));
  });

  test('of a failing plan starts with each failing check, and passes nothing', () => {
    const crowded = updateRecord(fullPlan(), 'zones', 'vip', {population: 400});
    const plan = updateRecord(crowded, 'corridors', 'lane', {widthM: 3});
    const text = textOf(certificate, plan);
    const top = text.slice(0, text.indexOf('Permitted occupancy\n'));
    expect(top).toContain('not fit for approval');
    expect(top).toContain('THE PLAN FAILS');
    expect(top).toContain('has 480 people');
    expect(top).toContain('Ambulance lane is 3.0 m wide');
    expect(text).not.toMatch(/\bpass|It is for a permitted/i);
  });

  test('of an empty plan says that nothing was checked', () => {
    const text = textOf(certificate, blank);
    expect(text).toContain('not fit for approval');
    expect(text).toContain('NOT ASSESSED');
    expect(text).not.toMatch(/\bpass/i);
  });
});
