import type {IntlShape} from '@formatjs/intl';

import {roundDecimal} from '../analysis/rounding';
import {createMemo} from '../memo';
import {measureOf, type Quantity, type Units} from './quantities';
import {
  exactNumber,
  fieldDigits,
  isExactly,
  roundBeside,
  setNumber,
  storedValue,
} from './shownNumbers';

export const NO_FIGURE = '—';

/** What text needs of `intl`; react-intl's own fits too. */
export type TextIntl = Pick<
  IntlShape<string>,
  'locale' | 'formatMessage' | 'formatNumber'
>;

type Figure = number | null | undefined;

export type FigureOptions = {
  /** Show the limit itself through `limit`, and the two never disagree. */
  limit?: number | null;
  /** The most decimals, where the quantity's own will not do. */
  digits?: number;
  minDigits?: number;
};

type Show = (value: Figure, limit?: number | null) => string;

/** Takes stored (metric) values, and gives "—" where there is no figure. */
export type Formatter = {
  intl: TextIntl;
  units: Units;
  decimalMark: string;
  unit: (quantity: Quantity) => string;
  toStored: (quantity: Quantity, shown: number) => number;
  /** The number alone, in the user's units. */
  figure: (quantity: Quantity, value: Figure, how?: FigureOptions) => string;
  /** The number and its unit. */
  measure: (quantity: Quantity, value: Figure, how?: FigureOptions) => string;
  /** A target, a threshold or a least width, with its unit: "7.25 min". */
  limit: (quantity: Quantity, limit: Figure) => string;
  /** A figure and its limit, for wherever both are shown. */
  against: (
    quantity: Quantity,
    value: Figure,
    limit: Figure,
  ) => {value: string; limit: string};
  /** As a field shows it, with no thousands marks. "20.00" is rounded; "20" is not. */
  editable: (quantity: Quantity, value: number, isMinimum?: boolean) => string;
  /** To the centimetre: "20 m", "20.25 m". */
  length: Show;
  /** Of an opening or a corridor: "2.0 m", "2.25 m". */
  width: Show;
  /** A width that is needed, so never rounded down. */
  neededWidth: (value: Figure) => string;
  /** Of a walk: "60.4 m". */
  distance: Show;
  area: Show;
  /** Never seems to cross a risk threshold. In imperial it is the ft² a person. */
  density: Show;
  /** A time that was worked out. The target is null only where it has none. */
  minutes: (value: Figure, target: number | null) => string;
  /** A time that was typed: "10 min", "7.25 min". */
  target: (value: Figure) => string;
  /** The count alone: "1,500". */
  people: Show;
  flow: Show;
  flowRate: Show;
  speed: Show;
  /** Of a share: 1.7 is "170 %". Just over 1 never shows as 100 %. */
  percent: Show;
  /** Just over 1 never shows as 1.00. */
  ratio: Show;
  number: Show;
};

/** Widths and times keep a decimal: "2.0 m", "10.0 min". */
const MIN_DIGITS: Partial<Record<Quantity, number>> = {length: 1, minutes: 1};

/** The most decimals that a limit has beyond its quantity's own. */
const LIMIT_DIGITS = 2;

const isFigure = (value: Figure): value is number =>
  value != null && Number.isFinite(value);

const numberFormats = createMemo<Intl.NumberFormat>();

/** `intl.formatNumber` takes longer to find its format than to use it. */
const numberFormat = (
  locale: string,
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): Intl.NumberFormat =>
  numberFormats.get(
    [locale, minimumFractionDigits, maximumFractionDigits],
    () =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits,
        maximumFractionDigits,
      }),
  );

/** Give it the risk thresholds wherever it shows the density of a crowd. */
export function createFormatter(
  intl: TextIntl,
  units: Units,
  riskThresholds: readonly number[] = [],
): Formatter {
  function unit(quantity: Quantity): string {
    const {symbol} = measureOf(quantity, units);
    return typeof symbol === 'string' ? symbol : intl.formatMessage(symbol);
  }

  function withUnit(quantity: Quantity, text: string): string {
    if (text === NO_FIGURE) return text;
    const symbol = unit(quantity);
    return quantity === 'angle' ? text + symbol : `${text} ${symbol}`.trim();
  }

  /** Every limit on a length is a least width. */
  function limitNumber(quantity: Quantity, limit: number): number {
    const measure = measureOf(quantity, units);
    const isMinimum = quantity === 'length';
    const spare = isMinimum ? 1 : LIMIT_DIGITS;
    return setNumber(measure, limit, {...measure, spare, isMinimum});
  }

  function nearestLimit(
    quantity: Quantity,
    value: number,
    {limit, digits}: FigureOptions,
  ): number | undefined {
    // A density that asks for its own decimals is a term in a sum, and has no risk.
    const hasRisk = quantity === 'density' && digits === undefined;
    return [limit, ...(hasRisk ? riskThresholds : [])]
      .filter(isFigure)
      .sort((a, b) => Math.abs(a - value) - Math.abs(b - value))[0];
  }

  const write = (number: number, digits: number, minDigits = 0): string =>
    numberFormat(intl.locale, minDigits, digits + LIMIT_DIGITS).format(number);

  const figure: Formatter['figure'] = (quantity, value, how = {}) => {
    const of = measureOf(quantity, units);
    if (!isFigure(value) || (of.isInverse && value === 0)) return NO_FIGURE;
    const usualDigits = of.digits;
    const {digits = usualDigits, minDigits} = how;
    const limit = nearestLimit(quantity, value, how);
    const rounded =
      limit === undefined
        ? roundDecimal(exactNumber(of, value), digits)
        : roundBeside(
            exactNumber(of, value),
            {
              exact: exactNumber(of, limit),
              shown: limitNumber(quantity, limit),
            },
            digits,
          );
    return write(rounded, Math.max(digits, usualDigits), minDigits);
  };

  const measure: Formatter['measure'] = (quantity, value, how) =>
    withUnit(quantity, figure(quantity, value, how));

  const limit: Formatter['limit'] = (quantity, value) =>
    measure(quantity, value, {
      limit: value,
      minDigits: quantity === 'length' ? MIN_DIGITS.length : 0,
    });

  const show =
    (quantity: Quantity, how?: FigureOptions): Show =>
    (value, beside = how?.limit) =>
      measure(quantity, value, {...how, limit: beside});

  return {
    intl,
    units,
    decimalMark: intl.formatNumber(0.5).charAt(1),
    unit,
    toStored: (quantity, shown) =>
      storedValue(measureOf(quantity, units), shown),
    figure,
    measure,
    limit,
    against: (quantity, value, most) => ({
      value: measure(quantity, value, {
        limit: most,
        minDigits: MIN_DIGITS[quantity],
      }),
      limit: limit(quantity, most),
    }),
    editable: (quantity, value, isMinimum = false) => {
      const of = measureOf(quantity, units);
      const digits = fieldDigits(of);
      const shown = setNumber(of, value, {digits, spare: 1, isMinimum});
      return intl.formatNumber(shown, {
        // Or typing "5" over a rounded "5" would be no change to the field.
        minimumFractionDigits: isExactly(of, shown, value) ? 0 : digits,
        maximumFractionDigits: digits + 1,
        useGrouping: false,
      });
    },
    length: show('length'),
    width: show('length', {minDigits: MIN_DIGITS.length}),
    neededWidth: value => limit('length', value),
    distance: show('distance'),
    area: show('area', {digits: 1}),
    density: show('density'),
    minutes: show('minutes', {minDigits: MIN_DIGITS.minutes}),
    target: value => limit('minutes', value),
    people: show('people'),
    flow: show('flow'),
    flowRate: show('flowRate'),
    speed: show('speed'),
    percent: share =>
      measure('percent', share == null ? null : share * 100, {
        digits: 0,
        limit: 100,
      }),
    ratio: show('factor', {minDigits: 2, limit: 1}),
    number: show('factor'),
  };
}
