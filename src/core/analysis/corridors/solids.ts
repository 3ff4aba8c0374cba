import type {Region} from '../../geometry/clip';
import {linkRings} from '../../geometry/closest';
import type {Piece} from '../../geometry/coverage';
import {boxWithin} from '../../geometry/boxWithin';
import type {Point} from '../../geometry/frame';
import {itemsNear, nearby} from '../../geometry/nearby';
import {boxOf, ringsContain, type Box} from '../../geometry/planar';
import {
  lineBetween,
  stretchesLeft,
  type Stretch,
} from '../../geometry/stations';
import {stationsOf} from '../../geometry/vectors';
import {createMemo} from '../../memo';
import {structureTraits} from '../../objects/structure';
import type {Corridor, Exit, Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import {closedAs, isOpenIn} from '../evacuation/placing';
import {cutAtGates, gateAt, stretchesOpened, type Gate} from '../ground/gates';
import type {Area} from '../ground/area';
import {barrierFor, obstaclesOf} from '../ground/obstacles';
import type {SiteShapes, Strip} from '../ground/shapes';
import type {Blocker} from './figures';

/** Something in a corridor's way. One that an edit left alone is the same object. */
export type Solid = {
  blocker: Blocker;
  box: Box;
  /** Convex pieces of a barrier, or else the rings of an area. */
  pieces: Piece[];
  isBarrier: boolean;
  /** Of a barrier: its line between its open gates, and the ground that they open. */
  lines: Point[][];
  opened: Region;
};

/** An exit that is open to those who use the corridor. */
export type OpenExit = {exit: Exit; at: Point; gate: Gate | null};

/** What one kind of corridor meets. */
export type Surroundings = {
  solids: Solid[];
  openExits: OpenExit[];
  /** Structures that do not stop it. */
  closedGround: Area[];
};

const TOUCHING_M = 1e-6;

const piecesOf = (rings: Region): Piece[] =>
  rings.map(ring => ({ring, box: boxOf(ring)}));

function linesLeft(line: Point[], stretches: Stretch[]): Point[][] {
  if (stretches.length === 0) return [line];
  const stations = stationsOf(line);
  return stretchesLeft(stations.at(-1)!, stretches).map(stretch =>
    lineBetween(line, stations, stretch),
  );
}

const known = createMemo<Solid>();

function barrierSolid(
  strip: Strip,
  blocker: Blocker,
  stretches: Stretch[] = [],
): Solid {
  return known.get([strip, blocker.id, ...stretches.flat()], () => {
    const {standing, opened} = cutAtGates(strip, stretches);
    return {
      blocker,
      box: strip.box,
      pieces: stretches.length > 0 ? piecesOf(standing) : strip.pieces,
      isBarrier: true,
      lines: linesLeft(strip.line, stretches),
      opened,
    };
  });
}

const areaSolid = (area: Area, blocker: Blocker): Solid =>
  known.get([area, blocker.id], () => ({
    blocker,
    box: area.box,
    pieces: piecesOf(area.rings),
    isBarrier: false,
    lines: [],
    opened: [],
  }));

function areasOf(
  plan: Plan,
  shapes: SiteShapes,
  kind: Corridor['kind'],
): Omit<Surroundings, 'openExits'> {
  const obstacles = obstaclesOf(shapes);
  const closedGround: Area[] = [];
  const solids = plan.zones
    .filter(({type}) => type === 'stage')
    .map(({id}, i) => areaSolid(obstacles.stages[i]!, {list: 'zones', id}));
  obstacles.solids.forEach((area, i) => {
    const structure = plan.structures[i];
    if (!structure) {
      const holed = nearby(shapes.zones, area.box).filter(
        zone => shapes.zones[zone]!.rings.length > 1,
      );
      const zone =
        holed.find(zone => boxWithin(area.box, shapes.zones[zone]!.box)) ??
        holed[0]!;
      solids.push(areaSolid(area, {list: 'zones', id: plan.zones[zone]!.id}));
    } else if (kind === 'ems' && !structureTraits(structure).narrowsEms) {
      closedGround.push(area);
    } else {
      solids.push(areaSolid(area, {list: 'structures', id: structure.id}));
    }
  });
  return {solids, closedGround};
}

const shutGaps = createMemo<Strip[]>();

/** A vehicle gate is no way out for the crowd, so only EMS passes it. */
export function* surroundingsOf(
  plan: Plan,
  shapes: SiteShapes,
  scenario: Scenario,
  kind: Corridor['kind'],
): Steps<Surroundings> {
  const obstacles = obstaclesOf(shapes);
  const owners = new Map<Strip, Blocker>(
    shapes.barriers.map(strip => [
      barrierFor(strip),
      {list: 'barriers', id: strip.id},
    ]),
  );
  const open: Omit<OpenExit, 'gate'>[] = [];
  for (const exit of plan.exits) {
    const {id, point, widthM} = exit;
    const at = shapes.frame.toPoint(point.coordinates);
    if (
      isOpenIn(exit, scenario) &&
      (kind === 'ems' || exit.use !== 'vehicles')
    ) {
      open.push({exit, at});
      continue;
    }
    const shut = shutGaps.get([obstacles, point, widthM], () =>
      closedAs(obstacles, {at, widthM}),
    );
    for (const strip of shut) owners.set(strip, {list: 'exits', id});
    yield;
  }

  const barriers = [...owners.keys()];
  const openExits: OpenExit[] = [];
  for (const {exit, at} of open) {
    openExits.push({exit, at, gate: gateAt(barriers, at, exit.widthM)});
    yield;
  }
  const stretches = stretchesOpened(openExits.flatMap(({gate}) => gate ?? []));
  const {solids, closedGround} = areasOf(plan, shapes, kind);
  for (const [strip, blocker] of owners) {
    if (solids.length % 256 === 0) yield;
    solids.push(barrierSolid(strip, blocker, stretches.get(strip)));
  }
  return {solids, openExits, closedGround};
}

/** Whether a segment touches these rings, or lies within them. */
export const meets = (rings: Region, a: Point, b: Point): boolean =>
  ringsContain(rings, a) ||
  rings.some(ring => linkRings(ring, [a, b]).length < TOUCHING_M);

export const ringsOf = (pieces: Piece[]): Region =>
  pieces.map(({ring}) => ring);

/** One of the solids that a segment meets. */
export function solidOn(
  solids: Solid[],
  a: Point,
  b: Point,
): Solid | undefined {
  const box = boxOf([a, b]);
  return itemsNear(solids, box).find(({pieces, isBarrier}) =>
    isBarrier
      ? itemsNear(pieces, box).some(({ring}) => meets([ring], a, b))
      : meets(ringsOf(pieces), a, b),
  );
}
