import type {Region} from '../../geometry/clip';
import type {Point} from '../../geometry/frame';
import {boxesMeet, nearby} from '../../geometry/nearby';
import {boxOf, centreOfMass, distance} from '../../geometry/planar';
import {createLastMemo, createMemo} from '../../memo';
import type {Exit, Plan} from '../../plan/records';
import type {Steps} from '../../steps';
import {
  piecesNear,
  smallerZonesNear,
  type SiteShapes,
  type Strip,
} from '../siteShapes';
import {linesDestination} from './emsLines';
import {placeExit, type ExitPlace} from './exitPlace';
import {choiceOf} from './choice';
import {createField, type Field} from './field';
import {MAX_GAP_M} from './gaps';
import {barriersGatedAt} from './gates';
import {groundStanding} from './groundStanding';
import {layOut, obstaclesOf, type Layout} from './layout';
import {ownGround, type OwnGround} from './ownGround';
import {stageStanding} from './stageStanding';
import type {Standing} from './standing';
import {leadsOut, walkMap, type WalkMap} from './walkMap';
import {tidyLength, zoneWalks, type ZoneWalks} from './zoneWalks';

/** The walks of a site with one set of exits open. Exits and zones go by index. */
export type Survey = {
  map: WalkMap;
  places: ExitPlace[];
  isOpen: boolean[];
  /** Open, and leading out. */
  isUsable: boolean[];
  /** By zone: the open exits linked to it. */
  linked: number[][];
  walksOf: (zone: number, exits?: number[]) => Steps<ZoneWalks>;
  emsReachOf: (zone: number, corridors: Strip[]) => Steps<number | null>;
};

export type Surveyor = {
  survey: (plan: Plan, shapes: SiteShapes, isOpen: boolean[]) => Steps<Survey>;
};

function linkedExits({zones, exits}: Plan, isOpen: boolean[]): number[][] {
  const byId = new Map(zones.map(({id}): [string, number[]] => [id, []]));
  exits.forEach(({zoneIds}, exit) => {
    if (!isOpen[exit]) return;
    for (let i = 0; i < zoneIds.length; i++) {
      const own = byId.get(zoneIds[i]!)!;
      if (own[own.length - 1] !== exit) own.push(exit);
    }
  });
  return Array.from(byId.values());
}

function spreadOf(rings: Region): [centroid: Point, extentM: number] {
  const centroid = centreOfMass(rings);
  return [
    centroid,
    rings[0]!.reduce(
      (most, point) => Math.max(most, distance(point, centroid)),
      0,
    ),
  ];
}

/** Each result is kept under what it was worked out from, so an edit redoes only its own. */
export function createSurveyor(): Surveyor {
  const lastLayout = createLastMemo<Layout>();
  const openMaps = createMemo<WalkMap>();
  const places = createMemo<ExitPlace>();
  const grounds = createMemo<OwnGround>();
  const standings = createMemo<Standing>();
  const walks = createMemo<ZoneWalks>();
  const emsFields = createMemo<Field>();
  const emsReaches = createMemo<number | null>();

  function layoutOf(plan: Plan, shapes: SiteShapes): Steps<Layout> {
    const obstacles = obstaclesOf(plan, shapes);
    const {barriers, stages} = obstacles;
    // A gate is in its barrier, and not in the passage beside that.
    const between = plan.exits.flatMap(({point}) => {
      const at = shapes.frame.toPoint(point.coordinates);
      const box = boxOf([at], MAX_GAP_M / 2);
      const isNearWall =
        piecesNear(barriers, box).length + nearby(stages, box).length > 0;
      return isNearWall && barriersGatedAt(barriers, at).length === 0
        ? {point, at}
        : [];
    });
    const keys = [
      shapes.frame,
      ...barriers,
      ...stages,
      ...between.map(({point}) => point),
    ];
    return lastLayout(keys, () =>
      layOut(
        obstacles,
        between.map(({at}) => at),
      ),
    );
  }

  function* survey(
    plan: Plan,
    shapes: SiteShapes,
    isOpen: boolean[],
  ): Steps<Survey> {
    const layout = yield* layoutOf(plan, shapes);
    const placeOf = ({id, point}: Exit): ExitPlace =>
      places.get([layout, point, id], () =>
        placeExit(layout, shapes.frame.toPoint(point.coordinates)),
      );
    const exitPlaces = plan.exits.map(placeOf);
    const shutGaps = Array.from(
      new Set(exitPlaces.flatMap(({gaps}, i) => (isOpen[i] ? [] : gaps))),
    );
    const open = yield* openMaps.steps([layout], () => walkMap(layout));
    const map = open.withShut(shutGaps);
    const isUsable = exitPlaces.map(
      (place, i) => isOpen[i]! && leadsOut(map, place),
    );
    const linked = linkedExits(plan, isOpen);
    const ropes = shapes.barriers.filter(
      (_, i) => !plan.barriers[i]!.blocksFlow,
    );

    function standingFor(zone: number): Standing {
      const outline = shapes.zones[zone]!;
      const {rings, box} = outline;
      if (plan.zones[zone]!.type === 'stage') {
        return standings.get([map, outline], () =>
          stageStanding(map, outline, ...spreadOf(rings)),
        );
      }
      const taken = smallerZonesNear(shapes, zone)
        .flatMap(other => shapes.zones[other]!.rings)
        .concat(piecesNear(ropes, box).map(({ring}) => ring));
      const shut = shutGaps.filter(({a, b}) => boxesMeet(box, boxOf([a, b])));
      const ground = grounds.get([layout, outline, ...taken, ...shut], () =>
        ownGround(layout, outline, taken, shut),
      );
      return standings.get([map, ground], () =>
        groundStanding(map, ground, ...spreadOf(rings)),
      );
    }
    const known: Standing[] = [];
    const standingOf = (zone: number): Standing =>
      (known[zone] ??= standingFor(zone));

    return {
      map,
      places: exitPlaces,
      isOpen,
      isUsable,
      linked,
      walksOf(zone, exits = linked[zone]!) {
        const standing = standingOf(zone);
        const own = exits.filter(i => isUsable[i]).map(i => exitPlaces[i]!);
        return walks.steps([standing, ...own], () =>
          zoneWalks(map, standing, own),
        );
      },
      emsReachOf(zone, corridors) {
        const field = emsFields.get([map, ...corridors], () => {
          const lines = corridors.map(({line}) => line);
          return createField(
            map.graph,
            linesDestination(layout.mesh, map.graph, lines),
          );
        });
        const standing = standingOf(zone);
        return emsReaches.steps([standing, field], function* () {
          const far = yield* standing.farthestFrom(
            standing.enclaves,
            choiceOf([field], standing.centroid),
          );
          return far && tidyLength(far.lengthM);
        });
      },
    };
  }

  return {survey};
}
