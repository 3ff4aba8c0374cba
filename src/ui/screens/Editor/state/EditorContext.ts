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

function useSelected<Value>(read: (object?: MapObject) => Value): Value {
  const ref = useEditorState(state => state.selection);
  return useProject(({plan}) =>
    read(ref ? findRecord(plan, ref.list, ref.id) : undefined),
  );
}

/** As it is saved, not as it is in mid-drag. */
export const useSelectedObject = (): MapObject | undefined =>
  useSelected(object => object);

export const useHasSelection = (): boolean => useSelected(Boolean);
