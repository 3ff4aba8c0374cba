import {defineMessages} from '@formatjs/intl';

import {oneExitLimit} from '../analysis/evacuation/formula';
import type {Crowding} from '../analysis/results';
import {openingNames} from '../text/bottleneck';
import type {Check} from './check';
import {addExits} from './fixes/addExits';
import {thinCrowd} from './fixes/admitFewer';
import {cutAnotherGap} from './fixes/cutGap';
import {otherExits} from './fixes/otherExits';
import {isAtGaps, isSameCrowd, subjectsOfCrowding} from './subjects';
import {overOneExitRow, zoneNames} from './words';

const m = defineMessages({
  title: {id: 'finding.title.oneWayOut', defaultMessage: 'One way out'},
  text: {
    id: 'finding.oneWayOut',
    defaultMessage:
      'The only way out for {people, number} people in {zones} is through {openings}. Over {limit, number} people need a second.',
  },
  advice: {
    id: 'advice.oneWayOut',
    defaultMessage:
      'Give them another way out, away from the first, or admit fewer people.',
  },
  rule: {
    id: 'requirement.oneWayOut',
    description: 'People who are trapped if one exit or opening is blocked',
    defaultMessage: 'People with only one way out',
  },
});

type Detail = Crowding & {limit: number; isSitesOnlyExit: boolean};

export const oneWayOut: Check<Detail> = {
  title: m.title,

  detect({plan, figures: {waysOut}}) {
    const limit = oneExitLimit(plan.standard);
    return waysOut.soleWays.map(way => ({
      at: way.openings[0]!.at,
      subjects: subjectsOfCrowding(way),
      // Two ways are needed. Among its own kind, the larger crowd is the worse.
      excess: 2 - limit / way.people,
      detail: {
        ...way,
        limit,
        isSitesOnlyExit: waysOut.separateExits.length === 1 && !isAtGaps(way),
      },
    }));
  },
  isCoveredBy: ({detail}, {kind}) =>
    detail.isSitesOnlyExit && kind === 'too-few-exits',
  isSame: isSameCrowd,

  describe: (way, wording) =>
    wording.format.intl.formatMessage(m.text, {
      people: way.people,
      limit: way.limit,
      zones: zoneNames(wording, way.zoneIds),
      openings: openingNames(wording.format, wording.plan, way),
    }),
  advice: m.advice,

  fixes(found, trial) {
    const {zoneIds, people, limit} = found.detail;
    return [
      ...otherExits(trial, zoneIds),
      cutAnotherGap(trial, found.detail),
      addExits(trial, found, zoneIds),
      thinCrowd(trial, found.detail, limit / people),
    ];
  },

  requirement: wording =>
    overOneExitRow(wording, m.rule, wording.figures.waysOut.soleWays),
};
