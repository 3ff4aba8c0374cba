import {frameAt} from '../geometry/frame';
import type {ObjectList, ObjectRef, Plan, Position} from '../plan/records';
import {covers, nearestPlace, outlinesNear, sizeOf} from './nearby';
import {halfWidthOf} from './objects';

const TOPMOST_FIRST: ObjectList[] = [
  'exits',
  'congestionPoints',
  'barriers',
  'corridors',
  'zones',
];
const SAME_SIZE_M2 = 0.01;

/**
 * What is under a finger, topmost first. A zone that only lies beneath
 * something smaller is left out, so a pen in a field takes one tap.
 */
export function objectsAt(
  plan: Plan,
  position: Position,
  reachM: number,
): ObjectRef[] {
  const hits = outlinesNear(plan, TOPMOST_FIRST, frameAt(position), reachM)
    .map(outline => ({
      ref: outline.ref,
      size: sizeOf(outline),
      inside: covers(outline),
      touched:
        nearestPlace(outline).awayM <= reachM + halfWidthOf(outline.object),
    }))
    .filter(hit => hit.inside || hit.touched)
    .sort((a, b) => a.size - b.size);
  // Just outside a pen, the finger may as well mean the field that it is on.
  const top = hits.find(hit => hit.inside || hit.ref.list !== 'zones');
  return hits
    .filter(hit => hit.touched || hit.size <= top!.size + SAME_SIZE_M2)
    .map(hit => hit.ref);
}
