import {defineMessages} from '@formatjs/intl';

import {SEPARATE_M} from '../analysis/evacuation/exits';
import {least} from '../geometry/vectors';
import {greatestOf} from '../lists';
import type {Check, Measured} from './check';
import {addExits} from './fixes/addExits';
import {admitFewer} from './fixes/admitFewer';
import {otherExits} from './fixes/otherExits';
import {centreOfZone, occupiedIds, occupiedZones} from './subjects';
import {exitNames, ruleWords} from './words';

const m = defineMessages({
  title: {id: 'finding.title.tooFewExits', defaultMessage: 'Too few exits'},
  text: {
    id: 'finding.tooFewExits',
    defaultMessage:
      '{people, plural, one {# person needs} other {# people need}} {needed, number} separate exits, and the site has {count, number}.{merged, select, true { Exits under {apart} apart count as one.} other {}}',
  },
  useless: {
    id: 'finding.tooFewExits.useless',
    description: 'Follows the count of separate exits',
    defaultMessage:
      '{text} {exits} {count, plural, one {does not count: it is} other {do not count: they are}} blocked, or linked to no zone with people.',
  },
  advice: {
    id: 'advice.tooFewExits',
    defaultMessage: 'Add exits, well apart, or admit fewer people.',
  },
  rule: {
    id: 'requirement.separateExits',
    description: 'Exits that are far enough apart not to be blocked together',
    defaultMessage: 'Separate exits',
  },
  value: {id: 'standard.exitsNeeded', defaultMessage: 'Exits needed'},
});

type Detail = {
  people: number;
  needed: number;
  count: number;
  /** Some exits are so near each other that they count as one. */
  merged: boolean;
  /** Drawn as open to the public, so a planner would count them. */
  uselessIds: string[];
};

function countOf({plan, figures: {site, waysOut, exits}}: Measured): Detail {
  const counted = new Set(waysOut.separateExits.flat());
  return {
    people: site.population,
    needed: greatestOf(plan.standard.exitsNeeded, ([above, needed]) =>
      site.population > above ? needed : 0,
    ),
    count: waysOut.separateExits.length,
    merged: waysOut.separateExits.some(ids => ids.length > 1),
    uselessIds: exits
      .filter(({state}) => state === 'open' || state === 'fenced-in')
      .map(({id}) => id)
      .filter(id => !counted.has(id)),
  };
}

export const tooFewExits: Check<Detail> = {
  title: m.title,
  values: [
    {
      form: 'table',
      key: 'exitsNeeded',
      label: m.value,
      group: 'exits',
      credited: ['us-assembly'],
    },
  ],

  detect(measured) {
    const detail = countOf(measured);
    if (detail.count >= detail.needed) return [];
    const fullest = least(occupiedZones(measured), zone => -zone.population)!;
    const at = centreOfZone(measured, fullest.id);
    return [{at, subjects: [], excess: detail.needed / detail.count, detail}];
  },
  isCoveredBy: ({detail}, {kind}) =>
    detail.count === 0 && (kind === 'no-exit' || kind === 'cut-off'),

  describe({uselessIds, ...detail}, wording) {
    const {format} = wording;
    const text = format.intl.formatMessage(m.text, {
      ...detail,
      apart: format.length(SEPARATE_M),
    });
    if (uselessIds.length === 0) return text;
    return format.intl.formatMessage(m.useless, {
      text,
      exits: exitNames(wording, uselessIds),
      count: uselessIds.length,
    });
  },
  advice: m.advice,

  fixes(found, trial) {
    const {people, count} = found.detail;
    const zoneIds = occupiedIds(trial);
    const [served] = trial.plan.standard.exitsNeeded.find(
      ([, exits]) => exits > count,
    )!;
    return [
      ...otherExits(trial, zoneIds),
      addExits(trial, found, zoneIds),
      admitFewer(trial, zoneIds, people - served),
    ];
  },

  requirement(wording) {
    const {intl, number} = wording.format;
    const {people, needed, count} = countOf(wording);
    return {
      label: m.rule,
      required: intl.formatMessage(ruleWords.atLeast, {
        limit: number(Math.max(1, needed)),
      }),
      provided: people > 0 ? number(count) : null,
      isBroken: people > 0 && count === 0,
    };
  },
};
