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
  const likely = earlier && { month: '2026-12', toBase: earlier };
  expect(rateDoubts({ currency: 'USD', toBase }, 'EUR', likely)).toEqual(
    doubt ? [expect.stringMatching(doubt)] : [],
  );
});

it('asks about a lira rate typed the wrong way round, or far from what the bank charged', () => {
  expect(rateDoubts({ currency: 'TRY', toBase: 0.027 }, 'EUR')).toEqual([]);
  expect(rateDoubts({ currency: 'TRY', toBase: 36.95 }, 'EUR')).toHaveLength(1);
  expect(rateDoubts({ currency: 'TRY', toBase: 0.27 }, 'EUR', { toBase: 0.027, charges: 2 })).toEqual([
    expect.stringContaining('By that month’s charges, 1 TRY = 0.027 EUR'),
  ]);
});

it.each([
  ['USD', 94_730, []],
  ['USD', 9473, ['€94.73 for US$1,000.00 is an unlikely rate: 1 EUR = 10.5563 USD.']],
  ['TRY', 2707, []],
  ['GBP', 1_180_000, ['€11,800.00 for £1,000.00 is an unlikely rate: 1 GBP = 11.80 EUR.']],
])('asks of 1,000 %s charged as %i euro cents: %j', (currency, cents, doubts) => {
  const rates = rateBook([{ month: '2026-12', currency: 'USD', baseCurrency: 'EUR', toBase: 0.92 }], 'EUR');
  const entry = { ...invoice, kind: 'expense', currency, charged: { cents, currency: 'EUR' } };
  expect(entryDoubts(entry, { today, rates })).toEqual(doubts);
});
