import {finish} from '../../steps';
import {fairShares} from './fairShares';

const row = (groups, room, reason) => ({
  groups,
  each: groups.map(() => 1),
  room,
  reason,
});

const sharesUnder = (...rules) =>
  finish(
    fairShares(
      [10, 30].map(weight => ({fewest: 0, weight, most: 1000})),
      rules,
      {from: 0, suitsUpTo: 1.06, finest: 1e-3, onProgress: () => {}},
    ),
  ).map(({people, reason}) => [Math.round(people), reason]);

test('groups grow in proportion, and one that stops leaves the rest to the other', () => {
  const rows = [row([1], 150, 'pen'), row([0, 1], 400, 'gate')];
  expect(sharesUnder({rows: () => rows})).toEqual([
    [250, 'gate'],
    [150, 'pen'],
  ]);
});

test('a rule whose new rows are never better is asked only a few times', () => {
  let tries = 0;
  const stubborn = {
    rows: () => [row([0, 1], 380, 'routes')],
    *improve() {
      if (++tries > 5) throw new Error('It would never end');
      return {rows: [row([0, 1], 300, 'worse')], isBest: false, keep() {}};
    },
  };
  expect(
    sharesUnder({rows: () => [row([0, 1], 400, 'gate')]}, stubborn),
  ).toEqual([
    [95, 'routes'],
    [285, 'routes'],
  ]);
});
