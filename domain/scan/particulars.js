// What a bill is, and the details that it gives only sometimes. Each is left out unless it is plain.
import { findDates } from './dates.js';
import { withKinds } from './labels.js';
import { WEIGHTS } from './pricedRows.js';
import { taxWithin } from './total.js';
import { BY_CARD, CASH, CHANGE, TAX } from './words.js';

const CREDIT_NOTE =
  /(^\W*| {2})(credit (note|memo)|(facture d')?avoir\b|gutschrift|nota (di|de) credito|credit(nota|factuur)|kreditnota|refund( receipt)?\W*$)/;
const BILL = /invoice|fa[ck]tu(?!r(e[rd]|ing))|fattura|rechnung|payment terms|請求書/;
const SLIP = /(?<!upon |on |of )receipt|ticket|kassa?bon|quittung|scontrino|kvitt|\d:[0-5]\d/;
const PAID =
  /^\W*paid\W*$|(?<!be |not |until )paid (in full|with)|approved\W*$|\bauth\w*\W+(code|no)\b|simplificada|contactless|\baid\W+a0|acquittee?\b|(?<!nicht )bezahlt\W*$|zahlung erfolgte?\b|reeds (betaald|voldaan)|vooruitbetaald|(balance|amount due|to pay)\b\D{0,40}(?<![\d.,])0[.,]00\D*$/;
const NEGATIVE = /(?<![-\w])-(?:[€$£]|[a-z]{3} ?)?\d|[€$£]-\d|\d[.,]\d\d-\s*$/;

/** `refund` for a credit note, `expense` for what has been paid, and `invoice` for a bill that has not. */
export function findKind({ lines, rows, cents, dueDate }) {
  const says = (words) => lines.some((line) => words.test(line));
  const holders = rows.filter((row) => row.cents === cents);
  const totals = holders.filter(({ weight, label }) => weight >= WEIGHTS.total && !BY_CARD.test(label));
  const isNegative = totals.length > 0 && totals.every(({ text }) => NEGATIVE.test(text));
  if (isNegative || lines.slice(0, 20).some((line) => CREDIT_NOTE.test(line) && !/\d[.,]\d\d\W*$/.test(line)))
    return 'refund';
  const isPayment = ({ label }) =>
    CASH.test(label) || (BY_CARD.test(label) && !/\b(due|to be|terms)\b/.test(label));
  const showsPayment =
    holders.some(isPayment) || (says(CASH) && rows.some(({ label }) => CHANGE.test(label)));
  // Beside a due date, "payment" says how to pay.
  if ((showsPayment && !dueDate) || says(PAID)) return 'expense';
  // A till roll may speak of invoices in its small print.
  const isBill = lines.some((line, index) => BILL.test(line) && (index < lines.length * 0.75 || !says(SLIP)));
  if (dueDate || isBill) return 'invoice';
  return says(SLIP) ? 'expense' : undefined;
}

const DATE_LABELS = {
  due: /(?<!amount |total |balance |change )\bdue\b|pay(?:able)? by|echeance|scadenza|vencimiento|fallig|zahlbar bis|verval|forfall/,
  other: /invoice|issue|factu|rechnung|order|deliv/,
};

export const findDueDate = (lines, monthFirst, issuedOn) =>
  withKinds(findDates(lines, { monthFirst }), lines, DATE_LABELS).find(
    ({ kind, date }) => kind === 'due' && !(date < issuedOn),
  )?.date;

const NUMBER =
  /(?:invoice|fa[ck]tuu?r[ae]?|fattura|rechnungs?|credit note)[ -]?(?:number|nummer|n[uú]m(?:ero)?|n[or°º]?|#)?[\s.:#]+((?:[a-z]{1,6}[/-]?)?\d[a-z\d/-]{0,30})(?![a-z\d/-]|[.,]\d| \d)/i;

export const findInvoiceNumber = (printed) =>
  printed
    .map((line) => NUMBER.exec(line))
    .find(
      (match) => match && !startsWithDate(match.input.slice(match.index + match[0].length - match[1].length)),
    )?.[1];

const startsWithDate = (text) => findDates([text.toLowerCase()])[0]?.before === '';

/** The tax in a total: one figure, or those of several rates, which the net amount or the rate bears out. */
export function findTax(rows, cents, taxRates) {
  const all = new Set(rows.flatMap(({ figures }) => figures));
  const taxes = rows
    .filter(({ label }) => TAX.test(label))
    .map(({ figures }) => Math.min(...figures))
    .filter((tax) => tax < cents / 4);
  const sum = [...new Set(taxes)].reduce((total, tax) => total + tax, 0);
  const isBorneOut = (tax) =>
    all.has(cents - tax) || taxRates.some((rate) => Math.abs(taxWithin(cents, rate) - tax) <= 1);
  return [sum, ...taxes].find((tax) => tax && isBorneOut(tax));
}
