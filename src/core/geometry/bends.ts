import type {Point} from './frame';
import {distance, turn} from './planar';
import {simplified} from './simplify';
import {dot, heading, leftOf, minus, step} from './vectors';

/** `radiusM` is the widest turn that its legs have room for. */
export type TightBend<Place = Point> = {at: Place; radiusM: number};

/** A bend that is too tight stays a corner of the line. */
export type Rounded<Place = Point> = {
  line: Place[];
  tightBends: TightBend<Place>[];
};

/** The line is kept as near to what was drawn as a vehicle can follow. */
const WOBBLES_M = [0.01, 0.05, 0.25];
/** How far a chord may lie from its arc. */
const CHORD_M = 0.005;
const ROUNDING_M = 1e-3;

/** Above 0 for a left turn. */
const angleAt = (a: Point, b: Point, c: Point): number =>
  Math.atan2(turn(a, b, c), dot(minus(b, a), minus(c, b)));

function arc(from: Point, way: Point, angle: number, radiusM: number): Point[] {
  const count = Math.ceil(Math.abs(angle) / Math.sqrt((8 * CHORD_M) / radiusM));
  return Array.from({length: count + 1}, (_, i) => {
    const turned = (Math.abs(angle) * i) / count;
    return step(
      step(from, way, radiusM * Math.sin(turned)),
      leftOf(way),
      Math.sign(angle) * radiusM * (1 - Math.cos(turned)),
    );
  });
}

function rounded(line: Point[], radiusM: number): Rounded {
  const last = line.length - 1;
  const angles = line.map((at, i) =>
    i > 0 && i < last ? angleAt(line[i - 1]!, at, line[i + 1]!) : 0,
  );
  /** How much of each of its legs a bend takes. */
  const takesM = angles.map(angle => radiusM * Math.tan(Math.abs(angle) / 2));
  const shareOf = (i: number, other: number, othersM: number): number =>
    (distance(line[i]!, line[other]!) + ROUNDING_M) / (takesM[i]! + othersM);
  // A bend that could not be taken even alone is no fault of its neighbours.
  const claimsM = takesM.map((takenM, i) =>
    takenM > 0 && Math.min(shareOf(i, i - 1, 0), shareOf(i, i + 1, 0)) >= 1
      ? takenM
      : 0,
  );

  const points = [line[0]!];
  const tightBends: TightBend[] = [];
  for (let i = 1; i < last; i++) {
    const at = line[i]!;
    const shareBeside = (othersM: number[]): number =>
      Math.min(
        shareOf(i, i - 1, othersM[i - 1]!),
        shareOf(i, i + 1, othersM[i + 1]!),
      );
    const isTight = shareBeside(claimsM) < 1;
    if (isTight) tightBends.push({at, radiusM: shareBeside(takesM) * radiusM});
    const cutM = Math.hypot(radiusM, takesM[i]!) - radiusM;
    if (isTight || cutM < CHORD_M) {
      points.push(at);
    } else {
      const way = heading(line[i - 1]!, at);
      points.push(...arc(step(at, way, -takesM[i]!), way, angles[i]!, radiusM));
    }
  }
  // An arc that uses up its leg ends where the next starts, to within rounding.
  const kept = points.filter(
    (at, i) =>
      i === 0 ||
      (distance(at, points[i - 1]!) > 2 * ROUNDING_M &&
        (i < points.length - 1 || distance(at, line[last]!) > 2 * ROUNDING_M)),
  );
  return {line: [...kept, line[last]!], tightBends};
}

/** The line as a vehicle with this turning radius takes it. */
export function roundBends(line: Point[], radiusM: number): Rounded {
  let taken: Rounded = {line, tightBends: []};
  if (line.length < 3) return taken;
  for (const wobbleM of WOBBLES_M) {
    taken = rounded(simplified(line, wobbleM), radiusM);
    if (taken.tightBends.length === 0) break;
  }
  return taken;
}
