import {useMemo, type ReactElement} from 'react';

import {objectsOf, onlyThese} from '../../../../core/editing/group';
import {coverOf} from '../../../../core/objects/footprint';
import {kindOf} from '../../../../core/objects/registry';
import type {ObjectRef, Plan} from '../../../../core/plan/records';
import {useProject} from '../../../contexts/ProjectContext';
import {ShapeLayer} from '../../../map/drawing/ShapeLayer';
import {looks} from '../../../map/palette';
import type {MapShape} from '../../../map/types';
import {useViewport} from '../../../map/ViewportContext';
import type {Task} from '../state/editorStore';
import {Knob} from './Knob';
import {Pin} from './Pin';
import {SketchLayer} from './SketchLayer';

function outlines(plan: Plan, refs: ObjectRef[]): MapShape[] {
  const polygons = objectsOf(onlyThese(plan, refs)).flatMap(
    ({ref, object}) => coverOf(kindOf(ref.list).footprint(object)).polygons,
  );
  return (['casing', 'selected'] as const).flatMap(role =>
    polygons.map((rings, i): MapShape => ({
      key: `${role}${i}`,
      kind: 'area',
      rings,
      ...looks[role],
    })),
  );
}

/** The objects that a task works on, and its lasso or its guide. */
export function TaskOverlay({task}: {task: Task}): ReactElement {
  const {toScreen} = useViewport();
  const saved = useProject(state => state.plan);
  const isGroup = task.kind === 'group';
  const plan = (isGroup && task.preview) || saved;
  const chosen = isGroup ? task.refs : task.source;
  const shapes = useMemo(() => outlines(plan, [chosen].flat()), [plan, chosen]);
  const corners = isGroup ? task.lasso : task.guide?.line;
  return (
    <>
      <ShapeLayer shapes={shapes} testID="editor.chosen" />
      {corners && <SketchLayer sketch={{corners, closed: isGroup, legs: []}} />}
      {!isGroup && task.start && (
        <Pin at={toScreen(task.start)}>
          <Knob kind="point" />
        </Pin>
      )}
    </>
  );
}
