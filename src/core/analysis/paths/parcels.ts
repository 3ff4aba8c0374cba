import {regionArea} from '../../geometry/clip';
import {sideOf} from '../../geometry/coverage';
import type {Point} from '../../geometry/frame';
import {boxOf, centreOfMass, distance, type Box} from '../../geometry/planar';
import {groupBy, sumOf} from '../../lists';
import type {Steps} from '../../steps';
import type {CrossingFinder} from './crossings';
import type {Layout} from './layout';
import {spotAt, spotIn, type Spot} from './locate';
import type {Mesh} from './mesh';
import {NO_AREA_M2, type Cell} from './ownGround';
import {BLOCKABLE_M} from './shortestLines';
import {sees} from './sight';

/** Some of a zone's ground, all in one room, whose people are taken to start from one spot. */
export type Parcel = {
  at: Spot;
  areaM2: number;
  /** Each with the length of a walk from its centre to `at`. */
  cells: (Cell & {centre: Point; awayM: number})[];
};

type Boxed = Cell & {box: Box};

const FEWEST_IN_ZONE = 6;
const FEWEST_ON_SITE = 150;
/** Parcels wider than this are cut again, until the zone has the site's number to itself. */
const WIDEST_M = 25;
/** A parcel is cut again when it is this many times longer than a square of its area. */
const LONGEST = 1.8;
/**
 * A parcel that lies across a wide cross-section puts up to half its people on the wrong
 * side. With no more ground than this to a metre of that line, they pass it in 0.2 min.
 */
const ASTRIDE_M2_PER_M = 16;

const boxed = (cell: Cell): Boxed => ({
  face: cell.face,
  rings: cell.rings,
  areaM2: cell.areaM2,
  box: boxOf(cell.rings.length === 1 ? cell.rings[0]! : cell.rings.flat()),
});

function boxRound(cells: Boxed[]): Box {
  const all = {...cells[0]!.box};
  for (let i = 1; i < cells.length; i++) {
    const {box} = cells[i]!;
    if (box.minX < all.minX) all.minX = box.minX;
    if (box.minY < all.minY) all.minY = box.minY;
    if (box.maxX > all.maxX) all.maxX = box.maxX;
    if (box.maxY > all.maxY) all.maxY = box.maxY;
  }
  return all;
}

/** The line across the middle of the box's longer side. The lower half is on its left. */
export function midline({minX, minY, maxX, maxY}: Box): [Point, Point] {
  const a = {x: (minX + maxX) / 2, y: (minY + maxY) / 2};
  const isWide = maxX - minX > maxY - minY;
  return [a, isWide ? {x: a.x, y: a.y + 1} : {x: a.x - 1, y: a.y}];
}

export function partLeftOf({face, rings}: Cell, a: Point, b: Point): Cell[] {
  const part = sideOf(rings, a, b);
  const areaM2 = regionArea(part);
  return areaM2 > NO_AREA_M2 ? [{face, rings: part, areaM2}] : [];
}

function halves(cells: Boxed[], box: Box): Boxed[][] {
  const [a, b] = midline(box);
  const isWide = a.x === b.x;
  const low: Boxed[] = [];
  const high: Boxed[] = [];
  for (let i = 0; i < cells.length; i++) {
    const cell = cells[i]!;
    if (isWide ? cell.box.maxX <= a.x : cell.box.maxY <= a.y) {
      low.push(cell);
    } else if (isWide ? cell.box.minX >= a.x : cell.box.minY >= a.y) {
      high.push(cell);
    } else {
      for (const part of partLeftOf(cell, a, b)) low.push(boxed(part));
      for (const part of partLeftOf(cell, b, a)) high.push(boxed(part));
    }
  }
  return [low, high].filter(half => half.length > 0);
}

/** Gathers a room's cells round the largest that sees them, so that no parcel spans a wall. */
function gather(mesh: Mesh, cells: Cell[]): Parcel[] {
  const parcels: Parcel[] = [];
  for (const {face, rings, areaM2} of cells.sort(
    (a, b) => b.areaM2 - a.areaM2,
  )) {
    const centre = centreOfMass(rings);
    let parcel = parcels.find(({at}) => sees(at, centre));
    if (!parcel) {
      parcels.push((parcel = {at: spotIn(face, centre), areaM2: 0, cells: []}));
    }
    const awayM = distance(centre, parcel.at);
    parcel.cells.push({face, rings, areaM2, centre, awayM});
    parcel.areaM2 += areaM2;
  }
  for (const parcel of parcels) {
    const {at, areaM2, cells: own} = parcel;
    if (own.length === 1) continue;
    const centre = {
      x: sumOf(own, cell => cell.centre.x * cell.areaM2) / areaM2,
      y: sumOf(own, cell => cell.centre.y * cell.areaM2) / areaM2,
    };
    const spot =
      sees(at, centre) && spotAt(mesh, centre, at.face.cover, at.face);
    if (!spot || spot.face.room !== at.face.room) continue;
    for (const cell of own) cell.awayM += distance(at, centre);
    parcel.at = spot;
  }
  return parcels;
}

/** Whether so much ground is too much to lie across the wide cross-sections in its box. */
function isAstride(
  {sections}: Layout,
  crossings: CrossingFinder,
  {minX, minY, maxX, maxY}: Box,
  areaM2: number,
): boolean {
  if (areaM2 <= ASTRIDE_M2_PER_M * BLOCKABLE_M) return false;
  return [
    ...crossings({x: minX, y: minY}, {x: maxX, y: maxY}),
    ...crossings({x: minX, y: maxY}, {x: maxX, y: minY}),
  ].some(section => {
    const {widthM, endsOnGate} = sections[section]!;
    return (
      !endsOnGate && widthM >= BLOCKABLE_M && areaM2 > ASTRIDE_M2_PER_M * widthM
    );
  });
}

/** Halves a zone's ground in each room again and again, and makes parcels of each small part. */
export function* parcelsOf(
  layout: Layout,
  crossings: CrossingFinder,
  cells: Cell[],
  zonesOnSite: number,
): Steps<Parcel[]> {
  const zoneM2 = sumOf(cells, ({areaM2}) => areaM2);
  const largestM2 = Math.min(
    zoneM2 / Math.max(FEWEST_IN_ZONE, FEWEST_ON_SITE / zonesOnSite),
    Math.max(WIDEST_M ** 2, zoneM2 / FEWEST_ON_SITE),
  );
  const longestM = LONGEST * Math.sqrt(largestM2);
  const parcels: Parcel[] = [];
  const pending = [
    ...groupBy(cells.map(boxed), ({face}) => face.room).values(),
  ];
  while (pending.length > 0) {
    const part = pending.pop()!;
    const box = boxRound(part);
    const areaM2 = sumOf(part, cell => cell.areaM2);
    const isLarge =
      Math.max(box.maxX - box.minX, box.maxY - box.minY) > longestM ||
      areaM2 > largestM2 * Math.SQRT2 ||
      isAstride(layout, crossings, box, areaM2);
    if (isLarge) pending.push(...halves(part, box));
    else parcels.push(...gather(layout.mesh, part));
    yield;
  }
  return parcels;
}
