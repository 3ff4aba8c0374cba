/** Random numbers that are the same for the same seed. */
export function diceOf(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const roll = () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
  const whole = (min, max) => min + Math.floor(roll() * (max - min + 1));
  return {
    whole,
    between: (min, max) => min + roll() * (max - min),
    chance: share => roll() < share,
    oneOf: list => list[whole(0, list.length - 1)],
    times: (min, max, make) =>
      Array.from({length: whole(min, max)}, (_, i) => make(i)),
    shuffled: list =>
      list
        .map(item => ({item, rank: roll()}))
        .sort((a, b) => a.rank - b.rank)
        .map(({item}) => item),
  };
}
