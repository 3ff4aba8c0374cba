import {useStore} from 'zustand';

import {useServices} from '../contexts/ServicesContext';
import type {Library} from '../state/library';

export function useLibrary(): Library;
export function useLibrary<Value>(selector: (library: Library) => Value): Value;
export function useLibrary(
  selector: (library: Library) => unknown = library => library,
): unknown {
  return useStore(useServices().library, selector);
}
