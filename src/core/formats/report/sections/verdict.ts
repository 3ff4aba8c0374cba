import {defineMessages} from '@formatjs/intl';

import type {Finding} from '../../../analysis/results';
import {distinct} from '../../../lists';
import {describeFinding, findingTitles} from '../../../text/describeFinding';
import {describeRemedy} from '../../../text/describeFix';
import {terms} from '../../../text/words';
import type {Block, ReportSource, Section} from '../model';
import {notesOf} from '../tables';
import {keyFigures} from './site';

const titles = defineMessages({
  pass: {
    id: 'report.verdict.pass',
    description:
      'A condition is something that the organiser must do or accept',
    defaultMessage:
      'The plan passes{conditions, plural, =0 { its checks} one {, with # condition} other {, with # conditions}}',
  },
  fail: {id: 'report.verdict.fail', defaultMessage: 'The plan fails'},
  empty: {
    id: 'report.verdict.empty',
    defaultMessage: 'Not assessed: the plan is empty',
  },
});

const reasons = defineMessages({
  pass: {
    id: 'report.verdict.pass.reason',
    defaultMessage:
      'On the stated assumptions, every zone is within its safe capacity, a directed crowd clears within {target}, the exit rules are met, and no congestion point or corridor fails.',
  },
  fail: {
    id: 'report.verdict.fail.reason',
    defaultMessage:
      '{count, plural, one {# finding} other {# findings}} must be resolved before this plan is relied on.',
  },
  empty: {
    id: 'report.verdict.empty.reason',
    defaultMessage:
      'No zone has people in it, so neither crowding nor evacuation has been checked.',
  },
});

const m = defineMessages({
  conditions: {
    id: 'report.conditions',
    description: 'Things that the organiser must do or accept',
    defaultMessage: 'Conditions',
  },
  named: {
    id: 'report.conditions.named',
    defaultMessage: 'Conditions: {titles}.',
  },
  mustAccept: {
    id: 'report.conditions.mustAccept',
    defaultMessage:
      'A condition does not fail the plan, but the organiser must act on it or accept it.',
  },
});

/** It names each kind of condition, so that no list of findings can push them out of sight. */
export function verdictBlock({plan, analysis, format}: ReportSource): Block {
  const {formatMessage: t} = format.intl;
  const {site, findings, conditions} = analysis;
  const reason = t(reasons[site.verdict], {
    target: format.target(plan.standard.targetClearMin),
    count: findings.length,
  });
  const kinds = distinct(conditions.map(({kind}) => t(findingTitles[kind])));
  return {
    kind: 'verdict',
    verdict: site.verdict,
    title: t(titles[site.verdict], {conditions: conditions.length}),
    text:
      kinds.length > 0
        ? `${reason} ${t(m.named, {titles: kinds.join('; ')})}`
        : reason,
  };
}

/** Worst first, each with what to do about it. */
function listOf(
  {plan, analysis, format}: ReportSource,
  findings: Finding[],
): Block[] {
  const items = findings.map(finding => ({
    text: describeFinding(format, plan, analysis, finding),
    details: [describeRemedy(format, finding)],
  }));
  return items.length > 0 ? [{kind: 'list', numbered: true, items}] : [];
}

/** What the first page holds: the verdict, the key figures, the findings and the conditions. */
export function openingSections(source: ReportSource): Section[] {
  const {formatMessage: t} = source.format.intl;
  const {findings, conditions} = source.analysis;
  return [
    {blocks: [verdictBlock(source), keyFigures(source)]},
    {title: t(terms.findings), blocks: listOf(source, findings)},
    {
      title: t(m.conditions),
      blocks: [
        ...listOf(source, conditions),
        ...notesOf(conditions.length > 0 && t(m.mustAccept)),
      ],
    },
  ];
}
