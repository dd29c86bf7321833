import { countedCopy } from '../records.js';
import { overpaidAmount } from './payments.js';
import { describeGap, describeRate } from './rates.js';
import { currenciesIn, settlementOf } from './totals.js';

const SECTIONS = {
  invoice: 'Invoices',
  wage: 'Wages',
  fee: 'Fees',
  expense: 'Other expenses',
  refund: 'Refunds',
};

export const RECAP_COLUMNS = { paid: 'Paid', unpaid: 'Unpaid', total: 'Total' };

/** Unless all is in the base currency, a row for each in use. Then one for all of them converted. */
function rowsOf(sums, base) {
  const figures = (read) =>
    Object.fromEntries(Object.keys(RECAP_COLUMNS).map((column) => [column, read(sums[column])]));
  const currencies = sums.total.count > sums.total.counts[base] ? currenciesIn(sums.total) : [];
  return [
    ...currencies.map((currency) => ({
      label: currency,
      currency,
      ...figures((tally) => tally.cents[currency]),
    })),
    {
      label: `In ${base}`,
      currency: base,
      converted: true,
      incomplete: sums.total.gaps.length > 0,
      ...figures((tally) => tally.converted),
    },
  ];
}

/** A month's entries by type, for the `kinds` that the reader sees. The screen and the PDF both show exactly this. */
export function recapOf(records, { month, rates, today, kinds = SECTIONS }) {
  const counted = records.map(countedCopy).filter(Boolean);
  function section(title, entries, kind) {
    const sums = settlementOf(entries, rates, today);
    const overpaid = entries.filter((entry) => overpaidAmount(entry) > 0).length;
    return { kind, title, entries, sums, overpaid, rows: rowsOf(sums, rates.base) };
  }
  const whole = section('Whole month', counted);
  const foreign = currenciesIn(whole.sums.total).filter((currency) => currency !== rates.base);
  return {
    whole,
    sections: Object.entries(SECTIONS)
      .filter(([kind]) => kind in kinds)
      .map(([kind, title]) =>
        section(
          title,
          counted.filter((entry) => entry.kind === kind),
          kind,
        ),
      ),
    ratesUsed: foreign.map((currency) => {
      const toBase = rates.rateFor(month, currency);
      return toBase ? describeRate(currency, toBase, rates.base) : describeGap({ month, currency });
    }),
  };
}
