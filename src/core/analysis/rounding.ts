/** The decimal that a calculation meant: 100 × 4.35 is 435, not 434.99…94. */
export function decimal(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(14));
}

function toPlaces(
  whole: (value: number) => number,
): (value: number, places?: number) => number {
  return (value, places = 0) => {
    const scale = 10 ** places;
    // Adding 0 turns -0 into 0.
    return whole(decimal(value * scale)) / scale + 0;
  };
}

export const floorDecimal = toPlaces(Math.floor);
export const ceilDecimal = toPlaces(Math.ceil);
/** Halves go up: 1.875 is 1.88 to two places. */
export const roundDecimal = toPlaces(Math.round);
