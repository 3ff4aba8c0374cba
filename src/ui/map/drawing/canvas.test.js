import {createViewport} from '../viewport';
import {canvasFor} from './canvas';

const view = createViewport(
  {centre: [-0.1657, 51.5073], zoom: 18},
  {width: 390, height: 844},
);
const line = (...points) => ({
  kind: 'line',
  strokeWidth: 6,
  points: points.map(([x, y]) => view.toPosition({x, y})),
});
const small = line([100.5, 200.5], [140.5, 230.5]);
const offScreen = line([500, 200], [600, 900]);

test('a canvas holds its shapes and their strokes, and nothing out of view', () => {
  expect(canvasFor([small, offScreen], view)).toEqual({
    left: 96,
    top: 196,
    width: 49,
    height: 39,
  });
});

test('it stops at the edges of the view', () => {
  expect(canvasFor([line([-5000, -5000], [5000, 5000])], view)).toEqual({
    left: 0,
    top: 0,
    width: 390,
    height: 844,
  });
});

test('a stroke that reaches in from outside is drawn', () => {
  expect(canvasFor([line([-1.5, 10], [-1.5, 90])], view).width).toBe(3);
});

test.each([[[]], [[offScreen]]])('nothing in view needs no canvas', shapes => {
  expect(canvasFor(shapes, view)).toBeNull();
});
