import {createWriteQueue} from './writeQueue';

let queue, written, failing;
const state = () => queue.status.getState().saveState;
const settle = () => jest.advanceTimersByTimeAsync(0);
const write = (subject, label, whole = true) => ({
  subject,
  whole,
  async run() {
    await null;
    if (failing) throw new Error('full');
    written.push(label);
  },
});

beforeEach(() => {
  jest.useFakeTimers();
  [queue, written, failing] = [createWriteQueue(), [], false];
});
afterEach(() => jest.useRealTimers());

it('is saved only once the last write is done, and skips those overtaken', async () => {
  for (const n of [1, 2, 3]) queue.add(write('a', `a${n}`));
  expect(state()).toBe('saving');
  await settle();
  expect(written).toEqual(['a1', 'a3']);
  expect(state()).toBe('saved');
});

it('stays failed until it has retried everything, in order', async () => {
  failing = true;
  queue.add(write('a', 'a1'));
  await settle();
  const states = [state()];
  queue.status.subscribe(({saveState}) => states.push(saveState));
  queue.add(write('a', 'export', false));
  queue.add(write('b', 'b1'));
  queue.add(write('a', 'a2'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(new Set(states)).toEqual(new Set(['failed']));

  failing = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(written).toEqual(['a1', 'export', 'b1', 'a2']);
  expect(state()).toBe('saved');
});

it('lets a deletion past a write that is waiting for its room', async () => {
  failing = true;
  queue.add(write('a', 'a1'));
  queue.add(write('b', 'b1'));
  queue.addRemoval({subject: 'b', run: async () => void (failing = false)});
  await jest.advanceTimersByTimeAsync(5000);
  expect(written).toEqual(['a1']);
  expect(state()).toBe('saved');
});
