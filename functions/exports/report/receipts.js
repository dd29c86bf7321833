// Receipts go two to a landscape page. pdfmake draws the photos and every caption, and leaves a place for each page of
// a PDF, which pdf-lib then fills.
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { formatDate } from '../../../domain/dates.js';
import { typeOfBytes } from '../../../domain/files.js';
import { entryTitle } from '../../../domain/finance/entries.js';
import { formatMoney } from '../../../domain/money.js';
import { MARGIN } from '../../pdf/document.js';
import { asPdfImage } from '../pictures.js';
import { INK } from './parts.js';

const PAGE_HEIGHT = 595;
const PLACE = { width: 371, height: 480, top: 62, step: 391 };
const LONGEST_TITLE = 44;

const leftOf = (index) => MARGIN + (index % 2) * PLACE.step;

async function pagesIn(bytes) {
  if (typeOfBytes(bytes) !== 'pdf') return [{ image: await asPdfImage(bytes) }];
  // Many invoices are encrypted only against changes, and open with no password.
  const source = await PDFDocument.load(bytes, { password: '' });
  const pages = source.getPages().filter(({ node }) => node.Contents());
  // A page that cannot be embedded has to fail here, and not take the whole report with it.
  const trial = await PDFDocument.create();
  await Promise.all((await trial.embedPages(pages)).map((page) => page.embed()));
  return pages.map((pdfPage) => ({ pdfPage }));
}

/** What a stored file gives to print: `[{ image }]`, `[{ pdfPage }, …]`, or `[{ fault }]`. */
export const printablesOf = async (bytes) =>
  bytes
    ? pagesIn(bytes).catch(() => [
        { fault: 'This file has a password, or is damaged. Open it in Middlewatch.' },
      ])
    : [{ fault: 'This file is missing from the fleet’s store.' }];

/** Each of the `printables` also has its `entry` and that one's `number`. */
export const receiptPages = (printables, nameOf) =>
  printables.flatMap(({ entry, number, image, fault }, index) => {
    const title = [...entryTitle(entry, nameOf)].slice(0, LONGEST_TITLE).join('');
    const caption = [
      `No. ${number}`,
      formatDate(entry.date, 'D MMM'),
      formatMoney(entry.cents, entry.currency),
      title,
    ].join(' · ');
    const at = (y) => ({ absolutePosition: { x: leftOf(index), y } });
    return [
      index % 2 === 0 && { text: ' ', pageBreak: 'before', pageOrientation: 'landscape' },
      { text: caption, bold: true, color: INK.navy, ...at(MARGIN) },
      image && { image, fit: [PLACE.width, PLACE.height], ...at(PLACE.top) },
      fault && { text: fault, color: INK.red, ...at(PLACE.top) },
    ].filter(Boolean);
  });

/** Draws the PDFs' pages into their places, which are the last in the report. */
export async function withPdfReceipts(bytes, printables) {
  if (!printables.some(({ pdfPage }) => pdfPage)) return bytes;
  const report = await PDFDocument.load(bytes, { updateMetadata: false });
  const pages = report.getPages().slice(-Math.ceil(printables.length / 2));
  for (const [index, { pdfPage }] of printables.entries()) {
    if (!pdfPage) continue;
    const embedded = await report.embedPage(pdfPage);
    // A scanner often stores a page on its side, with a note to turn it.
    const turns = (pdfPage.getRotation().angle / 90) & 3;
    const [across, down] = turns % 2 ? [embedded.height, embedded.width] : [embedded.width, embedded.height];
    const scale = Math.min(PLACE.width / across, PLACE.height / down);
    pages[Math.floor(index / 2)].drawPage(embedded, {
      x: leftOf(index) + (turns >= 2 ? across * scale : 0),
      y: PAGE_HEIGHT - PLACE.top - (turns === 1 || turns === 2 ? 0 : down * scale),
      xScale: scale,
      yScale: scale,
      rotate: degrees(-90 * turns),
    });
  }
  return report.save();
}
