import {defineMessages} from '@formatjs/intl';

import {intersection, regionArea, type Region} from '../geometry/clip';
import {linkRings} from '../geometry/closest';
import {frameAt, RADIANS, type Point} from '../geometry/frame';
import {boxesMeet, itemsNear} from '../geometry/nearby';
import {between, boxOf, distance, turn, type Box} from '../geometry/planar';
import {atStation, footOn} from '../geometry/stations';
import {
  bearing,
  dot,
  heading,
  least,
  leftOf,
  ORIGIN,
  stationsOf,
  step,
} from '../geometry/vectors';
import {zoneRings} from '../geometry/zoneRings';
import {
  areaOfShape,
  coverOf,
  halfWidthOf,
  type Footprint,
} from '../objects/footprint';
import {kindOf} from '../objects/registry';
import {findRecord} from '../plan/edits';
import {PlanProblem} from '../plan/problem';
import type {ObjectRef, Plan, Position} from '../plan/records';
import {copyObjects, withFences, type Placing} from './copies';
import {nearestPlace, outlinesNear} from './nearby';
import {centreOf, isZone, type AreaObject} from './objects';
import {edgesOf, toCoordinates, type Path} from './paths';
import {carryObject, turnPoint} from './transform';

const m = defineMessages({
  count: {
    id: 'repeat.countRule',
    defaultMessage: 'Copies must be a whole number from 1 to {most, number}',
  },
  spacing: {
    id: 'repeat.spacingRule',
    defaultMessage: 'Spacing must be 0 or more',
  },
  noRoom: {
    id: 'repeat.noRoom',
    defaultMessage:
      '{fit, plural, =0 {No copy fits} one {Only one copy fits} other {Only # copies fit}} there at this spacing',
  },
});

/** What copies are laid along, from its start. */
export type Guide = {
  line: Position[];
  /** Of a fence or a corridor, which the copies stand clear of. */
  halfWidthM: number;
  /** A drawn line gives only a start and a direction; an edge has an end. */
  isDrawn: boolean;
};

export type RowSettings = {
  /** Null for as many as fit. */
  count: number | null;
  /** The clear distance from one copy to the next. */
  spacingM: number;
  /** How often the user has asked for the next side, or another quarter turn. */
  sideSteps: number;
  quarterTurns: number;
};

export type Row = {plan: Plan; refs: ObjectRef[]; count: number};

const MOST_COPIES = 500;
/** A gentler turn does not end an edge, so a curve is one edge. */
const CORNER_DEGREES = 25;
/** An original with less than this between it and the guide is part of the row. */
const IN_ROW_M = 2;
/** Less overlap than this, as a share of a copy, is two shapes that touch. */
const TOUCHING_SHARE = 0.002;
/** Lets a row that fits exactly fit. */
const SLACK_M = 0.005;

export const checkCount = (count: number): PlanProblem | null =>
  Number.isInteger(count) && count >= 1 && count <= MOST_COPIES
    ? null
    : new PlanProblem(m.count, {most: MOST_COPIES});

export const checkSpacing = (metres: number): PlanProblem | null =>
  metres >= 0 ? null : new PlanProblem(m.spacing);

/** The run of a path round this edge, as far as a sharp corner each way. */
function runAround(path: Path<Point>, index: number): Point[] {
  const edges = edgesOf(path);
  const edgeAt = (i: number): [Point, Point] | undefined =>
    edges[path.closed ? (i + edges.length) % edges.length : i];
  const goesOn = (i: number): boolean => {
    const [one, next] = [edgeAt(i), edgeAt(i + 1)];
    if (!one || !next) return false;
    const cos = dot(heading(...one), heading(...next));
    return cos > Math.cos(CORNER_DEGREES * RADIANS);
  };
  let [first, last] = [index, index];
  while (last - first + 1 < edges.length && goesOn(last)) last++;
  while (last - first + 1 < edges.length && goesOn(first - 1)) first--;
  const run = [edgeAt(first)![0]];
  for (let i = first; i <= last; i++) run.push(edgeAt(i)![1]);
  return run;
}

/** The edge under a finger, starting from its end nearer to the original. */
export function edgeGuide(
  plan: Plan,
  original: AreaObject,
  at: Position,
  reachM: number,
): Guide | null {
  const frame = frameAt(at);
  const lists = ['zones', 'structures', 'barriers', 'corridors'] as const;
  const near = outlinesNear(plan, lists, frame, reachM)
    .filter(({ref}) => ref.id !== original.id)
    .flatMap(({ref, object, paths}) => {
      const halfWidthM = halfWidthOf(kindOf(ref.list).footprint(object));
      return paths.map(path => {
        const awayM = nearestPlace({paths: [path]}).awayM - halfWidthM;
        // Stalls that already line a street should not hide its edge.
        const costM = ref.list === 'structures' ? awayM + reachM / 2 : awayM;
        return {path, halfWidthM, awayM, costM};
      });
    })
    .filter(({awayM}) => awayM <= reachM);
  const hit = least(near, ({costM}) => costM);
  if (!hit) return null;
  const run = runAround(
    hit.path,
    footOn(toCoordinates(hit.path), ORIGIN).leg - 1,
  );
  const centre = frame.toPoint(centreOf(original));
  if (distance(centre, run.at(-1)!) < distance(centre, run[0]!)) run.reverse();
  const {halfWidthM} = hit;
  return {line: run.map(frame.toPosition), halfWidthM, isDrawn: false};
}

const turned = (rings: Region, degrees: number): Region =>
  rings.map(ring => ring.map(point => turnPoint(point, degrees)));

/**
 * The bearing of the original that is to lie along the guide: that of its longest
 * side, or, if it already stands in the row, the nearest that is square to that.
 */
function frontBearing(outline: Point[], rowBearing: number | null): number {
  const longest = least(
    edgesOf({corners: outline, closed: true}),
    edge => -distance(...edge),
  )!;
  const own = bearing(heading(...longest));
  if (rowBearing === null) return own;
  return own + 90 * Math.round((rowBearing - own) / 90);
}

/** How the original is set against the guide, in a frame at its centre. */
type Layout = {
  /** The bearing of the original that lies along the guide. */
  front: number;
  /** A copy's extent, with x along the guide and y to its left. */
  box: Box;
  /** Of the copies' centres, to the left of the guide. */
  offM: number;
  /** How far along the guide the first place is. */
  firstM: number;
};

function layoutOf(
  rings: Region,
  line: Point[],
  {halfWidthM, isDrawn}: Guide,
  {sideSteps, quarterTurns}: RowSettings,
): Layout {
  // Where the original stands, seen from the guide.
  const foot = footOn(line, ORIGIN);
  const [a, b] = [line[foot.leg - 1]!, line[foot.leg]!];
  const ownM = stationsOf(line)[foot.leg - 1]! - dot(a, heading(a, b));
  const ownOffM = turn(a, b, ORIGIN) / distance(a, b);
  const rowBearing = bearing(heading(a, b));
  const seen = boxOf(turned(rings, 90 - rowBearing)[0]!);
  const isInRow =
    foot.offM <= (seen.maxY - seen.minY) / 2 + halfWidthM + IN_ROW_M;

  const front =
    frontBearing(rings[0]!, isInRow ? rowBearing : null) - 90 * quarterTurns;
  const box = boxOf(turned(rings, 90 - front)[0]!);

  // Beside an edge, on the original's side; on a drawn line; or level with the original.
  const [left, right] = [halfWidthM - box.minY, -halfWidthM - box.maxY];
  const sides = ownOffM < 0 ? [right, left] : [left, right];
  if (isDrawn) sides.unshift(isInRow ? ownOffM : 0);
  else if (isInRow && Math.abs(ownOffM) > Math.abs(sides[0]!))
    sides[0] = ownOffM;
  const offM = sides[sideSteps % sides.length]!;
  return {front, box, offM, firstM: isInRow ? ownM : -box.minX};
}

type Covered = {rings: Region; box: Box};
type Place = Covered & {centre: Point; degrees: number};

const covered = (rings: Region): Covered => ({rings, box: boxOf(rings[0]!)});

const overlapM2 = (a: Covered, b: Covered): number =>
  boxesMeet(a.box, b.box) ? regionArea(intersection(a.rings, b.rings)) : 0;

/** Each place along the guide: onward from the first, and then back from it. */
function* placesAlong(
  rings: Region,
  line: Point[],
  {front, box, offM, firstM}: Layout,
  spacingM: number,
  runsOn: boolean,
): Generator<Place> {
  const stations = stationsOf(line);
  const widthM = box.maxX - box.minX;
  const touchingM2 = TOUCHING_SHARE * regionArea(rings);

  function placeAt(stationM: number): Place {
    const from = atStation(line, stations, stationM + box.minX).at;
    const to = atStation(line, stations, stationM + box.maxX).at;
    const along = heading(from, to);
    const onLine = between(from, to, -box.minX / widthM);
    const centre = step(onLine, leftOf(along), offM);
    const degrees = bearing(along) - front;
    const moved = turned(rings, degrees).map(ring =>
      ring.map(point => step(point, centre, 1)),
    );
    return {...covered(moved), centre, degrees};
  }

  /** On the inside of a curve, copies come closer than their step along it. */
  function nextStation(fromM: number, way: number): number {
    const last = placeAt(fromM);
    function isClear(stepM: number): boolean {
      const next = placeAt(fromM + way * stepM);
      const apartM = linkRings(last.rings[0]!, next.rings[0]!).length;
      return (
        apartM >= spacingM - SLACK_M && overlapM2(last, next) <= touchingM2 / 2
      );
    }
    let short = widthM + spacingM;
    if (line.length === 2 || isClear(short)) return fromM + way * short;
    let long = 3 * short;
    while (long - short > SLACK_M) {
      const middle = (short + long) / 2;
      if (isClear(middle)) long = middle;
      else short = middle;
    }
    return fromM + way * long;
  }

  const leastM = -box.minX - SLACK_M;
  const mostM = runsOn ? Infinity : stations.at(-1)! - box.maxX + SLACK_M;
  for (const way of [1, -1]) {
    let stationM = way > 0 ? firstM : nextStation(firstM, way);
    for (let i = 0; i < 2 * MOST_COPIES; i++) {
      if (way > 0 ? stationM > mostM : stationM < leastM) break;
      if (stationM >= leastM && stationM <= mostM) yield placeAt(stationM);
      stationM = nextStation(stationM, way);
    }
  }
}

/**
 * What no copy may stand on: a structure, a stage, and for a zone, another of
 * about its size. A structure also leaves exits, gaps and corridors free.
 */
function groundTaken(plan: Plan, original: AreaObject): Footprint[] {
  const largestM2 = isZone(original) ? 2 * areaOfShape(original) : 0;
  const zones = plan.zones.filter(
    zone => zone.type === 'stage' || areaOfShape(zone) < largestM2,
  );
  const areas = [...plan.structures, ...zones].map((shape): Footprint => ({
    form: 'area',
    shape,
  }));
  if (isZone(original)) return areas;
  const openings = [
    ...plan.exits.map(({point, widthM}) => ({at: point.coordinates, widthM})),
    ...plan.barriers.flatMap(({gaps = []}) => gaps),
  ];
  return [
    ...areas,
    ...openings.map(({at, widthM}): Footprint => ({form: 'disc', at, widthM})),
    ...plan.corridors.map(one =>
      kindOf('corridors').footprint(one, plan.standard),
    ),
  ];
}

/** The plan with a row of copies. @throws PlanProblem when they do not fit. */
export function layRow(
  plan: Plan,
  source: ObjectRef,
  guide: Guide,
  settings: RowSettings,
): Row {
  const {count, spacingM} = settings;
  const original = findRecord(plan, source.list, source.id) as AreaObject;
  const frame = frameAt(centreOf(original));
  const rings = zoneRings(original, frame);
  const areaM2 = regionArea(rings);
  const line = guide.line.map(frame.toPoint);
  const layout = layoutOf(rings, line, guide, settings);
  const runsOn = guide.isDrawn && count !== null;

  const taken = groundTaken(plan, original)
    .flatMap(footprint => coverOf(footprint).polygons)
    .map(coordinates => {
      const geometry = {type: 'Polygon', coordinates} as const;
      return covered(zoneRings({shape: 'polygon', geometry}, frame));
    });

  const places: Place[] = [];
  for (const place of placesAlong(rings, line, layout, spacingM, runsOn)) {
    const isOn = (other: Covered): boolean =>
      overlapM2(place, other) > TOUCHING_SHARE * areaM2;
    if (itemsNear(taken, place.box).some(isOn) || places.some(isOn)) continue;
    if (places.push(place) === (count ?? MOST_COPIES)) break;
  }
  if (places.length < (count ?? 1)) {
    throw new PlanProblem(m.noRoom, {fit: places.length});
  }

  const placings = places.map(({centre, degrees}): Placing => {
    const to = frame.toPosition(centre);
    return object => carryObject(object, frame.origin, to, degrees);
  });
  const copies = copyObjects(plan, withFences(plan, [source]), placings);
  return {...copies, count: places.length};
}
