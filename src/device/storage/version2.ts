import * as v from 'valibot';

import {newId} from '../../core/plan/create';
import {hasSameValues} from '../../core/plan/copies';
import {ZONE_TYPES} from '../../core/plan/records';
import {standardSchema} from '../../core/plan/schemas';
import {SHIPPED_STANDARDS} from '../../core/plan/standards';
import type {Database} from './database';
import {unlessDamaged} from './unlessDamaged';

type Row<Key extends string> = Record<'id' | Key, string>;

const oldGround = v.array(v.tuple([v.picklist(ZONE_TYPES), v.number()]));

/**
 * Version 2 has structures, and rules for exits and vehicles in each standard, which
 * `standardSchema` fills in. A damaged row is left as it is.
 */
export async function toVersion2(db: Database): Promise<void> {
  const edited = await db.getAllAsync<Row<'standard'>>(
    'SELECT id, standard FROM standards',
    [],
  );
  for (const row of edited) {
    const standard = unlessDamaged(standardSchema, row.standard);
    if (!standard) continue;
    await db.runAsync('UPDATE standards SET standard = ? WHERE id = ?', [
      JSON.stringify(standard),
      row.id,
    ]);
  }

  const projects = await db.getAllAsync<Row<'project' | 'standard' | 'ground'>>(
    'SELECT id, project, standard, ground FROM projects',
    [],
  );
  for (const row of projects) {
    const project = unlessDamaged(v.looseObject({}), row.project);
    const stored = unlessDamaged(standardSchema, row.standard);
    if (!project || !stored) continue;

    // A project follows the shipped standard that it uses. Where that now ships with
    // other values, the project keeps those that it was planned on, as its own copy.
    const shipped = SHIPPED_STANDARDS.find(({id}) => id === stored.id);
    const wouldChange =
      shipped &&
      !edited.some(({id}) => id === stored.id) &&
      !hasSameValues(shipped, stored);
    const standard = wouldChange
      ? {...stored, id: newId(), projectId: row.id}
      : stored;

    const ground = unlessDamaged(oldGround, row.ground)?.map(
      ([type, usableM2]) => ({type, usableM2}),
    );
    const values = [{...project, standardId: standard.id}, standard, ground];
    await db.runAsync(
      'UPDATE projects SET project = ?, standard = ?, ground = ? WHERE id = ?',
      [...values.map(value => JSON.stringify(value ?? null)), row.id],
    );
  }
}
