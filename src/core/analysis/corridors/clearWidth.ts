import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {createMemo} from '../../memo';
import type {Strip} from '../ground/shapes';
import {splitAtHairpins, WIDTH_MARGIN_M, withoutEnds} from './centreLine';
import {createMeetingFinder} from './crossing';
import {narrowestOpening, type FreeWidth} from './narrowest';
import type {Solid} from './solids';

export type ClearWidth = {
  narrowest: FreeWidth;
  crossings: {barrierId: string; at: Point}[];
};

const CROSSING_MARGIN_M = 0.1;

const known = createMemo<ClearWidth>();

/** Measured again only when the corridor or something near it has changed. */
export function clearWidthOf(strip: Strip, all: Solid[]): ClearWidth {
  const {line, widthM, box} = strip;
  const solids = itemsNear(all, box);
  return known.get([strip, ...solids], () => {
    const crossingOf = createMeetingFinder(
      withoutEnds(line, CROSSING_MARGIN_M),
    );
    const crossings = new Map<string, Point>();
    for (const {blocker, lines} of solids) {
      if (blocker.list !== 'barriers' || crossings.has(blocker.id)) continue;
      const at = lines.map(crossingOf).find(place => place !== null);
      if (at) crossings.set(blocker.id, at);
    }
    return {
      narrowest: splitAtHairpins(withoutEnds(line, WIDTH_MARGIN_M))
        .map(run => narrowestOpening(run, widthM, solids))
        .reduce((a, b) => (b.widthM < a.widthM ? b : a), {
          widthM,
          at: null,
          by: null,
        }),
      crossings: [...crossings].map(([barrierId, at]) => ({barrierId, at})),
    };
  });
}
