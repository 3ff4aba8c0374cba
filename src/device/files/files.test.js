import {Platform} from 'react-native';

import {disk} from '../testing/memoryFileSystem';
import {files} from './files';
import {phone} from './testing/nativeSide';

jest.mock(
  'expo-document-picker/build/ExpoDocumentPicker',
  () => require('./testing/nativeSide').DocumentPicker,
);
jest.mock(
  'expo-print/build/ExponentPrint',
  () => require('./testing/nativeSide').Print,
);
jest.mock(
  'expo-sharing/build/SharingNativeModule',
  () => require('./testing/nativeSide').Sharing,
);
jest.mock('expo-file-system', () => require('../testing/memoryFileSystem'));

const isAndroid = Platform.OS === 'android';

beforeEach(() => disk.clear());

test('a shared file comes back through the picker, which shows every file', async () => {
  const content = new Uint8Array([1, 2, 3]);
  await files.share({name: 'site.kmz', mimeType: 'application/zip', content});
  const picking = files.pick();
  expect(phone.picker.options).toEqual({
    type: ['*/*'],
    multiple: false,
    copyToCacheDirectory: true,
  });
  phone.picker.close(phone.shared.uri);
  const file = await picking;
  expect(file).toMatchObject({name: 'site.kmz', size: 3});
  expect([...(await file.read())]).toEqual([1, 2, 3]);
});

test('a cancelled picker gives no file, and nor does a second one over it', async () => {
  const picking = files.pick();
  expect(await files.pick()).toBeNull();
  phone.picker.close();
  expect(await picking).toBeNull();
});

test('a file replaces its last export, and has a type on Android alone', async () => {
  const mimeType = 'application/json';
  await files.share({name: 'a.json', mimeType, content: 'old'});
  await files.share({name: 'a.json', mimeType, content: 'new'});
  const uri = 'file:///cache/exports/a.json';
  expect([...disk]).toEqual([[uri, 'new']]);
  expect(phone.shared).toEqual(isAndroid ? {uri, mimeType} : {uri});
});

test('a PDF is shared under its own name', async () => {
  await files.print('a.pdf', 'old');
  await files.print('a.pdf', 'new');
  const uri = 'file:///cache/exports/a.pdf';
  expect([...disk]).toEqual([[uri, expect.stringMatching(/^new/)]]);
  expect(phone.shared).toEqual(
    isAndroid ? {uri, mimeType: 'application/pdf'} : {uri},
  );
});

test.each([
  [undefined, 'A4', 595, 842],
  ['Letter', 'Letter', 612, 792],
])(
  'asked for %s, it prints on %s, whatever the system’s font size',
  async (paper, size, width, height) => {
    await files.print('a.pdf', '<p>Plan</p>', paper);
    expect(phone.printed).toEqual({
      html: `<p>Plan</p><style>@page { size: ${size} }</style>`,
      width,
      height,
      ...(isAndroid
        ? {textZoom: 100}
        : {margins: {top: 42, right: 42, bottom: 42, left: 42}}),
    });
  },
);
