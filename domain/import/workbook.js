import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { Refusal, refuseIf } from '../refusal.js';
import { partedAgain } from './delimited.js';
import { DAMAGED, MOST_COLUMNS, MOST_ROWS, MOST_TITLES, TOO_LONG, TOO_WIDE } from './limits.js';

const MOST_UNPACKED = 100 * 1024 * 1024;
const MOST_PARTS = 1000;
const STEP = 16_384;
const UNREASONABLE = 'This workbook unpacks to far more than a table needs. Save the sheet as CSV.';

function joined(chunks) {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

/** A little at a time, since the sizes that an archive states may be false. */
function unpack(bytes) {
  const parts = new Map();
  let size = 0;
  const archive = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP) {
    archive.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length);
    refuseIf((size > MOST_UNPACKED || parts.size > MOST_PARTS) && UNREASONABLE);
  }
  return [...parts].map(([name, chunks]) => [name, joined(chunks)]);
}

const columnNumber = (letters) => [...letters].reduce((sum, each) => sum * 26 + parseInt(each, 36) - 9, 0);

/** The library fills every cell up to the furthest one, so a small file could take all the memory. */
function checkExtent(sheet) {
  for (const [, tag, column, row, rest] of strFromU8(sheet).matchAll(
    /<(?:\w+:)?(c|row)\s[^<>]{0,300}?\br=["']([A-Z]{0,20})([^"'<>]{0,40})["']([^<>]{0,300})>/g,
  )) {
    const isFilled = tag === 'c' && !rest.endsWith('/');
    refuseIf(!(Number(row) <= (isFilled ? MOST_ROWS + MOST_TITLES : 2 ** 20)) && TOO_LONG);
    refuseIf(isFilled && columnNumber(column) > MOST_COLUMNS && TOO_WIDE);
  }
}

function textOf(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#';
  // Three decimals would look like thousands.
  if (typeof value === 'number') return String(Number(value.toFixed(8))).replace(/\.\d{3}$/, '$&0');
  return String(value ?? '').trim();
}

export async function readWorkbook(bytes) {
  try {
    const parts = unpack(bytes);
    refuseIf(
      !parts.some(([name]) => name.startsWith('xl/')) &&
        'This is not an XLSX workbook. Save it as one, or as CSV.',
    );
    for (const [, content] of parts) checkExtent(content);
    const sheets = await readSheets(zipSync(Object.fromEntries(parts), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: partedAgain(
        data
          .map((values, index) => ({ number: index + 1, cells: values.map(textOf) }))
          .filter(({ cells }) => cells.some(Boolean)),
      ),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(DAMAGED);
  }
}
