import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import {findMyPosition} from './location';

jest.mock('expo-location', () => ({
  Accuracy: {High: 4},
  PermissionStatus: {GRANTED: 'granted', DENIED: 'denied'},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  [
    'a fix',
    'granted',
    async () => ({coords: {latitude: 51, longitude: -1}}),
    [-1, 51],
  ],
  ['a refusal', 'denied', jest.fn(), 'refused'],
  [
    'location switched off',
    'granted',
    () => Promise.reject(new Error('off')),
    'unavailable',
  ],
  [
    'a fix that never comes',
    'granted',
    () => new Promise(() => {}),
    'unavailable',
  ],
])('%s', async (_name, status, fix, expected) => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({status});
  getCurrentPositionAsync.mockImplementation(fix);
  const found = findMyPosition();
  await jest.runAllTimersAsync();
  expect(await found).toEqual(expected);
});
