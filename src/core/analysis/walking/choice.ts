import type {Point} from '../../geometry/frame';
import {distance} from '../../geometry/planar';
import type {Corner} from '../mesh/corners';
import type {Field, Walk} from './field';
import type {View} from './view';

/** Fields in order of `atLeastM` from a point, so that the far ones can be skipped. */
export type Choice = {from: Point; fields: Field[]; atLeastM: number[]};

export function choiceOf(fields: Field[], from: Point): Choice {
  const lengths = fields.map(field => field.atLeastM(from));
  const order = fields
    .map((_, i) => i)
    .sort((a, b) => lengths[a]! - lengths[b]!);
  return {
    from,
    fields: order.map(i => fields[i]!),
    atLeastM: order.map(i => lengths[i]!),
  };
}

export function shortestWalk(
  view: View,
  {from, fields, atLeastM}: Choice,
  limitM: number = Infinity,
): Walk | null {
  const offM = distance(view.spot, from);
  let best: Walk | null = null;
  let bestM = limitM;
  for (let i = 0; i < fields.length && atLeastM[i]! - offM < bestM; i++) {
    best = fields[i]!.walkFrom(view, bestM) ?? best;
    if (best) bestM = best.lengthM;
  }
  return best;
}

/** The length of some walk from the corner to any of them; Infinity past the limit. */
export function someWalkFrom(
  {index, at}: Corner,
  {from, fields, atLeastM}: Choice,
  limitM: number,
): number {
  const offM = distance(at, from);
  let bestM = Infinity;
  for (let i = 0; i < fields.length; i++) {
    const withinM = bestM < limitM ? bestM : limitM;
    if (atLeastM[i]! - offM >= withinM) break;
    if (i > 0 && fields[i]!.atLeastM(at) >= withinM) continue;
    bestM = Math.min(bestM, fields[i]!.fromCorner(index, withinM));
  }
  return bestM;
}
