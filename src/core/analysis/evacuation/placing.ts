import type {Frame, Point} from '../../geometry/frame';
import type {Exit, Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import {gateAt, type Gate} from '../ground/gates';
import type {Obstacles} from '../ground/obstacles';
import {offWalls} from '../ground/offWalls';
import type {Strip} from '../ground/shapes';
import {crossingFinder, type CrossingFinder} from '../paths/crossings';
import {freeDoors, gateDoors} from '../paths/doors';
import {
  layOut,
  type Fineness,
  type FreeExit,
  type Layout,
} from '../paths/layout';
import {barriersShutBy} from '../paths/shutGaps';
import type {Place} from './exits';

/** The ground, and the exits as they stand on it. */
export type Placing = {
  layout: Layout;
  crossings: CrossingFinder;
  /** By exit; null for one that is closed or not for the public. */
  places: (Place | null)[];
  /** By exit, open or not. */
  gates: (Gate | null)[];
};

export type Placed = {at: Point; widthM: number; isOpen: boolean};

export const isOpenIn = ({id, enabled}: Exit, scenario: Scenario): boolean =>
  enabled && !scenario.disabledExitIds.includes(id);

/** The barriers that closing an exit adds. A closed gate leaves its own barrier whole. */
export function closedAs(drawn: Obstacles, {at, widthM}: FreeExit): Strip[] {
  if (gateAt(drawn.barriers, at, widthM)) return [];
  return barriersShutBy(drawn, {at: offWalls(drawn, at), widthM});
}

/** The obstacles, with the gaps shut that closed exits stand in. */
function* withGapsShut(drawn: Obstacles, placed: Placed[]): Steps<Obstacles> {
  const shut: Strip[] = [];
  for (const exit of placed) {
    if (exit.isOpen) continue;
    shut.push(...closedAs(drawn, exit));
    yield;
  }
  return shut.length > 0
    ? {...drawn, barriers: drawn.barriers.concat(shut)}
    : drawn;
}

export const placedExits = (
  {exits}: Plan,
  {toPoint}: Frame,
  scenario: Scenario,
): Placed[] =>
  exits.map(exit => ({
    at: toPoint(exit.point.coordinates),
    widthM: exit.widthM,
    isOpen: isOpenIn(exit, scenario) && exit.use !== 'vehicles',
  }));

export function* placingOf(
  drawn: Obstacles,
  placed: Placed[],
  fineness: Fineness,
): Steps<Placing> {
  const obstacles = yield* withGapsShut(drawn, placed);
  const exits = [];
  for (const exit of placed) {
    const {barriers} = exit.isOpen ? obstacles : drawn;
    const gate = gateAt(barriers, exit.at, exit.widthM);
    exits.push({
      ...exit,
      gate,
      at: gate?.centre ?? offWalls(obstacles, exit.at),
    });
    yield;
  }
  const open = exits.filter(({isOpen}) => isOpen);
  const layout = yield* layOut(
    obstacles,
    {
      gates: open.flatMap(({gate}) => gate ?? []),
      others: open.filter(({gate}) => !gate),
    },
    fineness,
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
            at,
            gate,
            gaps: layout.gapsOf.get(exit) ?? [],
          }
        : null,
    );
    yield;
  }
  return {layout, crossings, places, gates: exits.map(({gate}) => gate)};
}
