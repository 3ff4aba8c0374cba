import {createIntl} from '@formatjs/intl';

import {withOwnStandard, withStandard} from '../plan/copies';
import {putRecord, removeRecord, updateRecord} from '../plan/edits';
import {RECORD_LISTS} from '../plan/records';
import {cloneScenario, setExitClosed} from '../plan/scenarios';
import {DEFAULT_STANDARD} from '../plan/standards';
import {fixturePlan} from '../testing/fixturePlan';
import {describeScenarioChanges, describeTravel} from './describeChanges';
import {english} from './english';
import {createFormatter} from './formatter';
import {scenarioName} from './scenarioName';

const format = createFormatter(english, 'metric');
const fixture = fixturePlan('capacity/clearance');
const [{id: zoneId}, {id: exitId}] = [fixture.zones[0], fixture.exits[0]];
const plan = updateRecord(
  updateRecord(fixture, 'zones', zoneId, {name: 'Lawn'}),
  'exits',
  exitId,
  {name: 'North gate'},
);
const cloned = cloneScenario(plan, plan.scenarios[0], 'shut');
const shut = setExitClosed(cloned, cloned.scenarios[1], exitId, true);

const undoing = (edited, original = plan) =>
  describeTravel(format, 'undo', edited, original);

test('an undo names the value that it changed, in the units in use', () => {
  const own = withOwnStandard(plan);
  expect(undoing(withStandard(own, {...own.standard, targetClearMin: 5}))).toBe(
    'Undone. Standard: Target time changed from 5 min to 10 min.',
  );
  const wider = updateRecord(plan, 'exits', exitId, {widthM: 3.048});
  expect(
    describeTravel(createFormatter(english, 'imperial'), 'redo', plan, wider),
  ).toBe('Redone. North gate: Width changed from 6.56 ft to 10.0 ft.');
  expect(undoing(updateRecord(plan, 'zones', zoneId, {seats: 1200}))).toBe(
    'Undone. Lawn: Seats changed from 1,200 to none.',
  );
  expect(undoing(updateRecord(plan, 'exits', exitId, {enabled: false}))).toBe(
    'Undone. North gate: “Enabled” is on.',
  );
  expect(undoing(plan, withStandard(plan, DEFAULT_STANDARD))).toBe(
    'Undone. The standard is now “Planning default”.',
  );
});

test('an undo names what came back or went, and the scenario in force', () => {
  expect(undoing(removeRecord(shut, 'scenarios', 'shut'), shut)).toBe(
    'Undone. Brought back scenario “Scenario 2”. The active scenario is now “Scenario 2”.',
  );
  expect(undoing(removeRecord(shut, 'exits', exitId), shut)).toBe(
    'Undone. Brought back North gate. Scenario “Scenario 2” now closes North gate.',
  );
  const many = ['A', 'B', 'C', 'D', 'E'].reduce(
    (more, name) =>
      putRecord(more, 'exits', {...plan.exits[0], id: name, name}),
    plan,
  );
  expect(undoing(many)).toBe('Undone. Removed A, B and 3 more.');
});

test('undoing a deletion says nothing of the object after it', () => {
  const two = putRecord(plan, 'exits', {...fixture.exits[0], id: 'next'});
  expect(undoing(removeRecord(two, 'exits', exitId), two)).toBe(
    'Undone. Brought back North gate.',
  );
});

test('a key that has no label yet is still reported, wherever it is', () => {
  const festival = fixturePlan('evacuation/festival-site');
  const edited = [
    ...RECORD_LISTS.filter(list => festival[list].length > 0).map(list =>
      updateRecord(festival, list, festival[list][0].id, {novel: 1}),
    ),
    ...['project', 'standard'].map(part => ({
      ...festival,
      [part]: {...festival[part], novel: 1},
    })),
  ];
  for (const one of edited) {
    expect(undoing(one, festival)).toMatch(/^Undone\. Changed .+\.$/);
  }
});

test('a deletion or a fix that changes a scenario says so, and no other edit does', () => {
  const said = after => describeScenarioChanges(format, shut, after);
  const opened = 'Scenario “Scenario 2” no longer closes North gate.';
  expect(said(removeRecord(shut, 'exits', exitId))).toBe(opened);
  expect(said(setExitClosed(shut, shut.scenarios[1], exitId, false))).toBe(
    opened,
  );
  expect(said(removeRecord(shut, 'zones', zoneId))).toBe('');
});

test('names that the app gave are translated, and no two scenarios share one', () => {
  const spanish = createIntl({
    locale: 'es',
    messages: {
      'scenarioName.baseline': 'Base',
      'scenarioName.numbered': 'Supuesto {number}',
    },
  });
  const scenarios = ['Baseline', 'Scenario 4', 'Rain', 'Rain'].map(
    (name, id) => ({id, name}),
  );
  expect(scenarios.map(one => scenarioName(spanish, scenarios, one))).toEqual([
    'Base',
    'Supuesto 4',
    'Rain',
    'Rain (2)',
  ]);
});
