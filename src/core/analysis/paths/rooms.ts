import {createComponents} from '../../geometry/components';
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
};

/** The room of the open ground beyond all obstacles. */
export const OUTSIDE = 0;

/** Gives each triangle that people can stand on its room. */
export function roomsOf(mesh: Mesh): Rooms {
  const rooms: Rooms = {count: 0, links: [], steps: []};
  const fill = (start: Face): void => {
    if ((start.cover & (FREE | STAGE)) === 0 || start.room >= 0) return;
    const room = (start.room = rooms.count++);
    for (const pending = [start]; pending.length > 0;) {
      let {edge} = pending.pop()!;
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
  };
  fill(mesh.corner.edge.face);
  mesh.faces.forEach(fill);
  return rooms;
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
