import { formatDate, formatMonth, utcDate } from '../../../domain/dates.js';
import { countOf } from '../../../domain/describe.js';
import { leftOf } from '../../../domain/finance/budgets.js';
import { byCreditor } from '../../../domain/finance/debts.js';
import { monthsOfYear } from '../../../domain/finance/periods.js';
import { describeGaps } from '../../../domain/finance/rates.js';
import { formatMoney, sumOf } from '../../../domain/money.js';
import { summaryTable } from './budgetTable.js';
import { INK, label, small, table, WIDTH } from './parts.js';

const CHART_HEIGHT = 110;
const MOST_CREDITORS = 4;

function heading({ vessel, month, isClosed, close }, { fleetName, logo, today }) {
  const closedOn = close ? ` on ${formatDate(utcDate(close.at))} by ${close.byName}` : '';
  const standing = isClosed
    ? { text: `Closed${closedOn}. These figures are final.`, color: INK.green }
    : { text: `Not closed. These figures are as at ${formatDate(today)}, and may change.`, color: INK.red };
  return [
    {
      columns: [
        {
          stack: [
            { text: fleetName, fontSize: 10, bold: true, color: INK.blue },
            { text: vessel.name, fontSize: 26, bold: true, color: INK.navy, marginTop: 4 },
            { text: `Owner’s report, ${formatMonth(month)}`, fontSize: 13, color: INK.grey },
          ],
        },
        ...(logo ? [{ image: logo, fit: [140, 60], width: 140, alignment: 'right' }] : []),
      ],
    },
    { canvas: [{ type: 'rect', x: 0, y: 0, w: WIDTH, h: 1.5, color: INK.navy }], margin: [0, 8, 0, 6] },
    { ...standing, bold: true },
  ];
}

function headlines({ month, spending, budget, year, yearBudget, unpaid, rates }) {
  const money = (cents) => formatMoney(cents, rates.base);
  function against({ count }, comparison) {
    if (!comparison.cents) return countOf(count, 'entry', 'entries');
    const [left, { unbudgeted }] = [leftOf(comparison), comparison];
    const verdict = `${money(Math.abs(left))} ${left < 0 ? 'over' : 'under'} budget`;
    return unbudgeted.count > 0 ? `${verdict}\n${money(unbudgeted.converted)} had no budget` : verdict;
  }
  const tile = (name, { converted }, note) => ({
    fillColor: INK.wash,
    margin: [6, 6, 6, 6],
    stack: [
      label(name),
      { text: money(converted), fontSize: 17, bold: true, color: INK.navy, margin: [0, 2, 0, 1] },
      small(note),
    ],
  });
  const tiles = [
    tile(`Spent in ${formatMonth(month, 'MMMM')}`, spending.total, against(spending.total, budget.total)),
    tile(`${month.slice(0, 4)} so far`, year.total, against(year.total, yearBudget.total)),
    tile('Unpaid at the month’s end', unpaid, countOf(unpaid.count, 'entry', 'entries')),
  ];
  const layout = { hLineWidth: () => 0, vLineWidth: (line) => (line % 3 ? 8 : 0), vLineColor: () => 'white' };
  return { marginTop: 12, layout, table: { widths: ['*', '*', '*'], body: [tiles] } };
}

function chart({ month, year, yearBudget, rates }) {
  const bars = monthsOfYear(month.slice(0, 4)).map((each) => ({
    month: each,
    cents: year.byMonth.get(each)?.converted,
    budget: yearBudget.byMonth.get(each)?.cents,
  }));
  const tallest = Math.max(1, ...bars.flatMap(({ cents = 0, budget = 0 }) => [cents, budget]));
  const step = WIDTH / bars.length;
  const topOf = (cents) => CHART_HEIGHT * (1 - Math.max(0, cents) / tallest);
  const shapes = bars.flatMap(({ cents = 0, budget, ...bar }, index) => [
    {
      x: step * index + 8,
      w: step - 16,
      y: topOf(cents),
      h: CHART_HEIGHT - topOf(cents),
      color: bar.month === month ? INK.blue : INK.pale,
    },
    ...(budget ? [{ x: step * index + 4, w: step - 8, y: topOf(budget), h: 1, color: INK.navy }] : []),
  ]);
  const base = { x: 0, y: CHART_HEIGHT, w: WIDTH, h: 0.5, color: INK.grey };
  const under = (bar) =>
    small(
      [formatMonth(bar.month, 'MMM'), bar.month <= month ? `\n${(bar.cents / 100_000).toFixed(1)}` : ''].join(
        '',
      ),
      { alignment: 'center' },
    );
  return {
    unbreakable: true,
    marginTop: 18,
    stack: [
      {
        columns: [
          label(`By month, thousand ${rates.base}`, { color: INK.navy }),
          small(yearBudget.total.cents ? 'The line is the budget' : '', { alignment: 'right' }),
        ],
      },
      { canvas: [...shapes, base].map((shape) => ({ type: 'rect', ...shape })), margin: [0, 6, 0, 3] },
      { columns: bars.map(under) },
    ],
  };
}

function standings({ balances, debts, rates }, nameOf) {
  const shown = balances.filter(({ archived, cents }) => !archived || cents !== 0);
  const owed = byCreditor(debts, { rates, nameOf })
    .map(({ name, owed: { converted } }) => [name, converted])
    .sort(([, a], [, b]) => b - a);
  const others = owed.length > MOST_CREDITORS + 1 ? owed.splice(MOST_CREDITORS) : [];
  if (others.length) owed.push([countOf(others.length, 'other'), sumOf(others.map(([, cents]) => cents))]);
  const lists = [
    [
      'Balances at the month’s end',
      shown.map((each) => [
        each.name + (each.estimates ? ', with an estimate' : ''),
        formatMoney(each.cents, each.currency),
      ]),
    ],
    ['Unpaid, owed to', owed.map(([name, cents]) => [name, formatMoney(cents, rates.base)])],
  ].filter(([, rows]) => rows.length > 0);
  return {
    columnGap: 24,
    columns: lists.map(([title, rows]) => table({ heads: [title, ''], widths: ['*', 'auto'], rows })),
  };
}

export const firstPage = (figures, { nameOf, remarks, ...about }) => [
  ...heading(figures, about),
  ...(figures.gaps.length
    ? [{ text: `${describeGaps(figures.gaps)}. Those amounts are left out.`, color: INK.red }]
    : []),
  headlines(figures),
  summaryTable(figures, nameOf),
  chart(figures),
  standings(figures, nameOf),
  ...(remarks
    ? [
        label('The manager’s remarks', { color: INK.navy, marginTop: 18 }),
        { text: remarks, fontSize: 9.5, lineHeight: 1.2, marginTop: 4 },
      ]
    : []),
];
