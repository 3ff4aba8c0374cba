import {copyOfPlan} from '../../core/plan/copies';
import {editedNow, removeRecord, updateRecord} from '../../core/plan/edits';
import {DEFAULT_STANDARD} from '../../core/plan/standards';
import {fixturePlan} from '../../core/testing/fixturePlan';
import {createSqliteRepository} from './sqliteRepository';
import {createMemoryRepository} from './testing/memoryRepository';
import {openSqlite} from './testing/sqliteAdapter';

const festival = fixturePlan('evacuation/festival-site');
const {id} = festival.project;
const exported = recordId => ({
  id: recordId,
  projectId: id,
  format: 'pdf',
  createdAt: '2026-05-01T10:00:00.000Z',
  scenarioId: festival.project.activeScenarioId,
});

async function onSqlite() {
  const db = openSqlite();
  // Fails once the project's own row is written, so only a rollback can pass.
  const failWrites = failing =>
    db.sqlite.exec(
      failing
        ? `CREATE TRIGGER full BEFORE INSERT ON records
           BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`
        : 'DROP TRIGGER full',
    );
  return {repository: await createSqliteRepository(db), failWrites};
}

async function inMemory() {
  const repository = createMemoryRepository();
  return {repository, failWrites: failing => (repository.failing = failing)};
}

describe.each([
  ['SQLite', onSqlite],
  ['the stand-in', inMemory],
])('a repository on %s', (_, create) => {
  let repository, failWrites;
  beforeEach(async () => {
    ({repository, failWrites} = await create());
    await repository.savePlan(festival, [
      {type: 'ga', usableM2: 1000.25, seats: 400},
    ]);
  });

  it('gives a plan back exactly, in order', async () => {
    expect(await repository.loadPlan(id)).toEqual(festival);
  });

  it('lists projects without opening them', async () => {
    const {name, updatedAt} = festival.project;
    expect(await repository.listProjects()).toEqual([
      {
        id,
        name,
        updatedAt,
        standard: festival.standard,
        ground: [{type: 'ga', usableM2: 1000.25, seats: 400}],
      },
    ]);
  });

  it('keeps text as text', async () => {
    const name = `'); DROP TABLE records; -- <b>&"Ü"</b> \\u0000 🎪`;
    const zone = {name: `${name}\0\ud800`};
    const plan = editedNow(
      updateRecord(festival, 'zones', festival.zones[0].id, zone),
      {name},
    );
    await repository.savePlan(plan, null);
    expect(await repository.loadPlan(id)).toEqual(plan);
  });

  it('removes a zone and the links to it', async () => {
    const [zoneId] = festival.exits[0].zoneIds;
    await repository.savePlan(removeRecord(festival, 'zones', zoneId), null);
    const plan = await repository.loadPlan(id);
    // The next zone is also stamped with the number that it had.
    expect(plan.zones).toMatchObject(
      festival.zones.filter(z => z.id !== zoneId),
    );
    expect(plan.exits.flatMap(exit => exit.zoneIds)).not.toContain(zoneId);
  });

  it('keeps apart projects whose records share ids', async () => {
    const copy = copyOfPlan(festival, 'Copy');
    await Promise.all([
      repository.savePlan(copy, null),
      repository.savePlan(festival, null),
      repository.deleteProject(id),
    ]);
    expect(await repository.loadPlan(copy.project.id)).toEqual(copy);
  });

  it('writes nothing of a save that fails, and all of the next', async () => {
    const edited = editedNow(
      removeRecord(festival, 'zones', festival.zones[0].id),
      {name: 'Edited'},
    );
    failWrites(true);
    await expect(repository.savePlan(edited, null)).rejects.toMatchObject({
      message: expect.stringContaining('full'),
    });
    expect(await repository.loadPlan(id)).toEqual(festival);
    failWrites(false);
    await repository.savePlan(edited, null);
    expect(await repository.loadPlan(id)).toEqual(edited);
  });

  it('keeps export records through later saves, newest first', async () => {
    await repository.addExport(exported('first'));
    await repository.addExport(exported('second'));
    await repository.savePlan(editedNow(festival), null);
    expect(await repository.listExports(id)).toEqual([
      exported('second'),
      exported('first'),
    ]);
  });

  it('deletes a project whole, and can take it in again', async () => {
    await repository.addExport(exported('first'));
    await repository.deleteProject(id);
    expect(await repository.listProjects()).toEqual([]);
    expect(await repository.listExports(id)).toEqual([]);
    await expect(repository.loadPlan(id)).rejects.toThrow('no project');
    await repository.savePlan(festival, null);
    expect(await repository.loadPlan(id)).toEqual(festival);
  });

  it('adds, edits and deletes standards', async () => {
    const [a, b, c] = ['a', 'b', 'c'].map(id => ({...DEFAULT_STANDARD, id}));
    const edited = {...a, targetClearMin: 6};
    for (const standard of [a, b, c, edited])
      await repository.saveStandard(standard);
    await repository.deleteStandard('b');
    expect(await repository.listStandards()).toEqual([edited, c]);
  });
});
