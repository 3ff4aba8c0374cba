import {createMMKV, type MMKV} from 'react-native-mmkv';
import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import {readPreferences, type Preferences} from './preferences';

export type PreferencesState = Preferences & {
  set(changes: Partial<Preferences>): void;
};

export function createPreferencesStore(
  storage: Pick<MMKV, 'getString' | 'set' | 'remove'> = createMMKV(),
): StoreApi<PreferencesState> {
  return createStore<PreferencesState>()(
    persist(set => ({...readPreferences({}), set: changes => set(changes)}), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: key => storage.getString(key) ?? null,
        setItem: (key, value) => storage.set(key, value),
        removeItem: key => storage.remove(key),
      })),
      merge: (stored, current) => ({...current, ...readPreferences(stored)}),
    }),
  );
}
