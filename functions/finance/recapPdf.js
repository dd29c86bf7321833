import pdfmake from 'pdfmake';
import fonts from 'pdfmake/fonts/Roboto.js';
import { formatDate } from '../../domain/dates.js';
import { countOf } from '../../domain/describe.js';
import { payeeOf } from '../../domain/finance/entries.js';
import { listOfPayments, owedAmount, paymentLabel } from '../../domain/finance/payments.js';
import { RATE_MISSING } from '../../domain/finance/rates.js';
import { RECAP_COLUMNS } from '../../domain/finance/recap.js';
import { inBase, signedCents } from '../../domain/finance/totals.js';
import { formatMoney } from '../../domain/money.js';

// PDF's built-in fonts lose Ł, Greek and Cyrillic.
pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fonts.Roboto).includes(path));

const RULED = {
  hLineWidth: (row) => (row === 0 ? 0 : 0.5),
  hLineColor: (row) => (row === 1 ? 'black' : '#BBBBBB'),
  vLineWidth: () => 0,
  paddingLeft: (column) => (column === 0 ? 0 : 6),
  paddingRight: () => 0,
  paddingTop: () => 3,
  paddingBottom: () => 3,
};

const right = (text, bold) => ({ text, bold, alignment: 'right' });
const head = (text, alignment) => ({ text, alignment, bold: true });

function summary({ sections, whole }) {
  const rows = [...sections, whole].flatMap((section) =>
    section.rows.map((row, index) => [
      { text: index === 0 ? `${section.title} (${section.entries.length})` : '', bold: true },
      { text: row.incomplete ? `${row.label}, ${RATE_MISSING}` : row.label, bold: row.converted },
      ...Object.keys(RECAP_COLUMNS).map((column) => right(formatMoney(row[column]), row.converted)),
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
    table: { headerRows: 1, widths: ['*', 110, 80, 80, 80], body: [heads, ...rows] },
  };
}

function lines({ title, entries }, { vessels, rates, today, nameOf }) {
  function details(entry) {
    const filed = [
      vessels.length > 1 && nameOf('vessels', entry.vesselId),
      nameOf('categories', entry.categoryId),
    ];
    const references = listOfPayments(entry, 'reference');
    return [payeeOf(entry, nameOf), entry.note, ...filed, references && `Ref. ${references}`]
      .filter(Boolean)
      .join(' · ');
  }
  const rows = entries
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .map((entry) => [
      formatDate(entry.date, 'D MMM'),
      details(entry),
      paymentLabel(entry, today),
      right(owedAmount(entry) ? formatMoney(owedAmount(entry), entry.currency) : ''),
      right(formatMoney(signedCents(entry), entry.currency)),
      right(inBase(entry, rates) === undefined ? RATE_MISSING : formatMoney(inBase(entry, rates))),
    ]);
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
      widths: [28, 223, 38, 68, 70, 58],
      body: [...heads, ...rows],
    },
  };
}

export function recapPdf(recap, context) {
  const { title, vessels, today } = context;
  const names = vessels.map(({ name }) => name).sort();
  return pdfmake
    .createPdf({
      info: { title, creator: 'Middlewatch' },
      pageSize: 'A4',
      pageMargins: [40, 40, 40, 48],
      defaultStyle: { fontSize: 8 },
      footer: (page, pages) => ({
        margin: [40, 16, 40, 0],
        columns: [title, { ...right(`Page ${page} of ${pages}`), width: 80 }],
      }),
      content: [
        { text: title, fontSize: 18, bold: true },
        {
          text: `${names.join(', ')} · ${countOf(recap.whole.entries.length, 'entry', 'entries')} · as at ${formatDate(today)}`,
          fontSize: 9.5,
          marginTop: 4,
        },
        summary(recap),
        { text: `Rates used: ${recap.ratesUsed.join(' · ') || 'none needed'}`, fontSize: 9.5 },
        {
          text: 'Each line is converted and rounded once. A line whose rate is missing is left out of the converted sums.',
          marginTop: 2,
        },
        ...recap.sections
          .filter((section) => section.entries.length > 0)
          .map((section) => lines(section, context)),
      ],
    })
    .getBuffer();
}
