import * as v from 'valibot';

import {ZONE_TYPES, type Plan} from '../../core/plan/records';
import {standardSchema} from '../../core/plan/schemas';
import {inTransaction, type Database} from './database';
import {readPlanRows, writePlanRows} from './planRows';
import type {ExportRecord, ProjectRepository} from './repository';
import {migrate} from './schema';
import {unlessDamaged} from './unlessDamaged';

type ProjectRow = Record<
  'id' | 'name' | 'updatedAt' | 'standard' | 'ground',
  string
>;

const groundSchema = v.array(
  v.object({
    type: v.picklist(ZONE_TYPES),
    usableM2: v.number(),
    seats: v.optional(v.number()),
    safeDensity: v.optional(v.number()),
  }),
);

export async function createSqliteRepository(
  db: Database,
): Promise<ProjectRepository> {
  await migrate(db);

  // With one connection, a call would otherwise land in another's transaction.
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  }
  const run = async (sql: string, ...params: string[]): Promise<void> => {
    await inTurn(() => db.runAsync(sql, params));
  };
  const select = <Row>(sql: string, ...params: string[]): Promise<Row[]> =>
    inTurn(() => db.getAllAsync<Row>(sql, params));

  /** The plan last read or written, so that a save writes only the changes. */
  let stored: Plan | null = null;

  return {
    async listProjects() {
      const rows = await select<ProjectRow>(
        'SELECT id, name, updated_at AS updatedAt, standard, ground FROM projects',
      );
      return rows.map(row => ({
        ...row,
        standard: unlessDamaged(standardSchema, row.standard),
        ground: unlessDamaged(groundSchema, row.ground),
      }));
    },

    loadPlan: id => inTurn(async () => (stored = await readPlanRows(db, id))),

    savePlan: (plan, ground) =>
      inTurn(async () => {
        const before = stored?.project.id === plan.project.id ? stored : null;
        stored = null;
        await inTransaction(db, () => writePlanRows(db, plan, ground, before));
        stored = plan;
      }),

    deleteProject: id =>
      inTurn(async () => {
        stored = null;
        await db.runAsync('DELETE FROM projects WHERE id = ?', [id]);
      }),

    async listStandards() {
      const rows = await select<{standard: string}>(
        'SELECT standard FROM standards ORDER BY rowid',
      );
      return rows.flatMap(
        row => unlessDamaged(standardSchema, row.standard) ?? [],
      );
    },

    saveStandard: standard =>
      run(
        `INSERT INTO standards VALUES (?, ?)
         ON CONFLICT (id) DO UPDATE SET standard = excluded.standard`,
        standard.id,
        JSON.stringify(standard),
      ),

    deleteStandard: id => run('DELETE FROM standards WHERE id = ?', id),

    listExports: projectId =>
      select<ExportRecord>(
        `SELECT id, project_id AS projectId, format, created_at AS createdAt,
           scenario_id AS scenarioId
         FROM exports WHERE project_id = ? ORDER BY rowid DESC`,
        projectId,
      ),

    addExport: ({id, projectId, format, createdAt, scenarioId}) =>
      run(
        'INSERT OR REPLACE INTO exports VALUES (?, ?, ?, ?, ?)',
        id,
        projectId,
        format,
        createdAt,
        scenarioId,
      ),
  };
}
