import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { rateBook } from './rates.js';
import { xeroFiles } from './xero.js';

const entry = (id, fields) => ({
  id,
  vesselId: 'Halcyon',
  kind: 'invoice',
  categoryId: 'fuel',
  cents: 12_000,
  currency: 'EUR',
  date: '2026-12-05',
  ...fields,
});
const split = { categoryIds: ['fuel', 'deck'], cents: [9000, 3000] };
const context = {
  rates: rateBook([], 'EUR'),
  nameOf: (_, id) => id,
  categories: new Map([['fuel', { code: '5110' }]]),
};
const billsIn = (entries, more) =>
  xeroFiles(entries, { ...context, ...more }).map((text) => Papa.parse(text, { header: true }).data);

test('a bill’s rows exclude their tax and add up to what was charged, and a refund is a credit note', () => {
  const charged = { cents: 6000, currency: 'GBP' };
  const [rows] = billsIn([
    entry('a', { kind: 'expense', supplier: '=Quay', split, taxCents: 2000, charged }),
    entry('b', { kind: 'refund', charterId: 'Smith' }),
  ]);
  expect(rows).toMatchObject([
    {
      '*ContactName': "'=Quay",
      '*InvoiceDate': '05/12/2026',
      '*UnitAmount': '37.50',
      TaxAmount: '7.50',
      '*AccountCode': '5110',
      Currency: 'GBP',
    },
    {
      '*InvoiceNumber': rows[0]['*InvoiceNumber'],
      '*UnitAmount': '12.50',
      TaxAmount: '2.50',
      TrackingOption1: 'Halcyon',
    },
    { '*UnitAmount': '-120.00', TaxAmount: '0.00', TrackingOption2: 'Smith' },
  ]);
  expect(billsIn([entry('a')], { monthFirst: true })[0][0]['*DueDate']).toBe('12/05/2026');
});

test('each entry has a number of its own, and no file has over 500 rows or half a bill', () => {
  const alike = Array.from({ length: 300 }, (_, index) =>
    entry(`wage_${index}_halcyon_chef_1`, { invoiceNumber: '1', split: index ? split : undefined }),
  );
  const files = billsIn(alike);
  expect(files.map(({ length }) => length)).toEqual([499, 100]);
  expect(new Set(files.flat().map((row) => row['*InvoiceNumber'])).size).toBe(300);
});

test('a correction’s number names the bill that it replaces', () => {
  const [rows] = billsIn([entry('a'), entry('b', { replaces: 'a' })]);
  const [first, second] = rows.map((row) => row['*InvoiceNumber']);
  expect(second).toMatch(new RegExp(`^MW-\\w+ replaces ${first}$`));
});
