import {checkField} from '../plan/fieldRules';

/**
 * Gives names that no record has, one a call: "Bar 3" after "Bar 1" and "Bar 2",
 * and "Pen 2" after "Pen". A name with no room for a number comes back as it is.
 */
export function createNamer(
  records: {name?: string}[],
): (name: string) => string {
  const highest = new Map<string, number>();
  const split = (name: string): [stem: string, number: number] => {
    const [, stem, digits] = /^(.*\D|)(\d{1,6})$/s.exec(name.trim()) ?? [];
    return digits ? [stem!, Number(digits)] : [`${name.trim()} `, 1];
  };
  for (const {name} of records) {
    if (!name) continue;
    const [stem, number] = split(name);
    highest.set(stem, Math.max(highest.get(stem) ?? 0, number));
  }
  return name => {
    const [stem] = split(name);
    const number = (highest.get(stem) ?? 0) + 1;
    highest.set(stem, number);
    return checkField('name', stem + number) ? name : stem + number;
  };
}
