import { countedCopy } from '../records.js';

/** `number` counts the account's lines with that date and amount. */
export const lineIdOf = ({ accountId, date, cents, number }) => `${accountId}_${date}_${cents}_${number}`;

export const dateOfLine = (lineId) => lineId.split('_').at(-3);

/** How the id of an entry or transfer starts that was made from a line. */
export const FROM_LINE = 'line_';

export const lineBehind = (recordId) =>
  recordId.startsWith(FROM_LINE) ? recordId.slice(FROM_LINE.length, recordId.lastIndexOf('_')) : undefined;

/**
 * The `id` for a record that is made from a line, and whether one `isMade` already. Two people who both log a line
 * thus make one record. `find(id)` gives a record of that table.
 */
export function recordFrom(line, find, number = 1) {
  const id = `${FROM_LINE}${line.id}_${number}`;
  if (!find(id)) return { id, isMade: false };
  const next = recordFrom(line, find, number + 1);
  return { ...next, isMade: next.isMade || Boolean(countedCopy(find(id))) };
}
