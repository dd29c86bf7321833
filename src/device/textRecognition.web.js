import pLimit from 'p-limit';
import { Refusal } from '@/domain/refusal';
import { jpegCopy } from './shrink';

const FOLDER = '/vendor/ocr';
const FILES = {
  worker: `${FOLDER}/worker.min.js`,
  core: `${FOLDER}/tesseract-core-simd-lstm.wasm.js`,
  language: `${FOLDER}/eng.traineddata.gz`,
};
const NOT_LOADED = 'This browser needs a connection for its first scan.';

// A link that brings the smallest of those files in this time brings them all in a minute or two.
const FAST_LINK_MS = 1200;
const SLOW_FOR_MS = 120_000;
const KEPT_IDLE_MS = 30_000;
const MOST_PIXELS = 4_000_000;
const CONFIDENT = 55;
const WORTH_KEEPING = 35;
const CLEARLY_BETTER = 8;

const inTurn = pLimit(1);
// One worker reads a whole pile, and is stopped once it is idle, since it holds over 100 MB.
const shared = {};

export async function hasRecogniser() {
  const kept = await Promise.all(Object.values(FILES).map((file) => caches.match(file)));
  return Boolean(shared.worker) || kept.every(Boolean);
}

/** Waits for the service worker, without which the files would be fetched and not kept. */
export const canKeepRecogniser = async () => Boolean(await navigator.serviceWorker?.ready);

const download = async (address, options) => (await fetch(address, options)).blob();

async function fetchFiles() {
  if (performance.now() < shared.slowUntil) return false;
  try {
    await download(`${FILES.worker}?speed`, { cache: 'no-store', signal: AbortSignal.timeout(FAST_LINK_MS) });
    return Boolean(
      await Promise.all(Object.values(FILES).map((file) => download(file, { priority: 'low' }))),
    );
  } catch (error) {
    // With no link at all, it is a TypeError.
    if (error instanceof DOMException) shared.slowUntil = performance.now() + SLOW_FOR_MS;
    return false;
  }
}

/** True once the files have come. The service worker keeps them. */
export const fetchRecogniserIfFast = () =>
  (shared.fetching ??= fetchFiles().finally(() => (shared.fetching = undefined)));

async function createWorker(errorHandler) {
  const tesseract = await import('tesseract.js');
  const worker = await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    workerPath: FILES.worker,
    corePath: FILES.core,
    langPath: FOLDER,
    workerBlobURL: false,
    // The service worker already keeps the files.
    cacheMethod: 'none',
    // Loading the recogniser fills the first third of the bar.
    logger: ({ status, progress }) =>
      shared.onProgress?.(status === 'recognizing text' ? (1 + 2 * progress) / 3 : 1 / 6),
    errorHandler,
  });
  await worker.setParameters({ debug_file: '/dev/null' });
  return worker;
}

// Some failures to load reach only the error handler, and leave the library's promise hanging.
const startWorker = () =>
  new Promise((resolve, reject) => {
    const fail = () => reject(new Refusal(NOT_LOADED));
    createWorker(fail).then(resolve, fail);
  });

function stopWorker() {
  shared.worker?.terminate();
  shared.worker = undefined;
}

// A till roll is often photographed on its side, which the recogniser does not notice by itself.
async function readUpright(worker, uri) {
  let best = { text: '', turns: 0, confidence: WORTH_KEEPING };
  for (const turns of [0, 1, 3, 2]) {
    const copy = await jpegCopy(uri, { turns, mostPixels: MOST_PIXELS });
    const { data } = await worker.recognize(copy.uri, { rotateAuto: true }).finally(copy.discard);
    if (data.confidence > best.confidence + (turns ? CLEARLY_BETTER : 0)) best = { ...data, turns };
    if (best.confidence >= CONFIDENT) break;
  }
  return { text: best.text, turns: best.turns };
}

/**
 * The `text` in a picture, one printed row to a line, and the quarter `turns` clockwise that would set it upright.
 * `onProgress` hears a share from 0 to 1.
 */
export const recogniseText = (uri, onProgress) =>
  inTurn(async () => {
    clearTimeout(shared.idle);
    shared.onProgress = onProgress;
    try {
      shared.worker ??= await startWorker();
      return await readUpright(shared.worker, uri);
    } finally {
      shared.idle = setTimeout(stopWorker, KEPT_IDLE_MS);
    }
  });
