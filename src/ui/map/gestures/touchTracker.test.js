import {createCameraControl} from '../camera/cameraControl';
import {NO_INSETS} from '../viewport';
import {createTouchTracker} from './touchTracker';

const finger = (x, y, id = 0) => [{id, x, y}];
const near = (x, y) => ({x: expect.closeTo(x, 3), y: expect.closeTo(y, 3)});
const touchAt = (x, y) => expect.objectContaining({point: {x, y}});

function setUp({claims = false} = {}) {
  const camera = createCameraControl();
  camera.resize({width: 400, height: 800}, NO_INSETS, () => ({
    centre: [180, -17],
    zoom: 18,
  }));
  const drag = {move: jest.fn(), end: jest.fn(), cancel: jest.fn()};
  const handlers = {
    onTap: jest.fn(),
    claimDrag: jest.fn(() => (claims ? drag : null)),
  };
  const tracker = createTouchTracker(camera);
  tracker.listen(handlers);
  const view = camera.current;
  return {camera, tracker, drag, view, ...handlers};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a finger that wobbles taps where it came down, and moves nothing', () => {
  const {tracker, drag, onTap, view} = setUp({claims: true});
  const before = view();
  tracker.down(finger(100, 100), 'touch');
  tracker.move(finger(104, 103));
  tracker.up(finger(104, 103));
  expect(onTap.mock.calls).toEqual([[touchAt(100, 100)]]);
  expect(drag.cancel).toHaveBeenCalledTimes(1);
  expect(drag.move).not.toHaveBeenCalled();
  expect(view()).toBe(before);
});

test('a claimed drag starts from touch-down, and leaves the map still', () => {
  const {tracker, drag, claimDrag, onTap, view} = setUp({claims: true});
  const before = view();
  tracker.down(finger(100, 100), 'touch');
  tracker.move(finger(130, 100));
  tracker.up(finger(131, 100));
  expect(claimDrag.mock.calls).toEqual([[touchAt(100, 100)]]);
  expect(drag.move.mock.calls).toEqual([[touchAt(130, 100)]]);
  expect(drag.end.mock.calls).toEqual([[touchAt(131, 100)]]);
  expect(drag.cancel).not.toHaveBeenCalled();
  expect(onTap).not.toHaveBeenCalled();
  expect(view()).toBe(before);
});

test('an unclaimed drag keeps the ground under the finger, and comes to rest', () => {
  const {camera, tracker, view} = setUp();
  const ground = view().toPosition({x: 100, y: 100});
  tracker.down(finger(100, 100), 'touch');
  for (const x of [105, 150, 300]) tracker.move(finger(x, 250));
  jest.advanceTimersByTime(200);
  tracker.up(finger(300, 250));
  jest.runAllTimers();
  expect(view().toScreen(ground)).toEqual(near(300, 250));
  expect(camera.store.getState().moving).toBe(false);
});

test.each([
  [false, true],
  [true, false],
])('with reduced motion %s, a flick coasts: %s', (reduced, coasts) => {
  const {camera, tracker, view} = setUp();
  camera.setReducedMotion(reduced);
  const ground = view().toPosition({x: 100, y: 100});
  tracker.down(finger(100, 100), 'touch');
  for (const x of [120, 140, 160, 180]) {
    jest.advanceTimersByTime(16);
    tracker.move(finger(x, 100));
  }
  tracker.up(finger(180, 100));
  jest.runAllTimers();
  expect(view().toScreen(ground).x > 300).toBe(coasts);
});

test('a second finger cancels a claimed drag, and the two pan and zoom', () => {
  const {tracker, drag, onTap, view} = setUp({claims: true});
  tracker.down(finger(100, 100), 'touch');
  tracker.move(finger(150, 400));
  tracker.down(finger(250, 400, 1), 'touch');
  const [left, right] = [150, 250].map(x => view().toPosition({x, y: 400}));
  tracker.move(finger(100, 500));
  tracker.move(finger(300, 500, 1));
  tracker.up(finger(300, 500, 1));
  tracker.up(finger(100, 500));
  expect(view().zoom).toBeCloseTo(19);
  expect([left, right].map(view().toScreen)).toEqual([
    near(100, 500),
    near(300, 500),
  ]);
  expect(drag.cancel).toHaveBeenCalledTimes(1);
  expect(drag.end).not.toHaveBeenCalled();
  expect(onTap).not.toHaveBeenCalled();
});

test('a touch that the system takes away cancels the drag', () => {
  const {tracker, drag} = setUp({claims: true});
  tracker.down(finger(100, 100), 'touch');
  tracker.move(finger(200, 100));
  tracker.cancel();
  tracker.up(finger(200, 100));
  expect(drag.cancel).toHaveBeenCalledTimes(1);
  expect(drag.end).not.toHaveBeenCalled();
});
