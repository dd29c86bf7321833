import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Refusal } from '../../refusal.js';
import { nameKey } from '../../search.js';
import { IMPORTED } from '../../tables/finance.js';
import { wordsOf } from '../headings.js';

/** The same for the same content, whoever imports it and however the file was saved. */
export const idFor = (...content) =>
  IMPORTED + bytesToHex(sha256(utf8ToBytes(content.join('\n')))).slice(0, 20);

/** Two devices give one name the same id, unless a category that has since been renamed has it. */
export function newCategoryId(name, existing) {
  const id = idFor(nameKey(name));
  return existing.some((category) => category.id === id) ? newCategoryId(id, existing) : id;
}

/** Gives what `read(row)` makes of each row as `good`, and each row that it refuses as `bad: [{ number, reason }]`. */
export function readRows(rows, read) {
  const [good, bad] = [[], []];
  for (const row of rows) {
    try {
      good.push(read(row));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      bad.push({ number: row.number, reason: error.message });
    }
  }
  return { good, bad };
}

/** Gives each role the first free column whose heading it knows. `roles` are `[role, pattern, suits?]`, the surest first. */
export function columnsByHeading(columns, roles) {
  const chosen = {};
  for (const [role, pattern, suits = () => true] of roles) {
    const found = columns.find(
      (each) => !Object.values(chosen).includes(each.index) && pattern.test(each.words) && suits(each),
    );
    if (found) chosen[role] ??= found.index;
  }
  return chosen;
}

export const headingAmong = (roles) => (cell, isFigure) => {
  const words = !isFigure && cell.length < 60 && wordsOf(cell);
  return Boolean(words) && roles.some(([, pattern]) => pattern.test(words));
};
