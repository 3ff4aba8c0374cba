import {defineMessages} from '@formatjs/intl';

import {checkField, LIMITS} from '../plan/fieldRules';
import {checkAcross, checkCounts} from '../plan/limits';
import {PlanProblem} from '../plan/problem';
import type {Position, ZoneShape} from './shapes';
import {difference, regionArea, type Region} from './clip';
import {ringMeetsItself} from './crossings';
import {frameAt} from './frame';
import {distance} from './planar';
import {tidyShape} from './tidy';
import {zoneRings} from './zoneRings';

const m = defineMessages({
  coordinates: {
    id: 'shape.coordinates',
    defaultMessage: 'Each coordinate must be a longitude and a latitude',
  },
  threePoints: {
    id: 'shape.threePoints',
    defaultMessage: 'A shape needs at least 3 points',
  },
  twoPoints: {
    id: 'shape.twoPoints',
    defaultMessage: 'A line needs at least 2 different points',
  },
  crosses: {id: 'shape.crosses', defaultMessage: 'Shape crosses itself'},
  strayHole: {
    id: 'shape.strayHole',
    defaultMessage:
      'Shape crosses itself: a hole reaches outside the outline or into another hole',
  },
  tooSmall: {
    id: 'shape.tooSmall',
    defaultMessage: 'A shape must cover at least {area}',
  },
});

/** Half of the 0.01 m² that areas are rounded to. */
const AREA_SLACK_M2 = 0.005;
const SHORTEST_LINE_M = 0.001;

export function checkPositions(positions: unknown[]): PlanProblem | null {
  for (const at of positions) {
    if (!Array.isArray(at) || at.length < 2) {
      return new PlanProblem(m.coordinates);
    }
    const problem =
      checkField('latitude', at[1]) ?? checkField('longitude', at[0]);
    if (problem) return problem;
  }
  return null;
}

function checkPlace(positions: Position[]): PlanProblem | null {
  return (
    checkCounts({points: positions.length}) ??
    checkPositions(positions) ??
    checkAcross(positions)
  );
}

export function checkLine(positions: Position[]): PlanProblem | null {
  const problem = checkPlace(positions);
  if (problem) return problem;
  const {toPoint} = frameAt(positions[0] ?? [0, 0]);
  return positions.some(
    at => distance(toPoint(at), {x: 0, y: 0}) >= SHORTEST_LINE_M,
  )
    ? null
    : new PlanProblem(m.twoPoints);
}

/** By area, so that a hole may touch an edge that rounding has moved a little. */
function hasStrayHole(rings: Region): boolean {
  if (rings.length === 1) return false;
  const left = difference(rings.slice(0, 1), rings.slice(1));
  return regionArea(left) - regionArea(rings) > AREA_SLACK_M2;
}

function checkRings(rings: Region, leastM2: number): PlanProblem | null {
  if (rings.some(ringMeetsItself)) return new PlanProblem(m.crosses);
  if (hasStrayHole(rings)) return new PlanProblem(m.strayHole);
  return regionArea(rings) < leastM2 - AREA_SLACK_M2
    ? new PlanProblem(m.tooSmall, {
        area: {quantity: 'area', value: leastM2},
      })
    : null;
}

/** Judges the shape as `tidyShape` leaves it, which is how to store it. */
export function checkZoneShape(
  shape: ZoneShape,
  leastM2: number = LIMITS.minZoneM2,
): PlanProblem | null {
  if (shape.shape === 'circle') {
    const centre: Position = [shape.centre.lng, shape.centre.lat];
    return (
      checkPositions([centre]) ??
      checkField('radiusM', shape.radiusM) ??
      checkAcross([centre], [shape.radiusM]) ??
      checkRings(zoneRings(shape, frameAt(centre)), leastM2)
    );
  }
  const problem = checkPlace(shape.geometry.coordinates.flat());
  if (problem) return problem;
  const tidy = tidyShape(shape);
  const rings = tidy.geometry.coordinates;
  if (rings.length === 0 || rings.some(ring => ring.length < 4)) {
    return new PlanProblem(m.threePoints);
  }
  return checkRings(zoneRings(tidy, frameAt(rings[0]![0]!)), leastM2);
}
