import { PDF_LOCKED } from '@/domain/files';
import { Refusal } from '@/domain/refusal';
import { layOutRows } from '@/domain/scan/rows';
import { bytesAt } from './bytes';

const FOLDER = '/vendor/pdf/';
// About 200 dots to the inch on A4.
const WIDTH_TO_READ = 1700;

/** Gives pdf.js's own document. The maps for Chinese, Japanese and Korean fonts are fetched as a PDF needs them. */
export async function loadPdf(uri, password) {
  const pdfjs = await import(/* @metro-ignore */ `${FOLDER}pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}pdf.worker.min.mjs`;
  const loading = pdfjs.getDocument({
    data: await bytesAt(uri),
    password,
    isEvalSupported: false,
    standardFontDataUrl: `${FOLDER}standard_fonts/`,
    cMapUrl: `${FOLDER}cmaps/`,
  });
  return loading.promise.catch((error) => {
    loading.destroy();
    throw new Refusal(error.name === 'PasswordException' ? PDF_LOCKED : 'This PDF could not be opened.');
  });
}

export async function drawPage(pdf, number, width, intent = 'display') {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), { width, height: viewport.height });
  await page.render({ canvasContext: canvas.getContext('2d'), viewport, intent }).promise;
  return canvas;
}

async function textOn(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return layOutRows(
    items
      .filter(({ str }) => str.trim())
      .map(({ str: text, transform, width, height }) => {
        const [left, baseline] = viewport.convertToViewportPoint(transform[4], transform[5]);
        return { text, frame: { left, top: baseline - height, width, height } };
      }),
  );
}

/** Opens a PDF for reading. Its pages count from 1. */
export async function openPdf(uri, password) {
  const pdf = await loadPdf(uri, password);
  return {
    pageCount: pdf.numPages,
    textOf: async (number) => textOn(await pdf.getPage(number)),
    // Drawing for display would stop while the tab is hidden.
    pictureOf: async (number) =>
      (await drawPage(pdf, number, WIDTH_TO_READ, 'print')).toDataURL('image/jpeg'),
    hasPictures: true,
    close: () => pdf.destroy(),
  };
}
