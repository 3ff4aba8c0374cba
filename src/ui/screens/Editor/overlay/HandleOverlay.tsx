import {memo, type ReactElement} from 'react';

import {findGap} from '../../../../core/editing/gap';
import type {Handle} from '../../../../core/editing/handles';
import {pathsOf, type MapObject} from '../../../../core/editing/objects';
import {describeProblem} from '../../../../core/plan/problem';
import {useProject} from '../../../contexts/ProjectContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useViewport} from '../../../map/ViewportContext';
import {colours} from '../../../theme';
import {useEditorState} from '../state/EditorContext';
import {visibleHandles} from '../state/visibleHandles';
import {GapOverlay} from './GapOverlay';
import {Knob} from './Knob';
import {Pin} from './Pin';
import {SketchLayer} from './SketchLayer';
import {SnapMark} from './SnapMark';
import {Tag} from './Tag';

const keyOf = (handle: Handle): string =>
  'corner' in handle
    ? `${handle.kind} ${handle.corner.path} ${handle.corner.index}`
    : handle.kind;

/** The selected object's handles. In a drag, only the one in hand and the lengths. */
export const HandleOverlay = memo(function HandleOverlay({
  object,
}: {
  object: MapObject;
}): ReactElement {
  const format = useFormatter();
  const view = useViewport();
  const drag = useEditorState(state => state.drag);
  const corner = useEditorState(state => state.corner);
  const selection = useEditorState(state => state.selection);
  const gap = useProject(({plan}) => findGap(drag?.preview ?? plan, selection));

  const refusal = drag?.problem && (
    <Pin at={{x: view.focus.x, y: view.insets.top + 20}}>
      <Tag text={describeProblem(format, drag.problem)} tone="danger" />
    </Pin>
  );
  if (gap) {
    return (
      <>
        <GapOverlay gap={gap} />
        {refusal}
      </>
    );
  }

  const handles = visibleHandles(drag?.object ?? object, view).filter(
    ({kind}) => !drag || kind === 'length',
  );
  if (drag) handles.push({...drag.handle, at: drag.snap.at});
  const activeKey = drag
    ? keyOf(drag.handle)
    : corner && `corner ${corner.path} ${corner.index}`;

  function draw(handle: Handle): ReactElement {
    if (handle.kind === 'length') {
      return <Tag text={format.length(handle.metres)} testID="editor.length" />;
    }
    if ('point' in object) return <Knob kind="spot" />;
    return <Knob kind={handle.kind} active={keyOf(handle) === activeKey} />;
  }

  return (
    <>
      {drag?.problem && (
        <SketchLayer
          sketch={{...pathsOf(drag.object)[0]!, legs: []}}
          colour={colours.danger}
        />
      )}
      {drag && <SnapMark snap={drag.snap} />}
      {handles.map(handle => (
        <Pin key={keyOf(handle)} at={view.toScreen(handle.at)}>
          {draw(handle)}
        </Pin>
      ))}
      {refusal}
    </>
  );
});
