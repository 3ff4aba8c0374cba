import {frameAt} from '../geometry/frame';
import {newCongestionPoint} from '../objects/congestionPoint';
import {LONDON, pairs, planOf, rectangle} from '../testing/sites';
import {analyse} from './analyser';

function pointsOn(drawn, points) {
  const plan = planOf(drawn);
  const congestionPoints = points.map(({at: [x, y] = [0, 0], ...rest}) => ({
    ...newCongestionPoint(plan, frameAt(LONDON).toPosition({x, y})),
    ...rest,
  }));
  return analyse({...plan, congestionPoints});
}
const alone = point => pointsOn({}, [point]).congestionPoints[0];

test('six search lanes pass 42 a minute, however wide they stand', () => {
  expect(
    alone({
      widthM: 6,
      expectedFlowPpm: 200,
      lanes: 6,
      laneRatePpm: 7,
      peakMin: 45,
    }),
  ).toMatchObject({
    capacityPpm: 42,
    limitedBy: 'lanes',
    flagged: true,
    queue: 7110,
    waitMin: expect.closeTo(169.29, 2),
    queueAreaM2: 3555,
    neededLanes: 29,
  });
});

test('lanes pass no more than their width does, and without a rate are taken at the slowest', () => {
  expect(alone({widthM: 1, lanes: 20, laneRatePpm: 11})).toMatchObject({
    capacityPpm: 82,
    limitedBy: 'width',
    queue: null,
  });
  expect(alone({lanes: 3}).capacityPpm).toBe(12);
});

test('Fruin’s levels change where he put them', () => {
  const flows = [22.9, 23, 33, 33.1, 49, 66, 82, 82.1];
  const levels = flows.map(flow => alone({expectedFlowPpm: 2 * flow}).level);
  expect(levels.join('')).toBe('ABBCCDEF');
});

test('the evacuation sends everybody through the only gap and the only gate, and nobody elsewhere', () => {
  const {congestionPoints, routes} = pointsOn(
    {
      zones: [{rings: [rectangle(1, 1, 38, 18)], population: 600}],
      barriers: ['0,0 40,0 40,40 0,40 0,0', '0,20 18,20', '22,20 40,20'].map(
        line => ({line: pairs(line)}),
      ),
      exits: [{at: [20, 40], widthM: 3, zoneIds: ['zones0']}],
    },
    [{at: [20, 20]}, {at: [20, 40], widthM: 6}, {at: [5, 30]}],
  );
  const allPpm = expect.closeTo(
    routes.reduce((sum, {flowPpm}) => sum + flowPpm, 0),
  );
  expect(congestionPoints).toMatchObject([
    {widthM: 2, evacuationPpm: allPpm},
    {widthM: 3, evacuationPpm: allPpm},
    {widthM: 2, evacuationPpm: 0},
  ]);
  expect(congestionPoints[1].evacuationPpm).toBeGreaterThan(200);
});

const fence = thicknessM => [{line: pairs('-20,0 20,0'), thicknessM}];
const withGap = ['-20,0 -1,0', '1,0 20,0'].map(line => ({line: pairs(line)}));
const exit = (x, more) => ({at: [x, 0], widthM: 2, ...more});
const closed = [exit(0, {enabled: false})];

test.each([
  ['two gates on one spot', fence(0.5), [exit(0), exit(0)], 0, 2],
  ['three gates in a row', fence(0.5), [-2, 0, 2].map(x => exit(x)), 0, 6],
  ['a gate that is no way out', fence(0.5), closed, 0, 2],
  ['a gate in a thick wall', fence(2), [exit(0)], 1.3, 2],
  ['a gap that a closed exit shuts', withGap, closed, 0.7, 2],
])('a point is no wider than %s', (_, barriers, exits, offM, widthM) => {
  const points = [offM, -offM].map(y => ({at: [0, y], widthM: 8}));
  expect(pointsOn({barriers, exits}, points).congestionPoints).toMatchObject([
    {widthM},
    {widthM},
  ]);
});
