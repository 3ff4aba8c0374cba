import {createStore, type StoreApi} from 'zustand';

/** `failed` lasts until everything is written, however many tries that takes. */
export type SaveState = 'saved' | 'saving' | 'failed';

type Write = {subject: string; run(): Promise<void>};

export type WriteQueue = {
  status: StoreApi<{saveState: SaveState}>;
  /** A write that stands for all of its subject replaces a waiting one. */
  add(write: Write & {whole?: boolean}): void;
  /** Drops the subject's writes and goes first, as it may free a full disk. */
  addRemoval(write: Write): void;
  retry(): void;
  /** Waits until everything is written, or the user is told that it is not. */
  settled(): Promise<void>;
};

const RETRY_MS = 2000;

/** Writes in order. One that fails holds back the rest, and is tried again. */
export function createWriteQueue(): WriteQueue {
  const status = createStore<{saveState: SaveState}>(() => ({
    saveState: 'saved',
  }));
  let waiting: (Write & {whole?: boolean})[] = [];
  let writing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function drain(): Promise<void> {
    if (writing) return;
    writing = true;
    clearTimeout(timer);
    if (status.getState().saveState === 'saved') {
      status.setState({saveState: 'saving'});
    }
    let saveState: SaveState = 'saved';
    try {
      while (waiting[0]) {
        const write = waiting[0];
        await write.run();
        waiting = waiting.filter(other => other !== write);
      }
    } catch {
      saveState = 'failed';
      timer = setTimeout(drain, RETRY_MS);
    }
    writing = false;
    status.setState({saveState});
  }

  return {
    status,
    add(write) {
      const last = waiting.at(-1);
      if (write.whole && last?.whole && last.subject === write.subject) {
        waiting.pop();
      }
      waiting.push(write);
      drain();
    },
    addRemoval(write) {
      waiting = [write, ...waiting.filter(w => w.subject !== write.subject)];
      drain();
    },
    retry: () => void drain(),
    settled: () =>
      new Promise(resolve => {
        const stop = status.subscribe(check);
        function check(): void {
          if (status.getState().saveState === 'saving') return;
          stop();
          resolve();
        }
        check();
      }),
  };
}
