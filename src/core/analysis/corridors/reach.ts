import type {Point} from '../../geometry/frame';
import {centreOfMass} from '../../geometry/planar';
import {grown} from '../../geometry/clip';
import {sumOf} from '../../lists';
import {createMemo} from '../../memo';
import {structureTraits} from '../../objects/structure';
import type {Steps} from '../../steps';
import type {Site} from '../evacuation/site';
import {zoneGround, type ZoneGround} from '../evacuation/zoneGround';
import type {Area} from '../ground/area';
import {areaFor} from '../ground/obstacles';
import {farthest} from '../paths/farthest';
import {CUT_OFF_M2} from '../paths/ownGround';
import {ceilDecimal} from '../rounding';
import type {Access} from '.';
import type {EmsReach} from './figures';
import {pointsRound, walksToLanes, type WalksToLanes} from './walksToLanes';

export type SurveyedPlan = Pick<Site, 'plan' | 'shapes' | 'survey'>;

const SPACING_M = 2;
const OFF_CORNER_M = 0.01;

const known = createMemo<number | null>();

function* shortestWalk(area: Area, walks: WalksToLanes): Steps<number | null> {
  const {rings} = areaFor(area);
  const starts = [
    ...grown(rings, OFF_CORNER_M).flat(),
    ...pointsRound(rings, SPACING_M),
  ]
    .map((at: Point) => ({at, atLeastM: walks.straightFrom(at)}))
    .sort((a, b) => a.atLeastM - b.atLeastM);
  let shortestM = Infinity;
  for (const {at, atLeastM} of starts) {
    if (atLeastM >= shortestM) break;
    shortestM = Math.min(shortestM, walks.walkFrom(at));
    yield;
  }
  return shortestM < Infinity ? ceilDecimal(shortestM, 1) : null;
}

function* longestWalk(
  {rings, parcels}: ZoneGround,
  {wayFrom}: WalksToLanes,
): Steps<number | null> {
  const reached = [];
  for (const parcel of parcels) {
    const way = wayFrom(parcel.at, parcel.legs);
    if (way) reached.push({parcel, way});
    yield;
  }
  const cutOffM2 =
    sumOf(parcels, ({areaM2}) => areaM2) -
    sumOf(reached, ({parcel}) => parcel.areaM2);
  if (reached.length === 0 || cutOffM2 >= CUT_OFF_M2) return null;
  return (yield* farthest(rings, reached, wayFrom)).lengthM;
}

const reachOf = (area: Area, walks: WalksToLanes): Steps<number | null> =>
  known.steps([walks, area], () => shortestWalk(area, walks));

/** For each stage and stall, as long as some EMS corridor passes. */
export function* nearestReach(
  {plan, shapes, survey}: SurveyedPlan,
  {ems}: Access,
): Steps<EmsReach[]> {
  if (!ems) return [];
  const wanted = [
    ...plan.zones.flatMap(({id, type}, i) =>
      type === 'stage'
        ? {list: 'zones' as const, id, area: shapes.zones[i]!}
        : [],
    ),
    ...plan.structures.flatMap((structure, i) =>
      structureTraits(structure).needsEmsReach
        ? {
            list: 'structures' as const,
            id: structure.id,
            area: shapes.structures[i]!,
          }
        : [],
    ),
  ];
  const found: EmsReach[] = [];
  for (const {area, ...object} of wanted) {
    const walkM = yield* reachOf(area, yield* walksToLanes(survey, ems));
    found.push({
      ...object,
      at: shapes.frame.toPosition(centreOfMass(area.rings)),
      walkM,
    });
  }
  return found;
}

/** By zone: the longest walk from its ground, and for a stage the shortest. Null if some has none. */
export function* zoneReach(
  {shapes, survey}: SurveyedPlan,
  {ems}: Access,
): Steps<(number | null)[]> {
  if (!ems) return shapes.zones.map(() => null);
  const reach: (number | null)[] = [];
  for (const [index, zone] of shapes.zones.entries()) {
    const walks = yield* walksToLanes(survey, ems);
    if (zone.isStage) {
      reach.push(yield* reachOf(zone, walks));
    } else {
      const ground = yield* zoneGround(survey, shapes, index);
      reach.push(
        yield* known.steps([walks, ground], () => longestWalk(ground, walks)),
      );
    }
  }
  return reach;
}
