const FOLDER = '/vendor/ocr';
const NOT_LOADED = 'This browser needs a connection for its first scan.';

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
      return (await worker.recognize(uri, { rotateAuto: true })).data.text;
    } finally {
      worker.terminate();
    }
  }

  // Some failures to load reach only the error handler, and leave the library's promise hanging.
  return new Promise((resolve, reject) => {
    const fail = (cause) => reject(new Error(NOT_LOADED, { cause }));
    recognise(fail).then(resolve, fail);
  });
}
