import FlatQueue from 'flatqueue';

import type {Point} from '../../geometry/frame';
import {createMemo} from '../../memo';
import type {Gap} from '../walking/gaps';
import type {Layout} from '../walking/layout';
import type {WalkMap} from '../walking/walkMap';

/** From any of some rooms to any of some others, which lie round about `heading`. */
export type Trip = {from: number[]; to: number[]; heading: Point};

/** In metres of detour, times the gap's width: steers paths to wide gaps. */
const NARROWNESS = 150;

type Visit = {room: number; gap: number; before: Visit | null; costM: number};

const POCKET_ROOMS = 32;

/** All the rooms that these lead to, if they are few. */
function pocketAt(
  {doors}: Layout,
  rooms: number[],
  isOpen: (gap: Gap) => boolean,
): Set<number> | null {
  const pocket = new Set(rooms);
  for (const inside of pocket) {
    if (pocket.size > POCKET_ROOMS) return null;
    for (const {gap, room} of doors[inside]!) if (isOpen(gap)) pocket.add(room);
  }
  return pocket;
}

/** The indexes of the gaps on some good way, or else rooms that hold one end and have no way out. */
export function findPath(
  {layout}: WalkMap,
  {from, to, heading: {x, y}}: Trip,
  isOpen: (gap: Gap) => boolean,
): number[] | Set<number> {
  const queue = new FlatQueue<Visit>();
  const reached = new Set(from);
  for (const room of from) {
    if (to.includes(room)) return [];
    queue.push({room, gap: -1, before: null, costM: 0}, 0);
  }
  for (let visits = 0; queue.length > 0; visits++) {
    // Rather than search the whole site, see whether it is the far end that is shut in.
    const pocket = visits === POCKET_ROOMS && pocketAt(layout, to, isOpen);
    if (pocket && !from.some(room => pocket.has(room))) return pocket;
    const before = queue.pop()!;
    const doors = layout.doors[before.room]!;
    for (let i = 0; i < doors.length; i++) {
      const {gap, room} = doors[i]!;
      if (reached.has(room) || !isOpen(gap)) continue;
      if (to.includes(room)) {
        const path = [gap.index];
        for (let at = before; at.before; at = at.before) path.push(at.gap);
        return path;
      }
      reached.add(room);
      const costM = before.costM + NARROWNESS / gap.widthM;
      const dx = gap.a.x - x;
      const dy = gap.a.y - y;
      queue.push(
        {room, gap: gap.index, before, costM},
        costM + Math.sqrt(dx * dx + dy * dy),
      );
    }
  }
  return reached;
}

const usualPaths = createMemo<number[]>();

/** The way that a trip takes while every gap has room, within one district. */
export function usualPath(
  map: WalkMap,
  trip: Trip,
  parted: boolean[],
): number[] {
  const avoiding = (gaps: readonly boolean[]): number[] =>
    usualPaths.get(
      [gaps, trip.to, trip.from, trip.heading],
      () => findPath(map, trip, ({index}) => !gaps[index]) as number[],
    );
  const path = avoiding(map.graph.shut);
  return path.some(gap => parted[gap]) ? avoiding(parted) : path;
}
