import {StorageUnavailable} from './repository';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 2000;

let claim: Promise<void> | undefined;

/** Only one tab can have the database open. It holds a lock until it closes. */
export async function claimStorage(): Promise<void> {
  if (!isSecureContext) throw new StorageUnavailable('insecure-address');
  claim ??= new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(WAIT_MS);
    navigator.locks
      .request('projects.db', {signal}, () => {
        // Or the browser may clear the projects when the disk runs low.
        navigator.storage.persist();
        resolve();
        return new Promise(() => {});
      })
      .catch(error => {
        claim = undefined;
        reject(signal.aborted ? new StorageUnavailable('other-tab') : error);
      });
  });
  return claim;
}
