import {boxOf, distance, ringsContain} from '../../geometry/planar';
import {zoneRings} from '../../geometry/zoneRings';
import {analyse} from '../analyser';
import {bruteWalks, crosses, obstaclesBy} from '../testing/bruteWalks';
import {
  onSites,
  randomSites,
  sitesWith,
  squareLines,
} from '../testing/randomSites';

/** Gates and shut gaps have tests of their own: here, exits stand in the open. */
function withExitsInTheOpen(plan) {
  const {frame, rings} = obstaclesBy(plan, 1.5);
  const exits = plan.exits.filter(
    ({enabled, point}) =>
      enabled && !ringsContain(rings, frame.toPoint(point.coordinates)),
  );
  return {...plan, exits};
}

function* walkedZones(plan, marginM) {
  const {frame, rings} = obstaclesBy(plan, marginM);
  for (const [i, zone] of analyse(plan).zones.entries()) {
    if (zone.travelM === null || plan.zones[i].type === 'stage') continue;
    const targets = plan.exits
      .filter(({id}) => zone.exitIds.includes(id))
      .map(({point}) => frame.toPoint(point.coordinates));
    const route = zone.route.map(frame.toPoint);
    yield {zone, drawn: plan.zones[i], frame, route, rings, targets};
  }
}

test('no route crosses an obstacle, and each is as long as its travel distance', () => {
  let checked = 0;
  onSites(120, randomSites.map(withExitsInTheOpen), plan => {
    for (const {zone, route, rings} of walkedZones(plan, -0.002)) {
      const legs = route.slice(1).map((to, i) => [route[i], to]);
      expect(legs.filter(([a, b]) => crosses(rings, a, b))).toEqual([]);
      expect(legs.reduce((sum, [a, b]) => sum + distance(a, b), 0)).toBeCloseTo(
        zone.travelM,
        2,
      );
      checked++;
    }
  });
  expect(checked).toBeGreaterThan(50);
});

test('walks match a search over every pair of corners', () => {
  let checked = 0;
  const sites = sitesWith(squareLines, {thick: false}).map(withExitsInTheOpen);
  onSites(60, sites, plan => {
    for (const {zone, route, rings, targets} of walkedZones(plan, 0.001)) {
      // A start on a wall is inside the grown obstacle, so step off it first.
      if (ringsContain(rings, route[0])) continue;
      const walkFrom = bruteWalks(rings, targets);
      const wantedM = walkFrom(route[0]);
      // Stages that miss a barrier by its half-thickness leave openings too narrow to use.
      if (plan.zones.some(({type}) => type === 'stage')) {
        expect(zone.travelM).toBeGreaterThan(wantedM - 0.05);
      } else {
        expect(zone.travelM).toBeCloseTo(wantedM, 1);
      }
      checked++;
    }
  });
  expect(checked).toBeGreaterThan(25);
});

test('no walk is longer than one that keeps 0.25 m clear of everything', () => {
  let checked = 0;
  onSites(40, randomSites.map(withExitsInTheOpen), plan => {
    for (const {zone, route, rings, targets} of walkedZones(plan, 0.26)) {
      if (ringsContain(rings, route[0])) continue;
      expect(zone.travelM).toBeLessThan(
        bruteWalks(rings, targets)(route[0]) + 0.01,
      );
      checked++;
    }
  });
  expect(checked).toBeGreaterThan(10);
});

test('the farthest distance is never short, and long by under 1 m + 2 %', () => {
  let checked = 0;
  const sites = sitesWith(squareLines, {thick: false}).map(plan =>
    withExitsInTheOpen({
      ...plan,
      zones: [{...plan.zones[0], type: 'ga'}],
      barriers: plan.barriers.map(barrier => ({...barrier, blocksFlow: true})),
      exits: plan.exits.map(exit => ({...exit, zoneIds: ['zones0']})),
    }),
  );
  onSites(25, sites, plan => {
    for (const {zone, drawn, frame, rings, targets} of walkedZones(
      plan,
      -0.002,
    )) {
      const walkFrom = bruteWalks(rings, targets);
      const outline = zoneRings(drawn, frame);
      const {minX, minY, maxX, maxY} = boxOf(outline[0]);
      for (let x = minX + 0.1; x < maxX; x += 1.7) {
        for (let y = minY + 0.1; y < maxY; y += 1.7) {
          if (!ringsContain(outline, {x, y}) || ringsContain(rings, {x, y}))
            continue;
          expect(walkFrom({x, y})).toBeLessThan(zone.farthestM + 0.01);
        }
      }
      const foundM = walkFrom(frame.toPoint(zone.farthestPoint));
      expect(zone.farthestM).toBeLessThan(foundM * 1.02 + 1);
      checked++;
    }
  });
  expect(checked).toBeGreaterThan(10);
});
