import {turn} from '../../geometry/planar';
import {sumOf} from '../../lists';
import {finish} from '../../steps';
import {diceOf} from '../testing/dice';
import {SOLID} from './mesh';
import {obstacleMesh} from './obstacleMesh';

const areaOf = ({edge: {from, next}}) =>
  turn(from, next.from, next.next.from) / 2;

const square = (x, y) => [
  {x, y},
  {x: x + 3, y},
  {x: x + 3, y: y + 3},
  {x, y: y + 3},
];

test.each([
  ['in exact rows', 0],
  ['out of line', 1],
])('900 stalls %s are covered by triangles that do not overlap', (_, offM) => {
  const dice = diceOf(1);
  const solids = Array.from({length: 900}, (_, i) =>
    square(
      5 * (i % 30) + dice.between(0, offM),
      8 * Math.floor(i / 30) + dice.between(0, offM),
    ),
  );
  const {vertices, faces} = finish(
    obstacleMesh({solids: dice.shuffled(solids), gates: [], stages: []}),
  );
  expect(vertices).toHaveLength(3604);
  // Euler's formula, with four vertices on the hull.
  expect(faces).toHaveLength(2 * 3604 - 6);
  expect(faces.filter(face => areaOf(face) <= 0)).toHaveLength(0);
  const covered = faces.filter(({cover}) => cover === SOLID);
  expect(sumOf(covered, areaOf)).toBeCloseTo(900 * 9, 3);
});
