import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {Analysis} from '../../../core/analysis/results';
import {statusWords} from '../../../core/text/words';
import {verdictToShow, type AnalysisStatus} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Dated} from '../../components/Dated';
import {Section} from '../../components/Section';
import {SiteFigureRows} from '../../components/SiteFigureRows';
import {Text} from '../../components/Text';
import {VerdictBanner} from '../../components/VerdictBanner';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {useVerdict} from '../../hooks/useVerdict';

const m = defineMessages({
  label: {id: 'findings.verdict', defaultMessage: 'The plan’s verdict'},
  count: {
    id: 'findings.count',
    defaultMessage:
      '{count, plural, =0 {Nothing} one {# thing} other {# things}} to put right',
  },
  fail: {
    id: 'findings.fail',
    defaultMessage: 'Tap a finding to see it on the map.',
  },
  pass: {
    id: 'findings.passes',
    defaultMessage:
      'The site clears in {time}, within the target of {target}. Every zone is within its safe capacity, the exit rules are met, and no corridor or congestion point fails.',
  },
  conditions: {
    id: 'findings.conditions',
    description:
      'A condition is something that the organiser must do or accept',
    defaultMessage:
      '{count, plural, one {# thing} other {# things}} to do or accept',
  },
  evacuation: {
    id: 'findings.seeEvacuation',
    defaultMessage: 'See each zone’s time',
  },
});

type Props = {analysis: Analysis | null; status: AnalysisStatus};

/** A long run gives its verdict here before its findings are listed. */
export function PlanVerdict(): ReactElement {
  const figures = useAnalysis();
  const {analysis, status} = figures;
  const known = useVerdict(figures);
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const target = useProject(({plan}) => plan.standard.targetClearMin);
  const verdict = verdictToShow(status, analysis?.site.verdict);
  const count = analysis?.findings.length ?? 0;
  const conditions = analysis?.conditions.length ?? 0;
  const heading =
    count === 0 && conditions > 0
      ? formatMessage(m.conditions, {count: conditions})
      : formatMessage(m.count, {count});

  return (
    <VerdictBanner
      testID="plan-verdict"
      label={formatMessage(m.label)}
      verdict={known.verdict}
      conditions={known.conditions}>
      {(verdict === 'pass' || count > 0) && (
        <Dated status={status}>
          <Text variant="heading">{heading}</Text>
        </Dated>
      )}
      <Text>
        {formatMessage({...m, ...statusWords}[verdict], {
          time: format.minutes(analysis?.site.tClearMin, target),
          target: format.target(target),
        })}
      </Text>
    </VerdictBanner>
  );
}

/** The figures of a plan that passes. They come after its conditions. */
export function PassFigures({analysis, status}: Props): ReactElement | null {
  const {formatMessage} = useFormatter().intl;
  const navigation = useNavigation();
  if (status !== 'current' || analysis?.site.verdict !== 'pass') return null;
  return (
    <Section>
      <SiteFigureRows site={analysis.site} status={status} />
      <Button
        variant="outlined"
        label={formatMessage(m.evacuation)}
        onPress={() =>
          navigation.navigate('Evacuation', undefined, {pop: true})
        }
      />
    </Section>
  );
}
