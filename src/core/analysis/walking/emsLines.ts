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

  function nearestFoot(
    point: Point,
    isUsable: (foot: Point) => boolean,
  ): Point | null {
    let best = null;
    let bestM = Infinity;
    for (let i = 0; i < stretches.length; i++) {
      const stretch = stretches[i]!;
      const foot = nearestOnSegment(point, stretch[0]!, stretch[1]!);
      const lengthM = distance(point, foot);
      if (lengthM >= bestM || !isUsable(foot)) continue;
      best = foot;
      bestM = lengthM;
    }
    return best;
  }

  return {
    atLeastM: point => {
      const foot = nearestFoot(point, () => true);
      return foot ? distance(point, foot) : Infinity;
    },
    inSight: spot => {
      const at = nearestFoot(spot, foot => sees(spot, foot, shut));
      return at && {at, seen: at, restM: 0};
    },
    seed: reach => {
      for (const corner of graph.all) {
        const foot = nearestFoot(corner.at, point => {
          const edge = grazes(corner, point) && edgeTowards(corner, point);
          return !!edge && seesThrough(corner.at, edge, point, shut);
        });
        if (foot) reach(corner.index, foot);
      }
    },
  };
}
