/** Whether two parts of a plan would be stored alike. A missing key is `undefined`. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((one, i) => sameValue(one, b[i]));
  }
  return changedKeys(a, b).length === 0;
}

export function changedKeys(a: object, b: object): string[] {
  return (Object.keys({...a, ...b}) as (keyof object)[]).filter(
    key => !sameValue(a[key], b[key]),
  );
}
