import { refuseIf } from '@/domain/refusal';
import { readFile } from '@/src/device/reading';
import { shrinkPhoto } from '@/src/device/shrink';
import { fetchRecogniserIfFast, hasRecogniser } from '@/src/device/textRecognition';
import { isSavingAirtime } from '@/src/offline/airtime';
import { storedPile } from './pileStore';

const NEEDS_RECOGNISER = 'To read photos, this browser has to fetch 7 MB once. That waits for a good link.';

// By path: the picture that a page was made from, with its turns, and a reading that is under way.
const sources = new Map();
const readings = new Map();

/** The pages of an entry that is being filled in. Each action takes the entry's `id`, which a page's path names. */
export function pageActions(runtime) {
  const inPile = (path) => storedPile(runtime.locals).find(({ page }) => page === path);

  /** Reading and turning start from the sharpest picture that the device still has. */
  const sourceOf = async (path) =>
    sources.get(path) ?? { uri: await runtime.openFile(inPile(path)?.original ?? path), turns: 0 };

  async function attachPage(id, file) {
    const path = await runtime.attach('expenses', id, file);
    if (file.originalUri) sources.set(path, { uri: file.originalUri, turns: file.turns });
    return path;
  }

  /** Gives the path of a new page, turned clockwise. */
  async function turnPage(id, path, quarters = 1) {
    const { uri, turns } = await sourceOf(path);
    return attachPage(id, await shrinkPhoto(uri, { turns: (turns + quarters) % 4 }));
  }

  const bringRecogniser = async () =>
    (await hasRecogniser()) || (!isSavingAirtime(runtime.locals) && fetchRecogniserIfFast());

  async function read(id, path, { password, atAnyCost }) {
    const [source, type] = [await sourceOf(path), await runtime.fileTypeOf(path)];
    const beforeRecognising = async () =>
      refuseIf(!atAnyCost && !(await bringRecogniser()) && NEEDS_RECOGNISER);
    const { text, turns } = await readFile({ uri: source.uri, type, password }, { beforeRecognising });
    // A turn by hand stands.
    return { text, path: turns && !source.turns ? await turnPage(id, path, turns) : path };
  }

  return {
    attachPage,
    turnPage,
    bringRecogniser,

    /** Gives a page's `text`, and the `path` of the page set upright. The pile and its open form share one reading. */
    async readPage(id, path, options = {}) {
      const known = inPile(path)?.read;
      if (!known && !readings.has(path))
        readings.set(
          path,
          read(id, path, options).finally(() => readings.delete(path)),
        );
      return known ?? readings.get(path);
    },

    /** Gives the path of a copy that belongs to this entry. */
    async copyPage(id, path) {
      const { uri: originalUri, turns } = await sourceOf(path);
      const file = { uri: await runtime.openFile(path), type: await runtime.fileTypeOf(path) };
      return attachPage(id, { ...file, originalUri, turns });
    },
  };
}
