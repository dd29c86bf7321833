import { readFile } from 'node:fs/promises';

/** A picture of a sheet of paper with these lines on it, as a file that a file chooser takes. */
export async function photoOf(page, lines, { sideways } = {}) {
  const base64 = await page.evaluate(
    ([rows, isTurned]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 2000 });
      const pen = canvas.getContext('2d');
      pen.fillStyle = '#F4F1E8';
      pen.fillRect(0, 0, canvas.width, canvas.height);
      Object.assign(pen, { fillStyle: '#222222', font: '56px IBMPlexSans-Regular' });
      if (isTurned) pen.setTransform(0, 1, -1, 0, canvas.width, 0);
      rows.forEach((row, index) => pen.fillText(row, 120, 200 + index * 110));
      return canvas.toDataURL('image/png').split(',')[1];
    },
    [lines, sideways],
  );
  return { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

/** Presses a control that opens the file chooser, and answers it. */
export async function chooseFile(control, file) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(file);
}

/** So many files from these photos (files, or their paths) in turn. Each ends in its number, so no two are the same. */
export const distinctCopies = (photos, count) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const photo = photos[index % photos.length];
      const buffer = Buffer.concat([photo.buffer ?? (await readFile(photo)), Buffer.from(String(index))]);
      return { name: `receipt-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer };
    }),
  );

/** For a device that `keepsApp`. On a busy machine the app may take the link for slow, and ask before it fetches these. */
export async function keepRecogniser(page) {
  for (const file of ['worker.min.js', 'tesseract-core-simd-lstm.wasm.js', 'eng.traineddata.gz'])
    await page.evaluate(async (name) => void (await (await fetch(`/vendor/ocr/${name}`)).blob()), file);
}
