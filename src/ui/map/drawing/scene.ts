import type {
  Analysis,
  ExitFigures,
  ZoneCapacity,
} from '../../../core/analysis/results';
import {scenarioOf} from '../../../core/plan/edits';
import {
  OBJECT_LISTS,
  type Exit,
  type ObjectList,
  type Plan,
} from '../../../core/plan/records';
import type {Emphasis} from '../palette';

/** A plan, the records of it to draw, and what decides their colours. */
export type Scene = {
  plan: Plan;
  shown: Pick<Plan, ObjectList>;
  emphasis: Emphasis;
  figuresOf: (zoneId: string) => ZoneCapacity | undefined;
  exitState: (exit: Exit) => ExitFigures['state'];
  corridorFails: (corridorId: string) => boolean;
};

export type SceneSources = {
  zones: ZoneCapacity[];
  analysis: Analysis | null | undefined;
  emphasis: Emphasis;
};

export function createScene(
  plan: Plan,
  isShown: (list: ObjectList, id: string) => boolean,
  {zones, analysis, emphasis}: SceneSources,
): Scene {
  const figures = new Map(zones.map(zone => [zone.id, zone]));
  const closed = new Set(scenarioOf(plan).disabledExitIds);
  const shown = Object.fromEntries(
    OBJECT_LISTS.map(list => [
      list,
      plan[list].filter(({id}) => isShown(list, id)),
    ]),
  ) as Scene['shown'];
  const fencedIn = new Set(
    analysis?.exits
      .filter(({state}) => state === 'fenced-in')
      .map(({id}) => id),
  );
  const failing = new Set(
    analysis?.corridors.filter(({passes}) => !passes).map(({id}) => id),
  );
  return {
    plan,
    shown,
    emphasis,
    figuresOf: id => figures.get(id),
    exitState: ({id, enabled}) =>
      !enabled || closed.has(id)
        ? 'closed'
        : fencedIn.has(id)
          ? 'fenced-in'
          : 'open',
    corridorFails: id => failing.has(id),
  };
}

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
