import {NO_INSETS} from '../viewport';
import {createCameraControl} from './cameraControl';

const START = {centre: [0, 0], zoom: 16};
const END = {centre: [0, 0], zoom: 17};

let frames;
function nextFrame(afterMs) {
  performance.now.mockReturnValue(performance.now() + afterMs);
  const due = [...frames.values()];
  frames.clear();
  due.forEach(draw => draw());
}

function gliding() {
  const camera = createCameraControl();
  camera.resize({width: 390, height: 844}, NO_INSETS, () => START);
  camera.glideTo(END);
  return camera;
}

beforeEach(() => {
  jest.useFakeTimers();
  frames = new Map();
  let last = 0;
  jest.spyOn(performance, 'now').mockReturnValue(0);
  jest.spyOn(global, 'requestAnimationFrame').mockImplementation(draw => {
    frames.set(++last, draw);
    return last;
  });
  jest
    .spyOn(global, 'cancelAnimationFrame')
    .mockImplementation(id => frames.delete(id));
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a glide leaves its first frame alone, however late that comes', () => {
  const camera = gliding();
  nextFrame(1000);
  expect(camera.current().zoom).toBe(16);
  expect(camera.destination().zoom).toBe(17);
  nextFrame(140);
  expect(camera.current().zoom).toBeCloseTo(16.875);
  nextFrame(140);
  expect(camera.current().zoom).toBe(17);
});

test('a jump ends a glide that has yet to start', () => {
  const camera = gliding();
  camera.jumpTo({...START, zoom: 15});
  nextFrame(16);
  nextFrame(1000);
  expect(camera.store.getState().viewport.zoom).toBe(15);
});
