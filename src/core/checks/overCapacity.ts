import {defineMessages} from '@formatjs/intl';

import type {CheckedZone} from '../analysis/results';
import {least} from '../geometry/vectors';
import {FIELD_LABELS} from '../plan/fieldLabels';
import type {Check} from './check';
import {admitFewer} from './fixes/admitFewer';
import {centreOfZone, occupiedZones, refsTo} from './subjects';
import {zoneName} from './words';

const m = defineMessages({
  title: {id: 'finding.title.overCapacity', defaultMessage: 'Too many people'},
  over: {
    id: 'finding.overCapacity',
    defaultMessage:
      '{name} has {people, plural, one {# person} other {# people}}. Its safe capacity is {capacity, number}.',
  },
  critical: {
    id: 'finding.critical',
    defaultMessage: '{name} is at a critical density: {density}.',
  },
  advice: {
    id: 'advice.overCapacity',
    defaultMessage: 'Enlarge the zone, or admit fewer people.',
  },
  rule: {id: 'requirement.capacity', defaultMessage: 'People in each zone'},
  required: {
    id: 'requirement.capacity.required',
    defaultMessage: 'Within its safe capacity, and not critical',
  },
  provided: {
    id: 'requirement.capacity.provided',
    defaultMessage: 'Fullest: {people, number} of {capacity, number} ({name})',
  },
});

const fullnessOf = ({fullness}: CheckedZone): number => fullness ?? Infinity;

export const overCapacity: Check<CheckedZone> = {
  title: m.title,
  values: [
    {
      form: 'number',
      key: 'safeDensity',
      label: FIELD_LABELS.safeDensity,
      group: 'crowd',
      quantity: 'density',
      rule: 'safeDensity',
      credited: [
        'planning-default',
        'uk-marquee',
        'germany-open-air',
        'us-assembly',
      ],
    },
    {
      form: 'number',
      key: 'maxDensity',
      label: FIELD_LABELS.maxDensity,
      group: 'crowd',
      quantity: 'density',
      rule: 'maxDensity',
      credited: ['uk-sports-ground', 'uk-marquee', 'us-assembly'],
    },
  ],

  detect: measured =>
    occupiedZones(measured)
      .filter(
        zone => zone.population > zone.safeCapacity || zone.risk === 'critical',
      )
      .map(zone => ({
        at: centreOfZone(measured, zone.id),
        subjects: refsTo('zones', [zone.id]),
        excess: Math.max(1, fullnessOf(zone)),
        detail: zone,
      })),

  describe({id, population, safeCapacity, density}, wording) {
    const {format} = wording;
    return format.intl.formatMessage(
      population > safeCapacity ? m.over : m.critical,
      {
        name: zoneName(wording, id),
        people: population,
        capacity: safeCapacity,
        density: format.density(density),
      },
    );
  },
  advice: m.advice,
  fixes: ({detail: {id, population, safeCapacity}}, trial) => [
    admitFewer(trial, [id], population - safeCapacity),
  ],

  requirement(wording) {
    const {formatMessage} = wording.format.intl;
    const fullest = least(occupiedZones(wording), zone => -fullnessOf(zone));
    return {
      label: m.rule,
      required: formatMessage(m.required),
      provided: fullest
        ? formatMessage(m.provided, {
            people: fullest.population,
            capacity: fullest.safeCapacity,
            name: zoneName(wording, fullest.id),
          })
        : null,
    };
  },
};
