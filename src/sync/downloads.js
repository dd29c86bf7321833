import { Intercepted, NoAnswer } from '@/domain/faults';
import { FILE_TYPES, fileTypeOf, START_BYTES } from '@/domain/files';
import { gone, refuseIf } from '@/domain/refusal';
import { openPartialFile } from '@/src/offline/partialFile';
import { localName } from '@/src/offline/waitingFiles';
import { PROBE_DELAYS } from './link';

const NO_ACCESS = gone('This file is not available.');
const DAMAGED = gone('The fleet’s copy of this file is damaged. Ask whoever added it to attach it again.');

const isWebPage = (bytes) =>
  /^(\xEF\xBB\xBF)?\s*</.test(String.fromCharCode(...bytes.subarray(0, START_BYTES)));

const pause = (delay) => new Promise((resolve) => setTimeout(resolve, delay));

/** Nothing more is stored of a download that is dropped. */
const drop = (job) => Object.assign(job, { dropped: true }).abort.abort();

/** Brings files from the fleet onto the device, each byte once. `onStored` hears of each file that arrives. */
export function createDownloads({ remote, files, fileStore, mediaStore }, onStored) {
  const underWay = new Map();
  const startOf = (path) => fileStore.read(localName(path), 0, START_BYTES);

  /** Version 1.0 may have stored a network's login page in a file's place. */
  async function isHere(path) {
    const start = await startOf(path);
    return Boolean(start?.length) && !(isWebPage(start) && files.isOnRecord(path));
  }

  async function fetchRest(job) {
    const { path, partial, abort } = job;
    const address = await mediaStore.url(path, abort.signal);
    job.size = address.size;
    async function onChunk(chunk) {
      partial.add(chunk);
      if (partial.unstored() >= remote.meter.down.size() && partial.length() < job.size)
        await partial.store();
    }
    await mediaStore.get(address, { from: partial.length(), signal: abort.signal, onChunk });
  }

  /** Once bytes are coming, it rides out the link's short drops. */
  async function fetchAll(job, delays = []) {
    const { partial, abort } = job;
    const before = partial.length();
    try {
      await fetchRest(job);
    } catch (error) {
      if (!(error instanceof NoAnswer) || error instanceof Intercepted) throw error;
      if (!job.dropped) await partial.store();
      const [delay, ...later] = partial.length() > before ? PROBE_DELAYS : delays;
      if (!delay || abort.signal.aborted) throw error;
      await pause(delay).then(() => fetchAll(job, later));
    }
  }

  async function download(job) {
    const { path } = job;
    if (await isHere(path)) return;
    const partial = (job.partial = await openPartialFile(fileStore, localName(path)));
    await fetchAll(job);
    const bytes = partial.bytes();
    if (isWebPage(bytes)) await partial.discard().then(() => refuseIf(DAMAGED));
    await partial.finish(bytes, FILE_TYPES[fileTypeOf(path, bytes)].mimeType);
    // Access, or the session, may have ended meanwhile, and the sweep that followed did not find this file.
    const unwanted = job.dropped || !files.isOnRecord(path);
    if (unwanted) await fileStore.remove(localName(path));
    refuseIf(unwanted && NO_ACCESS);
    onStored(path);
  }

  function jobFor(path) {
    if (!underWay.has(path)) {
      const job = { path, abort: new AbortController() };
      job.done = download(job).finally(() => underWay.delete(path));
      underWay.set(path, job);
    }
    return underWay.get(path);
  }

  return {
    isHere,
    fetch: (path) => jobFor(path).done.then(() => true),
    /** Gives the file's address on the device. */
    async open(path) {
      await Object.assign(jobFor(path), { opened: true }).done;
      return fileStore.uri(localName(path));
    },
    /** The key in FILE_TYPES of a file that is on the device. */
    typeOf: async (path) => fileTypeOf(path, await startOf(path)),
    bytesLeft: () =>
      [...underWay.values()].reduce(
        (sum, { size, partial }) => sum + (size ? size - partial.length() : 0),
        0,
      ),
    /** Stops a download for now, unless someone is waiting to see the file. */
    breakOff(path) {
      const job = underWay.get(path);
      if (!job?.opened) job?.abort.abort();
    },
    /** Gives up the downloads whose records have gone. */
    dropUnwanted: () => underWay.forEach((job) => job.partial && !files.isOnRecord(job.path) && drop(job)),
    stop: () => underWay.forEach(drop),
  };
}
