import { getDocumentAsync } from 'expo-document-picker';
import { sizeRefusal } from '@/domain/files';
import { Refusal, refuseIf } from '@/domain/refusal';
import { shrinkPhoto } from './shrink';

/** A PDF as it is, or a picture shrunk like a photo. Nothing if the user backs out. */
export async function pickDocument({ maxSide, onChosen } = {}) {
  const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], base64: false });
  if (!assets?.length) return undefined;
  onChosen?.();
  const [{ uri, name, size, mimeType }] = assets;
  if (mimeType?.startsWith('image/')) return { ...(await shrinkPhoto(uri, maxSide)), name };
  if (mimeType !== 'application/pdf' && !/\.pdf$/i.test(name)) throw new Refusal('Choose a photo or a PDF.');
  refuseIf(sizeRefusal(size));
  return { uri, type: 'pdf', size, name };
}
