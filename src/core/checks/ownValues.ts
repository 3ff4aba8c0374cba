import type {Standard} from '../plan/records';
import {sameValue} from '../plan/sameValue';
import {STANDARD_VALUES} from './standardValues';

type Key = keyof Standard;

const KEYS: Key[] = [...STANDARD_VALUES.map(({key}) => key), 'policies'];

/**
 * What a project would lose by taking the `picked` standard: the values in which its own copy
 * differs from the standard that it was copied from. If that is unknown, all count as its own.
 */
export function ownValuesLost(
  current: Standard,
  picked: Standard,
  shared: Standard[],
): Partial<Standard> {
  if (!current.projectId) return {};
  const origin = shared.find(({name}) => name === current.name);
  const differs = (other: Standard | undefined, key: Key): boolean =>
    !other || !sameValue(current[key], other[key]);
  return Object.fromEntries(
    KEYS.filter(key => differs(origin, key) && differs(picked, key)).map(
      key => [key, current[key]],
    ),
  );
}
