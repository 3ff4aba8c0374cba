import {analyse} from '../analysis/analyser';
import {fixturePlan} from '../testing/fixturePlan';
import {planOf, rectangle} from '../testing/sites';
import {zoneStanding} from './zoneStanding';

function standings(plan) {
  const analysis = analyse(plan);
  return analysis.zones
    .map(zone => zoneStanding(analysis, zone))
    .map(({verdict, kind}) => [verdict, kind].filter(Boolean).join(' '));
}

function field(zone, {exits = 3, ...standard} = {}) {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 20, 20)], ...zone}],
    exits: [0, 10, 20]
      .slice(0, exits)
      .map(x => ({at: [x, 0], zoneIds: ['zones0']})),
  });
  return {...plan, standard: {...plan.standard, ...standard}};
}

test.each([
  ['pass', field({population: 500})],
  ['empty', field({}, {exits: 0})],
  ['no-exit no-exit', field({population: 10}, {exits: 0})],
  ['fail over-capacity', field({population: 700, type: 'vip'})],
  ['fail over-capacity', field({population: 101, seats: 100})],
  ['fail travel-limit', field({population: 50}, {maxTravelM: 10})],
  ['fail too-few-exits', field({population: 700}, {exits: 2})],
  ['fail exit-lost', field({population: 500}, {exits: 2, targetClearMin: 2.5})],
  ['fail slow-queue', field({population: 700}, {targetClearMin: 1})],
])('a zone at low risk can be: %s', (standing, plan) => {
  expect(analyse(plan).zones[0].risk).toBe('low');
  expect(standings(plan)).toEqual([standing]);
});

test('a pen that clears in time fails when it has one way out', () => {
  const plan = fixturePlan('exit-rules/pen-with-one-way-out');
  expect(analyse(plan).zones.map(zone => zone.evacuation)).not.toContain(
    'fail',
  );
  expect(standings(plan)).toContain('fail one-way-out');
});

test('a failure of the whole site is shared, and a crowd too large is the zone’s own', () => {
  const isShared = plan => {
    const analysis = analyse(plan);
    return zoneStanding(analysis, analysis.zones[0]).isShared;
  };
  expect(isShared(field({population: 700}, {exits: 2}))).toBe(true);
  expect(isShared(field({population: 900}, {exits: 2}))).toBe(false);
});
