import JSZip from 'jszip';

import {importAsProject, kmlFile, kmlPolygon, square} from '../testing/samples';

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
