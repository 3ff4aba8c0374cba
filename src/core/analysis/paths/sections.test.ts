import {scenarioOf} from '../../plan/edits';
import {finish} from '../../steps';
import {pairs, rectangle} from '../../testing/sites';
import {createSurveyor} from '../evacuation/survey';
import {createSiteShapes} from '../ground/shapes';
import {faultsOf} from '../testing/faultsOf';
import {diceOf} from '../testing/dice';
import {onSketches, SKIP} from '../testing/onSketches';
import {randomStreet} from '../testing/randomStreet';
import {expectSameTime, figuresOf, minutesOf} from '../testing/siteTimes';
import {planFrom} from '../testing/sketch';

// The model holds only some lines as cross-sections. The checker tries them all.

test.each([44, 66, 105, 172])(
  'street %i, which widens, is not overfull just before a side gate',
  seed => {
    expect(faultsOf(randomStreet(diceOf(seed)), 1.02)).toEqual([]);
  },
);

/** A dense crowd among large blocks and pens, with one very wide exit, so that the queues are at wide lines. */
function randomRows(dice) {
  const [wideM, longM] = [dice.between(35, 60), dice.between(35, 60)];
  const [columns, rows] = [dice.whole(1, 3), dice.whole(2, 3)];
  const field = rectangle(0, 0, columns * wideM, rows * longM);
  const plots = Array.from({length: columns * rows}, (_, i) =>
    rectangle(
      (i % columns) * wideM + dice.between(1, 12),
      Math.floor(i / columns) * longM + dice.between(1, 12),
      wideM - dice.between(13, 20),
      longM - dice.between(13, 20),
    ),
  );
  const pens = plots.filter(() => dice.chance(0.4));
  const gapIn = (a, b) => ({
    at: [(a[0] + b[0]) / 2, a[1]],
    widthM: dice.between(3, 12),
  });
  return {
    zones: [
      {
        id: 'crowd',
        rings: [field],
        population: Math.round(
          dice.between(1, 3) * columns * wideM * rows * longM,
        ),
      },
    ],
    structures: plots
      .filter(plot => !pens.includes(plot))
      .map((plot, i) => ({id: `stall${i}`, rings: [plot]})),
    barriers: [
      {
        id: 'sides',
        line: [field[3], field[0], field[1], field[2]],
        thicknessM: 0.1,
      },
      ...pens.map(([a, b, c, d], i) => ({
        id: `pen${i}`,
        line: [a, b, c, d, a],
        thicknessM: 0.1,
        gaps: [gapIn(a, b), gapIn(c, d)],
      })),
    ],
    exits: [
      {
        id: 'square',
        at: [dice.between(0, columns * wideM), rows * longM + 100],
        widthM: 100,
        zoneIds: ['crowd'],
      },
    ],
    standard: {startDelayMin: 0},
    place: {turn: dice.between(0, 7)},
  };
}

describe('the lines of 10 m or more across a pen', () => {
  const pen = rectangle(0, 0, 30, 30);
  function linesWith(gapM) {
    const gaps = [0, 30].map(y => ({at: [15, y], widthM: gapM}));
    const plan = planFrom({
      zones: [{id: 'crowd', rings: [pen], population: 100}],
      structures: [],
      barriers: [{id: 'pen', line: [...pen, pen[0]], thicknessM: 0.1, gaps}],
      exits: [{id: 'far', at: [15, 90], widthM: 50, zoneIds: ['crowd']}],
    });
    const shapes = createSiteShapes()(plan);
    const {layout} = finish(createSurveyor()(plan, shapes, scenarioOf(plan)));
    return layout.sections.filter(({widthM}) => widthM >= 10);
  }

  test('are left out where its gaps could not fill them', () => {
    expect(linesWith(2)).toEqual([]);
  });

  test('are held where they could', () => {
    expect(linesWith(9).map(({widthM}) => widthM)).toContain(29.9);
  });
});

test('the mouth of a shallow bay holds those who go in to an exit and come out again', () => {
  const bay = pairs('0,0 0,-5 40,-5 40,0 35,0 35,-3 5,-3 5,0');
  const minutes = minutesOf({
    zones: [
      {id: 'crowd', rings: [rectangle(0, 20, 40, 80)], population: 12_000},
    ],
    structures: [
      {id: 'bay', rings: [bay]},
      {id: 'post', rings: [rectangle(11, 9, 0.4, 0.4)]},
    ],
    barriers: [],
    exits: [{id: 'in', at: [27, -0.1], widthM: 28, zoneIds: ['crowd']}],
  });
  // The way on to open ground counts too, so each crosses its 30 m twice.
  expect(minutes).toBeGreaterThan((2 * 12_000) / (30 * 82));
});

test('the mouth of a bay holds its own crowd, when their walk takes most of the time', () => {
  const bay = pairs('43.1,50 44.2,23 58.8,28.6 56.9,48.7');
  const {site} = figuresOf({
    zones: [{id: 'crowd', rings: [bay], population: 640}],
    structures: [{id: 'stall', rings: [rectangle(70.5, 64.9, 0.7, 3.8)]}],
    barriers: [{id: 'bay', line: bay, thicknessM: 0.1}],
    exits: [{id: 'far', at: [25, 150], widthM: 100, zoneIds: ['crowd']}],
    standard: {targetClearMin: 2},
  });
  // 640 through 13.8 m take 0.57 min, and their mean walk is about 115 m.
  expectSameTime(site.tClearMin, 640 / (13.8 * 82) + 115 / 72);
  expect(site.evacuation).toBe('fail');
});

test('among blocks and pens, no line that is left out is overfull', () => {
  onSketches(
    6,
    sketch => {
      const faults = faultsOf(sketch, 1.02);
      if (!faults) return SKIP;
      expect(faults).toEqual([]);
    },
    randomRows,
  );
});
