import {defineMessages} from '@formatjs/intl';

import {isVehicleGate} from '../objects/exit';
import type {Check} from './check';
import {addExits} from './fixes/addExits';
import {otherExits} from './fixes/otherExits';
import {centreOfZone, occupiedZones, refsTo} from './subjects';
import {zoneNames} from './words';

const m = defineMessages({
  title: {id: 'finding.title.noExit', defaultMessage: 'No exit'},
  text: {
    id: 'finding.noExits',
    defaultMessage:
      '{zones} {count, plural, one {has} other {have}} no open exit that leads out.',
  },
  advice: {
    id: 'advice.noExit',
    defaultMessage:
      'Place an exit that leads out of the site, and link it to the zone.',
  },
  rule: {id: 'requirement.exit', defaultMessage: 'An exit for each zone'},
  required: {
    id: 'requirement.exit.required',
    defaultMessage: 'Every occupied zone',
  },
  provided: {
    id: 'requirement.exit.provided',
    defaultMessage: '{count, number} of {all, number}',
  },
});

export const noExit: Check<string[]> = {
  title: m.title,
  blocksTiming: true,

  detect(measured) {
    const ids = occupiedZones(measured)
      .filter(({evacuation}) => evacuation === 'no-exit')
      .map(({id}) => id);
    // A plan with no exit at all has one thing to put right, however many its zones.
    const isBare = ids.length > 0 && measured.plan.exits.every(isVehicleGate);
    return (isBare ? [ids] : ids.map(id => [id])).map(zoneIds => ({
      at: centreOfZone(measured, zoneIds[0]!),
      subjects: refsTo('zones', zoneIds),
      excess: Infinity,
      detail: zoneIds,
    }));
  },

  describe: (zoneIds, wording) =>
    wording.format.intl.formatMessage(m.text, {
      zones: zoneNames(wording, zoneIds),
      count: zoneIds.length,
    }),
  advice: m.advice,
  fixes: (found, trial) => [
    ...otherExits(trial, found.detail),
    addExits(trial, found, found.detail),
  ],

  requirement(wording) {
    const {formatMessage} = wording.format.intl;
    const all = occupiedZones(wording);
    const count = all.filter(zone => zone.evacuation !== 'no-exit').length;
    return {
      label: m.rule,
      required: formatMessage(m.required),
      provided:
        all.length > 0
          ? formatMessage(m.provided, {count, all: all.length})
          : null,
    };
  },
};
