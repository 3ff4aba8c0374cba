import {
  drawingOf,
  type DrawingOptions,
  type Drawn,
} from '../../../core/objects/drawing';
import type {FigureLists} from '../../../core/objects/registry';
import {
  OBJECT_LISTS,
  type ObjectList,
  type Plan,
} from '../../../core/plan/records';

/** A plan, and those of its objects that are to be drawn. */
export type Scene = {plan: Plan; drawing: Drawn[]};

export const createScene = (
  plan: Plan,
  figures: FigureLists,
  options?: DrawingOptions,
): Scene => ({plan, drawing: drawingOf(plan, figures, options)});

export type ChangedIds = Partial<Record<ObjectList, string[]>>;

/** The records that a preview adds, changes or removes. */
export function changedIds(plan: Plan, preview: Plan): ChangedIds {
  const changed: ChangedIds = {};
  for (const list of OBJECT_LISTS) {
    const [before, after] = [plan[list], preview[list]];
    if (before === after) continue;
    const ids = new Set<string>();
    for (let i = 0; i < Math.max(before.length, after.length); i++) {
      if (before[i] === after[i]) continue;
      for (const record of [before[i], after[i]])
        if (record) ids.add(record.id);
    }
    changed[list] = [...ids];
  }
  return changed;
}
