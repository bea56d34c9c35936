import { createFakeStorage } from '../../dev/fakes/createFakeStorage';

/**
 * - rejection: the write fails and stores nothing.
 * - lateRejection: the write reports a failure but is stored, as can happen on iOS.
 * - fullDisk: this and every later write fails; deletions still work.
 * - kill: the process ends before the write, so nothing on this connection settles again.
 */
export const FAULT_TYPES = ['rejection', 'lateRejection', 'fullDisk', 'kill'];

/** The contents of a phone's key-value storage and file system, which outlive a process. */
export function createFaultyDisk() {
  const values = new Map();
  const files = new Map();

  /** Returns one process's access to the disk. */
  function openConnection() {
    let fault = null;
    let isKilled = false;

    async function applyChange(change, { needsSpace }) {
      const remainingWrites = fault ? fault.remainingWrites-- : Infinity;
      const faultType = remainingWrites === 0 ? fault.type : null;
      isKilled ||= faultType === 'kill';
      if (isKilled) await new Promise(() => {});
      const isDiskFull = remainingWrites <= 0 && fault.type === 'fullDisk';
      if (faultType === 'rejection' || (isDiskFull && needsSpace)) throw new Error('Write failed');
      await change();
      if (faultType === 'lateRejection') throw new Error('Write failed after it was stored');
    }

    function createStorage(map) {
      const storage = createFakeStorage(map);
      return {
        ...storage,
        setItem: (key, value) =>
          applyChange(() => storage.setItem(key, value), { needsSpace: true }),
        async multiRemove(keys) {
          for (const key of keys)
            await applyChange(() => storage.multiRemove([key]), { needsSpace: false });
        },
      };
    }

    return {
      storage: createStorage(values),
      fileStorage: createStorage(files),
      isKilled: () => isKilled,

      /** Makes the write after the next `writeCount` ones fail with `type`. */
      scheduleFault({ type, writeCount }) {
        fault = { type, remainingWrites: writeCount };
      },
    };
  }

  return { openConnection };
}
