import {defineMessages} from '@formatjs/intl';

import {oneExitLimit} from '../analysis/evacuation/formula';
import type {Crowding} from '../analysis/results';
import type {Check} from './check';
import {thinCrowd} from './fixes/admitFewer';
import {widenWays} from './fixes/widenWays';
import {shareASubject, subjectsOfCrowding} from './subjects';
import {overOneExitRow, zoneNames} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.narrowWayOut',
    defaultMessage: 'Way out too narrow',
  },
  text: {
    id: 'finding.narrowWayOut',
    defaultMessage:
      'For {people, number} people in {zones}, even the widest way out narrows to {width}. They need one that is {minimum} wide all along.',
  },
  advice: {
    id: 'advice.narrowWayOut',
    defaultMessage: 'Widen one way out, or admit fewer people.',
  },
  rule: {
    id: 'requirement.narrowWayOut',
    description: 'Every way out is somewhere under the least exit width',
    defaultMessage: 'People with only narrow ways out',
  },
});

export const narrowWayOut: Check<Crowding & {minimumM: number}> = {
  title: m.title,

  detect({plan, figures}) {
    const minimumM = plan.standard.minExitWidthM;
    return figures.waysOut.narrowWays.map(way => ({
      at: way.openings[0]!.at,
      subjects: subjectsOfCrowding(way),
      excess: minimumM / way.openings[0]!.widthM,
      detail: {...way, minimumM},
    }));
  },
  isCoveredBy: (found, earlier) =>
    earlier.kind === 'narrow-exit' && shareASubject(found, earlier),

  describe({people, zoneIds, openings, minimumM}, wording) {
    const {intl, against} = wording.format;
    const {value, limit} = against('length', openings[0]!.widthM, minimumM);
    return intl.formatMessage(m.text, {
      people,
      zones: zoneNames(wording, zoneIds),
      width: value,
      minimum: limit,
    });
  },
  advice: m.advice,

  fixes(found, trial) {
    const limit = oneExitLimit(trial.plan.standard);
    return [
      widenWays(trial, found, ({openings, minimumM}) => ({
        openings,
        eachM: minimumM,
      })),
      thinCrowd(trial, found.detail, limit / found.detail.people),
    ];
  },

  requirement: wording =>
    overOneExitRow(wording, m.rule, wording.figures.waysOut.narrowWays),
};
