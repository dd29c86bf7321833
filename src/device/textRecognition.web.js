import { Refusal } from '@/domain/refusal';

const FOLDER = '/vendor/ocr';
const NOT_LOADED = 'This browser needs a connection for its first scan.';

const CONFIDENT = 50;
const WORTH_KEEPING = 35;

// A till roll is often photographed on its side, which the recogniser does not notice by itself.
async function readUpright(worker, uri) {
  let best = { text: '', confidence: WORTH_KEEPING };
  for (const turn of [
    { rotateAuto: true },
    { rotateRadians: Math.PI / 2 },
    { rotateRadians: -Math.PI / 2 },
  ]) {
    const { data } = await worker.recognize(uri, turn);
    if (data.confidence > best.confidence) best = data;
    if (best.confidence >= CONFIDENT) break;
  }
  return best.text;
}

/** The text in a picture, one printed row to a line. `onProgress` hears a share from 0 to 1. */
export function recogniseText(uri, onProgress) {
  // Loading the recogniser fills the first third of the bar.
  const logger = ({ status, progress }) =>
    onProgress?.(status === 'recognizing text' ? (1 + 2 * progress) / 3 : 1 / 6);

  async function recognise(errorHandler) {
    const { createWorker, OEM } = await import('tesseract.js');
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${FOLDER}/worker.min.js`,
      corePath: `${FOLDER}/tesseract-core-simd-lstm.wasm.js`,
      langPath: FOLDER,
      workerBlobURL: false,
      // The service worker already keeps the files.
      cacheMethod: 'none',
      logger,
      errorHandler,
    });
    try {
      await worker.setParameters({ debug_file: '/dev/null' });
      return await readUpright(worker, uri);
    } finally {
      worker.terminate();
    }
  }

  // Some failures to load reach only the error handler, and leave the library's promise hanging.
  return new Promise((resolve, reject) => {
    const fail = (cause) => reject(new Refusal(NOT_LOADED, { cause }));
    recognise(fail).then(resolve, fail);
  });
}
