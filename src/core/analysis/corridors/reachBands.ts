import {polygonsOf, union, type Region} from '../../geometry/clip';
import {sideOf} from '../../geometry/coverage';
import {distance} from '../../geometry/planar';
import {heading, leftOf, step} from '../../geometry/vectors';
import {greatestOf} from '../../lists';
import type {Steps} from '../../steps';
import {zoneGround} from '../evacuation/zoneGround';
import {partsOf, type Cell} from '../paths/cells';
import type {Access} from '.';
import type {ReachBand} from './figures';
import type {SurveyedPlan} from './reach';
import {lengthOf, walksToLanes, type WalksToLanes} from './walksToLanes';

/** The bands end at these shares of the standard's reach. */
const SHARES = [0.5, 1, 2];
/** A cell within this of its centre is cut by a straight line. */
const SMALL_M = 3;
const SPECK_M2 = 0.05;

/** By band: the parts of these cells that lie in it. */
function* sorted(
  cells: Cell[],
  limitsM: number[],
  {wayFrom}: WalksToLanes,
): Steps<Region[]> {
  const bands: Region[] = [[], ...limitsM.map(() => [])];
  const bandOf = (walkM: number): number =>
    limitsM.filter(limitM => walkM > limitM).length;
  for (const pending = [...cells]; pending.length > 0; yield) {
    const cell = pending.pop()!;
    const points = cell.rings.flat();
    const {centre} = cell;
    const radiusM = greatestOf(points, point => distance(centre, point));
    const way = wayFrom(centre);
    const walkM = lengthOf(centre, way);
    const [first, last] = [bandOf(walkM - radiusM), bandOf(walkM + radiusM)];
    if (first < last && radiusM > SMALL_M) {
      pending.push(...partsOf(cell));
      continue;
    }
    let rest = cell.rings;
    for (let band = first; band < last; band++) {
      const away = heading(way!.at, centre);
      const a = step(centre, away, limitsM[band]! - walkM);
      const b = step(a, leftOf(away), 1);
      bands[band]!.push(...sideOf(rest, a, b));
      rest = sideOf(rest, b, a);
    }
    bands[last]!.push(...rest);
  }
  return bands;
}

/** The ground of all zones but the stages, nearest band first. None unless an EMS corridor passes. */
export function* reachBands(
  {plan, shapes, survey}: SurveyedPlan,
  {ems}: Access,
): Steps<ReachBand[]> {
  if (!ems) return [];
  const walks = yield* walksToLanes(survey, ems);
  const reachM = plan.standard.maxEmsReachM;
  const limitsM = SHARES.map(share => share * reachM);
  const bands = [0, ...limitsM].map((fromM, i): ReachBand => ({
    fromM,
    toM: limitsM[i] ?? null,
    isBeyond: fromM >= reachM,
    polygons: [],
  }));
  for (const [index, {isStage}] of shapes.zones.entries()) {
    if (isStage) continue;
    const {cells} = yield* zoneGround(survey, shapes, index);
    for (const [i, parts] of (yield* sorted(cells, limitsM, walks)).entries()) {
      for (const rings of polygonsOf(union(parts), SPECK_M2)) {
        bands[i]!.polygons.push(
          rings.map(ring => ring.map(shapes.frame.toPosition)),
        );
      }
      yield;
    }
  }
  return bands;
}
