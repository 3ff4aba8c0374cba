import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {defineMessages} from 'react-intl';

import {warnBeforeClosing} from '../../../device/storage/warnBeforeClosing';
import {hideNotice, showNotice} from '../../components/notices';
import {useServices} from '../../contexts/ServicesContext';
import {useReplaceProject} from '../../hooks/useGoToProject';
import type {Routes} from '../../navigation/routes';
import {useEditor, useEditorState} from './state/EditorContext';
import {hasDraft} from './state/editorStore';
import {leaveDraft, select} from './state/outcomes';

const m = defineMessages({
  waiting: {
    id: 'editor.otherProjectSaved',
    defaultMessage: '“{name}” is in your list of projects.',
  },
});

const topic = 'notice.otherProject';

/** Opens another project, unless the user would rather finish their shape. */
function useLeaveFor(): (projectId: string) => void {
  const editor = useEditor();
  const {library} = useServices();
  const replaceProject = useReplaceProject();
  return projectId => {
    const {name} = library
      .getState()
      .projects.find(({id}) => id === projectId)!;
    showNotice({topic, message: editor.intl.formatMessage(m.waiting, {name})});
    leaveDraft(editor, () => {
      hideNotice(topic);
      replaceProject(projectId).catch(problem =>
        editor.store.setState({toast: {problem}}),
      );
    });
  };
}

/** Shows what another screen has sent the user here to see. */
export function useArrival(params: Routes['Editor']): void {
  const editor = useEditor();
  const leaveFor = useLeaveFor();
  const arrive = useEffectEvent(
    ({
      select: ref,
      focus,
      findingId,
      nextProjectId,
    }: NonNullable<typeof params>) => {
      if (nextProjectId) leaveFor(nextProjectId);
      if (!ref && !focus) return;
      leaveDraft(editor, () => {
        select(editor, ref ?? null, focus);
        if (focus) editor.map.current?.moveTo(focus);
        editor.store.setState({
          findingId: findingId ?? null,
          // The finding's card takes room from the map once it is laid out.
          ...(findingId && {keepInView: {at: focus, centred: true}}),
          ...(ref && !focus && {keepInView: {isArrival: true}}),
          prompt: null,
        });
      });
    },
  );
  useEffect(() => params && arrive(params), [params]);
}

/** Asks before the screen, or the browser's tab, closes on a half-drawn shape. */
export function useDraftGuard(): void {
  const editor = useEditor();
  const navigation = useNavigation();
  const isDrawing = useEditorState(hasDraft);
  usePreventRemove(isDrawing, ({data}) =>
    leaveDraft(editor, () => navigation.dispatch(data.action)),
  );
  useEffect(() => (isDrawing ? warnBeforeClosing() : undefined), [isDrawing]);
}
