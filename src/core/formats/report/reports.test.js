import {DEFAULT_STANDARD, SHIPPED_STANDARDS} from '../../plan/standards';
import {withStandard} from '../../plan/copies';
import {updateRecord} from '../../plan/edits';
import {newPlan} from '../../plan/create';
import {fixturePlan} from '../../testing/fixturePlan';
import {reportSource} from '../testing/reportSource';
import {AWKWARD_NAME, fullPlan} from '../testing/samples';
import {accessibilityStatement} from './accessibilityStatement';
import {capacityReport} from './capacityReport';
import {certificate} from './certificate';
import {renderHtml} from './renderHtml';
import {textOf} from './testing/reading';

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

test('a standard is traced to its source only while it is unchanged', () => {
  const uk = SHIPPED_STANDARDS[1];
  const under = standard =>
    textOf(capacityReport, withStandard(blank, standard));
  expect(under(uk)).toContain('Guide to Safety at Sports Grounds');
  expect(under({...uk, flowRatePpmPerM: 109})).not.toContain('Guide to Safety');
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
  test('of a passing plan is still only for review, and unsigned', () => {
    const text = textOf(certificate, fullPlan());
    expect(text).toContain('For authority review\n');
    expect(text).toContain('The plan passes'.toUpperCase());
    expect(text.match(/Signature: _+\n/g)).toHaveLength(2);
  });

  test('of a failing plan starts with each failing check, and passes nothing', () => {
    const crowded = updateRecord(fullPlan(), 'zones', 'vip', {population: 400});
    const plan = updateRecord(crowded, 'corridors', 'lane', {widthM: 3});
    const text = textOf(certificate, plan);
    const top = text.slice(0, text.indexOf('Permitted occupancy'));
    expect(top).toContain('not fit for approval');
    expect(top).toContain('THE PLAN FAILS');
    expect(top).toContain('has 480 people');
    expect(top).toContain('Ambulance lane is 3.0 m wide');
    expect(text).not.toMatch(/\bpass/i);
  });

  test('of an empty plan says that nothing was checked', () => {
    const text = textOf(certificate, blank);
    expect(text).toContain('not fit for approval');
    expect(text).toContain('NOT ASSESSED');
    expect(text).not.toMatch(/\bpass/i);
  });
});
