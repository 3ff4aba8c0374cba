import {defineMessages} from '@formatjs/intl';

import {describeFinding} from '../../../text/describeFinding';
import {describeRemedy} from '../../../text/describeFix';
import {objectName} from '../../../text/objectName';
import type {Block, ReportSource} from '../model';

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

const m = defineMessages({
  lostInTime: {
    id: 'report.exitLost.inTime',
    defaultMessage:
      'With the worst single exit lost ({exit}), the site clears in {time}, within the target.',
  },
  lostLate: {
    id: 'report.exitLost.late',
    defaultMessage:
      'The check for a lost exit fails: without {exit}, the site clears in {time} against a target of {target}, or people walk too far. This check is not part of the verdict.',
  },
  lostStrands: {
    id: 'report.exitLost.strands',
    defaultMessage:
      'The check for a lost exit fails: without {exit}, some people have no way out. This check is not part of the verdict.',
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
export function findingBlocks({plan, analysis, format}: ReportSource): Block[] {
  const items = analysis.findings.map(finding => ({
    text: describeFinding(format, plan, analysis, finding),
    details: [describeRemedy(format, finding)],
  }));
  return items.length > 0 ? [{kind: 'list', numbered: true, items}] : [];
}

export function exitLostBlocks({
  plan,
  analysis,
  format,
}: ReportSource): Block[] {
  const lost = analysis.site.worstExitLost;
  if (!lost) return [];
  const {targetClearMin} = plan.standard;
  const values = {
    exit: objectName(format.intl, plan, {list: 'exits', id: lost.exitId}),
    time: format.minutes(lost.tClearMin, targetClearMin),
    target: format.target(targetClearMin),
  };
  if (lost.evacuation === 'pass') {
    return [
      {kind: 'text', text: format.intl.formatMessage(m.lostInTime, values)},
    ];
  }
  const message = lost.tClearMin === null ? m.lostStrands : m.lostLate;
  return [{kind: 'warning', text: format.intl.formatMessage(message, values)}];
}
