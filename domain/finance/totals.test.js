import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { MAIN_CURRENCIES } from '../currencies.js';
import { formatDate, monthOf } from '../dates.js';
import { MAX_CENTS } from '../money.js';
import { EXPENSE_KINDS } from '../tables/finance.js';
import { againstBudget, budgetUse, describeComparison } from './budgets.js';
import { groupUpTo } from './groups.js';
import { periodOf } from './periods.js';
import { rateBook } from './rates.js';
import { recapOf } from './recap.js';
import { settlementOf, spendingOf } from './totals.js';

const MONTHS = ['2026-01', '2026-02'];
const entry = (fields) => ({
  vesselId: 'a',
  categoryId: 'fuel',
  kind: 'expense',
  cents: 10_000,
  currency: 'EUR',
  date: '2026-01-01',
  ...fields,
});
const rate = (fields) => ({
  month: '2026-01',
  currency: 'USD',
  baseCurrency: 'EUR',
  toBase: 0.92,
  ...fields,
});

function grouped(entries) {
  const groups = {};
  for (const each of entries) {
    const [vesselId, month] = [each.vesselId, monthOf(each.date)];
    (groups[vesselId + month] ??= { vesselId, month, records: [] }).records.push(each);
  }
  return Object.values(groups);
}

const anyCents = fc.integer({ min: 1, max: MAX_CENTS });
const anyEntries = fc.array(
  fc.record({
    vesselId: fc.constantFrom('a', 'b', 'c'),
    categoryId: fc.constantFrom('fuel', 'deck', 'other'),
    kind: fc.constantFrom(...Object.keys(EXPENSE_KINDS)),
    cents: anyCents,
    currency: fc.constantFrom(...MAIN_CURRENCIES),
    date: fc.constantFrom('2026-01-01', '2026-01-31', '2026-02-01'),
    ownPocket: fc.boolean(),
    deletedAt: fc.constantFrom(undefined, undefined, undefined, 1),
    payments: fc.dictionary(fc.uuid(), fc.record({ cents: anyCents }), { maxKeys: 2 }),
  }),
  { maxLength: 80, size: 'max' },
);
const anyRates = fc.uniqueArray(
  fc.record({
    month: fc.constantFrom(...MONTHS),
    currency: fc.constantFrom('USD', 'GBP'),
    baseCurrency: fc.constant('EUR'),
    toBase: fc.integer({ min: 1, max: 3e6 }).map((millionths) => millionths / 1e6),
  }),
  { selector: ({ month, currency }) => month + currency },
);

/** Each line converted in whole numbers, apart from the code under test. */
function sumOfLines(entries, fxRates) {
  let sum = 0n;
  for (const { cents, currency, date, kind, deletedAt } of entries) {
    const toBase =
      currency === 'EUR'
        ? 1
        : fxRates.find((each) => each.currency === currency && date.startsWith(each.month))?.toBase;
    if (deletedAt || !toBase) continue;
    const line = (BigInt(cents) * BigInt(toBase.toFixed(6).replace('.', '')) + 500_000n) / 1_000_000n;
    sum += kind === 'refund' ? -line : line;
  }
  return Number(sum);
}

describe('totals', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('by vessel, by category and by month all equal the sum of their lines', () => {
    fc.assert(
      fc.property(anyEntries, anyRates, (entries, fxRates) => {
        const { total, ...breakdowns } = spendingOf(grouped(entries), rateBook(fxRates, 'EUR'));
        const keys = {
          byVessel: (each) => each.vesselId,
          byCategory: (each) => each.categoryId,
          byMonth: (each) => monthOf(each.date),
        };
        expect(total.converted).toBe(sumOfLines(entries, fxRates));
        for (const [by, keyOf] of Object.entries(keys)) {
          for (const key of new Set(entries.map(keyOf))) {
            expect(breakdowns[by].get(key)?.converted ?? 0).toBe(
              sumOfLines(
                entries.filter((each) => keyOf(each) === key),
                fxRates,
              ),
            );
          }
        }
      }),
    );
  });

  it('in the recap add up to the dashboard, and paid and unpaid to each total', () => {
    fc.assert(
      fc.property(anyEntries, anyRates, (all, fxRates) => {
        const [month, rates] = [MONTHS[0], rateBook(fxRates, 'EUR')];
        const entries = all.filter(({ date }) => monthOf(date) === month);
        const { whole, sections } = recapOf(entries, { month, rates });
        const { total } = spendingOf(grouped(entries), rates);
        expect(whole.sums.total.cents).toEqual(total.cents);
        expect(sections.reduce((sum, { rows }) => sum + rows.at(-1).total, 0)).toBe(total.converted);
        for (const row of [whole, ...sections].flatMap(({ rows }) => rows))
          expect(row.paid + row.unpaid).toBe(row.total);
      }),
    );
  });

  it.each(['Pacific/Pago_Pago', 'Pacific/Apia'])('keep an entry dated the 1st in its month in %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect([11 * 60, -13 * 60]).toContain(new Date('2026-06-01').getTimezoneOffset());
    fc.assert(
      fc.property(fc.integer({ min: 2000, max: 2099 }), fc.integer({ min: 1, max: 12 }), (year, number) => {
        const month = `${year}-${String(number).padStart(2, '0')}`;
        const first = entry({ date: `${month}-01`, currency: 'USD' });
        expect(
          spendingOf(grouped([first]), rateBook([rate({ month })], 'EUR')).byMonth.get(month).converted,
        ).toBe(9200);
        expect(formatDate(first.date, 'YYYY-MM-DD')).toBe(first.date);
        expect(periodOf(month, 'year').months).toMatchObject({
          length: number,
          0: `${year}-01`,
          [number - 1]: month,
        });
      }),
    );
  });

  it('leave out a line whose rate is missing, and name the rate', () => {
    const { total } = spendingOf(grouped([entry(), entry({ currency: 'GBP' })]), rateBook([rate()], 'EUR'));
    expect(total).toMatchObject({
      converted: 10_000,
      cents: { GBP: 10_000 },
      gaps: [{ month: '2026-01', currency: 'GBP' }],
    });
  });

  it('to date stop at today, and move on with it', () => {
    const [group] = grouped([
      entry({ date: '2026-01-09' }),
      entry({ date: '2026-01-10', cents: 500 }),
      entry({ date: '2026-01-31', sync: 'failed', accepted: entry({ cents: 7 }) }),
    ]);
    const upTo = (today) => spendingOf([groupUpTo(group, today)], rateBook([], 'EUR')).total.converted;
    expect(['2026-01-09', '2026-01-10'].map(upTo)).toEqual([10_007, 10_507]);
  });

  it('count a failed change as the server has it', () => {
    const records = [
      entry({ sync: 'failed' }),
      entry({ sync: 'failed', cents: 1, accepted: entry({ cents: 700 }) }),
      entry({ sync: 'pending' }),
    ];
    expect(settlementOf(records, rateBook([], 'EUR')).total.converted).toBe(10_700);
  });
});

describe('budgets', () => {
  const budget = { vesselId: 'a', month: '2026-01', categoryId: 'fuel', baseCurrency: 'EUR', cents: 10_000 };
  const groups = grouped([
    entry({ currency: 'USD' }),
    entry({ vesselId: 'b' }),
    entry({ categoryId: 'deck' }),
  ]);

  it('are compared with the spending that they cover, and no other', () => {
    expect(budgetUse(againstBudget([budget], groups, rateBook([rate()], 'EUR')).total).label).toBe('92%');
  });

  it('name the two amounts compared, and leave the rest unbudgeted, all of it where there is no budget', () => {
    const rates = rateBook([rate()], 'EUR');
    const compared = againstBudget([budget], groups, rates);
    const outside = (id) => compared.byVessel.get(id).unbudgeted.converted;
    expect(describeComparison(compared.total, 'EUR')).toBe('€92.00 of €100.00');
    expect(['a', 'b'].map(outside)).toEqual([10_000, 10_000]);
  });

  it('are over by a single cent', () => {
    expect(budgetUse({ cents: 10_000, spent: { converted: 10_000 } })).toMatchObject({
      over: false,
      label: '100%',
    });
    expect(budgetUse({ cents: 10_000, spent: { converted: 10_001 } })).toMatchObject({
      over: true,
      label: '1% over',
    });
  });

  it('and rates stop applying after a change of base currency', () => {
    const rates = rateBook([rate()], 'GBP');
    expect(againstBudget([budget], groups, rates).total.cents).toBe(0);
    expect(spendingOf(groups, rates).total).toMatchObject({ converted: 0, gaps: { length: 2 } });
  });
});
