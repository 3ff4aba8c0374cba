import {covers} from './bruteGround';
import {between, cross, distance, edgesOf, nearestOn, side} from './flat';

const HAIR_M = 1e-3;
const DIRECTIONS = 360;

/** Whether a straight walk from `a` to `b` meets none of a region. */
export function clearOf(region) {
  const edges = region.flatMap(edgesOf);
  return (a, b) =>
    !edges.some(([c, d]) => cross(a, b, c, d)) &&
    !covers(region, between(a, b, 0.5));
}

/** The shortest line from each corner to each edge, where that is over free ground. */
export function linesBetween(region, longestM) {
  const isClear = clearOf(region);
  const edges = region.flatMap(edgesOf);
  const lines = new Map();
  for (const [corner] of edges) {
    for (const edge of edges) {
      const line = [corner, nearestOn(...edge, corner)];
      const widthM = distance(...line);
      if (widthM < 3 * HAIR_M || widthM > longestM) continue;
      const [a, b] = [HAIR_M / widthM, 1 - HAIR_M / widthM].map(share =>
        between(...line, share),
      );
      const isOffWalls = edges.every(wall => {
        const middle = between(a, b, 0.5);
        return distance(nearestOn(...wall, middle), middle) > HAIR_M / 10;
      });
      if (isOffWalls && isClear(a, b))
        lines.set(String([...line].sort()), {line, widthM});
    }
  }
  return [...lines.values()];
}

/** Those lines that neither end can shorten by sliding along its obstacle. */
export function gapsBetween(region, longestM) {
  const edges = region.flatMap(edgesOf);
  const isHeld = (end, other) =>
    edges
      .filter(edge => distance(nearestOn(...edge, end), end) < 1e-6)
      .every(
        edge =>
          distance(nearestOn(...edge, other), other) >
          distance(end, other) - 1e-4,
      );
  return linesBetween(region, longestM).filter(
    ({line: [a, b]}) => isHeld(a, b) && isHeld(b, a),
  );
}

/** The length of the shortest line through a point from obstacle to obstacle. */
export function widthThrough(region, at) {
  const edges = region.flatMap(edgesOf);
  const runM = angle => {
    const far = [
      at[0] + 1000 * Math.cos(angle),
      at[1] + 1000 * Math.sin(angle),
    ];
    const met = edges.filter(([a, b]) => cross(at, far, a, b));
    return Math.min(
      ...met.map(
        ([a, b]) =>
          (1000 * side(a, b, at)) / (side(a, b, at) - side(a, b, far)),
      ),
    );
  };
  const angles = Array.from(
    {length: DIRECTIONS},
    (_, i) => (Math.PI * i) / DIRECTIONS,
  );
  return Math.min(...angles.map(angle => runM(angle) + runM(angle + Math.PI)));
}
