import {Fragment, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import type {Analysis, Finding, Fix} from '../../../core/analysis/results';
import {
  describeFinding,
  findingTitles,
} from '../../../core/text/describeFinding';
import {
  describeAdvice,
  describeFix,
  describeSideEffect,
} from '../../../core/text/describeFix';
import {actionWords} from '../../../core/text/words';
import type {AnalysisStatus} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Dated} from '../../components/Dated';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useShowOnMap} from '../../hooks/useShowOnMap';
import {colours, space} from '../../theme';
import {WidenGapButton} from './WidenGapButton';

type Props = {
  finding: Finding;
  analysis: Analysis;
  status: AnalysisStatus;
  onFix: (fix: Fix) => void;
};

export function FindingRow({
  finding,
  analysis,
  status,
  onFix,
}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const showOnMap = useShowOnMap();
  const {kind, fixes} = finding;
  const advice = describeAdvice(format, plan, finding);
  // An old fix was worked out for another plan.
  const isOld = status !== 'current';
  const isWorst = finding === analysis.findings[0];
  return (
    <Dated status={status} style={styles.finding}>
      <Pressable
        role="button"
        testID="finding"
        accessibilityHint={formatMessage(actionWords.showOnMap)}
        onPress={() => showOnMap({focus: finding.at, findingId: finding.id})}
        style={({pressed}) => [styles.words, pressed && styles.pressed]}>
        <View style={styles.top}>
          <Icon name="error" colour={colours.danger} />
          <Text variant="title" style={styles.title}>
            {formatMessage(findingTitles[kind])}
          </Text>
          <Icon name="place" colour={colours.blue} />
        </View>
        <Text>{describeFinding(format, plan, analysis, finding)}</Text>
        {advice && <Text variant="strong">{advice}</Text>}
      </Pressable>
      <View style={styles.fixes}>
        <WidenGapButton finding={finding} disabled={isOld} isMain={isWorst} />
        {fixes.map((fix, index) => {
          const sideEffect = describeSideEffect(format, plan, fix);
          return (
            <Fragment key={index}>
              <Button
                testID="fix"
                variant={
                  isWorst && index === 0 && !advice ? 'filled' : 'outlined'
                }
                label={describeFix(format, plan, fix)}
                disabled={isOld}
                onPress={() => onFix(fix)}
              />
              {sideEffect && (
                <Text variant="note" style={styles.sideEffect}>
                  {sideEffect}
                </Text>
              )}
            </Fragment>
          );
        })}
      </View>
    </Dated>
  );
}

const styles = StyleSheet.create({
  finding: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  words: {
    paddingHorizontal: space.page,
    paddingTop: space.page,
    paddingBottom: space.m,
    gap: space.s,
  },
  pressed: {backgroundColor: colours.wash},
  top: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  title: {flex: 1},
  fixes: {
    gap: space.s,
    paddingHorizontal: space.page,
    paddingBottom: space.l,
  },
  sideEffect: {textAlign: 'center'},
});
