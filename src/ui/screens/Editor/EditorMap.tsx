import {memo, useMemo, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';

import {createCapacityAnalyser} from '../../../core/analysis/capacity';
import {PlanProblem} from '../../../core/plan/problem';
import type {Plan} from '../../../core/plan/records';
import {usePreferences} from '../../contexts/PreferencesContext';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useButForPopulation} from '../../hooks/useButForPopulation';
import {PlanMap} from '../../map/PlanMap';
import type {Insets, MapDrag, MapTouch} from '../../map/types';
import {GroundMarks} from '../HeatMap/GroundMarks';
import {useButtonBoxes} from './bars/buttonBoxes';
import {DraftOverlay} from './overlay/DraftOverlay';
import {HandleOverlay} from './overlay/HandleOverlay';
import {TaskOverlay} from './overlay/TaskOverlay';
import {useMarks} from './overlay/useMarks';
import {dragToReshape} from './state/dragging';
import {dragToDraw, tapToDraw} from './state/drawing';
import {
  useEditor,
  useEditorState,
  useSelectedObject,
} from './state/EditorContext';
import type {Task} from './state/editorStore';
import {dragInGroup, tapToToggle} from './state/grouping';
import {dragForGuide, rowFor, tapForGuide} from './state/repeating';
import {tapToSelect} from './state/selecting';

function previewOf(plan: Plan, task: Task): Plan | undefined {
  if (task.kind === 'group') return task.preview;
  const row = rowFor(plan, task);
  return row instanceof PlanProblem ? undefined : row?.plan;
}

/** The map, with its gestures routed to the active tool, the task or the selection. */
export const EditorMap = memo(function EditorMap({
  insets,
}: {
  insets: Insets;
}): ReactElement {
  const editor = useEditor();
  const {store, map} = editor;
  const plan = useProject(state => state.plan);
  const setView = useProject(state => state.setView);
  const riskThresholds = usePreferences(state => state.riskThresholds);
  const {capacity, analysis} = useAnalysis();
  const tool = useEditorState(state => state.tool);
  const selection = useEditorState(state => state.selection);
  const preview = useEditorState(state => state.drag?.preview);
  const task = useEditorState(state => state.task);
  const object = useButForPopulation(useSelectedObject());
  const marks = useMarks(analysis, object);
  const buttonsOver = useButtonBoxes(Boolean(object ?? task));
  const {centre, zoom} = plan.project;

  const [analyser] = useState(() => createCapacityAnalyser());
  const previewFigures = useMemo(
    () =>
      preview && selection?.list === 'zones'
        ? analyser.zone(preview, selection.id, {riskThresholds})
        : null,
    [analyser, preview, selection, riskThresholds],
  );

  function onTap(touch: MapTouch): void {
    const {tool, task} = store.getState();
    if (tool) tapToDraw(editor, touch);
    else if (task?.kind === 'group') tapToToggle(editor, touch);
    else if (task) tapForGuide(editor, touch);
    else tapToSelect(editor, touch);
  }

  function claimDrag(touch: MapTouch): MapDrag | null {
    Keyboard.dismiss();
    const {task} = store.getState();
    if (task?.kind === 'group') return dragInGroup(editor, touch);
    if (task) return dragForGuide(editor, touch);
    return dragToDraw(editor, touch) ?? dragToReshape(editor, touch);
  }

  function onHover(touch: MapTouch | null): void {
    if (!store.getState().tool) return;
    store.setState({
      pointer: touch ? {at: touch.position, by: 'mouse'} : 'tap',
    });
  }

  function onViewportChange(): void {
    const {tool, pointer, points} = store.getState();
    // Someone who has measured by taps moves the map only to look.
    const mayAim = tool && (tool.finish || points.length === 0);
    if (mayAim && pointer === 'tap') store.setState({pointer: 'crosshair'});
  }

  return (
    <PlanMap
      ref={map}
      plan={plan}
      capacity={capacity}
      analysis={analysis}
      initialCamera={{centre: [centre.lng, centre.lat], zoom}}
      preview={task ? previewOf(plan, task) : preview}
      previewFigures={previewFigures}
      selection={selection}
      marks={marks}
      underLabels={
        analysis?.site.evacuation === 'fail' && (
          <GroundMarks failingOnly analysis={analysis} />
        )
      }
      insets={insets}
      buttonsOver={buttonsOver}
      onTap={onTap}
      claimDrag={claimDrag}
      onHover={onHover}
      onViewportChange={onViewportChange}
      onCameraRest={({centre: [lng, lat], zoom}) => setView({lng, lat}, zoom)}>
      {tool && <DraftOverlay tool={tool} />}
      {task && <TaskOverlay task={task} />}
      {object && <HandleOverlay object={object} />}
    </PlanMap>
  );
});
