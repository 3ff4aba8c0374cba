import FlatQueue from 'flatqueue';

import {createMemo} from '../../memo';
import type {Gap} from '../walking/gaps';
import {groupRooms, roomsBeside} from '../walking/layout';
import type {WalkMap} from '../walking/walkMap';

/** A gap passed one way, between these rooms. */
export type Crossing = {gap: Gap; from: number[]; to: number[]};

/**
 * Most gaps are far too wide to matter. Only watched ones take part in sharing
 * people out, and the rooms that the others join count as one district.
 */
export type Districts = {
  watched: Gap[];
  /** By gap index: watched or shut. */
  parted: boolean[];
  /** By room. */
  districtOf: number[];
  waysOut: Map<number, Crossing[]>;
};

const known = createMemo<Districts>();

export function districtsOf(map: WalkMap, watched: Gap[]): Districts {
  return known.get([map, ...watched], () => {
    const parted = map.graph.shut.slice();
    const open = watched.filter(({index}) => !parted[index]);
    for (const {index} of open) parted[index] = true;
    const districtOf = groupRooms(map.layout, parted);
    const waysOut = new Map<number, Crossing[]>();
    const add = (gap: Gap, from: number, to: number): void => {
      const district = districtOf[from]!;
      if (district === districtOf[to]) return;
      const crossing = {gap, from: [from], to: [to]};
      if (!waysOut.get(district)?.push(crossing))
        waysOut.set(district, [crossing]);
    };
    for (const gap of open) {
      const [left, right] = roomsBeside(gap);
      add(gap, left, right);
      add(gap, right, left);
    }
    return {watched, parted, districtOf, waysOut};
  });
}

export const districtsAt = (
  {districtOf}: Districts,
  rooms: number[],
): number[] => Array.from(new Set(rooms.map(room => districtOf[room]!)));

export type Passage = {crossings: Crossing[]; toll: number};

export const NO_CROSSING: Passage = {crossings: [], toll: 0};
/** Among passages of equal toll, prefers few and wide gaps. */
const TIE_BREAK = 1e-13;

/** The cheapest way between two sets of districts. A toll of Infinity bars a gap. */
export function cheapestPassage(
  {districtOf, waysOut}: Districts,
  from: number[],
  to: number[],
  tollAt: (gap: Gap) => number,
): Passage | null {
  if (from.some(district => to.includes(district))) return NO_CROSSING;
  type Visit = {district: number; by: Crossing | null; before: Visit | null};
  const queue = new FlatQueue<Visit>();
  const done = new Set<number>();
  for (const district of from)
    queue.push({district, by: null, before: null}, 0);
  while (queue.length > 0) {
    const toll = queue.peekValue()!;
    const visit = queue.pop()!;
    if (to.includes(visit.district)) {
      const crossings: Crossing[] = [];
      for (let at = visit; at.by; at = at.before!) crossings.unshift(at.by);
      return {crossings, toll};
    }
    if (done.has(visit.district)) continue;
    done.add(visit.district);
    for (const by of waysOut.get(visit.district) ?? []) {
      const district = districtOf[by.to[0]!]!;
      if (done.has(district)) continue;
      const total = toll + tollAt(by.gap) + TIE_BREAK / by.gap.widthM;
      if (total < Infinity) queue.push({district, by, before: visit}, total);
    }
  }
  return null;
}
