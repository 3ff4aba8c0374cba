import {linkSegments} from '../../geometry/closest';
import type {Point} from '../../geometry/frame';
import {boxesMeet} from '../../geometry/nearby';
import {boxOf} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import type {Obstacles} from '../ground/obstacles';
import type {Strip} from '../ground/shapes';
import {IN_GAP_M} from '../paths/gaps';
import {shutsUpToM} from '../paths/layout';
import {gapsAmong} from '../paths/shutGaps';
import type {OpenExit} from './solids';

/** A corridor that stops this short of an exit is still driven through it. */
const SHORT_OF_M = 1;
/** One that overlaps an exit by less only runs beside it. */
const BESIDE_M = 0.1;

const comesNear = (line: Point[], span: Point[], withinM: number): boolean =>
  span
    .slice(1)
    .some((to, i) =>
      line
        .slice(1)
        .some(
          (b, j) => linkSegments(span[i]!, to, line[j]!, b).length <= withinM,
        ),
    );

/** Whether the lane goes through an exit's gate, its gap, or in the open the exit itself. */
export function passesThrough(
  {line, widthM, box}: Strip,
  {exit, at, gate}: OpenExit,
  obstacles: Obstacles,
): boolean {
  const widestM = shutsUpToM({at, widthM: exit.widthM});
  const withinM = Math.max(SHORT_OF_M, widthM / 2 - BESIDE_M);
  const reachM = widestM + IN_GAP_M + withinM;
  if (!boxesMeet(box, boxOf([at], reachM))) return false;
  const {offM} = footOn(line, at);
  if (offM > reachM) return false;
  if (gate) return comesNear(line, gate.mouth, withinM);
  const gaps = gapsAmong(obstacles, at, widestM);
  return gaps.length > 0
    ? gaps.some(({ends}) =>
        comesNear(
          line,
          ends.map(end => end.at),
          withinM,
        ),
      )
    : offM < (widthM + exit.widthM) / 2;
}
