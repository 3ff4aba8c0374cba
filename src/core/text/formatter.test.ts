import {createIntl} from '@formatjs/intl';
import fc from 'fast-check';

import {createFormatter} from './formatter';
import {readNumber} from './readNumber';

const formatterFor = (locale, units) =>
  createFormatter(createIntl({locale, defaultLocale: locale}), units);
const metric = formatterFor('en', 'metric');
const imperial = formatterFor('en', 'imperial');
const spanish = formatterFor('es', 'metric');
const shown = text => parseFloat(text.replace(/,/g, ''));
const seeded = {seed: 1, numRuns: 500};

test('figures carry their units, in the language', () => {
  expect(metric.area(1000)).toBe('1,000 m²');
  expect(metric.width(2)).toBe('2.0 m');
  expect(metric.minutes(5.8333)).toBe('5.8 min');
  expect(metric.percent(1.7)).toBe('170 %');
  expect(imperial.area(1000)).toBe('10,763.9 ft²');
  expect(imperial.length(3.048)).toBe('10 ft');
  expect(imperial.density(2)).toBe('0.186 people/ft²');
  expect(imperial.flowRate(82)).toBe('24.99 people/ft/min');
  expect(spanish.area(12345.6)).toBe('12.345,6 m²');
});

test('rounding acts on the decimal value', () => {
  expect(metric.figure('density', 1.875)).toBe('1.88');
  expect(metric.figure('density', 1.005)).toBe('1.01');
  expect(metric.people(45 * 0.7)).toBe('32');
  expect(metric.neededWidth(0.1 + 0.2)).toBe('0.3 m');
  expect(metric.length(-0.001)).toBe('0 m');
});

test.each([null, undefined, NaN, Infinity])('%s shows as a dash', value => {
  for (const kind of [
    'area',
    'density',
    'minutes',
    'people',
    'percent',
    'ratio',
  ]) {
    expect(metric[kind](value)).toBe('—');
  }
});

test('a figure just past its limit never shows as equal to it', () => {
  expect(metric.minutes(10, 10)).toBe('10.0 min');
  expect(metric.minutes(10.0004, 10)).toBe('10.01 min');
  expect(metric.ratio(1.0001)).toBe('1.001');
  expect(metric.percent(2001 / 2000)).toBe('100.1 %');
  expect(metric.width(3.499, 3.5)).toBe('3.499 m');
});

test('a time stays on its own side of the target', () => {
  const offset = fc.integer({min: -2000, max: 2000});
  fc.assert(
    fc.property(
      fc.integer({min: 100, max: 2000}),
      offset,
      (hundredths, off) => {
        const target = hundredths / 100;
        const time = shown(metric.minutes(target + off / 10_000, target));
        expect(Math.sign(time - shown(metric.target(target)))).toBe(
          Math.sign(off),
        );
      },
    ),
    {seed: 1, numRuns: 5000, examples: [[725, 0]]},
  );
});

test('a needed width, typed as shown, is wide enough', () => {
  const width = fc.double({min: 0.01, max: 60, noNaN: true});
  fc.assert(
    fc.property(fc.constantFrom(metric, imperial), width, (format, needed) => {
      const typed = format.toStored(
        'length',
        shown(format.neededWidth(needed)),
      );
      expect(typed).toBeGreaterThanOrEqual(needed - 1e-9);
      expect(typed).toBeLessThan(needed + 0.0101);
    }),
    seeded,
  );
});

test('a typed value reads back as typed, in any units and language', () => {
  const quantity = fc.constantFrom(
    'length',
    'distance',
    'area',
    'density',
    'flowRate',
    'speed',
    'flow',
  );
  const format = fc.constantFrom(
    metric,
    imperial,
    spanish,
    formatterFor('es', 'imperial'),
  );
  fc.assert(
    fc.property(
      format,
      quantity,
      fc.nat(1e7),
      (format, quantity, hundredths) => {
        const typed = String(hundredths / 100).replace('.', format.decimalMark);
        const {value} = readNumber(format, typed, quantity);
        expect(format.editable(quantity, value)).toBe(typed);
      },
    ),
    seeded,
  );
});

test('refused text gets a message that says what to type', () => {
  expect(readNumber(metric, '1,500', 'length').error).toBe(
    'That could be 1500 or 1.5. Type the one you mean.',
  );
  expect(readNumber(metric, '2.000', 'people').error).toBe(
    'Enter a whole number, such as 2000',
  );
  expect(readNumber(metric, '-1', 'people', 'population').error).toBe(
    'Population must be a whole number from 0 to 10,000,000',
  );
  expect(readNumber(metric, ' ', 'area').error).toBe('Enter a number');
});
