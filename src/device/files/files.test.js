import {getDocumentAsync} from 'expo-document-picker';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import {disk} from '../testing/memoryFileSystem';
import {files} from './files';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('expo-file-system', () => require('../testing/memoryFileSystem'));

beforeEach(() => {
  disk.clear();
  jest.resetAllMocks();
});

test('the picker shows every file, and gives the size before the bytes', async () => {
  disk.set('file:///cache/copy', new Uint8Array([1, 2, 3]));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{name: 'site.kmz', uri: 'file:///cache/copy'}],
  });
  const file = await files.pick();
  expect(getDocumentAsync).toHaveBeenCalledWith({type: '*/*'});
  expect(file).toMatchObject({name: 'site.kmz', size: 3});
  expect([...(await file.read())]).toEqual([1, 2, 3]);
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});
  expect(await files.pick()).toBeNull();
});

test('a file replaces its last export, and has a type on Android alone', async () => {
  const mimeType = 'application/json';
  await files.share({name: 'a.json', mimeType, content: 'old'});
  await files.share({name: 'a.json', mimeType, content: 'new'});
  expect([...disk]).toEqual([['file:///cache/exports/a.json', 'new']]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/exports/a.json',
    Platform.OS === 'android' ? {mimeType} : {},
  );
});

test('a PDF is A4, and is shared under its own name', async () => {
  printToFileAsync.mockImplementation(async ({html}) => {
    disk.set('file:///cache/Print/1.pdf', html);
    return {uri: 'file:///cache/Print/1.pdf'};
  });
  await files.print('a.pdf', 'old');
  await files.print('a.pdf', 'new');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
  });
  expect([...disk]).toEqual([['file:///cache/exports/a.pdf', 'new']]);
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/exports/a.pdf');
});
