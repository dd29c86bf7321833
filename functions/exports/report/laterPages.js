import { formatDate, formatMonth, monthOf } from '../../../domain/dates.js';
import { creditorName } from '../../../domain/finance/debts.js';
import { categoriesOf, entryTitle, pagesOf, payeeOf } from '../../../domain/finance/entries.js';
import { costOf, isVessels } from '../../../domain/finance/lines.js';
import { describeRate, distinctGaps, RATE_MISSING } from '../../../domain/finance/rates.js';
import { describeDifference } from '../../../domain/finance/totals.js';
import { rateNeededBy } from '../../../domain/finance/value.js';
import { formatMoney, sumOf } from '../../../domain/money.js';
import { categoryTable } from './budgetTable.js';
import { inBold, INK, small, table } from './parts.js';

const section = (text, more) => ({
  text,
  fontSize: 13,
  bold: true,
  color: INK.navy,
  margin: [0, 22, 0, -8],
  ...more,
});
const converted = (cents) => (cents === undefined ? RATE_MISSING : formatMoney(cents));
const ifAny = (rows, content) => (rows.length > 0 ? [content(rows)].flat() : []);

function besides({ spending, tax, exchange, rates }, nameOf) {
  const money = (cents) => formatMoney(cents, rates.base);
  const rows = [
    ...[...spending.byCharter].map(([id, tally]) => [
      `Charter of ${nameOf('charters', id)}`,
      small('The guest’s cost, and not in the totals'),
      money(tally.converted),
    ]),
    tax.count > 0 && ['Tax', small('Part of the totals, where it was entered'), money(tax.converted)],
    exchange.count > 0 && [
      'Exchange differences',
      small('On this month’s payments, and not in the totals'),
      describeDifference(exchange.converted, rates.base),
    ],
  ];
  return ifAny(rows.filter(Boolean), (some) =>
    table({
      heads: ['Charters, tax and exchange', '', ''],
      widths: ['*', '*', 'auto'],
      figuresFrom: 2,
      rows: some,
    }),
  );
}

function unpaid({ debts, rates }, nameOf) {
  const rowOf = (debt) => {
    const { owed, owedConverted } = costOf(debt, rates);
    return [
      creditorName(debt, nameOf),
      formatDate(debt.date),
      debt.dueDate ? formatDate(debt.dueDate) : '',
      formatMoney(owed, debt.currency),
      converted(owedConverted),
    ];
  };
  const heads = ['Unpaid at the month’s end', 'Dated', 'Due', 'Owed', `In ${rates.base}`];
  return ifAny(debts.map(rowOf), (rows) => table({ heads, widths: ['*', 56, 56, 90, 60], rows }));
}

function numbered(title, within, { entries, month, rates }, nameOf) {
  const costs = entries
    .map((entry, index) => ({ ...costOf(entry, rates, within), number: index + 1 }))
    .filter(({ entry }) => entry);
  function rowOf({ entry, number, cents, ...cost }) {
    const about = [
      payeeOf(entry, nameOf) && entry.note,
      entry.invoiceNumber && `Invoice ${entry.invoiceNumber}`,
      Math.abs(cents) < entry.cents && `Part of ${formatMoney(entry.cents, entry.currency)}`,
      monthOf(entry.date) !== month && `Arrived after ${formatMonth(entry.date)} was closed`,
      entry.kind !== 'wage' && pagesOf(entry).length === 0 && 'No receipt',
    ].filter(Boolean);
    const what = { stack: [entryTitle(entry, nameOf), ...ifAny(about, () => small(about.join(' · ')))] };
    return [
      String(number),
      formatDate(entry.date, 'D MMM'),
      what,
      categoriesOf(entry, nameOf, within),
      formatMoney(cents, entry.currency),
      converted(cost.converted),
    ];
  }
  const total = inBold([
    '',
    '',
    'Total',
    '',
    '',
    formatMoney(sumOf(costs.map((cost) => cost.converted ?? 0))),
  ]);
  const heads = ['No.', 'Date', title, 'Category', 'Amount', `In ${rates.base}`];
  return ifAny(costs.map(rowOf), (rows) =>
    table({ heads, widths: [22, 32, 176, 105, 90, 60], figuresFrom: 4, rows: [...rows, total] }),
  );
}

function ratesLine({ entries, rates }) {
  const used = distinctGaps(entries.map(rateNeededBy)).flatMap(({ month, currency }) => {
    const toBase = currency !== rates.base && rates.rateFor(month, currency);
    return toBase ? describeRate(currency, toBase, rates.base) : [];
  });
  return ifAny(used, () =>
    small(`An entry counts as what the bank charged, or else at its month’s rate: ${used.join(' · ')}.`, {
      marginTop: 8,
    }),
  );
}

export const laterPages = (figures, nameOf) => [
  section('Spending in detail', { pageBreak: 'before', margin: [0, 0, 0, -8] }),
  categoryTable(figures, nameOf),
  ...besides(figures, nameOf),
  ...unpaid(figures, nameOf),
  ...ifAny(figures.entries, () =>
    section('The month’s entries', { pageBreak: 'before', margin: [0, 0, 0, -8] }),
  ),
  ...numbered('For the vessel', isVessels, figures, nameOf),
  ...numbered('For charters', (line) => !isVessels(line), figures, nameOf),
  ...ratesLine(figures),
];
