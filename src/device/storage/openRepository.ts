import {openDatabaseAsync} from 'expo-sqlite';

import {claimStorage} from './claimStorage';
import type {ProjectRepository} from './repository';
import {createSqliteRepository} from './sqliteRepository';

export async function openRepository(): Promise<ProjectRepository> {
  await claimStorage();
  return createSqliteRepository(await openDatabaseAsync('projects.db'));
}
