import type {Standard} from '../../core/plan/records';
import {usePreferences} from '../contexts/PreferencesContext';
import {useLibrary} from './useLibrary';

/** The standard that a new project starts with. */
export function useDefaultStandard(): Standard {
  const standards = useLibrary(library => library.standards);
  const chosenId = usePreferences(preferences => preferences.defaultStandardId);
  // Those that ship cannot be deleted, so there is always a first.
  return standards.find(({id}) => id === chosenId) ?? standards[0]!;
}
