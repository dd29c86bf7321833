import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountsById, balanceOf, cashBookOf, checkCount } from '../../domain/cash/balances.js';
import { accountForm, tallyOf } from '../../domain/cash/forms.js';
import { movementsIn } from '../../domain/cash/movements.js';
import { rowsOf, totalsOf } from '../../domain/charters/account.js';
import { rateBook } from '../../domain/finance/rates.js';
import { spendingOf, vesselsSettlementOf } from '../../domain/finance/totals.js';
import { anyEntries, anyRates, exactLines } from '../support/books.js';

const SEEDED = { seed: 20, numRuns: 150 };
const account = (id, currency, openingCents) => ({
  id,
  vesselId: 'halcyon',
  currency,
  openingCents,
  openedOn: '2026-01-01',
});
const ACCOUNTS = [
  account('safe', 'EUR', 500_000),
  account('card', 'EUR', -1234),
  account('dollars', 'USD', 0),
];
const sum = (amounts) => Number(amounts.reduce((total, each) => total + BigInt(each ?? 0), 0n));
const movementsFor = (wanted, records, rates = rateBook([], 'EUR')) =>
  movementsIn([{ vesselId: 'halcyon', records }], wanted, accountsById(ACCOUNTS), rates);

const anyTransfers = fc.array(
  fc
    .tuple(
      fc.shuffledSubarray([...ACCOUNTS, {}], { minLength: 2, maxLength: 2 }),
      fc.integer({ min: 1, max: 9e8 }),
      fc.integer({ min: 1, max: 9e8 }),
      fc.uuid(),
    )
    .map(([[from, to], out, back, id]) => {
      const [sentIn, receivedIn] = [from.currency ?? to.currency, to.currency ?? from.currency];
      const amounts = {
        sent: { cents: out, currency: sentIn },
        received: { cents: sentIn === receivedIn ? out : back, currency: receivedIn },
      };
      return {
        id,
        vesselId: 'halcyon',
        date: '2026-01-15',
        fromAccountId: from.id,
        toAccountId: to.id,
        ...amounts,
      };
    }),
);

/** Names an account for each entry or payment that says what it came to in that account's currency. */
function placed(entry, index) {
  const fitting = (...currencies) =>
    ACCOUNTS.filter(({ currency }) => currencies.includes(currency)).at(-(index % 2))?.id;
  const isAtTill = entry.kind === 'refund' || (entry.kind === 'expense' && !entry.ownPocket);
  const accountId = fitting(entry.currency, isAtTill && entry.charged?.currency);
  const first = entry.payments && { ...entry.payments.first, accountId };
  return {
    ...entry,
    id: `e${index}`,
    ...(isAtTill
      ? { accountId, payments: undefined }
      : { payments: first && { first }, paidFrom: [accountId] }),
  };
}

function exactMoves({ id, currency }, entries, transfers) {
  const ofEntry = (entry) =>
    entry.accountId === id
      ? (entry.kind === 'refund' ? 1 : -1) * (entry.currency === currency ? entry : entry.charged).cents
      : -(entry.payments?.first.accountId === id && entry.payments.first.cents);
  return [
    ...entries.filter(({ deletedAt }) => !deletedAt).map(ofEntry),
    ...transfers.map(
      (each) =>
        (each.toAccountId === id) * each.received.cents - (each.fromAccountId === id) * each.sent.cents,
    ),
  ];
}

test('each balance is its opening plus its movements, and a cash book runs from the one to the other', () => {
  const holds = fc.property(anyEntries(['halcyon']), anyTransfers, (unplaced, transfers) => {
    const entries = unplaced.map(placed);
    for (const each of ACCOUNTS) {
      const movements = movementsFor(each, [...entries, ...transfers]);
      const cents = sum([each.openingCents, ...exactMoves(each, entries, transfers)]);
      expect(balanceOf(each, movements)).toEqual({ cents, estimates: 0, gaps: [] });
      const [january, later] = [
        { start: '2026-01-01', end: '2026-01-30' },
        { start: '2026-01-31', end: '2026-12-31' },
      ].map((dates) => cashBookOf(each, movements, [], dates));
      expect([january.opening, january.closing, later.closing]).toEqual([
        each.openingCents,
        later.opening,
        cents,
      ]);
    }
  });
  fc.assert(holds, SEEDED);
});

test('the vessel’s and the charter’s lines add up to the entries', () => {
  const holds = fc.property(anyEntries(['halcyon']), anyRates, (plain, fxRates) => {
    const entries = plain.map((entry, index) => ({
      ...entry,
      id: `e${index}`,
      charterId: index % 3 ? 'smith' : undefined,
      split: entry.split && {
        ...entry.split,
        ...(index % 2 && { toCharter: entry.split.cents.map((cents) => cents % 2 === 0) }),
      },
    }));
    const exact = entries.flatMap((entry) =>
      exactLines(entry, fxRates).map((line, index) => ({
        ...line,
        isGuests: Boolean(entry.charterId) && entry.split?.toCharter?.[index] !== false,
      })),
    );
    const [ours, theirs] = [false, true].map((side) =>
      sum(exact.filter(({ isGuests }) => isGuests === side).map((line) => line.converted)),
    );
    const rates = rateBook(fxRates, 'EUR');
    const { total, chartered } = spendingOf([{ records: entries }], rates);
    const statement = rowsOf(
      { id: 'smith', currency: 'EUR' },
      { entries, transfers: [], rates, nameOf: (_, id) => id },
    );
    expect([total.converted, vesselsSettlementOf(entries, rates).total.converted]).toEqual([ours, ours]);
    expect([chartered.converted, totalsOf(statement).spent]).toEqual([theirs, theirs]);
  });
  fc.assert(holds, SEEDED);
});

const spent = (id, cents, fields) => ({
  id,
  vesselId: 'halcyon',
  kind: 'expense',
  cents,
  currency: 'EUR',
  date: '2026-01-10',
  accountId: 'safe',
  ...fields,
});

test('what was not charged is an estimate at the month’s rate, and is left out with no rate', () => {
  const rates = rateBook([{ month: '2026-01', currency: 'USD', baseCurrency: 'EUR', toBase: 0.92 }], 'EUR');
  const movements = movementsFor(
    ACCOUNTS[0],
    [spent('a', 10_000, { currency: 'USD' }), spent('b', 900, { currency: 'TRY' })],
    rates,
  );
  expect(balanceOf(ACCOUNTS[0], movements)).toMatchObject({
    cents: 490_800,
    estimates: 1,
    gaps: [{ month: '2026-01', currency: 'TRY' }],
  });
});

test('a count is held against what moved before it, whenever that was logged', () => {
  const entries = [
    spent('before opening', 1, { date: '2025-12-31' }),
    spent('yesterday’s, logged late', 20, { date: '2026-01-09', movedAt: 900 }),
    spent('that morning', 300, { movedAt: 100 }),
    spent('that evening', 4000, { movedAt: 600 }),
  ];
  const count = { id: 'c', cents: 499_000, date: '2026-01-10', countedAt: 500 };
  expect(checkCount(count, ACCOUNTS[0], movementsFor(ACCOUNTS[0], entries))).toEqual({
    expected: 499_680,
    difference: -680,
    writtenOff: 0,
  });
});

test.each([
  ['', 0],
  ['0,00', 0],
  ['€5,000', 500_000],
  ['-1,234.50', -123_450],
  ['− 80', -8000],
  ['lots', undefined],
])('an opening balance of “%s” is %s', (openingCents, cents) => {
  const typed = { ...ACCOUNTS[0], name: 'Safe', kind: 'cash', openingCents };
  expect(accountForm('en-GB').safeParse(typed).data?.openingCents).toBe(cents);
});

test('a tally adds its notes and the rest, and is nothing while a number is not whole', () => {
  const tally = (second) =>
    tallyOf({ notes: ['', second, '', '3', '', '', '1'], rest: '2.35' }, 'en-GB', 'EUR');
  expect([tally('2'), tally('1.5')]).toEqual([55_735, undefined]);
});
