import JSZip from 'jszip';

import {
  box,
  importAsProject,
  kmlFile,
  kmlPolygon,
  reasons,
  square,
} from '../testing/samples';
import {readFile} from './readFile';

const plain = kmlFile(kmlPolygon(square()));

async function zipped(entries) {
  const zip = new JSZip();
  for (const [name, text] of Object.entries(entries)) zip.file(name, text);
  return zip.generateAsync({type: 'uint8array', compression: 'DEFLATE'});
}

test.each([
  ['a byte-order mark and a blank line', `\ufeff\r\n${plain}`],
  ['spaces round commas', plain.replaceAll(',', ' ,\n ')],
  [
    'prefixed tags',
    plain.replace(/<(\/?)(?=\w)/g, '<$1k:').replace('xmlns', 'xmlns:k'),
  ],
  ['an undeclared prefix', plain.replace('<Document>', '<Document><gx:Tour/>')],
  [
    'a bare ampersand',
    plain.replace('<Document>', '<Document><name>A & B&nbsp;</name>'),
  ],
  ['exponents', plain.replaceAll('-0.166', '-1.66E-1')],
  ['an open ring', kmlFile(kmlPolygon(square().slice(0, -1)))],
])('KML with %s gives the same zone', async (_, text) => {
  const {plan} = await importAsProject(text);
  expect(plan.zones).toMatchObject([
    {name: 'Lawn', geometry: {coordinates: [square()]}},
  ]);
});

test.each([
  [
    'a letter in a number',
    plain.replace('51.507', '5l.507'),
    'Line 2: “-0.166,5l.507”',
  ],
  [
    'decimal commas',
    kmlFile(kmlPolygon(square().map(at => `${at}`.replaceAll('.', ',')))),
    'decimal points',
  ],
  ['a second document after it', plain + plain, 'damaged or incomplete KML'],
  ['another kind of XML', '<gpx/>', 'not KML'],
  [
    'another encoding',
    Buffer.from(plain.replace('Lawn', 'Été'), 'latin1'),
    'UTF-8',
  ],
])('KML with %s is refused', async (_, content, reason) => {
  await expect(importAsProject(content)).rejects.toThrow(reason);
});

test('KML attributes are read from either kind of ExtendedData', async () => {
  const data = `<ExtendedData>
    <Data name="object"><displayName>Kind</displayName><value>zone</value></Data>
    <SchemaData><SimpleData name="Population"> 1.5e3 </SimpleData></SchemaData>
  </ExtendedData>`;
  const {plan} = await importAsProject(
    plain.replace('<Polygon>', `${data}<Polygon>`),
  );
  expect(plan.zones).toMatchObject([{name: 'Lawn', population: 1500}]);
});

test('a picture laid over the ground is not a zone', async () => {
  const overlay = `<GroundOverlay><name>Scan</name><LatLonBox><north>51.51</north><south>51.5</south><east>-0.16</east><west>-0.17</west></LatLonBox></GroundOverlay>`;
  const {plan, skipped} = await importAsProject(
    kmlFile(overlay + kmlPolygon(square())),
  );
  expect(plan.zones).toMatchObject([{name: 'Lawn'}]);
  expect(skipped).toMatchObject([{name: 'Scan'}]);
});

test('an entity is never fetched or expanded', async () => {
  const doctype = '<!DOCTYPE kml [<!ENTITY e SYSTEM "other.txt">]>\n<kml';
  const {plan} = await importAsProject(
    plain.replace('<kml', doctype).replace('Lawn', '&e;'),
  );
  expect(plan.zones[0].name).toBe('&e;');
});

test('a KMZ gives the shapes of all its layers', async () => {
  const link = href =>
    `<NetworkLink><name>${href}</name><Link><href>${href}</href></Link></NetworkLink>`;
  const {plan, skipped} = await importAsProject(
    await zipped({
      'doc.kml': kmlFile(link('layers/a.kml') + link('elsewhere.kml')),
      'layers/a.kml': plain,
      'layers/B.KML': kmlFile(kmlPolygon(square(1), 'Bar')),
      '__MACOSX/._doc.kml': '\0\x05',
    }),
  );
  expect(plan.zones.map(({name}) => name)).toEqual(['Lawn', 'Bar']);
  expect(skipped.map(({name}) => name)).toEqual(['elsewhere.kml']);
});

test('an archive without KML, or cut short, is refused', async () => {
  await expect(
    importAsProject(await zipped({'site.shp': 'x'})),
  ).rejects.toThrow('no KML');
  const whole = await zipped({'doc.kml': plain});
  await expect(importAsProject(whole.slice(0, -30))).rejects.toThrow('damaged');
});

test('a KMZ with one digit damaged is refused, not misread', async () => {
  const zip = new JSZip().file('doc.kml', plain);
  const bytes = await zip.generateAsync({type: 'nodebuffer'});
  bytes.write('4', bytes.indexOf('-0.165') + 5);
  await expect(importAsProject(bytes)).rejects.toThrow('damaged');
});

const pin = (name, coordinates) =>
  `<Placemark><name>${name}</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
const folder = (name, body) => `<Folder><name>${name}</name>${body}</Folder>`;
const HIDDEN = '<visibility>0</visibility>';

test('each folder is a group, under its whole path', async () => {
  const lawns = kmlPolygon(square()) + kmlPolygon(square(1));
  const text = kmlFile(
    `<name>Fair</name>${folder('2027', folder('Lawns', lawns + pin('Tap', '0,51')))}${kmlPolygon(square(2))}`,
  );
  expect((await readFile(Buffer.from(text))).groups).toMatchObject([
    {title: '2027 / Lawns', form: 'area', count: 2, usual: 'zone'},
    {title: '', form: 'area', count: 1, usual: 'zone'},
    {title: '2027 / Lawns', form: 'point', count: 1, usual: 'nothing'},
  ]);
});

test('what is hidden, by itself or by its folder, is skipped and listed', async () => {
  const result = await importAsProject(
    kmlFile(
      kmlPolygon(square()) +
        kmlPolygon(square(1), 'Draft').replace('<Polygon>', `${HIDDEN}$&`) +
        folder('Old', HIDDEN + folder('Bars', kmlPolygon(square(2), 'Bar'))),
    ),
  );
  expect(result.plan.zones).toMatchObject([{name: 'Lawn'}]);
  expect(reasons(result)).toEqual([
    'Draft: Hidden in the file',
    'Bar: Hidden in the file',
  ]);
});

test('a hidden placemark that says it is an exit comes in switched off', async () => {
  const data = `${HIDDEN}<ExtendedData><Data name="object"><value>exit</value></Data></ExtendedData>`;
  const gate = pin('Gate', square()[0]).replace('<Point>', `${data}$&`);
  const {plan} = await importAsProject(kmlFile(kmlPolygon(square()) + gate));
  expect(plan.exits).toMatchObject([{name: 'Gate', enabled: false}]);
});

test('a pin that labels a shape is no exit, even where points are', async () => {
  const labelled = kmlPolygon(square(1), 'Bar').replace(
    /<Polygon>.*<\/Polygon>/,
    `<MultiGeometry><Point><coordinates>${square(1)[0]}</coordinates></Point>$&</MultiGeometry>`,
  );
  const result = await importAsProject(
    kmlFile(kmlPolygon(square()) + pin('Lawn', square()[0]) + labelled),
    {pointsAsExits: true},
  );
  expect(result.plan).toMatchObject({
    zones: [{name: 'Lawn'}, {name: 'Bar'}],
    exits: [],
  });
  expect(reasons(result)).toEqual([
    'Lawn: A pin that labels a shape',
    'Bar: A pin that labels a shape',
  ]);
});

test('one unreadable placemark is skipped by name', async () => {
  const result = await importAsProject(
    kmlFile(pin('Tap', ',52.2') + kmlPolygon(square())),
  );
  expect(result.plan.zones).toMatchObject([{name: 'Lawn'}]);
  expect(reasons(result)).toEqual([
    expect.stringContaining('Tap: Line 2: “,52.2” is not a coordinate'),
  ]);
});

test('the outer boundary is the outline, also when a hole comes first', async () => {
  const [outline, hole] = [box(0, 0, 50, 20), box(5, 5, 10, 10)];
  const inner = `<innerBoundaryIs><LinearRing><coordinates>${hole.join(' ')}</coordinates></LinearRing></innerBoundaryIs>`;
  const {plan} = await importAsProject(
    kmlFile(kmlPolygon(outline).replace('<Polygon>', `$&${inner}`)),
  );
  expect(plan.zones[0].geometry.coordinates).toEqual([outline, hole]);
});

test('a KML or KMZ that is only a link says so', async () => {
  const text = kmlFile(
    '<NetworkLink><name>My map</name><Link><href>https://maps.example/1</href></Link></NetworkLink>',
  );
  for (const content of [text, await zipped({'doc.kml': text})]) {
    await expect(importAsProject(content)).rejects.toThrow('only a link');
  }
});
