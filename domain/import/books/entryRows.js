import { CURRENCIES, CURRENCY_CODES } from '../../currencies.js';
import { refuseIf } from '../../refusal.js';
import { nameKey } from '../../search.js';
import { WAGES_CATEGORY } from '../../tables/finance.js';
import { amountReader, isBlank } from '../amounts.js';
import { currencyMeant, signInHeading } from '../currency.js';
import { dateReader } from '../dates.js';
import { exactly, wordsOf } from '../headings.js';
import { ask, askForSign, quoted } from '../questions.js';
import { isCutAtComma } from '../table.js';
import { mostly } from '../tally.js';
import { kindNamed, NET } from './entryColumns.js';

const YES = exactly('yes y x true oui si ja');
const PAID = exactly('paid overpaid yes y x true payee? oui pagat[ao] pagad[ao] si bezahlt betaald ja');
const UNPAID = exactly(
  'unpaid overdue due open outstanding no impayee? da-pagare pendiente offen unbezahlt onbetaald',
);

const chosenOf = (columns, ...roles) => roles.flatMap((role) => columns[role] ?? []);

/** -1 if the file has costs as negative. Where most are, it may be a bank's way of writing them, so it asks. */
function signOfCosts(rows, { columns, options }, readAmount) {
  const costs = rows
    .filter(({ cells }) => !cells[columns.kind] || kindNamed(cells[columns.kind]) !== 'refund')
    .map((row) => ({ row, cents: readAmount(row.cells[columns.amount])?.cents }))
    .filter(({ cents }) => cents);
  const isClear = !mostly(costs, ({ cents }) => cents < 0);
  return (options.purchasesPositive ?? (isClear || askForSign(costs.find(({ cents }) => cents < 0))))
    ? 1
    : -1;
}

const askForCurrency = (row) =>
  ask('currency', 'Which currency are the amounts in that name none?', {
    examples: [row],
    choices: CURRENCY_CODES.map((value) => ({ value, label: value, detail: CURRENCIES[value].name })),
  });

/**
 * Gives the function that reads one row as a line of an entry, or refuses it with the reason.
 * `context` is `{ table, columns, options, names }`.
 */
export function lineReader(rows, context) {
  const { table, columns, options, names } = context;
  const readDate = dateReader(rows, chosenOf(columns, 'date', 'dueDate', 'paidOn'), options.dateOrder);
  const readAmount = amountReader(
    rows,
    chosenOf(columns, 'amount', 'tax', 'charged', 'owed', 'overpaid'),
    options,
  );
  const sign = signOfCosts(rows, context, readAmount);
  const { heading, words } = table.columns[columns.amount];
  const [stated, isBeforeTax] = [signInHeading(heading), NET.test(words)];

  return (row) => {
    const cell = (role) => row.cells[columns[role]] ?? '';
    const says = (role, pattern) => Boolean(cell(role)) && pattern.test(wordsOf(cell(role)));
    function read(role, noun, reader) {
      const value = isBlank(cell(role)) ? undefined : (reader(cell(role)) ?? null);
      refuseIf(value === null && `${quoted(cell(role))} is not ${noun}`);
      return value;
    }
    const figure = (role) => read(role, 'an amount', readAmount);
    const size = (role) => figure(role) && Math.abs(figure(role).cents);

    const [date, amount] = [read('date', 'a date', readDate), figure('amount')];
    refuseIf(!date && 'It has no date');
    refuseIf(isCutAtComma(table, row, columns.amount) && 'A comma has cut its amount in two');
    refuseIf(
      !amount?.cents &&
        (isBlank(cell('credit'))
          ? 'It has no amount'
          : 'It is money in. Enter that as a transfer or a refund'),
    );
    const written = cell('currency') || amount.sign || stated;
    const currency = written
      ? currencyMeant(written, options.currency)
      : (options.currency ?? askForCurrency(row));
    refuseIf(!currency && `${quoted(written)} is not a currency. Use its three letters`);
    refuseIf(amount.sign && currencyMeant(amount.sign, currency) !== currency && 'It names two currencies');

    const category =
      (names.known('categories', cell('category')) || !names.known('categories', cell('code'))
        ? cell('category')
        : '') || cell('code');
    const [vesselId, categoryId] = names.idsOf(['vessels', cell('vessel')], ['categories', category]);
    const ownedId = (of, role) =>
      isBlank(cell(role)) ? undefined : names.idsOf([of, cell(role), vesselId])[0];
    const isRefund = amount.side ? amount.side > 0 : amount.cents * sign < 0;
    const named = read('kind', 'a type of entry', kindNamed);
    const usual =
      (categoryId === WAGES_CATEGORY && 'wage') ||
      (says('state', UNPAID) || size('owed') ? 'invoice' : 'expense');
    // Our own export lists the dates of several payments in one cell.
    const paidOn = read(
      'paidOn',
      'a date',
      (text) => /, (\d{4}-\d\d-\d\d)$/.exec(text)?.[1] ?? readDate(text),
    );
    return {
      number: row.number,
      date,
      vesselId,
      categoryId,
      categoryKey: nameKey(category),
      kind: isRefund ? 'refund' : (named ?? usual),
      cents: Math.abs(amount.cents) + (isBeforeTax ? (size('tax') ?? 0) : 0),
      currency,
      tax: size('tax'),
      charged: size('charged'),
      chargedIn: cell('chargedIn'),
      owed: size('owed'),
      overpaid: size('overpaid'),
      isPaid: Boolean(paidOn) || says('state', PAID) || !(named || says('state', UNPAID)),
      paidOn,
      paymentReference: cell('paymentReference').slice(0, 80),
      dueDate: read('dueDate', 'a date', readDate),
      supplier: cell('supplier'),
      note: cell('note'),
      invoiceNumber: cell('invoiceNumber'),
      ownPocket: says('ownPocket', YES),
      author: cell('author'),
      accountId: ownedId('moneyAccounts', 'account'),
      charterId: ownedId('charters', 'charter'),
    };
  };
}
