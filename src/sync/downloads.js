import { NoAnswer, StorageFault } from '@/domain/faults';
import { contentTypeOf } from '@/domain/files';
import { gone, refuseIf } from '@/domain/refusal';
import { localName } from '@/src/offline/waitingFiles';

const NO_ACCESS = gone('This file is not available.');
const DAMAGED = gone('The fleet’s copy of this file is damaged. Ask whoever added it to attach it again.');
const START_BYTES = 256;

const isWebPage = (bytes) =>
  /^(\xEF\xBB\xBF)?\s*</.test(String.fromCharCode(...bytes.subarray(0, START_BYTES)));

/** Brings files from the fleet onto the device, each once. `onStored` hears of each that arrives. */
export function createDownloads({ files, fileStore, mediaStore }, onStored) {
  const underWay = new Map();

  /** Version 1.0 may have stored a network's login page in a file's place. */
  async function isHere(path) {
    const start = await fileStore.readStart(localName(path), START_BYTES);
    return Boolean(start?.length) && !(isWebPage(start) && files.isOnRecord(path));
  }

  async function download(path, signal) {
    if (await isHere(path)) return;
    const name = localName(path);
    const bytes = await mediaStore.get(await mediaStore.url(path), signal);
    if (signal.aborted) throw new NoAnswer();
    refuseIf(isWebPage(bytes) && DAMAGED);
    await fileStore.write(name, bytes, contentTypeOf(path)).catch((cause) => {
      throw new StorageFault({ cause });
    });
    // Access, or the session, may have ended meanwhile, and the sweep that followed did not find this file.
    const unwanted = signal.aborted || !files.isOnRecord(path);
    if (unwanted) await fileStore.remove(name);
    refuseIf(unwanted && NO_ACCESS);
    onStored(path);
  }

  function jobFor(path) {
    if (!underWay.has(path)) {
      const abort = new AbortController();
      const done = download(path, abort.signal).finally(() => {
        abort.abort();
        underWay.delete(path);
      });
      underWay.set(path, { abort, done });
    }
    return underWay.get(path);
  }

  return {
    isHere,
    fetch: (path) => jobFor(path).done,
    /** Gives the file's address on the device. */
    async open(path) {
      await Object.assign(jobFor(path), { opened: true }).done;
      return fileStore.uri(localName(path));
    },
    /** Gives a download up, unless someone is waiting to see the file. */
    breakOff(path) {
      const job = underWay.get(path);
      if (!job?.opened) job?.abort.abort();
    },
    stop: () => underWay.forEach(({ abort }) => abort.abort()),
  };
}
