import type {ReactElement} from 'react';
import {defineMessages, type MessageDescriptor} from 'react-intl';

import type {Clearance} from '../../../core/analysis/results';
import type {Standard} from '../../../core/plan/records';
import {statusWords} from '../../../core/text/words';
import {verdictToShow} from '../../components/Badge';
import {Dated} from '../../components/Dated';
import {Text} from '../../components/Text';
import {VerdictBanner} from '../../components/VerdictBanner';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {useProgress} from '../../hooks/useProgress';
import {colours} from '../../theme';

const m = defineMessages({
  label: {
    id: 'evacuation.site',
    defaultMessage: 'Site T_clear, everyone leaving',
  },
  within: {
    id: 'evacuation.within',
    defaultMessage: 'Within the target of {target}.',
  },
  over: {id: 'evacuation.over', defaultMessage: 'Over the target of {target}.'},
  tooFar: {
    id: 'evacuation.tooFar',
    defaultMessage:
      'In time, but some people are past the maximum travel distance.',
  },
  stranded: {
    id: 'evacuation.stranded',
    defaultMessage: 'Some people cannot get out',
  },
  placeExit: {
    id: 'evacuation.placeExit',
    defaultMessage: 'Place one on the map with the Exit tool to get a time.',
  },
  checking: {
    id: 'evacuation.stillChecking',
    defaultMessage:
      'The target is {target}. The other checks are still running.',
  },
  delay: {
    id: 'evacuation.withDelay',
    defaultMessage: 'It includes a start delay of {delay}.',
  },
  planFails: {
    id: 'evacuation.planFails',
    defaultMessage: 'The plan still fails another check.',
  },
});

function reasonFor(
  {tClearMin, evacuation}: Clearance,
  {targetClearMin}: Standard,
): MessageDescriptor | null {
  if (evacuation === 'empty') return statusWords.empty;
  if (tClearMin === null) return null;
  if (evacuation === 'pass') return m.within;
  return tClearMin > targetClearMin ? m.over : m.tooFar;
}

/** The site's time against its target. The time shows as soon as it is known; a pass waits for every check. */
export function SiteTime(): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const standard = useProject(({plan}) => plan.standard);
  const hasExits = useProject(({plan}) => plan.exits.length > 0);
  const {analysis, status, progress} = useAnalysis();
  const running = useProgress(progress);
  const early = status === 'stale' ? running?.site : undefined;
  const site = early ?? analysis?.site;
  const verdict = verdictToShow(status, analysis?.site.evacuation);
  const time = site?.tClearMin ?? null;
  const isStranded = time === null && site?.evacuation === 'fail';

  function reason(): MessageDescriptor | null {
    if (early && time !== null) return m.checking;
    if (status !== 'current') return statusWords[status];
    if (isStranded && !hasExits) return m.placeExit;
    return site ? reasonFor(site, standard) : null;
  }
  const hasDelay = time !== null && standard.startDelayMin > 0;
  const words = [reason(), hasDelay ? m.delay : null]
    .filter(sentence => sentence !== null)
    .map(sentence =>
      formatMessage(sentence, {
        target: format.target(standard.targetClearMin),
        delay: format.target(standard.startDelayMin),
      }),
    )
    .join(' ');

  return (
    <VerdictBanner
      testID="evacuation-site"
      label={formatMessage(m.label)}
      verdict={verdict}>
      <Dated status={early ? 'current' : status}>
        {isStranded ? (
          <Text variant="heading">
            {formatMessage(hasExits ? m.stranded : statusWords.noExit)}
          </Text>
        ) : (
          <Text variant="display">
            {format.minutes(time, standard.targetClearMin)}
          </Text>
        )}
      </Dated>
      {words ? <Text>{words}</Text> : null}
      {verdict === 'pass' && analysis?.site.verdict === 'fail' && (
        <Text variant="strong" colour={colours.danger}>
          {formatMessage(m.planFails)}
        </Text>
      )}
    </VerdictBanner>
  );
}
