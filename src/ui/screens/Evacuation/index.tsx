import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {AfterOpening} from '../../components/AfterOpening';
import {Button} from '../../components/Button';
import {FindingsButton} from '../../components/FindingsButton';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SiteFigureRows} from '../../components/SiteFigureRows';
import {useAnalysis} from '../../hooks/useAnalysis';
import type {ScreenProps} from '../../navigation/routes';
import {Bottlenecks} from './Bottlenecks';
import {Exits} from './Exits';
import {SiteTime} from './SiteTime';
import {StandardFields} from './StandardFields';
import {ZoneTimes} from './ZoneTimes';

const m = defineMessages({
  routes: {id: 'evacuation.seeRoutes', defaultMessage: 'See the routes'},
});

export function EvacuationScreen({
  navigation,
}: ScreenProps<'Evacuation'>): ReactElement {
  const {formatMessage} = useIntl();
  const {analysis, status} = useAnalysis();
  const count = analysis?.findings.length ?? 0;
  const conditions = analysis?.conditions.length ?? 0;
  return (
    <Screen
      dock={
        count + conditions > 0 && (
          <FindingsButton count={count} conditions={conditions} />
        )
      }>
      <SiteTime />
      {analysis && (
        <>
          <Section>
            <SiteFigureRows site={analysis.site} status={status} />
            {analysis.routes.length > 0 && (
              <Button
                variant="outlined"
                icon="alt-route"
                label={formatMessage(m.routes)}
                onPress={() =>
                  navigation.navigate('HeatMap', undefined, {pop: true})
                }
              />
            )}
          </Section>
          <Bottlenecks bottlenecks={analysis.bottlenecks} status={status} />
        </>
      )}
      <AfterOpening>
        {analysis && <ZoneTimes zones={analysis.zones} status={status} />}
        <Exits analysis={status === 'current' ? analysis : null} />
        <StandardFields />
      </AfterOpening>
    </Screen>
  );
}
