import {defineMessages} from '@formatjs/intl';

import type {CheckedZone} from '../analysis/results';
import {frameAt} from '../geometry/frame';
import {centreOfMass, signedArea} from '../geometry/planar';
import {least} from '../geometry/vectors';
import {sumOf} from '../lists';
import type {Position} from '../plan/records';
import type {Check, Measured} from './check';
import {addExits} from './fixes/addExits';
import {closeToPublic} from './fixes/closeToPublic';
import {cutGapTo} from './fixes/cutGap';
import {otherExits} from './fixes/otherExits';
import {centreOfZone, occupiedZones, refsTo} from './subjects';
import {ruleWords, zoneName} from './words';

const m = defineMessages({
  title: {id: 'finding.title.cutOff', defaultMessage: 'Cut off'},
  text: {
    id: 'finding.cutOff',
    defaultMessage: '{area} of {name} cannot reach any of its exits.',
  },
  noGround: {
    id: 'finding.noGround',
    defaultMessage: '{name} has no ground from which to reach an exit.',
  },
  advice: {
    id: 'advice.cutOffGround',
    defaultMessage:
      'If nobody stands there, close it to the public. If not, cut a gap in the barrier or give that ground an exit.',
  },
  rule: {
    id: 'requirement.cutOff',
    description: 'Ground from which people can reach none of their exits',
    defaultMessage: 'Ground that is cut off',
  },
});

const cutOffZones = (measured: Measured): CheckedZone[] =>
  occupiedZones(measured).filter(({evacuation}) => evacuation === 'cut-off');

function placeOf(measured: Measured, zone: CheckedZone): Position {
  const frame = frameAt(measured.figures.origin);
  const largest = least(
    zone.cutOffGround.map(rings => rings.map(ring => ring.map(frame.toPoint))),
    rings => -sumOf(rings, signedArea),
  );
  return largest
    ? frame.toPosition(centreOfMass(largest))
    : centreOfZone(measured, zone.id);
}

export const cutOff: Check<CheckedZone> = {
  title: m.title,
  blocksTiming: true,

  detect: measured =>
    cutOffZones(measured).map(zone => ({
      at: placeOf(measured, zone),
      subjects: refsTo('zones', [zone.id]),
      excess: Infinity,
      detail: zone,
    })),

  describe: ({id, cutOffM2}, wording) =>
    wording.format.intl.formatMessage(cutOffM2 > 0 ? m.text : m.noGround, {
      name: zoneName(wording, id),
      area: wording.format.area(cutOffM2),
    }),
  advice: m.advice,
  fixes(found, trial) {
    const zone = found.detail;
    return [
      ...closeToPublic(trial.plan, zone),
      ...otherExits(trial, [zone.id]),
      cutGapTo(trial, zone.cutOffGround),
      addExits(trial, found, [zone.id], {isForWalk: true}),
    ];
  },

  requirement(wording) {
    const {format} = wording;
    const zones = cutOffZones(wording);
    if (zones.length === 0) return null;
    return {
      label: m.rule,
      required: format.intl.formatMessage(ruleWords.none),
      provided: format.area(sumOf(zones, ({cutOffM2}) => cutOffM2)),
    };
  },
};
