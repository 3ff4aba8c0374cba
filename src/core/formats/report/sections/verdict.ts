import {defineMessages} from '@formatjs/intl';

import {describeFinding} from '../../../text/describeFinding';
import {describeRemedy} from '../../../text/describeFix';
import {terms} from '../../../text/words';
import type {Block, ReportSource, Section} from '../model';
import {keyFigures} from './site';

const titles = defineMessages({
  pass: {
    id: 'report.verdict.pass',
    defaultMessage: 'The plan passes its checks',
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
      'On the stated assumptions, every zone is within its safe capacity, the site clears within {target}, and no congestion point or corridor is flagged.',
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

export function verdictBlock({plan, analysis, format}: ReportSource): Block {
  const {formatMessage} = format.intl;
  const {verdict} = analysis.site;
  return {
    kind: 'verdict',
    verdict,
    title: formatMessage(titles[verdict]),
    text: formatMessage(reasons[verdict], {
      target: format.target(plan.standard.targetClearMin),
      count: analysis.findings.length,
    }),
  };
}

/** Every finding, worst first, with what would clear it. */
function findingBlocks({plan, analysis, format}: ReportSource): Block[] {
  const items = analysis.findings.map(finding => ({
    text: describeFinding(format, plan, analysis, finding),
    details: [describeRemedy(format, finding)],
  }));
  return items.length > 0 ? [{kind: 'list', numbered: true, items}] : [];
}

/** What the first page holds: the verdict, the key figures and the reasons. */
export function openingSections(source: ReportSource): Section[] {
  const {formatMessage: t} = source.format.intl;
  return [
    {blocks: [verdictBlock(source), keyFigures(source)]},
    {title: t(terms.findings), blocks: findingBlocks(source)},
  ];
}
