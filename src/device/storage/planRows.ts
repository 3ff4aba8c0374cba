import {RECORD_LISTS, type Plan} from '../../core/plan/records';
import type {ZoneGround} from '../../core/plan/summary';
import type {Database} from './database';

/** Writes what differs from `stored`, or everything without it. */
export async function writePlanRows(
  db: Database,
  plan: Plan,
  ground: ZoneGround[] | null,
  stored: Plan | null,
): Promise<void> {
  const {id, name, updatedAt} = plan.project;
  const json = [plan.project, plan.standard, ground].map(value =>
    JSON.stringify(value),
  );
  await db.runAsync(
    `INSERT INTO projects VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, updated_at = excluded.updated_at,
       project = excluded.project, standard = excluded.standard,
       ground = excluded.ground`,
    [id, name, updatedAt, ...json],
  );
  for (const list of RECORD_LISTS) {
    const [before, after] = [stored?.[list], plan[list]];
    if (!before || after.length < before.length) {
      await db.runAsync(
        'DELETE FROM records WHERE project_id = ? AND list = ? AND position >= ?',
        [id, list, after.length],
      );
    }
    const changed = after.flatMap((record, position) =>
      record === before?.[position] ? [] : [[position, JSON.stringify(record)]],
    );
    if (changed.length === 0) continue;
    // One statement for any number of rows: each call crosses to another thread.
    await db.runAsync(
      `INSERT OR REPLACE INTO records
       SELECT ?, ?, value ->> 0, value ->> 1 FROM json_each(?)`,
      [id, list, JSON.stringify(changed)],
    );
  }
}

export async function readPlanRows(db: Database, id: string): Promise<Plan> {
  const [row] = await db.getAllAsync<{project: string; standard: string}>(
    'SELECT project, standard FROM projects WHERE id = ?',
    [id],
  );
  if (!row) throw new Error(`There is no project "${id}"`);
  const records = await db.getAllAsync<{list: string; record: string}>(
    'SELECT list, record FROM records WHERE project_id = ? ORDER BY list, position',
    [id],
  );
  const lists = RECORD_LISTS.map(list => [
    list,
    records
      .filter(other => other.list === list)
      .map(({record}) => JSON.parse(record)),
  ]);
  return {
    project: JSON.parse(row.project),
    standard: JSON.parse(row.standard),
    ...Object.fromEntries(lists),
  };
}
