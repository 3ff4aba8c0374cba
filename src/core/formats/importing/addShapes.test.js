import {removeRecord} from '../../plan/edits';
import {geoJson} from '../exporting/geoJson';
import {reportSource} from '../testing/reportSource';
import {
  at,
  box,
  collection,
  feature,
  fullPlanV2,
  importAsProject,
  importInto,
  reasons,
} from '../testing/samples';

const zone = (id, ring, more) =>
  feature('Polygon', [ring], {object: 'zone', id, name: `The ${id}`, ...more});
const exit = (place, more) =>
  feature('Point', place, {object: 'exit', ...more});
const fence = ring => feature('LineString', ring, {barrier: 'fence'});

const [WEST, EAST] = [box(0, 0, 30, 20), box(50, 0, 30, 20)];
const pens = [zone('west', WEST), zone('east', EAST), fence(WEST), fence(EAST)];
const pensPlan = async () => (await importAsProject(collection(...pens))).plan;

describe('an exit', () => {
  test('without links serves the zones that can reach it', async () => {
    const {plan, unlinked} = await importAsProject(
      collection(
        ...pens,
        zone('bar', box(5, 5, 5, 5)),
        feature('Point', at(0, 10), {barrier: 'gate', width: 2}),
        exit(at(80, 10), {zoneIds: []}),
        exit(at(40, 60)),
      ),
    );
    expect(plan.exits.map(({zoneIds}) => zoneIds)).toEqual([
      ['west', 'bar'],
      ['east'],
      [],
    ]);
    expect(unlinked).toEqual([plan.exits[2]]);
  });

  test.each([
    ['west', ['west']],
    ['the EAST, west', ['east', 'west']],
    ['gone', []],
    [undefined, ['west']],
  ])(
    'with the links %j serves %j of the open project',
    async (links, zoneIds) => {
      const gate = exit(at(0, 10), {zoneIds: links});
      const {added} = await importInto(await pensPlan(), gate);
      expect(added.exits).toMatchObject([{zoneIds}]);
    },
  );

  test('is not linked by a name that two zones have', async () => {
    const {plan} = await importAsProject(
      collection(
        zone('a', WEST, {name: 'Pen'}),
        zone('b', EAST, {name: 'Pen'}),
        exit(at(0, 10), {zoneIds: 'Pen'}),
      ),
    );
    expect(plan.exits).toMatchObject([{zoneIds: []}]);
  });

  test('is linked by ids that are numbers', async () => {
    const {plan} = await importAsProject(
      collection(zone(1, WEST), zone(2, EAST), exit(at(0, 10), {zoneIds: [2]})),
    );
    expect(plan.exits).toMatchObject([{zoneIds: ['2']}]);
  });
});

describe('a shape that is already in the plan', () => {
  test('is not stacked again, after a GIS has rounded it', async () => {
    const plan = fullPlanV2();
    const data = JSON.parse(geoJson.write(reportSource(plan)), (_, value) =>
      typeof value === 'number' ? Number(value.toFixed(7)) : value,
    );
    const result = await importInto(plan, data);
    expect(result.plan).toEqual(plan);
    expect(result.skipped).toHaveLength(data.features.length);
    expect(reasons(result)[0]).toBe(
      'Main field: Already in the plan, which keeps its own values',
    );
  });

  test('is known from any corner and either way round, and keeps its links', async () => {
    const [a, b, c, d] = WEST;
    const {added} = await importInto(
      await pensPlan(),
      collection(zone('z9', [c, b, a, d, c]), exit(at(0, 10), {zoneIds: 'z9'})),
    );
    expect(added).toMatchObject({zones: [], exits: [{zoneIds: ['west']}]});
  });

  test('does not hide one that has moved, or a building on its outline', async () => {
    const {added} = await importInto(
      await pensPlan(),
      collection(
        zone('west', box(0.1, 0, 30, 20)),
        feature('Polygon', [EAST], {building: 'yes'}),
      ),
    );
    expect([added.zones.length, added.structures.length]).toEqual([1, 1]);
  });

  test('as a structure does not come back as a zone', async () => {
    const built = await importInto(
      removeRecord(await pensPlan(), 'zones', 'east'),
      feature('Polygon', [EAST], {building: 'yes'}),
    );
    const {added} = await importInto(built.plan, zone('east', EAST));
    expect(added.zones).toEqual([]);
  });
});

describe('a far shape', () => {
  const lineAt = (name, km) =>
    feature('LineString', [at(0, km * 1000), at(9, km * 1000)], {name});
  const nullIsland = feature('Point', [0, 0], {barrier: 'gate', name: 'Lost'});

  test.each([
    [[lineAt('Shuttle', 80), pens[0]], ['Shuttle']],
    [
      [nullIsland, ...pens, lineAt('Shuttle', -80)],
      ['Lost', 'Shuttle'],
    ],
    [[...pens, lineAt('Car park', 30)], []],
  ])(
    'is skipped by name if the site cannot hold it: %#',
    async (all, names) => {
      const result = await importAsProject(collection(...all));
      expect(result.plan.zones[0].id).toBe('west');
      expect(reasons(result)).toEqual(
        names.map(name => `${name}: Far from all the rest`),
      );
    },
  );

  test('is far from the open project, however many it has with it', async () => {
    const far = [80, 81, 82, 83, 84].map(km => lineAt('Far', km));
    const {added, skipped} = await importInto(
      await pensPlan(),
      collection(...far),
    );
    expect([added.barriers.length, skipped.length]).toEqual([0, 5]);
  });

  test('is not picked out of shapes that are spread all the way', async () => {
    const spread = [0, 10, 20, 30, 40, 50, 60].map(km => lineAt('Road', km));
    await expect(importAsProject(collection(...spread))).rejects.toThrow(
      'at most 50 km across',
    );
  });
});
