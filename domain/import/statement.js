import { readCamt } from './bank/camt.js';
import { readOfx } from './bank/ofx.js';
import { readTable } from './bank/table.js';
import { openFile } from './file.js';
import { findAll } from './markup.js';
import { untilAsked } from './questions.js';

/**
 * What a statement says.
 *
 * @typedef {object} Statement
 * @property {{ date, cents, description }[]} lines  Those that are booked, in one currency. Money out is negative.
 * @property {number} pending  How many were left out as pending or declined.
 * @property {number} foreign  How many were left out as in another currency.
 * @property {number[]} [blank]  The rows that were left out for having a date but no amount.
 * @property {{ date, cents }} [closing]  The last balance that it prints.
 * @property {{ agrees, row? }} [check]  Whether its balances bear the lines out, and the first row where they do not.
 * @property {string[]} [accounts]  The bank's accounts in the file. The option `account` picks one.
 */

/** The Statement in an opened file, or a Question. A table also gives its `table`, and the `columns` that were used. */
export const statementIn = (file, options = {}) =>
  untilAsked((found) => {
    if (!file.markup) return readTable(file, options, found);
    return (findAll(file.markup, 'OFX').length > 0 ? readOfx : readCamt)(file.markup, options);
  });

/**
 * Reads CSV, XLSX, OFX or CAMT.053. It gives `{ lines }`, or `{ ask }` with the name of the option that it still
 * needs. `options` are `{ currency, dateOrder, purchasesPositive, columns, decimalMark, sheet, account }`.
 * A file that cannot be read is a Refusal.
 */
export const readStatement = async (bytes, options) => statementIn(await openFile(bytes), options);
