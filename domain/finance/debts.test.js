import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAIN_CURRENCIES } from '../currencies.js';
import { EXPENSE_KINDS } from '../tables/finance.js';
import { byCreditor, debtsOf, soonestDueFirst, urgencyOn } from './debts.js';
import { rateBook } from './rates.js';
import { settlementOf } from './totals.js';

const today = '2027-01-09';
const rates = rateBook([{ month: '2024-07', currency: 'GBP', baseCurrency: 'EUR', toBase: 1.18 }], 'EUR');
const context = { rates, today, nameOf: (_table, id) => id.toUpperCase() };
const invoice = (id, fields) => ({
  id,
  kind: 'invoice',
  cents: 10_000,
  currency: 'EUR',
  date: '2026-12-01',
  ...fields,
});
const groupsOf = (...records) => records.map((record) => ({ records: [record] }));

it('counts what is unpaid and overdue however old, each at its own month’s rate', () => {
  const { debts, unpaid, overdue } = debtsOf(
    groupsOf(
      invoice('old', {
        cents: 100_000,
        currency: 'GBP',
        date: '2024-07-02',
        dueDate: '2024-08-01',
        payments: { a: { cents: 40_000 } },
      }),
      invoice('due today', { dueDate: today }),
      invoice('no rate', { currency: 'USD' }),
      invoice('paid', { payments: { a: { cents: 10_001 } } }),
      invoice('deleted', { deletedAt: 1 }),
      invoice('never arrived', { sync: 'failed' }),
      invoice('edit failed', {
        cents: 99_999,
        sync: 'failed',
        accepted: invoice('edit failed', { cents: 7 }),
      }),
    ),
    context,
  );
  expect(debts).toMatchObject([
    { id: 'old' },
    { id: 'due today' },
    { id: 'no rate' },
    { cents: 7, sync: 'failed' },
  ]);
  expect(unpaid).toMatchObject({ converted: 80_807, gaps: [{ month: '2026-12', currency: 'USD' }] });
  expect(overdue).toMatchObject({ count: 1, converted: 70_800 });
});

it('looks again when the day turns, and for someone who is owed only their claims', () => {
  const groups = groupsOf(
    invoice('a', { dueDate: today }),
    invoice('b', { kind: 'expense', ownPocket: true }),
  );
  expect(debtsOf(groups, context).overdue.count).toBe(0);
  expect(debtsOf(groups, { ...context, today: '2027-01-10' }).overdue.count).toBe(1);
  expect(debtsOf(groups, { ...context, claimsOnly: true }).debts).toMatchObject([{ id: 'b' }]);
});

it('orders debts by due date, and those without one by age', () => {
  const debts = [
    invoice('e'),
    invoice('c', { dueDate: '2027-01-17' }),
    invoice('d', { date: '2025-01-01' }),
    invoice('b', { dueDate: '2027-01-16' }),
    invoice('a', { dueDate: '2027-01-08' }),
  ];
  expect(soonestDueFirst(debts).map((debt) => `${debt.id} ${urgencyOn(today)(debt)}`)).toEqual([
    'a Overdue',
    'b Due within 7 days',
    'c Due later',
    'd No due date',
    'e No due date',
  ]);
});

it('owes a claim to whoever paid, and knows a supplier however the name was typed', () => {
  const debts = [
    invoice('a', { supplier: 'Café du Port', dueDate: '2026-12-31' }),
    invoice('b', { supplier: 'CAFE  du\u00a0port' }),
    invoice('c', { kind: 'expense', ownPocket: true, supplier: 'Café du Port', createdBy: 'chef' }),
    invoice('d', { kind: 'wage', crewUserId: 'chef', createdBy: 'captain' }),
    invoice('e'),
  ];
  expect(
    byCreditor(debts, context).map(({ name, owed, overdue }) => [name, owed.converted, overdue]),
  ).toEqual([
    ['Café du Port', 20_000, 1],
    ['CHEF', 20_000, 0],
    ['No supplier named', 10_000, 0],
  ]);
});

it('agrees with the months’ own unpaid sums, and with the sum over those who are owed', () => {
  const cents = fc.integer({ min: 1, max: 1e6 });
  const anyEntry = fc.record({
    kind: fc.constantFrom(...Object.keys(EXPENSE_KINDS)),
    cents,
    currency: fc.constantFrom(...MAIN_CURRENCIES),
    date: fc.constantFrom('2024-07-31', today),
    supplier: fc.constantFrom('A', 'a', 'B', undefined),
    payments: fc.dictionary(fc.uuid(), fc.record({ cents }), { maxKeys: 2 }),
  });
  const agrees = (entries) => {
    const { debts, unpaid } = debtsOf(groupsOf(...entries), context);
    expect(unpaid).toEqual(settlementOf(entries, rates, today).unpaid);
    expect(byCreditor(debts, context).reduce((sum, { owed }) => sum + owed.converted, 0)).toBe(
      unpaid.converted,
    );
  };
  fc.assert(fc.property(fc.array(anyEntry, { maxLength: 40, size: 'max' }), agrees), { seed: 1 });
});
