import {defineMessages} from '@formatjs/intl';

import {isInTime} from '../analysis/evacuation/formula';
import type {CheckedZone} from '../analysis/results';
import type {Check} from './check';
import {addExits} from './fixes/addExits';
import {otherExits} from './fixes/otherExits';
import {occupiedZones, refsTo, shareASubject} from './subjects';
import {zoneName} from './words';

const m = defineMessages({
  title: {id: 'finding.title.longWalk', defaultMessage: 'Too far to walk'},
  text: {
    id: 'finding.longWalk',
    defaultMessage:
      '{name} needs {time} to clear: its farthest point is {distance} from an exit{hasDelay, select, true {, and the start delay takes {delay}} other {}}.',
  },
  advice: {
    id: 'advice.longWalk',
    defaultMessage: 'Place an exit nearer to that point.',
  },
});

/** Any zone that is late and in no late queue, so that a late zone always has a finding, and one time. */
export const longWalk: Check<CheckedZone> = {
  title: m.title,

  detect(measured) {
    const {plan, figures} = measured;
    const queueing = new Set(
      figures.bottlenecks.flatMap(queue => (queue.passes ? [] : queue.zoneIds)),
    );
    return occupiedZones(measured)
      .filter(
        ({id, tTogetherMin}) =>
          tTogetherMin !== null &&
          !isInTime(plan.standard, tTogetherMin) &&
          !queueing.has(id),
      )
      .map(zone => ({
        at: zone.farthestPoint!,
        subjects: refsTo('zones', [zone.id]),
        excess: zone.tTogetherMin! / plan.standard.targetClearMin,
        detail: zone,
      }));
  },
  isCoveredBy: (found, earlier) =>
    earlier.kind === 'travel-limit' && shareASubject(found, earlier),

  describe({id, tTogetherMin, farthestM}, wording) {
    const {format, plan} = wording;
    return format.intl.formatMessage(m.text, {
      name: zoneName(wording, id),
      time: format.minutes(tTogetherMin, plan.standard.targetClearMin),
      distance: format.distance(farthestM),
      hasDelay: String(plan.standard.startDelayMin > 0),
      delay: format.target(plan.standard.startDelayMin),
    });
  },
  advice: m.advice,
  fixes: (found, trial) => [
    ...otherExits(trial, [found.detail.id]),
    addExits(trial, found, [found.detail.id], {isForWalk: true}),
  ],
};
