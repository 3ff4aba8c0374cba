import fc from 'fast-check';

import {holds} from '../testing/arbitraries';
import {ceilDecimal, floorDecimal, roundDecimal} from './rounding';

test('rounding acts on the decimal, not on its binary noise', () => {
  expect(floorDecimal(100 * 4.35)).toBe(435);
  expect(roundDecimal(45 * 0.7)).toBe(32);
  expect(roundDecimal(1.875, 2)).toBe(1.88);
  expect(roundDecimal(1.005, 2)).toBe(1.01);
  expect(ceilDecimal(0.1 + 0.2, 1)).toBe(0.3);
  expect(floorDecimal(434.9999999)).toBe(434);
  expect(roundDecimal(-0.001, 2)).toBe(0);
});

test('a floored product of decimals is what whole numbers give', () => {
  holds(1000, fc.nat(1e6), fc.nat(100), (quarters, twentieths) => {
    expect(floorDecimal((quarters / 4) * (twentieths / 20))).toBe(
      Math.floor((quarters * twentieths) / 80),
    );
  });
});
