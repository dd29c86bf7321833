import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import chardet from 'chardet';
import { Refusal, refuseIf } from '../refusal.js';
import { splitRows } from './delimited.js';
import { MOST_BYTES, TOO_LARGE } from './limits.js';
import { readMarkup } from './markup.js';
import { readWorkbook } from './workbook.js';

const NOT_A_TABLE = 'This kind of file cannot be read. Use CSV or XLSX, or for a statement OFX or CAMT.053.';
const OLD_WORKBOOK = 'This workbook is in Excel’s old format, or has a password. Save it as XLSX or CSV.';
const SAMPLE = 32_000;

const startsWith = (bytes, ...first) => first.every((byte, index) => bytes[index] === byte);

function decode(bytes) {
  // The detector is slow, and learns nothing from a long start in plain ASCII.
  const telling = Math.max(
    0,
    bytes.findIndex((byte) => byte > 127),
  );
  const sample = bytes.subarray(Math.max(0, telling - SAMPLE), telling + SAMPLE);
  try {
    return new TextDecoder(chardet.detect(sample)).decode(bytes);
  } catch {
    throw new Refusal(NOT_A_TABLE);
  }
}

/**
 * Gives a table's `{ sheets: [{ name, rows }] }`, where a row is `{ number, cells }` and has some text in it, or the
 * `{ markup }` of OFX or CAMT. Only its bytes say what a file is.
 */
export async function openFile(content) {
  refuseIf(content.byteLength > MOST_BYTES && TOO_LARGE);
  const bytes = new Uint8Array(content);
  if (startsWith(bytes, 0x50, 0x4b, 3, 4)) return { sheets: await readWorkbook(bytes) };
  refuseIf(startsWith(bytes, 0xd0, 0xcf, 0x11) && OLD_WORKBOOK);
  const text = decode(bytes);
  const start = text.slice(0, 5000);
  if (/<(OFX[\s>]|(\w+:)?BkToCstmr)/i.test(start)) return { markup: readMarkup(text) };
  refuseIf((/^\s*(%PDF|<[?!a-z]|[{[]\s*["{])/i.test(start) || start.includes('\0')) && NOT_A_TABLE);
  return { sheets: [{ name: '', rows: splitRows(text) }] };
}
