import type {Frame} from '../../geometry/frame';
import {distinct, groupBy, indexesOf} from '../../lists';
import {createLastMemo} from '../../memo';
import {corridorPath} from '../../objects/corridorPath';
import type {Corridor, Plan, Scenario} from '../../plan/records';
import type {Steps} from '../../steps';
import {obstaclesOf} from '../ground/obstacles';
import type {SiteShapes, Strip} from '../ground/shapes';
import {OUTSIDE} from '../paths/rooms';
import {roundDecimal} from '../rounding';
import {clearWidthOf, type ClearWidth} from './clearWidth';
import {crowdGround} from './crowdGround';
import {deadEndsOf} from './deadEnds';
import type {CorridorFigures} from './figures';
import {networkOf} from './junctions';
import {passesThrough} from './sharedExits';
import {surroundingsOf, type Surroundings} from './solids';
import {vehicleGround, type VehicleGround} from './vehicleGround';
import {createBreakFinder, roomOf} from './wayIn';

export type Access = {
  corridors: CorridorFigures[];
  /** The EMS corridors that pass, and what they meet. Null if none does. */
  ems: (Surroundings & {lanes: Strip[]}) | null;
};

/** By a corridor's minimum width. */
type Grounds = Map<number, VehicleGround>;

/** All that a corridor's own strip tells. */
function ownFigures(
  corridor: Corridor,
  {narrowest, crossings}: ClearWidth,
  {standard}: Plan,
  {toPosition}: Frame,
): CorridorFigures {
  const {id, widthM, minWidthM} = corridor;
  const {tightBends} = corridorPath(corridor, standard);
  const clearWidthM = roundDecimal(narrowest.widthM, 2);
  const at = clearWidthM < roundDecimal(widthM, 2) ? narrowest.at : null;
  const tooNarrow = widthM < minWidthM;
  const obstructed = at !== null && clearWidthM < minWidthM;
  return {
    id,
    clearWidthM,
    narrowestAt: at && toPosition(at),
    narrowedBy: at && narrowest.by,
    crossings: crossings.map(one => ({...one, at: toPosition(one.at)})),
    tooNarrow,
    obstructed,
    tightBends,
    brokenWay: null,
    deadEnds: [],
    sharedExitIds: [],
    passes:
      !tooNarrow && !obstructed && crossings.length + tightBends.length === 0,
  };
}

/** Fails each of these corridors that no vehicle can get to. */
function* markWaysIn(
  lanes: {strip: Strip; figures: CorridorFigures}[],
  ground: VehicleGround,
  {solids}: Surroundings,
  frame: Frame,
): Steps<void> {
  const breakOf = createBreakFinder(ground, solids, frame);
  const cutOff = [];
  for (const lane of lanes) {
    const room = yield* roomOf(ground, lane.strip);
    const {tooNarrow, obstructed} = lane.figures;
    // Where the disc fits nowhere for want of width, that is the one cause.
    if (room === OUTSIDE || (room === null && (tooNarrow || obstructed)))
      continue;
    cutOff.push({...lane, room});
  }
  for (const group of groupBy(cutOff, lane => lane.room ?? lane).values()) {
    const brokenWay = yield* breakOf(
      group[0]!.room,
      group.map(({strip}) => strip),
    );
    for (const {figures} of group)
      Object.assign(figures, {brokenWay, passes: false});
  }
}

/** Keeps its work until an edit changes what it was made from. */
export function createCorridorAnalyser(): (
  plan: Plan,
  shapes: SiteShapes,
  scenario: Scenario,
) => Steps<Access> {
  const lastAccess = createLastMemo<Access>();
  const lastGrounds = createLastMemo<Grounds>();

  function* groundsFor(
    widthsM: number[],
    shapes: SiteShapes,
    around: Surroundings,
  ): Steps<Grounds> {
    const crowds = yield* crowdGround(shapes, around);
    const keys = [...widthsM, ...around.solids, ...crowds];
    return yield* lastGrounds(keys, function* () {
      const grounds: Grounds = new Map();
      for (const widthM of widthsM) {
        grounds.set(
          widthM,
          yield* vehicleGround(around.solids, crowds, widthM),
        );
      }
      return grounds;
    });
  }

  function* access(
    plan: Plan,
    shapes: SiteShapes,
    scenario: Scenario,
  ): Steps<Access> {
    const {frame} = shapes;
    const corridors = new Array<CorridorFigures>(plan.corridors.length);
    const byKind = groupBy(
      indexesOf(corridors.fill(null!)),
      i => plan.corridors[i]!.kind,
    );
    let around: Surroundings | undefined;
    for (const [kind, members] of byKind) {
      const own = yield* surroundingsOf(plan, shapes, scenario, kind);
      if (kind === 'ems') around = own;
      for (const i of members) {
        const clear = clearWidthOf(shapes.corridors[i]!, own.solids);
        corridors[i] = ownFigures(plan.corridors[i]!, clear, plan, frame);
        yield;
      }
    }
    if (!around) return {corridors, ems: null};

    const lanes = byKind.get('ems')!.map(i => ({
      strip: shapes.corridors[i]!,
      figures: corridors[i]!,
      widthM: plan.corridors[i]!.minWidthM,
    }));
    const widthsM = distinct(lanes.map(({widthM}) => widthM));
    const grounds = yield* groundsFor(widthsM, shapes, around);
    for (const [widthM, alike] of groupBy(lanes, ({widthM}) => widthM)) {
      yield* markWaysIn(alike, grounds.get(widthM)!, around, frame);
    }

    const forPublic = around.openExits.filter(
      ({exit}) => exit.use !== 'vehicles',
    );
    for (const {strip, figures} of lanes) {
      figures.sharedExitIds = forPublic
        .filter(exit => passesThrough(strip, exit, obstaclesOf(shapes)))
        .map(({exit}) => exit.id);
      yield;
    }

    const sound = lanes.filter(({figures}) => figures.passes);
    const strips = sound.map(({strip}) => strip);
    const {turnRadiusM} = plan.standard;
    const network = networkOf(strips, turnRadiusM);
    for (const [i, {figures, widthM}] of sound.entries()) {
      const ground = grounds.get(widthM)!;
      const ends = yield* deadEndsOf(
        network.lanes[i]!,
        network,
        ground,
        turnRadiusM,
      );
      figures.deadEnds = ends.map(end => ({
        ...end,
        at: frame.toPosition(end.at),
      }));
    }
    return {
      corridors,
      ems: sound.length > 0 ? {...around, lanes: strips} : null,
    };
  }

  return (plan, shapes, scenario) => {
    const {corridors, structures, exits, standard} = plan;
    const keys = [shapes, corridors, structures, exits, standard.turnRadiusM];
    return lastAccess([...keys, ...scenario.disabledExitIds], () =>
      access(plan, shapes, scenario),
    );
  };
}
