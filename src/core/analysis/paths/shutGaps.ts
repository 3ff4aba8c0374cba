import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {between, boxOf, nearestOnSegment} from '../../geometry/planar';
import {dot, heading, step} from '../../geometry/vectors';
import {finish} from '../../steps';
import {ALONGSIDE} from '../ground/gates';
import type {Obstacles} from '../ground/obstacles';
import {stripOf, type Strip} from '../ground/shapes';
import {gapsAt, IN_GAP_M} from './gaps';
import {shutsUpToM, walledMesh, type FreeExit} from './layout';
import type {Line} from './shortestLines';

const SHUT_THICKNESS_M = 0.02;

/** As `gapsAt`, with a mesh of only the obstacles that are near enough to matter. */
export function gapsAmong(
  {barriers, solids, stages}: Obstacles,
  at: Point,
  widestM: number,
): Line[] {
  const around = boxOf([at], widestM + 2 * IN_GAP_M);
  const near = {
    barriers: itemsNear(barriers, around),
    solids: itemsNear(solids, around),
    stages: itemsNear(stages, around),
  };
  return gapsAt(finish(walledMesh(near)), at, widestM);
}

/** Whether one line runs the same way as another, with its middle square behind it. */
function isBehind([a, b]: [Point, Point], other: [Point, Point]): boolean {
  const foot = nearestOnSegment(between(a, b, 0.5), ...other);
  return (
    !other.includes(foot) &&
    Math.abs(dot(heading(a, b), heading(...other))) >= ALONGSIDE
  );
}

/** A barrier across each gap that a closed exit stands in. An open exit beside it is a gate in that. */
export function barriersShutBy(obstacles: Obstacles, exit: FreeExit): Strip[] {
  const lines: [Point, Point][] = [];
  for (const {ends} of gapsAmong(obstacles, exit.at, shutsUpToM(exit))) {
    const [a, b] = ends.map(({at, inward}) =>
      step(at, inward, SHUT_THICKNESS_M / 4),
    ) as [Point, Point];
    // A gap in a thick fence has a line along each face, and one is enough.
    if (!lines.some(line => isBehind([a, b], line))) lines.push([a, b]);
  }
  return lines.map(line => stripOf(line, SHUT_THICKNESS_M));
}
