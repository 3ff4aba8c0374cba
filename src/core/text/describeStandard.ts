import type {Standard} from '../plan/records';
import type {Formatter} from './formatter';

/** A standard's main values, for a list. A line never breaks inside one. */
export function describeStandard(
  format: Formatter,
  standard: Standard,
): string {
  return [
    format.units === 'imperial'
      ? format.areaEach(standard.safeDensity)
      : format.density(standard.safeDensity),
    format.flowRate(standard.flowRatePpmPerM),
    format.target(standard.targetClearMin),
  ]
    .map(figure => figure.replaceAll(' ', '\u00A0'))
    .join(' · ');
}
