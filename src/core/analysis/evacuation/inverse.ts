/**
 * The inverse of a simplex basis, kept up to date as it changes. Each of its
 * lines belongs to a basic variable, and each place in a line to a constraint.
 */
export type Inverse = number[][];

/** Adds `factor` times one line to another. */
function addScaled(to: number[], line: number[], factor: number): void {
  for (let i = line.length - 1; i >= 0; i--) {
    const value = line[i]!;
    if (value !== 0) to[i]! += factor * value;
  }
}

/** The sum of the lines, each times its weight. */
export function weighted(inverse: Inverse, weights: number[]): number[] {
  const sum = new Array<number>(inverse.length).fill(0);
  for (let i = 0; i < weights.length; i++) {
    if (weights[i] !== 0) addScaled(sum, inverse[i]!, weights[i]!);
  }
  return sum;
}

/** A column of the constraints, in terms of the basis. */
export function solved(
  inverse: Inverse,
  column: Map<number, number>,
): number[] {
  const result = new Array<number>(inverse.length).fill(0);
  column.forEach((value, place) => {
    for (let i = inverse.length - 1; i >= 0; i--) {
      const entry = inverse[i]![place]!;
      if (entry !== 0) result[i]! += value * entry;
    }
  });
  return result;
}

/** Adds a constraint, with its slack as the last variable. */
export function extend(inverse: Inverse, coefficients: number[]): void {
  const line = weighted(
    inverse,
    coefficients.map(value => -value),
  );
  for (const other of inverse) other.push(0);
  line.push(1);
  inverse.push(line);
}

const NOISE = 1e-13;

/** Gives line `at` to the variable whose solved column this is. */
export function exchange(inverse: Inverse, column: number[], at: number): void {
  const line = inverse[at]!;
  const pivot = column[at]!;
  const places: number[] = [];
  for (let i = 0; i < line.length; i++) {
    if (line[i] === 0) continue;
    line[i]! /= pivot;
    places.push(i);
  }
  for (let i = 0; i < inverse.length; i++) {
    const factor = column[i]!;
    if (i === at || factor === 0) continue;
    const other = inverse[i]!;
    for (let j = 0; j < places.length; j++) {
      const place = places[j]!;
      const value = other[place]! - factor * line[place]!;
      other[place] = value < NOISE && value > -NOISE ? 0 : value;
    }
  }
}

/** Removes an item in constant time, by moving the last one into its place. */
export function removeAt<Item>(items: Item[], at: number): void {
  const last = items.pop()!;
  if (at < items.length) items[at] = last;
}
