import type {IntlShape} from '@formatjs/intl';

import {
  ceilDecimal,
  decimal,
  floorDecimal,
  roundDecimal,
} from '../analysis/rounding';
import {createMemo} from '../memo';
import {measureOf, type Quantity, type Units} from './quantities';

export const NO_FIGURE = '—';

/** What text needs of `intl`; react-intl's own fits too. */
export type TextIntl = Pick<
  IntlShape<string>,
  'locale' | 'formatMessage' | 'formatNumber'
>;

type Figure = number | null | undefined;

export type FigureOptions = {
  /** A threshold that rounding must not reach or cross. */
  limit?: number | null;
  /** The most decimals, where the quantity's own will not do. */
  digits?: number;
  minDigits?: number;
  roundUp?: boolean;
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
  /** As a field shows it, with no thousands marks. */
  editable: (quantity: Quantity, value: number) => string;
  /** To the centimetre: "20 m", "20.25 m". */
  length: Show;
  /** Of an opening or a corridor: "2.0 m", "2.25 m". */
  width: Show;
  /** A width that is needed, so never rounded down. */
  neededWidth: Show;
  /** Of a walk: "60.4 m". */
  distance: Show;
  area: Show;
  density: Show;
  /** Give the target as the limit wherever the time has a verdict. */
  minutes: Show;
  /** A time that was typed: "10 min", "7.25 min". */
  target: Show;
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

const side = (value: number, limit: number): number =>
  Math.sign(decimal(value) - decimal(limit));

/** Rounds, with one more decimal where the value would seem to change sides. */
function roundBeside(value: number, limit: number, digits: number): number {
  const rounded = roundDecimal(value, digits);
  const trueSide = side(value, limit);
  const keepsSide = [limit, roundDecimal(limit, digits)].every(
    mark => side(rounded, mark) === trueSide,
  );
  if (keepsSide) return rounded;
  if (trueSide === 0) return roundDecimal(value, digits + 1);
  return (trueSide > 0 ? ceilDecimal : floorDecimal)(value, digits + 1);
}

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

export function createFormatter(intl: TextIntl, units: Units): Formatter {
  function unit(quantity: Quantity): string {
    const {symbol} = measureOf(quantity, units);
    return typeof symbol === 'string' ? symbol : intl.formatMessage(symbol);
  }

  const figure: Formatter['figure'] = (quantity, value, how = {}) => {
    if (value == null || !Number.isFinite(value)) return NO_FIGURE;
    const {size, digits: usualDigits} = measureOf(quantity, units);
    const {limit, digits = usualDigits, minDigits = 0, roundUp} = how;
    const rounded =
      limit == null
        ? (roundUp ? ceilDecimal : roundDecimal)(value / size, digits)
        : roundBeside(value / size, limit / size, digits);
    return numberFormat(intl.locale, minDigits, digits + 1).format(rounded);
  };

  const measure: Formatter['measure'] = (quantity, value, how) => {
    const text = figure(quantity, value, how);
    const symbol = unit(quantity);
    if (text === NO_FIGURE) return text;
    return quantity === 'angle' ? text + symbol : `${text} ${symbol}`.trim();
  };

  const show =
    (quantity: Quantity, how?: FigureOptions): Show =>
    (value, limit = how?.limit) =>
      measure(quantity, value, {...how, limit});

  return {
    intl,
    units,
    decimalMark: intl.formatNumber(0.5).charAt(1),
    unit,
    toStored: (quantity, shown) => {
      const {size} = measureOf(quantity, units);
      return size === 1 ? shown : decimal(shown * size);
    },
    figure,
    measure,
    editable: (quantity, value) => {
      const {size, digits} = measureOf(quantity, units);
      const most = Math.max(digits, 2);
      return intl.formatNumber(roundDecimal(value / size, most), {
        maximumFractionDigits: most,
        useGrouping: false,
      });
    },
    length: show('length'),
    width: show('length', {minDigits: 1}),
    neededWidth: show('length', {minDigits: 1, roundUp: true}),
    distance: show('distance'),
    area: show('area', {digits: 1}),
    density: show('density'),
    minutes: show('minutes', {minDigits: 1}),
    target: show('minutes', {digits: 2}),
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
