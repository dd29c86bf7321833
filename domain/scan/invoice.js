import { findCurrency, homesOf } from './currency.js';
import { findIssueDate } from './issueDate.js';
import { plainLine, printedLines, withoutBlanks } from './lines.js';
import { findSupplier } from './supplier.js';
import { findTotal } from './total.js';

/** Reads `{ supplier, date, cents, currency }` from recognised text. What is not found is left out. */
export function readInvoice(text) {
  const printed = printedLines(text);
  const lines = printed.map(plainLine);
  const cents = findTotal(lines);
  const homes = homesOf(printed);
  const currency = findCurrency(lines, cents, homes);
  const date = findIssueDate(lines, (currency ?? homes[0]) === 'USD');
  // With neither a total nor a date, the first line is more likely noise than a name.
  return withoutBlanks({ supplier: (cents || date) && findSupplier(printed), date, cents, currency });
}
