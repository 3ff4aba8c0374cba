import FlatQueue from 'flatqueue';

import {regionArea, type Region} from '../../geometry/clip';
import {sideOf} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {boxOf} from '../../geometry/planar';
import type {Steps} from '../../steps';
import {isOnGround, NO_AREA_M2} from './ownGround';

export type Farthest = {lengthM: number; at: Point};

/** No walk from a patch is longer than its distance to `at`, plus `restM`. */
export type Bound = {at: Point; restM: number};
export type Patch<Place> = {rings: Region; place: Place; bounds: Bound[]};
/** The walk from one point of a patch, and what that shows of the rest of it. */
export type Probe<Place> = (
  patch: Patch<Place>,
  point: Point,
  atMostM: number,
) => {lengthM: number; bounds: Bound[]} | null;

/** Simple ground is settled exactly within this many probes. */
const EXACT_PROBES = 4;
const EXACT_M = 0.005;
const TINY_M = 0.2;

type Pending<Place> = Patch<Place> & Farthest & {probed: boolean};

function pending<Place>(patch: Patch<Place>, probed: boolean): Pending<Place> {
  const {rings, place, bounds} = patch;
  let lengthM = Infinity;
  let at = rings[0]![0]!;
  let tightest = bounds[0];
  for (let i = 0; i < bounds.length; i++) {
    const bound = bounds[i]!;
    const {x, y} = bound.at;
    let far = at;
    let farSquared = -1;
    for (let j = 0; j < rings.length; j++) {
      const ring = rings[j]!;
      for (let k = 0; k < ring.length; k++) {
        const dx = ring[k]!.x - x;
        const dy = ring[k]!.y - y;
        if (dx * dx + dy * dy <= farSquared) continue;
        farSquared = dx * dx + dy * dy;
        far = ring[k]!;
      }
    }
    const total = bound.restM + Math.sqrt(farSquared);
    if (total >= lengthM) continue;
    lengthM = total;
    at = far;
    tightest = bound;
  }
  const kept = bounds.length > 6 ? [tightest!, ...bounds.slice(-4)] : bounds;
  return {rings, place, bounds: kept, lengthM, at, probed};
}

function halves(rings: Region): Region[] | null {
  const {minX, minY, maxX, maxY} = boxOf(rings.flat());
  if (maxX - minX + maxY - minY < TINY_M) return null;
  const a = {x: (minX + maxX) / 2, y: (minY + maxY) / 2};
  const isWide = maxX - minX > maxY - minY;
  const b = isWide ? {x: a.x, y: a.y + 1} : {x: a.x + 1, y: a.y};
  return [sideOf(rings, a, b), sideOf(rings, b, a)].filter(
    half => regionArea(half) > NO_AREA_M2,
  );
}

/**
 * The longest walk from the ground, by branch and bound: never short, and long
 * by under 1 m + 2 %. Null if some of the ground has no walk at all.
 */
export function* farthest<Place>(
  ground: Region,
  patches: Patch<Place>[],
  probe: Probe<Place>,
): Steps<Farthest | null> {
  const queue = new FlatQueue<Pending<Place>>();
  const add = (patch: Patch<Place>, probed: boolean): void => {
    const item = pending(patch, probed);
    queue.push(item, -item.lengthM);
  };
  for (const patch of patches) add(patch, false);
  let best: Farthest | null = null;
  let atMostM = 0;
  for (let probes = 0; queue.length > 0;) {
    const patch = queue.pop()!;
    const {place, at} = patch;
    if (best) {
      const slackM = probes < EXACT_PROBES ? EXACT_M : 0.9 + best.lengthM / 51;
      if (patch.lengthM <= best.lengthM + slackM) {
        atMostM = Math.max(atMostM, patch.lengthM);
        break;
      }
    }
    if (patch.probed) {
      const parts = halves(patch.rings);
      if (!parts) atMostM = Math.max(atMostM, patch.lengthM);
      for (const rings of parts ?? []) {
        add({rings, place, bounds: patch.bounds}, false);
      }
      continue;
    }
    if (++probes % 16 === 0) yield;
    const found = probe(patch, at, patch.lengthM);
    if (!found) return null;
    if (found.lengthM > (best?.lengthM ?? -1) && isOnGround(ground, at)) {
      best = {lengthM: found.lengthM, at};
    }
    const bounds = patch.bounds.concat(found.bounds);
    const next = pending({rings: patch.rings, place, bounds}, true);
    // A new bound can point at a corner that has not been tried.
    if (next.at !== at && next.lengthM < patch.lengthM - EXACT_M) {
      next.probed = false;
    }
    queue.push(next, -next.lengthM);
  }
  return best && {lengthM: Math.max(atMostM, best.lengthM), at: best.at};
}
