import {analyse} from '../analysis/analyser';
import {site} from '../editing/testing/site';
import {boxOf} from '../geometry/planar';
import {updateRecord} from '../plan/edits';
import {pairs, planOf, rectangle} from '../testing/sites';
import {drawingOf} from './drawing';

const {at, xy} = site();
const plan = planOf({
  zones: [{rings: [rectangle(0, 0, 40, 30)]}],
  barriers: [{line: pairs('0,30 40,30')}],
  exits: [
    {at: [10, 30.4], widthM: 6},
    {at: [39, 30], widthM: 6},
    {at: [0, 10], widthM: 4},
    {at: [20, 30], widthM: 5, use: 'vehicles'},
  ],
});
const analysis = analyse(plan);

const boxesOf = drawn =>
  drawingOf(drawn, analysis, {includes: list => list === 'exits'}).map(
    ({cover}) =>
      Object.values(
        boxOf(cover.polygons[0][0].map(xy).map(([x, y]) => ({x, y}))),
      ),
  );

test('an exit is a bar of its width, along its fence or its zone’s edge', () => {
  expect(boxesOf(plan)).toEqual([
    [7, 29.55, 13, 30.45],
    [36, 29.55, 40, 30.45],
    [-0.45, 8, 0.45, 12],
    [17.5, 29.55, 22.5, 30.45],
  ]);
});

test('an exit that has moved since the analysis is a disc where it now is', () => {
  const point = {type: 'Point', coordinates: at(20, 10)};
  const moved = updateRecord(plan, 'exits', 'exits0', {point});
  expect(boxesOf(moved)[0]).toEqual([17, 7, 23, 13]);
});
