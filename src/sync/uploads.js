import { isExpected, ServerFault, StorageFault } from '@/domain/faults';
import { UNUSED_FILE_LIFE } from '@/domain/files';
import { gone, Refusal, refuseIf } from '@/domain/refusal';
import { noteError } from '@/src/diagnostics';
import { isLarge, isUploadOnHold } from '@/src/offline/airtime';
import { asFailed, unsentFiles } from '@/src/offline/change';
import { afterServerFault, APP_FAULT, delayAfter } from '@/src/offline/retryPolicy';
import { localName } from '@/src/offline/waitingFiles';
import { isPressing } from './batches';
import { confirmStillActive } from './fetching';
import { createTimer } from './timer';

const FILE_GONE = gone('The attached file is no longer on this device. Edit the entry to attach it again.');
const LANES = 4;

/** Sends waiting files while `maySend()`. A receipt always gets past a large file, and a critical alert past both. */
export function createUploads(parts, { maySend, onChange }) {
  const { remote, queue, cache, locals, clock, link, fileStore, mediaStore } = parts;
  const underWay = new Map();
  const backoffs = new Map();
  const progress = new Map();

  const bytesLeft = ({ path, size }) => progress.get(path) ?? size;
  const isHeld = (file) => isUploadOnHold(locals, file);

  // By path, since an edit may have merged the change into another while its file went up.
  const updateChangeWith = (path, revise) =>
    queue.updateWhere(({ files }) => files.some((file) => file.path === path), revise);

  async function read(path, from, to) {
    const bytes = await fileStore.read(localName(path), from, to).catch((cause) => {
      throw new StorageFault({ cause });
    });
    refuseIf(bytes?.length !== to - from && FILE_GONE);
    return bytes;
  }

  function noteProgress(path, left) {
    if (left < progress.get(path)) {
      backoffs.delete(path);
      link.proven();
    }
    progress.set(path, left);
    onChange();
  }

  async function upload({ path, size }, { signal, upcoming }) {
    const sentAs = cache.user();
    try {
      await mediaStore.put(
        { path, size, read: (...piece) => read(path, ...piece) },
        { signal, upcoming, onProgress: (left) => noteProgress(path, left) },
      );
    } catch (error) {
      if (error instanceof Refusal) {
        await confirmStillActive(parts, signal);
        return updateChangeWith(path, (change) => asFailed(change, error.reason, sentAs));
      }
      if (!isExpected(error)) {
        noteError(error);
        return updateChangeWith(path, (change) => asFailed(change, APP_FAULT));
      }
      if (error instanceof ServerFault) await updateChangeWith(path, afterServerFault);
      throw error;
    }
    progress.delete(path);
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
    link.check();
  }

  function start(file, upcoming) {
    const abort = new AbortController();
    underWay.set(file.path, { ...file, abort });
    upload(file, { signal: abort.signal, upcoming })
      .catch(() => abort.signal.aborted || backOff(file.path))
      .finally(() => {
        abort.abort();
        underWay.delete(file.path);
        wake();
      });
  }

  /** Files of a kind go side by side only if the link can carry them all in one turn. */
  function hasRoomFor(file) {
    const alike = [...underWay.values()].filter((other) => isLarge(other) === isLarge(file));
    const bytes = [...alike, file].reduce((sum, each) => sum + bytesLeft(each), 0);
    return !alike.length || (alike.length < LANES && bytes <= remote.meter.up.size());
  }

  function wake() {
    const mayGo = link.isOnline() && !queue.changes().some(isPressing);
    const wanted = mayGo ? unsentFiles(queue.changes()).filter((file) => !isHeld(file)) : [];
    for (const [path, { abort }] of underWay) if (!wanted.some((file) => file.path === path)) abort.abort();
    if (!wanted.length || !maySend()) return;
    const waiting = wanted.filter(
      ({ path }) => !underWay.has(path) && !backoffs.get(path)?.timer.isRunning(),
    );
    for (const file of waiting) if (hasRoomFor(file)) start(file, waiting);
  }

  return {
    wake,
    /** The files that are still to be sent, as `[{ path, left, held }]`. */
    unsent: () =>
      unsentFiles(queue.changes()).map((file) => ({
        path: file.path,
        left: bytesLeft(file),
        held: isHeld(file),
      })),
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
    endBackoffs: () => backoffs.forEach((backoff) => backoff.timer.stop()),
  };
}
