import { DAY } from './dates.js';
import { locked } from './refusal.js';

const MAX_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_MEGABYTES * 2 ** 20;

/** How long the server keeps a file that nothing points at. A device sends its file again well before that. */
export const UNUSED_FILE_LIFE = 90 * DAY;

export const sizeRefusal = (bytes) =>
  (bytes < 1 && 'This file is empty.') ||
  (bytes > MAX_FILE_BYTES && `This file is larger than ${MAX_MEGABYTES} MB.`);

/**
 * Every type of file, by its usual ending. `starts` tells it by its first bytes.
 * A path ends in its `pathEnding`: `jpg` for any photo and `pdf` for the rest, since version 1.0 fails on an ending
 * that it lacks. Word and Excel files share their first bytes; `officeTypeOf` tells them apart.
 */
export const FILE_TYPES = {
  jpg: { mimeType: 'image/jpeg', pathEnding: 'jpg', starts: /^\xFF\xD8\xFF/ },
  webp: { mimeType: 'image/webp', pathEnding: 'jpg', starts: /^RIFF[^]{4}WEBP/ },
  pdf: { mimeType: 'application/pdf', pathEnding: 'pdf', starts: /%PDF-/ },
  office: {
    mimeType: 'application/octet-stream',
    pathEnding: 'pdf',
    starts: /^(PK\x03\x04|\xD0\xCF\x11\xE0)/,
  },
};
export const START_BYTES = 256;

export const PDF_LOCKED = locked('This PDF needs its password.');

const PATH_ENDINGS = Object.values(FILE_TYPES).map(({ pathEnding }) => pathEnding);
const FILE_PATH = new RegExp(`^([A-Za-z]+)/([\\w-]{1,160})/([0-9a-f-]{36}\\.(${PATH_ENDINGS.join('|')}))$`);

/** A path names its record, so that whoever may read the record may read the file. */
export const filePath = (table, recordId, fileId, type) => `${table}/${recordId}/${fileId}.${type}`;

export function parseFilePath(path) {
  const [, table, recordId, name, type] = FILE_PATH.exec(path) ?? [];
  return table && { table, recordId, name, type };
}

/** The type under which the bucket keeps a file. */
export const contentTypeOf = (path) => FILE_TYPES[parseFilePath(path).type].mimeType;

export const startOf = (bytes) => String.fromCharCode(...bytes.subarray(0, START_BYTES));

/** The key in FILE_TYPES of a file with these bytes, if it has one. */
export const typeOfBytes = (bytes) =>
  Object.keys(FILE_TYPES).find((type) => FILE_TYPES[type].starts.test(startOf(bytes)));

/** A stored file's type. Its path decides only if its bytes are of no known type. */
export const fileTypeOf = (path, bytes) => typeOfBytes(bytes) ?? parseFilePath(path).type;

/** What to call a file of which only the path is known. A document's `.pdf` may hold a Word or Excel file. */
export const nounOfFile = (path) =>
  (path.endsWith('.jpg') && 'photo') || (path.startsWith('documents/') ? 'file' : 'PDF');

export const formatBytes = (bytes) =>
  bytes < 999_500 ? `${Math.max(1, Math.round(bytes / 1000))} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
