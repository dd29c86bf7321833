import { isCurrency, signInHeading } from '../currency.js';
import {
  AMOUNT,
  BALANCE,
  CREDIT,
  CURRENCY,
  DATE,
  DEBIT,
  exactly,
  holding,
  NOTE,
  PARTY,
  STATUS,
  TAX,
  wordsOf,
} from '../headings.js';
import { mostly } from '../tally.js';
import { recordNamed } from './names.js';
import { columnsByHeading, headingAmong } from './rows.js';

export const VESSEL = holding(
  'vessel yacht boat ship navire bateau nave barca imbarcazione buque barco yate schiff boot jacht schip vaartuig',
);
export const CATEGORY = holding(
  'category categorie categoria kategorie rubrique poste voce partida kostenart rubriek',
);
export const LEDGER = holding('account compte conto cuenta konto rekening grootboek* nominal ledger');
export const CODE = exactly(
  '((category|account|nominal|gl|ledger)-)?code (account|gl)-(no|number) no nr number numero codice codigo *nummer konto-?nr',
);

const KINDS = Object.entries({
  expense: exactly('expenses? depense spesa gasto ausgabe uitgave'),
  invoice: exactly('invoices? bill facture fattura factura rechnung factuur'),
  wage: exactly('wages? salary salaire stipendio salario sueldo lohn gehalt loon salaris'),
  fee: exactly('fees? frais honoraires tassa tasa gebuhr'),
  refund: exactly(
    'refunds? credit-note remboursement avoir rimborso reembolso erstattung gutschrift terugbetaling',
  ),
});

export function kindNamed(cell) {
  const words = wordsOf(cell);
  return KINDS.find(([, names]) => names.test(words))?.[0];
}

const GROSS = holding('gross incl* inc ttc brutto lordo total* totaal gesamt*');
export const NET = holding('net netto neto excl* ex ht imponibile');
const NOT_THE_COST = holding('rate qty quantity unit budget lost');

const isText = ({ isOfDates, isOfAmounts }) => !isOfDates && !isOfAmounts;
const mayBeMoney = ({ isOfAmounts, filled }) => isOfAmounts || filled === 0;

const ROLES = [
  // Those of the app's own export.
  ['split', exactly('split')],
  ['reference', exactly('reference')],
  ['owed', exactly('still-to-pay outstanding amount-due')],
  ['overpaid', exactly('overpaid-by')],
  ['paidOn', exactly('paid-on date-paid payment-date')],
  ['paymentReference', exactly('payment-reference')],
  ['ownPocket', exactly('own-pocket')],
  ['author', exactly('logged-by')],
  ['chargedIn', exactly('charged-in')],
  ['charged', exactly('charged')],
  ['account', exactly('paid-from money-account')],
  ['charter', exactly('charter')],
  ['state', exactly('payment paid paye pagato pagado bezahlt betaald'), isText],
  ['state', STATUS, isText],
  [
    'dueDate',
    holding('due echeance scadenza vencimiento fallig* verval*'),
    ({ isOfAmounts }) => !isOfAmounts,
  ],
  ['date', DATE, ({ isOfDates }) => isOfDates],
  [
    'invoiceNumber',
    holding('invoice inv facture fattura factura rechnungs* factuur*'),
    ({ words, isOfDates }) => !isOfDates && !AMOUNT.test(words),
  ],
  ['kind', holding('type kind tipo typ art soort'), ({ sample }) => mostly(sample, kindNamed)],
  ['vessel', VESSEL],
  ['code', holding('code codice codigo')],
  ['category', CATEGORY],
  ['category', LEDGER],
  ['currency', CURRENCY, isText],
  [
    'tax',
    TAX,
    (each) =>
      mayBeMoney(each) &&
      !/%/.test(each.heading) &&
      ![NET, NOT_THE_COST, holding('incl* inc')].some((words) => words.test(each.words)),
  ],
  ['credit', CREDIT, ({ words, isOfAmounts }) => isOfAmounts && !AMOUNT.test(words)],
  ['supplier', holding('supplier vendor payee merchant'), isText],
  ['supplier', PARTY, isText],
  ['note', NOTE, isText],
];

export const isEntryHeading = headingAmong([...ROLES, ['amount', AMOUNT], ['amount', DEBIT]]);

/** What was paid with its tax, in its own currency. It is undefined if two columns could be that. */
function amountColumn(free, hasCurrency) {
  const figures = free.filter(
    ({ isOfAmounts, words }) => isOfAmounts && !BALANCE.test(words) && !NOT_THE_COST.test(words),
  );
  const rank = ({ heading, words, sample }) =>
    8 * (AMOUNT.test(words) || DEBIT.test(words) || GROSS.test(words)) +
    2 * (GROSS.test(words) - NET.test(words)) -
    4 * Boolean(hasCurrency && signInHeading(heading)) +
    (!words && sample.some((cell) => /[.,]/.test(cell)));
  const [best, next] = figures.sort((a, b) => rank(b) - rank(a));
  return next && rank(next) === rank(best) ? undefined : best?.index;
}

/** The index of each column by its role. One that no heading names is known by what it holds. */
export function findEntryColumns({ columns, headings }, fleet) {
  const chosen = columnsByHeading(columns, ROLES);
  const free = () =>
    columns.filter(({ index, filled }) => filled > 0 && !Object.values(chosen).includes(index));
  const holds = (test) => free().find(({ sample }) => mostly(sample.slice(0, 30), test))?.index;
  chosen.date ??= free().find(({ isOfDates }) => isOfDates)?.index ?? chosen.paidOn;
  chosen.currency ??= holds(isCurrency);
  chosen.vessel ??= holds((cell) => recordNamed(fleet, 'vessels', cell));
  chosen.category ??= holds((cell) => recordNamed(fleet, 'categories', cell));
  chosen.kind ??= holds(kindNamed);
  chosen.amount = amountColumn(free(), chosen.currency !== undefined);
  if (headings.length === 0)
    for (const role of ['supplier', 'note']) chosen[role] = free().find(isText)?.index;
  return chosen;
}
