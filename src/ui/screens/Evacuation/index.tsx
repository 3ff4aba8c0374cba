import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useAnalysis} from '../../hooks/useAnalysis';
import type {ScreenProps} from '../../navigation/routes';
import {Bottlenecks} from './Bottlenecks';
import {Exits} from './Exits';
import {SiteTime} from './SiteTime';
import {StandardFields} from './StandardFields';
import {ZoneTimes} from './ZoneTimes';

const m = defineMessages({
  findings: {
    id: 'evacuation.seeFindings',
    defaultMessage:
      'The plan fails: see {count, plural, one {# finding} other {# findings}}',
  },
});

export function EvacuationScreen({
  navigation,
}: ScreenProps<'Evacuation'>): ReactElement {
  const {formatMessage} = useIntl();
  const {analysis, status} = useAnalysis();
  const count = analysis?.findings.length ?? 0;
  return (
    <Screen
      dock={
        count > 0 && (
          <Button
            variant="outlined"
            danger
            label={formatMessage(m.findings, {count})}
            onPress={() =>
              navigation.navigate('Findings', undefined, {pop: true})
            }
          />
        )
      }>
      <SiteTime site={analysis?.site} status={status} />
      {analysis && (
        <>
          <ZoneTimes zones={analysis.zones} status={status} />
          <Bottlenecks bottlenecks={analysis.bottlenecks} status={status} />
        </>
      )}
      <Exits figures={status === 'current' ? analysis?.exits : undefined} />
      <StandardFields />
    </Screen>
  );
}
