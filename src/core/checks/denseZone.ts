import {defineMessages} from '@formatjs/intl';

import {policyFor} from '../analysis/occupancy';
import type {Check} from './check';
import {centreOfZone, refsTo} from './subjects';
import {zoneNames} from './words';

const m = defineMessages({
  title: {
    id: 'condition.title.denseZone',
    defaultMessage: 'Denser than the standard',
  },
  text: {
    id: 'condition.denseZone',
    defaultMessage:
      '{zones} {count, plural, one {has a safe density of its own:} other {have safe densities of their own, {units, select, imperial {down} other {up}} to}} {density}, where the standard gives {usual}.',
  },
  advice: {
    id: 'advice.denseZone',
    defaultMessage:
      'Agree this with the authority, and watch the crowd there throughout.',
  },
});

type Dense = {id: string; density: number; usual: number};

/** One condition for all such zones, the densest first. */
export const denseZone: Check<Dense[]> = {
  title: m.title,

  detect(measured) {
    const {plan, figures} = measured;
    const zones = figures.zones
      .flatMap(({id, population, safeDensity: density}, i) => {
        const type = plan.zones[i]?.type;
        const usual = type && policyFor(plan.standard, type).safeDensity;
        return usual && population > 0 && density > usual
          ? {id, density, usual}
          : [];
      })
      .sort((a, b) => b.density - a.density);
    const [densest] = zones;
    if (!densest) return [];
    return [
      {
        at: centreOfZone(measured, densest.id),
        subjects: refsTo(
          'zones',
          zones.map(({id}) => id),
        ),
        excess: densest.density / densest.usual,
        isCondition: true,
        detail: zones,
      },
    ];
  },

  describe(zones, wording) {
    const {intl, limit, units} = wording.format;
    const {density, usual} = zones[0]!;
    return intl.formatMessage(m.text, {
      zones: zoneNames(
        wording,
        zones.map(({id}) => id),
      ),
      count: zones.length,
      units,
      density: limit('density', density),
      usual: limit('density', usual),
    });
  },
  advice: m.advice,
};
