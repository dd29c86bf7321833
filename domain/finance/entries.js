import { plainAmount } from '../money.js';
import { remembered } from '../remembered.js';
import { nameKey } from '../search.js';
import { sharesOf } from './split.js';

/** Who logged an entry, and who paid if it was from their own pocket. A correction leaves that as it was. */
export const authorOf = (entry) => entry.loggedBy ?? entry.createdBy;

/** The vessel that an entry was moved to may know its author by no other record. */
export const authorName = (entry, nameOf) => nameOf('users', authorOf(entry), entry.loggedByName);

/** The paths of an entry's pages, in order: its owner's, and then those that others added. */
export const pagesOf = ({ receiptPath, morePages = [], addedPages = [] }) =>
  [...new Set([receiptPath, ...morePages, ...addedPages])].filter(Boolean);

/** The entry with this id, or the correction that counts in its place. `find(id)` gives an entry. */
export function afterCorrections(id, find) {
  const entry = find(id);
  return entry?.replacedBy && find(entry.replacedBy) ? afterCorrections(entry.replacedBy, find) : entry;
}

/** Who was paid. `nameOf(table, id)` names the records that an entry points at. */
export const payeeOf = (entry, nameOf) =>
  entry.crewUserId ? nameOf('users', entry.crewUserId) : entry.supplier;

/** The names of an entry's categories, or of those `within` a filter. */
export function categoriesOf(entry, nameOf, within = Boolean) {
  const ids = new Set(
    sharesOf(entry)
      .filter(within)
      .map(({ categoryId }) => categoryId),
  );
  return [...ids].map((id) => nameOf('categories', id)).join(', ');
}

export const entryTitle = (entry, nameOf) =>
  payeeOf(entry, nameOf) ?? entry.note ?? categoriesOf(entry, nameOf);

/** What a saved copy of its receipt is called, so that a folder of them sorts by date. */
export const receiptName = ({ date, supplier, cents, currency }) =>
  [date, supplier?.trim().slice(0, 60), cents && `${plainAmount(cents, currency)} ${currency}`]
    .filter(Boolean)
    .join(' ') || 'Receipt';

/** Nine letters and digits that stand for an entry where its id would be too long. */
export const shortId = ({ id }) =>
  [...id]
    .reduce((hash, letter) => (hash * 131 + letter.charCodeAt(0)) % 35_184_372_088_777, 0)
    .toString(36)
    .toUpperCase()
    .padStart(9, '0');

/** What its pages are called in an archive, and in the CSV beside them. */
export const receiptFileNames = (entry) =>
  pagesOf(entry).map((path, index) =>
    `${receiptName(entry)} ${shortId(entry)}${index ? ` page ${index + 1}` : ''}${path.slice(-4)}`.replace(
      /[\\/:*?"<>|;\p{Cc}]/gu,
      '-',
    ),
  );

export const isLive = (entry) => !entry.deletedAt;

/** The groups' entries, latest date first, and within a day the last saved first. */
export function newestFirst(groups) {
  const days = new Map();
  for (const { records } of groups) {
    for (const entry of records) {
      if (!isLive(entry)) continue;
      if (days.has(entry.date)) days.get(entry.date).push(entry);
      else days.set(entry.date, [entry]);
    }
  }
  const dates = [...days.keys()].sort().reverse();
  return [].concat(...dates.map((date) => days.get(date).sort((a, b) => b.updatedAt - a.updatedAt)));
}

// A refund does not repeat what it refunds.
const mayRepeat = (entry, draft) =>
  entry.id !== draft.id && (entry.kind === 'refund') === (draft.kind === 'refund') && isLive(entry);

/** Another entry of the same vessel, date, amount and currency. */
export const likelyDuplicate = (entries, draft) =>
  entries.find(
    (entry) =>
      ['cents', 'date', 'currency', 'vesselId'].every((field) => entry[field] === draft[field]) &&
      mayRepeat(entry, draft),
  );

const numberKey = (number) => nameKey(number).replace(/[\s#./_-]/g, '');

const invoiceKey = ({ supplier, invoiceNumber }) => `${nameKey(supplier)}/${numberKey(invoiceNumber)}`;

const invoicesIn = remembered(({ records }) =>
  records
    .filter((entry) => entry.supplier && entry.invoiceNumber)
    .map((entry) => ({ key: invoiceKey(entry), entry })),
);

/** Another entry, on any vessel, with the same supplier and invoice number, however they were typed. */
export function sameInvoice(groups, draft) {
  if (!draft.supplier || !draft.invoiceNumber) return undefined;
  const wanted = invoiceKey(draft);
  return groups
    .flatMap((group) => invoicesIn(group))
    .find(({ key, entry }) => key === wanted && mayRepeat(entry, draft))?.entry;
}
