import {itemsNear} from '../../geometry/nearby';
import {boxOf} from '../../geometry/planar';
import {footOn} from '../../geometry/stations';
import {distinct, groupBy, sumOf} from '../../lists';
import {createMemo} from '../../memo';
import type {Steps} from '../../steps';
import {MIN_GAP_M} from '../paths/gaps';
import type {Layout} from '../paths/layout';
import {spotAt} from '../paths/locate';
import {STAGE} from '../paths/mesh';
import {connectionsOf, type Connections} from '../paths/rooms';
import type {Site} from './site';
import {servedBy} from './reached';

/** The share of a zone's people who stand in one room. */
export type Stand = {zone: number; room: number; share: number; areaM2: number};

/** A separate exit or a cross-section, and those who have no way out once it is closed. */
export type Trap = {exits: number[]; section: number | null; stands: Stand[]};

export const peopleIn = ({capacity}: Site, stands: Stand[]): number =>
  sumOf(stands, ({zone, share}) => share * capacity[zone]!.population);

const knownStands = createMemo<Stand[]>();

export const standsOf = ({zones}: Site): Stand[] =>
  knownStands.get([zones], () =>
    zones.flatMap(({starts}, zone) => {
      const cells = starts.flatMap(({parcel}) => parcel.cells);
      const zoneM2 = sumOf(cells, cell => cell.areaM2);
      return [...groupBy(cells, ({face}) => face.room)].map(([room, own]) => {
        const areaM2 = sumOf(own, cell => cell.areaM2);
        return {zone, room, share: areaM2 / zoneM2, areaM2};
      });
    }),
  );

/** Stands that share their fate over these connections: in one component, with the same exits. */
type Crowd = {room: number; linked: readonly number[]; stands: Stand[]};

function crowdsOf(site: Site, connections: Connections): Crowd[] {
  return [
    ...groupBy(standsOf(site), ({zone}) => site.zones[zone]!.linked),
  ].flatMap(([linked, all]) =>
    [...groupBy(all, ({room}) => connections.of(room)).values()].map(
      stands => ({
        room: stands[0]!.room,
        linked,
        stands,
      }),
    ),
  );
}

function trappedIn(
  site: Site,
  crowds: Crowd[],
  connections: Connections,
  closed: number[],
): Stand[] {
  const served: (number[] | undefined)[] = [];
  for (const exit of closed) served[exit] = [];
  const componentsOf = (exit: number): number[] =>
    (served[exit] ??= servedBy(site.survey, connections, exit));
  return crowds.flatMap(({room, linked, stands}) => {
    const reached = connections.reachedFrom(room);
    const getsOut = linked.some(exit =>
      componentsOf(exit).some(component => reached.includes(component)),
    );
    return getsOut ? [] : stands;
  });
}

const SAME_LINE_M = 1e-3;

/**
 * Each cross-section that divides the ground, and all that closing it shuts. Over a
 * stage, that is also the shorter ones on its line. A line with two others on it runs
 * along the obstacle between them, and only rounding makes it one over free ground.
 */
function dividingLines({
  mesh,
  rooms,
  sections,
}: Layout): {section: number; shut: number[]}[] {
  const laid = distinct(rooms.links.map(({section}) => section)).map(
    section => {
      const {a, b, widthM, divides} = sections[section]!;
      return {
        section,
        widthM,
        divides,
        ends: [a, b],
        box: boxOf([a, b], SAME_LINE_M),
      };
    },
  );
  return laid.flatMap(({section, widthM, divides, ends, box}) => {
    if (!divides) return [];
    const parts = itemsNear(laid, box).filter(
      other =>
        other.widthM < widthM - MIN_GAP_M &&
        other.ends.every(end => footOn(ends, end).offM < SAME_LINE_M),
    );
    const toStage = parts.filter(part =>
      part.ends.some(end => spotAt(mesh, end, STAGE)),
    );
    return parts.length - toStage.length > 1
      ? []
      : {section, shut: [section, ...toStage.map(part => part.section)]};
  });
}

const knownTraps = createMemo<Trap[]>();

/** One for each separate exit, in order, and then each cross-section that traps anybody. */
export function trapsOf(site: Site): Steps<Trap[]> {
  return knownTraps.steps([site.zones], function* () {
    const {layout, places, separateExits} = site.survey;
    const {rooms} = layout;
    const closable = new Set(places.flatMap(place => place?.gaps ?? []));
    const dividing = dividingLines(layout);
    for (const {shut} of dividing) for (const one of shut) closable.add(one);

    // Rooms that no one closing can divide are taken together from the start.
    const always = connectionsOf(rooms, section => !closable.has(section));
    const crowds = crowdsOf(site, always);
    const open = connectionsOf(rooms);
    const without = (shut: number[]): Connections =>
      shut.length === 0
        ? open
        : connectionsOf(rooms, section => !shut.includes(section));
    const traps: Trap[] = [];
    for (const exits of separateExits) {
      const gaps = exits.flatMap(exit => places[exit]!.gaps);
      traps.push({
        exits,
        section: null,
        stands: trappedIn(site, crowds, without(gaps), exits),
      });
      yield;
    }
    for (const {section, shut} of dividing) {
      const stands = trappedIn(site, crowds, without(shut), []);
      if (stands.length > 0) traps.push({exits: [], section, stands});
      yield;
    }
    return traps;
  });
}
