import {holds, placements, stars} from '../testing/arbitraries';
import {pairs, planOf} from '../testing/sites';
import {checkLine, checkZoneShape} from './validity';

const reasonFor = (rings, placement) =>
  checkZoneShape(planOf({zones: [{rings}]}, placement).zones[0])?.message ??
  null;

const FIELD = '0,0 40,0 40,40 0,40';
const CROSSES = 'Shape crosses itself';
const HOLE = `${CROSSES}: a hole reaches outside the outline or into another hole`;
const TOO_SMALL = 'A shape must cover at least 1 m²';

test.each([
  ['exactly 1 m²', ['0,0 1,0 1,1 0,1'], null],
  ['doubled points', ['0,0 0,0 9,0 9,9 9,9 0,9 0,0'], null],
  ['points in line', ['0,0 3,0 6,0 9,0 9,9'], null],
  ['a hole', [FIELD, '5,5 9,5 9,9'], null],
  ['a hole that touches a side', [FIELD, '20,0 25,9 15,9'], null],
  ['a hole that touches a corner', [FIELD, '0,0 9,5 5,9'], null],
  ['holes that touch', [FIELD, '5,5 9,5 9,9', '9,9 15,9 15,15'], null],
  ['two points', ['0,0 9,0 9,0'], 'A shape needs at least 3 points'],
  [
    'a hole of two points',
    [FIELD, '5,5 9,5'],
    'A shape needs at least 3 points',
  ],
  ['0.99 m²', ['0,0 0.99,0 0.99,1 0,1'], TOO_SMALL],
  ['three points in line', ['0,0 5,0 9,0'], TOO_SMALL],
  ['a hole as large as the outline', [FIELD, FIELD], TOO_SMALL],
  ['a bow tie', ['0,0 9,9 9,0 0,9'], CROSSES],
  ['a crossing at a corner', ['0,0 5,5 9,9 9,0 5,5 0,9'], CROSSES],
  ['a corner that passes through a side', ['0,0 9,9 9,0 4.5,4.5 0,9'], CROSSES],
  ['a spike', ['0,0 9,0 20,0 15,0 9,9'], CROSSES],
  ['an outline drawn twice', [`${FIELD} ${FIELD}`], CROSSES],
  ['a hole that crosses itself', [FIELD, '5,5 9,9 9,5 5,9'], CROSSES],
  ['a hole outside', [FIELD, '50,5 59,5 59,9'], HOLE],
  ['a hole across a side', [FIELD, '35,5 45,5 45,9'], HOLE],
  ['holes that overlap', [FIELD, '5,5 15,5 15,15', '8,6 20,6 20,9'], HOLE],
  ['a hole in a hole', [FIELD, '5,5 35,5 35,35', '20,9 25,9 25,12'], HOLE],
  [
    'a shape 51 km long',
    ['0,0 51000,0 0,9'],
    'A project can be at most 50 km across',
  ],
])('%s, anywhere and at any angle', (_, rings, reason) => {
  holds(20, placements, placement => {
    expect(reasonFor(rings.map(pairs), placement)).toBe(reason);
  });
});

test('a star is valid either way round', () => {
  holds(100, stars(50), placements, (ring, placement) => {
    expect(reasonFor([ring], placement)).toBeNull();
    expect(reasonFor([[...ring].reverse()], placement)).toBeNull();
  });
});

test('one crossing is found among thousands of points', () => {
  const ring = Array.from({length: 3000}, (_, i) => [
    500 * Math.cos(i / 478),
    500 * Math.sin(i / 478),
  ]);
  expect(reasonFor([ring])).toBeNull();
  ring[1000] = ring[2500].map(metres => metres * 1.1);
  expect(reasonFor([ring])).toBe(CROSSES);
});

test.each([
  [0.6, null],
  [0.5, TOO_SMALL],
  [0, 'Radius must be above 0'],
  [25_001, 'A project can be at most 50 km across'],
])('a circle of radius %d m', (radiusM, reason) => {
  const circle = {shape: 'circle', centre: {lat: 51, lng: 0}, radiusM};
  expect(checkZoneShape(circle)?.message ?? null).toBe(reason);
});

test('a line needs two different points on Earth', () => {
  expect(checkLine(pairs('0,51 0.001,51'))).toBeNull();
  expect(checkLine([])?.message).toMatch('2 different points');
  expect(checkLine(pairs('0,51 0,51'))?.message).toMatch('2 different points');
  expect(checkLine(pairs('180,51 -180,51'))?.message).toMatch(
    '2 different points',
  );
  expect(checkLine(pairs('0,51 181,51'))?.message).toMatch('Longitude');
  expect(checkLine(pairs('0,0 180,0'))?.message).toMatch('50 km');
});
