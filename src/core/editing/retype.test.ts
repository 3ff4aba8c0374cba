import {putRecord} from '../plan/edits';
import {checkEdit} from '../plan/validate';
import {english as intl} from '../text/english';
import {objectsOf} from './group';
import {areaOf} from './paths';
import {cornersOf} from './objects';
import {canFill, checkOwnDensity, fillBarrier, retype} from './retype';
import {site} from './testing/site';
import {barrier} from './tools/barrier';
import {circle} from './tools/circle';
import {exit} from './tools/exit';
import {rectangle} from './tools/rectangle';
import {structure} from './tools/structure';

const allOf = plan => objectsOf(plan).map(({ref}) => ref);

test('zones become structures in their own shape, and keep only a given name', () => {
  const s = site();
  const {geometry} = s.draw(rectangle, [0, 0], [10, 10]);
  const pond = s.draw(circle, [30, 0], [35, 0]);
  s.plan = putRecord(s.plan, 'zones', {...pond, name: 'Pond'});
  s.draw(exit, [0, 5]);

  const {plan, refs} = retype(s.plan, allOf(s.plan), 'water', intl);
  expect(checkEdit(s.plan, plan)).toBeNull();
  expect(plan).toMatchObject({
    zones: [],
    structures: [
      {kind: 'water', shape: 'rectangle', geometry},
      {kind: 'water', name: 'Pond', radiusM: pond.radiusM},
    ],
    exits: [{zoneIds: []}],
  });
  expect(plan.structures[0].name).toBeUndefined();
  expect(refs).toEqual(allOf(plan));
});

test("a structure becomes a zone with its field's exits, if it is large enough", () => {
  const s = site();
  s.draw(rectangle, [0, 0], [40, 40]);
  s.draw(exit, [0, 5]);
  const retyped = ({id}) =>
    retype(s.plan, [{list: 'structures', id}], 'vip', intl).plan;

  const plan = retyped(s.draw(structure, [10, 10], [20, 20]));
  expect(plan.structures).toEqual([]);
  expect(plan.zones[1]).toMatchObject({name: 'VIP 2', type: 'vip'});
  expect(plan.exits[0].zoneIds).toEqual(plan.zones.map(({id}) => id));
  expect(() => retyped(s.draw(structure, [0, 0], [0.5, 0.5]))).toThrow('1 m²');
});

test('a name that the app gave follows the type, and one that was typed stays', () => {
  const s = site();
  const [, , named] = [0, 20, 40].map(x =>
    s.draw(rectangle, [x, 0], [x + 10, 10]),
  );
  s.plan = putRecord(s.plan, 'zones', {...named, name: 'Lawn 3'});
  function namesAs(type) {
    s.plan = retype(s.plan, allOf(s.plan), type, intl).plan;
    return [...s.plan.zones, ...s.plan.structures].map(({name}) => name);
  }
  expect(namesAs('stage')).toEqual(['Stage 1', 'Stage 2', 'Lawn 3']);
  expect(namesAs('ga')).toEqual(['Zone 1', 'Zone 2', 'Lawn 3']);
  expect(namesAs('vip')).toEqual(['VIP 1', 'VIP 2', 'Lawn 3']);
  expect(namesAs('stall')).toEqual([undefined, undefined, 'Lawn 3']);
});

test('a zone keeps its name if another has the one for its new type', () => {
  const s = site();
  const [first, second] = [0, 20].map(x =>
    s.draw(rectangle, [x, 0], [x + 10, 10]),
  );
  s.plan = putRecord(s.plan, 'zones', {...second, name: 'Stage 1'});
  const {plan} = retype(s.plan, [{list: 'zones', id: first.id}], 'stage', intl);
  expect(plan.zones.map(({name}) => name)).toEqual(['Zone 1', 'Stage 1']);
});

test("a zone's own density may reach its type's maximum, and no more", () => {
  const s = site();
  const zone = {...s.draw(rectangle, [0, 0], [10, 10]), safeDensity: 5};
  s.plan = putRecord(s.plan, 'zones', zone);
  expect(checkOwnDensity(s.plan.standard, zone)).toBeNull();
  expect(() => retype(s.plan, allOf(s.plan), 'vip', intl)).toThrow(
    'A safe density of 5 people/m² is over the maximum for this type of zone, 3 people/m²',
  );
});

test('a closed barrier is filled once, and an open one not at all', () => {
  const s = site();
  const open = s.draw(barrier, [0, 0], [10, 0], [10, 4]);
  const ring = s.draw(barrier, [0, 9], [10, 9], [10, 13], [0, 13], [0, 9]);
  expect([open, ring].map(one => canFill(s.plan, one))).toEqual([false, true]);
  const pit = s.apply(fillBarrier(s.plan, ring));
  expect(pit.kind).toBe('no-public');
  expect(areaOf(cornersOf(pit))).toBeCloseTo(40, 2);
  expect(canFill(s.plan, ring)).toBe(false);
});
