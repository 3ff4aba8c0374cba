import {createContext, use} from 'react';
import {useStore} from 'zustand';

import type {MapObject} from '../../../../core/editing/objects';
import {findRecord} from '../../../../core/plan/edits';
import {useProject} from '../../../contexts/ProjectContext';
import type {Editor, EditorState} from './editorStore';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor needs the editor screen around it');
  return editor;
}

export function useEditorState<Value>(
  selector: (state: EditorState) => Value,
): Value {
  return useStore(useEditor().store, selector);
}

/** As it is saved, not as it is in mid-drag. */
export function useSelectedObject(): MapObject | undefined {
  const ref = useEditorState(state => state.selection);
  return useProject(({plan}) =>
    ref ? findRecord(plan, ref.list, ref.id) : undefined,
  );
}
