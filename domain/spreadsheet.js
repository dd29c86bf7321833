import Papa from 'papaparse';
import { decimalMarkOf } from './figures.js';
import { plainAmount } from './money.js';

// Without it, Excel reads the file in the computer's old code page.
const BYTE_ORDER_MARK = '\uFEFF';
// What a spreadsheet would run as a formula. A negative amount is not one.
const FORMULA = /^(?!-\d+[.,]\d\d$)[=+\-@\t\r]/;

export const toCsv = (fields, data, delimiter = ',') =>
  Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA });

/** Writes CSV for the Excel of `locale`: where the decimal mark is a comma, that expects semicolons. */
export function spreadsheetFor(locale) {
  const mark = decimalMarkOf(locale);
  return {
    mark,
    amount: (cents) => (cents === undefined ? '' : plainAmount(cents).replace('.', mark)),
    csv: (fields, data) => BYTE_ORDER_MARK + toCsv(fields, data, mark === ',' ? ';' : ','),
  };
}
