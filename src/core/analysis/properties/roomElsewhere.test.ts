import {finish} from '../../steps';
import {analyse, createAnalyser} from '../analyser';
import {diceOf} from '../testing/dice';
import {onSketches, SKIP} from '../testing/onSketches';
import {randomPlots} from '../testing/randomPlots';
import {randomSketch} from '../testing/randomSketch';
import {figuresOf, minutesOf} from '../testing/siteTimes';
import {changed, planFrom} from '../testing/sketch';

// A few people left on a full route, or a search that stalls, make a figure needlessly strict.

const planOfSeed = (seed, standard) =>
  planFrom({
    ...randomSketch(diceOf(seed)),
    standard: {exitsNeeded: [[5000, 2]], minExitWidthM: 0.8, ...standard},
  });

/** A narrow exit fails a plan however few are in it. */
const findingsTypedIn = (plan, zones) =>
  finish(
    createAnalyser().checked({
      ...plan,
      zones: plan.zones.map((zone, i) => ({
        ...zone,
        population: zones[i].permittedTyped,
      })),
    }),
  )
    .findings.map(({kind}) => kind)
    .filter(kind => kind !== 'narrow-exit');

test.each([
  [50, 1, {targetClearMin: 3}],
  [69, 3, {targetClearMin: 6, peoplePerExitM: 200}],
  [110, 1, {targetClearMin: 6, peoplePerExitM: 200}],
  [322, 2, {targetClearMin: 6, loseWorstExit: false}],
])(
  'on site %d, zone %d has room elsewhere, and is permitted all that its ground holds',
  (seed, zone, standard) => {
    const plan = planOfSeed(seed, standard);
    const {zones} = analyse(plan);
    expect(zones[zone].permitted).toBe(zones[zone].safeCapacity);
    expect(findingsTypedIn(plan, zones)).toEqual([]);
  },
);

test('permitted figures pass where routes cross one line twice', () => {
  const plan = planOfSeed(172, {peoplePerExitM: 200});
  const {zones, site} = analyse(plan);
  expect(site.permittedLimit).toBe('exit-width');
  expect(findingsTypedIn(plan, zones)).toEqual([]);
});

test('a small zone with an exit to itself does not wait for the large one', () => {
  const [large, small] = analyse(planOfSeed(51, {})).zones;
  expect(large.tTogetherMin).toBeCloseTo(3.72, 1);
  expect(small.tTogetherMin).toBeLessThan(2);
});

test.each([
  [490, ['gate6']],
  [752, []],
])(
  'on grid %d, a few long walks do not hold the time above the farthest walk',
  (seed, closed) => {
    const {site, zones} = figuresOf(
      changed(randomPlots(diceOf(seed)), 'exits', closed, {enabled: false}),
    );
    const floors = zones
      .filter(({population}) => population > 0)
      .flatMap(({farthestM, tClearMin}) => [farthestM / 72, tClearMin]);
    expect(site.tClearMin).toBeLessThan(1.03 * Math.max(...floors));
  },
);

test('a time that it reaches against one target, it reaches against a target just over that time', () => {
  onSketches(20, sketch => {
    const against = targetClearMin =>
      minutesOf({...sketch, standard: {...sketch.standard, targetClearMin}});
    const usualMin = minutesOf(sketch);
    if (usualMin === Infinity) return SKIP;
    const targetMin = 1.003 * against(0.995 * usualMin);
    expect(against(targetMin)).toBeLessThanOrEqual(targetMin);
  });
});
