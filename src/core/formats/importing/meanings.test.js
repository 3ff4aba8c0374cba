import {analyse} from '../../analysis/analyser';
import {SHIPPED_STANDARDS} from '../../plan/standards';
import {parsePlan} from '../../plan/validate';
import {
  at,
  box,
  collection,
  feature,
  importAsProject,
  reasons,
} from '../testing/samples';
import {readFile} from './readFile';
import {choicesFor} from './uses';

const area = (tags, ring = box(0, 0, 50, 20)) =>
  feature('Polygon', [ring], tags);
const line = tags => feature('LineString', [at(0, 0), at(3, 0)], tags);
const point = tags => feature('Point', at(0, 0), tags);

const groupsOf = async data =>
  (await readFile(Buffer.from(JSON.stringify(data)))).groups;
const kindsIn = ({zones, structures, barriers, exits}) => [
  ...zones.map(() => 'zone'),
  ...structures.map(({kind}) => kind),
  ...barriers.map(() => 'barrier'),
  ...exits.map(() => 'exit'),
];

test.each(
  [
    [area({building: 'yes'}), ['building']],
    [area({BUILDING: true, barrier: 'wall'}), ['building']],
    [area({building: 'no'}), ['zone']],
    [area({natural: 'water'}), ['water']],
    [area({leisure: 'swimming_pool'}), ['water']],
    [area({barrier: 'wall'}), ['barrier']],
    [area({barrier: 'fence', leisure: 'park'}), ['zone', 'barrier']],
    [area({barrier: 'fence', leisure: 'park', access: 'private'}), ['barrier']],
    [area({barrier: 'kerb'}), ['zone']],
    [area({highway: 'pedestrian'}), ['zone']],
    [area({type: 'way', tags: {building: 'yes'}}), ['building']],
    [area({tags: '{ "natural": "water" }'}), ['water']],
    [area({other_tags: '"height"=>"2","barrier"=>"hedge"'}), ['barrier']],
    [area({object: 'zone', building: 'yes'}), ['zone']],
    [area({object: 'barrier'}), ['barrier']],
    [area({object: 'Stall'}), ['stall']],
    [feature('LineString', box(0, 0, 9, 9), {object: 'zone'}), ['zone']],
    [line({barrier: 'hedge'}), ['barrier']],
    [line({barrier: 'something_new'}), ['barrier']],
    [line({barrier: 'wall', highway: 'footway'}), ['barrier']],
    [line({barrier: 'gate'}), ['exit']],
    [line({barrier: 'kerb'}), []],
    [line({highway: 'footway'}), []],
    [line({railway: 'tram'}), []],
    [point({barrier: 'entrance'}), ['exit']],
    [point({amenity: 'toilets'}), []],
    [point({radius: 5, natural: 'water'}), ['water']],
    [point({radius: 10, shape: 'CircleMarker'}), []],
  ].map(([one, kinds]) => [one.geometry.type, one.properties, kinds, one]),
)('a %s with %j becomes %j', async (_type, _tags, kinds, one) => {
  expect(kindsIn((await importAsProject(one)).plan)).toEqual(kinds);
});

test('an area whose `object` is a stage is no standing room', async () => {
  const {plan} = await importAsProject(area({object: 'Stage'}));
  expect(plan.zones).toMatchObject([{type: 'stage'}]);
});

test('a path is listed as skipped', async () => {
  const result = await importAsProject(line({highway: 'path', name: 'Walk'}));
  expect(reasons(result)).toEqual([
    'Walk: A path, a track or a kerb stops nobody',
  ]);
});

test('a barrier takes its tagged sizes, and stands whatever they say', async () => {
  const {plan} = await importAsProject(
    collection(
      line({barrier: 'hedge', height: '1.2', width: '150 cm'}),
      line({barrier: 'wall', height: 'tall', width: -1}),
    ),
  );
  expect(plan.barriers).toMatchObject([
    {heightM: 1.2, thicknessM: 1.5, blocksFlow: true},
    {heightM: 2, thicknessM: 0.5, blocksFlow: true},
  ]);
});

describe('a gate', () => {
  const gate = tags => point({barrier: 'gate', name: 'Gate', ...tags});

  test.each([
    [1.2, 1.2],
    ['1,2', 1.2],
    ['3 m', 3],
    ['10 ft', 3.048],
    [`3'6"`, 1.0668],
  ])('with a width of %j is %d m wide', async (width, widthM) => {
    const {plan, unmeasured} = await importAsProject(gate({width}));
    expect(plan.exits).toMatchObject([{widthM}]);
    expect(unmeasured).toEqual([]);
  });

  test.each(['wide', '1,200', '2;3'])('of %j is skipped', async width => {
    expect(reasons(await importAsProject(gate({width})))).toEqual([
      `Gate: Its “width” of “${width}” is not a length, such as 1.2 m`,
    ]);
  });

  test('without a width is too narrow to pass under any shipped standard', async () => {
    const {plan, unmeasured} = await importAsProject(gate());
    expect(unmeasured).toHaveLength(1);
    for (const {minExitWidthM} of SHIPPED_STANDARDS) {
      expect(plan.exits[0].widthM).toBeLessThan(minExitWidthM);
    }
  });

  test.each([
    [3, 3],
    [60, 0.8],
  ])(
    'drawn as a line of %d m is %d m wide, at its middle',
    async (x, widthM) => {
      const {plan} = await importAsProject(
        feature('LineString', [at(0, 0), at(x, 0)], {barrier: 'gate'}),
      );
      const coordinates = at(x / 2, 0).map(one => expect.closeTo(one, 8));
      expect(plan.exits).toMatchObject([{widthM, point: {coordinates}}]);
    },
  );

  test('that is locked comes in switched off', async () => {
    const {plan} = await importAsProject(gate({locked: 'yes'}));
    expect(plan.exits).toMatchObject([{enabled: false}]);
  });
});

test('an exit with `width` for `widthM` is no wider than that', async () => {
  const {plan} = await importAsProject(point({object: 'exit', width: 0.9}));
  expect(plan.exits).toMatchObject([{widthM: 0.9}]);
});

test('a point with a radius is a circular zone', async () => {
  const {plan} = await importAsProject(point({radius: '20'}));
  expect(plan.zones).toMatchObject([{shape: 'circle', radiusM: 20}]);
  expect(analyse(plan).zones[0].grossM2).toBeCloseTo(1254.62, 1);
});

test('the parts of a zone share its people, seats and exclusions by area', async () => {
  const [a, b, c, d] = box(0, 90, 9, 9);
  const parts = [box(0, 0, 20, 10), [a, c, b, d, a], box(0, 30, 10, 10)];
  const values = {population: 1000, seats: 1100, exclusionM2: 30};
  const {plan, skipped} = await importAsProject(
    feature(
      'MultiPolygon',
      parts.map(ring => [ring]),
      {object: 'zone', ...values},
    ),
  );
  expect(skipped).toHaveLength(1);
  expect(plan.zones).toMatchObject([
    {population: 667, seats: 733, exclusionM2: expect.closeTo(20)},
    {population: 333, seats: 367, exclusionM2: expect.closeTo(10)},
  ]);
});

test('a gap is not cut again in each part of a barrier', async () => {
  const gaps = [{id: 'gap', at: at(5, 0), widthM: 3}];
  const lines = [0, 9].map(y => [at(0, y), at(10, y)]);
  const {plan} = await importAsProject(
    feature('MultiLineString', lines, {object: 'barrier', gaps}),
  );
  expect(plan.barriers.map(one => one.gaps)).toEqual([undefined, undefined]);
});

describe('groups', () => {
  const site = collection(
    point({amenity: 'toilets'}),
    area({building: 'house', layer: '1'}),
    area({building: 'shed'}, box(60, 0, 5, 5)),
    area({Layer: 'Market'}, box(70, 0, 3, 3)),
    area({poiType: 'grid-cell'}, box(0, 30, 100, 100)),
    line({highway: 'service'}),
    point({object: 'exit'}),
  );

  test('are named by layer, tag or type, with those that come in first', async () => {
    const groups = await groupsOf(site);
    expect(
      groups.map(({title, count, usual}) => [title, count, usual]),
    ).toEqual([
      ['building', 2, 'building'],
      ['Market', 1, 'zone'],
      ['grid-cell', 1, 'zone'],
      ['', 1, 'marked'],
      ['amenity=toilets', 1, 'nothing'],
      ['highway', 1, 'nothing'],
    ]);
  });

  test('become what the user chooses', async () => {
    const [, market, grid, , , roads] = await groupsOf(site);
    const {plan, skipped} = await importAsProject(site, {
      uses: {[market.key]: 'stall', [grid.key]: 'nothing', [roads.key]: 'ems'},
    });
    expect(kindsIn(plan)).toEqual(['building', 'building', 'stall', 'exit']);
    expect(plan.corridors).toMatchObject([{kind: 'ems', minWidthM: 3.5}]);
    expect(skipped).toEqual([]);
  });

  test.each([area({object: 'zone'}), line(), point(), point({radius: 4})])(
    'can become all that is offered: %#',
    async one => {
      const [group] = await groupsOf(one);
      for (const use of choicesFor(group)) {
        const {plan, added, skipped} = await importAsProject(one, {
          uses: {[group.key]: use},
        });
        expect(parsePlan(plan)).toEqual(plan);
        expect(skipped).toEqual([]);
        expect(Object.values(added).flat().length > 0).toBe(use !== 'nothing');
      }
    },
  );
});
