import {market} from '../objects/testing/market';
import {planOf, rectangle} from '../testing/sites';
import {putRecord, removeRecord, scenarioOf, updateRecord} from './edits';

const drawn = planOf({
  zones: [0, 30].map(x => ({rings: [rectangle(x, 0, 20, 50)]})),
  exits: [
    {at: [0, 0], zoneIds: ['zones0', 'zones1']},
    {at: [30, 0], zoneIds: ['zones1']},
  ],
});
const [baseline] = drawn.scenarios;
const rain = {
  ...baseline,
  id: 'rain',
  isBaseline: false,
  disabledExitIds: ['exits0', 'exits1'],
};
const plan = {
  ...drawn,
  project: {...drawn.project, activeScenarioId: 'rain'},
  scenarios: [baseline, rain],
};

test('an update shares everything that it leaves alone', () => {
  const next = updateRecord(plan, 'zones', 'zones0', {population: 5});
  expect([plan, next].map(({zones}) => zones[0].population)).toEqual([0, 5]);
  expect(next.zones[0].geometry).toBe(plan.zones[0].geometry);
  expect(next.zones[1]).toBe(plan.zones[1]);
  expect(next.exits).toBe(plan.exits);
  expect(updateRecord(plan, 'zones', 'gone', {population: 5})).toBe(plan);
});

test('a new record goes last, and a known one keeps its place', () => {
  const idsAfter = id =>
    putRecord(plan, 'zones', {...plan.zones[1], id}).zones.map(zone => zone.id);
  expect(idsAfter('new')).toEqual(['zones0', 'zones1', 'new']);
  expect(idsAfter('zones0')).toEqual(['zones0', 'zones1']);
});

test('removing a zone unlinks it from exits', () => {
  const {exits} = removeRecord(plan, 'zones', 'zones0');
  expect(exits[0].zoneIds).toEqual(['zones1']);
  expect(exits[1]).toBe(plan.exits[1]);
});

test('removing a zone detaches the fence that follows it', () => {
  const {barriers} = removeRecord(market(), 'zones', 'zones0');
  expect(barriers[0].followsZoneId).toBeNull();
});

test('removing an exit unlinks it from scenarios', () => {
  expect(
    scenarioOf(removeRecord(plan, 'exits', 'exits0')).disabledExitIds,
  ).toEqual(['exits1']);
});

test('removing the active scenario returns to the baseline', () => {
  expect(scenarioOf(removeRecord(plan, 'scenarios', 'rain'))).toBe(baseline);
});

test('the baseline cannot be removed, active or not', () => {
  expect(removeRecord(drawn, 'scenarios', baseline.id)).toBe(drawn);
  expect(removeRecord(plan, 'scenarios', baseline.id)).toBe(plan);
});
