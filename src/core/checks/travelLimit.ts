import {defineMessages} from '@formatjs/intl';

import {least} from '../geometry/vectors';
import {terms} from '../text/words';
import type {Check} from './check';
import {addExits} from './fixes/addExits';
import {otherExits} from './fixes/otherExits';
import {occupiedZones, refsTo} from './subjects';
import {ruleWords, zoneName} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.travelLimit',
    defaultMessage: 'Past the travel limit',
  },
  text: {
    id: 'finding.travelLimit',
    defaultMessage:
      'Part of {name} is {distance} from an exit. The limit is {limit}.',
  },
  advice: {
    id: 'advice.travelLimit',
    defaultMessage: 'Place an exit nearer to that point.',
  },
});

type Detail = {id: string; farthestM: number; limitM: number};

export const travelLimit: Check<Detail> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'maxTravelM',
      label: terms.maxTravel,
      none: ruleWords.noLimit,
      group: 'time',
      quantity: 'distance',
      rule: 'maxTravelM',
      credited: ['uk-marquee'],
    },
  ],

  detect(measured) {
    const limitM = measured.plan.standard.maxTravelM!;
    return occupiedZones(measured)
      .filter(({pastTravelLimit}) => pastTravelLimit)
      .map(({id, farthestM, farthestPoint}) => ({
        at: farthestPoint!,
        subjects: refsTo('zones', [id]),
        excess: farthestM! / limitM,
        detail: {id, farthestM: farthestM!, limitM},
      }));
  },

  describe({id, farthestM, limitM}, wording) {
    const {format} = wording;
    const {value, limit} = format.against('distance', farthestM, limitM);
    return format.intl.formatMessage(m.text, {
      name: zoneName(wording, id),
      distance: value,
      limit,
    });
  },
  advice: m.advice,
  fixes: (found, trial) => [
    ...otherExits(trial, [found.detail.id]),
    addExits(trial, found, [found.detail.id], {
      isForWalk: true,
      withinM: found.detail.limitM,
    }),
  ],

  requirement(wording) {
    const {format, plan} = wording;
    const {formatMessage} = format.intl;
    const {maxTravelM} = plan.standard;
    if (maxTravelM === null) return null;
    const worst = least(
      occupiedZones(wording),
      zone => -(zone.farthestM ?? Infinity),
    );
    const {value, limit} = format.against(
      'distance',
      worst?.farthestM,
      maxTravelM,
    );
    return {
      label: terms.farthest,
      required: formatMessage(ruleWords.atMost, {limit}),
      provided:
        worst && worst.farthestM !== null
          ? formatMessage(ruleWords.of, {
              figure: value,
              name: zoneName(wording, worst.id),
            })
          : null,
    };
  },
};
