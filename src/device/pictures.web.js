import { decodePicture } from './decoders.web';

const LEAST_LEGIBLE_JPEG = 0.3;

let libwebp;

async function loadLibwebp() {
  const { default: encode, init } = await import('@jsquash/webp/encode');
  await init(null, { locateFile: (name) => `/vendor/webp/${name}` });
  return encode;
}

const asJpeg = ({ canvas }, quality) => canvas.convertToBlob({ type: 'image/jpeg', quality });

async function asWebp(context, quality) {
  const { canvas } = context;
  const blob = !libwebp && (await canvas.convertToBlob({ type: 'image/webp', quality }));
  if (blob.type === 'image/webp') return blob;
  // Safari's canvas cannot. If the app's own encoder has not reached it yet, a larger photo is better than none.
  libwebp ??= await loadLibwebp().catch(() => undefined);
  if (!libwebp) return asJpeg(context, Math.max(quality, LEAST_LEGIBLE_JPEG));
  const pixels = context.getImageData(0, 0, canvas.width, canvas.height);
  return new Blob([await libwebp(pixels, { quality: quality * 100 })], { type: 'image/webp' });
}

const ENCODERS = { jpg: asJpeg, webp: asWebp };

/**
 * Opens a picture as its camera held it, and then `turns` quarter turns clockwise, to be encoded as `jpg` or `webp` at
 * any size. That drops the GPS tag.
 */
export async function openPicture(uri, turns = 0) {
  const picture = await decodePicture(await (await fetch(uri)).blob());
  const turned = ({ width, height }) => (turns % 2 ? { width: height, height: width } : { width, height });
  return {
    ...turned(picture),
    async encode({ width, height }, type, quality) {
      const context = new OffscreenCanvas(width, height).getContext('2d');
      // Without paper beneath, dark print on a clear ground would be lost.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.translate(width / 2, height / 2);
      context.rotate((turns * Math.PI) / 2);
      const drawn = turned({ width, height });
      context.drawImage(picture, -drawn.width / 2, -drawn.height / 2, drawn.width, drawn.height);
      const blob = await ENCODERS[type](context, quality);
      const encoded = URL.createObjectURL(blob);
      return { uri: encoded, size: blob.size, discard: () => URL.revokeObjectURL(encoded) };
    },
    close: () => picture.close(),
  };
}
