import {defineMessages} from '@formatjs/intl';

import {
  describeValue,
  sourceOfValue,
  STANDARD_VALUES,
} from '../../../checks/standardValues';
import {scenarioOf} from '../../../plan/edits';
import {FIELD_LABELS} from '../../../plan/fieldLabels';
import type {ZonePolicy} from '../../../plan/records';
import {documentOf} from '../../../text/describeStandard';
import {NO_FIGURE} from '../../../text/formatter';
import {objectNames} from '../../../text/objectName';
import {scenarioName} from '../../../text/scenarioName';
import {standardName} from '../../../text/standardName';
import {terms, zoneTypeWords} from '../../../text/words';
import type {Block, Fact, ReportSource, Section} from '../model';
import {columnIf, columnMakers, notesOf, table} from '../tables';

const m = defineMessages({
  title: {id: 'report.assumptions', defaultMessage: 'Assumptions'},
  policy: {id: 'report.policy', defaultMessage: 'Zone policy'},
  policyFor: {id: 'report.policyFor', defaultMessage: '{type} zones'},
  notes: {id: 'report.policyNotes', defaultMessage: 'Notes'},
  none: {id: 'report.none', defaultMessage: 'None'},
  risk: {
    id: 'report.riskThresholds',
    defaultMessage:
      'Risk thresholds: low below {low}, moderate up to {moderate}, high up to {high}, and critical above that or above a zone’s maximum density.',
  },
  riskByRoom: {
    id: 'report.riskThresholdsByRoom',
    description:
      'Each threshold is the ground that a person has, so less is denser',
    defaultMessage:
      'Risk thresholds: low above {low}, moderate down to {moderate}, high down to {high}, and critical below that or where a zone is denser than its maximum.',
  },
  edition: {
    id: 'report.edition',
    defaultMessage:
      'Check these values against the current edition of the standard that applies to the site.',
  },
  converted: {
    id: 'report.converted',
    defaultMessage:
      'Figures are worked out in metric units and then rounded, so a sum done from those shown may differ slightly.',
  },
});

const sources = defineMessages({
  document: {
    id: 'report.source.document',
    description: '“After” a document: based on it, but not quoted from it',
    defaultMessage: 'After {document}: {values}.',
  },
  user: {
    id: 'report.source.user',
    defaultMessage: 'Changed by the planner: {values}.',
  },
  app: {
    id: 'report.source.app',
    defaultMessage:
      'The other values are this app’s own choice. They and the zone policies are credited to no document.',
  },
  own: {
    id: 'report.source.own',
    defaultMessage:
      'This standard is the planner’s own, and its values are credited to no document.',
  },
});

/** Whose each value is. A document is named only for the values that it gives. */
function sourcesText({plan: {standard}, format: {intl}}: ReportSource): string {
  const {formatMessage: t} = intl;
  const document = documentOf(intl, standard);
  if (!document) return t(sources.own);
  const named = (['document', 'user'] as const).flatMap(source => {
    const labels = STANDARD_VALUES.filter(
      value => sourceOfValue(standard, value) === source,
    ).map(({label}) => t(label));
    if (labels.length === 0) return [];
    return t(sources[source], {document, values: labels.join('; ')});
  });
  return [...named, t(sources.app)].join(' ');
}

function policyTable({plan, format}: ReportSource): Block[] {
  const {formatMessage} = format.intl;
  const {policies} = plan.standard;
  const {words, figures} = columnMakers<ZonePolicy>(format);
  const hasNotes = policies.some(({notes}) => notes.trim());
  return table(
    formatMessage(m.policy),
    policies,
    ({type}) => ({
      name: formatMessage(m.policyFor, {
        type: formatMessage(zoneTypeWords[type]),
      }),
    }),
    [
      ...(['safeDensity', 'maxDensity'] as const).map(key =>
        figures(
          FIELD_LABELS[key],
          'density',
          policy => policy[key],
          policy => ({limit: policy[key]}),
        ),
      ),
      ...columnIf(
        hasNotes,
        words(m.notes, policy => policy.notes || NO_FIGURE),
      ),
    ],
  );
}

function scenarioFacts({plan, analysis, format}: ReportSource): Fact[] {
  const {intl} = format;
  const {formatMessage: t} = intl;
  const scenario = scenarioOf(plan, analysis.scenarioId);
  const closedIds = analysis.exits
    .filter(({state}) => state === 'closed')
    .map(({id}) => id);
  return [
    [t(terms.scenario), scenarioName(intl, plan.scenarios, scenario)],
    [t(terms.multiplier), format.limit('factor', scenario.popMultiplier)],
    [t(terms.airDerate), format.limit('percent', scenario.airDeratePct)],
    [
      t(terms.closedExits),
      objectNames(intl, plan, 'exits', closedIds) || t(m.none),
    ],
  ];
}

/** Every value of the standard and of the scenario, as it was typed. */
export function assumptionsSection(source: ReportSource): Section {
  const {plan, format, riskThresholds} = source;
  const {formatMessage: t} = format.intl;
  const {standard} = plan;
  const [low, moderate, high] = riskThresholds.map(one =>
    format.limit('density', one),
  );
  const facts: Fact[] = [
    [t(terms.standard), standardName(format.intl, standard)],
    ...STANDARD_VALUES.map((value): Fact => [
      t(value.label),
      describeValue(format, standard, value),
    ]),
    ...scenarioFacts(source),
  ];
  return {
    title: t(m.title),
    blocks: [
      {kind: 'facts', facts},
      ...policyTable(source),
      {
        kind: 'text',
        text: t(format.units === 'metric' ? m.risk : m.riskByRoom, {
          low,
          moderate,
          high,
        }),
      },
      {kind: 'text', text: `${sourcesText(source)} ${t(m.edition)}`},
      ...notesOf(format.units === 'imperial' && t(m.converted)),
    ],
  };
}
