import {linkSegments} from '../../geometry/closest';
import type {Point} from '../../geometry/frame';
import {nearby} from '../../geometry/nearby';
import {
  between,
  boxOf,
  distance,
  nearestOnSegment,
} from '../../geometry/planar';
import type {Edge} from '../mesh/mesh';
import {edgesOf, freeFacesIn, type Spot} from '../mesh/search';
import type {ZoneOutline} from '../siteShapes';
import {farthest, type Bound} from './farthest';
import type {Choice} from './choice';
import {standingRoom} from './gates';
import {isOnGround} from './ownGround';
import {stagePockets} from './stagePockets';
import {startAt, type Enclave, type Standing, type Start} from './standing';
import type {WalkMap} from './walkMap';

/** About how many places round a stage are tried, besides its corners. */
const STEPS = 16;
const LEAST_STEP_M = 1;

const middleOf = ({from, next}: Edge): Point => between(from, next.from, 0.5);

/** The stretches of the stage's edge that no barrier covers. */
function openEdges({layout}: WalkMap, stage: ZoneOutline): Edge[] {
  return freeFacesIn(layout.mesh, boxOf(stage.rings[0]!, 0.01))
    .flatMap(edgesOf)
    .filter(edge => edge.wall && isOnGround(stage.rings, middleOf(edge)));
}

/** Spots along those edges that no barrier fences off from the centroid. */
function stepsOff(
  {layout}: WalkMap,
  stage: ZoneOutline,
  edges: Edge[],
  centroid: Point,
): Spot[] {
  const stepM = Math.max(
    LEAST_STEP_M,
    edges.reduce((sum, {from, next}) => sum + distance(from, next.from), 0) /
      STEPS,
  );
  const lines = nearby(layout.barriers, stage.box).map(
    i => layout.barriers[i]!.line,
  );
  const isFencedOff = (spot: Spot): boolean =>
    lines.some(line =>
      line.some(
        (to, i) =>
          i > 0 && linkSegments(line[i - 1]!, to, centroid, spot).length < 1e-6,
      ),
    );
  const spots: Spot[] = [];
  for (const edge of edges) {
    const {face, from, next} = edge;
    const count = Math.ceil(distance(from, next.from) / stepM);
    const points = Array.from({length: count + 1}, (_, i) =>
      between(from, next.from, i / count),
    );
    for (const point of [
      nearestOnSegment(centroid, from, next.from),
      ...points,
    ]) {
      const isNew = spots.every(
        spot =>
          spot.face.room !== face.room || distance(spot, point) > stepM / 2,
      );
      const spot = isNew && standingRoom(edge, point);
      if (spot && !isFencedOff(spot)) spots.push(spot);
    }
  }
  return spots;
}

/** People on a stage cross it, and step off wherever suits their walk. */
export function stageStanding(
  map: WalkMap,
  stage: ZoneOutline,
  centroid: Point,
  extentM: number,
): Standing {
  const edges = openEdges(map, stage);
  const spots = stepsOff(map, stage, edges, centroid);
  const pockets =
    spots.length > 0
      ? stagePockets(map.layout.barriers, stage, edges.map(middleOf))
      : [];
  const edge = spots.map(spot => startAt(map.graph, spot));
  const onwardFrom = (choice: Choice) =>
    edge.flatMap(({at, walkTo}) => {
      const route = walkTo(choice);
      return route ? [{at, restM: route.lengthM, route}] : [];
    });
  const lengthVia = (point: Point, {at, restM}: Bound): number =>
    distance(point, at) + restM;
  const bestVia = <Way extends Bound>(point: Point, ways: Way[]): Way =>
    ways.reduce((a, b) => (lengthVia(point, b) < lengthVia(point, a) ? b : a));

  const start: Start = {
    at: centroid,
    on: other =>
      stageStanding(other, stage, centroid, extentM).enclaves[0]!.starts[0]!,
    walkTo(choice) {
      const ways = onwardFrom(choice);
      if (ways.length === 0) return null;
      const way = bestVia(centroid, ways);
      return {
        lengthM: lengthVia(centroid, way),
        points: () => [centroid, ...way.route.points()],
      };
    },
  };
  const rooms = Array.from(new Set(spots.map(({face}) => face.room)));
  const enclave: Enclave = {
    regions: Array.from(new Set(rooms.map(room => map.regionOf[room]!))),
    areaM2: stage.grossM2,
    stands: [{rooms, areaM2: stage.grossM2, at: centroid}],
    rings: stage.rings,
    starts: [start],
  };
  return {
    enclaves: [enclave, ...pockets],
    centroid,
    extentM,
    radiusFrom: () => extentM,
    farthestFrom(_, choice) {
      const ways = onwardFrom(choice);
      const whole = {rings: stage.rings, place: null, bounds: []};
      return farthest(stage.rings, [whole], (__, point) => {
        if (ways.length === 0) return null;
        const way = bestVia(point, ways);
        return {lengthM: lengthVia(point, way), bounds: [way]};
      });
    },
  };
}
