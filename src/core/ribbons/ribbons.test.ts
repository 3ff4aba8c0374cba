import {createAnalyser} from '../analysis/analyser';
import {createSiteShapes} from '../analysis/ground/shapes';
import {linkSegments} from '../geometry/closest';
import {frameAt} from '../geometry/frame';
import {between, distance, ringsContain, signedArea} from '../geometry/planar';
import {sumOf} from '../lists';
import {finish} from '../steps';
import {fixturePlan} from '../testing/fixturePlan';
import {pairs, planOf, rectangle} from '../testing/sites';
import {outlineOf} from './outline';
import {greatestFlow, ribbonsOf} from './ribbons';

function drawn(plan) {
  const analysis = finish(createAnalyser().checked(plan));
  return {analysis, ribbons: finish(ribbonsOf(plan, analysis))};
}

const legsOf = line => line.slice(1).map((to, i) => [line[i], to]);
const flowOf = parts => sumOf(parts, ({flowPpm}) => flowPpm);

describe.each([
  'simulated/crowd-at-the-stage',
  'simulated/street-with-stalls',
  'flows/fence-with-many-slots',
  'flows/maze-with-a-slot',
  'flows/random-3',
  'flows/random-17',
  'flows/row-of-stalls',
  'evacuation/gaps-side-by-side',
  'evacuation/switchback',
  'structures/alley-between-buildings',
])('%s', name => {
  const plan = fixturePlan(name);
  const {analysis, ribbons} = drawn(plan);

  test('no ribbon meets a fence or enters a structure', () => {
    const {barriers, structures} = createSiteShapes()(plan);
    const fences = barriers
      .filter(({blocksFlow}) => blocksFlow)
      .flatMap(({line}) => legsOf(line));
    const legs = ribbons.flatMap(({points}) => legsOf(points));
    expect(legs.length).toBeGreaterThan(0);
    const blocked = legs.filter(([a, b]) => {
      const isInside = ({rings}, share) =>
        [-0.01, 0.01].every(off => {
          const {x, y} = between(a, b, share);
          return ringsContain(rings, {x: x + off, y: y + off});
        });
      return (
        fences.some(([c, d]) => {
          // A ribbon may run along a fence's end.
          const end = Math.min(0.5, 0.005 / distance(c, d));
          const inner = [between(c, d, end), between(d, c, end)];
          return linkSegments(a, b, ...inner).length < 1e-6;
        }) ||
        structures.some(one => [0.25, 0.5, 0.75].some(at => isInside(one, at)))
      );
    });
    expect(blocked).toEqual([]);
  });

  test('a few ribbons reach every exit that is used', () => {
    const ends = ribbons.filter(({endsAtExit}) => endsAtExit);
    expect(new Set(ends.map(({exitId}) => exitId))).toEqual(
      new Set(analysis.routes.map(({exitId}) => exitId)),
    );
    expect(ribbons.length).toBeLessThan(45);
  });
});

test('a ribbon arrives at its exit with the flow of all its routes', () => {
  const {analysis, ribbons} = drawn(fixturePlan('simulated/four-even-gates'));
  for (const {id} of analysis.exits) {
    const ends = ribbons
      .filter(({exitId, endsAtExit}) => endsAtExit && exitId === id)
      .map(({points}) => points.at(-1));
    expect(flowOf(ends)).toBeCloseTo(
      flowOf(analysis.routes.filter(({exitId}) => exitId === id)),
    );
  }
});

test('two gaps with a queue each keep their own flow, and a slit has none', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 1, 60, 30)], population: 2000}],
    barriers: ['27,0 0,0 0,32 60,32 60,0 35.3,0', '28,0 30,0', '33,0 35,0'].map(
      line => ({line: pairs(line)}),
    ),
    exits: [{at: [30, -30], widthM: 20, zoneIds: ['zones0']}],
  });
  const {analysis, ribbons} = drawn(plan);
  const corner = frameAt(analysis.origin).toPoint(
    plan.barriers[0].geometry.coordinates[1],
  );
  const through = (fromM, toM) =>
    flowOf(
      ribbons
        .flatMap(({points}) => legsOf(points))
        .filter(([a, b]) => {
          const ends = [fromM, toM].map(x => ({x: corner.x + x, y: corner.y}));
          return linkSegments(a, b, ...ends).length < 0.01;
        })
        .slice(0, 1)
        .map(([, to]) => to),
    );
  expect(through(27, 28) / 82).toBeCloseTo(1, 1);
  expect(through(30, 33) / 82).toBeGreaterThan(2.5);
  expect(through(35, 35.3)).toBe(0);
});

test('an empty site has no ribbons', () => {
  const plan = planOf({zones: [{rings: [rectangle(0, 0, 20, 20)]}]});
  expect(drawn(plan).ribbons).toEqual([]);
});

test('an outline is as wide as the flow, from a point', () => {
  const points = [0, 10, 20].map(x => ({x, y: 0, flowPpm: 50}));
  const ribbon = {exitId: 'a', endsAtExit: true, points};
  expect(greatestFlow([ribbon])).toBe(50);
  const ring = outlineOf(ribbon, {flowPpm: 100, widestM: 4, thinnestM: 0});
  expect(signedArea(ring)).toBeCloseTo((10 * 2) / 2 + 10 * 2);
});
