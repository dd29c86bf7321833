import { accountsOf, isUnplaced } from '../cash/accounts.js';
import { lacksReceipt } from '../closing/review.js';
import { isGrouped, plainFigures } from '../figures.js';
import { parseAmount, plainAmount } from '../money.js';
import { fold, searchWords } from '../search.js';
import { departmentFinder } from './departments.js';
import { authorOf } from './entries.js';
import { PAYMENT_STATES, isOverdue, overpaidAmount, owedAmount, paymentState } from './payments.js';
import { sharesOf } from './split.js';

/** A filter's value for entries with no account, no charter or no receipt. */
export const NONE = 'none';

export const STATE_FILTERS = {
  owed: 'Unpaid or part paid',
  ...PAYMENT_STATES,
  overdue: 'Overdue',
  overpaid: 'Overpaid',
  reimburse: 'To reimburse',
};

/** Those that leave only entries with something to pay. */
export const DEBT_FILTERS = ['owed', 'unpaid', 'part_paid', 'overdue', 'reimburse'];

const STATE_TESTS = {
  owed: (entry) => owedAmount(entry) > 0,
  overdue: isOverdue,
  overpaid: (entry) => overpaidAmount(entry) > 0,
  reimburse: (entry) => entry.ownPocket && owedAmount(entry) > 0,
};

const searchTexts = new WeakMap();

function searchTextOf(entry) {
  if (!searchTexts.has(entry)) {
    const references = Object.values(entry.payments ?? {}).map((payment) => payment.reference);
    searchTexts.set(entry, fold([entry.supplier, entry.note, entry.invoiceNumber, ...references].join(' ')));
  }
  return searchTexts.get(entry);
}

/** A test for entries with an amount that starts as the text does, if it is one. "12,345" is read both ways. */
function amountTest(text) {
  const typed = plainFigures(text);
  const readings = ['en-GB', 'de-DE'].map((locale) => parseAmount(typed, locale).cents);
  if (!readings.some(Boolean) && !/^\d[\d.,']*$/.test(typed)) return undefined;
  const figures = typed.replace(/^\D+|\D+$/g, '');
  const digits = (some) => some.replace(/\D/g, '');
  const [, whole, fraction] = /^(.*)[.,](\d{1,2})$/.exec(figures) ?? [];
  const start = whole && !isGrouped(figures) ? `${digits(whole)}.${fraction}` : digits(figures);
  const matches = ({ cents }) => readings.includes(cents) || plainAmount(cents).startsWith(start);
  return (entry) =>
    matches(entry) ||
    (entry.charged && matches(entry.charged)) ||
    (entry.split && sharesOf(entry).some(matches));
}

function searchTest(query, { nameOf, categories }) {
  const names = new Map();
  function nameAt(table, id, ifUnknown) {
    if (!names.has(id)) names.set(id, id ? fold(nameOf(table, id, ifUnknown)) : '');
    return names.get(id);
  }
  const wordTests = searchWords(query).map((word) => {
    const hasAmount = amountTest(word);
    const currency = word.toUpperCase();
    const coded = [...categories.values()].filter(({ code }) => code && fold(code) === word);
    const isItsCategory = ({ categoryId }) =>
      nameAt('categories', categoryId).includes(word) || coded.some(({ id }) => id === categoryId);
    return (entry) =>
      hasAmount?.(entry) ||
      entry.currency === currency ||
      searchTextOf(entry).includes(word) ||
      sharesOf(entry).some(isItsCategory) ||
      nameAt('users', entry.crewUserId).includes(word) ||
      nameAt('users', authorOf(entry), entry.loggedByName).includes(word);
  });
  // "1 659,84" is two words and one amount.
  const isWholeAmount = wordTests.length > 1 ? amountTest(query) : undefined;
  return (entry) => isWholeAmount?.(entry) || wordTests.every((test) => test(entry));
}

/** The test for the lines, or the shares of a split, that these filters leave; undefined if they leave all. */
export function linesWithin({ category, department, charter }, departments) {
  if (!category && !department && !charter) return undefined;
  const departmentOf = departmentFinder(departments);
  return ({ categoryId, charterId = NONE }) =>
    (!charter || charterId === charter) &&
    (!category || categoryId === category) &&
    (!department || departmentOf(categoryId)?.id === department);
}

/** `context` is `{ today, nameOf, categories, departments }`, where `categories` is a Map by id. */
export function filterEntries(entries, filters, context) {
  const { vessel, currency, kind, payment, receipt, author, account, query } = filters;
  const within = linesWithin(filters, context.departments);
  const inState = Object.hasOwn(STATE_TESTS, payment)
    ? STATE_TESTS[payment]
    : (entry) => paymentState(entry) === payment;
  const tests = [
    vessel && ((entry) => entry.vesselId === vessel),
    within && ((entry) => sharesOf(entry).some(within)),
    currency && ((entry) => entry.currency === currency),
    kind && ((entry) => entry.kind === kind),
    author && ((entry) => authorOf(entry) === author),
    account && (account === NONE ? isUnplaced : (entry) => accountsOf(entry).includes(account)),
    receipt === NONE && lacksReceipt,
    payment && ((entry) => inState(entry, context.today)),
    query?.trim() && searchTest(query, context),
  ];
  return tests.filter(Boolean).reduce((left, test) => left.filter(test), entries);
}
