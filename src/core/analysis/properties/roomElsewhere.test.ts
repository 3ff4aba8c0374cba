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

// The figures are those of a linear programme over each parcel's routes to all its exits.
test.each([
  [53, 2, 1879],
  [55, 4, 2203],
  [75, 0, 1586],
])(
  'on grid %d, zone %d grows on past zones that share only some of its gates',
  (seed, zone, most) => {
    const dice = diceOf(seed);
    const sketch = randomPlots(dice);
    const plan = planFrom({
      ...sketch,
      zones: sketch.zones.map(own => ({
        ...own,
        population: dice.whole(100, 1500),
      })),
      standard: {
        loseWorstExit: dice.chance(0.6),
        targetClearMin: dice.oneOf([6, 10]),
        exitsNeeded: [[600, 2]],
      },
    });
    const {zones} = analyse(plan);
    expect(zones[zone].permitted).toBeGreaterThan(0.95 * most);
    expect(findingsTypedIn(plan, zones)).toEqual([]);
  },
);

test('a queue at every exit holds everybody', () => {
  const {site, exits, bottlenecks} = figuresOf(randomPlots(diceOf(37)));
  expect(bottlenecks[0].openings).toHaveLength(exits.length);
  expect(bottlenecks[0].people).toBe(site.population);
});

test.each([213, 273])(
  'on grid %d, a few who are out sooner do not hide the queue that sets the time',
  seed => {
    const {site, bottlenecks} = figuresOf(randomPlots(diceOf(seed)));
    expect(bottlenecks[0].clearMin).toBe(site.tClearMin);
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
