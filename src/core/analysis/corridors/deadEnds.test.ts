import {holds, placements} from '../../testing/arbitraries';
import {pairs, planOf, rectangle} from '../../testing/sites';
import {corridorsOf} from './testing/corridorsOf';

const site = {
  zones: [{rings: [rectangle(0, 0, 120, 100)]}],
  barriers: [{line: pairs('0,0 120,0 120,100 0,100 0,0')}],
  exits: [0, 120].map(x => ({at: [x, 50], widthM: 5, use: 'vehicles'})),
};
const closed = (...box) => [{rings: [rectangle(...box)], kind: 'no-public'}];

test.each([
  ['a spur from the road', ['-30,50 15,50'], [], [15]],
  ['the same, drawn from its far end', ['15,50 -30,50'], [], [15]],
  ['a spur that starts at the gate', ['0,50 40,50'], [], [40]],
  ['a spur that leaves the gate at a slant', ['0,50 12,59'], [], [15]],
  ['a lane from gate to gate', ['0,50 120,50'], [], []],
  [
    'a spur in three pieces',
    ['-9,50 15,50', '15,50 30,50', '30,50 30,65'],
    [],
    [45],
  ],
  ['a spur drawn twice', ['-9,50 40,50', '-9,50 40,50'], [], [40, 40]],
  ['a branch of a through lane', ['-9,50 129,50', '60,50 60,80'], [], [30]],
  ['a turning head', ['-9,50 60,50', '60,40 60,60'], [], [10, 10]],
  ['a stub too short to turn in', ['-9,50 60,50', '50,50 50,54'], [], [60, 54]],
  ['a loop at the end', ['-9,50 80,50 80,80 50,80 50,50'], [], []],
  ['a yard to turn in', ['-9,50 60,50'], closed(55, 38, 24, 24), []],
  [
    'a yard too small to turn in',
    ['-9,50 60,50'],
    closed(55, 45, 10, 10),
    [60],
  ],
  [
    'a spur past a passage of closed ground',
    ['20,50 35,50'],
    closed(0, 47, 21, 6),
    [35],
  ],
])('the reversing on %s', (_, lines, structures, lengthsM) => {
  const corridors = lines.map(line => ({line: pairs(line)}));
  holds(4, placements, placement => {
    const figures = corridorsOf(
      planOf({...site, structures, corridors}, placement),
    );
    expect(figures.every(({passes}) => passes)).toBe(true);
    const found = figures.flatMap(({deadEnds}) =>
      deadEnds.map(end => end.reverseM),
    );
    expect(found).toHaveLength(lengthsM.length);
    found.forEach((reverseM, i) => {
      expect(reverseM).toBeGreaterThanOrEqual(lengthsM[i]);
      expect(reverseM).toBeLessThan(lengthsM[i] + 1.5);
    });
  });
});

test('a lane that is entered from the side, with nowhere to turn, has no length', () => {
  const [{deadEnds}] = corridorsOf(
    planOf({
      ...site,
      structures: closed(0, 47, 30, 6),
      corridors: [{line: pairs('30,20 30,80')}],
    }),
  );
  expect(deadEnds.map(({reverseM}) => reverseM)).toEqual([null, null]);
});
