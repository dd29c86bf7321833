import { accountsOf } from '../cash/accounts.js';
import { monthOf } from '../dates.js';
import { spreadsheetFor } from '../spreadsheet.js';
import { EXPENSE_KINDS } from '../tables/finance.js';
import { authorName, pagesOf, payeeOf, receiptFileNames } from './entries.js';
import { lineShare, linesOf } from './lines.js';
import { listOfPayments, overpaidAmount, paymentLabel } from './payments.js';
import { RATE_MISSING, formatRate, rateBetween } from './rates.js';
import { exchangeTally } from './totals.js';
import { chargeOn, worthOf } from './value.js';

function rateOf(entry, rates) {
  if (!chargeOn(entry)) return rates.rateFor(monthOf(entry.date), entry.currency);
  const worth = worthOf(entry, rates);
  return worth && rateBetween(entry.cents, worth);
}

function differenceOn(entry, rates) {
  const { count, gaps, converted } = exchangeTally([entry], rates);
  return count > 0 && gaps.length === 0 ? converted : undefined;
}

/**
 * A row for each line of the entries, or for those `within` a filter.
 * `categories` is a Map by id.
 */
export function entriesCsv(records, { rates, nameOf, categories, within, locale, today }) {
  const { mark, amount, csv } = spreadsheetFor(locale);
  const rate = (toBase) => (toBase === undefined ? RATE_MISSING : formatRate(toBase).replace('.', mark));
  const shareOf = (figureOf) => (entry, line) => amount(lineShare(line, figureOf(entry)));
  const columns = {
    Date: (entry) => entry.date,
    Vessel: (entry) => nameOf('vessels', entry.vesselId),
    Type: (entry) => EXPENSE_KINDS[entry.kind],
    Category: (_, line) => nameOf('categories', line.categoryId),
    'Supplier or crew member': (entry) => payeeOf(entry, nameOf),
    Note: (entry) => entry.note,
    Currency: (entry) => entry.currency,
    Amount: (_, line) => amount(line.cents),
    [`Rate to ${rates.base}`]: (entry) => rate(rateOf(entry, rates)),
    [`Amount in ${rates.base}`]: (_, line) => amount(line.converted),
    Payment: (entry) => paymentLabel(entry, today),
    'Still to pay': (_, line) => amount(line.owed),
    'Due date': (entry) => entry.dueDate,
    'Own pocket': (entry) => (entry.ownPocket ? 'Yes' : 'No'),
    Receipt: (entry) => (pagesOf(entry).length > 0 ? 'Yes' : 'No'),
    'Logged by': (entry) => authorName(entry, nameOf),
    'Overpaid by': shareOf(overpaidAmount),
    'Paid on': (entry) => listOfPayments(entry, 'date'),
    'Payment reference': (entry) => listOfPayments(entry, 'reference'),
    'Category code': (_, line) => categories.get(line.categoryId)?.code,
    Department: (_, line) => categories.get(line.categoryId)?.department,
    Split: ({ split }, line) => split && `${line.index + 1} of ${split.cents.length}`,
    'Invoice number': (entry) => entry.invoiceNumber,
    Tax: shareOf((entry) => entry.taxCents),
    [`Tax in ${rates.base}`]: shareOf((entry) => entry.taxCents && worthOf(entry, rates, entry.taxCents)),
    Charged: shareOf((entry) => chargeOn(entry)?.cents),
    'Charged in': (entry) => chargeOn(entry)?.currency,
    [`Lost on exchange in ${rates.base}`]: shareOf((entry) => differenceOn(entry, rates)),
    'Paid from': (entry) =>
      accountsOf(entry)
        .map((id) => nameOf('moneyAccounts', id))
        .join(', '),
    Charter: (_, line) => line.charterId && nameOf('charters', line.charterId),
    'Receipt files': (entry) => receiptFileNames(entry).join('; '),
    Reference: (entry, line) => `${entry.id}/${line.index + 1}`,
    Replaces: (entry) => entry.replaces,
  };
  const cells = Object.values(columns);
  const data = records
    .flatMap((record) => linesOf(record, rates, within))
    .map((line) => cells.map((cell) => cell(line.entry, line)));
  return csv(Object.keys(columns), data);
}
