import { Refusal } from '@/domain/refusal';
import { openPicture } from './jpeg';

const AIM_BYTES = 100_000;
const MOST_BYTES = 150_000;
const MOST_PIXELS = 1_600_000;
const QUALITIES = [0.7, 0.5, 0.38, 0.28, 0.2];

/**
 * Makes a photo small enough for a satellite link. It limits the area, not the longer side, and gives up
 * quality before pixels, so that a long till roll keeps its small print.
 */
export async function shrinkPhoto(originalUri, maxSide = Infinity) {
  const picture = await openPicture(originalUri).catch(() => {
    throw new Refusal('That picture could not be read. Use a JPEG or PNG.');
  });
  const { width, height } = picture;
  let scale = Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)), maxSide / Math.max(width, height));
  try {
    for (; ; scale *= 0.85) {
      const dimensions = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
      for (const quality of QUALITIES) {
        const { uri, size, discard } = await picture.encode(dimensions, quality);
        if (size <= (quality === QUALITIES.at(-1) ? MOST_BYTES : AIM_BYTES))
          return { uri, type: 'jpg', size, originalUri };
        discard();
      }
    }
  } finally {
    picture.close();
  }
}
