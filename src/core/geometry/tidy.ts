import type {Position, ZoneShape} from './shapes';

export const samePosition = (a: Position, b: Position): boolean =>
  a[0] === b[0] && a[1] === b[1];

/** Without any point that repeats the one before it. */
export function tidyLine(line: Position[]): Position[] {
  return line.filter((at, i) => i === 0 || !samePosition(at, line[i - 1]!));
}

/** Without repeats, and ending with its first point. */
export function tidyRing(ring: Position[]): Position[] {
  return tidyLine([...ring, ...ring.slice(0, 1)]);
}

export function tidyShape<Shape extends ZoneShape>(zone: Shape): Shape {
  if (zone.shape === 'circle') return zone;
  const coordinates = zone.geometry.coordinates.map(tidyRing);
  return {...zone, geometry: {type: 'Polygon', coordinates}};
}
