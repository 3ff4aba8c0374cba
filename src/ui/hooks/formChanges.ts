import {create} from 'zustand';

/**
 * Counts what the user has set in any field, choice or switch. Undo does not count,
 * so that it never lets a refused entry in behind it.
 */
export const useFormChanges = create(() => 0);

export const noteFormChange = (): void =>
  useFormChanges.setState(count => count + 1);
