import { inCurrencyOrder } from '../currencies.js';
import { formatMonth } from '../dates.js';
import { formatMoney } from '../money.js';
import { departmentsOf, withSubtotals } from './departments.js';
import { costsOf, isVessels } from './lines.js';
import { overpaidAmount } from './payments.js';
import { describeGap, describeRate, distinctGaps } from './rates.js';
import {
  currenciesIn,
  describeDifference,
  exchangeTally,
  isAllInBase,
  settlementOf,
  spendingOf,
  sumOfTallies,
  taxTally,
} from './totals.js';
import { chargeOn, rateNeededBy } from './value.js';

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
  const currencies = isAllInBase(sums.total, base) ? [] : currenciesIn(sums.total);
  return [
    ...currencies.map((currency) => ({
      label: currency,
      currency,
      ...figures((tally) => tally.cents[currency] ?? 0),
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
  const { chartered } = spendingOf([{ records }], rates);
  const counted = costsOf(records, rates, isVessels).map(({ entry }) => entry);
  function section(title, entries, kind) {
    const sums = settlementOf(entries, rates, today, isVessels);
    const overpaid = entries.filter((entry) => overpaidAmount(entry) > 0).length;
    return { kind, title, entries, sums, overpaid, rows: rowsOf(sums, rates.base) };
  }
  const whole = section('Whole month', counted);
  // An entry that arrived late has the rate of its own month.
  const needed = distinctGaps(counted.map(rateNeededBy));
  const foreign = inCurrencyOrder(needed.map(({ currency }) => currency))
    .filter((currency) => currency !== rates.base)
    .flatMap((currency) => needed.filter((rate) => rate.currency === currency));
  const [tax, exchange] = [taxTally(counted, rates), exchangeTally(records, rates)];
  return {
    whole,
    gaps: sumOfTallies([whole.sums.total, exchange, chartered]).gaps,
    hasCharges: counted.some(chargeOn),
    // Reported beside the totals, by a fleet that has any.
    besides: [
      {
        label: 'Tax included',
        tally: tax,
        words: formatMoney(tax.converted, rates.base),
        note: 'Where it was entered',
      },
      {
        label: 'Exchange difference',
        tally: exchange,
        words: describeDifference(exchange.converted, rates.base),
        note: 'On paying these; not in the total',
      },
      {
        label: 'Charged to charters',
        tally: chartered,
        words: formatMoney(chartered.converted, rates.base),
        note: 'The guests’ cost; not in the total',
      },
    ].filter(({ tally }) => tally.count > 0),
    sections: Object.entries(SECTIONS)
      .filter(([kind]) => kind in kinds)
      .map(([kind, title]) =>
        section(
          title,
          counted.filter((entry) => entry.kind === kind),
          kind,
        ),
      ),
    ratesUsed: foreign.map((rate) => {
      const toBase = rates.rateFor(rate.month, rate.currency);
      const when = rate.month === month ? '' : ` in ${formatMonth(rate.month)}`;
      return toBase ? describeRate(rate.currency, toBase, rates.base) + when : describeGap(rate);
    }),
  };
}

/** A recap's spending as rows of `{ id, name, tally }`: `byVessel`, and `byCategory` with its departments. */
export function breakdownsOf({ whole: { entries } }, { vessels, categories, rates, nameOf }) {
  const groups = vessels.map(({ id }) => ({
    vesselId: id,
    records: entries.filter(({ vesselId }) => vesselId === id),
  }));
  const { byVessel, byCategory } = spendingOf(groups, rates);
  const codes = new Map(categories.map(({ id, code }) => [id, code]));
  const named = (table, tallies) =>
    [...tallies]
      .filter(([, tally]) => tally.count > 0)
      .map(([id, tally]) => ({
        id,
        tally,
        name: [codes.get(id), nameOf(table, id)].filter(Boolean).join(' '),
      }))
      .sort((a, b) => a.name.localeCompare(b.name));
  return {
    byVessel: named('vessels', byVessel),
    byCategory: withSubtotals(named('categories', byCategory), departmentsOf(categories), (rows) => ({
      tally: sumOfTallies(rows.map(({ tally }) => tally)),
    })),
  };
}
