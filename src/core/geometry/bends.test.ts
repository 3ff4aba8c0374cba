import {pairs} from '../testing/sites';
import {roundBends} from './bends';
import {distance} from './planar';
import {stationsOf} from './vectors';

const taken = text =>
  roundBends(
    pairs(text).map(([x, y]) => ({x, y})),
    6.5,
  );

test('a right angle becomes a quarter circle of the turning radius', () => {
  const {line, tightBends} = taken('0,0 20,0 20,20');
  expect(tightBends).toEqual([]);
  expect(stationsOf(line).at(-1)).toBeCloseTo(27 + (Math.PI * 6.5) / 2, 1);
  for (const point of line.slice(1, -1)) {
    expect(distance(point, {x: 13.5, y: 6.5})).toBeCloseTo(6.5);
  }
});

test.each([
  ['a U-turn of twice the radius', '0,0 30,0 30,13 0,13', []],
  ['a narrower U-turn', '0,0 30,0 30,5 0,5', [2.5, 2.5]],
  ['two bends that each fit alone', '0,0 30,0 30,-10 60,-10', [5, 5]],
  ['a last leg that is too short', '0,0 30,0 30,4', [4]],
  ['a line that doubles back after a sound bend', '0,20 0,0 30,0 9,0', [0]],
  ['wobbles under 0.25 m', '0,0 5,0 5.1,0.2 5.2,-0.2 5.3,0 10,0', []],
  ['a jog of 0.6 m', '0,0 20,0 20,0.6 40,0.6', [0.3, 0.3]],
])('%s', (_, line, radiiM) => {
  expect(taken(line).tightBends.map(({radiusM}) => radiusM)).toEqual(
    radiiM.map(radiusM => expect.closeTo(radiusM, 1)),
  );
});

test.each([
  [7, true],
  [6, false],
])('a finely drawn half circle of %d m can be taken: %s', (radiusM, fits) => {
  const line = Array.from({length: 41}, (_, i) => ({
    x: radiusM * Math.cos((Math.PI * i) / 40),
    y: radiusM * Math.sin((Math.PI * i) / 40),
  }));
  expect(roundBends(line, 6.5).tightBends.length === 0).toBe(fits);
});
