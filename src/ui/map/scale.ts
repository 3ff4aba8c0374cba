import {measureOf, type Units} from '../../core/text/quantities';
import {roundLength} from '../../core/text/roundLength';

const LONGEST_BAR = 110;
const LARGE_UNITS = {
  metric: {symbol: 'km', size: 1000},
  imperial: {symbol: 'mi', size: 1609.344},
};

export type Scale = {
  /** 1, 2 or 5 times a power of ten, in `symbol`. */
  amount: number;
  symbol: string;
  pixels: number;
  /** How many round parts the grid cuts it into. */
  parts: number;
};

/** The longest round distance that fits the scale bar. */
export function scaleFor(metresPerPixel: number, units: Units): Scale {
  const longestM = LONGEST_BAR * metresPerPixel;
  const {symbol, size} =
    longestM < LARGE_UNITS[units].size
      ? measureOf('length', units)
      : LARGE_UNITS[units];
  const {lead, amount} = roundLength(longestM / size);
  return {
    amount,
    symbol: String(symbol),
    pixels: (amount * size) / metresPerPixel,
    parts: lead === 2 ? 4 : 5,
  };
}
