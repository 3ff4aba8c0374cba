import {createStore} from 'zustand';

import {editedNow, updateRecord} from '../../core/plan/edits';
import {fixturePlan} from '../../core/testing/fixturePlan';
import {createPlanAnalysis} from './planAnalysis';
import {createSlicer} from './slicer';

jest.mock('scheduler', () => ({
  unstable_scheduleCallback: (_priority, task) => setTimeout(task),
}));

let slicer, project, preferences, analysis, stop, stepsRun, stepMs;
const population = plan => plan.zones[0].population;
const type = population =>
  project.setState(({plan}) => ({
    plan: updateRecord(plan, 'zones', plan.zones[0].id, {population}),
  }));

const SITE = {tClearMin: 4, evacuation: 'pass'};
const SETTLED = {verdict: 'pass', conditions: 2};

// Ten steps, and a fault on the last for 13 people.
const slowAnalyser = {
  capacity: plan => ({population: population(plan)}),
  *steps(plan, {riskThresholds, onProgress}) {
    for (let step = 0; step < 10; step++) {
      stepsRun++;
      performance.now.mockReturnValue(stepsRun * stepMs);
      onProgress({share: step / 10, ...(step === 1 && {site: SITE})});
      onProgress({
        share: step / 10 + 0.001,
        ...(step === 7 && {settled: SETTLED}),
      });
      yield;
    }
    if (population(plan) === 13) throw new Error('Fault in the analysis');
    return {population: population(plan), riskThresholds};
  },
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockReturnValue(0);
  stepsRun = 0;
  stepMs = 5;
  project = createStore(() => ({plan: fixturePlan('capacity/rectangle')}));
  preferences = createStore(() => ({riskThresholds: [2, 3.5, 5]}));
  slicer = createSlicer();
  analysis = createPlanAnalysis(slowAnalyser, slicer, project, preferences);
  stop = analysis.follow();
  jest.runAllTimers();
  stepsRun = 0;
  performance.now.mockReturnValue(0);
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('marks the old figures as old at once, while capacity is already new', () => {
  type(1);
  expect(stepsRun).toBe(2);
  expect(analysis.results.getState()).toMatchObject({
    status: 'stale',
    analysis: {population: 1500},
  });
  expect(analysis.capacity()).toEqual({population: 1});
});

it.each([0, 1, 2, 3, 4])(
  'never shows a result that was overtaken after %i slices',
  slices => {
    const shown = [];
    analysis.results.subscribe(({status, analysis}) => {
      if (status === 'current') shown.push(analysis.population);
    });
    type(1);
    for (let slice = 0; slice < slices; slice++) jest.runOnlyPendingTimers();
    type(2);
    jest.runAllTimers();
    expect(shown).toEqual([2]);
    expect(stepsRun).toBe(2 * (slices + 1) + 10);
  },
);

it('gives progress apart from the results, and none of an overtaken run', () => {
  const [onResults, onProgress] = [jest.fn(), jest.fn()];
  type(1);
  expect(analysis.progress.getState()).toEqual({share: 0.1, site: SITE});
  analysis.results.subscribe(onResults);
  jest.runOnlyPendingTimers();
  expect(analysis.progress.getState()).toEqual({share: 0.3, site: SITE});
  expect(analysis.results.getState().status).toBe('stale');
  expect(onResults).not.toHaveBeenCalled();

  analysis.progress.subscribe(onProgress);
  type(2);
  jest.runAllTimers();
  const ticks = onProgress.mock.calls.map(([progress]) => progress);
  expect(ticks.slice(0, 2)).toEqual([null, {share: 0}]);
  expect(ticks).toHaveLength(13);
  expect(ticks.at(-1)).toBeNull();
});

it('gives the verdict once it is settled, and drops it at the next edit', () => {
  type(1);
  for (let slice = 0; slice < 2; slice++) jest.runOnlyPendingTimers();
  expect(analysis.progress.getState().settled).toBeUndefined();
  jest.runOnlyPendingTimers();
  expect(analysis.progress.getState()).toMatchObject({
    site: SITE,
    settled: SETTLED,
  });
  type(2);
  expect(analysis.progress.getState().settled).toBeUndefined();
});

describe('after a key', () => {
  function key(people) {
    const {plan: before} = project.getState();
    const plan = updateRecord(before, 'zones', before.zones[0].id, {
      population: people,
    });
    project.setState({plan, lastChange: {before, after: plan, isTyped: true}});
  }

  it('starts a short run at once', () => {
    key(1);
    expect(stepsRun).toBe(2);
  });

  it('runs a long one for the whole number alone, and marks the figures as old meanwhile', () => {
    stepMs = 50;
    type(9);
    jest.runAllTimers();
    const before = stepsRun;
    for (const people of [1, 12, 123]) {
      key(people);
      expect(analysis.results.getState().status).toBe('stale');
      expect(analysis.progress.getState()).toBeNull();
      jest.advanceTimersByTime(200);
    }
    expect(stepsRun).toBe(before);
    jest.runAllTimers();
    expect(stepsRun).toBe(before + 10);
    expect(analysis.results.getState()).toMatchObject({
      status: 'current',
      analysis: {population: 123},
    });

    type(5);
    expect(stepsRun).toBe(before + 11);
  });
});

it('finishes one scenario before it starts the next', () => {
  const other = createPlanAnalysis(slowAnalyser, slicer, project, preferences);
  const endedAt = [];
  for (const {results} of [analysis, other])
    results.subscribe(
      ({status}) => status === 'current' && endedAt.push(stepsRun),
    );
  type(1);
  other.follow();
  jest.runAllTimers();
  expect(endedAt).toEqual([10, 20]);
});

it('drops the old figures when a run fails, and recovers on the next edit', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  type(13);
  jest.runAllTimers();
  expect(analysis.results.getState()).toEqual({
    status: 'failed',
    analysis: null,
  });
  type(14);
  jest.runAllTimers();
  expect(analysis.results.getState().status).toBe('current');
});

it('runs again for new risk thresholds', () => {
  preferences.setState({riskThresholds: [1, 2, 3]});
  expect(analysis.results.getState().status).toBe('stale');
  jest.runAllTimers();
  expect(analysis.results.getState().analysis.riskThresholds).toEqual([
    1, 2, 3,
  ]);
});

it('does no work for a new name, or for another scenario', () => {
  const {plan} = project.getState();
  const [baseline] = plan.scenarios;
  const scenarios = [
    {...baseline, name: 'Dry'},
    {...baseline, id: 'wet', airDeratePct: 20},
  ];
  const renamed = updateRecord(plan, 'zones', plan.zones[0].id, {name: 'Lawn'});
  project.setState({plan: {...renamed, scenarios}});
  expect(stepsRun).toBe(0);

  project.setState({
    plan: updateRecord(plan, 'scenarios', baseline.id, {airDeratePct: 20}),
  });
  expect(analysis.results.getState().status).toBe('stale');
});

it('does no work for a moved map, or once stopped', () => {
  const capacity = analysis.capacity();
  project.setState(({plan}) => ({plan: editedNow(plan, {zoom: 3})}));
  expect(analysis.capacity()).toBe(capacity);
  stop();
  type(1);
  jest.runAllTimers();
  expect(stepsRun).toBe(0);
});
