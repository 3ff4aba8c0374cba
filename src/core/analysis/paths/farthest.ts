import FlatQueue from 'flatqueue';

import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {distance, turn} from '../../geometry/planar';
import type {Steps} from '../../steps';
import {partsOf, type Cell} from './cells';
import {spotIn, type Spot} from './locate';
import {wallsFor, type Edge} from './mesh';
import {isOnGround} from './ownGround';
import {walkWithin, type Parcel} from './parcels';
import {wallAhead} from './sight';

/** Whoever sees `at` has a walk of their distance to it, plus `restM`. */
export type Waypoint = {at: Point; restM: number};
/** The first waypoint of the shortest walk from a spot, if there is a walk. */
export type WayFinder = (spot: Spot) => Waypoint | null;

export type Farthest = {lengthM: number; at: Point};

/** No walk from the cell is longer than `lengthM`, and that from `at` may be as long. */
type Patch = Farthest & {cell: Cell; waypoints: Waypoint[]; isTried: boolean};

const slackFor = (lengthM: number): number => 0.25 + lengthM / 100;
const TINY_M = 0.1;
const KEPT_WAYPOINTS = 3;

/** Lowers the patch's bound to the longest walk by way of a point that all of it sees. */
function boundBy(patch: Patch, from: Point, restM: number): void {
  let far = from;
  let squared = -1;
  const {rings} = patch.cell;
  for (let r = 0; r < rings.length; r++) {
    const ring = rings[r]!;
    for (let i = 0; i < ring.length; i++) {
      const x = ring[i]!.x - from.x;
      const y = ring[i]!.y - from.y;
      const own = x * x + y * y;
      if (own <= squared) continue;
      squared = own;
      far = ring[i]!;
    }
  }
  const lengthM = restM + Math.sqrt(squared);
  if (lengthM >= patch.lengthM) return;
  patch.lengthM = lengthM;
  patch.at = far;
}

/** The corners of a cell that are farthest to each side, as seen from a point outside it. */
function sidesOf({rings, centre}: Cell, from: Point): [Point, Point] {
  let right: Point = centre;
  let left = right;
  for (let r = 0; r < rings.length; r++) {
    const ring = rings[r]!;
    for (let i = 0; i < ring.length; i++) {
      if (turn(from, right, ring[i]!) < 0) right = ring[i]!;
      else if (turn(from, left, ring[i]!) > 0) left = ring[i]!;
    }
  }
  return [right, left];
}

function tryWaypoint(patch: Patch, {at, restM}: Waypoint): void {
  const {face, centre} = patch.cell;
  // All of the cell sees the point if its sight lines all cross the same edges.
  let sides: [Point, Point] | undefined;
  let isSeenWhole = true;
  const noteEdge = ({from, next}: Edge): void => {
    if (!isSeenWhole) return;
    sides ??= sidesOf(patch.cell, at);
    isSeenWhole =
      turn(at, sides[1], from) > -1e-6 && turn(at, sides[0], next.from) < 1e-6;
  };
  if (wallAhead(centre, at, wallsFor(face), noteEdge)) return;
  if (isSeenWhole) boundBy(patch, at, restM);
  else boundBy(patch, centre, restM + distance(centre, at));
}

/**
 * The longest walk from the parcels, by branch and bound. It is never short, and
 * at most 0.25 m + 1 % long, except that any length up to `enoughM` will do.
 */
export function* farthest(
  ground: Region,
  parcels: {parcel: Parcel; way: Waypoint}[],
  wayFrom: WayFinder,
  enoughM: number = 0,
): Steps<Farthest> {
  const queue = new FlatQueue<Patch>();
  for (const {parcel, way} of parcels) {
    const restM = distance(parcel.at, way.at) + way.restM;
    for (const cell of parcel.cells) {
      const patch = {
        cell,
        at: cell.centre,
        lengthM: Infinity,
        waypoints: [way],
        isTried: false,
      };
      boundBy(patch, cell.centre, restM + walkWithin(parcel, cell));
      queue.push(patch, -patch.lengthM);
    }
  }

  let found: Farthest = {lengthM: -Infinity, at: parcels[0]!.parcel.at};
  let atMostM = 0;
  for (let turns = 1; queue.length > 0; turns++) {
    if (turns % 16 === 0) yield;
    const patch = queue.pop()!;
    if (!patch.isTried && patch.lengthM > Math.max(enoughM, found.lengthM)) {
      for (const way of patch.waypoints) tryWaypoint(patch, way);
      patch.isTried = true;
      queue.push(patch, -patch.lengthM);
      continue;
    }
    const isSettled = (): boolean =>
      patch.lengthM <=
      Math.max(enoughM, found.lengthM + slackFor(patch.lengthM));
    if (isSettled()) {
      atMostM = Math.max(atMostM, patch.lengthM);
      break;
    }

    // Walk from the point that may be farthest, and halve the patch unless that settles it.
    const {cell, at} = patch;
    const spot = spotIn(cell.face, at);
    const way = wayFrom(spot);
    if (way) {
      const lengthM = distance(spot, way.at) + way.restM;
      if (lengthM > found.lengthM && isOnGround(ground, at))
        found = {lengthM, at};
      boundBy(patch, spot, lengthM);
      tryWaypoint(patch, way);
      patch.waypoints = [way, ...patch.waypoints].slice(0, KEPT_WAYPOINTS);
    }
    const {box} = cell;
    if (box.maxX - box.minX + box.maxY - box.minY < TINY_M) {
      atMostM = Math.max(atMostM, patch.lengthM);
    } else if (isSettled()) {
      queue.push(patch, -patch.lengthM);
    } else {
      for (const half of partsOf(cell)) {
        const part = {...patch, cell: half, at: half.centre, isTried: false};
        if (way) boundBy(part, spot, distance(spot, way.at) + way.restM);
        queue.push(part, -part.lengthM);
      }
    }
  }
  return {lengthM: Math.max(atMostM, found.lengthM), at: found.at};
}
