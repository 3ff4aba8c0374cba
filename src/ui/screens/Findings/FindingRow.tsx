import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import type {Analysis, Finding} from '../../../core/analysis/results';
import type {Fix} from '../../../core/checks/check';
import {
  describeFinding,
  findingTitles,
} from '../../../core/text/describeFinding';
import {describeRemedy} from '../../../core/text/describeFix';
import {actionWords} from '../../../core/text/words';
import type {AnalysisStatus} from '../../components/Badge';
import {Dated} from '../../components/Dated';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useShowOnMap} from '../../hooks/useShowOnMap';
import {colours, space} from '../../theme';
import {FixList} from './FixList';
import {useFixes, type FixRunner} from './useFixes';

type Props = {
  finding: Finding;
  analysis: Analysis;
  status: AnalysisStatus;
  runner: FixRunner;
  onFix: (fix: Fix) => void;
};

/** A finding or a condition, with what to do about it. */
export function FindingRow({
  finding,
  analysis,
  status,
  runner,
  onFix,
}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const showOnMap = useShowOnMap();
  const {fixes, isDone} = useFixes(runner, analysis, finding, status);
  return (
    <Dated status={status} style={styles.finding}>
      <Pressable
        role="button"
        testID={finding.isCondition ? 'condition' : 'finding'}
        accessibilityHint={formatMessage(actionWords.showOnMap)}
        onPress={() => showOnMap({focus: finding.at, findingId: finding.id})}
        style={({pressed}) => [styles.words, pressed && styles.pressed]}>
        <View style={styles.top}>
          {finding.isCondition ? (
            <Icon name="assignment-late" colour={colours.darkBlue} />
          ) : (
            <Icon name="error" colour={colours.danger} />
          )}
          <Text variant="title" style={styles.title}>
            {formatMessage(findingTitles[finding.kind])}
          </Text>
          <Icon name="place" colour={colours.blue} />
        </View>
        <Text>{describeFinding(format, plan, analysis, finding)}</Text>
        <Text variant={finding.isCondition ? 'strong' : 'note'}>
          {describeRemedy(format, finding)}
        </Text>
      </Pressable>
      <FixList
        fixes={fixes}
        isSearching={status === 'current' && !isDone}
        isPassing={analysis.site.verdict === 'pass'}
        isMain={finding === analysis.findings[0]}
        onFix={onFix}
      />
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
});
