import {defineMessages} from '@formatjs/intl';

import {settleStandard} from '../../../plan/copies';
import {scenarioOf} from '../../../plan/edits';
import type {ZonePolicy} from '../../../plan/records';
import {SHIPPED_STANDARDS} from '../../../plan/standards';
import {NO_FIGURE} from '../../../text/formatter';
import {objectNames} from '../../../text/objectName';
import type {Quantity} from '../../../text/quantities';
import {scenarioName} from '../../../text/scenarioName';
import {standardName} from '../../../text/standardName';
import {terms, zoneTypeWords} from '../../../text/words';
import type {Block, ReportSource, Section} from '../model';
import {columnMakers, table} from '../tables';

const m = defineMessages({
  title: {id: 'report.assumptions', defaultMessage: 'Assumptions'},
  safeDensity: {id: 'report.safeDensity', defaultMessage: 'Safe density'},
  maxDensity: {id: 'report.maxDensity', defaultMessage: 'Maximum density'},
  policy: {id: 'report.policy', defaultMessage: 'Zone policy'},
  policyFor: {id: 'report.policyFor', defaultMessage: '{type} zones'},
  notes: {id: 'report.policyNotes', defaultMessage: 'Notes'},
  none: {id: 'report.none', defaultMessage: 'None'},
  risk: {
    id: 'report.riskThresholds',
    defaultMessage:
      'Risk thresholds: low below {low}, moderate up to {moderate}, high up to {high}, and critical above that or above a zone’s maximum density.',
  },
  edition: {
    id: 'report.edition',
    defaultMessage:
      'Check these values against the current edition of the standard that applies to the site.',
  },
});

const origins = defineMessages({
  'planning-default': {
    id: 'report.origin.planningDefault',
    defaultMessage:
      'The safe density follows the 0.5 m² per person in HSE’s event safety guide.',
  },
  'uk-sports-ground': {
    id: 'report.origin.ukSportsGround',
    defaultMessage:
      'The values follow the Guide to Safety at Sports Grounds, for level routes.',
  },
  'germany-open-air': {
    id: 'report.origin.germanyOpenAir',
    defaultMessage:
      'The values follow MVStättVO §§ 1 and 7: 1.2 m for 600 people, put as a rate over 10 minutes.',
  },
});

/** Names a source only while the values are still the ones that shipped. */
function editionText({plan, format: {intl}}: ReportSource): string {
  const {standard} = settleStandard(plan, SHIPPED_STANDARDS);
  const edition = intl.formatMessage(m.edition);
  if (!SHIPPED_STANDARDS.includes(standard)) return edition;
  const origin = origins[standard.id as keyof typeof origins];
  return `${intl.formatMessage(origin)} ${edition}`;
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
      figures(m.safeDensity, 'density', policy => policy.safeDensity),
      figures(m.maxDensity, 'density', policy => policy.maxDensity),
      ...(hasNotes
        ? [words(m.notes, policy => policy.notes || NO_FIGURE)]
        : []),
    ],
  );
}

export function assumptionsSection(source: ReportSource): Section {
  const {plan, analysis, format, riskThresholds} = source;
  const {formatMessage: t} = format.intl;
  const {standard} = plan;
  const scenario = scenarioOf(plan, analysis.scenarioId);
  const closedIds = analysis.exits
    .filter(({state}) => state === 'closed')
    .map(({id}) => id);
  // As they were typed, so that the figures can be worked out again from them.
  const stated = (quantity: Quantity, value: number): string =>
    format.measure(quantity, value, {digits: 3});
  const [low, moderate, high] = riskThresholds.map(one =>
    stated('density', one),
  );
  return {
    title: t(m.title),
    blocks: [
      {
        kind: 'facts',
        facts: [
          [t(terms.standard), standardName(format.intl, standard)],
          [t(m.safeDensity), stated('density', standard.safeDensity)],
          [t(m.maxDensity), stated('density', standard.maxDensity)],
          [t(terms.flowRate), stated('flowRate', standard.flowRatePpmPerM)],
          [t(terms.walkSpeed), stated('speed', standard.walkSpeedMps)],
          [t(terms.target), stated('minutes', standard.targetClearMin)],
          [
            t(terms.maxTravel),
            standard.maxTravelM === null
              ? t(m.none)
              : format.length(standard.maxTravelM),
          ],
          [
            t(terms.scenario),
            scenarioName(format.intl, plan.scenarios, scenario),
          ],
          [t(terms.multiplier), stated('factor', scenario.popMultiplier)],
          [t(terms.airDerate), stated('percent', scenario.airDeratePct)],
          [
            t(terms.closedExits),
            objectNames(format.intl, plan, 'exits', closedIds) || t(m.none),
          ],
        ],
      },
      ...policyTable(source),
      {kind: 'text', text: t(m.risk, {low, moderate, high})},
      {kind: 'text', text: editionText(source)},
    ],
  };
}
