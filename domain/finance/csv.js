import Papa from 'papaparse';
import { monthOf } from '../dates.js';
import { decimalMarkOf, plainAmount } from '../money.js';
import { countedCopy } from '../records.js';
import { EXPENSE_KINDS } from '../tables/finance.js';
import { payeeOf } from './entries.js';
import { listOfPayments, overpaidAmount, owedAmount, paymentLabel } from './payments.js';
import { RATE_MISSING, formatRate } from './rates.js';
import { inBase, signedCents } from './totals.js';

// Without it, Excel reads the file in the computer's old code page.
const BYTE_ORDER_MARK = '\uFEFF';
// What a spreadsheet would run as a formula. A refund's negative amount is not one.
const FORMULA = /^(?!-\d+[.,]\d\d$)[=+\-@\t\r]/;

/** Entries as CSV for the Excel of `locale`: where the decimal mark is a comma, it expects semicolons. */
export function entriesCsv(records, { rates, nameOf, locale, today }) {
  const mark = decimalMarkOf(locale);
  const amount = (cents) => (cents === undefined ? '' : plainAmount(cents).replace('.', mark));
  const rate = (toBase) => (toBase ? formatRate(toBase).replace('.', mark) : RATE_MISSING);
  const columns = {
    Date: (entry) => entry.date,
    Vessel: (entry) => nameOf('vessels', entry.vesselId),
    Type: (entry) => EXPENSE_KINDS[entry.kind],
    Category: (entry) => nameOf('categories', entry.categoryId),
    'Supplier or crew member': (entry) => payeeOf(entry, nameOf),
    Note: (entry) => entry.note,
    Currency: (entry) => entry.currency,
    Amount: (entry) => amount(signedCents(entry)),
    [`Rate to ${rates.base}`]: (entry) => rate(rates.rateFor(monthOf(entry.date), entry.currency)),
    [`Amount in ${rates.base}`]: (entry) => amount(inBase(entry, rates)),
    Payment: (entry) => paymentLabel(entry, today),
    'Still to pay': (entry) => amount(owedAmount(entry)),
    'Due date': (entry) => entry.dueDate,
    'Own pocket': (entry) => (entry.ownPocket ? 'Yes' : 'No'),
    Receipt: (entry) => (entry.receiptPath ? 'Yes' : 'No'),
    'Logged by': (entry) => nameOf('users', entry.createdBy),
    'Overpaid by': (entry) => amount(overpaidAmount(entry)),
    'Paid on': (entry) => listOfPayments(entry, 'date'),
    'Payment reference': (entry) => listOfPayments(entry, 'reference'),
  };
  const cells = Object.values(columns);
  const data = records
    .map(countedCopy)
    .filter(Boolean)
    .map((entry) => cells.map((cell) => cell(entry)));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      { fields: Object.keys(columns), data },
      { delimiter: mark === ',' ? ';' : ',', escapeFormulae: FORMULA },
    )
  );
}
