export type ParsedNumber =
  | {kind: 'number'; value: number}
  | {kind: 'empty' | 'invalid' | 'fraction'}
  | {kind: 'ambiguous'; asWhole: number; asDecimal: number};

/**
 * What a field usually holds. "1,500" is a likely crowd and an unlikely exit
 * width, so only the reading that fits both language and field is taken.
 */
export type NumberScale = 'whole' | 'large' | 'small';

const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** The digits before and after the decimal mark; null if it is no number. */
function split(text: string): [whole: string, fraction?: string] | null {
  if (/^\d+$/.test(text) || GROUPED.test(text)) return [digitsOf(text)];
  const [, whole = '', mark, fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!mark || !(whole || fraction) || whole.includes(mark)) return null;
  return /^\d*$/.test(whole) || GROUPED.test(whole)
    ? [digitsOf(whole), fraction]
    : null;
}

/** Reads "1,500", "1 500" or "2,5" in a language with this decimal mark. */
export function parseNumber(
  typed: string,
  decimalMark: string,
  scale: NumberScale,
): ParsedNumber {
  const tidy = typed.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  if (!tidy) return {kind: 'empty'};
  const sign = /^[-−]/.test(tidy) ? -1 : 1;
  const text = tidy.replace(/^[-−+]/, '');
  // Adding 0 turns -0 into 0.
  const signed = (digits: string): number => sign * Number(digits) + 0;

  const loneMark = LONE_MARK.exec(text)?.[1];
  if (loneMark) {
    const asWhole = signed(digitsOf(text));
    const asDecimal = signed(text.replace(',', '.'));
    const isDecimal = loneMark === decimalMark;
    return isDecimal === (scale === 'small')
      ? {kind: 'number', value: isDecimal ? asDecimal : asWhole}
      : {kind: 'ambiguous', asWhole, asDecimal};
  }

  const parts = split(text);
  if (!parts) return {kind: 'invalid'};
  const [whole, fraction] = parts;
  // Even "1,00" is refused: it is more likely 1,000 cut short than 1.
  if (scale === 'whole' && fraction !== undefined) return {kind: 'fraction'};
  const value = signed(`0${whole}.${fraction ?? ''}`);
  return Number.isFinite(value) ? {kind: 'number', value} : {kind: 'invalid'};
}
