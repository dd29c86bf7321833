import { formatDate } from '../../domain/dates.js';
import { countOf } from '../../domain/describe.js';
import { payeeOf } from '../../domain/finance/entries.js';
import { isVessels, joinLines, linesOf } from '../../domain/finance/lines.js';
import { listOfPayments, paymentLabel } from '../../domain/finance/payments.js';
import { RATE_MISSING } from '../../domain/finance/rates.js';
import { breakdownsOf, RECAP_COLUMNS } from '../../domain/finance/recap.js';
import { chargeOn } from '../../domain/finance/value.js';
import { formatFigure, formatMoney } from '../../domain/money.js';
import { makePdf, right, RULED } from '../pdf/document.js';

const head = (text, alignment) => ({ text, alignment, bold: true });

function summary({ sections, whole }) {
  const rows = [...sections, whole].flatMap((section) =>
    section.rows.map((row, index) => [
      { text: index === 0 ? `${section.title} (${section.entries.length})` : '', bold: true },
      { text: row.incomplete ? `${row.label}, ${RATE_MISSING}` : row.label, bold: row.converted },
      ...Object.keys(RECAP_COLUMNS).map((column) =>
        right(formatFigure(row[column], row.currency), row.converted),
      ),
    ]),
  );
  const heads = [
    head('Type'),
    head('Currency'),
    ...Object.values(RECAP_COLUMNS).map((title) => head(title, 'right')),
  ];
  return {
    layout: RULED,
    fontSize: 9.5,
    margin: [0, 16, 0, 8],
    table: { headerRows: 1, widths: ['*', 100, 92, 92, 92], body: [heads, ...rows] },
  };
}

const inBase = (cents) => (cents === undefined ? RATE_MISSING : formatMoney(cents));

/** `rows` are `{ name, tally }`, some of them a department's. */
function breakdown(title, rows, base) {
  const body = rows.map(({ name, tally, isDepartment, inDepartment }) => [
    { text: name, bold: isDepartment, marginLeft: inDepartment ? 10 : 0 },
    right(tally.gaps.length > 0 ? RATE_MISSING : ''),
    right(formatMoney(tally.converted), isDepartment),
  ]);
  const heads = [head(title), '', head(`In ${base}`, 'right')];
  return {
    layout: RULED,
    fontSize: 9.5,
    marginTop: 16,
    table: { headerRows: 1, keepWithHeaderRows: 1, widths: ['*', 92, 92], body: [heads, ...body] },
  };
}

function details(entry, lines, { vessels, nameOf }) {
  const money = (cents) => formatMoney(cents, entry.currency);
  const filed = ({ categoryId, cents }) =>
    [nameOf('categories', categoryId), entry.split && money(cents)].filter(Boolean).join(' ');
  const [charged, references] = [chargeOn(entry), listOfPayments(entry, 'reference')];
  return [
    payeeOf(entry, nameOf),
    entry.invoiceNumber && `No. ${entry.invoiceNumber}`,
    entry.note,
    vessels.length > 1 && nameOf('vessels', entry.vesselId),
    ...lines.map(filed),
    entry.taxCents && `Tax ${money(entry.taxCents)}`,
    charged && `Charged ${formatMoney(charged.cents, charged.currency)}`,
    references && `Ref. ${references}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function listing({ title, entries }, context) {
  const { rates, today } = context;
  const rows = entries
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .map((entry) => {
      const lines = linesOf(entry, rates, isVessels);
      const { cents, converted, owed } = joinLines(lines);
      return [
        formatDate(entry.date, 'D MMM'),
        details(entry, lines, context),
        paymentLabel(entry, today),
        right(owed ? formatMoney(owed, entry.currency) : ''),
        right(formatMoney(cents, entry.currency)),
        right(inBase(converted)),
      ];
    });
  // The title is part of the head, so that it is repeated on each page too.
  const heads = [
    [{ text: title, colSpan: 6, fontSize: 12, bold: true }, '', '', '', '', ''],
    [
      head('Date'),
      head('Details'),
      head('Payment'),
      ...['Unpaid', 'Amount', `In ${rates.base}`].map((text) => head(text, 'right')),
    ],
  ];
  return {
    layout: RULED,
    marginTop: 16,
    table: {
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: [28, 189, 38, 86, 86, 58],
      body: [...heads, ...rows],
    },
  };
}

export function recapPdf(recap, context) {
  const { title, vessels, today, rates } = context;
  const { byVessel, byCategory } = breakdownsOf(recap, context);
  const names = vessels.map(({ name }) => name).sort();
  return makePdf({
    title,
    content: [
      { text: title, fontSize: 18, bold: true },
      {
        text: `${names.join(', ')} · ${countOf(recap.whole.entries.length, 'entry', 'entries')} · as at ${formatDate(today)}`,
        fontSize: 9.5,
        marginTop: 4,
      },
      summary(recap),
      ...recap.besides.map(({ label, words, tally }) => ({
        text: `${label}: ${words}${tally.gaps.length > 0 ? `, ${RATE_MISSING}` : ''}`,
        fontSize: 9.5,
        marginBottom: 2,
      })),
      { text: `Rates used: ${recap.ratesUsed.join(' · ') || 'none needed'}`, fontSize: 9.5 },
      {
        text: `Each entry is converted and rounded once${recap.hasCharges ? ', or counts as what was charged' : ''}. One whose rate is missing is left out of the converted sums.`,
        marginTop: 2,
      },
      ...(byVessel.length > 1 ? [breakdown('By vessel', byVessel, rates.base)] : []),
      ...(byCategory.length > 0 ? [breakdown('By category', byCategory, rates.base)] : []),
      ...recap.sections
        .filter((section) => section.entries.length > 0)
        .map((section) => listing(section, context)),
    ],
  });
}
