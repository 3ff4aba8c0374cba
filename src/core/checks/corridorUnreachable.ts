import {defineMessages} from '@formatjs/intl';

import type {BrokenWay} from '../analysis/results';
import {groupBy} from '../lists';
import type {Corridor} from '../plan/records';
import {objectNames} from '../text/objectName';
import type {Check} from './check';
import {blockerName, hasEmsCorridor} from './corridorWords';
import {addVehicleGate, widenGateAt} from './fixes/vehicleGates';
import {refsTo} from './subjects';
import {MOST_NAMES} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.corridorUnreachable',
    description:
      'An ambulance cannot get to an EMS corridor from outside the site',
    defaultMessage: 'No way in for vehicles',
  },
  text: {
    id: 'finding.corridorUnreachable',
    description: 'The vehicle is an ambulance, coming from outside the site',
    defaultMessage:
      'No vehicle can get to {names}: {cause, select, blocked {the way in is blocked by {blocker}} narrow {the way in is under {width} wide} other {it would have to drive through the crowd}}.',
  },
  label: {
    id: 'requirement.wayIn',
    defaultMessage: 'EMS corridors with a way in',
  },
  all: {id: 'requirement.wayIn.all', defaultMessage: 'All'},
  some: {
    id: 'requirement.wayIn.some',
    defaultMessage: '{reached, number} of {count, number}',
  },
});

const advice = defineMessages({
  blocked: {
    id: 'advice.corridorUnreachable.blocked',
    defaultMessage: 'Lead the corridor out of the site through an open gate.',
  },
  narrow: {
    id: 'advice.corridorUnreachable.narrow',
    defaultMessage: 'Widen the way in, or lead the corridor out another way.',
  },
  crowd: {
    id: 'advice.corridorUnreachable.crowd',
    defaultMessage:
      'Extend the corridor to a gate, to open ground or to another EMS corridor.',
  },
});

export const corridorUnreachable: Check<BrokenWay & {corridors: Corridor[]}> = {
  title: m.title,
  detect: ({plan, figures}) =>
    [
      ...groupBy(plan.corridors, (_, i) => figures.corridors[i]!.brokenWay),
    ].flatMap(([way, corridors]) =>
      way
        ? {
            at: way.at,
            subjects: refsTo(
              'corridors',
              corridors.map(({id}) => id),
            ),
            excess: 2,
            detail: {...way, corridors},
          }
        : [],
    ),
  isCoveredBy: ({detail: {corridors, blocker}}, {kind, subjects}) =>
    kind === 'corridor-crossed' &&
    corridors.some(({id}) => id === subjects[0]!.id) &&
    blocker?.id === subjects[1]!.id,

  describe({corridors, cause, blocker}, wording) {
    const {format, plan} = wording;
    const ids = corridors.map(({id}) => id);
    return format.intl.formatMessage(m.text, {
      names: objectNames(format.intl, plan, 'corridors', ids, MOST_NAMES),
      cause,
      blocker: blocker && blockerName(wording, blocker),
      width: format.neededWidth(corridors[0]!.minWidthM),
    });
  },
  advice: ({cause}) => advice[cause],

  fixes({at, detail: {corridors, blocker}}, trial) {
    const widened = widenGateAt(trial, corridors[0]!, at);
    return blocker?.list === 'barriers'
      ? [...widened, addVehicleGate(trial, corridors[0]!, at)]
      : widened;
  },

  requirement(wording) {
    if (!hasEmsCorridor(wording)) return null;
    const {format, plan, figures} = wording;
    const {formatMessage} = format.intl;
    const lanes = figures.corridors.filter(
      (_, i) => plan.corridors[i]?.kind === 'ems',
    );
    const count = lanes.length;
    const cutOff = lanes.filter(({brokenWay}) => brokenWay).length;
    // No way in is looked for to a corridor that a vehicle does not fit in.
    const isKnown =
      cutOff > 0 || !lanes.some(lane => lane.tooNarrow || lane.obstructed);
    return {
      label: m.label,
      required: formatMessage(m.all),
      provided: isKnown
        ? formatMessage(m.some, {reached: count - cutOff, count})
        : null,
    };
  },
};
