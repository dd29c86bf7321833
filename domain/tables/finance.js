import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { heldOn, NOT_YOUR_ACCOUNT } from '../cash/accounts.js';
import { WRITE_OFF } from '../cash/balances.js';
import { movesOpenBalance } from '../cash/movements.js';
import { closedDateRefusal, isLate } from '../closing/months.js';
import { CURRENCIES } from '../currencies.js';
import { DAY } from '../dates.js';
import { isRestorable } from '../finance/deleted.js';
import { lockRefusal, lostPageRefusal } from '../finance/locks.js';
import { isPaidOnEntry, owedAmount } from '../finance/payments.js';
import { excessOf, formatMoney, sumOf } from '../money.js';
import { FROM_LINE } from '../reconciling/ids.js';
import { valuesOf, without } from '../records.js';
import { forbidden, gone, invalid, NOT_YOUR_VESSEL, schemaRefusal } from '../refusal.js';
import {
  hasPermission,
  isCrew,
  isOfficer,
  keepsBooks,
  isViewer,
  maySendRecord,
  runsVessel,
  seesWages,
  seesWholeFleet,
} from '../roles.js';
import { narrowed, own, ownVessels, ownVesselsIf, touchingHeld, wholeFleet } from './access.js';
import {
  cents,
  checkOn,
  choice,
  currency,
  date,
  file,
  id,
  optional,
  text,
  time,
  withinLimit,
} from './fields.js';

export const EXPENSE_KINDS = {
  expense: 'Expense',
  invoice: 'Invoice',
  wage: 'Wage',
  fee: 'Fee',
  refund: 'Refund',
};
const ALL_BUT_WAGES = without(Object.keys(EXPENSE_KINDS), ['wage']);
/** It is for entries of the type Wage, and its budget would give those away. */
export const WAGES_CATEGORY = 'crew-wages';
/** How the id of a wage starts that was drafted from the month before. */
export const REPEATED_WAGE = 'wage_';
/** How the id of an entry starts that came from a file. */
export const IMPORTED = 'import_';
// The rules cannot loop, so they spell out each share.
export const MOST_SHARES = 8;
export const MOST_PAGES = 10;
export const TOO_MANY_PAGES = `An entry takes at most ${MOST_PAGES} pages.`;

export const mayLogExpenses = (user) =>
  isOfficer(user) || keepsBooks(user) || hasPermission(user, 'crewCanLogExpenses');

/** The types of entry that a user can record, with their names. */
export const kindsFor = (user) =>
  isCrew(user)
    ? valuesOf(EXPENSE_KINDS, ['expense', ...(keepsBooks(user) ? ['invoice'] : []), 'refund'])
    : EXPENSE_KINDS;

/** The types of entry that a user may find in their lists. */
export const kindsSeenBy = (user) =>
  keepsBooks(user) ? valuesOf(EXPENSE_KINDS, ALL_BUT_WAGES) : kindsFor(user);

// A slip in the year would otherwise put an entry where nobody looks.
const isMisdated = ({ date, updatedAt }) => updatedAt - Date.parse(date) > 4 * 365 * DAY;

const NO_WAGE = ['kind', 'in', ALL_BUT_WAGES];
export const NOT_UNDER_WAGES = ['categoryId', '!=', WAGES_CATEGORY];

function entryScopes(user) {
  if (seesWholeFleet(user)) return wholeFleet();
  const mine = own(user, 'createdBy');
  const whole = (scope) => ({ ...scope, fetchedWhole: true });
  const corrected = whole(own(user, 'loggedBy')[0]);
  if (isCrew(user)) {
    return [
      ...(keepsBooks(user)
        ? [...narrowed(mine, NO_WAGE), ...narrowed(ownVessels(user), NO_WAGE, NOT_UNDER_WAGES)]
        : mine),
      corrected,
      ...narrowed(touchingHeld(user, 'accountId'), NO_WAGE),
      ...narrowed(touchingHeld(user, 'paidFrom', 'array-contains'), NO_WAGE).map(whole),
    ];
  }
  // A captain who has left a vessel still has their claims on it, paid or not.
  const claims = whole(narrowed(mine, ['ownPocket', '==', true])[0]);
  return [...ownVessels(user), claims, corrected];
}

/** What the bank took for an amount in another currency. */
const charged = () => optional(z.strictObject({ cents: cents(), currency: currency() }).check(withinLimit));

const hasKnownCharge = (amount) => !amount.charged || amount.charged.currency in CURRENCIES;

/** What is wrong with an amount and its charge, given the entry's currency. */
const chargeFault = (amount, { currency: own }) =>
  amount.charged?.currency === own && `What was charged must be in another currency than ${own}`;

export const payment = z.object({
  cents: cents(),
  date: date(),
  reference: optional(text(80)),
  accountId: optional(id()),
  charged: charged(),
});

export const paymentFault = (paid, entry) => excessOf(paid.cents, entry.currency) || chargeFault(paid, entry);

export const share = z.object({
  categoryId: id('Choose a category').refine(
    (categoryId) => categoryId !== WAGES_CATEGORY,
    'Wages cannot be part of a split',
  ),
  cents: cents(),
});

const shares = (each) => z.array(each).min(2).max(MOST_SHARES);

const split = z
  .strictObject({
    categoryIds: shares(share.shape.categoryId),
    cents: shares(share.shape.cents),
    toCharter: shares(z.boolean()).optional(),
  })
  .refine((lists) => lists.categoryIds.length === lists.cents.length, 'Give each share a category')
  .refine(
    (lists) => (lists.toCharter ?? lists.cents).length === lists.cents.length,
    'Say whose each share is',
  );

function splitFault(entry) {
  const left = entry.split ? entry.cents - sumOf(entry.split.cents) : 0;
  const amount = formatMoney(Math.abs(left), entry.currency);
  return left !== 0 && (left > 0 ? `${amount} is left to share` : `That is ${amount} too much`);
}

/** The owner's pages after the first. That one is `receiptPath`, the only page that version 1.0 knows. */
const morePages = z.preprocess(
  (paths) => (paths?.length === 0 ? undefined : paths),
  optional(z.array(file()).max(MOST_PAGES - 1, TOO_MANY_PAGES)),
);

export const REPLACED = gone(
  'A captain or manager has corrected this entry meanwhile. If your change is still needed, make it on the corrected entry, or ask them to.',
);
export const NOTHING_TO_PAY = invalid('This type of entry is paid already, so it takes no payment.');

/** What was already paid on a new entry is stored with it, as a payment under the entry's own id. */
function firstPaymentRefusal(user, entry) {
  if (isCrew(user)) return forbidden('Only a captain or manager can record a payment.');
  if (isPaidOnEntry(entry)) return NOTHING_TO_PAY;
  const signed = payment.extend({ by: z.literal(user.id), byName: z.literal(user.displayName) }).strict();
  const malformed = schemaRefusal(z.strictObject({ [entry.id]: signed }), entry.payments);
  if (malformed) return malformed;
  const first = entry.payments[entry.id];
  const isListed = !entry.paidFrom || dequal(entry.paidFrom, [first.accountId]);
  const fault = paymentFault(first, entry) || (!isListed && 'That is not the account of its payment.');
  return fault && invalid(fault);
}

/** For an entry that is not the user's own to edit. Its first author may still have the receipt. */
export const mayAddPage = (user, entry) =>
  runsVessel(user, entry.vesselId) || (entry.loggedBy === user.id && !isViewer(user));

// Commands add to `payments`: { [id]: { cents, date, reference?, charged?, accountId?, by, byName, voidedBy? } }.
// `paidFrom` lists those accounts, for their holders' queries. A manager adds `approvedBy`, and a close `closedIn`.
// They also count `paymentsVoided`, since the rules cannot, and list the `addedPages` of the receipt.
// A correction names the entry that it `replaces` and who that was `loggedBy`, with their `loggedByName`.
// The old entry is deleted, and names what it was `replacedBy`.
// A match adds the `lineId` of a statement's line, to the entry or to a payment. An entry that is deleted by undoing
// its import or match is `undone`, and leaves no trace in any list.
export const expenses = {
  schema: z
    .object({
      vesselId: id('Choose a vessel'),
      kind: choice(EXPENSE_KINDS),
      categoryId: id('Choose a category'),
      cents: cents(),
      currency: currency(),
      charged: charged(),
      split: optional(split),
      taxCents: optional(cents()),
      date: date(),
      dueDate: optional(date()),
      supplier: optional(text(120)),
      invoiceNumber: optional(text(40)),
      crewUserId: optional(id()),
      note: optional(text(500)),
      ownPocket: optional(z.boolean()),
      accountId: optional(id()),
      movedAt: optional(time()),
      charterId: optional(id()),
      receiptPath: optional(file()),
      morePages,
      createdBy: id(),
    })
    .check(
      withinLimit,
      checkOn('charged', (entry) => chargeFault(entry, entry)),
      checkOn('split', splitFault),
      checkOn(
        'taxCents',
        (entry) => entry.taxCents > entry.cents && 'The tax is part of the amount, so it cannot be more',
      ),
    ),
  labels: { kind: EXPENSE_KINDS },
  owner: 'createdBy',
  fixed: ['vesselId'],
  together: [
    ['cents', 'currency', 'charged', 'split', 'taxCents'],
    ['kind', 'ownPocket', 'crewUserId'],
    ['accountId', 'movedAt'],
  ],
  atCreation: ({ id, payments }, user) =>
    payments && {
      payments: { [id]: { ...payments[id], by: user.id, byName: user.displayName } },
      ...(payments[id]?.accountId && { paidFrom: [payments[id].accountId] }),
    },
  lists: ['morePages'],
  files: ['receiptPath', 'morePages', 'addedPages'],
  deletable: true,
  restorable: true,
  monthsKept: 13,
  keptWhile: (entry, { now, organisation }) =>
    entry.deletedAt
      ? isRestorable(entry, now)
      : owedAmount(entry) > 0 ||
        isMisdated(entry) ||
        movesOpenBalance(entry) ||
        isLate(entry, organisation.closed?.[entry.vesselId]),
  reads: entryScopes,
  understands: (entry) =>
    hasKnownCharge(entry) && (!entry.payments || Object.values(entry.payments).every(hasKnownCharge)),
  overtaken({ before, after }) {
    if (before.replacedBy) return REPLACED;
    if (before.createdBy === after.createdBy) return undefined;
    const deed =
      (before.id.startsWith(REPEATED_WAGE) && 'entered this wage') ||
      (before.id.startsWith(FROM_LINE) && 'logged this line of the statement') ||
      (before.id.startsWith(IMPORTED) && 'imported this entry') ||
      (before.id.startsWith(WRITE_OFF) && 'written this off');
    return deed && invalid(`Someone else has ${deed} meanwhile, so yours is not needed.`);
  },
  refusal(write) {
    const { user, before, after, changed = [], now } = write;
    if (!mayLogExpenses(user)) return forbidden('Ask your captain for permission to log expenses.');
    if (isCrew(user) && ![before ?? after, after].every(({ kind }) => kind in kindsFor(user))) {
      return forbidden(
        `Only a captain or manager can record ${keepsBooks(user) ? '' : 'invoices, '}wages and fees.`,
      );
    }
    if (!maySendRecord(user, after, now)) return NOT_YOUR_VESSEL;
    if (changed.includes('accountId') && after.accountId && !heldOn(user, after.accountId, after.date))
      return NOT_YOUR_ACCOUNT;
    if (!before) return after.payments && firstPaymentRefusal(user, after);
    if (after.loggedBy && after.kind === 'wage')
      return invalid('Someone else logged this entry first, so it takes a correction to make it a wage.');
    return lockRefusal(before, changed) || lostPageRefusal(before, after) || closedDateRefusal(write);
  },
  title: (entry, { nameOf }) =>
    `${EXPENSE_KINDS[entry.kind]} · ${formatMoney(entry.cents, entry.currency)} ${entry.split ? 'split' : nameOf('categories', entry.categoryId)}`,
};

/** Each line carries its expense's `vesselId` and `date`, so that it travels with that month. */
export const history = { monthsKept: expenses.monthsKept, reads: ownVesselsIf(seesWages) };
