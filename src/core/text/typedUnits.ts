import type {NumberScale} from './parseNumber';
import {FOOT, type Quantity} from './quantities';

/** A unit that may follow a typed number, in any language and units setting. */
type TypedUnit = {
  /** In lower case, with spaces left out. */
  spelling: RegExp;
  toStored: (typed: number) => number;
  /** Where its numbers run larger than the field's own: "1,500 mm". */
  scale?: NumberScale;
};

const unit = (
  spellings: string,
  size: number,
  scale?: NumberScale,
): TypedUnit => ({
  spelling: new RegExp(`^(?:${spellings})\\.?$`),
  toStored: typed => typed * size,
  scale,
});

// Phones turn straight quotes into curly ones as they are typed.
const FEET = `ft|feet|foot|pies?|['′’‘]`;
const INCHES = `in|inch|inches|pulg|pulgadas?|["″”“]|['′’‘]{2}`;

const LENGTHS = [
  unit('m|metres?|meters?|metros?', 1),
  unit('cm', 0.01, 'large'),
  unit('mm', 0.001, 'large'),
  unit('km', 1000, 'small'),
  unit(FEET, FOOT),
  unit(INCHES, FOOT / 12),
  unit('yds?|yards?', 3 * FOOT),
];

const AREAS = [unit('m[2²]|sqm', 1), unit('ft[2²]|sqft|sf', FOOT ** 2)];

const UNITS: Partial<Record<Quantity, TypedUnit[]>> = {
  length: LENGTHS,
  distance: LENGTHS,
  area: AREAS,
  density: [
    unit('(?:people|pers\\.?|p)?/m[2²]', 1),
    // The area for each person: "7 ft²".
    ...AREAS.map(area => ({
      ...area,
      toStored: (typed: number) => 1 / area.toStored(typed),
    })),
  ],
  minutes: [unit('mins?|minutes?|minutos?', 1), unit('s|secs?|seg', 1 / 60)],
  speed: [unit('m/s', 1), unit('ft/s', FOOT)],
  angle: [unit('º|deg', 1)],
  factor: [unit('[x×]', 1), unit('%', 0.01)],
};

/** Whether a field is worth a keyboard with letters. */
export const takesOtherUnits = (quantity: Quantity): boolean =>
  ['length', 'distance', 'area', 'density'].includes(quantity);

const squeezed = (text: string): string =>
  text.toLowerCase().replace(/\s/g, '');

/** Parts a number from its unit. The field's own `symbol` is as good as none. */
export function splitUnit(
  text: string,
  quantity: Quantity,
  symbol: string,
): {number: string; unit?: TypedUnit} {
  // An apostrophe between digits sets off thousands.
  const [, number, rest] =
    /^((?:[-−+.,\d\s]|['’](?=\d))*\d[.,]?)([^]*)$/.exec(text) ?? [];
  if (number === undefined) return {number: text};
  const typed = squeezed(rest!);
  if (typed === '' || typed === squeezed(symbol)) return {number};
  const named = UNITS[quantity]?.find(({spelling}) => spelling.test(typed));
  return named ? {number, unit: named} : {number: text};
}

export type FeetAndInches = {
  feet: string;
  inches: string;
  /** False for `5'8`, whose apostrophe might be a decimal mark. */
  isUnmistakable: boolean;
};

const MIXED = new RegExp(
  `^(\\d+) ?(${FEET})[ -]*(\\d{1,2}(?:[.,]\\d+)?) ?(${INCHES})?$`,
);

/** The parts of `5'8"` or `5 ft 8 in`; null for anything else. */
export function splitFeetAndInches(
  text: string,
  quantity: Quantity,
): FeetAndInches | null {
  if (UNITS[quantity] !== LENGTHS) return null;
  const match = MIXED.exec(text.trim().toLowerCase().replace(/\s+/g, ' '));
  if (!match) return null;
  const [, feet, footMark, inches, inchMark] = match;
  const isUnmistakable = !!inchMark || footMark!.length > 1;
  return {feet: feet!, inches: inches!, isUnmistakable};
}
