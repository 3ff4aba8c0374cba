import {at, box, feature, importAsProject, reasons} from '../testing/samples';

const SHAPES = {
  zone: ['zones', 'Polygon', [box(0, 0, 100, 100)]],
  barrier: ['barriers', 'LineString', [at(0, 0), at(30, 0)]],
  corridor: ['corridors', 'LineString', [at(0, 0), at(30, 0)]],
  exit: ['exits', 'Point', at(0, 0)],
  congestionPoint: ['congestionPoints', 'Point', at(0, 0)],
};

async function read(object, attributes) {
  const [list, type, coordinates] = SHAPES[object];
  const result = await importAsProject(
    feature(type, coordinates, {object, name: 'It', ...attributes}),
  );
  return {record: result.plan[list][0], reasons: reasons(result)};
}

test.each([
  ['zone', {population: '9,000'}, {population: 9000}],
  ['zone', {population: '9\u00a0000'}, {population: 9000}],
  ['zone', {population: '9000.000'}, {population: 9000}],
  ['zone', {population: '900.0'}, {population: 900}],
  ['zone', {safeDensity: '3,5'}, {safeDensity: 3.5}],
  ['zone', {exclusionM2: '120.125'}, {exclusionM2: 120.125}],
  ['zone', {EXCLUSION_M2: 40}, {exclusionM2: 40}],
  [
    'zone',
    {population: 7, seats: ' ', type: 'NULL'},
    {population: 7, type: 'ga'},
  ],
  ['barrier', {blocksFlow: 'Yes'}, {blocksFlow: true}],
  ['exit', {enabled: 'no'}, {enabled: false}],
  ['exit', {enabled: 'F'}, {enabled: false}],
  ['corridor', {widthM: '2,5'}, {widthM: 2.5}],
  ['corridor', {widthM: '10 ft'}, {widthM: 3.048}],
  ['corridor', {width_m: 2.5}, {widthM: 2.5}],
  ['corridor', {width: 2.5}, {widthM: 2.5}],
  ['congestionPoint', {width: '90 cm'}, {widthM: 0.9}],
  ['congestionPoint', {expected_f: 300}, {expectedFlowPpm: 300}],
])('a %s with %j has %j', async (object, attributes, values) => {
  expect((await read(object, attributes)).record).toMatchObject(values);
});

test.each([
  [
    'zone',
    {population: '9.000'},
    'Its “population” of “9.000” could be 9000 or 9. Write it with digits only',
  ],
  ['exit', {widthM: '1,200'}, 'Width must be a number'],
  ['exit', {enabled: 'maybe'}, '“enabled” is not valid'],
  [
    'barrier',
    {gaps: '[{"id":"a","at":[-0.16'},
    'Its “gaps” is a list that is damaged or cut short',
  ],
])('a %s with %j is skipped: %s', async (object, attributes, reason) => {
  expect(await read(object, attributes)).toEqual({reasons: [`It: ${reason}`]});
});
