import {createIntl} from '@formatjs/intl';
import fc from 'fast-check';

import {checkAcross} from '../plan/limits';
import {describeProblem, PlanProblem} from '../plan/problem';
import {createFormatter} from './formatter';
import {readNumber} from './readNumber';

const formatterFor = (locale, units) =>
  createFormatter(
    createIntl({locale, defaultLocale: locale}),
    units,
    [2, 3.5, 5],
  );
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
  expect(imperial.density(2)).toBe('5.4 ft²/person');
  expect(imperial.density(0)).toBe('—');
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

test('a figure and its limit compare as shown just as they do in truth', () => {
  expect(metric.against('minutes', 7.28, 7.25)).toEqual({
    value: '7.28 min',
    limit: '7.25 min',
  });
  expect(imperial.against('length', 1.5, 1.5)).toEqual({
    value: '4.92 ft',
    limit: '4.92 ft',
  });
  expect(metric.neededWidth(1.525)).toBe('1.525 m');
  fc.assert(
    fc.property(
      fc.constantFrom(metric, imperial),
      fc.constantFrom('minutes', 'length', 'distance', 'density', 'factor'),
      fc.integer({min: 500, max: 20_000}),
      fc.oneof(
        fc.integer({min: -20, max: 20}),
        fc.integer({min: -3000, max: 3000}),
      ),
      (format, quantity, thousandths, off) => {
        const most = thousandths / 1000;
        const pair = format.against(quantity, most + off / 10_000, most);
        const isRoomEach = format === imperial && quantity === 'density';
        expect(Math.sign(shown(pair.value) - shown(pair.limit))).toBe(
          Math.sign(isRoomEach ? 0 - off : off),
        );
      },
    ),
    {seed: 1, numRuns: 20_000},
  );
});

test('a density keeps to its own side of each risk threshold, unasked', () => {
  expect(metric.figure('density', 1.999)).toBe('1.999');
  expect(metric.figure('density', 2)).toBe('2');
  expect(metric.density(3.5004)).toBe('3.501 people/m²');
  expect(metric.figure('density', 4.7001, {limit: 4.7})).toBe('4.701');
  expect(shown(imperial.figure('density', 1.999))).toBeGreaterThan(
    shown(imperial.figure('density', 2)),
  );
  const strict = createFormatter(metric.intl, 'metric', [1.5, 2.125, 3]);
  expect(strict.figure('density', 1.4999)).toBe('1.499');
  expect(strict.figure('density', 2.125)).toBe('2.125');
});

test('in feet, a minimum typed as its field shows it is met', () => {
  fc.assert(
    fc.property(fc.integer({min: 3000, max: 60_000}), tenthsOfMm => {
      const least = tenthsOfMm / 10_000;
      const text = imperial.editable('length', least, true);
      const {value} = readNumber(imperial, text, 'length');
      expect(value).toBeGreaterThanOrEqual(least);
      expect(value).toBeLessThan(least + 0.0062);
    }),
    {seed: 1, numRuns: 5000, examples: [[35_000], [15_250], [25_000]]},
  );
});

test('in feet, a round metric figure is read back as itself', () => {
  expect(imperial.toStored('length', 11.48)).toBe(3.5);
  expect(imperial.toStored('density', 5.38)).toBe(2);
  expect(imperial.toStored('flowRate', 24.99)).toBe(82);
  expect(imperial.toStored('length', 21)).toBe(6.4008);
});

test.each([
  ['72 in', 1.8288],
  ['72"', 1.8288],
  ['72”', 1.8288],
  [`5'8"`, 1.7272],
  ['5’ 8”', 1.7272],
  [`5'-8''`, 1.7272],
  ['5 ft 8', 1.7272],
  ['5 FT 8.5 in', 1.7399],
  ["6'", 1.8288],
  ['6 ft.', 1.8288],
  ['150 cm', 1.5],
  ['1,500mm', 1.5],
  [' 2,5 m ', 2.5],
  ['2 yd', 1.8288],
])('%s is %d m, whatever the units setting', (text, value) => {
  for (const format of [metric, imperial]) {
    expect(readNumber(format, text, 'length')).toEqual({value});
    expect(readNumber(format, text, 'distance')).toEqual({value});
  }
});

test.each([
  ['20%', 'percent', 20],
  ['12,5 %', 'percent', 12.5],
  ['150%', 'factor', 1.5],
  ['1.5x', 'factor', 1.5],
  ['90 s', 'minutes', 1.5],
  ['-45°', 'angle', -45],
  ['100 sq ft', 'area', 9.290304],
  ["1'500", 'people', 1500],
  ['2 people/m²', 'density', 2],
  ['0.5 m2', 'density', 2],
])('%s as a %s is %d', (text, quantity, value) => {
  expect(readNumber(metric, text, quantity)).toEqual({value});
});

test('a density is typed as the square feet that each person has', () => {
  for (const text of ['7', '7 ft²', '7 ft²/person']) {
    const {value} = readNumber(imperial, text, 'density');
    expect(value).toBeCloseTo(1.5377, 4);
    expect(imperial.density(value)).toBe('7 ft²/person');
  }
  expect(readNumber(imperial, '2/m2', 'density')).toEqual({value: 2});
  expect(readNumber(imperial, '0', 'density', 'safeDensity').error).toMatch(
    /above 0/,
  );
  expect(readNumber(imperial, '0 ft²', 'density', 'safeDensity').error).toBe(
    'Safe density is too large',
  );
});

test('a length that could be read two ways, or none, is refused', () => {
  expect(readNumber(imperial, "5'8", 'length')).toEqual({value: 1.7272});
  expect(readNumber(spanish, "2'5", 'length').error).toBe(
    'For feet and inches type 2 ft 5 in. For a decimal type 2,5.',
  );
  expect(readNumber(imperial, `5'14"`, 'length').error).toBe(
    'After feet, the inches must be under 12',
  );
  for (const text of ['25x', '3 kg', '1 m 50', 'cm', '20%']) {
    expect(readNumber(metric, text, 'length').error).toBe(
      'That is not a number',
    );
  }
});

test('a refusal gives its amounts in the units in use', () => {
  const across = checkAcross([
    [0, 0],
    [1, 0],
  ]);
  expect(across.message).toBe('A project can be at most 50 km across');
  expect(describeProblem(imperial, across)).toContain('at most 31 mi across');
  const area = new PlanProblem(
    {id: 'test.area', defaultMessage: 'At least {area}'},
    {area: {quantity: 'area', value: 1}},
  );
  expect(describeProblem(imperial, area)).toBe('At least 10.8 ft²');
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
