import { countedCopy } from '../records.js';
import { locked } from '../refusal.js';
import { hasPayment } from './payments.js';

// firestore.rules states these again.
const LOCKS = [
  {
    holds: hasPayment,
    fields: ['cents', 'currency', 'charged', 'kind', 'ownPocket', 'deletedAt'],
    reason: locked(
      'This entry has a payment, which has to be voided before the entry is deleted or its amount, currency, type or payer changes.',
    ),
  },
];

/** What is fixed on an entry and why, as `[{ fields, reason }]`. A new entry that failed has nothing fixed yet. */
export function locksOn(record) {
  const entry = record && countedCopy(record);
  return LOCKS.filter(({ holds }) => entry && holds(entry));
}

/** The Reason why these fields of an entry cannot change, if there is one. */
export const lockRefusal = (entry, changed) =>
  locksOn(entry).find(({ fields }) => changed.some((field) => fields.includes(field)))?.reason;
