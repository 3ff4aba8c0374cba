import {findRecord} from '../plan/edits';
import type {Plan, Position} from '../plan/records';
import {gapWidthAt} from '../analysis/congestion';
import type {Bottleneck, Finding} from '../analysis/results';
import {ceilDecimal} from '../analysis/rounding';

/** Unlike a fix, this is an estimate: once widened, another opening may be the limit. */
export type NarrowGap = {
  at: Position;
  neededM: number;
  /** Of a queue: what its openings lack between them. */
  moreM?: number;
  /** `filled` by an exit or a congestion point, which has to be as wide too. */
  kind: 'only' | 'one-of-several' | 'filled';
};

function forQueue(plan: Plan, queue: Bottleneck): NarrowGap | null {
  const {openings, widthM, queueMin, clearMin} = queue;
  const timeLeftMin = plan.standard.targetClearMin - (clearMin - queueMin);
  if (timeLeftMin <= 0) return null;
  const moreM = widthM * (queueMin / timeLeftMin - 1);
  const gap = openings.find(({kind}) => kind === 'gap');
  const {at, widthM: ownM} = gap ?? openings[0]!;
  const neededM = ceilDecimal(ownM + moreM, 1);
  if (gap) {
    const kind = openings.length > 1 ? 'one-of-several' : 'only';
    return {at, neededM, moreM: ceilDecimal(moreM, 1), kind};
  }
  const isFilled =
    openings.length === 1 && (gapWidthAt(plan, at) ?? Infinity) < neededM;
  return isFilled ? {at, neededM, kind: 'filled'} : null;
}

function estimate(plan: Plan, finding: Finding): NarrowGap | null {
  if (finding.fixes.some(({kind}) => kind === 'widen')) return null;
  if (finding.kind === 'slow-queue') return forQueue(plan, finding.bottleneck);
  if (finding.kind !== 'congestion') return null;
  // Only a gap keeps a congestion point from being widened.
  const point = findRecord(plan, 'congestionPoints', finding.pointId);
  if (!point) return null;
  const neededM = point.expectedFlowPpm / plan.standard.flowRatePpmPerM;
  return {at: finding.at, neededM: ceilDecimal(neededM, 1), kind: 'filled'};
}

const known = new WeakMap<Finding, NarrowGap | null>();

/** The gap that is behind a finding, and how wide it has to be. */
export function narrowGapOf(plan: Plan, finding: Finding): NarrowGap | null {
  if (!known.has(finding)) known.set(finding, estimate(plan, finding));
  return known.get(finding)!;
}
