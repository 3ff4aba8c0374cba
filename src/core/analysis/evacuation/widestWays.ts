import FlatQueue from 'flatqueue';

import {groupBy} from '../../lists';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import {OUTSIDE} from '../paths/rooms';
import type {Site} from './site';
import {standsOf, type Stand} from './traps';

/** The narrowest place on a way: an exit or a cross-section. */
export type Narrowest = {widthM: number; exit?: number; section?: number};

type Entry = {room: number; narrowest: Narrowest};

const NO_LIMIT: Narrowest = {widthM: Infinity};

const narrower = (a: Narrowest, b: Narrowest): Narrowest =>
  b.widthM < a.widthM ? b : a;

/** By room: the narrowest place on its widest way to any of the ends, by Dijkstra's search. */
function widestFrom(
  ends: Entry[],
  leadingTo: Map<number, Entry[]>,
): Map<number, Narrowest> {
  const widest = new Map<number, Narrowest>();
  const queue = new FlatQueue<Entry>();
  for (const end of ends) queue.push(end, -end.narrowest.widthM);
  while (queue.length > 0) {
    const {room, narrowest} = queue.pop()!;
    if (widest.has(room)) continue;
    widest.set(room, narrowest);
    for (const before of leadingTo.get(room) ?? []) {
      if (widest.has(before.room)) continue;
      const least = narrower(narrowest, before.narrowest);
      queue.push({room: before.room, narrowest: least}, -least.widthM);
    }
  }
  return widest;
}

const known = createMemo<(Stand & {narrowest: Narrowest})[]>();

/** Each stand with the narrowest place on its widest way out, the way beyond the exit included. */
export function widestWays(
  site: Site,
): Steps<(Stand & {narrowest: Narrowest})[]> {
  return known.steps([site.zones], function* () {
    const {places, layout} = site.survey;
    const {rooms, sections} = layout;
    const leadingTo = groupBy(
      [
        ...rooms.links.flatMap(({from, to, section}) => {
          const narrowest = {widthM: sections[section]!.widthM, section};
          return [
            {room: from, to, narrowest},
            {room: to, to: from, narrowest},
          ];
        }),
        ...rooms.steps.map(({from, to}) => ({
          room: from,
          to,
          narrowest: NO_LIMIT,
        })),
      ],
      ({to}) => to,
    );
    const beyond = widestFrom(
      [{room: OUTSIDE, narrowest: NO_LIMIT}],
      leadingTo,
    );
    const endsOf = places.map((place, exit) =>
      (place?.doors ?? []).flatMap(({at, sides, crossed}) => {
        const within = Math.min(
          place!.widthM,
          ...crossed.map(i => sections[i]!.widthM),
        );
        return sides.flatMap(({face}) => {
          const after = beyond.get(face.room);
          return after
            ? {
                room: at.face.room,
                narrowest: narrower({widthM: within, exit}, after),
              }
            : [];
        });
      }),
    );
    const found = [];
    for (const [linked, stands] of groupBy(
      standsOf(site),
      ({zone}) => site.zones[zone]!.linked,
    )) {
      const widest = widestFrom(
        linked.flatMap(exit => endsOf[exit]!),
        leadingTo,
      );
      for (const stand of stands) {
        const narrowest = widest.get(stand.room);
        if (narrowest) found.push({...stand, narrowest});
      }
      yield;
    }
    return found;
  });
}
