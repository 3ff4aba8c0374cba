import {moveCorner} from '../editing/corners';
import {duplicateObject} from '../editing/duplicate';
import {handlesOf} from '../editing/handles';
import {objectsAt} from '../editing/hitTest';
import {rectangleSize} from '../editing/rectangle';
import {geoJson} from '../formats/exporting/geoJson';
import {kml} from '../formats/exporting/kml';
import {capacityReport} from '../formats/report/capacityReport';
import {certificate} from '../formats/report/certificate';
import {sitePlanSection} from '../formats/report/drawing/sitePlan';
import {renderText} from '../formats/report/renderText';
import {reportSource} from '../formats/testing/reportSource';
import {importAsProject} from '../formats/testing/samples';
import {putRecord} from '../plan/edits';
import {checkRecord} from '../plan/validate';
import {english as intl} from '../text/english';
import {objectName} from '../text/objectName';
import {areaOfShape} from './footprint';
import {STRUCTURE_KINDS, structureTraits} from './structure';
import {market, place, structureAt, withStalls} from './testing/market';

const plan = market();
const [stall] = plan.structures;
const namesAt = (site, x, y, reachM = 1) =>
  objectsAt(site, place(x, y), reachM).map(ref => objectName(intl, site, ref));

test('only closed ground lets an ambulance by, and only a stall needs one near', () => {
  const kindsWith = trait =>
    STRUCTURE_KINDS.filter(kind => structureTraits({kind})[trait]);
  expect(kindsWith('narrowsEms')).toEqual(['stall', 'building', 'water']);
  expect(kindsWith('needsEmsReach')).toEqual(['stall']);
});

test('a structure may be under 1 m², where a zone may not', () => {
  const post = structureAt(plan, 'building', 1, 1, 0.3, 0.3);
  expect(checkRecord('structures', post)).toBeNull();
  expect(
    checkRecord('zones', {...plan.zones[0], geometry: post.geometry}).message,
  ).toBe('A shape must cover at least 1 m²');
  const flat = structureAt(plan, 'building', 1, 1, 3, 0.0001);
  expect(checkRecord('structures', flat).message).toMatch(/at least 0.01 m²/);
});

test.each([
  ['a stall in a row, near its neighbour', [13.2, 11], ['Stall 2']],
  ['the aisle beside a stall', [11, 13.5], ['Stall 1', 'Square']],
  ['a pond', [45, 22], ['Water 5']],
  ['closed ground', [45, 70], ['Closed area 6']],
  ['the gap in a fence', [60.2, 40], ['Gap in Barrier 1']],
  ['the fence beside its gap', [60.2, 45], ['Barrier 1', 'Square']],
  ['a vehicle gate', [30, 82], ['Vehicle gate 3']],
])('a tap on %s', (_, at, names) => {
  expect(namesAt(plan, ...at)).toEqual(names);
});

test('a zone under a larger structure can still be picked, and so can the structure', () => {
  const covered = putRecord(
    plan,
    'structures',
    structureAt(plan, 'no-public', -9, -9, 99, 99),
  );
  expect(namesAt(covered, 30, 40)).toEqual(['Square', 'Closed area 7']);
});

test('among 5,000 stalls a tap finds its own, and from afar only the nearest few', () => {
  const large = withStalls({...plan, zones: [], barriers: [], exits: []}, 5000);
  expect(namesAt(large, 31, 61, 40)).toEqual(['Stall 711']);
  const fromAfar = namesAt(large, 31.5, 63.5, 40);
  expect(fromAfar).toHaveLength(8);
  expect(fromAfar[0]).toBe('Stall 711');
});

test('a structure has the handles of a zone, and a rectangle stays one', () => {
  const kinds = object => handlesOf(object, 0.02).map(({kind}) => kind);
  expect(kinds(stall)).toEqual(
    kinds({...plan.zones[0], shape: 'rectangle', geometry: stall.geometry}),
  );
  const larger = moveCorner(stall, {path: 0, index: 2}, place(14, 15));
  expect(rectangleSize(larger).widthM).toBeCloseTo(4, 3);
  expect(areaOfShape(larger)).toBeCloseTo(20, 3);
});

test('a copy stands beside its original, with the next number', () => {
  const copied = duplicateObject(
    plan,
    'structures',
    plan.structures[2],
    0,
  ).plan;
  expect(namesAt(copied, 20.5, 11.5)).toEqual(['Stall 7']);
  expect(copied.exits).toBe(plan.exits);
});

test.each([capacityReport, certificate])(
  'document %# gives structures one line',
  build => {
    const text = renderText(build(reportSource(plan)));
    expect(text).toContain(
      'Structures: 3 stalls, 1 building, 1 body of water, 1 area closed to the public.',
    );
    expect(text).not.toContain('Town hall');
  },
);

test('the site plan tells each kind apart, and names a structure only where it fits', () => {
  const [{drawing, legend}] = sitePlanSection(reportSource(plan)).blocks;
  const kinds = [
    'Stall',
    'Building',
    'Water',
    'Closed to the public',
    'Exit',
    'Vehicle gate',
  ];
  const fills = kinds.map(
    words =>
      legend.find(({description}) => description === words).marks[0].attributes
        .fill,
  );
  expect(new Set(fills).size).toBe(kinds.length);
  const texts = drawing.marks.map(({text}) => text);
  expect(texts).toContain('Town hall');
  expect(texts).not.toContain('Stall 1');
});

test.each([geoJson, kml])(
  '$id keeps structures, gaps, gates and every newer field',
  async format => {
    const back = await importAsProject(format.write(reportSource(plan)));
    expect(back.skipped).toEqual([]);
    expect(back.plan).toEqual(plan);
  },
);
