import { parseAmount, plainAmount } from '../money.js';
import { fold, searchWords } from '../search.js';
import { PAYMENT_STATES, isOverdue, overpaidAmount, owedAmount, paymentState } from './payments.js';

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

/** Who was paid. `nameOf(table, id)` names the records that an entry points at. */
export const payeeOf = (entry, nameOf) =>
  entry.crewUserId ? nameOf('users', entry.crewUserId) : entry.supplier;

export const entryTitle = (entry, nameOf) =>
  payeeOf(entry, nameOf) ?? entry.note ?? nameOf('categories', entry.categoryId);

const isLive = (entry) => !entry.deletedAt;

/** The groups' entries, latest date first, and within a day the last saved first. */
export function newestFirst(groups) {
  const days = new Map();
  for (const { records } of groups) {
    for (const entry of records) {
      if (!isLive(entry)) continue;
      if (days.has(entry.date)) days.get(entry.date).push(entry);
      else days.set(entry.date, [entry]);
    }
  }
  const dates = [...days.keys()].sort().reverse();
  return [].concat(...dates.map((date) => days.get(date).sort((a, b) => b.updatedAt - a.updatedAt)));
}

const searchTexts = new WeakMap();

function searchTextOf(entry) {
  if (!searchTexts.has(entry)) {
    const references = Object.values(entry.payments ?? {}).map((payment) => payment.reference);
    searchTexts.set(entry, fold([entry.supplier, entry.note, ...references].join(' ')));
  }
  return searchTexts.get(entry);
}

function searchTest(query, { locale, nameOf }) {
  const { cents } = parseAmount(query, locale);
  const names = new Map();
  function nameAt(table, id) {
    if (!names.has(id)) names.set(id, id ? fold(nameOf(table, id)) : '');
    return names.get(id);
  }
  const wordTests = searchWords(query).map((word) => {
    const amount = parseAmount(word, locale).cents;
    const figures = word.replace(',', '.');
    return (entry) =>
      (amount && (entry.cents === amount || plainAmount(entry.cents).startsWith(figures))) ||
      searchTextOf(entry).includes(word) ||
      nameAt('categories', entry.categoryId).includes(word) ||
      nameAt('users', entry.crewUserId).includes(word);
  });
  return (entry) => entry.cents === cents || wordTests.every((test) => test(entry));
}

/** `context` is `{ today, locale, nameOf }`. */
export function filterEntries(
  entries,
  { vessel, category, currency, kind, payment, receipt, query },
  context,
) {
  const inState = Object.hasOwn(STATE_TESTS, payment)
    ? STATE_TESTS[payment]
    : (entry) => paymentState(entry) === payment;
  const tests = [
    vessel && ((entry) => entry.vesselId === vessel),
    category && ((entry) => entry.categoryId === category),
    currency && ((entry) => entry.currency === currency),
    kind && ((entry) => entry.kind === kind),
    receipt === 'none' && ((entry) => !entry.receiptPath),
    payment && ((entry) => inState(entry, context.today)),
    query?.trim() && searchTest(query, context),
  ];
  return tests.filter(Boolean).reduce((left, test) => left.filter(test), entries);
}

/** Another entry of the same vessel, date, amount and currency. A refund does not repeat what it refunds. */
export const likelyDuplicate = (entries, draft) =>
  entries.find(
    (entry) =>
      ['cents', 'date', 'currency', 'vesselId'].every((field) => entry[field] === draft[field]) &&
      entry.id !== draft.id &&
      (entry.kind === 'refund') === (draft.kind === 'refund') &&
      isLive(entry),
  );

/** The values that a field has had, most used first. */
export function mostUsed(entries, field) {
  const uses = new Map();
  for (const entry of entries) {
    if (entry[field] && isLive(entry)) uses.set(entry[field], (uses.get(entry[field]) ?? 0) + 1);
  }
  return [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a));
}
