import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {areaOf, lengthOf} from '../../../../core/editing/paths';
import {lineSketch, type Tool} from '../../../../core/editing/tools/tool';
import {useProject} from '../../../contexts/ProjectContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useViewport} from '../../../map/ViewportContext';
import {aimAt} from '../state/drawing';
import {useEditor, useEditorState} from '../state/EditorContext';
import {Crosshair} from './Crosshair';
import {Knob} from './Knob';
import {LaneSketch} from './LaneSketch';
import {Pin} from './Pin';
import {SketchLayer} from './SketchLayer';
import {SnapMark} from './SnapMark';
import {Tag} from './Tag';

const m = defineMessages({
  area: {id: 'editor.runningArea', defaultMessage: 'Area {area}'},
  total: {id: 'editor.runningTotal', defaultMessage: 'Total {length}'},
});

/**
 * The shape that is being drawn. Its figure is of what Finish would keep, so the
 * way on to the next point is dashed, and is not counted.
 */
export function DraftOverlay({tool}: {tool: Tool}): ReactElement {
  const {formatMessage} = useIntl();
  const format = useFormatter();
  const editor = useEditor();
  const view = useViewport();
  const plan = useProject(state => state.plan);
  const {points, pointer, lastSnap, prompt} = useEditorState(state => state);

  const isTracing = tool.drag === 'trace';
  const isHeld = typeof pointer === 'object';
  const next =
    isTracing || prompt || pointer === 'tap'
      ? null
      : isHeld
        ? aimAt(editor, pointer.at, pointer.by, view)
        : aimAt(editor, view.toPosition(view.focus), 'crosshair', view);
  const snap = next ?? lastSnap;
  const ahead = tool.sketch(next ? [...points, next.at] : points, plan);
  // A tool with no Finish is complete with its next point.
  const isReaching = next && !tool.maxPoints;
  const sketch = isReaching ? tool.sketch(points, plan) : ahead;
  const running = sketch.closed
    ? formatMessage(m.area, {area: format.area(areaOf(sketch.corners))})
    : formatMessage(m.total, {length: format.length(lengthOf(sketch))});

  return (
    <>
      {snap && <SnapMark snap={snap} />}
      {ahead.lane && <LaneSketch lane={ahead.lane} />}
      {isReaching && (
        <SketchLayer
          dashed
          sketch={lineSketch([...points.slice(-1), next.at])}
        />
      )}
      <SketchLayer sketch={sketch} />
      {!isTracing &&
        points.map((point, i) => (
          <Pin key={i} at={view.toScreen(point)}>
            <Knob kind={i === 0 && tool.closes ? 'corner' : 'point'} />
          </Pin>
        ))}
      {prompt && lastSnap && (
        <Pin at={view.toScreen(lastSnap.at)}>
          <Knob kind="point" />
        </Pin>
      )}
      {!isTracing && !isHeld && !prompt && (
        <Pin at={view.focus}>
          <Crosshair />
        </Pin>
      )}
      {sketch.corners.length > 1 && (
        <Pin at={{x: view.focus.x, y: view.insets.top + 20}}>
          <Tag text={running} tone="strong" testID="editor.running" />
        </Pin>
      )}
    </>
  );
}
