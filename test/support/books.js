// Random books, and their lines worked out in whole numbers with nothing of the code under test.
import fc from 'fast-check';

export const MONTHS = ['2026-01', '2026-02'];
export const CATEGORIES = [
  { id: 'fuel', name: 'Fuel', department: 'Voyage' },
  { id: 'berthing', name: 'Berthing', department: 'Voyage' },
  { id: 'deck', name: 'Deck', department: 'Technical' },
  { id: 'interior', name: 'Interior' },
];
// Each has this many decimals in its rate of six digits.
const FOREIGN = { USD: 6, GBP: 5, TRY: 7, JPY: 8, IDR: 10 };

const anyCents = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 120_000_000 }));
const anyCurrency = fc.constantFrom('EUR', ...Object.keys(FOREIGN));
const seldom = (arbitrary) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });

function entryOf({ shares, isSplit, charged, paid, ...fields }) {
  const used = isSplit ? shares : shares.slice(0, 1);
  const cents = used.map(([, amount]) => amount * (fields.currency === 'IDR' ? 9999 : 1));
  const categoryIds = used.map(([id]) => id);
  return {
    ...fields,
    cents: cents.reduce((sum, each) => sum + each),
    categoryId: categoryIds[0],
    split: isSplit ? { categoryIds, cents } : undefined,
    charged: charged && charged.currency !== fields.currency ? { ...charged } : undefined,
    payments: paid && { first: { cents: paid, date: fields.date } },
  };
}

export const anyEntries = (vesselIds) =>
  fc.array(
    fc
      .record({
        vesselId: fc.constantFrom(...vesselIds),
        kind: fc.constantFrom('expense', 'invoice', 'fee', 'refund'),
        currency: anyCurrency,
        date: fc.constantFrom('2026-01-01', '2026-01-31', '2026-02-01'),
        shares: fc.array(fc.tuple(fc.constantFrom(...CATEGORIES.map(({ id }) => id)), anyCents), {
          minLength: 2,
          maxLength: 8,
        }),
        isSplit: fc.boolean(),
        ownPocket: fc.boolean(),
        charged: seldom(fc.record({ cents: anyCents, currency: anyCurrency })),
        paid: seldom(anyCents),
        deletedAt: seldom(fc.constant(1)),
      })
      .map(entryOf),
    { maxLength: 60, size: 'max' },
  );

/** Most of the rates that are needed, each also as its `digits` and `decimals`. */
export const anyRates = fc
  .tuple(
    ...MONTHS.flatMap((month) =>
      Object.entries(FOREIGN).map(([currency, decimals]) =>
        fc.option(
          fc.integer({ min: 100_000, max: 999_999 }).map((digits) => ({
            month,
            currency,
            baseCurrency: 'EUR',
            digits,
            decimals,
            toBase: Number(`${digits}e-${decimals}`),
          })),
        ),
      ),
    ),
  )
  .map((rates) => rates.filter(Boolean));

function exactWorth(entry, rates) {
  const { cents, currency } = (['expense', 'refund'].includes(entry.kind) && entry.charged) || entry;
  if (currency === 'EUR') return BigInt(cents);
  const rate = rates.find((each) => each.currency === currency && entry.date.startsWith(each.month));
  const unit = rate && 10n ** BigInt(rate.decimals);
  return rate && (BigInt(cents) * BigInt(rate.digits) + unit / 2n) / unit;
}

/** `[{ vesselId, month, categoryId, department, cents, converted }]`, the last two in BigInts. */
export function exactLines(entry, rates) {
  if (entry.deletedAt) return [];
  const amounts = (entry.split?.cents ?? [entry.cents]).map(BigInt);
  const [whole, worth] = [BigInt(entry.cents), exactWorth(entry, rates)];
  const converted = amounts.map((amount) => ((worth ?? 0n) * amount) / whole);
  // Each odd cent goes to the share that is then furthest short of its exact value.
  while (converted.reduce((sum, each) => sum + each) < worth) {
    const short = amounts.map((amount, index) => worth * amount - converted[index] * whole);
    converted[short.findIndex((each) => short.every((other) => each >= other))] += 1n;
  }
  const sign = entry.kind === 'refund' ? -1n : 1n;
  return (entry.split?.categoryIds ?? [entry.categoryId]).map((categoryId, index) => ({
    vesselId: entry.vesselId,
    month: entry.date.slice(0, 7),
    categoryId,
    department: CATEGORIES.find(({ id }) => id === categoryId).department ?? 'No department',
    cents: sign * amounts[index],
    converted: worth === undefined ? undefined : sign * converted[index],
  }));
}

/** The lines' `converted`, added up by one of their fields. */
export function sumsBy(field, lines) {
  const sums = {};
  for (const line of lines) sums[line[field]] = (sums[line[field]] ?? 0n) + (line.converted ?? 0n);
  return sums;
}
