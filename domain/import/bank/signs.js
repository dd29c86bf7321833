import { CREDIT, DEBIT, holding, wordsOf } from '../headings.js';
import { ask, askForSign, quoted } from '../questions.js';
import { commonest, countIf, mostly } from '../tally.js';
import { runningBalance } from './balances.js';
import { unknownDirection } from './columns.js';
import { stopAt } from './rows.js';
import { INCOME, REPAYMENT, SPENDING } from './words.js';

// Only a bank account's statement has these, and there a minus is always money out.
const OF_A_BANK_ACCOUNT = holding(
  'iban bic counterparty value-date date-de-valeur data-valuta fecha-valor f-valor wertstellung* valutadatum tegenrekening*',
);
const OF_A_CARD = holding('card carte carta tarjeta *karte* *kaart*');

/** Debits or credits may each be printed with a minus or without. One that differs from its fellows is a reversal. */
export const usualSign = (amounts) => (mostly(amounts.filter(Boolean), (cents) => cents < 0) ? -1 : 1);

/** For lines of which some have a `side`. Where only one side is marked, the rest are on the other. */
function bySide(lines) {
  const marked = new Set(lines.flatMap(({ side }) => side ?? []));
  const sideOf = ({ side }) => side ?? (marked.size === 1 ? -[...marked][0] : 0);
  const signs = new Map(
    [-1, 1].map((side) => [
      side,
      side * usualSign(lines.filter((line) => sideOf(line) === side).map(({ cents }) => cents)),
    ]),
  );
  return lines.map((line) => ({ ...line, cents: line.cents * (signs.get(sideOf(line)) ?? 1) }));
}

/** Above nothing if the words of the lines suit their signs, and below if they go against them. */
function wordingOf(lines) {
  return lines.slice(0, 500).reduce((sum, { cents, row }) => {
    const cells = row.cells.map((cell) => wordsOf(cell));
    const has = (words) => cells.some((cell) => words.test(cell));
    return sum + Math.sign(cents) * (3 * has(REPAYMENT) + has(INCOME) - has(SPENDING));
  }, 0);
}

/** Whether money out is what these lines have as positive. Undefined unless the signs, words and balances agree. */
function arePurchasesPositive(lines, { columns }) {
  const [negative, positive] = [-1, 1].map((sign) =>
    countIf(lines, ({ cents }) => Math.sign(cents) === sign),
  );
  if (negative + positive === 0) return false;
  const run = runningBalance(lines);
  const balance = run?.links > run?.breaks.length ? run.sign : 0;
  const wording = wordingOf(lines);
  const isHeaded = (words) => columns.some((column) => words.test(column.words));

  if (balance < 0 && positive > negative && wording <= 0) return true;
  const isUsual =
    negative > positive ||
    (negative > 0 && (wording > 0 || isHeaded(OF_A_BANK_ACCOUNT))) ||
    (balance > 0 &&
      (wording > 0 || isHeaded(OF_A_BANK_ACCOUNT) || (negative === positive && !isHeaded(OF_A_CARD))));
  return isUsual && balance >= 0 && wording >= 0 ? false : undefined;
}

/** Asks, with a line of the usual kind, if `known` is undefined. */
function settled(lines, known) {
  const usual = usualSign(lines.map(({ cents }) => cents));
  const purchasesPositive =
    known ?? askForSign(lines.find(({ cents }) => Math.sign(cents) === usual) ?? lines[0]);
  return {
    purchasesPositive,
    lines: purchasesPositive ? lines.map((line) => ({ ...line, cents: -line.cents })) : lines,
  };
}

/** Gives the `lines` with money out negative, and `purchasesPositive` where that had to be settled. */
export function withSigns(lines, { table, columns, options }) {
  const askForColumns = (question) => ask('columns', question, { examples: table.rows.slice(0, 3) });
  if (columns.amount === undefined) {
    const isNamed =
      DEBIT.test(table.columns[columns.debit]?.words) || CREDIT.test(table.columns[columns.credit]?.words);
    if (isNamed || options.columns) return { lines };
    const shown = arePurchasesPositive(lines, table);
    if (shown === undefined && table.headings.length > 0)
      askForColumns('Which column is money out, and which is money in?');
    return settled(lines, shown ?? options.purchasesPositive);
  }

  const flagOf = ({ row }) => row.cells[columns.direction];
  const unknown = lines.find((line) => flagOf(line) && !line.side);
  if (unknown) {
    if (new Set(lines.map(flagOf)).size > 2)
      stopAt(unknown.row, `has ${quoted(flagOf(unknown))}, which says neither in nor out`);
    const usual = commonest(lines.map(flagOf));
    const signed = lines.map((line) => ({
      ...line,
      cents: Math.abs(line.cents) * (flagOf(line) === usual ? 1 : -1),
    }));
    return settled(signed, options.purchasesPositive);
  }
  if (lines.some(({ side }) => side)) return { lines: bySide(lines) };

  const flag = !options.columns && lines.every(({ cents }) => cents >= 0) && unknownDirection(table, columns);
  if (flag)
    askForColumns(
      `If ${quoted(flag.sample[0])} says which way the money went, choose its column as “In or out”.`,
    );
  return settled(lines, options.purchasesPositive ?? arePurchasesPositive(lines, table));
}
