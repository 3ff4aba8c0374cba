import {between, lengthOf, pointAlong} from './flat';

/** A long, full street that bends, narrows and widens, with wide exits beyond its mouth. */
export function randomStreet(dice) {
  let [x, y] = [0, 0];
  const sections = dice.times(2, 5, () => {
    const halfM = dice.between(1, 7);
    const section = [
      [x - halfM, y],
      [x + halfM, y],
    ];
    [x, y] = [
      x + dice.oneOf([0, dice.between(-15, 15)]),
      y + dice.between(30, 120),
    ];
    return section;
  });
  const [left, right] = [0, 1].map(side =>
    sections.map(section => section[side]),
  );
  const walls = [...[...left].reverse(), ...right];
  const mouth = between(...sections.at(-1), 0.5);
  const filled = dice.whole(2, sections.length);
  const ring = [...right.slice(0, filled), ...left.slice(0, filled).reverse()];
  const exits = [
    {
      at: [mouth[0], mouth[1] + dice.between(3, 25)],
      widthM: dice.between(8, 30),
    },
    ...dice.times(0, 2, () => ({
      at: pointAlong(walls, dice.between(0.001, 0.999) * lengthOf(walls)),
      widthM: dice.between(1, 8),
    })),
  ];
  return {
    zones: [
      {
        id: 'street',
        rings: [ring],
        population: dice.whole(5, 20) * Math.round(ring[filled - 1][1]),
      },
    ],
    structures: [],
    barriers: [{id: 'walls', line: walls, thicknessM: dice.oneOf([0.1, 0.5])}],
    exits: exits.map((exit, i) => ({
      ...exit,
      id: `exits${i}`,
      zoneIds: ['street'],
    })),
    standard: {startDelayMin: 0},
    place: {turn: dice.between(0, 7)},
  };
}
