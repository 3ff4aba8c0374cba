import {fenceZone} from './fence';
import {cutGap} from './gapCut';
import {objectsAt} from './hitTest';
import {site} from './testing/site';
import {corridor} from './tools/corridor';
import {exit} from './tools/exit';
import {rectangle} from './tools/rectangle';

const s = site();
const field = s.draw(rectangle, [0, 0], [80, 60]);
const pen = s.draw(rectangle, [10, 10], [30, 30]);
const fence = s.apply(fenceZone(s.plan, field));
const gate = s.draw(exit, [80, 30]);
const lane = s.draw(corridor, [50, 5], [50, 55]);

test.each([
  ['open ground', [70, 10], [field]],
  ['a pen in a field', [20, 20], [pen]],
  ['just outside the pen', [30.5, 20], [pen, field]],
  ["a lane's true width", [52.8, 20], [lane]],
  ['a gate in a fence', [80, 30], [gate, fence, field]],
  ['nothing', [100, 100], []],
])('a tap on %s', (_, [x, y], objects) => {
  const ids = objectsAt(s.plan, s.at(x, y), 1).map(ref => ref.id);
  expect(ids).toEqual(objects.map(object => object.id));
});

test('a tap in a gap means the gap, unless the finger covers much of the pen too', () => {
  const cut = site();
  const small = cut.draw(rectangle, [0, 0], [8, 8]);
  const ring = cut.fence(small);
  const plan = cutGap(cut.plan, ring, cut.at(4, 0), 2);
  const gap = plan.barriers[0].gaps[0];
  const tap = (x, y, reachM) =>
    objectsAt(plan, cut.at(x, y), reachM).map(ref => ref.gapId ?? ref.id);
  expect(tap(4.5, 0.5, 1)).toEqual([gap.id]);
  expect(tap(5.5, 0, 1)).toEqual([ring.id, small.id]);
  expect(tap(4, 4, 5)).toEqual([gap.id, ring.id, small.id]);
});
