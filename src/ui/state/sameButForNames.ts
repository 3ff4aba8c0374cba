/** Whether two lists of records differ in nothing but names, which no figure reads. */
export function sameButForNames(a: object[], b: object[]): boolean {
  return (
    a === b ||
    (a.length === b.length &&
      a.every((one, i) => sameButFor(['name'], one, b[i]!)))
  );
}

export function sameButFor(keys: string[], a: object, b: object): boolean {
  return (
    a === b ||
    (Object.keys({...a, ...b}) as (keyof object)[]).every(
      key => keys.includes(key) || a[key] === b[key],
    )
  );
}
