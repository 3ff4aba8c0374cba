import type {Steps} from '../../steps';
import {checkGaps} from './gapCheck';
import type {Clearance} from './queues';

type Use = {zone: number; walkMin: number; people: number};

/** What the site's sharing leaves of each opening, if everybody may take the site's time. */
export type Spare = {
  peopleAt: (opening: number) => number;
  zonesAt: (opening: number) => number[];
  /** Capacities for these zones to share out afresh, while the others stay as they are. */
  leftFor: (zones: Set<number>) => number[];
};

export function* spareOf(
  {router, byZone}: Clearance,
  minutes: number,
): Steps<Spare> {
  const {capacities, places} = router.network;
  const departures = Array.from(byZone.values(), departure => ({
    ...departure,
    minutes,
  }));
  const {tight, fullness} = yield* checkGaps(router, departures, capacities);
  const left = capacities.map((capacity, opening) =>
    tight.length > 0
      ? 0
      : capacity * (1 - (fullness[opening - places.length] ?? 0)),
  );

  const uses = new Map<number, Use[]>();
  for (const {crowd, people, mix} of departures) {
    for (const {route, share} of mix) {
      const use = {
        zone: crowd.zone,
        walkMin: route.walkMin,
        people: people * share,
      };
      for (const opening of route.openings) {
        if (!uses.get(opening)?.push(use)) uses.set(opening, [use]);
      }
    }
  }
  function leftAt(opening: number, without: Set<number>): number {
    let people = 0;
    let needed = 0;
    for (const use of uses.get(opening)!) {
      if (without.has(use.zone)) continue;
      people += use.people;
      needed = Math.max(needed, people / (minutes - use.walkMin));
    }
    const capacity = capacities[opening]!;
    return needed < capacity * (1 - 1e-6) ? capacity - needed : 0;
  }
  uses.forEach((list, opening) => {
    list.sort((a, b) => b.walkMin - a.walkMin);
    left[opening] = leftAt(opening, new Set());
  });

  return {
    peopleAt: opening =>
      (uses.get(opening) ?? []).reduce((sum, {people}) => sum + people, 0),
    zonesAt: opening => (uses.get(opening) ?? []).map(({zone}) => zone),
    leftFor(zones) {
      const theirs = left.slice();
      zones.forEach(zone => {
        for (const {route} of byZone.get(zone)!.mix) {
          for (const opening of route.openings)
            theirs[opening] = leftAt(opening, zones);
        }
      });
      return theirs;
    },
  };
}
