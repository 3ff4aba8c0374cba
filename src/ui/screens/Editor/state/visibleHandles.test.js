import {frameAt} from '../../../../core/geometry/frame';
import {distance} from '../../../../core/geometry/planar';
import {LONDON, pairs, planOf, rectangle} from '../../../../core/testing/sites';
import {PHONE} from '../../../map/testing/scenes';
import {createViewport} from '../../../map/viewport';
import {visibleHandles} from './visibleHandles';

const TAG = {width: 64, height: 24};

/** At about 0.19 m a pixel, so 72 m across. */
function lengthsOf(ring, [x, y]) {
  const centre = frameAt(LONDON).toPosition({x, y});
  const view = createViewport({centre, zoom: 19}, PHONE);
  return visibleHandles(planOf({zones: [{rings: [ring]}]}).zones[0], view)
    .filter(({kind}) => kind === 'length')
    .map(({at}) => view.toScreen(at));
}

test('the two lengths at an inner corner do not cover each other', () => {
  const tags = lengthsOf(pairs('0,0 30,0 30,18 16,18 16,30 0,30'), [15, 15]);
  expect(tags).toHaveLength(6);
  const clashes = tags.filter((a, i) =>
    tags
      .slice(0, i)
      .some(
        b =>
          Math.abs(a.x - b.x) < TAG.width && Math.abs(a.y - b.y) < TAG.height,
      ),
  );
  expect(clashes).toEqual([]);
});

test('the lengths of a shape as wide as the screen stay on it', () => {
  const xs = lengthsOf(rectangle(0, 0, 54, 40), [27, 20]).map(({x}) => x);
  expect(xs).toHaveLength(4);
  expect(Math.min(...xs)).toBeGreaterThanOrEqual(TAG.width / 2);
  expect(Math.max(...xs)).toBeLessThanOrEqual(PHONE.width - TAG.width / 2);
});

test('no knob lies on a small shape, wherever it is on the screen', () => {
  const [booth] = planOf({
    zones: [{rings: [rectangle(-1.5, -1.5, 3, 3)]}],
  }).zones;
  for (let y = -75; y <= 75; y += 5) {
    const centre = frameAt(LONDON).toPosition({x: 0, y});
    const view = createViewport({centre, zoom: 19}, PHONE);
    const away = visibleHandles(booth, view).map(({at}) =>
      distance(view.toScreen(at), view.toScreen(LONDON)),
    );
    expect(away).toHaveLength(2);
    expect(Math.min(...away)).toBeGreaterThan(30);
  }
});
