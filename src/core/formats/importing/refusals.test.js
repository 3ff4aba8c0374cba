import {createIntl} from '@formatjs/intl';

import {describeProblem} from '../../plan/problem';
import {importAsProject, kmlFile} from '../testing/samples';

const refusalOf = content => importAsProject(content).catch(error => error);

test.each([
  ['a PNG', [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]],
  ['a JPEG', [0xff, 0xd8, 0xff, 0xe0]],
  ['a shapefile', [0, 0, 0x27, 0x0a, 0xe8, 0x03]],
  ['a spreadsheet in Latin-1', Buffer.from('Zona;Población', 'latin1')],
])('%s is not told to be UTF-8', async (_, bytes) => {
  expect((await refusalOf(Buffer.from(bytes))).message).toBe(
    'This is not a project file (JSON), GeoJSON, KML or KMZ',
  );
});

test('GeoJSON in UTF-16 is', async () => {
  const bytes = Buffer.from('\ufeff{"type": "Feature"}', 'utf16le');
  expect((await refusalOf(bytes)).message).toContain('encoding UTF-8');
});

test.each([
  ['JSON', '{\n"type": "Feature",\n"geometry" 1}', 'línea 3'],
  ['JSON that ends early', '{"features": [', 'dañado'],
  ['KML', kmlFile('\n<Folder></Placemark>'), 'línea 3'],
])(
  'damaged %s is refused with no words of the parser',
  async (_, text, said) => {
    const intl = createIntl({
      locale: 'es',
      messages: {
        'file.notJson': 'dañado',
        'file.notJsonAt': 'línea {line}',
        'kml.damaged': 'línea {line}',
      },
    });
    const problem = await refusalOf(text);
    expect(describeProblem(intl, problem)).toBe(said);
    expect(Object.values(problem.values).every(Number.isInteger)).toBe(true);
  },
);
