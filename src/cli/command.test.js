import JSZip from 'jszip';
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {
  collection,
  feature,
  kmlFile,
  kmlPolygon,
  square,
} from '../core/formats/testing/samples';
import {fixturePath} from '../core/testing/cases';

const script = path.join(__dirname, '../../scripts/analyse.js');
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'analyse-'));
afterAll(() => fs.rmSync(folder, {recursive: true}));

/** As if typed in the scratch folder, with the heap of a small phone. */
function analyse(...args) {
  const run = spawnSync(
    process.execPath,
    ['--max-old-space-size=128', script, ...args],
    {
      encoding: 'utf8',
      env: {...process.env, INIT_CWD: folder},
    },
  );
  return {
    ...run,
    lines: () =>
      run.stdout
        .trimEnd()
        .split('\n')
        .map(line => JSON.parse(line)),
  };
}

function saved(name, content) {
  fs.writeFileSync(path.join(folder, name), content);
  return name;
}

test('prints a line for each file in order, and exits with 1 on a refusal', () => {
  const run = analyse(
    fixturePath('project-v1.json'),
    'missing.json',
    fixturePath('cases/capacity/no-exit.json'),
  );
  expect(run.lines()).toMatchObject([
    {
      site: {evacuation: 'pass', verdict: 'fail', population: 4034},
      warnings: [],
    },
    {error: expect.stringContaining('missing.json')},
    {site: {verdict: 'fail'}, findings: Array(3).fill({kind: 'no-exit'})},
  ]);
  expect(run.status).toBe(1);
});

test('takes points as exits only when told to', () => {
  const site = collection(
    feature('Polygon', [square()], {object: 'zone', population: 50}),
    feature('Point', square()[0]),
  );
  const file = saved('site.geojson', JSON.stringify(site));
  const plain = analyse(file);
  expect(plain.lines()).toMatchObject([
    {site: {verdict: 'fail'}, skippedPoints: 1},
  ]);
  expect(plain.status).toBe(0);
  expect(analyse('--points-as-exits', file).lines()).toMatchObject([
    {
      site: {verdict: 'pass'},
      warnings: [expect.stringContaining('Exit 1 has no width in the file')],
    },
  ]);
});

test('gives advice, and with --fixes the fixes that it has run', () => {
  const file = fixturePath('cases/exit-rules/narrow-exit.json');
  const [plain] = analyse(file).lines()[0].findings;
  expect(plain.remedy).toBe('Widen it, or close it to the public.');
  expect(analyse('--fixes', file).lines()[0].findings).toMatchObject([
    {
      remedy: 'Widen Exit 4 to 1.05 m, or close Exit 4.',
      fixes: [
        {kind: 'widen', verdict: 'pass'},
        {kind: 'close', verdict: 'pass'},
      ],
    },
  ]);
});

test.each([[[]], [['--fast']]])('explains itself when given %j', args => {
  expect(analyse(...args)).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('Usage:'),
  });
});

describe('past a limit, a file is refused within the memory cap', () => {
  const MB = 2 ** 20;
  const json = (...features) => JSON.stringify(collection(...features));
  const points = count => Array.from({length: count}, (_, i) => [i / 1e7, 0]);
  const kmz = (...texts) =>
    texts
      .reduce(
        (zip, text, i) => zip.file(`${i}.kml`, Buffer.from(text)),
        new JSZip(),
      )
      .generateAsync({type: 'uint8array', compression: 'DEFLATE'});

  test.each([
    ['a large file', () => ' '.repeat(21 * MB), '20 MB'],
    ['a KMZ that unpacks large', () => kmz(' '.repeat(21 * MB)), '20 MB'],
    [
      'KMZ layers that add up',
      () => kmz(' '.repeat(11 * MB), ' '.repeat(11 * MB)),
      '20 MB',
    ],
    [
      'many features',
      () => json(...points(5001).map(at => feature('Point', at))),
      '5,000 objects',
    ],
    [
      'many parts',
      () => json(feature('MultiPoint', points(5001))),
      '5,000 objects',
    ],
    [
      'a long line',
      () => json(feature('LineString', points(200_001))),
      '200,000 points',
    ],
    [
      'millions of brackets',
      () => `[${'[],'.repeat(6 * MB)}[]]`,
      '200,000 points',
    ],
    [
      'millions of KML tags',
      () => kmlFile('<a/>'.repeat(4 * MB)),
      '5,000 objects',
    ],
    [
      'many placemarks',
      () => kmlFile(kmlPolygon(square()).repeat(40_000)),
      '5,000 objects',
    ],
    [
      'millions of KML points',
      () => kmlFile(kmlPolygon(['1,1 '.repeat(4 * MB)])),
      '200,000 points',
    ],
    [
      'a wide site',
      () =>
        json(feature('Polygon', [square()]), feature('Polygon', [square(400)])),
      '50 km',
    ],
  ])('%s', async (_, make, limit) => {
    const [result] = analyse(saved('large', await make())).lines();
    expect(result.error).toContain(limit);
  });
});
