import {foldedEntries} from './foldedEntries';

const tableOf = (tones, ...more) => ({
  kind: 'table',
  rows: [...tones.map(tone => ({cells: ['1', {text: tone, tone}]})), ...more],
});
const passes = count => Array(count).fill('pass');

test('a short table is shown whole', () => {
  expect(foldedEntries(tableOf(passes(8)))).toBeNull();
});

test('a long table shows its worst rows first, and its total', () => {
  const total = {cells: ['12', ''], isTotal: true};
  expect(
    foldedEntries(tableOf([...passes(10), 'condition', 'fail'], total)),
  ).toEqual({
    indexes: [11, 10, 0, 1, 12],
    outOf: 12,
  });
});
