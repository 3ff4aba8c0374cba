/** For a scale bar: the largest of 1, 2 or 5 times a power of ten within `most`. */
export function roundLength(most: number): {lead: number; amount: number} {
  const power = 10 ** Math.floor(Math.log10(most));
  const lead = [5, 2].find(digit => digit * power <= most) ?? 1;
  return {lead, amount: lead * power};
}
