import { openPdf } from './pdf';
import { recogniseText } from './textRecognition';

// A scanned page may still have a few words of real text, such as the scanner's stamp.
const LEAST_TEXT = 40;
const hasFigures = (text) => /\d[.,]\d\d\b/.test(text);

async function readPdf({ uri, password }, recognise) {
  const pdf = await openPdf(uri, password);
  // A bill names its supplier at the start and its total at the end, or just before its terms.
  const numbers = [1, 2, pdf.pageCount - 1, pdf.pageCount].filter(
    (each) => each >= 1 && each <= pdf.pageCount,
  );
  const texts = [];
  try {
    for (const number of new Set(numbers)) {
      const text = await pdf.textOf(number);
      const isScanned = text.replace(/\s/g, '').length < LEAST_TEXT && !hasFigures(text);
      texts.push({ number, text, isScanned });
    }
    if (texts[0].isScanned && pdf.hasPictures) {
      for (const page of texts.filter(({ isScanned }) => isScanned))
        page.text = (await recognise(await pdf.pictureOf(page.number))).text;
    }
    return { text: texts.map(({ text }) => text).join('\n'), turns: 0 };
  } finally {
    pdf.close();
  }
}

/**
 * Reads a photo or PDF, `{ uri, type, password }`, on the device. Gives its `text`, and the quarter `turns` clockwise that
 * would set it upright. `beforeRecognising` is awaited if there is a picture to recognise, and may refuse.
 */
export function readFile(file, { onProgress, beforeRecognising } = {}) {
  async function recognise(uri) {
    await beforeRecognising?.();
    return recogniseText(uri, onProgress);
  }
  return file.type === 'pdf' ? readPdf(file, recognise) : recognise(file.uri);
}
