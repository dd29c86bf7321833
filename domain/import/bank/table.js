import { amountReader, isBlank } from '../amounts.js';
import { currencyMeant, isCurrency, signInHeading } from '../currency.js';
import { dateReader } from '../dates.js';
import { CURRENCY, IDENTIFIER, wordsOf } from '../headings.js';
import { ask, quoted } from '../questions.js';
import { findTable, isCutAtComma } from '../table.js';
import { checkBalances, runningBalance } from './balances.js';
import { findColumns, isHeading } from './columns.js';
import { descriptionOf, inCurrency, plainLine } from './lines.js';
import { says, sortRows, stopAt } from './rows.js';
import { usualSign, withSigns } from './signs.js';
import { sideIn } from './words.js';

const isChosen = (index) => index !== undefined;

const hasLines = ({ columns }) =>
  columns.some(({ isOfDates }) => isOfDates) && columns.some(({ isOfAmounts }) => isOfAmounts);

/** Each row's `{ row, date, cents, side, fee, balance, currency, description }`, with the sign that the file gives it. */
function linesOf(rows, { table, columns, readAmount, options }) {
  const otherDates = table.columns
    .filter(({ isOfDates, words }) => isOfDates && !IDENTIFIER.test(words))
    .map(({ index }) => index);
  const readDate = dateReader(rows, [columns.date, ...otherDates], options.dateOrder);
  function amountsIn(index) {
    return rows.map((row) => {
      if (isCutAtComma(table, row, index)) stopAt(row, 'has an amount that a comma has cut in two');
      return readAmount(row.cells[index]) ?? stopAt(row, `has ${quoted(row.cells[index])} for an amount`);
    });
  }
  const [amounts, debits, credits, fees] = ['amount', 'debit', 'credit', 'fee'].map((role) =>
    amountsIn(columns[role]),
  );
  const [debitSign, creditSign, feeSign] = [debits, credits, fees].map((each) =>
    usualSign(each.map(({ cents }) => cents)),
  );
  const stated =
    signInHeading(table.headings[columns.amount ?? columns.debit ?? columns.credit]) ??
    table.titles.find((row) => says(row, CURRENCY))?.cells.find(isCurrency);

  return rows.map((row, place) => {
    const cell = (role) => row.cells[columns[role]];
    const [amount, debit, credit] = [amounts[place], debits[place], credits[place]];
    const balance = isBlank(cell('balance')) ? undefined : readAmount(cell('balance'));
    const sign = amount.sign || debit.sign || credit.sign;
    return {
      row,
      date: readDate(cell('date')),
      cents: isChosen(columns.amount) ? amount.cents : credit.cents * creditSign - debit.cents * debitSign,
      side:
        amount.side ??
        (isChosen(columns.amount) ? sideIn(cell('direction'), wordsOf(cell('direction'))) : undefined),
      fee: fees[place].cents * feeSign,
      balance: balance && (balance.side ? balance.side * Math.abs(balance.cents) : balance.cents),
      currency: currencyMeant(cell('currency') || sign || stated, options.currency) ?? cell('currency'),
      description: descriptionOf(columns.description.map((index) => row.cells[index])),
    };
  });
}

/** If one balance runs through every line, the currencies beside them are only those of the purchases. */
function ownLines(lines, currency) {
  const run = new Set(lines.map((line) => line.currency)).size > 1 && runningBalance(lines);
  return run && run.links > 0 && run.breaks.length === 0 ? lines : inCurrency(lines, currency);
}

export function readTable(file, options, found) {
  const table = findTable(file, { isHeading, suits: hasLines, sheet: options.sheet });
  const chosen = options.columns ?? findColumns(table, options.currency);
  const columns = { ...chosen, description: [chosen.description ?? []].flat() };
  Object.assign(found, { table, columns });
  const money = [columns.amount, columns.debit, columns.credit].filter(isChosen);
  const askForColumns = (question) => ask('columns', question, { examples: table.rows.slice(0, 3) });
  if (!isChosen(columns.date) || money.length === 0)
    askForColumns(`Which column holds the ${isChosen(columns.date) ? 'amount' : 'date, with its year'}?`);

  const { booked, pending, blank } = sortRows(table, columns);
  if (booked.length + pending === 0) askForColumns('No row has both a date and an amount in these columns.');
  const readAmount = amountReader(booked, [...money, columns.fee, columns.balance].filter(isChosen), options);
  const context = { table, columns, readAmount, options };
  const { lines: signed, purchasesPositive } = withSigns(linesOf(booked, context), context);
  const lines = ownLines(
    signed.map((line) => ({ ...line, cents: line.cents - line.fee })),
    options.currency,
  );
  const taken = new Set(booked);
  return {
    lines: lines.map(plainLine),
    pending,
    blank,
    foreign: booked.length - lines.length,
    purchasesPositive,
    ...checkBalances(lines, [...table.titles, ...table.rows.filter((row) => !taken.has(row))], readAmount),
  };
}
