import {distance} from '../../geometry/planar';
import {grazes} from '../mesh/corners';
import type {Spot} from '../mesh/search';
import {seenFrom} from '../mesh/sight';
import type {WalkGraph} from './walkGraph';

type Bends = {corners: number[]; lengths: number[]};

/** A spot, and on demand the corners at which a walk from it could first bend. */
export type View = {spot: Spot; bends: () => Bends};

export function viewFrom({byEdge, shut}: WalkGraph, spot: Spot): View {
  let known: Bends | undefined;
  function bends(): Bends {
    if (known) return known;
    known = {corners: [], lengths: []};
    const seen = seenFrom(spot, shut);
    for (let i = 0; i < seen.length; i++) {
      const corner = byEdge[seen[i]!.id];
      if (!corner || !grazes(corner, spot)) continue;
      known.corners.push(corner.index);
      known.lengths.push(distance(spot, corner.at));
    }
    return known;
  }
  return {spot, bends};
}
