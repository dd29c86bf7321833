import { expect, it } from 'vitest';
import { entryDoubts, paymentDoubts, rateDoubts } from './doubts.js';
import { rateBook } from './rates.js';

const today = '2027-01-09';
const invoice = { kind: 'invoice', cents: 100_000, currency: 'GBP', date: today };

it.each([
  [{ date: '2026-03-01', dueDate: '2027-06-01', paid: 100_000, paidOn: today }, []],
  [{ date: '1927-01-09' }, ['The date, 9 Jan 1927, is about 100 years ago.']],
  [{ date: '2026-01-09' }, ['The date, 9 Jan 2026, is about 1 year ago.']],
  [{ dueDate: '2072-02-01' }, ['The due date, 1 Feb 2072, is about 45 years from now.']],
  [{ paid: 1, paidOn: '2017-01-09' }, ['The payment’s date, 9 Jan 2017, is about 10 years ago.']],
  [{ paid: 100_001 }, ['£1,000.01 is £0.01 more than the £1,000.00 that is owed.']],
  [
    { date: '2024-01-01', dueDate: '2024-02-01', paid: 1, paidOn: '2024-03-01' },
    ['The date, 1 Jan 2024, is about 3 years ago.'],
  ],
])('asks of an entry with %o: %j', (fields, doubts) => {
  expect(entryDoubts({ ...invoice, ...fields }, { today })).toEqual(doubts);
});

it('does not ask again about dates that stay as they were', () => {
  const known = { ...invoice, date: '2020-01-01', dueDate: '2030-01-01' };
  expect(entryDoubts({ ...known, note: 'Mended' }, { today, known })).toEqual([]);
});

it.each([
  [{ cents: 60_000, date: '2027-01-02' }, []],
  [{ cents: 600_000, date: today }, ['£6,000.00 is £5,400.00 more than the £600.00 that is owed.']],
  [{ cents: 1, date: '2072-01-09' }, ['The payment’s date, 9 Jan 2072, is about 45 years from now.']],
])('asks of a payment of %o: %j', (payment, doubts) => {
  expect(paymentDoubts(payment, { ...invoice, payments: { a: { cents: 40_000 } } }, today)).toEqual(doubts);
});

it.each([
  [undefined, 0.92, undefined],
  [undefined, 92, /US\$1,000\.00 counts as €92,000\.00/],
  [undefined, 0.092, /counts as €92\.00/],
  [0.92, 0.95, undefined],
  [0.92, 1.087, /In December 2026, 1 USD = 0\.92 EUR/],
  [92, 0.92, undefined],
])('after a rate of %s, asks of %s: %s', (earlier, toBase, doubt) => {
  const set = earlier ? [{ month: '2026-12', currency: 'USD', baseCurrency: 'EUR', toBase: earlier }] : [];
  expect(rateDoubts({ month: '2027-01', currency: 'USD', toBase }, rateBook(set, 'EUR'))).toEqual(
    doubt ? [expect.stringMatching(doubt)] : [],
  );
});
