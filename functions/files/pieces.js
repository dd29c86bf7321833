import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { contentTypeOf, UNUSED_FILE_LIFE } from '../../domain/files.js';
import { gapsBetween } from '../../domain/pieces.js';
import { privateDoc } from '../common/admin.js';
import { deleteFile, readFile, writeFile } from './bucket.js';

// S3 joins no parts under 5 MB, so each piece is an object of its own, and a private note lists them.

export const PIECES = 'pieces/';
const AT_ONCE = 20;

const nameOf = (piece) => piece.join('-');

const forEach = (pieces, work) => pMap(pieces, work, { concurrency: AT_ONCE });

/** What the server has of a file that the caller sends in pieces. */
export async function openUpload({ path, size }, { user: { id: userId, orgId }, now }) {
  const note = privateDoc('uploads', userId, path, size);
  const placeOf = (piece) => `${PIECES}${note.id}/${nameOf(piece)}`;
  const readNote = async () =>
    ((await note.get()).get('pieces') ?? []).map((name) => name.split('-').map(Number));
  let pieces = await readNote();

  async function changeNote(change) {
    await note.set({ pieces: change, expiresAt: new Date(now + UNUSED_FILE_LIFE) }, { merge: true });
    pieces = await readNote();
  }

  /** False if some pieces have been tidied away, which are then missing again. */
  async function join() {
    const whole = Buffer.alloc(size);
    const lost = [];
    await forEach(pieces, async (piece) => {
      const bytes = await readFile(orgId, placeOf(piece));
      if (bytes) whole.set(bytes, piece[0]);
      else lost.push(nameOf(piece));
    });
    if (lost.length) return changeNote(FieldValue.arrayRemove(...lost)).then(() => false);
    await writeFile(orgId, path, whole, contentTypeOf(path));
    await note.delete();
    await forEach(pieces, (piece) => deleteFile(orgId, placeOf(piece)));
    return true;
  }

  return {
    hasBegun: pieces.length > 0,

    /** Keeps those of the bytes that it lacks. */
    async add(start, bytes) {
      const news = gapsBetween(pieces, size)
        .map(([from, to]) => [Math.max(from, start), Math.min(to, start + bytes.length)])
        .filter(([from, to]) => from < to);
      await forEach(news, ([from, to]) =>
        writeFile(orgId, placeOf([from, to]), bytes.subarray(from - start, to - start)),
      );
      if (news.length) await changeNote(FieldValue.arrayUnion(...news.map(nameOf)));
    },

    /** Joins the pieces if all are there. Gives `{ stored: true }`, or the gaps that are `missing`. */
    async finish() {
      const stored = !gapsBetween(pieces, size).length && (await join());
      return stored ? { stored } : { missing: gapsBetween(pieces, size) };
    },
  };
}
