import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {askNewGapWidth, gapNear} from '../../../core/editing/resizeGap';
import {warnBeforeClosing} from '../../../device/storage/warnBeforeClosing';
import type {Routes} from '../../navigation/routes';
import {useEditor, useEditorState} from './state/EditorContext';
import {hasDraft} from './state/editorStore';
import {leaveDraft, select} from './state/outcomes';

/** Shows what another screen has sent the user here to see. */
export function useArrival(params: Routes['Editor']): void {
  const editor = useEditor();
  const arrive = useEffectEvent(
    ({
      select: ref,
      focus,
      findingId,
      gapWidthM,
    }: NonNullable<typeof params>) => {
      if (!ref && !focus) return;
      leaveDraft(editor, () => {
        select(editor, ref ?? null, focus);
        if (focus) editor.map.current?.moveTo(focus);
        const {plan} = editor.project.getState();
        const gap = focus && gapWidthM && gapNear(plan, focus);
        editor.store.setState({
          findingId: findingId ?? null,
          // The finding's card takes room from the map once it is laid out.
          ...(findingId && {keepInView: {at: focus, centred: true}}),
          prompt: gap ? askNewGapWidth(plan, gap, gapWidthM) : null,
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
