import { pictureTypeOf } from '@/domain/fileKinds';
import { Refusal } from '@/domain/refusal';

const HEIF_SCRIPT = '/vendor/heif/libheif-bundle.mjs';

function explainAbsence() {
  throw new Refusal(
    'This browser needs a connection for its first picture of this kind. Connect, and reload.',
  );
}

async function decodeHeic(bytes) {
  const { default: start } = await import(/* @metro-ignore */ `${HEIF_SCRIPT}`).catch(explainAbsence);
  const { HeifDecoder } = await start();
  const [image] = new HeifDecoder().decode(bytes);
  return new Promise((resolve) =>
    image.display(new ImageData(image.get_width(), image.get_height()), resolve),
  );
}

async function decodeTiff({ buffer }) {
  const { default: tiff } = await import('utif2').catch(explainAbsence);
  const [page] = tiff.decode(buffer);
  tiff.decodeImage(buffer, page);
  return new ImageData(new Uint8ClampedArray(tiff.toRGBA8(page).buffer), page.width, page.height);
}

const DECODERS = { heic: decodeHeic, tiff: decodeTiff };

/** Gives an ImageBitmap. Only Safari opens HEIC and TIFF; other browsers fetch a decoder when they first meet one. */
export const decodePicture = (blob) =>
  createImageBitmap(blob).catch(async (error) => {
    const bytes = new Uint8Array(await blob.arrayBuffer());
    const decode = DECODERS[pictureTypeOf(bytes)];
    if (!decode) throw error;
    return createImageBitmap(await decode(bytes));
  });
