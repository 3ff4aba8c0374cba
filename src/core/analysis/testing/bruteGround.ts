import {Clipper, ClipType, EndType, FillRule, JoinType} from 'clipper2-ts';

import {
  areaOf,
  between,
  contains,
  distance,
  footOn,
  isLoop,
  leftOf,
  legsOf,
  partOf,
  runsOf,
  side,
  sum,
} from './flat';

// The ground of a sketch as the method describes it, worked out with Clipper alone.
// A region is a list of rings: outlines anticlockwise, holes clockwise.

const UNITS_PER_M = 1e5;
const MITRE_LIMIT = 5;
const SAME_LINE_M = 0.1;
const SEAM_M = 5e-5;
export const GATE_REACH_M = 0.5;

const toPaths = region =>
  region.map(ring =>
    ring.map(([x, y]) => ({
      x: Math.round(x * UNITS_PER_M),
      y: Math.round(y * UNITS_PER_M),
    })),
  );
const toRegion = paths =>
  paths.map(path => path.map(({x, y}) => [x / UNITS_PER_M, y / UNITS_PER_M]));
const combine =
  type =>
  (a, b = []) =>
    toRegion(Clipper.booleanOp(type, toPaths(a), toPaths(b), FillRule.NonZero));

export const union = combine(ClipType.Union);
export const without = combine(ClipType.Difference);
export const within = combine(ClipType.Intersection);
export const grown = (region, byM) =>
  toRegion(
    Clipper.inflatePaths(
      toPaths(region),
      byM * UNITS_PER_M,
      JoinType.Miter,
      EndType.Polygon,
      MITRE_LIMIT,
    ),
  );

export const covers = (region, point) =>
  region.filter(ring => contains(ring, point)).length % 2 === 1;
export const areaIn = region => sum(region, areaOf);

const anticlockwise = ring => (areaOf(ring) > 0 ? ring : [...ring].reverse());
const outlineOf = ({rings}) => anticlockwise(rings[0]);
const holesOf = ({rings}) => rings.slice(1).map(anticlockwise);
const shapeOf = zone => without([outlineOf(zone)], holesOf(zone));

/** Flat ends and mitred bends. A mitre past the limit is left out, which can only widen a gap. */
function stripOf(line, thicknessM) {
  const legs = legsOf(line);
  const sides = [thicknessM / 2, -thicknessM / 2];
  const bars = legs.map(([a, b]) => [
    ...sides.map(byM => leftOf(a, [a, b], byM)),
    ...sides.map(byM => leftOf(b, [a, b], -byM)),
  ]);
  const bends = legsOf(isLoop(line) ? [...legs, legs[0]] : legs).map(
    ([before, after]) => {
      const [at] = after;
      const outM = sides[side(...before, after[1]) > 0 ? 1 : 0];
      const [from, to] = [before, after].map(leg => leftOf(at, leg, outM));
      const middle = between(from, to, 0.5);
      const reach = Math.abs(outM) / distance(at, middle);
      return [
        at,
        from,
        reach > MITRE_LIMIT ? middle : between(at, middle, reach ** 2),
        to,
      ];
    },
  );
  // Grown by a hair, so that no seam is left between the parts.
  return grown(union([...bars, ...bends].map(anticlockwise)), SEAM_M);
}

export const isStage = ({type}) => type === 'stage';
export const isOpen = ({enabled}) => enabled !== false;

/** Each barrier as the runs that its gaps leave of its `whole` line. */
export const fencesOf = ({barriers}) =>
  barriers.flatMap(({gaps, ...barrier}) =>
    runsOf(barrier.line, gaps).map((line, i) => ({
      ...barrier,
      id: `${barrier.id}-${i}`,
      line,
      whole: barrier.line,
    })),
  );

const blocks = ({blocksFlow}) => blocksFlow !== false;

/** The fence that an exit is a gate in, and the stretch that it opens. */
function gateOf(fences, {at, widthM}) {
  const [gate] = fences
    .map(fence => ({fence, ...footOn(fence.line, at)}))
    .filter(({fence: {line, thicknessM}, at: foot, offM}) => {
      const isPastEnd =
        !isLoop(line) &&
        [line[0], line.at(-1)].some(end => distance(end, foot) < 1e-9);
      return offM <= thicknessM / 2 + GATE_REACH_M && !isPastEnd;
    })
    .sort((a, b) => a.offM - b.offM);
  if (!gate) return null;
  const mouth = partOf(
    gate.fence.line,
    gate.alongM - widthM / 2,
    gate.alongM + widthM / 2,
  );
  const opens = fences.flatMap(fence => {
    const {offM, leg} = footOn(fence.line, gate.at);
    const isInLine = gate.leg.every(
      end => Math.abs(side(...leg, end)) / distance(...leg) < SAME_LINE_M,
    );
    return isInLine && offM < SAME_LINE_M
      ? {fence, thicknessM: fence.thicknessM + 2 * offM}
      : [];
  });
  return {
    fence: gate.fence,
    mouth,
    opens: opens.map(({fence}) => fence),
    thicknessM: Math.max(...opens.map(({thicknessM}) => thicknessM)),
  };
}

export function groundOf(sketch) {
  const {zones, structures, exits} = sketch;
  const allFences = fencesOf(sketch);
  const fences = allFences.filter(blocks);
  const gates = new Map(exits.map(exit => [exit.id, gateOf(fences, exit)]));
  const openGates = exits.filter(isOpen).flatMap(({id}) => gates.get(id) ?? []);
  const solids = [
    ...structures.map(outlineOf),
    ...without(zones.flatMap(holesOf), zones.flatMap(shapeOf)),
  ];
  const solidWith = opened =>
    union(
      fences.flatMap(fence =>
        without(
          stripOf(fence.line, fence.thicknessM),
          opened.flatMap(gate =>
            gate.opens.includes(fence)
              ? stripOf(gate.mouth, gate.thicknessM + 0.01)
              : [],
          ),
        ),
      ),
      solids,
    );
  const stages = union(zones.filter(isStage).flatMap(shapeOf));
  const shut = solidWith([]);

  function ownGround(zone) {
    const ownM2 = areaIn(shapeOf(zone));
    const over = zones.filter(other =>
      isStage(other) === isStage(zone)
        ? areaIn(shapeOf(other)) < ownM2
        : isStage(other),
    );
    const strips = allFences.flatMap(({line, thicknessM}) =>
      stripOf(line, thicknessM),
    );
    return without(shapeOf(zone), [
      ...over.flatMap(shapeOf),
      ...strips,
      ...shut,
    ]);
  }

  // `shut` and `open` are the obstacles but stages, with the gates so.
  return {fences, gates, stages, shut, open: solidWith(openGates), ownGround};
}
