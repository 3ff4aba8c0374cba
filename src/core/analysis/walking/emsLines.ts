import type {Point} from '../../geometry/frame';
import {between, distance, nearestOnSegment, turn} from '../../geometry/planar';
import {edgeTowards, grazes} from '../mesh/corners';
import type {Edge, Mesh} from '../mesh/mesh';
import {edgesOf, faceAt, flood} from '../mesh/search';
import {blocks, sees, seesThrough, type Shut} from '../mesh/sight';
import type {Destination} from './field';
import type {WalkGraph} from './walkGraph';

const TRIM_M = 1e-3;

/** The stretches of a → b that lie on free ground, cut at every wall. */
function freeStretches(mesh: Mesh, shut: Shut, a: Point, b: Point): Point[][] {
  const crossingOf = ({from, next: {from: to}}: Edge): number => {
    if (turn(a, b, from) * turn(a, b, to) > 0) return NaN;
    const before = turn(from, to, a);
    const share = before / (before - turn(from, to, b));
    return share >= 0 && share <= 1 ? share : NaN;
  };
  const first = faceAt(mesh, a);
  const cuts = flood(first, edge => crossingOf(edge) >= 0)
    .flatMap(edgesOf)
    .filter(edge => edge.face.free && blocks(edge, shut))
    .map(crossingOf)
    .filter(share => share >= 0)
    .concat(0, 1)
    .sort((p, q) => p - q);
  const trim = TRIM_M / distance(a, b);
  return cuts.slice(1).flatMap((to, i) => {
    const from = cuts[i]!;
    const middle = between(a, b, (from + to) / 2);
    return to - from > 2 * trim && faceAt(mesh, middle, first).free
      ? [[between(a, b, from + trim), between(a, b, to - trim)]]
      : [];
  });
}

/** Any point on these centre lines. */
export function linesDestination(
  mesh: Mesh,
  graph: WalkGraph,
  lines: Point[][],
): Destination {
  const {shut} = graph;
  const stretches = lines.flatMap(line =>
    line.slice(1).flatMap((b, i) => freeStretches(mesh, shut, line[i]!, b)),
  );

  const feetOf = (point: Point): Point[] =>
    stretches.map(stretch => nearestOnSegment(point, stretch[0]!, stretch[1]!));

  /** Tries the nearest first, since looking costs far more than measuring. */
  function nearestFoot(
    point: Point,
    fromM: number,
    toM: number,
    isUsable: (foot: Point) => boolean,
  ): Point | null {
    const feet = feetOf(point);
    const lengths = feet.map(foot => distance(point, foot));
    for (;;) {
      let best = -1;
      for (let i = 0, bestM = toM; i < lengths.length; i++) {
        if (lengths[i]! >= bestM || lengths[i]! < fromM) continue;
        best = i;
        bestM = lengths[i]!;
      }
      if (best < 0 || isUsable(feet[best]!)) return feet[best] ?? null;
      lengths[best] = Infinity;
    }
  }

  return {
    atLeastM: point =>
      feetOf(point).reduce(
        (least, foot) => Math.min(least, distance(point, foot)),
        Infinity,
      ),
    inSight: (spot, withinM) => {
      const at = nearestFoot(spot, 0, withinM, foot => sees(spot, foot, shut));
      return at && {at, seen: at, restM: 0};
    },
    seed: (fromM, toM, reach) => {
      for (const corner of graph.all) {
        const foot = nearestFoot(corner.at, fromM, toM, point => {
          const edge = grazes(corner, point) && edgeTowards(corner, point);
          return !!edge && seesThrough(corner.at, edge, point, shut);
        });
        if (foot) reach(corner.index, foot);
      }
    },
  };
}
