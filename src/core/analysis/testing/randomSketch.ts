import {rectangle} from '../../testing/sites';
import {between, leftOf, lengthOf, pointAlong, turned} from './flat';

const THICKNESSES_M = [0.5, 0.5, 0.1, 1.2];
const EXIT_WIDTHS_M = [0.9, 1.2, 2, 2, 3, 4, 7];
const GAP_WIDTHS_M = [0.3, 0.7, 0.9, 1.3, 2, 3, 5];

const loop = ring => [...ring, ring[0]];

/** Draws on a field that is `width` by `length`, and may narrow toward its far end. */
function createPainter(dice) {
  const [width, length] = [dice.between(25, 70), dice.between(30, 90)];
  const inset = dice.chance(0.3) ? dice.between(0.1, 0.45) * width : 0;
  const outline = [
    [0, 0],
    [width, 0],
    [width - inset, length],
    [inset, length],
  ];
  const sketch = {zones: [], structures: [], barriers: [], exits: []};
  function add(list, record) {
    sketch[list].push({id: list + sketch[list].length, ...record});
    return sketch[list].at(-1);
  }
  const inField = (across, up) =>
    between(
      between(outline[0], outline[3], up),
      between(outline[1], outline[2], up),
      across,
    );
  const anywhere = () =>
    inField(dice.between(0.1, 0.9), dice.between(0.1, 0.9));
  const somewhereOn = line =>
    pointAlong(line, dice.between(0.02, 0.98) * lengthOf(line));
  return {
    sketch,
    outline,
    add,
    inField,
    anywhere,
    somewhereOn,
    field: add('zones', {rings: [outline], population: dice.whole(200, 4000)}),
    /** Gives rectangles in axes that are laid somewhere on the field. */
    axes() {
      const [x0, y0] = anywhere();
      const angle = dice.chance(0.5) ? 0 : dice.between(0, Math.PI);
      return (...sizes) =>
        rectangle(...sizes)
          .map(point => turned(point, angle))
          .map(([x, y]) => [x0 + x, y0 + y]);
    },
    fence: (line, gapsAt = []) =>
      add('barriers', {
        line,
        thicknessM: dice.oneOf(THICKNESSES_M),
        gaps: gapsAt.map(at => ({at, widthM: dice.oneOf(GAP_WIDTHS_M)})),
      }),
    /** Without `zoneIds`, it is linked at random once every zone is drawn. */
    exit: (at, zoneIds) =>
      add('exits', {
        at,
        widthM: dice.oneOf(EXIT_WIDTHS_M),
        zoneIds,
        ...(dice.chance(0.1) && {flowRatePpmPerM: 66}),
      }),
  };
}

function perimeter(dice, {outline, fence, exit, somewhereOn}) {
  const line = loop(outline);
  if (dice.chance(0.15)) {
    dice.times(1, 4, () => exit(somewhereOn(line)));
    return;
  }
  const gapsAt = dice.chance(0.4)
    ? dice.times(1, 2, () => somewhereOn(line))
    : [];
  fence(line, gapsAt);
  for (const at of gapsAt) if (dice.chance(0.6)) exit(at);
  dice.times(1, 4, () => {
    const alongM = dice.between(0.02, 0.95) * lengthOf(line);
    exit(pointAlong(line, alongM));
    if (dice.chance(0.2)) exit(pointAlong(line, alongM + dice.between(0, 4)));
  });
  if (dice.chance(0.15))
    exit(
      leftOf(
        between(line[0], line[1], dice.between(0, 1)),
        line,
        -dice.between(3, 30),
      ),
    );
}

const FEATURES = {
  slottedFence(dice, {inField, fence, somewhereOn}) {
    const up = dice.between(0.2, 0.8);
    const line = [
      inField(-0.05, up),
      inField(1.05, up + dice.oneOf([0, 0, 0.15])),
    ];
    fence(
      line,
      dice.times(2, 9, () => somewhereOn(line)),
    );
  },
  taper(dice, {inField, fence, exit, somewhereOn}) {
    const [from, to] = dice.shuffled([
      dice.between(0.1, 0.4),
      dice.between(0.6, 0.9),
    ]);
    const [neck, half] = [dice.between(0.3, 0.7), dice.between(0.025, 0.1)];
    const {line} = fence([inField(0, from), inField(neck - half, to)]);
    fence([inField(1, from), inField(neck + half, to + dice.oneOf([0, 0.05]))]);
    if (dice.chance(0.3)) exit(somewhereOn(line));
  },
  holes(dice, {field, inField}) {
    const [up, split] = [dice.between(0.2, 0.6), dice.between(0.3, 0.7)];
    const [edge, alley] = [dice.between(0.02, 0.15), dice.between(0.01, 0.06)];
    const hole = (left, right) => [
      inField(left, up),
      inField(left, up + 0.2),
      inField(right, up + 0.2),
      inField(right, up),
    ];
    field.rings.push(hole(edge, split - alley), hole(split + alley, 1 - edge));
  },
  stalls(dice, {axes, add}) {
    const at = axes();
    const [size, aisle] = [
      dice.between(3, 7),
      dice.oneOf([0, 0.3, 0.8, 1.5, 3]),
    ];
    dice.times(2, 7, i =>
      add('structures', {rings: [at((i - 3) * (size + aisle), 0, size, 3)]}),
    );
  },
  stage(dice, {axes, add, fence, somewhereOn}) {
    const at = axes();
    add('zones', {
      type: 'stage',
      rings: [at(-7, -5, 14, 10)],
      population: dice.oneOf([0, 12, 40]),
    });
    if (dice.chance(0.4)) return;
    const pen = at(-4, -3, 8, 6);
    add('zones', {
      rings: [pen],
      type: 'stage',
      population: dice.whole(10, 600),
    });
    fence(
      loop(pen),
      dice.times(1, 2, () => somewhereOn(loop(pen))),
    ).gaps[0].widthM = 0.8;
  },
  pen(dice, {axes, add, fence, exit, somewhereOn}) {
    const ring = axes()(-6, -5, dice.between(8, 20), dice.between(8, 16));
    const {id} = add('zones', {
      rings: [ring],
      type: 'vip',
      population: dice.whole(0, 600),
    });
    const line = loop(ring);
    const isGated = dice.chance(0.4);
    fence(
      line,
      dice.times(isGated ? 0 : 1, 2, () => somewhereOn(line)),
    );
    if (isGated) exit(somewhereOn(line), [id]);
  },
  crowd(dice, {axes, add}) {
    const ring = axes()(-8, -6, dice.between(8, 24), dice.between(8, 20));
    add('zones', {
      rings: [ring],
      population: dice.oneOf([0, dice.whole(50, 1500)]),
    });
  },
  strayFence(dice, {anywhere, fence}) {
    fence(dice.times(2, 3, anywhere)).blocksFlow = dice.chance(0.85);
  },
  exitInTheField(dice, {anywhere, exit}) {
    exit(anywhere());
  },
  outerFence(dice, {outline, fence, somewhereOn}) {
    const laneM = dice.between(2, 10);
    const [width, length] = [outline[1][0], outline[2][1]];
    const line = loop(
      rectangle(-laneM, -laneM, width + 2 * laneM, length + 2 * laneM),
    );
    fence(
      line,
      dice.times(1, 3, () => somewhereOn(line)),
    );
  },
};

/** A field, most often fenced, with a few of the things that slow a crowd. */
export function randomSketch(dice) {
  const painter = createPainter(dice);
  perimeter(dice, painter);
  const features = dice
    .shuffled(Object.values(FEATURES))
    .slice(0, dice.whole(1, 4));
  for (const draw of features) draw(dice, painter);
  const {sketch} = painter;
  sketch.exits.forEach((exit, i) => {
    exit.zoneIds ??= sketch.zones
      .filter(() => i === 0 || dice.chance(0.85))
      .map(({id}) => id);
  });
  return {
    ...sketch,
    standard: {startDelayMin: dice.oneOf([0, 0, 0, 1])},
    place: {
      origin: [dice.between(-180, 180), dice.between(-70, 70)],
      turn: dice.oneOf([0, dice.between(0, 7)]),
    },
  };
}
