import { Refusal } from '@/domain/refusal';
import { openPicture } from './pictures';

const MOST_PIXELS = 1_600_000;
const BYTES = { slip: 40_000, page: 100_000, most: 150_000 };
// Each quality, with about how large it makes a photo beside the first.
const QUALITIES = [
  [0.5, 1],
  [0.3, 0.76],
  [0.15, 0.6],
  [0.05, 0.45],
];
// At the first quality, only a full page of small print is larger than this.
const FULL_PAGE = 120_000;
const COPY_QUALITY = 0.9;

/** The best quality that is small enough, or else the lowest. Those that cannot be are not tried. */
async function encodeSmall(picture, dimensions) {
  const [[best], ...lower] = QUALITIES;
  let encoded = await picture.encode(dimensions, 'webp', best);
  const { size } = encoded;
  const aim = size > FULL_PAGE ? BYTES.page : BYTES.slip;
  for (const [quality] of [...lower.slice(0, -1).filter(([, share]) => size * share <= aim), lower.at(-1)]) {
    if (encoded.size <= aim) break;
    encoded.discard();
    encoded = await picture.encode(dimensions, 'webp', quality);
  }
  return encoded;
}

const open = (uri, turns) =>
  openPicture(uri, turns).catch((error) => {
    throw error instanceof Refusal
      ? error
      : new Refusal('That picture could not be read. Use a JPEG or PNG.');
  });

const scaleToFit = ({ width, height }, pixels) => Math.min(1, Math.sqrt(pixels / (width * height)));

const scaled = ({ width, height }, scale) => ({
  width: Math.ceil(width * scale),
  height: Math.ceil(height * scale),
});

/**
 * Makes a photo small enough for a satellite link. It limits the area, not the longer side, and gives up
 * quality before pixels, so that a long till roll keeps its small print.
 */
export async function shrinkPhoto(originalUri, { maxSide = Infinity, turns = 0 } = {}) {
  const picture = await open(originalUri, turns);
  let scale = Math.min(scaleToFit(picture, MOST_PIXELS), maxSide / Math.max(picture.width, picture.height));
  try {
    for (; ; scale *= 0.85) {
      const { uri, size, discard } = await encodeSmall(picture, scaled(picture, scale));
      if (size <= BYTES.most) return { uri, type: 'webp', size, originalUri, turns };
      discard();
    }
  } finally {
    picture.close();
  }
}

/** A JPEG of a picture, which any app can open, as `{ uri, discard }`. */
export async function jpegCopy(uri, { turns, mostPixels = Infinity } = {}) {
  const picture = await open(uri, turns);
  const dimensions = scaled(picture, scaleToFit(picture, mostPixels));
  return picture.encode(dimensions, 'jpg', COPY_QUALITY).finally(picture.close);
}
