import { monthIsClosed } from '../closing/months.js';
import { formatMonth } from '../dates.js';
import { countedCopy, valuesOf, without } from '../records.js';
import { locked } from '../refusal.js';
import { isManager, runsVessel } from '../roles.js';
import { pagesOf } from './entries.js';
import { hasPayment } from './payments.js';

const MONEY = ['cents', 'currency', 'charged', 'kind', 'ownPocket', 'deletedAt'];

/** All but the note and further pages. */
export const FIXED_BY_APPROVAL = [
  ...MONEY,
  ...['accountId', 'movedAt', 'crewUserId', 'vesselId', 'charterId', 'categoryId', 'split', 'taxCents'],
  ...['date', 'dueDate', 'supplier', 'invoiceNumber', 'replacedBy'],
];

export const matchRefusal = (what, consequence) =>
  locked(`${what} is matched to a statement, so ${consequence} until a manager undoes the match.`);

/** Why a transfer's amounts cannot change, nor the transfer be deleted, if one of its ends is matched. */
export const transferLock = ({ sentLineId, receivedLineId }) =>
  (sentLineId || receivedLineId) &&
  matchRefusal('This transfer', 'it cannot be deleted, nor its amounts changed,');

// The strongest first. `by` names the lock, and `remedy` is what frees it. firestore.rules states these again.
const LOCKS = [
  (entry) =>
    entry.closedIn && {
      by: 'the close of its month',
      fields: FIXED_BY_APPROVAL,
      remedy: `reopen ${formatMonth(entry.closedIn)}`,
      needsManager: true,
      reason: monthIsClosed(entry.closedIn, 'this entry takes only a note and more pages'),
    },
  (entry) =>
    entry.approvedBy && {
      by: 'its approval',
      fields: FIXED_BY_APPROVAL,
      remedy: 'withdraw the approval',
      needsManager: true,
      reason: locked(
        'This entry is approved, so it takes only a note and more pages until a manager withdraws that.',
      ),
    },
  (entry) =>
    entry.lineId && {
      by: 'its match',
      fields: [...MONEY, 'accountId', 'vesselId'],
      remedy: 'undo its match with the statement',
      needsManager: true,
      reason: matchRefusal(
        'This entry',
        'it cannot be deleted, nor its amount, currency, type or payer changed,',
      ),
    },
  (entry) =>
    hasPayment(entry) && {
      by: 'a payment',
      fields: MONEY,
      remedy: 'void what was paid',
      reason: locked(
        'This entry has a payment, which has to be voided before the entry is deleted or its amount, currency, type or payer changes.',
      ),
    },
];

/** What is fixed on an entry and why, as `[{ by, fields, remedy, reason }]`. A new entry that failed has nothing fixed yet. */
export function locksOn(record) {
  const entry = record && countedCopy(record);
  return entry ? LOCKS.flatMap((lockOn) => lockOn(entry) || []) : [];
}

/** Exactly as they are stored, since a form tidies some values, and that would count as a change. */
export const fixedValuesOf = (record) =>
  valuesOf(
    record && countedCopy(record),
    locksOn(record).flatMap(({ fields }) => fields),
  );

/** The Reason why these fields of an entry cannot change, if there is one. */
export const lockRefusal = (entry, changed) =>
  locksOn(entry).find(({ fields }) => changed.some((field) => fields.includes(field)))?.reason;

export const lostPageRefusal = (before, after) =>
  locksOn(before).length > 0 &&
  without(pagesOf(before), pagesOf(after)).length > 0 &&
  locked(`This entry is fixed by ${locksOn(before)[0].by}, so a page can be added but not removed.`);

/** What this user has to do first, in words that follow "first". */
export function howToFree(entry, user) {
  const [{ remedy, needsManager }] = locksOn(entry);
  if (needsManager ? isManager(user) : runsVessel(user, entry.vesselId)) return remedy;
  return `ask a ${needsManager ? '' : 'captain or '}manager to ${remedy}`;
}
