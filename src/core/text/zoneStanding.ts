import type {MessageDescriptor} from '@formatjs/intl';

import type {CheckedPlan, CheckedZone, Finding} from '../analysis/results';
import type {CheckKind} from '../checks/registry';
import {isAbout} from '../checks/subjects';
import {distinct, groupBy} from '../lists';
import {createMemo} from '../memo';
import {findingTitles} from './describeFinding';

/** A zone's part in the plan's verdict: its crowd, its way out and the exit rules together. */
export type ZoneStanding = {findings: Finding[]} & (
  | {verdict: 'pass' | 'empty'}
  | {
      verdict: 'fail' | 'no-exit' | 'cut-off';
      kind: CheckKind;
      reason: MessageDescriptor;
      /** It fails only with all who share its site or its exits. */
      isShared: boolean;
    }
);

const indexes = createMemo<Map<string, {finding: Finding}[]>>();
const WHOLE_SITE = '';

/** The ids of the zones that a finding names; else of its exits; else the whole site. */
function keysOf({subjects}: Finding): string[] {
  const [chief] = subjects;
  if (!chief) return [WHOLE_SITE];
  // A corridor that a stage obstructs is the corridor's failure, and not the stage's.
  if (chief.list !== 'zones' && chief.list !== 'exits') return [];
  const zones = subjects.filter(({list}) => list === 'zones');
  return (zones.length > 0 ? zones : subjects).map(({id}) => id);
}

function findingsAbout(all: Finding[], {id, exitIds}: CheckedZone): Finding[] {
  const index = indexes.get([all], () =>
    groupBy(
      all.flatMap(finding => keysOf(finding).map(key => ({key, finding}))),
      ({key}) => key,
    ),
  );
  return distinct(
    [id, WHOLE_SITE, ...exitIds]
      .flatMap(key => index.get(key) ?? [])
      .map(({finding}) => finding),
  );
}

/** Its own figures come first, since one finding may stand for several causes. */
function failureOf(zone: CheckedZone, findings: Finding[]): CheckKind | null {
  const {evacuation} = zone;
  if (evacuation === 'no-exit' || evacuation === 'cut-off') return evacuation;
  if (zone.population > zone.safeCapacity || zone.risk === 'critical')
    return 'over-capacity';
  if (zone.pastTravelLimit) return 'travel-limit';
  if (evacuation === 'fail') return 'slow-queue';
  return findings[0]?.kind ?? null;
}

export function zoneStanding(
  analysis: Pick<CheckedPlan, 'findings'>,
  zone: CheckedZone,
): ZoneStanding {
  if (zone.population === 0) return {verdict: 'empty', findings: []};
  const findings = findingsAbout(analysis.findings, zone);
  const kind = failureOf(zone, findings);
  if (!kind) return {verdict: 'pass', findings};
  const verdict = kind === 'no-exit' || kind === 'cut-off' ? kind : 'fail';
  const [first] = findings;
  const isShared =
    first?.kind === kind && !isAbout(first, {list: 'zones', id: zone.id});
  return {verdict, kind, reason: findingTitles[kind], isShared, findings};
}
