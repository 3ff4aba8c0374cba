import type {Point} from '../../geometry/frame';
import {distance, turn} from '../../geometry/planar';
import {atStation} from '../../geometry/stations';
import {heading, leftOf, stationsOf, step} from '../../geometry/vectors';
import type {Steps} from '../../steps';
import type {SiteOutlines} from './siteOutlines';

/** On the site's edge. `outward` is the way that people leave. */
export type ExitPlace = {at: Point; outward: Point};

/** A fence or a zone within this of the last one is still part of the site. */
const SAME_SITE_M = 30;
/** A fence this far inside a zone's outline is still its edge. */
const INSET_M = 1.5;
/** Clear ground on each side of an exit, and in front of it and behind. */
const CLEAR_M = 1;
/** Where a chord is this much of its arc, the outline has no corner. */
const STRAIGHT = 0.97;

/** Evenly round an outline, which runs anticlockwise, and clear of its corners. */
export function placesRound(
  ring: Point[],
  count: number,
  widthM: number,
): ExitPlace[] {
  const line = [...ring, ring[0]!];
  const stations = stationsOf(line);
  const lengthM = stations.at(-1)!;
  const pointAt = (stationM: number): Point =>
    atStation(line, stations, ((stationM % lengthM) + lengthM) % lengthM).at;
  const halfM = widthM / 2 + CLEAR_M;
  return Array.from({length: count}).flatMap((_, i) => {
    const stationM = ((i + 0.5) * lengthM) / count;
    const [before, after] = [
      pointAt(stationM - halfM),
      pointAt(stationM + halfM),
    ];
    if (distance(before, after) < 2 * halfM * STRAIGHT) return [];
    return {at: pointAt(stationM), outward: leftOf(heading(after, before))};
  });
}

/** How far along a ray it crosses each edge of a line. */
function crossings(line: Point[], from: Point, way: Point): number[] {
  const ahead = step(from, way, 1);
  return line.slice(1).flatMap((b, i) => {
    const a = line[i]!;
    const [sideA, sideB] = [turn(from, ahead, a), turn(from, ahead, b)];
    if (sideA > 0 === sideB > 0) return [];
    const alongM = turn(from, a, b) / (sideB - sideA);
    return alongM >= 0 ? alongM : [];
  });
}

/** Goes straight on from a zone's outline to where the site ends: its outermost fence, if it has one there. */
function toSiteEdge(site: SiteOutlines, {at, outward}: ExitPlace): ExitPlace {
  const from = step(at, outward, -INSET_M);
  const fences = site.fences.flatMap(({line}) =>
    crossings(line, from, outward),
  );
  const outlines = site.zones.flatMap(({rings: [ring]}) =>
    crossings([...ring!, ring![0]!], from, outward),
  );
  let edgeM = INSET_M;
  for (const nextM of [...fences, ...outlines].sort((a, b) => a - b)) {
    const isApart =
      nextM - edgeM > SAME_SITE_M &&
      !site.isInZone(step(from, outward, (edgeM + nextM) / 2));
    if (isApart) break;
    edgeM = Math.max(edgeM, nextM);
  }
  const gates = fences.filter(m => m <= edgeM && m >= edgeM - INSET_M);
  const outM = gates.length > 0 ? Math.max(...gates) : edgeM;
  return {at: step(from, outward, outM), outward};
}

/** Where an exit of this width would lead out of the site from these places. */
export function* exitPlaces(
  site: SiteOutlines,
  starts: ExitPlace[],
  widthM: number,
): Steps<ExitPlace[]> {
  const places: ExitPlace[] = [];
  for (const start of starts) {
    const place = toSiteEdge(site, start);
    const {at, outward} = place;
    const isBlocked = [-0.5, 0, 0.5].some(side =>
      [-CLEAR_M, CLEAR_M].some(aheadM =>
        site.isBuiltOn(
          step(step(at, leftOf(outward), side * widthM), outward, aheadM),
        ),
      ),
    );
    if (!isBlocked) places.push(place);
    yield;
  }
  return places;
}
