import {disk} from '../testing/memoryFileSystem';
import {pruneTileCache, tileCachePath} from './tileCache';

jest.mock('expo-file-system', () => require('../testing/memoryFileSystem'));

const street = tileCachePath('https://a.example/{z}/{x}/{y}.png');
const imagery = tileCachePath('https://b.example/{z}/{x}/{y}.png?key=secret');

test('each server has a folder of its own, whose name does not hold its key', () => {
  expect(street).not.toBe(imagery);
  expect(imagery).toMatch(/^file:\/\/\/cache\/tiles\/\w{1,9}$/);
});

test('pruning keeps the newest tiles of all servers, and touches nothing else', async () => {
  const kept = [
    `${street}/19/1/1`,
    `${imagery}/18/7/2`,
    'file:///cache/exports/plan.json',
  ];
  const dropped = [`${street}/19/1/2`, `${imagery}/3/1/1`];
  for (const uri of [...dropped, ...kept]) disk.set(uri, new Uint8Array(40));
  await pruneTileCache(100);
  expect([...disk.keys()]).toEqual(kept);
});
