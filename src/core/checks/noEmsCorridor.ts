import {defineMessages} from '@formatjs/intl';

import {least} from '../geometry/vectors';
import type {Check} from './check';
import {hasEmsCorridor} from './corridorWords';
import {centreOfZone} from './subjects';
import {ruleWords} from './words';

const m = defineMessages({
  title: {
    id: 'finding.title.noEmsCorridor',
    description: 'EMS is the emergency medical services',
    defaultMessage: 'No EMS corridor',
  },
  text: {
    id: 'finding.noEmsCorridor',
    defaultMessage:
      'The site holds {people} people, and has no corridor kept clear for an ambulance.',
  },
  advice: {
    id: 'advice.noEmsCorridor',
    defaultMessage:
      'Draw an EMS corridor from the road, or agree another way in with the ambulance service.',
  },
  label: {id: 'requirement.emsCorridors', defaultMessage: 'EMS corridors'},
});

const NEEDED_ABOVE = 500;

export const noEmsCorridor: Check<{people: number}> = {
  title: m.title,
  detect(measured) {
    const {site, zones} = measured.figures;
    if (site.population <= NEEDED_ABOVE || hasEmsCorridor(measured)) return [];
    const fullest = least(zones, ({population}) => -population)!;
    return [
      {
        at: centreOfZone(measured, fullest.id),
        subjects: [],
        excess: 1,
        isCondition: true,
        detail: {people: site.population},
      },
    ];
  },
  describe: ({people}, {format}) =>
    format.intl.formatMessage(m.text, {people: format.people(people)}),
  advice: m.advice,

  requirement({format, plan, figures}) {
    if (figures.site.population <= NEEDED_ABOVE) return null;
    const count = plan.corridors.filter(({kind}) => kind === 'ems').length;
    return {
      label: m.label,
      required: format.intl.formatMessage(ruleWords.atLeast, {limit: 1}),
      provided: format.intl.formatNumber(count),
    };
  },
};
