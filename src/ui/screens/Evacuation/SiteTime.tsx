import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {SiteFigures} from '../../../core/analysis/results';
import {statusWords} from '../../../core/text/words';
import {verdictToShow, type AnalysisStatus} from '../../components/Badge';
import {Dated} from '../../components/Dated';
import {Section} from '../../components/Section';
import {SiteFigureRows} from '../../components/SiteFigureRows';
import {Text} from '../../components/Text';
import {VerdictBanner} from '../../components/VerdictBanner';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';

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
});

type Props = {site: SiteFigures | undefined; status: AnalysisStatus};

export function SiteTime({site, status}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const {targetClearMin, maxTravelM} = plan.standard;
  const verdict = verdictToShow(status, site?.evacuation);
  const time = site?.tClearMin ?? null;

  const isTooFar = maxTravelM !== null && (time ?? 0) <= targetClearMin;
  const reason =
    verdict === 'pass'
      ? m.within
      : verdict === 'fail'
        ? time !== null && (isTooFar ? m.tooFar : m.over)
        : statusWords[verdict];

  return (
    <>
      <VerdictBanner
        testID="evacuation-site"
        label={formatMessage(m.label)}
        verdict={verdict}>
        <Dated status={status}>
          {time === null && site?.evacuation === 'fail' ? (
            <Text variant="heading">{formatMessage(m.stranded)}</Text>
          ) : (
            <Text variant="display">
              {format.minutes(time, targetClearMin)}
            </Text>
          )}
        </Dated>
        {reason && (
          <Text>
            {formatMessage(reason, {target: format.target(targetClearMin)})}
          </Text>
        )}
      </VerdictBanner>
      {site && (
        <Section>
          <SiteFigureRows site={site} status={status} />
        </Section>
      )}
    </>
  );
}
