import type {Point} from '../../geometry/frame';
import {distance} from '../../geometry/planar';
import {lineBetween} from '../../geometry/stations';
import {MITRE_LIMIT} from '../../geometry/strips';
import {stationsOf} from '../../geometry/vectors';

/** A corridor may end against a barrier, so its clear width leaves this out at each end. */
export const WIDTH_MARGIN_M = 1;

/** The cosine of the sharpest turn that a strip has a full mitre for. */
const HAIRPIN_COSINE = 2 / MITRE_LIMIT ** 2 - 1;

/** The line less this much at each end; empty if that leaves nothing. */
export function withoutEnds(line: Point[], lengthM: number): Point[] {
  const stations = stationsOf(line);
  const toM = stations.at(-1)! - lengthM;
  return toM > lengthM ? lineBetween(line, stations, [lengthM, toM]) : [];
}

/** The line, cut wherever it turns back on itself. */
export function splitAtHairpins(line: Point[]): Point[][] {
  const runs: Point[][] = [];
  let start = 0;
  for (let i = 1; i + 1 < line.length; i++) {
    const [a, b, c] = [line[i - 1]!, line[i]!, line[i + 1]!];
    const onward = (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y);
    if (onward < HAIRPIN_COSINE * distance(a, b) * distance(b, c)) {
      runs.push(line.slice(start, i + 1));
      start = i;
    }
  }
  return line.length > 1 ? [...runs, line.slice(start)] : [];
}
