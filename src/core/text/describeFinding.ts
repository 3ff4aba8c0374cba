import {defineMessages} from '@formatjs/intl';

import type {Analysis, Finding, FindingCause} from '../analysis/results';
import {findRecord} from '../plan/edits';
import type {ObjectRef, Plan} from '../plan/records';
import {describeBottleneck} from './bottleneck';
import type {Formatter} from './formatter';
import {objectName} from './objectName';

const m = defineMessages({
  'no-exit': {
    id: 'finding.noExit',
    defaultMessage: '{name} has no open exit that leads out.',
  },
  'cut-off': {
    id: 'finding.cutOff',
    defaultMessage: '{area} of {name} cannot reach any of its exits.',
  },
  noGround: {
    id: 'finding.noGround',
    defaultMessage: '{name} has no ground from which to reach an exit.',
  },
  'long-walk': {
    id: 'finding.longWalk',
    defaultMessage:
      '{name} needs {time} to clear: its farthest point is {distance} from an exit.',
  },
  'travel-limit': {
    id: 'finding.travelLimit',
    defaultMessage:
      'Part of {name} is {distance} from an exit. The limit is {limit}.',
  },
  'over-capacity': {
    id: 'finding.overCapacity',
    defaultMessage:
      '{name} has {people, plural, one {# person} other {# people}}. Its safe capacity is {capacity, number}.',
  },
  critical: {
    id: 'finding.critical',
    defaultMessage: '{name} is at a critical density: {density}.',
  },
  congestion: {
    id: 'finding.congestion',
    defaultMessage:
      '{name} expects {flow}, but at {width} wide it passes only {capacity}.',
  },
  'corridor-narrow': {
    id: 'finding.corridorNarrow',
    defaultMessage: '{name} is {width} wide. It needs {minimum}.',
  },
  'corridor-crossed': {
    id: 'finding.corridorCrossed',
    defaultMessage: '{barrier} crosses {name}.',
  },
  'corridor-obstructed': {
    id: 'finding.corridorObstructed',
    defaultMessage: '{name} narrows to {width} clear. It needs {minimum}.',
  },
});

/** A heading for each kind of finding. */
export const findingTitles = defineMessages({
  'no-exit': {id: 'finding.title.noExit', defaultMessage: 'No exit'},
  'cut-off': {id: 'finding.title.cutOff', defaultMessage: 'Cut off'},
  'slow-queue': {
    id: 'finding.title.slowQueue',
    defaultMessage: 'Too slow to clear',
  },
  'long-walk': {
    id: 'finding.title.longWalk',
    defaultMessage: 'Too far to walk',
  },
  'travel-limit': {
    id: 'finding.title.travelLimit',
    defaultMessage: 'Past the travel limit',
  },
  'over-capacity': {
    id: 'finding.title.overCapacity',
    defaultMessage: 'Too many people',
  },
  congestion: {id: 'finding.title.congestion', defaultMessage: 'Congestion'},
  'corridor-narrow': {
    id: 'finding.title.corridorNarrow',
    defaultMessage: 'Corridor too narrow',
  },
  'corridor-crossed': {
    id: 'finding.title.corridorCrossed',
    defaultMessage: 'Corridor blocked',
  },
  'corridor-obstructed': {
    id: 'finding.title.corridorObstructed',
    defaultMessage: 'Corridor obstructed',
  },
});

/** The object that a finding is about; none for a queue at gaps alone. */
function findingSubject(cause: FindingCause): ObjectRef | undefined {
  if ('zoneId' in cause) return {list: 'zones', id: cause.zoneId};
  if ('pointId' in cause) return {list: 'congestionPoints', id: cause.pointId};
  if ('corridorId' in cause) return {list: 'corridors', id: cause.corridorId};
  const exit = cause.bottleneck.openings.find(({kind}) => kind === 'exit');
  return exit?.kind === 'exit' ? {list: 'exits', id: exit.exitId} : undefined;
}

/** What is wrong, in a sentence or two. */
export function describeFinding(
  format: Formatter,
  plan: Plan,
  analysis: Analysis,
  finding: Finding,
): string {
  if (finding.kind === 'slow-queue') {
    return describeBottleneck(format, plan, finding.bottleneck);
  }
  const {intl} = format;
  const subject = findingSubject(finding)!;
  const isSubject = ({id}: {id: string}): boolean => id === subject.id;
  const say = (
    values: Record<string, string | number | undefined>,
    message = m[finding.kind],
  ): string =>
    intl.formatMessage(message, {
      name: objectName(intl, plan, subject),
      ...values,
    });

  switch (finding.kind) {
    case 'no-exit':
      return say({});
    case 'cut-off':
      return finding.areaM2 > 0
        ? say({area: format.area(finding.areaM2)})
        : say({}, m.noGround);
    case 'long-walk':
      return say({
        time: format.minutes(finding.clearMin, plan.standard.targetClearMin),
        distance: format.distance(finding.farthestM),
      });
    case 'travel-limit':
      return say({
        distance: format.distance(finding.farthestM, finding.limitM),
        limit: format.distance(finding.limitM),
      });
    case 'over-capacity': {
      const zone = analysis.zones.find(isSubject)!;
      return zone.population > zone.safeCapacity
        ? say({people: zone.population, capacity: zone.safeCapacity})
        : say({density: format.density(zone.density)}, m.critical);
    }
    case 'congestion': {
      const point = findRecord(plan, 'congestionPoints', subject.id);
      const figures = analysis.congestionPoints.find(isSubject)!;
      return say({
        flow: format.flow(point?.expectedFlowPpm, figures.capacityPpm),
        width: format.width(figures.widthM),
        capacity: format.flow(figures.capacityPpm),
      });
    }
    case 'corridor-crossed': {
      const id = finding.barrierId;
      return say({barrier: objectName(intl, plan, {list: 'barriers', id})});
    }
    case 'corridor-narrow':
    case 'corridor-obstructed': {
      const corridor = findRecord(plan, 'corridors', subject.id);
      const widthM =
        finding.kind === 'corridor-narrow'
          ? corridor?.widthM
          : analysis.corridors.find(isSubject)?.clearWidthM;
      return say({
        width: format.width(widthM, corridor?.minWidthM),
        minimum: format.neededWidth(corridor?.minWidthM),
      });
    }
  }
}
