import {analyse} from '../../analysis/analyser';
import {signedArea} from '../../geometry/planar';
import {fixturePlan} from '../../testing/fixturePlan';
import {english as intl} from '../../text/english';
import {reportSource} from '../testing/reportSource';
import {
  AWKWARD_NAME,
  fullPlan,
  fullPlanV2,
  importAsProject,
} from '../testing/samples';
import {exportFileName, safeFileName} from './fileName';
import {geoJson} from './geoJson';
import {kml} from './kml';
import {kmz} from './kmz';
import {projectJson} from './projectJson';
import {EXPORT_FORMATS} from './registry';

const featuresOf = plan =>
  JSON.parse(geoJson.write(reportSource(plan))).features;
const isAnticlockwise = ring => signedArea(ring.map(([x, y]) => ({x, y}))) > 0;

describe.each([projectJson, geoJson, kml, kmz])('$id', format => {
  test.each([
    ['every key of version 1', fullPlan()],
    ['structures and every key of version 2', fullPlanV2()],
    [
      'a site on the 180th meridian',
      fixturePlan('capacity/on-the-180th-meridian'),
    ],
  ])('brings back %s as it was', async (_, plan) => {
    const back = await importAsProject(await format.write(reportSource(plan)));
    expect(back.skipped).toEqual([]);
    expect(back.plan).toEqual(plan);
  });

  test('brings back the festival with the same figures', async () => {
    const source = reportSource(fixturePlan('evacuation/festival-site'));
    const {plan} = await importAsProject(await format.write(source));
    expect(analyse(plan).site).toEqual(source.analysis.site);
  });
});

test('a circle that was moved in a GIS comes back where it now is', async () => {
  const circle = featuresOf(fullPlan())[2];
  for (const at of circle.geometry.coordinates[0]) at[0] += 0.0001;
  const {plan} = await importAsProject(circle);
  expect(plan.zones).toMatchObject([
    {shape: 'polygon', geometry: circle.geometry, population: 150},
  ]);
});

test('GeoJSON outlines run anticlockwise, and holes clockwise', () => {
  const zones = featuresOf(fullPlan()).slice(0, 4);
  expect(
    zones.map(zone => zone.geometry.coordinates.map(isAnticlockwise)),
  ).toEqual([[true], [true], [true], [true, false]]);
});

test('GeoJSON cuts a shape at the 180th meridian', () => {
  const [{geometry}] = featuresOf(
    fixturePlan('capacity/on-the-180th-meridian'),
  );
  const sides = geometry.coordinates.map(([ring]) => [
    ...new Set(ring.map(([lng]) => Math.round(lng))),
  ]);
  expect(sides).toEqual([[180], [-180]]);
});

test('KML has names and capacity in ExtendedData, and colours as aabbggrr', () => {
  const text = kml.write(reportSource(fixturePlan('capacity/rectangle')));
  expect(text).toContain('<Data name="name"><value>Field</value></Data>');
  expect(text).toContain(
    '<Data name="safeCapacity"><value>2000</value></Data>',
  );
  expect(text).toContain('<PolyStyle><color>665b9e2e</color>');
});

test('a control character in a name leaves the KML well formed', () => {
  const plan = fullPlan();
  plan.zones[0].name = 'A\0B\ud83c';
  expect(kml.write(reportSource(plan))).toContain('<name>A B </name>');
});

test.each(EXPORT_FORMATS.filter(({extension}) => extension === 'pdf'))(
  '$id shows markup in any name as text',
  format => {
    const plan = fullPlan();
    const attack = '</style></title><b>';
    plan.project.name =
      plan.standard.name =
      plan.standard.policies[0].notes =
        attack;
    for (const record of [...plan.exits, ...plan.corridors, ...plan.scenarios])
      record.name = attack;
    const html = format.write(reportSource(plan));
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;&amp;&quot;Ü&quot;&lt;/b&gt; ]]&gt; 🎪');
  },
);

test('the text report has a name exactly as typed', () => {
  const text = EXPORT_FORMATS.find(({id}) => id === 'text');
  expect(text.write(reportSource(fullPlan()))).toContain(`\n${AWKWARD_NAME}\n`);
});

test.each([
  ['../a/b', 'a-b.json'],
  ['C:\\plans\\x?.exe', 'C-plans-x-exe.json'],
  ['Fête de la musique', 'Fête-de-la-musique.json'],
  ['夏祭り', '夏祭り.json'],
  ['🎪', 'plan.json'],
  ['..', 'plan.json'],
  ['NUL', 'plan-NUL.json'],
  ['x'.repeat(80), `${'x'.repeat(40)}.json`],
])('the project %j is exported as %s', (name, expected) => {
  expect(safeFileName(name, '', 'json')).toBe(expected);
});

test('GeoJSON and KML say which scenario their figures are for', () => {
  const source = reportSource(fullPlan());
  const note = `Figures are for the scenario “Sold out” (Population × 1.2 · ${source.format.measure('percent', 10)} air derate · 1 exit closed).`;
  const {description, features} = JSON.parse(geoJson.write(source));
  expect(description).toBe(note);
  expect(features[0].properties).toMatchObject({
    population: 3000,
    people: 3600,
    scenario: 'Sold out',
  });
  expect(kml.write(source)).toContain(`<description>${note} `);
  expect(kml.write(source)).toContain(
    '<Data name="scenario"><value>Sold out</value></Data>',
  );
});

test('a scenario’s name is text in a description, which viewers read as HTML', () => {
  const plan = fullPlan();
  plan.scenarios[1].name = '<b>';
  expect(kml.write(reportSource(plan))).toContain('“&amp;lt;b&amp;gt;”');
});

test('a file with figures is named after its scenario, where there is a choice', () => {
  const plan = fullPlan();
  expect(exportFileName(intl, plan, kmz)).toBe('Summer-fair-Sold-out.kmz');
  expect(exportFileName(intl, plan, projectJson)).toBe('Summer-fair.json');
  plan.project.activeScenarioId = 'base';
  expect(exportFileName(intl, plan, kmz)).toBe('Summer-fair-Baseline.kmz');
  plan.scenarios.pop();
  expect(exportFileName(intl, plan, kmz)).toBe('Summer-fair.kmz');
});

test('the longest names fit a file system', () => {
  const plan = fullPlan();
  plan.project.name = plan.scenarios[1].name = '𠮷'.repeat(80);
  for (const format of EXPORT_FORMATS) {
    const name = exportFileName(intl, plan, format);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  }
});
