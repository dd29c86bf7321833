import { isExpected, ServerFault, StorageFault } from '@/domain/faults';
import { UNUSED_FILE_LIFE } from '@/domain/files';
import { isAdmitted } from '@/domain/policy';
import { gone, Refusal, refuseIf } from '@/domain/refusal';
import { noteError } from '@/src/diagnostics';
import { asFailed, isFailed } from '@/src/offline/change';
import { afterServerFault, APP_FAULT, delayAfter } from '@/src/offline/retryPolicy';
import { localName } from '@/src/offline/waitingFiles';
import { confirmStillActive } from './fetching';
import { createTimer } from './timer';

const FILE_GONE = gone('The attached file is no longer on this device. Edit the entry to attach it again.');
const LANES = 3;
const isLarge = (file) => file.size > 1_000_000;

/** Sends waiting files, a few at a time. Large ones share one lane, so receipts always get past them. */
export function createUploads(parts) {
  const { queue, cache, clock, link, fileStore, mediaStore } = parts;
  const underWay = new Map();
  const backoffs = new Map();

  const waiting = () =>
    queue
      .changes()
      .flatMap((change) => (isFailed(change) ? [] : change.files))
      .filter(
        (file) => !file.uploaded && !underWay.has(file.path) && !backoffs.get(file.path)?.timer.isRunning(),
      );

  // By path, since an edit may have merged the change into another while its file went up.
  const updateChangeWith = (path, revise) =>
    queue.transact((changes) => ({
      put: changes.filter(({ files }) => files.some((file) => file.path === path)).map(revise),
    }));

  async function upload({ path, size }, signal) {
    const sentAs = cache.user();
    try {
      const body = await fileStore.read(localName(path)).catch((cause) => {
        throw new StorageFault({ cause });
      });
      refuseIf(!body && FILE_GONE);
      await mediaStore.put({ path, size, body }, { signal, upcoming: [...underWay.values(), ...waiting()] });
    } catch (error) {
      if (error instanceof Refusal) {
        await confirmStillActive(parts);
        return updateChangeWith(path, (change) => asFailed(change, error.reason, sentAs));
      }
      if (!isExpected(error)) {
        noteError(error);
        return updateChangeWith(path, (change) => asFailed(change, APP_FAULT));
      }
      if (error instanceof ServerFault) await updateChangeWith(path, afterServerFault);
      throw error;
    }
    backoffs.delete(path);
    return updateChangeWith(path, (change) => ({
      ...change,
      files: change.files.map((file) =>
        file.path === path ? { ...file, uploaded: true, uploadedAt: clock.now() } : file,
      ),
    }));
  }

  function backOff(path) {
    const backoff = backoffs.get(path) ?? { count: 0, timer: createTimer() };
    backoff.timer.start(delayAfter(++backoff.count), wake);
    backoffs.set(path, backoff);
    // Either the file broke off or the link is gone; a check-in tells which.
    link.check({ routine: true });
  }

  function start(file) {
    const abort = new AbortController();
    underWay.set(file.path, { ...file, abort });
    upload(file, abort.signal)
      .catch(() => abort.signal.aborted || backOff(file.path))
      .finally(() => {
        abort.abort();
        underWay.delete(file.path);
        wake();
      });
  }

  function wake() {
    for (const file of link.isOnline() && isAdmitted(cache.user()) ? waiting() : []) {
      if (underWay.size >= LANES) return;
      if (!isLarge(file) || ![...underWay.values()].some(isLarge)) start(file);
    }
  }

  const stopBackoffs = () => backoffs.forEach((backoff) => backoff.timer.stop());

  return {
    wake,
    /** The server removes a file whose record does not follow, so after a long wait it is sent again. */
    async forgetOldUploads() {
      const isOld = ({ files, savedAt }) =>
        files.some(
          ({ uploaded, uploadedAt = savedAt }) => uploaded && clock.now() - uploadedAt > UNUSED_FILE_LIFE / 2,
        );
      const old = queue.changes().filter(isOld);
      const asUnsent = (change) => ({
        ...change,
        files: change.files.map(({ path, size }) => ({ path, size })),
      });
      if (old.length) await queue.update(old, asUnsent);
    },
    hurry() {
      stopBackoffs();
      wake();
    },
    stop() {
      stopBackoffs();
      underWay.forEach(({ abort }) => abort.abort());
    },
  };
}
