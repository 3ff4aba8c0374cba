import {defineMessages} from '@formatjs/intl';

import {groupBy} from '../lists';
import {findRecord} from '../plan/edits';
import {objectNames} from '../text/objectName';
import type {Check} from './check';
import {refsTo} from './subjects';
import {exitName, MOST_NAMES} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.sharedGate',
    description: 'Ambulances and the public use the same gate',
    defaultMessage: 'Gate shared with the crowd',
  },
  text: {
    id: 'finding.sharedGate',
    defaultMessage:
      'A vehicle coming in on {names} would meet the crowd going out by {exit}.',
  },
  advice: {
    id: 'advice.sharedGate',
    defaultMessage:
      'Give vehicles a gate of their own, or post stewards to hold the crowd back.',
  },
});

export const sharedGate: Check<{exitId: string; ids: string[]}> = {
  title: m.title,
  detect({plan, figures}) {
    const pairs = figures.corridors.flatMap(({id, sharedExitIds}) =>
      sharedExitIds.map(exitId => ({id, exitId})),
    );
    return [...groupBy(pairs, ({exitId}) => exitId)].map(([exitId, own]) => {
      const ids = own.map(({id}) => id);
      return {
        at: findRecord(plan, 'exits', exitId)!.point.coordinates,
        subjects: [...refsTo('exits', [exitId]), ...refsTo('corridors', ids)],
        excess: 1,
        isCondition: true,
        detail: {exitId, ids},
      };
    });
  },
  describe: ({exitId, ids}, {format, plan}) =>
    format.intl.formatMessage(m.text, {
      names: objectNames(format.intl, plan, 'corridors', ids, MOST_NAMES),
      exit: exitName({format, plan}, exitId),
    }),
  advice: m.advice,
};
