import {copyOfPlan} from '../plan/copies';
import {putRecord} from '../plan/edits';
import {checkLinks} from '../plan/links';
import {carryAlong} from './carryAlong';
import {duplicateObject} from './duplicate';
import {followedZone} from './fence';
import {cutGap} from './gapCut';
import {gateIn} from './gate';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {exit} from './tools/exit';
import {rectangle} from './tools/rectangle';

function pen() {
  const s = site();
  const zone = s.draw(rectangle, [0, 0], [20, 30]);
  const fence = s.fence(zone);
  s.plan = cutGap(s.plan, fence, s.at(20, 12), 2);
  return {s, zone, fence: s.plan.barriers[0], gate: s.draw(exit, [20, 5])};
}

function copy(s, list, object) {
  const change = duplicateObject(s.plan, list, object, 4);
  return s.apply({...change, plan: carryAlong(s.plan, change.plan)});
}

test('an exit’s copy is a separate gate in the same fence, clear of its gaps', () => {
  const {s, zone, gate} = pen();
  const copies = [copy(s, 'exits', gate), copy(s, 'exits', gate)];
  expect(copies.map(({point}) => s.xy(point.coordinates))).toEqual([
    [20, 20],
    [10, 0],
  ]);
  for (const {point, widthM, zoneIds} of copies) {
    expect(gateIn(s.plan, point.coordinates, widthM)).not.toBeNull();
    expect(zoneIds).toEqual([zone.id]);
  }
});

test('on a short fence the copy stands beside it, until there is no room', () => {
  const s = site();
  s.draw(barrier, [0, 0], [6, 0]);
  const gate = s.draw(exit, [2, 0]);
  expect(s.xy(copy(s, 'exits', gate).point.coordinates)).toEqual([4.5, 0]);
  expect(() => copy(s, 'exits', gate)).toThrow('no room');
});

test('a zone’s copy has a fence, a gap and a gate of its own', () => {
  const {s, zone} = pen();
  const other = copy(s, 'zones', zone);
  const {barriers, exits} = s.plan;
  expect(barriers.map(one => followedZone(s.plan, one))).toEqual([zone, other]);
  expect(s.xy(barriers[1].gaps[0].at)).toEqual([42, 12]);
  expect(exits.map(({zoneIds}) => zoneIds)).toEqual([[zone.id], [other.id]]);
  expect(s.xy(exits[1].point.coordinates)).toEqual([42, 5]);
});

test('a fence’s copy follows no zone, and keeps its gap', () => {
  const {s, fence} = pen();
  const other = copy(s, 'barriers', fence);
  expect(other.followsZoneId).toBeFalsy();
  expect(s.xy(other.gaps[0].at)).toEqual([24, 8]);
});

test('in a project’s copy, the fence follows that copy’s zone', () => {
  const plan = copyOfPlan(pen().s.plan, 'Copy');
  expect(followedZone(plan, plan.barriers[0])).toBe(plan.zones[0]);
});

test('a link to no zone is refused, and so is a gap’s id used twice', () => {
  const {s, fence} = pen();
  const refusal = changes =>
    checkLinks(putRecord(s.plan, 'barriers', {...fence, ...changes})).message;
  expect(refusal({followsZoneId: 'gone'})).toContain('no zone');
  expect(refusal({gaps: [...fence.gaps, ...fence.gaps]})).toContain('twice');
});
