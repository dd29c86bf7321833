import { DAY } from './dates.js';

const MAX_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_MEGABYTES * 2 ** 20;

/** How long the server keeps a file that nothing points at. A device sends its file again well before that. */
export const UNUSED_FILE_LIFE = 90 * DAY;

export const sizeRefusal = (bytes) =>
  (bytes < 1 && 'This file is empty.') ||
  (bytes > MAX_FILE_BYTES && `This file is larger than ${MAX_MEGABYTES} MB.`);

const CONTENT_TYPES = { jpg: 'image/jpeg', pdf: 'application/pdf' };
const FILE_PATH = /^([A-Za-z]+)\/([\w-]{1,160})\/([0-9a-f-]{36}\.(jpg|pdf))$/;

/** A path names its record, so that whoever may read the record may read the file. */
export const filePath = (table, recordId, fileId, type) => `${table}/${recordId}/${fileId}.${type}`;

export function parseFilePath(path) {
  const [, table, recordId, name, type] = FILE_PATH.exec(path) ?? [];
  return table && { table, recordId, name, type };
}

export const contentTypeOf = (path) => CONTENT_TYPES[parseFilePath(path).type];

export const formatBytes = (bytes) =>
  bytes < 999_500 ? `${Math.max(1, Math.round(bytes / 1000))} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
