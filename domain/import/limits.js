export const MOST_BYTES = 20 * 1024 * 1024;
export const MOST_ROWS = 50_000;
export const MOST_COLUMNS = 200;
/** A table starts within this many rows of the top. */
export const MOST_TITLES = 100;

export const TOO_LARGE = 'This file is over 20 MB. Save it in parts, and import each.';
export const TOO_LONG = 'This file has over 50,000 rows. Save it in parts, and import each.';
export const TOO_WIDE = `This file has over ${MOST_COLUMNS} columns. Remove those that you do not need.`;
export const DAMAGED = 'This file is damaged or cut short. Download or save it again.';
