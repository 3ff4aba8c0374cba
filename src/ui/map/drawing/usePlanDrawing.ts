import {useMemo, useState} from 'react';

import {sameItems} from '../../../core/memo';
import {scenarioOf} from '../../../core/plan/edits';
import {OBJECT_LISTS, type Plan} from '../../../core/plan/records';
import {useFormatter} from '../../hooks/useFormatter';
import {planLabels} from '../labels/planLabels';
import type {Label, MapShape, PlanMapProps} from '../types';
import {failureShapes, planShapes, selectionShapes} from './planShapes';
import {changedIds, createScene, type ChangedIds} from './scene';

export type PlanDrawing = {
  /** These three keep their identity from a drag's second frame to its end. */
  shapes: MapShape[];
  highlights: MapShape[];
  labels: Label[];
  movingShapes: MapShape[];
  movingLabels: Label[];
};

const NONE: never[] = [];

/** The same plan until something drawn changes: saving the camera is no reason to redraw. */
function useDrawnPlan(plan: Plan): Plan {
  const [drawn, setDrawn] = useState(plan);
  const isSame =
    OBJECT_LISTS.every(list => plan[list] === drawn[list]) &&
    plan.standard.turnRadiusM === drawn.standard.turnRadiusM &&
    scenarioOf(plan) === scenarioOf(drawn);
  if (!isSame) setDrawn(plan);
  return isSame ? drawn : plan;
}

/** The same array while its items are, as they are after most typing. */
function useSameList<Item>(list: Item[]): Item[] {
  const [kept, setKept] = useState(list);
  const isSame = list === kept || sameItems(list, kept);
  if (!isSame) setKept(list);
  return isSame ? kept : list;
}

/** Splits the plan into what stands still and what a drag is moving. */
export function usePlanDrawing(props: PlanMapProps): PlanDrawing {
  const plan = useDrawnPlan(props.plan);
  const {preview, previewFigures, capacity, analysis, heat, marks, draft} =
    props;
  const {failures, shading} = props;
  const format = useFormatter();
  const {list, id} = props.selection ?? {};
  const selection = useMemo(() => (list && id ? {list, id} : null), [list, id]);

  // As text, so that each frame of one drag gives an equal value.
  const changes = JSON.stringify(preview ? changedIds(plan, preview) : {});
  const moving = useMemo(() => JSON.parse(changes) as ChangedIds, [changes]);

  const still = useMemo(
    () =>
      createScene(
        plan,
        // Capacity is of this very plan, while the analysis may be of an older one.
        {...analysis, zones: capacity.zones},
        {
          emphasis: heat ? 'heat' : 'plan',
          includes: (list, id) => !moving[list]?.includes(id),
        },
      ),
    [plan, moving, capacity, analysis, heat],
  );
  const shapes = useSameList(
    useMemo(() => planShapes(still, shading), [still, shading]),
  );
  const highlights = useSameList(
    useMemo(
      () => [
        ...(failures ? failureShapes(still, failures) : []),
        ...(selection ? selectionShapes(still, selection) : []),
      ],
      [still, selection, failures],
    ),
  );
  const labels = useMemo(
    () => planLabels(still, format, marks, failures),
    [still, format, marks, failures],
  );

  const live = useMemo(() => {
    if (!preview) return {movingShapes: draft ?? NONE, movingLabels: NONE};
    const before = capacity.zones.filter(({id}) => moving.zones?.includes(id));
    const scene = createScene(
      preview,
      {zones: previewFigures ? [...before, previewFigures] : before},
      {
        emphasis: 'moving',
        includes: (list, id) => !!moving[list]?.includes(id),
      },
    );
    return {
      movingShapes: [
        ...planShapes(scene),
        ...(selection ? selectionShapes(scene, selection) : []),
        ...(draft ?? []),
      ],
      movingLabels: planLabels(scene, format),
    };
  }, [preview, previewFigures, moving, capacity, selection, draft, format]);

  return {shapes, highlights, labels, ...live};
}
