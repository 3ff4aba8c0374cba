import {defineMessages} from '@formatjs/intl';

import {describeVerdict} from '../../../text/describeFinding';
import {limitWords, terms} from '../../../text/words';
import type {Block, ReportSource, Section} from '../model';
import {notesOf, verdictCell} from '../tables';

const m = defineMessages({
  title: {id: 'report.site.title', defaultMessage: 'Site totals'},
  inZones: {
    id: 'report.site.inZones',
    defaultMessage: 'In {count, plural, one {# zone} other {# zones}}',
  },
  time: {
    id: 'report.site.clearance',
    description: 'The time in which everybody gets out',
    defaultMessage: 'Clearance time',
  },
  directed: {
    id: 'report.site.directed',
    description:
      'Stewards send people to the exits that clear the site soonest',
    defaultMessage: 'Target {time}. Everyone leaving, directed',
  },
  noTime: {
    id: 'report.site.noTime',
    defaultMessage: 'Target {time}. Some people cannot get out',
  },
  undirected: {
    id: 'report.site.undirected',
    defaultMessage: 'If nobody directs the crowd',
  },
  groundOnly: {
    id: 'report.site.groundOnly',
    defaultMessage:
      'Both capacities count only ground and seats, not the ways out.',
  },
  stages: {
    id: 'report.site.stagesApart',
    defaultMessage:
      'Site areas and capacities leave out stages. Population and permitted occupancy count their crews too.',
  },
});

export const {maximumNote} = defineMessages({
  maximumNote: {
    id: 'report.maximumNote',
    description: 'Maximum capacity is the point past which a crowd is critical',
    defaultMessage:
      'Maximum capacity is no figure to plan for: plan for the permitted occupancy.',
  },
});

/** The figures that a reader looks for first. */
export function keyFigures({plan, analysis, format}: ReportSource): Block {
  const {formatMessage: t} = format.intl;
  const {site} = analysis;
  const {targetClearMin} = plan.standard;
  const isTrapped = site.tClearMin === null && site.evacuation === 'fail';
  return {
    kind: 'figures',
    figures: [
      {
        label: t(terms.population),
        value: format.people(site.population),
        note: t(m.inZones, {count: plan.zones.length}),
      },
      {
        label: t(terms.permitted),
        value: format.people(site.permitted),
        note: t(limitWords[site.permittedLimit]),
      },
      {
        label: t(m.time),
        value: format.minutes(site.tClearMin, targetClearMin),
        note: t(isTrapped ? m.noTime : m.directed, {
          time: format.target(targetClearMin),
        }),
      },
      {
        label: t(terms.nearestExit),
        value: format.minutes(site.nearestExitMin, targetClearMin),
        note: t(m.undirected),
      },
    ],
  };
}

export function siteSection({plan, format, analysis}: ReportSource): Section {
  const {formatMessage: t} = format.intl;
  const {site} = analysis;
  return {
    title: t(m.title),
    blocks: [
      {
        kind: 'facts',
        facts: [
          [t(terms.grossArea), format.measure('area', site.grossM2)],
          [t(terms.usableArea), format.measure('area', site.usableM2)],
          [t(terms.safeCapacity), format.people(site.safeCapacity)],
          [t(terms.maxCapacity), format.people(site.maxCapacity)],
          [t(terms.evacuation), verdictCell(format, site.evacuation)],
          [
            t(terms.verdict),
            {
              text: describeVerdict(
                format.intl,
                site.verdict,
                analysis.conditions.length,
              ),
              tone: site.verdict,
            },
          ],
        ],
      },
      ...notesOf(
        t(m.groundOnly),
        t(maximumNote),
        plan.zones.some(({type}) => type === 'stage') && t(m.stages),
      ),
    ],
  };
}
