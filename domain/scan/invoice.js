import { excessOf } from '../money.js';
import { findCurrency } from './currency.js';
import { homesOf, KUNA } from './homes.js';
import { findIssueDate } from './issueDate.js';
import { plainLine, printedLines, withoutBlanks } from './lines.js';
import { findDueDate, findInvoiceNumber, findKind, findTax } from './particulars.js';
import { pricedRows } from './pricedRows.js';
import { findSupplier } from './supplier.js';
import { findTotal, ratesIn } from './total.js';

const MONTH_FIRST = ['USD', 'CAD'];

/**
 * Reads `{ supplier, date, cents, otherCents, currency }` from recognised text, and where they are plain its `kind`,
 * `invoiceNumber`, `dueDate` and `taxCents`. What is not found is left out. `otherCents` are up to three other likely
 * totals, and `doubts` names the fields that may well be wrong.
 * It prefers one of the `suppliers` that the fleet knows, and takes no date after `today` for the bill's own.
 */
export function readInvoice(text, { suppliers = [], today } = {}) {
  const printed = printedLines(text);
  const lines = printed.map(plainLine);
  const [rows, taxRates, homes] = [pricedRows(lines), ratesIn(lines), homesOf(printed)];
  const total = findTotal(rows, taxRates);
  const money = findCurrency(printed, total.cents, homes);
  const origin = money.currency ?? homes[0]?.value;
  const monthFirst = MONTH_FIRST.includes(origin);
  const issue = findIssueDate(lines, { monthFirst, isOrderKnown: Boolean(origin), today });
  const { date } = issue;
  const currency = money.currency === KUNA.code && !(date < KUNA.until) ? 'EUR' : money.currency;
  const isPossible = (amount) => !excessOf(amount, currency);
  const cents = isPossible(total.cents) ? total.cents : undefined;
  const otherCents = total.otherCents?.filter(isPossible);
  // With neither a total nor a date, the first line is more likely noise than a name.
  if (!cents && !date) return withoutBlanks({ otherCents, currency });

  const name = findSupplier(printed, suppliers);
  const dueDate = findDueDate(lines, monthFirst, date);
  const found = { cents: total, currency: money, date: issue, supplier: name };
  return withoutBlanks({
    supplier: name.supplier,
    date,
    cents,
    otherCents,
    currency,
    kind: findKind({ lines, rows, cents, dueDate }),
    invoiceNumber: findInvoiceNumber(printed),
    dueDate,
    taxCents: findTax(rows, cents, taxRates),
    doubts: Object.keys(found).filter((field) => found[field][field] && found[field].isDoubted),
  });
}
