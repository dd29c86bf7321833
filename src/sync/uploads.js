import { ServerFault } from '@/domain/faults';
import { Refusal, refuseIf } from '@/domain/refusal';
import { afterServerFault, delayAfter } from '@/src/offline/retryPolicy';
import { localName } from '@/src/offline/waitingFiles';
import { confirmStillActive } from './refusals';
import { createTimer } from './timer';

const LANES = 3;
const isLarge = (file) => file.size > 1_000_000;

/** Sends waiting files, a few at a time. Large ones share one lane, so receipts always get past them. */
export function createUploads(parts) {
  const { queue, link, fileStore, mediaStore } = parts;
  const underWay = new Map();
  const setbacks = new Map();

  const waiting = () =>
    queue
      .changes()
      .flatMap((change) => (change.failure ? [] : change.files))
      .filter(
        (file) => !file.uploaded && !underWay.has(file.path) && !setbacks.get(file.path)?.rest.isRunning(),
      );

  // By path, since an edit may have merged the change into another while its file went up.
  const reviseCarrier = (path, revise) =>
    queue.transact((changes) => ({
      put: changes
        .filter(({ files }) => files.some((file) => file.path === path))
        .map((change) => ({ ...change, ...revise(change) })),
    }));

  async function upload({ path, size }, signal) {
    try {
      const body = await fileStore.read(localName(path));
      refuseIf(!body && 'The attached file is no longer on this device. Edit the entry to attach it again.');
      await mediaStore.put({ path, size, body }, { signal, upcoming: [...underWay.values(), ...waiting()] });
    } catch (error) {
      if (error instanceof Refusal) {
        await confirmStillActive(parts);
        return reviseCarrier(path, () => ({ failure: { reason: error.message } }));
      }
      if (error instanceof ServerFault) await reviseCarrier(path, afterServerFault);
      throw error;
    }
    setbacks.delete(path);
    return reviseCarrier(path, ({ files }) => ({
      files: files.map((file) => (file.path === path ? { ...file, uploaded: true } : file)),
    }));
  }

  function rest(path) {
    const setback = setbacks.get(path) ?? { count: 0, rest: createTimer() };
    setback.rest.start(delayAfter(++setback.count), wake);
    setbacks.set(path, setback);
    // Either the file broke off or the link is gone; a check-in tells which.
    link.check({ routine: true });
  }

  function start(file) {
    const abort = new AbortController();
    underWay.set(file.path, { ...file, abort });
    upload(file, abort.signal)
      .catch(() => abort.signal.aborted || rest(file.path))
      .finally(() => {
        abort.abort();
        underWay.delete(file.path);
        wake();
      });
  }

  function wake() {
    for (const file of link.isOnline() ? waiting() : []) {
      if (underWay.size >= LANES) return;
      if (!isLarge(file) || ![...underWay.values()].some(isLarge)) start(file);
    }
  }

  const endRests = () => setbacks.forEach((setback) => setback.rest.stop());

  return {
    wake,
    hurry() {
      endRests();
      wake();
    },
    stop() {
      endRests();
      underWay.forEach(({ abort }) => abort.abort());
    },
  };
}
