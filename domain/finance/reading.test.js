import { expect, it } from 'vitest';
import { settleEdit } from '../conflicts.js';
import { EXPENSE_KINDS } from '../tables/finance.js';
import { pagesOf, receiptName } from './entries.js';
import { entryFormValues } from './entryForm.js';
import { fillFromReceipt, newReading } from './reading.js';

const DEFAULTS = { kind: 'expense', currency: 'GBP', date: '2027-01-09' };
const blank = (typed) => ({ ...entryFormValues(DEFAULTS), reading: newReading(DEFAULTS), ...typed });
const BILL = {
  kind: 'invoice',
  supplier: 'Bergen Bunkers AS',
  date: '2027-01-05',
  dueDate: '2027-02-04',
  invoiceNumber: '88',
  cents: 18_500_000,
  taxCents: 3_700_000,
  currency: 'NOK',
};

function fill(values, found, kinds = EXPENSE_KINDS) {
  const { changes, filled } = fillFromReceipt(values, found, { kinds, locale: 'en-GB' });
  return { ...values, ...changes, reading: { ...values.reading, filled } };
}

it('fills an untouched form', () => {
  expect(fill(blank(), BILL)).toMatchObject({ ...BILL, cents: '185000.00', taxCents: '37000.00' });
});

it('leaves alone what was typed, with the currency and type that stood beside a typed amount', () => {
  const typed = { cents: '250', supplier: 'Agent', date: '2027-01-02' };
  expect(fill(blank(typed), BILL)).toMatchObject({
    ...DEFAULTS,
    ...typed,
    taxCents: '',
    invoiceNumber: '88',
  });
});

it('never puts an amount under another currency than its own', () => {
  expect(fill(blank({ currency: 'USD' }), BILL)).toMatchObject({ currency: 'USD', cents: '' });
  expect(fill(blank(), { ...BILL, currency: 'HRK' })).toMatchObject({ currency: 'GBP', cents: '' });
});

it('makes a bill an expense for someone who cannot record invoices', () => {
  expect(fill(blank(), BILL, { expense: 'Expense' }).kind).toBe('expense');
});

it('changes nothing that a saved entry has', () => {
  const saved = { ...entryFormValues({ ...DEFAULTS, cents: 100 }), reading: newReading({}) };
  expect(fill(saved, BILL)).toMatchObject({ ...DEFAULTS, cents: '1.00', supplier: BILL.supplier });
});

it('takes back what came from a receipt that is removed, but not what the user changed', () => {
  const changed = { ...fill(blank(), BILL), supplier: 'Bergen' };
  expect(fill(changed, {})).toMatchObject({
    ...DEFAULTS,
    cents: '',
    taxCents: '',
    dueDate: '',
    supplier: 'Bergen',
  });
});

it('does not fill again a field that the user emptied', () => {
  expect(fill({ ...fill(blank(), BILL), supplier: '' }, BILL).supplier).toBe('');
});

it('keeps a turned page in its place, and the pages that two devices add', () => {
  const settled = (stored, was, morePages) =>
    settleEdit(
      'expenses',
      { morePages: stored },
      { fields: { morePages }, was: { morePages: was }, stamp: 2 },
    ).fields;
  expect(settled(['b', 'c'], ['b', 'c'], ['turned', 'c'])).toEqual({ morePages: ['turned', 'c'] });
  const merged = settled(['b'], undefined, ['c']);
  expect(pagesOf({ receiptPath: 'a', ...merged, addedPages: ['d'] })).toEqual(['a', 'b', 'c', 'd']);
});

it('names a saved copy by date, supplier and amount', () => {
  expect(receiptName(BILL)).toBe('2027-01-05 Bergen Bunkers AS 185000.00 NOK');
});
