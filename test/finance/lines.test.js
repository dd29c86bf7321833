import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { isUnderstood } from '../../domain/versions.js';
import { againstBudget } from '../../domain/finance/budgets.js';
import { entriesCsv } from '../../domain/finance/csv.js';
import { debtsOf } from '../../domain/finance/debts.js';
import { departmentsOf, withSubtotals } from '../../domain/finance/departments.js';
import { newestFirst } from '../../domain/finance/entries.js';
import { filterEntries, linesWithin } from '../../domain/finance/filters.js';
import { linesOf } from '../../domain/finance/lines.js';
import { rateBook } from '../../domain/finance/rates.js';
import { recapOf } from '../../domain/finance/recap.js';
import {
  describeTally,
  exchangeTally,
  settlementOf,
  spendingOf,
  sumOfTallies,
} from '../../domain/finance/totals.js';
import { worthOf } from '../../domain/finance/value.js';
import { anyEntries, anyRates, CATEGORIES, exactLines, MONTHS, sumsBy } from '../support/books.js';

const VESSELS = ['a', 'b', 'c'];
const departments = departmentsOf(CATEGORIES);
const categories = new Map(CATEGORIES.map((category) => [category.id, category]));
const holds = (check) =>
  fc.assert(fc.property(anyEntries(VESSELS), anyRates, check), { seed: 1, numRuns: 150 });
const sum = (lines, figure) => lines.reduce((total, line) => total + line[figure], 0);

const grouped = (entries) =>
  VESSELS.flatMap((vesselId) =>
    MONTHS.map((month) => ({
      vesselId,
      month,
      records: entries.filter((entry) => entry.vesselId === vesselId && entry.date.startsWith(month)),
    })),
  );

it('shares each entry out exactly, and its lines add up to it in both currencies', () => {
  holds((entries, fxRates) => {
    const rates = rateBook(fxRates, 'EUR');
    for (const entry of entries) {
      const lines = linesOf(entry, rates);
      const figures = ({ categoryId, cents, converted }) => `${categoryId} ${cents} ${converted}`;
      expect(lines.map(figures)).toEqual(exactLines(entry, fxRates).map(figures));
      if (entry.deletedAt) continue;
      expect(Math.abs(sum(lines, 'cents'))).toBe(entry.cents);
      expect(Math.abs(sum(lines, 'converted'))).toBe(worthOf(entry, rates) ?? NaN);
    }
  });
});

it('gives the same totals by vessel, category, department and month on the dashboard, in the list and in the CSV', () => {
  holds((entries, fxRates) => {
    const [rates, groups] = [rateBook(fxRates, 'EUR'), grouped(entries)];
    const exact = entries.flatMap((entry) => exactLines(entry, fxRates));
    const spending = spendingOf(groups, rates);
    const byDepartment = withSubtotals(
      [...spending.byCategory].map(([id, tally]) => ({ id, tally })),
      departments,
      (rows) => ({ tally: sumOfTallies(rows.map(({ tally }) => tally)) }),
    ).map(({ name, tally }) => [name, tally]);
    const csv = Papa.parse(entriesCsv(entries, { rates, categories, nameOf: (_, id) => id }), {
      header: true,
      skipEmptyLines: true,
    }).data.map((row) => ({
      vesselId: row.Vessel,
      categoryId: row.Category,
      department: row.Department || 'No department',
      month: row.Date.slice(0, 7),
      converted: BigInt(row['Amount in EUR'].replace('.', '')),
    }));
    function listed({ month, ...filters }) {
      const all = newestFirst(groups.filter((group) => !month || group.month === month));
      const shown = filterEntries(all, filters, { departments });
      const { total, paid, unpaid } = settlementOf(
        shown,
        rates,
        undefined,
        linesWithin(filters, departments),
      );
      expect(paid.converted + unpaid.converted).toBe(total.converted);
      return total;
    }

    for (const [field, tallies, filtersFor] of [
      ['vesselId', spending.byVessel, (vessel) => ({ vessel })],
      ['categoryId', spending.byCategory, (category) => ({ category })],
      [
        'department',
        new Map(byDepartment),
        (key) => ({ department: departments.find(({ name }) => name === key).id }),
      ],
      ['month', spending.byMonth, (month) => ({ month })],
    ]) {
      expect(sumsBy(field, csv)).toEqual(sumsBy(field, exact));
      for (const [key, cents] of Object.entries(sumsBy(field, exact))) {
        expect([tallies.get(key), listed(filtersFor(key))].map(({ converted }) => BigInt(converted))).toEqual(
          [cents, cents],
        );
      }
    }

    const budget = { vesselId: 'a', month: MONTHS[0], categoryId: 'fuel', baseCurrency: 'EUR', cents: 1 };
    const { spent, unbudgeted } = againstBudget([budget], groups, rates).total;
    const covered = exact.filter((line) => line.vesselId === 'a' && line.month === MONTHS[0]);
    expect(BigInt(spent.converted)).toBe(sumsBy('categoryId', covered).fuel ?? 0n);
    expect(spent.converted + unbudgeted.converted).toBe(spending.total.converted);
  });
});

it('has in every row of the recap a paid and an unpaid figure that add up', () => {
  holds((entries, fxRates) => {
    const { whole, sections } = recapOf(entries, { month: MONTHS[0], rates: rateBook(fxRates, 'EUR') });
    for (const row of [whole, ...sections].flatMap(({ rows }) => rows))
      expect(row.paid + row.unpaid).toBe(row.total);
  });
});

const [month, date] = ['2026-01', '2026-01-15'];
const rates = rateBook(
  Object.entries({ USD: 0.92, GBP: 1.18, XCD: 0.34 }).map(([currency, toBase]) => ({
    month,
    currency,
    toBase,
    baseCurrency: 'EUR',
  })),
  'EUR',
);
const entry = (cents, currency, fields) => ({
  vesselId: 'a',
  kind: 'expense',
  categoryId: 'fuel',
  cents,
  currency,
  date,
  ...fields,
});
const paid = (cents, charged, fields) => ({
  cents,
  date,
  charged: { cents: charged, currency: 'EUR' },
  ...fields,
});

it('values a month with a charged receipt, a part-paid bill and a claim', () => {
  const entries = [
    entry(21_240, 'EUR'),
    entry(485_000, 'TRY', { charged: { cents: 13_127, currency: 'EUR' } }),
    entry(100_000, 'GBP', { kind: 'invoice', taxCents: 16_667, payments: { a: paid(40_000, 47_510) } }),
    entry(12_000, 'XCD', { ownPocket: true }),
    entry(1500, 'EUR'),
  ];
  const { unpaid } = debtsOf(grouped(entries), { rates });
  const recap = recapOf(entries, { month, rates });
  expect(recap.whole.sums.total).toMatchObject({ converted: 157_947, gaps: [] });
  expect([describeTally(unpaid), unpaid.converted]).toEqual(['£600.00 · EC$120.00', 74_880]);
  expect(recap.besides.map(({ words }) => words)).toEqual(['€196.67', '€3.10 lost']);
  expect(recap.ratesUsed).toEqual(['1 GBP = 1.18 EUR', '1 XCD = 0.34 EUR']);
});

it('makes the exchange difference of a paid bill exactly what it cost less what it was worth', () => {
  const payments = { a: paid(33, 40), b: paid(33, 40), c: paid(9, 99, { voidedBy: 'x' }), d: paid(37, 40) };
  const bill = entry(103, 'GBP', { kind: 'invoice', payments });
  expect(exchangeTally([bill], rates).converted).toBe(120 - 122);

  const later = { cents: 103, date: '2026-02-01', charged: { cents: 130, currency: 'USD' } };
  expect(exchangeTally([{ ...bill, payments: { later } }], rates).gaps).toEqual([
    { month: '2026-02', currency: 'USD' },
  ]);
});

it('leaves to a later version an entry or a charge in a currency that this one lacks', () => {
  const charged = { cents: 1, currency: 'ABC' };
  const entries = [{}, { currency: 'ABC' }, { charged }, { payments: { a: { charged } } }];
  expect(entries.map((fields) => isUnderstood('expenses', entry(1, 'TRY', fields)))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
