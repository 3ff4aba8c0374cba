import type {Point} from '../../geometry/frame';
import {itemsNear} from '../../geometry/nearby';
import {greatestOf, sumOf} from '../../lists';
import {createLastMemo, createMemo} from '../../memo';
import type {Exit, Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import type {Network} from '../flows/network';
import {waysBeyond} from '../flows/router';
import {gateAt} from '../ground/gates';
import {areaFor, obstaclesOf, type Obstacles} from '../ground/obstacles';
import {
  piecesNear,
  zonesOver,
  type SiteShapes,
  type Strip,
} from '../ground/shapes';
import {crossingFinder} from '../paths/crossings';
import {freeDoors, gateDoors} from '../paths/doors';
import {layOut, type CrossSection, type Layout} from '../paths/layout';
import {ownGround, type OwnGround} from '../paths/ownGround';
import {parcelsOf, type Parcel} from '../paths/parcels';
import type {Legs} from '../paths/search';
import {barriersShutBy} from '../paths/shutGaps';
import {walkGraph, type WalkGraph} from '../paths/walkGraph';
import {separateExits, stretchesOf, type Place, type Stretch} from './exits';

export type Passage =
  ({kind: 'section'} & CrossSection) | ({kind: 'exit'} & Stretch);

/** All that follows from the obstacles and exits alone, whoever is on the site. */
export type Survey = Omit<Network, 'minPerM'> & {
  layout: Layout;
  graph: WalkGraph;
  /** By exit; null for one that is closed or not for the public. */
  places: (Place | null)[];
  /** The cross-sections, and then the stretches of the exits. */
  openings: Passage[];
  separateExits: number[][];
  /** By exit: the line that it spans, if it is open or a gate. */
  spans: (Point[] | undefined)[];
};

export type ZoneGround = OwnGround & {parcels: (Parcel & {legs: Legs})[]};

type Placed = {at: Point; widthM: number; isOpen: boolean};

export const isOpenIn = ({id, enabled}: Exit, scenario: Scenario): boolean =>
  enabled && !scenario.disabledExitIds.includes(id);

/** The obstacles, with the gaps shut that closed exits stand in. */
function* withGapsShut(drawn: Obstacles, placed: Placed[]): Steps<Obstacles> {
  const shut: Strip[] = [];
  for (const exit of placed) {
    if (exit.isOpen || gateAt(drawn.barriers, exit.at, exit.widthM)) continue;
    shut.push(...barriersShutBy(drawn, exit));
    yield;
  }
  return shut.length > 0
    ? {...drawn, barriers: drawn.barriers.concat(shut)}
    : drawn;
}

function* survey(
  drawn: Obstacles,
  placed: Placed[],
  longestM: number,
): Steps<Survey> {
  const obstacles = yield* withGapsShut(drawn, placed);
  const exits = [];
  for (const exit of placed) {
    const {barriers} = exit.isOpen ? obstacles : drawn;
    exits.push({...exit, gate: gateAt(barriers, exit.at, exit.widthM)});
    yield;
  }
  const open = exits.filter(({isOpen}) => isOpen);
  const layout = yield* layOut(
    obstacles,
    {
      gates: open.flatMap(({gate}) => gate ?? []),
      others: open.filter(({gate}) => !gate),
    },
    longestM,
  );
  const crossings = yield* crossingFinder(layout.sections);
  const places: (Place | null)[] = [];
  for (const [index, exit] of exits.entries()) {
    const {at, widthM, isOpen, gate} = exit;
    places.push(
      isOpen
        ? {
            ...(gate
              ? gateDoors(layout, crossings, gate, widthM)
              : freeDoors(layout, exit)),
            index,
            at: gate?.centre ?? at,
            gate,
            gaps: layout.gapsOf.get(exit) ?? [],
          }
        : null,
    );
    yield;
  }
  const spots = new Set(
    places.flatMap(
      place => place?.doors.flatMap(({at, sides}) => [at, ...sides]) ?? [],
    ),
  );
  const graph = yield* walkGraph(layout, [...spots], crossings);

  const wayOn = waysBeyond(graph, graph.openGround, null);
  const doors = places.map(
    place =>
      place?.doors.flatMap(({at, crossed, offM, ...door}) => {
        const sides = door.sides.map(side => graph.doorNodes.get(side)!);
        const beyond = wayOn(sides);
        return beyond
          ? {node: graph.doorNodes.get(at)!, sides, crossed, beyond, offM}
          : [];
      }) ?? [],
  );
  yield;
  const leadingOut = places.flatMap((place, i) =>
    doors[i]!.length > 0 ? place! : [],
  );
  const openings = layout.sections.map((section): Passage => ({
    kind: 'section',
    ...section,
  }));
  const stretches = places.map((): number[] => []);
  for (const stretch of stretchesOf(leadingOut)) {
    for (const exit of stretch.exits) stretches[exit]!.push(openings.length);
    openings.push({kind: 'exit', ...stretch});
  }
  return {
    layout,
    graph,
    openGround: graph.openGround,
    places,
    exits: doors.map((own, i) => ({doors: own, stretches: stretches[i]!})),
    openings,
    separateExits: separateExits(leadingOut),
    spans: exits.map(({gate}, i) => gate?.mouth ?? places[i]?.span),
  };
}

/**
 * No cross-section can be overfull that passes twice what all the exits do, as
 * nobody crosses one more than there and back. Rounded up, so that few edits change it.
 */
function longestSectionM({exits, standard}: Plan): number {
  const fastest = greatestOf(
    exits,
    exit => (exit.flowRatePpmPerM ?? 0) / standard.flowRatePpmPerM,
  );
  const allM = sumOf(exits, ({widthM}) => widthM) * Math.max(1, fastest);
  return Math.max(16, 2 ** Math.ceil(Math.log2(2 * allM)));
}

/** Keeps the last survey until an edit changes what it was made from. */
export function createSurveyor(): (
  plan: Plan,
  shapes: SiteShapes,
  scenario: Scenario,
) => Steps<Survey> {
  const last = createLastMemo<Survey>();
  return (plan, shapes, scenario) => {
    const obstacles = obstaclesOf(shapes);
    const placed = plan.exits.map(exit => ({
      at: shapes.frame.toPoint(exit.point.coordinates),
      widthM: exit.widthM,
      isOpen: isOpenIn(exit, scenario) && exit.use !== 'vehicles',
    }));
    const longestM = longestSectionM(plan);
    const keys = [
      longestM,
      ...obstacles.barriers,
      ...obstacles.solids,
      null,
      ...obstacles.stages,
      ...placed.flatMap(({at, widthM, isOpen}) => [at.x, at.y, widthM, isOpen]),
    ];
    return last(keys, () => survey(obstacles, placed, longestM));
  };
}

const grounds = createMemo<ZoneGround>();

/** A zone's own ground, as parcels that each know the legs they can start on. */
export function zoneGround(
  site: Survey,
  shapes: SiteShapes,
  index: number,
): Steps<ZoneGround> {
  const zone = shapes.zones[index]!;
  const over = zonesOver(shapes, index).filter(
    other => zone.isStage || !other.isStage,
  );
  const ropes = itemsNear(shapes.barriers, zone.box).filter(
    ({blocksFlow}) => !blocksFlow,
  );
  const count = shapes.zones.length;
  return grounds.steps([site, zone, count, ...over, ...ropes], function* () {
    const taken = over
      .flatMap(other => areaFor(other).rings)
      .concat(piecesNear(ropes, zone.box).map(({ring}) => ring));
    const own = ownGround(site.layout, zone, taken);
    yield;
    const parcels: ZoneGround['parcels'] = [];
    for (const parcel of yield* parcelsOf(site.layout.mesh, own.cells, count)) {
      parcels.push({...parcel, legs: site.graph.legsFrom(parcel.at)});
      yield;
    }
    return {...own, parcels};
  });
}
