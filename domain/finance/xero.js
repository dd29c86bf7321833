// Xero's import of bills. Its headings must stay as they are.
import { formatDate } from '../dates.js';
import { plainAmount } from '../money.js';
import { toCsv } from '../spreadsheet.js';
import { creditorName } from './debts.js';
import { shortId } from './entries.js';
import { lineShare, linesOf } from './lines.js';
import { chargeOn, worthOf } from './value.js';

const HEADINGS =
  '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,*InvoiceDate,*DueDate,Total,InventoryItemCode,Description,*Quantity,*UnitAmount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency'.split(
    ',',
  );
const MOST_ROWS = 500;

// Rows with one number become one bill, whoever their suppliers are. Xero may have the bill that a correction replaces.
const billNumber = ({ id, invoiceNumber, replaces }) =>
  [invoiceNumber, `MW-${shortId({ id })}`, replaces && `replaces MW-${shortId({ id: replaces })}`]
    .filter(Boolean)
    .join(' ');

function rowOf(line, { nameOf, categories, monthFirst }) {
  const { entry, categoryId, charterId } = line;
  // The file has no column for a rate, so what the bank charged goes in place of the receipt's amount.
  const { cents, currency } = chargeOn(entry) ?? entry;
  // Xero honours a line's tax only if the amounts exclude it.
  const tax = entry.taxCents ? lineShare(line, worthOf(entry, { base: currency }, entry.taxCents)) : 0;
  const day = (date) => formatDate(date, monthFirst ? 'MM/DD/YYYY' : 'DD/MM/YYYY');
  const cells = {
    '*ContactName': creditorName(entry, nameOf),
    '*InvoiceNumber': billNumber(entry),
    '*InvoiceDate': day(entry.date),
    '*DueDate': day(entry.dueDate ?? entry.date),
    Description: [entry.ownPocket && entry.supplier, entry.note ?? nameOf('categories', categoryId)]
      .filter(Boolean)
      .join(': '),
    '*Quantity': 1,
    '*UnitAmount': plainAmount(lineShare(line, cents) - tax),
    '*AccountCode': categories.get(categoryId)?.code,
    TaxAmount: plainAmount(tax),
    TrackingName1: 'Vessel',
    TrackingOption1: nameOf('vessels', entry.vesselId),
    ...(charterId && { TrackingName2: 'Charter', TrackingOption2: nameOf('charters', charterId) }),
    Currency: currency,
  };
  return HEADINGS.map((heading) => cells[heading]);
}

/** The texts of as many files as it takes. No bill is cut in two. */
export function xeroFiles(records, { rates, within, ...context }) {
  const files = [[]];
  for (const record of records) {
    const rows = linesOf(record, rates, within).map((line) => rowOf(line, context));
    if (files.at(-1).length + rows.length > MOST_ROWS) files.push([]);
    files.at(-1).push(...rows);
  }
  return files.map((rows) => toCsv(HEADINGS, rows));
}
