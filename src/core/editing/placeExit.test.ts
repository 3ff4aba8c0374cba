import {barrierRuns} from '../objects/barrierRuns';
import {updateRecord} from '../plan/edits';
import {fenceZone} from './fence';
import {site} from './testing/site';
import {exit} from './tools/exit';
import {rectangle} from './tools/rectangle';

function fieldWithPen() {
  const s = site();
  const field = s.draw(rectangle, [0, 0], [80, 60]);
  const pen = s.draw(rectangle, [10, 10], [30, 30]);
  s.apply(fenceZone(s.plan, field));
  s.apply(fenceZone(s.plan, pen));
  return {s, field, pen};
}

test('a new exit is linked to the nearest zone that is not a stage', () => {
  const s = site();
  const field = s.draw(rectangle, [0, 0], [80, 60]);
  const stage = s.draw(rectangle, [85, 0], [95, 10]);
  s.plan = updateRecord(s.plan, 'zones', stage.id, {type: 'stage'});
  expect(s.draw(exit, [80, 30]).zoneIds).toEqual([field.id]);
  expect(s.draw(exit, [97, 5]).zoneIds).toEqual([field.id]);
});

test('zones drawn before the exits of the field round them leave by those too', () => {
  const {s, field, pen} = fieldWithPen();
  const stage = s.draw(rectangle, [40, 52], [60, 62]);
  s.plan = updateRecord(s.plan, 'zones', stage.id, {type: 'stage'});
  s.draw(rectangle, [-30, 0], [0, 20]);
  for (const y of [10, 30]) {
    expect(s.draw(exit, [80, y]).zoneIds).toEqual([field.id, pen.id, stage.id]);
  }
});

test('a pen that has been given other exits than its field gains none', () => {
  const {s, field} = fieldWithPen();
  const {id} = s.draw(exit, [80, 10]);
  s.plan = updateRecord(s.plan, 'exits', id, {zoneIds: [field.id]});
  expect(s.draw(exit, [80, 30]).zoneIds).toEqual([field.id]);
});

test('an exit on an empty site has no zones', () => {
  expect(site().draw(exit, [0, 0]).zoneIds).toEqual([]);
});

test('a zone takes the exits that were placed before it, if it is their nearest', () => {
  const s = site();
  const far = s.draw(rectangle, [200, 0], [240, 40]);
  const [, , gate, unlinked] = [0, 40, 20, 200].map(x => s.draw(exit, [x, 0]));
  const linked = s.draw(exit, [0, 20]);
  for (const {id} of s.plan.exits.filter(one => one !== linked)) {
    s.plan = updateRecord(s.plan, 'exits', id, {zoneIds: []});
  }
  s.plan = updateRecord(s.plan, 'exits', gate.id, {use: 'vehicles'});

  const field = s.draw(rectangle, [0, 0], [40, 40]);
  expect(s.plan.exits).toMatchObject([
    {zoneIds: [field.id]},
    {zoneIds: [field.id]},
    {id: gate.id, zoneIds: []},
    {id: unlinked.id, zoneIds: []},
    {id: linked.id, zoneIds: [far.id]},
  ]);
});

test('an opening between two zones is a gap, and the pen gains the real exits', () => {
  const {s, field, pen} = fieldWithPen();
  const {id} = s.draw(exit, [80, 30]);
  s.plan = updateRecord(s.plan, 'exits', id, {zoneIds: [field.id]});
  const [opening] = s.use(exit, [30, 20]).answers;
  s.apply(opening.choose().answer(2));
  expect(s.plan.exits.map(e => e.zoneIds)).toEqual([[field.id, pen.id]]);
  expect(s.xy(barrierRuns(s.plan.barriers[1])[0][0])).toEqual([30, 21]);
});

test('a way out between two zones is an exit, and the fence stays whole', () => {
  const {s, pen} = fieldWithPen();
  const {barriers} = s.plan;
  const [, wayOut] = s.use(exit, [30, 20]).answers;
  expect(s.apply(wayOut.choose()).zoneIds).toEqual([pen.id]);
  expect(s.plan.barriers).toBe(barriers);
});

test('an exit in a gap between two zones asks too, and cuts no second gap', () => {
  const {s} = fieldWithPen();
  s.apply(s.use(exit, [30, 20]).answers[0].choose().answer(3));
  const {barriers} = s.plan;
  s.apply(s.use(exit, [30, 20]).answers[0].choose());
  expect(s.plan.barriers).toBe(barriers);
  expect(s.plan.exits).toEqual([]);
});

test('an exit is as wide as the last one placed for the public, and at first 2 m', () => {
  const {s} = fieldWithPen();
  const first = s.draw(exit, [80, 10]);
  expect(first.widthM).toBe(2);
  s.plan = updateRecord(s.plan, 'exits', first.id, {widthM: 3.6});
  const second = s.draw(exit, [80, 30]);
  expect(second.widthM).toBe(3.6);
  const forVehicles = {use: 'vehicles', widthM: 6};
  s.plan = updateRecord(s.plan, 'exits', second.id, forVehicles);
  expect(s.draw(exit, [80, 50]).widthM).toBe(3.6);
});

test.each([
  ['within 0.5 m of a fence', 0.5, 30.7, 'question'],
  ['farther from it', 0.5, 30.8, 'change'],
  ['beside a wall too thick for a gate', 2.5, 31.4, 'change'],
])(
  'an exit %s is a gate only if the analysis takes it for one',
  (_, thicknessM, x, kind) => {
    const {s} = fieldWithPen();
    const {id} = s.plan.barriers[1];
    s.plan = updateRecord(s.plan, 'barriers', id, {thicknessM});
    expect(s.use(exit, [x, 20]).kind).toBe(kind);
  },
);
