import {defineMessages} from '@formatjs/intl';

import {objectName} from '../text/objectName';
import type {Check} from './check';
import {refsTo} from './subjects';

const m = defineMessages({
  title: {
    id: 'finding.title.corridorObstructed',
    defaultMessage: 'Corridor obstructed',
  },
  text: {
    id: 'finding.corridorObstructed',
    defaultMessage: '{name} narrows to {width} clear. It needs {minimum}.',
  },
  advice: {
    id: 'advice.corridorObstructed',
    defaultMessage: 'Move what stands in the corridor, or lead it another way.',
  },
});

type Detail = {id: string; clearWidthM: number; minWidthM: number};

export const corridorObstructed: Check<Detail> = {
  title: m.title,
  detect: ({plan, figures}) =>
    figures.corridors.flatMap((own, i) => {
      const {id, clearWidthM, obstructed, crossings, narrowestAt} = own;
      if (!obstructed || crossings.length > 0) return [];
      const {minWidthM} = plan.corridors[i]!;
      return {
        at: narrowestAt!,
        subjects: refsTo('corridors', [id]),
        excess: Math.min(2, minWidthM / clearWidthM),
        detail: {id, clearWidthM, minWidthM},
      };
    }),
  describe: ({id, clearWidthM, minWidthM}, {format, plan}) =>
    format.intl.formatMessage(m.text, {
      name: objectName(format.intl, plan, {list: 'corridors', id}),
      width: format.width(clearWidthM, minWidthM),
      minimum: format.neededWidth(minWidthM),
    }),
  advice: m.advice,
};
