import { NoAnswer } from '@/domain/faults';
import { localName } from '@/src/offline/waitingFiles';

/** Gives a file's address on the device, downloading it the first time. */
export function createFileOpener({ fileStore, mediaStore }) {
  const opening = new Map();

  async function open(path) {
    const name = localName(path);
    if (!(await fileStore.size(name))) {
      await fileStore.download(name, await mediaStore.url(path)).catch((cause) => {
        throw new NoAnswer({ cause });
      });
    }
    return fileStore.uri(name);
  }

  return (path) => {
    if (!opening.has(path))
      opening.set(
        path,
        open(path).finally(() => opening.delete(path)),
      );
    return opening.get(path);
  };
}
