import {asKind} from './corridor';

test.each([
  ['ems', 3.5, 'egress', 1.2],
  ['ems', 6, 'egress', 6],
  ['egress', 1.2, 'ems', 3.5],
  ['egress', 1.5, 'ems', 3.5],
])(
  '%s with a minimum of %d m keeps its width as %s, with a minimum of %d m',
  (before, typedM, kind, minWidthM) => {
    const corridor = {kind: before, widthM: 4, minWidthM: typedM};
    expect({...corridor, ...asKind(corridor, kind)}).toEqual({
      kind,
      widthM: 4,
      minWidthM,
    });
  },
);
