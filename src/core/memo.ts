import type {Steps} from './steps';

type Node = {
  objects?: WeakMap<object, Node>;
  others?: Map<unknown, Node>;
  known?: {value: unknown};
};

export type Memo<Value> = {
  get: (keys: readonly unknown[], make: () => Value) => Value;
  /** Work that is abandoned half-way leaves nothing behind. */
  steps: (keys: readonly unknown[], make: () => Steps<Value>) => Steps<Value>;
};

/** Keeps a value for as long as every object among its keys is alive. */
export function createMemo<Value>(): Memo<Value> {
  const root: Node = {};

  function nodeFor(keys: readonly unknown[]): Node {
    let node = root;
    for (let i = 0; i < keys.length; i++) {
      const key = keys[i] as object;
      const children =
        typeof key === 'object' && key !== null
          ? (node.objects ??= new WeakMap())
          : (node.others ??= new Map());
      let child: Node | undefined = children.get(key);
      if (!child) children.set(key, (child = {}));
      node = child;
    }
    return node;
  }

  return {
    get: (keys, make) =>
      (nodeFor(keys).known ??= {value: make()}).value as Value,
    *steps(keys, make) {
      const node = nodeFor(keys);
      return (node.known ??= {value: yield* make()}).value as Value;
    },
  };
}

/** Keeps only the latest value: for things too large to keep for every undo step. */
export function createLastMemo<Value>(): Memo<Value>['steps'] {
  let last: {keys: readonly unknown[]; value: Value} | undefined;
  return function* (keys, make) {
    if (last && sameItems(last.keys, keys)) return last.value;
    const value = yield* make();
    last = {keys, value};
    return value;
  };
}

export function sameItems<T>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((item, i) => item === b[i]);
}
