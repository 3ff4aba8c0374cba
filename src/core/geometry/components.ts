/** Connected components of the numbers below `count`, by union–find. */
export type Components = {
  /** Returns the component that they are then in. */
  join: (a: number, b: number) => number;
  /** The lowest number in the component. */
  of: (item: number) => number;
};

export function createComponents(count: number): Components {
  const parents = new Int32Array(count).fill(-1);
  function of(item: number): number {
    let root = item;
    while (parents[root]! >= 0) root = parents[root]!;
    for (let next = item; next !== root;) {
      const parent = parents[next]!;
      parents[next] = root;
      next = parent;
    }
    return root;
  }
  function join(a: number, b: number): number {
    const one = of(a);
    const other = of(b);
    if (one < other) parents[other] = one;
    else if (other < one) parents[one] = other;
    return one < other ? one : other;
  }
  return {join, of};
}
