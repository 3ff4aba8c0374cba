import {distance} from '../../geometry/planar';
import {grazes} from '../mesh/corners';
import type {Spot} from '../mesh/search';
import {seenFrom} from '../mesh/sight';
import type {Links, WalkGraph} from './walkGraph';

/** A spot, and on demand the corners at which a walk of some length could first bend. */
export type View = {spot: Spot; bends: (withinM: number) => Links};

export function viewFrom({byEdge, shut}: WalkGraph, spot: Spot): View {
  let known: Links = {others: [], lengths: []};
  let knownM = -1;
  function bends(withinM: number): Links {
    if (withinM <= knownM) return known;
    known = {others: [], lengths: []};
    knownM = withinM;
    const seen = seenFrom(spot, shut, withinM);
    for (let i = 0; i < seen.length; i++) {
      const corner = byEdge[seen[i]!.id];
      if (!corner || !grazes(corner, spot)) continue;
      known.others.push(corner.index);
      known.lengths.push(distance(spot, corner.at));
    }
    return known;
  }
  return {spot, bends};
}
