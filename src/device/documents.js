import { getDocumentAsync } from 'expo-document-picker';
import { MAX_FILE_BYTES, formatBytes } from '@/domain/files';
import { shrinkPhoto } from './shrink';

/** A PDF as it is, or a picture shrunk like a photo. Nothing if the user backs out. */
export async function pickDocument({ maxSide, onChosen } = {}) {
  const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], base64: false });
  if (!assets?.length) return undefined;
  onChosen?.();
  const [{ uri, name, size, mimeType }] = assets;
  if (size === 0) throw new Error('That file is empty.');
  if (mimeType?.startsWith('image/')) return { ...(await shrinkPhoto(uri, maxSide)), name };
  if (mimeType !== 'application/pdf' && !/\.pdf$/i.test(name)) throw new Error('Choose a photo or a PDF.');
  if (size > MAX_FILE_BYTES) throw new Error(`That file is ${formatBytes(size)}. The limit is 25 MB.`);
  return { uri, type: 'pdf', size, name };
}
