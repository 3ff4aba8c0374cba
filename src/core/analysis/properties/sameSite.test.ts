import {rectangle} from '../../testing/sites';
import {
  areaIn,
  fencesOf,
  GATE_REACH_M,
  groundOf,
  union,
  within,
} from '../testing/bruteGround';
import {gapsBetween} from '../testing/bruteLines';
import {
  between,
  footOn,
  isLoop,
  lengthOf,
  partOf,
  turned,
} from '../testing/flat';
import {onSketches, SKIP} from '../testing/onSketches';
import {expectSameTime, figuresOf, minutesOf} from '../testing/siteTimes';
import {redrawn} from '../testing/sketch';

const NUDGE_M = 0.01;

function expectSameTimes(sketch, other) {
  const [one, two] = [sketch, other].map(each => figuresOf(each).site);
  expectSameTime(one.tClearMin ?? Infinity, two.tClearMin ?? Infinity);
  expectSameTime(
    one.worstExitLost?.tClearMin ?? Infinity,
    two.worstExitLost?.tClearMin ?? Infinity,
  );
  expectSameTime(
    one.nearestExitMin ?? Infinity,
    two.nearestExitMin ?? Infinity,
  );
}

test('moving, turning and mirroring a site changes none of its times', () => {
  onSketches(8, (sketch, dice) => {
    const mirror = dice.oneOf([1, -1]);
    const origin = [
      dice.oneOf([180, dice.between(-180, 180)]),
      dice.between(-89.99, 89.99),
    ];
    expectSameTimes(sketch, {
      ...redrawn(sketch, ([x, y]) => [mirror * x, y]),
      place: {origin, turn: dice.between(0, 2 * Math.PI)},
    });
  });
});

test('nor does the order in which it was drawn', () => {
  onSketches(8, (sketch, dice) => {
    const backward = points => [...points].reverse();
    const areas = list =>
      dice
        .shuffled(list)
        .map(area => ({...area, rings: area.rings.map(backward)}));
    expectSameTimes(sketch, {
      ...sketch,
      zones: areas(sketch.zones),
      structures: areas(sketch.structures),
      barriers: dice
        .shuffled(sketch.barriers)
        .map(barrier => ({...barrier, line: backward(barrier.line)})),
      exits: dice.shuffled(sketch.exits),
    });
  });
});

/** Whether a nudge could shut a gap of 0.5 m, or make or unmake a gate. */
function isOnAnEdge(sketch) {
  const {open, stages, fences} = groundOf(sketch);
  const isAbout = (lengthM, edgeM) => Math.abs(lengthM - edgeM) < 1.5 * NUDGE_M;
  return (
    gapsBetween(union(open, stages), 1).some(({widthM}) =>
      isAbout(widthM, 0.5),
    ) ||
    sketch.exits.some(({at}) =>
      fences.some(({line, thicknessM}) =>
        isAbout(footOn(line, at).offM, thicknessM / 2 + GATE_REACH_M),
      ),
    )
  );
}

test('nor does a nudge of 1 cm to some of its objects', () => {
  onSketches(8, (sketch, dice) => {
    if (isOnAnEdge(sketch)) return SKIP;
    const [dx, dy] = turned([NUDGE_M, 0], dice.between(0, 2 * Math.PI));
    const {zones, structures, barriers, exits} = sketch;
    const nudged = [...zones, ...structures, ...barriers, ...exits].filter(() =>
      dice.chance(0.5),
    );
    expectSameTimes(
      sketch,
      redrawn(sketch, ([x, y], record) =>
        nudged.includes(record) ? [x + dx, y + dy] : [x, y],
      ),
    );
  });
});

test('nor does drawing each barrier in parts, which may meet inside a gate', () => {
  onSketches(8, (sketch, dice) => {
    const barriers = fencesOf(sketch).flatMap(fence => {
      const lengthM = lengthOf(fence.line);
      const atGates = sketch.exits
        .map(({at}) => footOn(fence.line, at))
        .filter(({offM}) => offM < 0.01 && dice.chance(0.5))
        .map(({alongM}) => alongM + dice.oneOf([0, 0.3]));
      const cuts = [
        ...atGates,
        ...dice.times(2, 2, () => dice.between(0, lengthM)),
      ]
        .filter(cutM => cutM < lengthM)
        .sort((a, b) => a - b);
      const ends = isLoop(fence.line)
        ? [...cuts, cuts[0] + lengthM]
        : [0, ...cuts, lengthM];
      return ends.slice(1).map((toM, i) => ({
        ...fence,
        id: `${fence.id}-${i}`,
        line: partOf(fence.line, ends[i], toM),
      }));
    });
    expectSameTimes(sketch, {...sketch, barriers});
  });
});

test('drawing a zone as two changes the time only by their own formulas', () => {
  onSketches(8, (sketch, dice) => {
    const [field, ...others] = sketch.zones;
    const [a, b, c, d] = field.rings[0];
    const up = dice.between(0.3, 0.7);
    const [left, right] = [between(a, d, up), between(b, c, up)];
    const halves = [
      [a, b, right, left],
      [left, right, c, d],
    ];
    // A hole would become a notch, and a half may take the ground of a larger zone.
    const leastM2 = Math.min(...halves.map(ring => areaIn([ring])));
    if (
      field.rings.length > 1 ||
      others.some(({rings}) => areaIn(rings) > leastM2)
    )
      return SKIP;
    if (minutesOf(sketch) === Infinity) return SKIP;

    const own = groundOf(sketch).ownGround(field);
    const near = within(own, [rectangle(-1, -1, b[0] + 2, left[1] + 1)]);
    const nearPeople = Math.round(
      (field.population * areaIn(near)) / areaIn(own),
    );
    const split = {
      ...sketch,
      zones: [
        {id: field.id, rings: [halves[0]], population: nearPeople},
        {
          id: 'far',
          rings: [halves[1]],
          population: field.population - nearPeople,
        },
        ...others,
      ],
      exits: sketch.exits.map(exit => ({
        ...exit,
        zoneIds: exit.zoneIds.flatMap(id =>
          id === field.id ? [id, 'far'] : id,
        ),
      })),
    };
    const both = [sketch, split].map(figuresOf);
    const formulas = both.flatMap(({zones}) =>
      zones.filter(({population}) => population > 0),
    );
    const floorMin = Math.max(...formulas.map(({tClearMin}) => tClearMin));
    expectSameTime(
      ...both.map(({site}) => Math.max(floorMin, site.tClearMin ?? Infinity)),
    );
  });
});
