import {defineMessages, type MessageDescriptor} from '@formatjs/intl';

const m = defineMessages({
  perM2: {id: 'unit.peoplePerM2', defaultMessage: 'people/m²'},
  ft2Each: {id: 'unit.ft2PerPerson', defaultMessage: 'ft²/person'},
  perMin: {id: 'unit.peoplePerMin', defaultMessage: 'people/min'},
  perM: {id: 'unit.peoplePerM', defaultMessage: 'people/m'},
  perFt: {id: 'unit.peoplePerFt', defaultMessage: 'people/ft'},
  perMMin: {id: 'unit.peoplePerMPerMin', defaultMessage: 'people/m/min'},
  perFtMin: {id: 'unit.peoplePerFtPerMin', defaultMessage: 'people/ft/min'},
});

export type Units = 'metric' | 'imperial';

export type Measure = {
  symbol: string | MessageDescriptor;
  /** One of this unit, in the unit that plans store. */
  size: number;
  /** The most decimals shown. */
  digits: number;
  /** The number shown is one over the amount, and so falls as that rises. */
  isInverse?: boolean;
};

export const FOOT = 0.3048;

const unit = (
  symbol: Measure['symbol'],
  digits: number,
  size: number = 1,
): Measure => ({symbol, digits, size});

/** The metric measure, then the imperial one where that differs. */
const MEASURES = {
  length: [unit('m', 2), unit('ft', 2, FOOT)],
  distance: [unit('m', 1), unit('ft', 0, FOOT)],
  span: [unit('km', 1, 1000), unit('mi', 0, 5280 * FOOT)],
  area: [unit('m²', 2), unit('ft²', 1, FOOT ** 2)],
  // American codes give the ground that each person has.
  density: [
    unit(m.perM2, 2),
    {...unit(m.ft2Each, 1, FOOT ** -2), isInverse: true},
  ],
  flowRate: [unit(m.perMMin, 1), unit(m.perFtMin, 2, 1 / FOOT)],
  /** People to a metre of exit, however long they take. */
  perWidth: [unit(m.perM, 2), unit(m.perFt, 2, 1 / FOOT)],
  speed: [unit('m/s', 2), unit('ft/s', 2, FOOT)],
  flow: [unit(m.perMin, 1)],
  minutes: [unit('min', 1)],
  people: [unit('', 0)],
  percent: [unit('%', 1)],
  angle: [unit('°', 1)],
  factor: [unit('', 2)],
} satisfies Record<string, [Measure, Measure?]>;

export type Quantity = keyof typeof MEASURES;

export function measureOf(quantity: Quantity, units: Units): Measure {
  const [metric, imperial = metric]: [Measure, Measure?] = MEASURES[quantity];
  return units === 'metric' ? metric : imperial;
}
