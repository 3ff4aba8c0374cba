import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useWindowDimensions} from 'react-native';

import {capacityReport} from '../../../core/formats/report/capacityReport';
import {disclaimer} from '../../../core/formats/report/document';
import type {Plan} from '../../../core/plan/records';
import {verdictWords} from '../../../core/text/words';
import {Busy} from '../../components/Busy';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {usePreferences} from '../../contexts/PreferencesContext';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {useRibbons} from '../../hooks/useRibbons';
import type {ScreenProps} from '../../navigation/routes';
import {screenTitles} from '../../navigation/screenTitles';
import {sizes, space} from '../../theme';
import {DetailsSheet} from '../Export/DetailsSheet';
import {ReportList} from './ReportList';

const m = defineMessages({
  failed: {
    id: 'results.failed',
    defaultMessage:
      'This plan could not be analysed. Undo your last edit, or export the project to keep it.',
  },
});

/** Held still under the details sheet, or each keystroke would write the report again. */
function useShownPlan(isHeld: boolean): Plan {
  const plan = useProject(state => state.plan);
  const [shown, setShown] = useState(plan);
  if (!isHeld && shown !== plan) setShown(plan);
  return isHeld ? shown : plan;
}

export function ResultsScreen({
  navigation,
}: ScreenProps<'Results'>): ReactElement {
  const {formatMessage} = useIntl();
  const format = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const plan = useShownPlan(isEditing);
  const riskThresholds = usePreferences(all => all.riskThresholds);
  const {analysis, status} = useAnalysis();
  const ribbons =
    useRibbons(status === 'current' ? analysis : null) ?? undefined;
  const [date] = useState(() => new Date());
  const planWidth =
    Math.min(useWindowDimensions().width, sizes.column) - 2 * space.page;
  // A large report takes a while, so the screen opens first, with its spinner.
  const hasOpened = useDeferredValue(true, false);
  const report = useMemo(
    () =>
      hasOpened && status === 'current' && analysis
        ? capacityReport({
            plan,
            analysis,
            riskThresholds,
            format,
            date,
            planWidth,
            ribbons,
          })
        : null,
    [
      hasOpened,
      status,
      plan,
      analysis,
      riskThresholds,
      format,
      date,
      planWidth,
      ribbons,
    ],
  );

  return (
    <Screen
      scroll={false}
      dock={
        <>
          <Text
            variant="note"
            maxFontSizeMultiplier={1.3}
            testID="results.disclaimer">
            {formatMessage(disclaimer)}
          </Text>
          <Button
            label={formatMessage(screenTitles.Export)}
            onPress={() => navigation.navigate('Export')}
          />
        </>
      }>
      {report && (
        <ReportList report={report} onEditDetails={() => setIsEditing(true)} />
      )}
      {!report && status !== 'failed' && (
        <Busy message={formatMessage(verdictWords.stale)} />
      )}
      {status === 'failed' && (
        <EmptyState
          icon="error-outline"
          title={formatMessage(verdictWords.failed)}
          message={formatMessage(m.failed)}
        />
      )}
      <DetailsSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </Screen>
  );
}
