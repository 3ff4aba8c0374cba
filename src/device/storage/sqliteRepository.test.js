import {copyOfPlan} from '../../core/plan/copies';
import {updateRecord} from '../../core/plan/edits';
import {fixturePlan} from '../../core/testing/fixturePlan';
import {createSqliteRepository} from './sqliteRepository';
import {openSqlite} from './testing/sqliteAdapter';

const festival = fixturePlan('evacuation/festival-site');
const {id} = festival.project;

async function withFestival() {
  const db = openSqlite();
  const repository = await createSqliteRepository(db);
  await repository.savePlan(festival, []);
  const value = sql => db.sqlite.prepare(sql).pluck().get();
  return {db, repository, value};
}

it('writes only the records that an edit changed', async () => {
  const {repository, value} = await withFestival();
  const before = value('SELECT total_changes()');
  const exitId = festival.exits[0].id;
  await repository.savePlan(
    updateRecord(festival, 'exits', exitId, {widthM: 9}),
    [],
  );
  // The exit's row and the project's.
  expect(value('SELECT total_changes()') - before).toBe(2);
});

it('leaves no record of a deleted project', async () => {
  const {repository, value} = await withFestival();
  await repository.deleteProject(id);
  expect(value('SELECT count(*) FROM records')).toBe(0);
});

it('reports a full disk as such, and saves once there is room', async () => {
  const {db, repository, value} = await withFestival();
  const copy = copyOfPlan(festival, 'Copy');
  db.sqlite.pragma(`max_page_count = ${value('PRAGMA page_count')}`);
  await expect(repository.savePlan(copy, [])).rejects.toMatchObject({
    code: 'SQLITE_FULL',
  });
  expect(await repository.listProjects()).toHaveLength(1);
  db.sqlite.pragma('max_page_count = 100000');
  await repository.savePlan(copy, []);
  expect(await repository.loadPlan(copy.project.id)).toEqual(copy);
});

it.each(['{"cut off', '17', 'null', '[["ga"]]'])(
  'lists the other projects beside one whose row holds %s',
  async damage => {
    const {db, repository} = await withFestival();
    await repository.savePlan(copyOfPlan(festival, 'Sound'), []);
    db.sqlite
      .prepare('UPDATE projects SET standard = ?, ground = ? WHERE id = ?')
      .run(damage, damage, id);
    expect(await repository.listProjects()).toMatchObject([
      {id, standard: null, ground: null},
      {name: 'Sound', standard: festival.standard, ground: []},
    ]);
  },
);

it('leaves a database from a newer version untouched', async () => {
  const {db} = await withFestival();
  db.sqlite.pragma('user_version = 99');
  const before = db.sqlite.serialize();
  await expect(createSqliteRepository(db)).rejects.toMatchObject({
    reason: 'newer-version',
  });
  expect(db.sqlite.serialize().equals(before)).toBe(true);
});
