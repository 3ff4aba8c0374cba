import {updateRecord} from '../plan/edits';
import {between, holds} from '../testing/arbitraries';
import {aim} from './draft';
import {cutGap} from './gapCut';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {corridor} from './tools/corridor';
import {exit} from './tools/exit';
import {rectangle} from './tools/rectangle';

function walled() {
  const s = site();
  return {s, wall: s.draw(barrier, [-50, 0], [50, 0])};
}
const takeGate = (s, ...points) =>
  s.apply(s.use(corridor, ...points).answers[0].choose());

test('a lane across a fence is offered a vehicle gate that fits it at any angle', () => {
  holds(30, between(25, 155), degrees => {
    const {s} = walled();
    const [x, y] = [Math.cos, Math.sin].map(f => f((degrees * Math.PI) / 180));
    takeGate(s, [-20 * x, -20 * y], [20 * x, 20 * y]);
    const [gate, ...others] = s.plan.exits;
    const neededM = (4 + 0.5 * Math.abs(x)) / y;
    expect(others).toEqual([]);
    expect(gate).toMatchObject({use: 'vehicles', zoneIds: []});
    expect(s.xy(gate.point.coordinates)).toEqual([0, 0]);
    expect(gate.widthM).toBeGreaterThan(neededM - 0.001);
    expect(gate.widthM).toBeLessThan(neededM + 0.15);
  });
});

test('each crossing gets one gate, though two fences lie there', () => {
  const s = site();
  for (const x of [0, 20]) {
    s.fence(s.draw(rectangle, [x, 0], [x + 20, 20]));
  }
  takeGate(s, [-10, 10], [30, 10]);
  expect(
    s.plan.exits
      .map(one => [s.xy(one.point.coordinates)[0], one.widthM])
      .sort(),
  ).toEqual([
    [0, 4],
    [20, 4],
  ]);
});

test('the offer can be declined', () => {
  const {s} = walled();
  s.apply(s.use(corridor, [0, -10], [0, 10]).answers[1].choose());
  expect([s.plan.corridors.length, s.plan.exits]).toEqual([1, []]);
});

test('nothing is asked at a gate, in a gap, at a lane’s end, along a fence or at a thick wall', () => {
  const {s, wall} = walled();
  s.plan = cutGap(s.plan, wall, s.at(20, 0), 5);
  s.draw(exit, [-20, 0]);
  const kindOf = (...points) => s.use(corridor, ...points).kind;
  expect(kindOf([-20, -10], [-20, 10])).toBe('change');
  expect(kindOf([20, -10], [20, 10])).toBe('change');
  expect(kindOf([0, -10], [0, 0])).toBe('change');
  expect(kindOf([-18, -1], [16, 1])).toBe('change');
  s.plan = updateRecord(s.plan, 'barriers', wall.id, {thicknessM: 3});
  expect(kindOf([0, -10], [0, 10])).toBe('change');
});

test('a lane holds to gates, gaps and other lanes before the fence', () => {
  const {s, wall} = walled();
  s.plan = cutGap(s.plan, wall, s.at(20, 0), 5);
  s.draw(exit, [-20, 0.4]);
  s.draw(corridor, [0, 1.5], [10, 1.5]);
  const aimed = (x, y) => {
    const reach = {reachM: 2, snapping: true};
    const {kind, at} = aim(s.plan, corridor, [], s.at(x, y), reach);
    return [kind, ...s.xy(at)];
  };
  expect(aimed(-21, 0)).toEqual(['gate', -20, 0]);
  expect(aimed(21, 0)).toEqual(['gap', 20, 0]);
  expect(aimed(1, 0.2)).toEqual(['corridor', 0, 1.5]);
  expect(aimed(5, 0.2)).toEqual(['corridor', 5, 1.5]);
  expect(aimed(-10, 0.2)).toEqual(['edge', -10, 0]);
});
