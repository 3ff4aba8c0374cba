import {useIsFocused} from '@react-navigation/native';
import {memo, useEffect, useEffectEvent, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import {describeProblem} from '../../../../core/plan/problem';
import {hideNotice, showNotice} from '../../../components/notices';
import {NoticeSlot} from '../../../components/NoticeSlot';
import {useFormatter} from '../../../hooks/useFormatter';
import {useEditor, useEditorState} from '../state/EditorContext';
import type {Toast as Words} from '../state/editorStore';

const m = defineMessages({
  deleted: {
    id: 'editor.deleted',
    defaultMessage: 'Deleted {name}. Undo brings it back.',
  },
});

const topic = 'editor.toast';

/** Why an edit was refused or what was deleted, with any other passing notice. */
export const Toast = memo(function Toast(): ReactElement {
  const format = useFormatter();
  const {store} = useEditor();
  const toast = useEditorState(state => state.toast);
  const isFocused = useIsFocused();

  const say = useEffectEvent((words: Words) => {
    if ('problem' in words) {
      const message = describeProblem(format, words.problem);
      showNotice({topic, message, tone: 'danger'});
    } else {
      const name = words.deleted;
      showNotice({
        topic,
        message: format.intl.formatMessage(m.deleted, {name}),
      });
    }
  });

  useEffect(() => {
    if (toast) say(toast);
    return () => hideNotice(topic);
  }, [toast]);

  // It is about the map, so it does not follow the user to another screen.
  useEffect(() => {
    if (!isFocused) store.setState({toast: null});
  }, [isFocused, store]);

  return <NoticeSlot />;
});
