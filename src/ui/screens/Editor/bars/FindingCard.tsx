import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeFinding} from '../../../../core/text/describeFinding';
import {describeRemedy} from '../../../../core/text/describeFix';
import {actionWords} from '../../../../core/text/words';
import {Dated} from '../../../components/Dated';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useProject} from '../../../contexts/ProjectContext';
import {useAnalysis} from '../../../hooks/useAnalysis';
import {useFormatter} from '../../../hooks/useFormatter';
import {colours, radius, shadow, space} from '../../../theme';
import {useEditor, useEditorState} from '../state/EditorContext';

/** The map needs the room. The list of findings has the same words at full size. */
const MOST_FONT_SCALE = 1.3;

/** Says what is wrong at the place that a finding has led to. */
export function FindingCard({
  floating,
}: {
  floating: boolean;
}): ReactElement | null {
  const format = useFormatter();
  const {store} = useEditor();
  const plan = useProject(state => state.plan);
  const findingId = useEditorState(state => state.findingId);
  const {analysis, status} = useAnalysis();
  const isShown = ({id}: {id: string}): boolean => id === findingId;
  const finding =
    analysis?.findings.find(isShown) ?? analysis?.conditions.find(isShown);
  if (!analysis || !finding) return null;
  return (
    <View
      style={[
        styles.card,
        finding.isCondition && styles.condition,
        floating ? shadow : styles.docked,
      ]}
      testID="editor.finding">
      <Dated status={status} style={styles.words}>
        <Text variant="label" maxFontSizeMultiplier={MOST_FONT_SCALE}>
          {describeFinding(format, plan, analysis, finding)}
        </Text>
        <Text
          variant="note"
          colour={colours.text}
          maxFontSizeMultiplier={MOST_FONT_SCALE}>
          {describeRemedy(format, finding)}
        </Text>
      </Dated>
      <IconButton
        icon="close"
        label={format.intl.formatMessage(actionWords.close)}
        onPress={() => store.setState({findingId: null, keepInView: null})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    backgroundColor: colours.paleDanger,
    borderRadius: radius.sheet - space.s,
  },
  condition: {backgroundColor: colours.paleWarning},
  docked: {margin: space.s, marginBottom: 0},
  words: {flex: 1, gap: 2, padding: space.m, paddingRight: 0},
});
