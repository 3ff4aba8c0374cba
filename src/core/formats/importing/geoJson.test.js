import {parsePlan} from '../../plan/validate';
import {
  collection,
  feature,
  fullPlan,
  importAsProject,
  importInto,
  reasons,
  square,
} from '../testing/samples';

const lawn = feature('Polygon', [square()], {Name: 'Lawn'});
const gate = feature('Point', [-0.1629, 51.5075], {name: 'Gate'});
const site = collection(
  lawn,
  feature('Polygon', [square(1)]),
  feature('LineString', square().slice(0, 2), {title: 'Fence'}),
  gate,
);

test('polygons become zones and lines barriers, and points stay out', async () => {
  const {plan, barePoints} = await importAsProject(site);
  expect(plan.project).toMatchObject({
    name: 'Site',
    centre: {lat: expect.closeTo(51.5075, 4), lng: expect.closeTo(-0.16445, 4)},
  });
  expect(plan.zones.map(({name}) => name)).toEqual(['Lawn', 'Zone 2']);
  expect(plan.barriers).toMatchObject([{name: 'Fence', blocksFlow: true}]);
  expect([plan.exits, barePoints]).toEqual([[], 1]);
});

test('asked to, a point becomes an exit of the zones that reach it', async () => {
  const {plan, unmeasured} = await importAsProject(site, {pointsAsExits: true});
  expect(plan.exits).toMatchObject([
    {name: 'Gate', widthM: 2, zoneIds: plan.zones.map(({id}) => id)},
  ]);
  expect(unmeasured).toMatchObject([{id: plan.exits[0].id}]);
});

test('each part of a multi-part shape is an object', async () => {
  const park = feature('MultiPolygon', [[square()], [square(1)]], {
    name: 'Park',
  });
  const {plan} = await importAsProject(park);
  expect(plan.zones.map(({name}) => name)).toEqual(['Park', 'Park (2)']);
});

test.each([
  ['a bare geometry', lawn.geometry],
  ['a list of features', [lawn]],
  [
    'a geometry collection',
    {type: 'GeometryCollection', geometries: [lawn.geometry]},
  ],
  ['an open ring', feature('Polygon', [square().slice(0, -1)])],
  ['heights', feature('Polygon', [square().map(at => [...at, 12])])],
  ['numbers as text', feature('Polygon', [square().map(at => at.map(String))])],
  [
    'a named WGS84',
    {...collection(lawn), crs: {properties: {name: 'EPSG:4326'}}},
  ],
])('%s gives the same zone', async (_, data) => {
  const {plan} = await importAsProject(data);
  expect(plan.zones.map(({geometry}) => geometry)).toEqual([lawn.geometry]);
});

test('what cannot come in is listed with its reason', async () => {
  const [a, b, c, d] = square();
  const result = await importAsProject(
    collection(
      lawn,
      feature('Polygon', [[a, c, b, d, a]], {name: 'Bow'}),
      {type: 'Feature', geometry: null},
      feature('Polygon', [square(1)], {object: 'zone', population: 'many'}),
      feature('Point', a, {object: 'barrier'}),
    ),
  );
  expect(result.plan.zones).toHaveLength(1);
  expect(reasons(result)).toEqual([
    'Bow: Shape crosses itself',
    'Feature 3: It has no polygon, line or point',
    'Feature 4: Population must be a whole number from 0 to 10,000,000',
    'Feature 5: Its shape does not fit its “object” attribute',
  ]);
});

test('only a feature with an object attribute gives its values', async () => {
  const values = {type: 'VIP', POPULATION: '300'};
  const {plan} = await importAsProject(
    collection(
      feature('Polygon', [square()], values),
      feature('Polygon', [square(1)], {...values, object: 'zone'}),
    ),
  );
  expect(plan.zones).toMatchObject([
    {type: 'ga', population: 0},
    {type: 'vip', population: 300},
  ]);
});

test.each([
  [
    'named',
    {
      ...collection(lawn),
      crs: {properties: {name: 'urn:ogc:def:crs:EPSG::27700'}},
    },
  ],
  [
    'unnamed',
    feature('Polygon', [square().map(([x, y]) => [x * 1e5, y * 1e5])]),
  ],
])('projected coordinates, %s, are refused', async (_, data) => {
  await expect(importAsProject(data)).rejects.toThrow('Save the file as WGS84');
});

test.each([[['a', 'b']], ['["a","b"]'], ['a, b'], ['a;b'], ['(2:a,b)']])(
  'an exit is linked by %j',
  async zoneIds => {
    const zone = (id, i) =>
      feature('Polygon', [square(i)], {object: 'zone', id});
    const exit = feature('Point', square()[0], {object: 'exit', zoneIds});
    const {plan} = await importAsProject(
      collection(...['a', 'b', 'c'].map(zone), exit),
    );
    expect(plan.exits).toMatchObject([{zoneIds: ['a', 'b']}]);
  },
);

test('adding to a project changes nothing in it, even where ids clash', async () => {
  const before = fullPlan();
  const shapes = collection(
    feature('Polygon', [square(2)], {object: 'zone', id: 'field'}),
    feature('Point', square(2)[0], {
      object: 'exit',
      zoneIds: ['field', 'gone'],
    }),
  );
  const {plan, added} = await importInto(before, shapes);

  expect(parsePlan(plan)).toEqual(plan);
  expect(plan.zones).toEqual([...before.zones, ...added.zones]);
  expect(added.zones[0].id).not.toBe('field');
  expect(added.exits[0].zoneIds).toEqual([added.zones[0].id]);
});

test('attributes whose names a shapefile has cut short keep their values', async () => {
  const {plan} = await importAsProject(
    collection(
      feature('Polygon', [square()], {object: 'zone', exclusionM: 250}),
      feature('Point', square()[0], {
        object: 'congestionPoint',
        expectedFl: 300,
      }),
    ),
  );
  expect(plan.zones[0].exclusionM2).toBe(250);
  expect(plan.congestionPoints[0].expectedFlowPpm).toBe(300);
});

describe('one feature to a line', () => {
  const lines = site.features.map(one => JSON.stringify(one));

  test.each([
    ['as GDAL writes it', `${lines.join('\n')}\n`],
    ['with Windows line ends and a blank line', lines.join('\r\n\r\n')],
    ['with record separators', lines.map(line => `\x1e${line}\n`).join('')],
    [
      'as two collections',
      [site.features.slice(0, 1), site.features.slice(1)]
        .map(some => JSON.stringify(collection(...some)))
        .join('\n'),
    ],
  ])('is read %s', async (_, text) => {
    const {plan} = await importAsProject(text);
    expect(plan.zones.map(({name}) => name)).toEqual(['Lawn', 'Zone 2']);
    expect(plan.barriers).toMatchObject([{name: 'Fence'}]);
  });

  test('is refused at the line that is damaged', async () => {
    const text = lines.join('\n').replace('"title":', '"title"');
    await expect(importAsProject(text)).rejects.toThrow('JSON, at line 3');
  });
});
