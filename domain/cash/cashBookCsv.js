import { spreadsheetFor } from '../spreadsheet.js';
import { describeRow } from './cashBookWords.js';

export function cashBookCsv(book, { account, nameOf, locale }) {
  const { amount, csv } = spreadsheetFor(locale);
  const rowOf = (row) => {
    const { title, details } = describeRow(row, nameOf);
    return [row.date, title, details, account.currency, amount(row.cents), amount(row.balance)];
  };
  return csv(
    ['Date', 'What', 'Details', 'Currency', 'Amount', 'Balance'],
    [
      [book.start, 'Balance brought forward', '', account.currency, '', amount(book.opening)],
      ...book.rows.map(rowOf),
    ],
  );
}
