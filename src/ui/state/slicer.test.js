import {createSlicer, holdSlicers} from './slicer';

jest.mock('scheduler', () => ({
  unstable_scheduleCallback: (_priority, task) => setTimeout(task),
}));

/** A job of five steps, each as long as a slice. */
function startJob() {
  const slicer = createSlicer();
  const job = jest.fn(() => {
    performance.now.mockReturnValue(performance.now() + 10);
    if (job.mock.calls.length === 5) slicer.remove(job);
  });
  slicer.add(job);
  return job;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockReturnValue(0);
});
afterEach(() => jest.useRealTimers());

test('a job waits, without polling, until the last hold is released', () => {
  const job = startJob();
  const [first, second] = [holdSlicers(), holdSlicers()];
  jest.runAllTimers();
  first();
  first();
  jest.runAllTimers();
  expect(job).toHaveBeenCalledTimes(1);

  second();
  jest.runAllTimers();
  expect(job).toHaveBeenCalledTimes(5);
});

test('a job added during a hold gets its first slice alone', () => {
  const release = holdSlicers();
  const job = startJob();
  jest.runAllTimers();
  expect(job).toHaveBeenCalledTimes(1);
  release();
  jest.runAllTimers();
  expect(job).toHaveBeenCalledTimes(5);
});
