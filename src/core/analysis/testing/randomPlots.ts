import {rectangle} from '../../testing/sites';

/** A fenced grid of zones, some nearly empty, each linked to only some of the gates. */
export function randomPlots(dice) {
  const [columns, rows] = [dice.whole(2, 4), dice.whole(1, 3)];
  const [wide, long] = [dice.between(20, 50), dice.between(20, 50)];
  const [allWide, allLong] = [columns * wide, rows * long];
  const across = () => dice.between(3, allWide - 3);
  const up = () => dice.between(3, allLong - 3);

  const zones = Array.from({length: columns * rows}, (_, i) => ({
    id: `zone${i}`,
    rings: [
      rectangle(Math.floor(i / rows) * wide, (i % rows) * long, wide, long),
    ],
    population: dice.oneOf([
      0,
      1,
      3,
      20,
      dice.whole(100, 1500),
      dice.whole(100, 1500),
      dice.whole(100, 500),
    ]),
  }));
  const ring = rectangle(0, 0, allWide, allLong);
  const barriers = [{id: 'round', line: [...ring, ring[0]], thicknessM: 0.1}];
  for (let x = wide; x < allWide - 1; x += wide) {
    if (!dice.chance(0.6)) continue;
    barriers.push({
      id: `divider${barriers.length}`,
      line: [
        [x, 0],
        [x, allLong],
      ],
      thicknessM: 0.1,
      gaps: dice.times(1, 3, () => ({
        at: [x, up()],
        widthM: dice.between(1, 5),
      })),
    });
  }
  const structures = dice.times(0, 8, i => ({
    id: `stall${i}`,
    rings: [
      rectangle(
        dice.between(3, allWide - 12),
        dice.between(3, allLong - 10),
        dice.between(2, 9),
        dice.between(2, 6),
      ),
    ],
  }));
  const exits = dice.times(3, 9, i => ({
    id: `gate${i}`,
    at: dice.oneOf([
      [across(), 0],
      [across(), allLong],
      [0, up()],
      [allWide, up()],
    ]),
    widthM: dice.between(1.1, 5),
    zoneIds: zones.filter(() => i < 2 || dice.chance(0.55)).map(({id}) => id),
  }));
  return {zones, barriers, structures, exits, standard: {startDelayMin: 0}};
}
