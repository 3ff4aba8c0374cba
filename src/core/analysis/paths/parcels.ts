import {boxRound} from '../../geometry/nearby';
import {distance, type Box} from '../../geometry/planar';
import {groupBy, sumOf} from '../../lists';
import {createMemo} from '../../memo';
import {finish, type Steps} from '../../steps';
import {halves, type Cell} from './cells';
import {crossingFinder, type CrossingFinder} from './crossings';
import type {CrossSection, Layout} from './layout';
import {spotAt, type Spot} from './locate';
import {BLOCKABLE_M} from './shortestLines';
import {sees} from './sight';

/** Some of a zone's ground, all in one block of rooms, whose people are taken to start from one spot. */
export type Parcel = {
  at: Spot;
  areaM2: number;
  cells: Cell[];
  /** It sees `at`, and the centre of each cell. */
  hub: Spot;
};

const FEWEST_IN_ZONE = 6;
const FEWEST_ON_SITE = 150;
/** Parcels wider than this are cut again, until the zone has the site's number to itself. */
const WIDEST_M = 25;
/** A parcel is cut again when it is this many times longer than a square of its area. */
const LONGEST = 1.8;
/** At 2 people to a m², half this much ground passes a metre of width in 0.2 min. */
const ASTRIDE_M2_PER_M = 16;

/** The length of a walk from the centre of one of its cells to where a parcel starts. */
export const walkWithin = ({at, hub}: Parcel, {centre}: Cell): number =>
  distance(centre, hub) + distance(hub, at);

/** No walk from a parcel's ground to where it starts is longer. */
export function walkAcross(parcel: Parcel): number {
  let mostM = 0;
  for (let i = 0; i < parcel.cells.length; i++) {
    const cell = parcel.cells[i]!;
    const {minX, minY, maxX, maxY} = cell.box;
    const ownM = walkWithin(parcel, cell) + maxX - minX + maxY - minY;
    if (ownM > mostM) mostM = ownM;
  }
  return mostM;
}

/** Starts a parcel from its centre of mass, unless something is in the way. */
function moveToCentre({mesh, blocks}: Layout, parcel: Parcel): void {
  const {hub, areaM2, cells} = parcel;
  const centre = {x: 0, y: 0};
  for (let i = 0; i < cells.length; i++) {
    const share = cells[i]!.areaM2 / areaM2;
    centre.x += share * cells[i]!.centre.x;
    centre.y += share * cells[i]!.centre.y;
  }
  const {face} = hub;
  const spot = sees(hub, centre) && spotAt(mesh, centre, face.cover, face);
  if (spot && blocks[spot.face.room] === blocks[face.room]) parcel.at = spot;
}

/** Gathers cells round the largest that sees them, so that no parcel spans a wall. */
function gather(layout: Layout, cells: Cell[], parcels: Parcel[]): void {
  const first = parcels.length;
  if (cells.length > 1) cells.sort((a, b) => b.areaM2 - a.areaM2);
  for (let i = 0; i < cells.length; i++) {
    const cell = cells[i]!;
    const {centre, areaM2} = cell;
    let own = first;
    while (own < parcels.length && !sees(parcels[own]!.hub, centre)) own++;
    if (own === parcels.length) {
      parcels.push({at: centre, areaM2, cells: [cell], hub: centre});
    } else {
      parcels[own]!.cells.push(cell);
      parcels[own]!.areaM2 += areaM2;
    }
  }
  for (let i = first; i < parcels.length; i++)
    if (parcels[i]!.cells.length > 1) moveToCentre(layout, parcels[i]!);
}

const known = createMemo<{lines: CrossSection[]; crossings: CrossingFinder}>();

/** The cross-sections that bound no room, up to at least this width. */
function wideLinesOf(sections: CrossSection[], underM: number) {
  const widestM = Math.max(64, 2 ** Math.ceil(Math.log2(underM)));
  return known.get([sections, widestM], () => {
    const lines = sections.filter(
      ({widthM, endsOnGate}) =>
        !endsOnGate && widthM >= BLOCKABLE_M && widthM < widestM,
    );
    return {lines, crossings: finish(crossingFinder(lines))};
  });
}

/**
 * A parcel that lies across a wide cross-section puts up to half its people on
 * the wrong side, so it may hold only as many as would soon pass that line.
 */
function isAstride(
  {sections}: Layout,
  {minX, minY, maxX, maxY}: Box,
  areaM2: number,
): boolean {
  const underM = areaM2 / ASTRIDE_M2_PER_M;
  if (underM <= BLOCKABLE_M) return false;
  const {lines, crossings} = wideLinesOf(sections, underM);
  const isNarrower = (line: number): boolean => lines[line]!.widthM < underM;
  return (
    crossings({x: minX, y: minY}, {x: maxX, y: maxY}).some(isNarrower) ||
    crossings({x: minX, y: maxY}, {x: maxX, y: minY}).some(isNarrower)
  );
}

/** Halves a zone's ground in each block again and again, and makes parcels of each small part. */
export function* parcelsOf(
  layout: Layout,
  cells: Cell[],
  zonesOnSite: number,
): Steps<Parcel[]> {
  const zoneM2 = sumOf(cells, ({areaM2}) => areaM2);
  const usualM2 = Math.min(
    zoneM2 / Math.max(FEWEST_IN_ZONE, FEWEST_ON_SITE / zonesOnSite),
    Math.max(WIDEST_M ** 2, zoneM2 / FEWEST_ON_SITE),
  );
  const longestM = LONGEST * Math.sqrt(usualM2);
  const largestM2 = Math.SQRT2 * usualM2;
  const {blocks} = layout;
  const parcels: Parcel[] = [];
  const pending = [...groupBy(cells, ({face}) => blocks[face.room]).values()];
  for (let turns = 1; pending.length > 0; turns++) {
    if (turns % 64 === 0) yield;
    const part = pending.pop()!;
    if (part.length === 0) continue;
    const box = boxRound(part);
    let areaM2 = 0;
    for (let i = 0; i < part.length; i++) areaM2 += part[i]!.areaM2;
    const isLarge =
      box.maxX - box.minX > longestM ||
      box.maxY - box.minY > longestM ||
      areaM2 > largestM2 ||
      isAstride(layout, box, areaM2);
    if (isLarge) pending.push(...halves(part, box));
    else gather(layout, part, parcels);
  }
  return parcels;
}
