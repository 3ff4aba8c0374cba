import type {Point} from '../../geometry/frame';
import {distance, nearestOnSegment} from '../../geometry/planar';
import type {Face} from '../mesh/mesh';
import type {Spot} from '../mesh/search';
import {blocks, type Shut} from '../mesh/sight';
import type {OwnGround} from './ownGround';

/** It holds for as long as none of `gaps` is shut. */
export type Radius = {lengthM: number; gaps: Set<number>};

/** A quick bound on the walk from a spot to any of the ground, stepping from triangle to triangle. */
export function radiusOf(
  {faces, cells}: OwnGround,
  start: Spot,
  shut: Shut,
): Radius {
  const nearby = new Set(faces);
  const gaps = new Set<number>();
  const entries = new Map<Face, {at: Point; lengthM: number}>();
  entries.set(start.face, {at: start, lengthM: 0});
  entries.forEach(({at, lengthM}, face) => {
    for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
      if (edge.gap >= 0) gaps.add(edge.gap);
      if (blocks(edge, shut)) continue;
      const beyond = edge.twin!.face;
      if (entries.has(beyond) || !nearby.has(beyond)) continue;
      const next = nearestOnSegment(at, edge.from, edge.next.from);
      entries.set(beyond, {at: next, lengthM: lengthM + distance(at, next)});
    }
  });
  let longestM = 0;
  for (const {face, rings} of cells) {
    const entry = entries.get(face);
    if (!entry) return {lengthM: Infinity, gaps};
    for (const ring of rings) {
      for (let i = 0; i < ring.length; i++) {
        longestM = Math.max(
          longestM,
          entry.lengthM + distance(entry.at, ring[i]!),
        );
      }
    }
  }
  return {lengthM: longestM, gaps};
}
