import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { kindOfFile, pictureTypeOf } from '@/domain/fileKinds';
import { MAX_FILE_BYTES, sizeRefusal } from '@/domain/files';
import { refuseIf } from '@/domain/refusal';
import { bytesAt } from './bytes';
import { shrinkPhoto } from './shrink';

// A picture may be larger than a file that is kept, since it is shrunk.
const MOST_BYTES_OPENED = 4 * MAX_FILE_BYTES;

/** Gives picks, as `[{ uri, name, size }]`. Any file can be picked, since only its bytes say what it is. */
export async function pickDocuments({ several }) {
  const { assets } = await getDocumentAsync({ multiple: Boolean(several), base64: false });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size }));
}

/** A pick's kind: `picture`, `pdf` or `office`. It refuses one that is not `allowed`, or is too large to keep. */
export async function kindOfPick({ uri, size, isPhoto }, allowed) {
  if (isPhoto) return 'picture';
  refuseIf(size > MOST_BYTES_OPENED && sizeRefusal(size));
  const bytes = await bytesAt(uri);
  refuseIf(!pictureTypeOf(bytes) && sizeRefusal(bytes.length));
  return kindOfFile(bytes, allowed);
}

/** Makes of a pick the file to keep, as `{ uri, type, name }`. A picture is shrunk, and has its `originalUri` too. */
export async function prepareFile(pick, { maxSide, ...allowed }) {
  const { uri, name } = pick;
  const type = await kindOfPick(pick, allowed);
  return type === 'picture' ? { ...(await shrinkPhoto(uri, { maxSide })), name } : { uri, type, name };
}

/** The same for two files only if their bytes are. */
export async function fingerprintOf({ uri }) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await bytesAt(uri)), 0, 12);
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
