/** Whether two lists of records differ in nothing but names, which no figure reads. */
export function sameButForNames(a: object[], b: object[]): boolean {
  return (
    a === b || (a.length === b.length && a.every((one, i) => alike(one, b[i]!)))
  );
}

function alike(a: object, b: object): boolean {
  return (
    a === b ||
    (Object.keys({...a, ...b}) as (keyof object)[]).every(
      key => key === 'name' || a[key] === b[key],
    )
  );
}
