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
  const {s, field} = fieldWithPen();
  const stage = s.draw(rectangle, [85, 0], [95, 10]);
  s.plan = updateRecord(s.plan, 'zones', stage.id, {type: 'stage'});
  expect(s.draw(exit, [80, 30]).zoneIds).toEqual([field.id]);
  expect(s.draw(exit, [97, 5]).zoneIds).toEqual([field.id]);
});

test('an exit on an empty site has no zones', () => {
  expect(site().draw(exit, [0, 0]).zoneIds).toEqual([]);
});

test('an opening between two zones is a gap, and the pen gains the real exits', () => {
  const {s, field, pen} = fieldWithPen();
  s.draw(exit, [80, 30]);
  const [opening] = s.use(exit, [30, 20]).answers;
  s.apply(opening.choose().answer(2));
  expect(s.plan.exits.map(e => e.zoneIds)).toEqual([[field.id, pen.id]]);
  expect(s.xy(s.plan.barriers[1].geometry.coordinates[0])).toEqual([30, 21]);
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
