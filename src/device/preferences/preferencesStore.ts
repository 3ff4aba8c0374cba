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
        setItem(key, value) {
          try {
            storage.set(key, value);
          } catch {
            // On a full disk. Uncaught, it would close the app, and lose the
            // edits that wait to be saved. The next change writes them all.
          }
        },
        removeItem: key => storage.remove(key),
      })),
      merge: (stored, current) => ({...current, ...readPreferences(stored)}),
    }),
  );
}
