import {grown, union} from '../../geometry/clip';
import {distance, ringsContain, turn} from '../../geometry/planar';
import {createSiteShapes} from '../ground/shapes';

/** Blocking barriers and stages, merged by Clipper and grown by a margin. */
export function obstaclesBy(plan, marginM) {
  const shapes = createSiteShapes()(plan);
  const rings = [
    ...shapes.barriers.flatMap(({pieces, blocksFlow}) =>
      blocksFlow ? pieces.map(({ring}) => ring) : [],
    ),
    ...shapes.zones.flatMap((zone, i) =>
      plan.zones[i].type === 'stage' ? zone.rings : [],
    ),
  ];
  return {
    frame: shapes.frame,
    rings: grown(grown(union(rings), 0.001), marginM - 0.001),
  };
}

export function crosses(rings, a, b) {
  return rings.some(ring =>
    ring.some((c, i) => {
      const d = ring[(i + 1) % ring.length];
      return (
        turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0
      );
    }),
  );
}

/** The walk from any point to the nearest target, trying every pair of corners. */
export function bruteWalks(rings, targets) {
  const free = targets.filter(target => !ringsContain(rings, target));
  // Off the grid, so that no line slips through an obstacle from corner to corner.
  const corners = grown(rings, 0.0005)
    .flat()
    .map(({x, y}, i) => ({
      x: x + 1e-5 * Math.sin(i),
      y: y + 1e-5 * Math.cos(i),
    }));
  const nodes = [...free, ...corners];
  const lengths = nodes.map((_, i) => (i < free.length ? 0 : Infinity));
  const pending = new Set(nodes.keys());
  while (pending.size > 0) {
    const next = [...pending].reduce((a, b) =>
      lengths[b] < lengths[a] ? b : a,
    );
    pending.delete(next);
    for (const i of pending) {
      const total = lengths[next] + distance(nodes[next], nodes[i]);
      if (total < lengths[i] && !crosses(rings, nodes[next], nodes[i]))
        lengths[i] = total;
    }
  }
  return point =>
    nodes.reduce((best, node, i) => {
      const total = lengths[i] + distance(point, node);
      return total < best && !crosses(rings, point, node) ? total : best;
    }, Infinity);
}
