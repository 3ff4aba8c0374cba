import {defineMessages} from '@formatjs/intl';

import {scenarioOf} from '../../../plan/edits';
import {terms} from '../../../text/words';
import type {ReportSource, Section} from '../model';
import {columnIf, notesOf, objectTable} from '../tables';
import {zoneColumns} from './zoneColumns';

const m = defineMessages({
  rule: {
    id: 'report.permitted.rule',
    defaultMessage:
      'No zone may hold more than its own figure. The figures add up to the site’s {people}, and together they meet every check that depends on the number of people.',
  },
  fails: {
    id: 'report.permitted.fails',
    defaultMessage:
      'They are no approval of this plan: keeping to them does not resolve a finding that has another cause.',
  },
  more: {
    id: 'report.permitted.more',
    description:
      'A condition is something that the organiser must do or accept',
    defaultMessage:
      'The times and conditions in this document are for a population of {people}. More people take longer to leave, and may need stewards or bring other conditions.',
  },
  crew: {
    id: 'report.permitted.crew',
    description: 'The crew are the people who work on a stage',
    defaultMessage:
      'The site’s figure includes the crew of each stage, whose places cannot be given to the public.',
  },
  multiplier: {
    id: 'report.permitted.multiplier',
    defaultMessage:
      'All figures are people on the site, after the scenario’s multiplier of {factor}.',
  },
});

/** The conditions were found for the people typed in, who may be fewer than are permitted. */
export function morePeopleNote({
  analysis,
  format,
}: ReportSource): string | false {
  const people = format.people(analysis.site.population);
  return (
    analysis.zones.some(zone => zone.permitted > zone.population) &&
    format.intl.formatMessage(m.more, {people})
  );
}

/** One figure for each zone, what limits it, and their sum. */
export function permittedSection(source: ReportSource): Section {
  const {plan, analysis, format} = source;
  const {formatMessage: t} = format.intl;
  const {site, zones} = analysis;
  if (zones.length === 0) return {blocks: []};

  const c = zoneColumns(source);
  const {popMultiplier} = scenarioOf(plan, analysis.scenarioId);
  const hasCrew = zones.some(
    (zone, i) => plan.zones[i]!.type === 'stage' && zone.permitted > 0,
  );
  const rule = t(m.rule, {people: format.people(site.permitted)});
  return {
    title: t(terms.permitted),
    blocks: [
      {
        kind: 'text',
        text: site.verdict === 'fail' ? `${rule} ${t(m.fails)}` : rule,
      },
      ...objectTable(source, 'zones', zones, [
        c.type,
        c.usable,
        c.safeDensity,
        ...columnIf(
          plan.zones.some(({seats}) => seats !== undefined),
          c.seats,
        ),
        c.safe,
        c.population,
        c.permitted,
        c.limitedBy,
      ]),
      ...notesOf(
        morePeopleNote(source),
        hasCrew && t(m.crew),
        popMultiplier !== 1 &&
          t(m.multiplier, {factor: format.limit('factor', popMultiplier)}),
      ),
    ],
  };
}
