import {createComponents} from '../../geometry/components';
import {turn} from '../../geometry/planar';
import {FREE, STAGE, type Face, type Mesh} from './mesh';

/** A way from one room into the next, over a cross-section. */
export type RoomLink = {from: number; to: number; section: number};

/** The ground and the stages, cut at each narrow cross-section. */
export type Rooms = {
  count: number;
  /** Each can be walked both ways. */
  links: RoomLink[];
  /** From a room on a stage to one that people step off into. */
  steps: Omit<RoomLink, 'section'>[];
  /** By room. */
  areasM2: number[];
};

/** The room of the open ground beyond all obstacles. */
export const OUTSIDE = 0;

/** Gives each triangle that people can stand on its room. */
export function roomsOf(mesh: Mesh): Rooms {
  const rooms: Rooms = {count: 0, links: [], steps: [], areasM2: []};
  const fill = (start: Face): void => {
    if ((start.cover & (FREE | STAGE)) === 0 || start.room >= 0) return;
    const room = (start.room = rooms.count++);
    let twiceM2 = 0;
    for (const pending = [start]; pending.length > 0;) {
      let {edge} = pending.pop()!;
      twiceM2 += turn(edge.from, edge.next.from, edge.next.next.from);
      for (let i = 0; i < 3; i++, edge = edge.next) {
        const beyond = edge.twin?.face;
        if (!beyond || beyond.room === room) continue;
        if (!edge.fixed) {
          beyond.room = room;
          pending.push(beyond);
        } else if (beyond.room < 0) {
          continue;
        } else if (edge.covers === start.cover) {
          rooms.links.push({
            from: room,
            to: beyond.room,
            section: edge.section,
          });
        } else if (edge.covers === (start.cover ^ beyond.cover)) {
          rooms.steps.push(
            start.cover === STAGE
              ? {from: room, to: beyond.room}
              : {from: beyond.room, to: room},
          );
        }
      }
    }
    rooms.areasM2.push(twiceM2 / 2);
  };
  fill(mesh.corner.edge.face);
  mesh.faces.forEach(fill);
  return rooms;
}

/** At 2 people to a m², half this much ground passes a metre of width in 3 seconds. */
const BLOCK_M2_PER_M = 4;

const fits = (areaM2: number, widthM: number): boolean =>
  areaM2 <= BLOCK_M2_PER_M * widthM;

/** By room: joins those that are so small that it hardly matters on which side of the way between them people start. */
export function blocksOf(
  {count, links, areasM2}: Rooms,
  widthOf: (section: number) => number,
): number[] {
  const {join, of} = createComponents(count);
  const blocksM2 = areasM2.slice();
  const ways = links
    .map(({from, to, section}) => ({from, to, widthM: widthOf(section)}))
    .filter(({from, to, widthM}) => fits(areasM2[from]! + areasM2[to]!, widthM))
    .sort((a, b) => b.widthM - a.widthM);
  for (const {from, to, widthM} of ways) {
    const bothM2 = blocksM2[of(from)]! + blocksM2[of(to)]!;
    if (of(from) !== of(to) && fits(bothM2, widthM))
      blocksM2[join(from, to)] = bothM2;
  }
  return areasM2.map((_, room) => of(room));
}

export type Connections = {
  /** The connected component that the room is in. */
  of: (room: number) => number;
  /** That component, and for a stage those that people step off into. */
  reachedFrom: (room: number) => number[];
};

/** Which rooms join which, over the cross-sections that are open. */
export function connectionsOf(
  {count, links, steps}: Rooms,
  isOpen: (section: number) => boolean = () => true,
): Connections {
  const {join, of} = createComponents(count);
  for (let i = 0; i < links.length; i++) {
    const {from, to, section} = links[i]!;
    if (isOpen(section)) join(from, to);
  }
  const reached = new Map<number, number[]>();
  for (const {from, to} of steps) {
    const own = reached.get(of(from)) ?? [of(from)];
    if (!own.includes(of(to))) own.push(of(to));
    reached.set(of(from), own);
  }
  return {of, reachedFrom: room => reached.get(of(room)) ?? [of(room)]};
}
