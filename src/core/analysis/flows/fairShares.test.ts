import {finish} from '../../steps';
import {fairShares} from './fairShares';

const row = (groups, room, reason) => ({
  groups,
  each: groups.map(() => 1),
  room,
  reason,
});

const sharesFrom = (from, ...rules) =>
  finish(
    fairShares(
      [10, 30].map(weight => ({fewest: 0, weight, most: 1000})),
      rules,
      {from, suitsUpTo: 1.06, finest: 1e-3, onProgress: () => {}},
    ),
  ).map(({people, reason}) => [Math.round(people), reason]);

test('groups grow in proportion, and one that stops leaves the rest to the other', () => {
  const rows = [row([1], 150, 'pen'), row([0, 1], 400, 'gate')];
  expect(sharesFrom(0, {rows: () => rows})).toEqual([
    [250, 'gate'],
    [150, 'pen'],
  ]);
});

test('new rows are refused if they overfill a group that has stopped by more than the old ones', () => {
  let rows = [row([0], 9.95, 'just over'), row([1], 60, 'routes')];
  const worse = [row([0], 5, 'far over'), row([1], 300, 'better routes')];
  const rule = {
    rows: () => rows,
    *improve(_, hasStopped) {
      const next = hasStopped[0] ? worse : rows;
      return {rows: next, isBest: true, keep: () => (rows = next)};
    },
  };
  expect(sharesFrom(1, rule)).toEqual([
    [10, 'just over'],
    [60, 'routes'],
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
    sharesFrom(0, {rows: () => [row([0, 1], 400, 'gate')]}, stubborn),
  ).toEqual([
    [95, 'routes'],
    [285, 'routes'],
  ]);
});
