import {barrierRuns} from '../objects/barrierRuns';
import {putRecord, removeRecord, updateRecord} from '../plan/edits';
import {pairs, planOf, rectangle as ring} from '../testing/sites';
import {carryAlong} from './carryAlong';
import {addCorner, moveCorner, removeCorner, setEdgeLength} from './corners';
import {fenceZone, setFollowing} from './fence';
import {gapsOf} from './gap';
import {cutGap} from './gapCut';
import {resizeRectangle} from './rectangle';
import {closeGap, gapNear} from './resizeGap';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {circle} from './tools/circle';
import {exit} from './tools/exit';
import {polygon} from './tools/polygon';
import {rectangle} from './tools/rectangle';
import {moveObject, turnObject} from './transform';

const edit = (s, list, index, change) =>
  (s.plan = carryAlong(
    s.plan,
    putRecord(s.plan, list, change(s.plan[list][index])),
  ));
const shift = (s, x, y) => object => moveObject(object, s.at(0, 0), s.at(x, y));
const resize = sizes => zone => resizeRectangle(zone, sizes);
const corner = index => ({path: 0, index});
const text = (s, places) => places.map(s.xy).join(' ');
const gates = s =>
  text(
    s,
    s.plan.exits.map(({point}) => point.coordinates),
  );
const runs = s => s.plan.barriers.flatMap(barrierRuns).map(run => text(s, run));

/** 40 m by 30 m, with gates in its east and north sides and a 4 m gap in the south. */
function field(tool = rectangle) {
  const s = site();
  const corners = tool === rectangle ? pairs('0,0 40,30') : ring(0, 0, 40, 30);
  const fence = s.fence(s.draw(tool, ...corners));
  s.plan = cutGap(s.plan, fence, s.at(10, 0), 4);
  s.draw(exit, [40, 20]);
  s.draw(exit, [30, 30]);
  return s;
}

test('a longer field takes its far side along, and leaves the rest in place', () => {
  const s = field();
  const [east] = s.plan.exits;
  edit(s, 'zones', 0, resize({lengthM: 50}));
  expect(runs(s)).toEqual(['12,0 40,0 40,50 0,50 0,0 8,0']);
  expect(gates(s)).toBe('40,20 30,50');
  expect(s.plan.exits[0]).toBe(east);
});

test('a shorter side pushes its gates before it, in their order', () => {
  const s = field();
  s.draw(exit, [40, 26]);
  edit(s, 'zones', 0, resize({lengthM: 15}));
  expect(gates(s)).toBe('40,11 30,15 40,13.5');
});

test('a moved and turned field keeps all in place on it', () => {
  const s = field();
  edit(s, 'zones', 0, shift(s, -20, -15));
  edit(s, 'zones', 0, zone => turnObject(zone, 90));
  expect(runs(s)).toEqual(['-15,8 -15,-20 15,-20 15,20 -15,20 -15,12']);
  expect(gates(s)).toBe('5,-20 15,-10');
});

test('corners that come and go move nothing on the other edges', () => {
  const s = field(polygon);
  edit(s, 'zones', 0, zone => addCorner(zone, corner(3), s.at(-10, 15)));
  edit(s, 'zones', 0, zone => moveCorner(zone, corner(4), s.at(-20, 15)));
  expect(runs(s)).toEqual(['12,0 40,0 40,30 0,30 -20,15 0,0 8,0']);
  edit(s, 'zones', 0, zone => removeCorner(zone, corner(0)));
  expect(gates(s)).toBe('40,20 30,30');
  expect(gapsOf(s.plan, s.plan.barriers[0])[0].widthM).toBe(4);
});

test('a gate in a round fence keeps its bearing', () => {
  const s = site();
  s.fence(s.draw(circle, [0, 0], [10, 0]));
  s.draw(exit, [0, 10]);
  edit(s, 'zones', 0, zone => ({...zone, radiusM: 25}));
  expect(gates(s)).toBe('0,25');
});

test('a detached fence stays behind with its gates, and takes them when it moves', () => {
  const s = field();
  s.plan = setFollowing(s.plan, s.plan.barriers[0], false);
  const {barriers, exits} = s.plan;
  edit(s, 'zones', 0, resize({lengthM: 50}));
  expect(s.plan.barriers).toBe(barriers);
  expect(s.plan.exits).toBe(exits);
  edit(s, 'barriers', 0, shift(s, 3, 0));
  expect(gates(s)).toBe('43,20 33,30');
  expect(runs(s)).toEqual(['15,0 43,0 43,30 3,30 3,0 11,0']);
});

test('a fence that is moved off its outline is detached, and one whose zone is deleted too', () => {
  const s = field();
  const deleted = removeRecord(s.plan, 'zones', s.plan.zones[0].id);
  expect(carryAlong(s.plan, deleted).barriers[0].followsZoneId).toBeNull();
  edit(s, 'barriers', 0, shift(s, 3, 0));
  expect(s.plan.barriers[0].followsZoneId).toBeNull();
});

test('what one edit moves together is moved once', () => {
  const s = field();
  const {zones, barriers, exits} = s.plan;
  const moved = shift(s, 5, 5);
  s.plan = carryAlong(s.plan, {
    ...s.plan,
    zones: zones.map(moved),
    barriers: barriers.map(moved),
    exits: [moved(exits[0]), exits[1]],
  });
  expect(gates(s)).toBe('45,25 35,35');
  expect(runs(s)).toEqual(['17,5 45,5 45,35 5,35 5,5 13,5']);
  expect(s.plan.barriers[0].followsZoneId).toBe(zones[0].id);
});

test('a shortened barrier keeps its gate and gap, and a lengthened one leaves them', () => {
  const s = site();
  const wall = s.draw(barrier, [0, 0], [30, 0]);
  s.plan = cutGap(s.plan, wall, s.at(20, 0), 2);
  s.draw(exit, [25, 0]);
  edit(s, 'barriers', 0, line => setEdgeLength(line, corner(0), 60));
  expect([runs(s), gates(s)]).toEqual([['0,0 19,0', '21,0 60,0'], '25,0']);
  edit(s, 'barriers', 0, line => setEdgeLength(line, corner(0), 20));
  expect([runs(s), gates(s)]).toEqual([['0,0 15,0', '17,0 20,0'], '18.5,0']);
});

test('an exit on the edge of an unfenced zone stays on that edge', () => {
  const s = site();
  s.draw(rectangle, [0, 0], [40, 30]);
  s.draw(exit, [30, 30]);
  s.draw(exit, [30, 20]);
  edit(s, 'zones', 0, resize({lengthM: 50}));
  expect(gates(s)).toBe('30,50 30,20');
});

test('a pen that leaves the field’s fence leaves the field’s gate there', () => {
  const s = field();
  s.fence(s.draw(rectangle, [35, 15], [40, 25]));
  edit(s, 'zones', 1, shift(s, -20, 0));
  expect(gates(s)).toBe('40,20 30,30');
});

describe('a fence of version 1', () => {
  function drawn(...lines) {
    const s = site();
    s.plan = planOf({
      zones: [{rings: [ring(0, 0, 40, 30)], shape: 'rectangle'}],
      barriers: lines.map(line => ({line: pairs(line)})),
      exits: [{at: [40, 12]}, {at: [20, 30.3]}],
    });
    return s;
  }
  const SPLIT = ['12,0 40,0 40,10', '40,14 40,30 0,30 0,0 10,0'];

  test('follows in its pieces, and its gaps keep their width and their exit', () => {
    const s = drawn(...SPLIT);
    edit(s, 'zones', 0, resize({widthM: 60, lengthM: 10}));
    expect(runs(s)).toEqual(['12,0 60,0 60,5.5', '60,9.5 60,10 0,10 0,0 10,0']);
    expect(gates(s)).toBe('60,7.5 20,10');
    expect(s.plan.barriers.map(one => one.followsZoneId)).toEqual([
      'zones0',
      'zones0',
    ]);
  });

  test('follows whichever way it was drawn, and along some sides only', () => {
    const s = drawn('0,0 0,30 40,30');
    edit(s, 'zones', 0, resize({widthM: 60, lengthM: 50}));
    expect(runs(s)).toEqual(['0,0 0,50 60,50']);
  });

  test('stays if it leaves the outline', () => {
    const s = drawn('0,0 0,30 40,30 40,40', '0,0 40,30');
    const {barriers} = s.plan;
    expect(edit(s, 'zones', 0, resize({widthM: 60})).barriers).toBe(barriers);
  });

  test('counts as a fence all round', () => {
    const s = drawn(...SPLIT);
    expect(() => fenceZone(s.plan, s.plan.zones[0])).toThrow('already');
  });

  test('is untouched by any other edit', () => {
    const {plan} = drawn(...SPLIT);
    const named = updateRecord(plan, 'zones', 'zones0', {population: 5});
    expect(carryAlong(plan, named)).toBe(named);
  });

  test('keeps its gates when its pieces are joined', () => {
    const s = drawn(...SPLIT);
    const closed = closeGap(s.plan, gapNear(s.plan, s.at(40, 12)));
    expect(carryAlong(s.plan, closed).exits).toBe(s.plan.exits);
  });
});

describe('an exit that is moved', () => {
  function twoFields() {
    const s = site();
    const zones = [0, 50].map(x => s.draw(rectangle, [x, 0], [x + 40, 30]).id);
    s.draw(exit, [0, 10]);
    return {s, zones};
  }

  test('to another zone serves that one instead', () => {
    const {s, zones} = twoFields();
    edit(s, 'exits', 0, shift(s, 90, 0));
    expect(s.plan.exits[0].zoneIds).toEqual([zones[1]]);
  });

  test('along its own zone keeps the links that the user chose', () => {
    const {s, zones} = twoFields();
    edit(s, 'exits', 0, one => ({...one, zoneIds: [zones[1]]}));
    edit(s, 'exits', 0, shift(s, 0, 10));
    expect(s.plan.exits[0].zoneIds).toEqual([zones[1]]);
  });

  test('to a pen on the same edge serves both', () => {
    const {s, zones} = twoFields();
    const pen = s.draw(rectangle, [0, 20], [10, 30]);
    edit(s, 'exits', 0, one => ({...one, zoneIds: [zones[0]]}));
    edit(s, 'exits', 0, shift(s, 0, 15));
    expect(s.plan.exits[0].zoneIds).toEqual([zones[0], pen.id]);
  });
});
