import type {Figures} from '../analysis/results';
import {frameAt} from '../geometry/frame';
import {centreOfMass} from '../geometry/planar';
import {zoneRings} from '../geometry/zoneRings';
import type {Plan, Position} from '../plan/records';
import type {Condition, Finding, FindingCause} from './types';

/** Everything that fails the plan, and the conditions of a pass. */
export function checkPlan(
  plan: Plan,
  figures: Figures,
): {findings: Finding[]; conditions: Condition[]} {
  const frame = frameAt(figures.origin);
  const findings: Finding[] = [];
  const add = (cause: FindingCause, at: Position): void =>
    void findings.push({
      ...cause,
      id: `${cause.kind} ${findings.length}`,
      at,
      fixes: [],
    });
  figures.zones.forEach((zone, i) => {
    const {id: zoneId, population, evacuation, farthestM} = zone;
    if (population === 0) return;
    const centre = frame.toPosition(
      centreOfMass(zoneRings(plan.zones[i]!, frame)),
    );
    const clearMin =
      (farthestM ?? 0) / plan.standard.walkSpeedMps / 60 +
      plan.standard.startDelayMin;
    if (evacuation === 'no-exit') add({kind: 'no-exit', zoneId}, centre);
    if (evacuation === 'cut-off')
      add({kind: 'cut-off', zoneId, areaM2: zone.cutOffM2}, centre);
    if (population > zone.safeCapacity || zone.risk === 'critical')
      add({kind: 'over-capacity', zoneId}, centre);
    if (farthestM && clearMin > plan.standard.targetClearMin) {
      add(
        {kind: 'long-walk', zoneId, farthestM, clearMin},
        zone.farthestPoint!,
      );
    }
    if (zone.pastTravelLimit) {
      add(
        {
          kind: 'travel-limit',
          zoneId,
          farthestM: farthestM!,
          limitM: plan.standard.maxTravelM!,
        },
        zone.farthestPoint!,
      );
    }
  });
  for (const bottleneck of figures.bottlenecks) {
    if (!bottleneck.passes)
      add({kind: 'slow-queue', bottleneck}, bottleneck.openings[0]!.at);
  }
  figures.congestionPoints.forEach(({id, flagged}, i) => {
    if (flagged)
      add(
        {kind: 'congestion', pointId: id},
        plan.congestionPoints[i]!.point.coordinates,
      );
  });
  figures.corridors.forEach(
    ({id: corridorId, crossings, obstructed, narrowestAt, tooNarrow}, i) => {
      for (const {barrierId, at} of crossings)
        add({kind: 'corridor-crossed', corridorId, barrierId}, at);
      if (obstructed && crossings.length === 0)
        add({kind: 'corridor-obstructed', corridorId}, narrowestAt!);
      if (tooNarrow)
        add(
          {kind: 'corridor-narrow', corridorId},
          plan.corridors[i]!.geometry.coordinates[0]!,
        );
    },
  );
  return {findings, conditions: []};
}
