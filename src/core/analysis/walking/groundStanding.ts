import type {Point} from '../../geometry/frame';
import {
  centreOfMass,
  distance,
  nearestOnSegment,
  ringsContain,
  turn,
} from '../../geometry/planar';
import type {Edge, Face} from '../mesh/mesh';
import {spotIn, type Spot} from '../mesh/search';
import {sees, type Shut} from '../mesh/sight';
import {farthest, type Bound, type Patch, type Probe} from './farthest';
import {shortestWalk, someWalkFrom, type Choice} from './choice';
import {isOnGround, type Cell, type OwnGround} from './ownGround';
import {radiusOf, type Radius} from './radius';
import {startAt, type Enclave, type Standing, type Start} from './standing';
import {viewFrom} from './view';
import type {WalkMap} from './walkMap';

const TIE_M = 0.01;
const MOST_TIES = 8;
const GRAZE_M = 1e-3;

/** The point itself if it is on these cells, or else the nearest that are. */
function nearestSpots(ground: OwnGround, cells: Cell[], point: Point): Spot[] {
  const home = cells.find(({rings}) => ringsContain(rings, point));
  if (home) return [spotIn(home.face, point)];
  const candidates = cells
    .flatMap(({face, rings}) =>
      rings.flatMap(ring =>
        ring.map((a, i) => {
          const at = nearestOnSegment(point, a, ring[(i + 1) % ring.length]!);
          return {face, at, offM: distance(point, at)};
        }),
      ),
    )
    .sort((a, b) => a.offM - b.offM);
  const spots: Spot[] = [];
  let limitM = Infinity;
  for (const {face, at, offM} of candidates) {
    if (offM > limitM || spots.length === MOST_TIES) break;
    const isNew = spots.every(spot => distance(spot, at) > offM + TIE_M);
    if (!isNew || !isOnGround(ground.rings, at)) continue;
    spots.push(spotIn(face, at));
    limitM = Math.min(limitM, offM + TIE_M);
  }
  return spots;
}

/** Whether the whole patch, and not just the spot in it, can see the target. */
function allSee(
  patch: Patch<Face>,
  spot: Spot,
  target: Point,
  shut: Shut,
): boolean {
  let left: Point = spot;
  let right: Point = spot;
  for (const ring of patch.rings) {
    for (let i = 0; i < ring.length; i++) {
      const point = ring[i]!;
      if (distance(point, target) < GRAZE_M) continue;
      if (turn(target, left, point) > 0) left = point;
      if (turn(target, right, point) < 0) right = point;
    }
  }
  const leftSlack = -GRAZE_M * distance(target, left);
  const rightSlack = GRAZE_M * distance(target, right);
  const fits = ({from, next}: Edge): boolean =>
    turn(target, left, from) >= leftSlack &&
    turn(target, right, next.from) <= rightSlack;
  return sees(spot, target, shut, fits);
}

/** First bounds for a cell, by way of its triangle's own corners. */
function cornerBounds(
  {graph}: WalkMap,
  choice: Choice,
  limitM: number,
): (face: Face) => Bound[] {
  const known = new Map<number, Bound>();
  return face => {
    const bounds: Bound[] = [];
    for (let i = 0, edge = face.edge; i < 3; i++, edge = edge.next) {
      const corner = graph.byEdge[edge.id];
      if (!corner) continue;
      let bound = known.get(corner.index);
      if (!bound) {
        const restM = someWalkFrom(corner, choice, limitM);
        known.set(corner.index, (bound = {at: corner.at, restM}));
      }
      if (bound.restM < Infinity) bounds.push(bound);
    }
    return bounds;
  };
}

function enclaveOf(region: number, cells: Cell[], starts: Start[]): Enclave {
  const byRoom = new Map<number, Enclave['stands'][number]>();
  for (const {
    face: {room},
    rings,
    areaM2,
  } of cells) {
    const stand = byRoom.get(room);
    if (stand) stand.areaM2 += areaM2;
    else byRoom.set(room, {rooms: [room], areaM2, at: rings[0]![0]!});
  }
  const stands = Array.from(byRoom.values());
  const areaM2 = stands.reduce((sum, stand) => sum + stand.areaM2, 0);
  const rings = cells.flatMap(cell => cell.rings);
  return {regions: [region], areaM2, stands, rings, starts};
}

/** People spread evenly over a zone's own ground. */
export function groundStanding(
  map: WalkMap,
  ground: OwnGround,
  centroid: Point,
  extentM: number,
): Standing {
  const {graph, regionOf} = map;
  const central = nearestSpots(ground, ground.cells, centroid);
  const byRegion = new Map<number, Cell[]>();
  if (central[0]) byRegion.set(regionOf[central[0].face.room]!, []);
  for (const cell of ground.cells) {
    const region = regionOf[cell.face.room]!;
    if (!byRegion.get(region)?.push(cell)) byRegion.set(region, [cell]);
  }
  const enclaves = Array.from(byRegion, ([region, cells]) => {
    let spots = central.filter(({face}) => regionOf[face.room] === region);
    if (spots.length === 0) {
      const centre = centreOfMass(cells.flatMap(({rings}) => rings));
      spots = nearestSpots(ground, cells, centre);
    }
    return enclaveOf(
      region,
      cells,
      spots.map(spot => startAt(graph, spot)),
    );
  });

  const farthestFrom: Standing['farthestFrom'] = (parts, choice) => {
    const travelM = parts[0]?.starts[0]?.walkTo(choice)?.lengthM ?? 0;
    const boundsOf = cornerBounds(map, choice, travelM + 2 * extentM);
    const patches = parts
      .flatMap(({regions}) => byRegion.get(regions[0]!)!)
      .map(({face, rings}) => ({rings, place: face, bounds: boundsOf(face)}));
    const probe: Probe<Face> = (patch, point, atMostM) => {
      const spot = spotIn(patch.place, point);
      const view = viewFrom(graph, spot);
      const walk =
        shortestWalk(view, choice, atMostM + 1) ?? shortestWalk(view, choice);
      if (!walk) return null;
      const bounds: Bound[] = [{at: point, restM: walk.lengthM}];
      if (allSee(patch, spot, walk.seen, graph.shut)) bounds.push(walk);
      return {lengthM: walk.lengthM, bounds};
    };
    return farthest(ground.rings, patches, probe);
  };
  const radii = new Map<Start, Radius>();
  const radiusFrom: Standing['radiusFrom'] = (start, shut) => {
    let radius = radii.get(start);
    if (!radius)
      radii.set(
        start,
        (radius = radiusOf(ground, start.at as Spot, graph.shut)),
      );
    const {lengthM, gaps} = radius;
    return shut.some(({index}) => gaps.has(index)) ? Infinity : lengthM;
  };
  return {enclaves, centroid, extentM, radiusFrom, farthestFrom};
}
