import type {Standard} from '../plan/records';
import {sameValue} from '../plan/sameValue';
import {STANDARD_VALUES} from './standardValues';

type Key = keyof Standard;

const KEYS: Key[] = [...STANDARD_VALUES.map(({key}) => key), 'policies'];

/** The shared standard that a project's own was copied from. One from a file may have none. */
export const originOf = (
  own: Standard,
  shared: Standard[],
): Standard | undefined => shared.find(({name}) => name === own.name);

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
  const origin = originOf(current, shared);
  const differs = (other: Standard | undefined, key: Key): boolean =>
    !other || !sameValue(current[key], other[key]);
  return Object.fromEntries(
    KEYS.filter(key => differs(origin, key) && differs(picked, key)).map(
      key => [key, current[key]],
    ),
  );
}
