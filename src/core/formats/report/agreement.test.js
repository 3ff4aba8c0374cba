import {sumOf} from '../../lists';
import {updateRecord} from '../../plan/edits';
import {casesOf} from '../../testing/cases';
import {fixturePlan} from '../../testing/fixturePlan';
import {planOf, rectangle} from '../../testing/sites';
import {reportSource} from '../testing/reportSource';
import {capacityReport} from './capacityReport';
import {certificate} from './certificate';
import {blocksOf, numberIn, rowsOf} from './testing/reading';

const WORKED_PLANS = ['exit-rules', 'evacuation', 'structures'].flatMap(group =>
  casesOf(group).map(([file]) => `${group}/${file.replace('.json', '')}`),
);

const keyFigure = (report, name) =>
  report.sections[0].blocks[1].figures.find(({label}) => label === name);
const parts = (report, title) =>
  rowsOf(report, title).filter(({isTotal}) => !isTotal);
const column = (rows, title) =>
  rows.map(row => numberIn(row[title])).filter(Number.isFinite);
const total = (rows, title) => sumOf(column(rows, title), number => number);

describe.each(WORKED_PLANS)('the documents of %s', name => {
  let source, report;
  beforeAll(() => {
    source = reportSource(fixturePlan(name));
    report = capacityReport(source);
  });

  test('give totals that are the sums of their parts', () => {
    const zones = parts(report, 'Permitted occupancy');
    for (const title of ['Population', 'Permitted occupancy']) {
      expect(total(zones, title)).toBe(
        numberIn(keyFigure(report, title).value),
      );
    }
    for (const zone of parts(report, 'Usable area of each zone')) {
      const [gross, ...rest] = Object.values(zone).slice(2).map(numberIn);
      expect(gross).toBeCloseTo(
        sumOf(rest, m2 => m2),
        1,
      );
    }
    if (source.analysis.site.tClearMin === null) return;
    for (const title of ['People, directed', 'People, undirected']) {
      expect(total(rowsOf(report, 'Exits'), title)).toBe(
        total(zones, 'Population'),
      );
    }
  });

  test('give each zone one clearance time, and the site the longest', () => {
    const zones = parts(report, 'Zone evacuation');
    rowsOf(report, 'Bottlenecks').forEach((queue, i) => {
      const {zoneIds} = source.analysis.bottlenecks[i];
      const held = zones.filter((_, z) =>
        zoneIds.includes(source.plan.zones[z].id),
      );
      expect(held.map(zone => zone['Everyone leaving'])).toEqual(
        held.map(() => queue['Clear after']),
      );
    });
    const site = numberIn(keyFigure(report, 'Clearance time').value);
    if (Number.isNaN(site)) return;
    expect(Math.max(...column(zones, 'Everyone leaving'))).toBe(site);
  });

  test('break a rule in their table if, and only if, the plan fails', () => {
    const results = rowsOf(report, 'Rules: required and provided').map(
      row => row.Result,
    );
    expect(results.includes('Not met')).toBe(
      source.analysis.site.verdict === 'fail',
    );
  });

  test('ask no exit to be wider than it is, where the site clears in time', () => {
    const short = rowsOf(report, 'Exits').filter(
      exit =>
        numberIn(exit['Width needed']) >
        numberIn(exit['Usable width'] ?? exit.Width),
    );
    expect(source.analysis.site.evacuation === 'pass' ? short : []).toEqual([]);
  });
});

test('the certificate repeats the report’s own sections', () => {
  const source = reportSource(fixturePlan('exit-rules/needs-stewards'));
  const own = certificate(source).sections.filter(
    ({title}) => title !== 'Signatures',
  );
  expect(capacityReport(source).sections).toEqual(expect.arrayContaining(own));
});

test('a zone that has both a long walk and a queue is given one time in the findings', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 900, 10)], population: 3000}],
    exits: [{at: [0, 5], zoneIds: ['zones0']}],
  });
  const report = capacityReport(reportSource(plan));
  const times = blocksOf(report, 'Findings')[0].items.flatMap(
    ({text}) => text.match(/(?<=needs )[\d.]+ min/g) ?? [],
  );
  expect(times).toEqual([keyFigure(report, 'Clearance time').value]);
});

describe('a rounded figure stays on its side of its limit', () => {
  const field = planOf({
    zones: [{rings: [rectangle(0, 0, 20, 50)], population: 1200}],
    exits: [{at: [10, 0], zoneIds: ['zones0']}],
  });

  test.each([
    [-0.004, 'Fail'],
    [0.004, 'Pass'],
  ])('with a target %s min from the time: %s', (offset, verdict) => {
    const {tClearMin} = reportSource(field).analysis.site;
    const targetClearMin = Number((tClearMin + offset).toFixed(3));
    const plan = {...field, standard: {...field.standard, targetClearMin}};
    const report = capacityReport(reportSource(plan));
    const {value, note} = keyFigure(report, 'Clearance time');
    const [target] = note.match(/[\d.]+ min/);
    const [zone] = rowsOf(report, 'Zone evacuation');
    expect(zone.Evacuation).toBe(verdict);
    expect(numberIn(value) > numberIn(target)).toBe(verdict === 'Fail');
    expect(`${zone['Everyone leaving']} min`).toBe(value);
    expect(blocksOf(report, 'Assumptions')[0].facts).toContainEqual([
      'Target time',
      target,
    ]);
  });

  test.each([
    ['metric', 1999, 'Low'],
    ['metric', 2000, 'Moderate'],
    ['imperial', 1999, 'Low'],
    ['imperial', 2000, 'Moderate'],
  ])('in %s units, %s people on 1,000 m² are %s', (units, population, risk) => {
    const plan = updateRecord(field, 'zones', field.zones[0].id, {population});
    const report = capacityReport(reportSource(plan, units));
    const [zone] = rowsOf(report, 'Zone capacity');
    const [, side, low] = JSON.stringify(report).match(
      /low (below|above) ([\d.]+)/,
    );
    const over = numberIn(zone.Density) - Number(low);
    expect(side).toBe(units === 'metric' ? 'below' : 'above');
    expect(zone.Risk).toBe(risk);
    expect(side === 'below' ? over < 0 : over > 0).toBe(risk === 'Low');
  });

  test('a corridor just under its minimum, in feet', () => {
    const plan = planOf({
      corridors: [
        {
          line: [
            [0, 0],
            [50, 0],
          ],
          widthM: 3.499,
        },
      ],
    });
    const [row] = rowsOf(
      capacityReport(reportSource(plan, 'imperial')),
      'Corridors',
    );
    expect(row.Verdict).toBe('Fail');
    expect(row['Clear width']).toBe(row.Width);
    expect(numberIn(row.Width)).toBeLessThan(numberIn(row['Minimum width']));
  });
});
