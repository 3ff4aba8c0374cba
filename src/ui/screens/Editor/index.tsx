import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {usePreferences} from '../../contexts/PreferencesContext';
import {useOpenProject} from '../../contexts/ProjectContext';
import type {PlanMapHandle} from '../../map/types';
import type {ScreenProps} from '../../navigation/routes';
import {EditorLayout} from './EditorLayout';
import {EditorContext} from './state/EditorContext';
import {createEditorStore, type Editor} from './state/editorStore';

export function EditorScreen({route}: ScreenProps<'Editor'>): ReactElement {
  const intl = useIntl();
  const project = useOpenProject().store;
  const snapping = usePreferences(state => state.snapping);
  const [store] = useState(createEditorStore);
  const map = useRef<PlanMapHandle>(null);
  const editor = useMemo(
    (): Editor => ({store, project, map, intl, snapping}),
    [store, project, intl, snapping],
  );
  return (
    <EditorContext value={editor}>
      <EditorLayout params={route.params} />
    </EditorContext>
  );
}
