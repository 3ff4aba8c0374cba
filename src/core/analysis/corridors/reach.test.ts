import {regionArea} from '../../geometry/clip';
import {frameAt} from '../../geometry/frame';
import {finish} from '../../steps';
import {holds, placements} from '../../testing/arbitraries';
import {LONDON, pairs, planOf, rectangle} from '../../testing/sites';
import {analyse, createAnalyser} from '../analyser';

const corridors = [{line: pairs('-40,0 140,0')}];
const stall = {rings: [rectangle(20, 40, 4, 4)]};
const pen = {line: pairs('0,10 60,10 60,70 0,70 0,10')};
const closed = (...box) => ({rings: [rectangle(...box)], kind: 'no-public'});

test.each([
  ['straight', {}, 40],
  ['round a fence', {barriers: [{line: pairs('-20,10 64,10')}]}, 60],
  ['through a gate', {barriers: [pen], exits: [{at: [22, 10]}]}, 40],
  [
    'through a vehicle gate',
    {barriers: [pen], exits: [{at: [22, 10], widthM: 4, use: 'vehicles'}]},
    40,
  ],
  [
    'through two gates in a row',
    {
      barriers: [pen, {line: pairs('0,20 60,20')}],
      exits: [{at: [22, 10]}, {at: [22, 20]}],
    },
    40,
  ],
  [
    'nowhere from a shut pen',
    {barriers: [pen], exits: [{at: [22, 10], enabled: false}]},
    null,
  ],
  [
    'over closed ground that the lane runs on',
    {structures: [stall, closed(-60, -5, 220, 20)]},
    40,
  ],
  [
    'from within that ground',
    {structures: [stall, closed(-60, -5, 220, 60)]},
    40,
  ],
  [
    'round other closed ground',
    {structures: [stall, closed(-20, 9.75, 84, 0.5)]},
    60,
  ],
])('the walk from a stall goes %s', (_, drawn, walkM) => {
  holds(4, placements, placement => {
    const [reach, ...others] = analyse(
      planOf({corridors, structures: [stall], ...drawn}, placement),
    ).emsReach;
    expect(others).toEqual([]);
    expect(reach.walkM).toEqual(walkM && expect.closeTo(walkM + 0.2, 0));
  });
});

test('a zone has its longest walk, a stage its shortest, and a zone that is partly shut in none', () => {
  const {zones, emsReach} = analyse(
    planOf({
      corridors,
      zones: [
        {rings: [rectangle(70, 10, 30, 60)]},
        {rings: [rectangle(110, 20, 10, 10)], type: 'stage'},
        {rings: [rectangle(-20, 20, 40, 20)]},
      ],
      barriers: [pen],
    }),
  );
  expect(zones[0].emsReachM).toBeGreaterThanOrEqual(69.99);
  expect(zones[0].emsReachM).toBeLessThan(71);
  expect(zones.slice(1).map(({emsReachM}) => emsReachM)).toEqual([20, null]);
  expect(emsReach).toMatchObject([{list: 'zones', id: 'zones1', walkM: 20}]);
});

test('shades the ground in bands of its walk', () => {
  const plan = planOf({
    corridors,
    zones: [{rings: [rectangle(0, 10, 40, 110)]}],
  });
  const {toPoint} = frameAt(LONDON);
  const bands = finish(createAnalyser().reachBands(plan));
  expect(
    bands.map(({toM, isBeyond, polygons}) => [
      toM,
      isBeyond,
      Math.round(regionArea(polygons.flat().map(ring => ring.map(toPoint)))),
    ]),
  ).toEqual([
    [25, false, 600],
    [50, false, 1000],
    [100, true, 2000],
    [null, true, 800],
  ]);
  expect(finish(createAnalyser().reachBands({...plan, corridors: []}))).toEqual(
    [],
  );
});
