import {pairs} from '../../../core/testing/sites';
import {moveTo, relativePath} from './pathData';

const points = text => pairs(text).map(([x, y]) => ({x, y}));

it('steps to a hole from where the outline closed', () => {
  const rings = [points('1,1 5,1 5,5'), points('4,2 4,3 3,2')];
  expect(relativePath(rings, 2, true)).toBe('m2 2l8 0l0 8zm6 2l0 2l-2 -2z');
});

it('steps to the next line from where the last one ended', () => {
  const lines = [points('0,0 3,0'), points('5,0 5,2')];
  expect(relativePath(lines, 1, false)).toBe('m0 0l3 0m2 0l0 2');
});

it('drops steps under a pixel, and lets no rounding add up', () => {
  const line = Array.from({length: 6}, (_, i) => ({x: 0.6 * i, y: 0}));
  expect(relativePath([line], 1, false)).toBe('m0 0l1.25 0l1.25 0l0.5 0');
  expect(moveTo({x: -0.3, y: 7.7})).toBe('M-0.25 7.75');
});
