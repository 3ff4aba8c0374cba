import fc from 'fast-check';

import {parseNumber} from './parseNumber';

const number = value => ({kind: 'number', value});

test.each([
  ['1500', '.', 'whole', 1500],
  ['1,500', '.', 'whole', 1500],
  ['1.500', ',', 'whole', 1500],
  ['1 500', '.', 'whole', 1500],
  ['1\u202f500', ',', 'whole', 1500],
  ['1’500', '.', 'whole', 1500],
  [' 10,000,000 ', '.', 'whole', 10_000_000],
  ['1.000.000', '.', 'whole', 1_000_000],
  ['2,5', ',', 'small', 2.5],
  ['2,5', '.', 'small', 2.5],
  ['2.5', ',', 'small', 2.5],
  ['.5', '.', 'small', 0.5],
  ['2.', '.', 'small', 2],
  ['0,139', '.', 'small', 0.139],
  ['1.875', '.', 'small', 1.875],
  ['1,500.25', '.', 'large', 1500.25],
  ['1.500,25', ',', 'large', 1500.25],
  ['1 500,25', ',', 'large', 1500.25],
  ['−45', '.', 'small', -45],
  ['-0', '.', 'whole', 0],
])(
  '"%s" with the mark "%s" in a %s field is %d',
  (text, mark, scale, value) => {
    expect(parseNumber(text, mark, scale)).toEqual(number(value));
  },
);

test.each([
  ['1.500', '.', 'whole'],
  ['1,500', ',', 'whole'],
  ['1.500', '.', 'large'],
  ['1,500', '.', 'small'],
  ['1.500', ',', 'small'],
])(
  '"%s" with the mark "%s" in a %s field is ambiguous',
  (text, mark, scale) => {
    expect(parseNumber(text, mark, scale)).toEqual({
      kind: 'ambiguous',
      asWhole: 1500,
      asDecimal: 1.5,
    });
  },
);

test.each([
  'abc',
  '12abc',
  '1e3',
  '0x10',
  'Infinity',
  '1,2,3',
  '1..5',
  '15 00',
  '1,50,000',
  '1,000 000',
  '.',
  '-',
  '--1',
  '2 m',
  '9'.repeat(400),
])('"%s" is not a number', text =>
  expect(parseNumber(text, '.', 'large')).toEqual({kind: 'invalid'}),
);

test.each(['1,', '1,0', '1,00', '1,5', '2.5'])(
  '"%s" is no whole number',
  text => expect(parseNumber(text, '.', 'whole')).toEqual({kind: 'fraction'}),
);

const locale = fc.constantFrom('en-GB', 'es', 'de', 'fr', 'de-CH');
const markOf = language => (0.5).toLocaleString(language)[1];

test('a number written as a language writes it is read back', () => {
  fc.assert(
    fc.property(locale, fc.nat(1e9), (language, count) => {
      const read = (value, scale) =>
        parseNumber(value.toLocaleString(language), markOf(language), scale);
      expect(read(count, 'whole')).toEqual(number(count));
      expect(read(count / 100, 'large')).toEqual(number(count / 100));
    }),
    {seed: 1, numRuns: 500},
  );
});

test('any text is refused, or read with exactly the digits typed', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'0112359., -'),
    maxLength: 10,
  });
  const significant = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(
      typed,
      fc.constantFrom('.', ','),
      fc.constantFrom('whole', 'large', 'small'),
      (text, mark, scale) => {
        const {kind, value} = parseNumber(text, mark, scale);
        if (kind !== 'number') return;
        expect(significant(value.toExponential().split('e')[0])).toBe(
          significant(text),
        );
        if (scale === 'whole') expect(Number.isInteger(value)).toBe(true);
      },
    ),
    {seed: 1, numRuns: 3000},
  );
});
