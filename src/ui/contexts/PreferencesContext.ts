import {createContext, useContext} from 'react';
import {useStore, type StoreApi} from 'zustand';

import type {PreferencesState} from '../../device/preferences/preferencesStore';

// Apart from the other services: a storage error needs the language too.
export const PreferencesContext =
  createContext<StoreApi<PreferencesState> | null>(null);

export function usePreferences<Value>(
  selector: (preferences: PreferencesState) => Value,
): Value {
  const store = useContext(PreferencesContext);
  if (!store) throw new Error('No PreferencesContext above this component');
  return useStore(store, selector);
}
