import type {Point} from './frame';

export type Box = {minX: number; minY: number; maxX: number; maxY: number};

export function distance(a: Point, b: Point): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export function between(a: Point, b: Point, share: number): Point {
  return {x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share};
}

export function nearestOnSegment(point: Point, a: Point, b: Point): Point {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = (point.x - a.x) * dx + (point.y - a.y) * dy;
  const squared = dx * dx + dy * dy;
  if (along <= 0) return a;
  return along >= squared ? b : between(a, b, along / squared);
}

/** Twice the area of the triangle: above 0 when `c` is left of a → b. */
export function turn(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

/** Above 0 for an anticlockwise ring. */
export function signedArea(ring: Point[]): number {
  if (ring.length < 3) return 0;
  const {x: x0, y: y0} = ring[0]!;
  let fromX = ring[1]!.x - x0;
  let fromY = ring[1]!.y - y0;
  let twice = 0;
  for (let i = 2; i < ring.length; i++) {
    const x = ring[i]!.x - x0;
    const y = ring[i]!.y - y0;
    twice += fromX * y - fromY * x;
    fromX = x;
    fromY = y;
  }
  return twice / 2;
}

/** Whether the point is inside an odd number of the rings. */
export function ringsContain(rings: Point[][], {x, y}: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    let a = ring[ring.length - 1]!;
    for (let i = 0; i < ring.length; i++) {
      const b = ring[i]!;
      if (
        a.y > y !== b.y > y &&
        x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)
      ) {
        inside = !inside;
      }
      a = b;
    }
  }
  return inside;
}

/** Outlines must run anticlockwise and holes clockwise. */
export function centreOfMass(rings: Point[][]): Point {
  const base = rings[0]![0]!;
  let weight = 0;
  let x = 0;
  let y = 0;
  for (const ring of rings) {
    let a = ring[ring.length - 1]!;
    for (const b of ring) {
      const twice = turn(base, a, b);
      weight += twice;
      x += twice * (base.x + a.x + b.x);
      y += twice * (base.y + a.y + b.y);
      a = b;
    }
  }
  return {x: x / (3 * weight), y: y / (3 * weight)};
}

export function boxOf(points: Point[], margin: number = 0): Box {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = 0; i < points.length; i++) {
    const {x, y} = points[i]!;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return {
    minX: minX - margin,
    minY: minY - margin,
    maxX: maxX + margin,
    maxY: maxY + margin,
  };
}
