import {analyse} from '../../analysis/analyser';
import {english} from '../../text/english';
import {createFormatter} from '../../text/formatter';
import {geoJson} from '../exporting/geoJson';
import {reportSource} from '../testing/reportSource';
import {
  at,
  box,
  collection,
  feature,
  fullPlanV2,
  importAsProject,
} from '../testing/samples';
import {readFile} from './readFile';
import {importWarnings} from './warnings';

const format = createFormatter(english, 'metric');
const warningsOf = async data =>
  importWarnings(format, await importAsProject(data));

describe('the app’s own export', () => {
  const text = geoJson.write(reportSource(fullPlanV2()));

  test('comes back without a warning', async () => {
    expect(await warningsOf(text)).toEqual([]);
  });

  test('says so when a GIS has dropped its standard and scenarios', async () => {
    expect(await warningsOf(collection(...JSON.parse(text).features))).toEqual([
      expect.stringMatching(
        /lost its standard and scenarios.*“Planning default”/,
      ),
    ]);
  });

  test('names a scenario whose closed exit has been given another id', async () => {
    const data = JSON.parse(text);
    data.features.forEach(({properties}, i) => {
      if (properties.object === 'exit') properties.id = i;
    });
    expect(await warningsOf(data)).toEqual([
      expect.stringContaining('The scenario “Sold out” closed an exit'),
    ]);
  });
});

test('values that are not read for want of `object` are named', async () => {
  const lawn = (x, attributes) =>
    feature('Polygon', [box(x, 0, 20, 20)], attributes);
  const site = collection(
    lawn(0, {object: 'zone', population: 10}),
    lawn(30, {name: 'Lawn', population: 9000, seats: 20}),
    lawn(60, {name: 'Copse', type: 'wood'}),
  );
  expect(await warningsOf(site)).toEqual([
    'Lawn: the file’s population and seats are not read, since “object” is not “zone”. Set that attribute, or type the values in.',
  ]);
});

test('a road that is made an EMS corridor keeps its width, or says that it has none', async () => {
  const road = (y, tags) =>
    feature('LineString', [at(0, y), at(50, y)], {highway: 'service', ...tags});
  const roads = collection(
    road(0, {width: '2.5'}),
    road(20, {name: 'Back lane'}),
  );
  const {groups} = await readFile(Buffer.from(JSON.stringify(roads)));
  const result = await importAsProject(roads, {uses: {[groups[0].key]: 'ems'}});

  expect(analyse(result.plan).corridors[0]).toMatchObject({
    clearWidthM: 2.5,
    passes: false,
  });
  expect(importWarnings(format, result)).toEqual([
    `Back lane has no width in the file, and starts at ${format.width(4)}. Measure it.`,
  ]);
});
