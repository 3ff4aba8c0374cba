import {getLocales} from 'expo-localization';
import {createMMKV} from 'react-native-mmkv';

import {localeOf} from './preferences';
import {createPreferencesStore} from './preferencesStore';

jest.mock('expo-localization', () => ({getLocales: jest.fn()}));

beforeEach(() =>
  getLocales.mockReturnValue([
    {languageCode: 'fr', regionCode: 'FR'},
    {languageCode: 'es', regionCode: 'MX'},
  ]),
);

it("starts in the first of the device's languages that the app has", () => {
  expect(createPreferencesStore().getState().language).toBe('es');
  expect([localeOf('es'), localeOf('en')]).toEqual(['es-MX', 'en']);
});

it('keeps a change across a restart', () => {
  const storage = createMMKV();
  const changes = {units: 'imperial', riskThresholds: [1, 2, 3]};
  createPreferencesStore(storage).getState().set(changes);
  expect(createPreferencesStore(storage).getState()).toMatchObject(changes);
});

it('replaces a spoilt value alone', () => {
  const storage = createMMKV();
  const state = {units: 'imperial', riskThresholds: [5, 1, 2]};
  storage.set('preferences', JSON.stringify({version: 1, state}));
  expect(createPreferencesStore(storage).getState()).toMatchObject({
    units: 'imperial',
    riskThresholds: [2, 3.5, 5],
  });
});

it('starts from the defaults when nothing can be read', () => {
  const storage = createMMKV();
  storage.set('preferences', '{"cut off');
  expect(createPreferencesStore(storage).getState().units).toBe('metric');
});

it('goes on when storage is full, and saves with the next change', () => {
  const storage = createMMKV();
  const {set} = createPreferencesStore(storage).getState();
  jest.spyOn(storage, 'set').mockImplementationOnce(() => {
    throw new Error('Failed to set value');
  });
  set({snapping: false});
  set({units: 'imperial'});
  expect(createPreferencesStore(storage).getState()).toMatchObject({
    snapping: false,
    units: 'imperial',
  });
});
