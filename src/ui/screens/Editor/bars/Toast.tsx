import {useEffect, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {describeProblem} from '../../../../core/plan/problem';
import {Notice} from '../../../components/Notice';
import {radius, shadow} from '../../../theme';
import {useEditor, useEditorState} from '../state/EditorContext';

const m = defineMessages({
  deleted: {
    id: 'editor.deleted',
    defaultMessage: 'Deleted {name}. Undo brings it back.',
  },
});

const SHOWN_MS = 6000;

/** Why an edit was refused, or what was deleted. It takes no touches. */
export function Toast(): ReactElement | null {
  const intl = useIntl();
  const {store} = useEditor();
  const toast = useEditorState(state => state.toast);
  const message =
    toast &&
    ('problem' in toast
      ? describeProblem(intl, toast.problem)
      : intl.formatMessage(m.deleted, {name: toast.deleted}));

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => store.setState({toast: null}), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [store, toast, message]);

  if (!toast || !message) return null;
  return (
    <View role="alert" style={styles.toast} testID="editor.toast">
      <Notice message={message} tone={'problem' in toast ? 'danger' : 'info'} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {pointerEvents: 'none', borderRadius: radius.field, ...shadow},
});
