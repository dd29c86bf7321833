import { StorageFault } from '@/domain/faults';

const MARK = '.from';

/** The name of the file that this is, or is a piece of. */
export const wholeName = (name) => name.split(MARK)[0];

function joined(chunks) {
  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let from = 0;
  for (const chunk of chunks) {
    whole.set(chunk, from);
    from += chunk.length;
  }
  return whole;
}

/** As much of a download as has arrived. It is stored in pieces, each named by where it starts. */
export async function openPartialFile(fileStore, name) {
  const pieces = new Map();
  let stored = 0;
  let fresh = [];
  let length = 0;

  const nextName = () => `${name}${MARK}${stored}`;
  const write = (...file) =>
    fileStore.write(...file).catch((cause) => {
      throw new StorageFault({ cause });
    });
  const discard = () => Promise.all([...pieces.keys()].map(fileStore.remove));

  function notePiece(bytes) {
    pieces.set(nextName(), bytes);
    stored += bytes.length;
    length = stored;
    fresh = [];
  }

  for (let bytes; (bytes = await fileStore.read(nextName()))?.length;) notePiece(bytes);

  return {
    length: () => length,
    unstored: () => length - stored,
    add(chunk) {
      fresh.push(chunk);
      length += chunk.length;
    },
    async store() {
      const [pieceName, bytes] = [nextName(), joined(fresh)];
      if (!bytes.length) return;
      notePiece(bytes);
      await write(pieceName, bytes);
    },
    bytes: () => joined([...pieces.values(), ...fresh]),
    /** Stores the whole file in the pieces' place. */
    finish: (bytes, type) => write(name, bytes, type).then(discard),
    discard,
  };
}
