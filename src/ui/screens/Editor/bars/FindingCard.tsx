import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeFinding} from '../../../../core/text/describeFinding';
import {describeRemedy} from '../../../../core/text/describeFix';
import {actionWords} from '../../../../core/text/words';
import {Dated} from '../../../components/Dated';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {useProject} from '../../../contexts/ProjectContext';
import {useAnalysis} from '../../../hooks/useAnalysis';
import {useFormatter} from '../../../hooks/useFormatter';
import {colours, radius, shadow} from '../../../theme';
import {useEditor, useEditorState} from '../state/EditorContext';

/** Says what is wrong at the place that a finding has led to. */
export function FindingCard(): ReactElement | null {
  const format = useFormatter();
  const {store} = useEditor();
  const plan = useProject(state => state.plan);
  const findingId = useEditorState(state => state.findingId);
  const {analysis, status} = useAnalysis();
  const finding = analysis?.findings.find(({id}) => id === findingId);
  if (!analysis || !finding) return null;
  return (
    <View style={styles.card} testID="editor.finding">
      <Dated status={status}>
        <Notice
          tone="danger"
          message={`${describeFinding(format, plan, analysis, finding)} ${describeRemedy(format, plan, finding)}`}>
          <IconButton
            icon="close"
            label={format.intl.formatMessage(actionWords.close)}
            onPress={() => store.setState({findingId: null})}
          />
        </Notice>
      </Dated>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colours.ground,
    borderRadius: radius.field,
    ...shadow,
  },
});
