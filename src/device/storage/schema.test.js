import fs from 'node:fs';
import path from 'node:path';

import {followStandard} from '../../core/plan/copies';
import {DEFAULT_STANDARD, SHIPPED_STANDARDS} from '../../core/plan/standards';
import {totalCapacity} from '../../core/plan/summary';
import {parsePlan} from '../../core/plan/validate';
import {createSqliteRepository} from './sqliteRepository';
import {openSqlite} from './testing/sqliteAdapter';

function databaseOf(version) {
  const db = openSqlite();
  const file = `../../../fixtures/database-v${version}.sql`;
  db.sqlite.exec(fs.readFileSync(path.join(__dirname, file), 'utf8'));
  return db;
}

async function open(db) {
  const repository = await createSqliteRepository(db);
  const [summary] = await repository.listProjects();
  return {repository, summary, plan: await repository.loadPlan(summary.id)};
}

const versionOf = db => db.sqlite.pragma('user_version', {simple: true});

/** The standard as version 1 shipped it. */
const GERMANY = {
  id: 'germany-open-air',
  name: 'Germany, open air',
  safeDensity: 2,
  maxDensity: 2,
  flowRatePpmPerM: 50,
  targetClearMin: 10,
  walkSpeedMps: 1.2,
  maxTravelM: null,
  policies: [
    {type: 'vip', safeDensity: 1.5, maxDensity: 2, notes: ''},
    {type: 'queue', safeDensity: 2, maxDensity: 2, notes: ''},
    {type: 'stage', safeDensity: 0.7, maxDensity: 1, notes: ''},
  ],
};

function version1Using(standard) {
  const db = databaseOf(1);
  db.sqlite
    .prepare(
      "UPDATE projects SET standard = ?, project = json_set(project, '$.standardId', ?)",
    )
    .run(JSON.stringify(standard), standard.id);
  return db;
}

it('opens a version 1 database whole, as version 2', async () => {
  const db = databaseOf(1);
  const {repository, summary, plan} = await open(db);
  expect(versionOf(db)).toBe(2);
  expect(summary.name).toBe('Village fête');
  expect(totalCapacity(summary, [])).toBe(2509);
  expect(parsePlan(plan)).toEqual(plan);
  const parish = {
    ...DEFAULT_STANDARD,
    id: plan.project.standardId,
    name: 'Parish rules',
    targetClearMin: 6,
  };
  expect(plan).toMatchObject({
    standard: parish,
    zones: [{name: 'Green', radiusM: 20, population: 1500}],
    structures: [],
    barriers: [{heightM: 2}],
    exits: [{widthM: 2, zoneIds: [plan.zones[0].id]}],
    congestionPoints: [{widthM: 2}],
    corridors: [{kind: 'ems'}],
    scenarios: [{isBaseline: true}],
  });
  expect(await repository.listStandards()).toEqual([parish]);
  expect(await repository.listExports(summary.id)).toMatchObject([
    {format: 'pdf'},
  ]);
});

it.each([50, 49])(
  'keeps a flow rate of %d, and takes the new rules of the standard that ships',
  async flowRatePpmPerM => {
    const stored = {...GERMANY, flowRatePpmPerM};
    const {plan} = await open(version1Using(stored));
    const shipped = SHIPPED_STANDARDS.find(({id}) => id === GERMANY.id);
    const {id: _id, ...values} = {...shipped, ...stored};
    const opened = parsePlan(followStandard(plan, SHIPPED_STANDARDS));
    expect(opened.standard).toMatchObject(values);
  },
);

it('leaves a project on a shipped standard that is unchanged, or that the user edited', async () => {
  const unchanged = await open(version1Using(DEFAULT_STANDARD));
  expect(unchanged.plan.standard).toEqual(DEFAULT_STANDARD);

  const edited = {...GERMANY, targetClearMin: 4};
  const db = version1Using(edited);
  db.sqlite
    .prepare('INSERT INTO standards VALUES (?, ?)')
    .run(edited.id, JSON.stringify(edited));
  expect((await open(db)).plan.standard.id).toBe(GERMANY.id);
});

it('leaves a damaged row of version 1 as it is', async () => {
  const db = databaseOf(1);
  db.sqlite.exec(`UPDATE projects SET standard = '{"cut off'`);
  const row = () => db.sqlite.prepare('SELECT * FROM projects').get();
  const before = row();
  const repository = await createSqliteRepository(db);
  expect(row()).toEqual(before);
  expect(await repository.listProjects()).toMatchObject([{standard: null}]);
});

it('stays at version 1, untouched, if the migration fails', async () => {
  const db = databaseOf(1);
  db.sqlite.exec(`CREATE TRIGGER full BEFORE UPDATE ON projects
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  const before = db.sqlite.serialize();
  await expect(createSqliteRepository(db)).rejects.toMatchObject({
    message: 'disk full',
  });
  expect(db.sqlite.serialize().equals(before)).toBe(true);
});

it('opens a version 2 database', async () => {
  const {summary, plan} = await open(databaseOf(2));
  expect(totalCapacity(summary, [])).toBe(800);
  expect(parsePlan(plan)).toMatchObject({
    standard: {name: 'Parish rules', minExitWidthM: 1.05},
    zones: [{seats: 800}],
    structures: [{kind: 'stall', radiusM: 2}],
    barriers: [{gaps: [{widthM: 3}]}],
  });
});
