import {inTransaction, type Database} from './database';
import {StorageUnavailable} from './repository';
import {toVersion2} from './version2';

const VERSION_1 = `CREATE TABLE projects (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     project TEXT NOT NULL,
     standard TEXT NOT NULL,
     ground TEXT NOT NULL
   );
   CREATE TABLE records (
     project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
     list TEXT NOT NULL,
     position INTEGER NOT NULL,
     record TEXT NOT NULL,
     PRIMARY KEY (project_id, list, position)
   );
   CREATE TABLE standards (id TEXT PRIMARY KEY, standard TEXT NOT NULL);
   CREATE TABLE exports (
     id TEXT PRIMARY KEY,
     project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
     format TEXT NOT NULL,
     created_at TEXT NOT NULL,
     scenario_id TEXT NOT NULL
   );
   CREATE INDEX exports_by_project ON exports (project_id);`;

/** Entry n takes a database from version n to n + 1. Never edit a released one. */
const MIGRATIONS: ((db: Database) => Promise<void>)[] = [
  db => db.execAsync(VERSION_1),
  toVersion2,
];

export async function migrate(db: Database): Promise<void> {
  const [row] = await db.getAllAsync<{user_version: number}>(
    'PRAGMA user_version',
    [],
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new StorageUnavailable('newer-version');
  }
  await db.execAsync('PRAGMA foreign_keys = ON');
  if (version === MIGRATIONS.length) return;
  await inTransaction(db, async () => {
    for (const step of MIGRATIONS.slice(version)) await step(db);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
