import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {usePreferences} from '../../contexts/PreferencesContext';
import {useOpenProject} from '../../contexts/ProjectContext';
import type {PlanMapHandle} from '../../map/types';
import type {Routes, ScreenProps} from '../../navigation/routes';
import {EditorLayout} from './EditorLayout';
import {EditorContext} from './state/EditorContext';
import {createEditorStore, type Editor} from './state/editorStore';
import {useKeys} from './useKeys';
import {useArrival, useDraftGuard} from './useRouteEffects';

/** Apart from the layout, which a change of route has no need to draw again. */
function RouteEffects({params}: {params: Routes['Editor']}): null {
  useKeys();
  useArrival(params);
  useDraftGuard();
  return null;
}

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
      <EditorLayout />
      <RouteEffects params={route.params} />
    </EditorContext>
  );
}
