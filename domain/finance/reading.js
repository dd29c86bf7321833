// How what is read from a receipt reaches the entry's form.
import { CURRENCIES } from '../currencies.js';
import { parseAmount, plainAmount } from '../money.js';
import { remembered } from '../remembered.js';
import { isLive } from './entries.js';

/**
 * What a form holds of its receipt, beside the fields, so that a draft keeps it too.
 *
 * @typedef {object} Reading
 * @property {{ path, text }[]} pages  Those that have been read.
 * @property {object} defaults  The type, currency and date that a new entry began with, which nobody typed.
 * @property {object} filled  The values that the reader put in the form.
 * @property {object} [found]  What `readInvoice` gave.
 * @property {string} [fault]  Why the next page could not be read.
 * @property {number} [asked]  How often the user has asked for that to be tried again.
 */
export const newReading = ({ kind, currency, date }, pages = []) => ({
  pages,
  defaults: { kind, currency, date },
  filled: {},
});

/** The fields that hold these pages of the owner's. */
export const asPageFields = ([receiptPath = '', ...morePages]) => ({ receiptPath, morePages });

const suppliersOfGroup = remembered(({ records }) => [
  ...new Set(records.filter(isLive).flatMap(({ supplier }) => supplier ?? [])),
]);

export const suppliersIn = (groups) => [...new Set(groups.flatMap((group) => suppliersOfGroup(group)))];

/**
 * The `changes` that what was `found` on a receipt makes to a form's values, and all that the reader has then `filled`.
 * It changes only what is empty, a default, or its own earlier reading. `kinds` are the types that the user may record.
 */
export function fillFromReceipt(values, found, { kinds, locale }) {
  const { defaults } = values.reading;
  const [changes, filled] = [{}, { ...values.reading.filled }];
  const isOpen = (field) => values[field] === (values.reading.filled[field] ?? defaults[field] ?? '');
  function offer(field, value) {
    if (!isOpen(field)) return values[field];
    if (value) filled[field] = value;
    else delete filled[field];
    return (changes[field] = value || (defaults[field] ?? ''));
  }

  // An amount that someone has typed is in the currency, and of the type, that they saw beside it.
  if (isOpen('cents')) {
    offer('currency', found.currency in CURRENCIES && found.currency);
    offer('kind', found.kind in kinds && !values.ownPocket && found.kind);
  }
  const currency = changes.currency ?? values.currency;
  const typed = (cents) => cents && (found.currency ?? currency) === currency && plainAmount(cents, currency);
  const { cents } = parseAmount(offer('cents', typed(found.cents)), locale, currency);
  offer('taxCents', cents === found.cents && !values.taxInPerCent && typed(found.taxCents));
  const date = offer('date', found.date);
  offer('dueDate', found.dueDate >= date && found.dueDate);
  offer('supplier', found.supplier);
  offer('invoiceNumber', found.invoiceNumber);
  return { changes, filled };
}
