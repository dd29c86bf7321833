import { z } from 'zod';
import { monthIsClosed } from '../closing/months.js';
import { isOwedTo, otherManagers } from '../closing/review.js';
import { FIXED_BY_APPROVAL } from '../finance/locks.js';
import { changedFields, valuesOf } from '../records.js';
import { forbidden, NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { managersOnly } from '../tables/access.js';
import { fieldValues, id } from '../tables/fields.js';
import { REPLACED } from '../tables/finance.js';
import { getLive, plainWrite } from './writes.js';

const OWN_CLAIM = forbidden('This is owed to you, so another manager has to approve it.');

/** What an approval vouches for. */
export const approvedValuesOf = (entry) =>
  changedFields(
    {},
    { ...valuesOf(entry, FIXED_BY_APPROVAL), movedAt: null, deletedAt: entry.deletedAt ? true : null },
  );

/** `seen` is the entry as the manager saw it. Approving a deleted entry says that the deletion was right. */
export const approveEntry = {
  verb: 'Approve',
  input: z.object({ expenseId: id(), seen: fieldValues() }),
  async run({ expenseId, seen }, context) {
    const { user, now, get } = context;
    refuseIf(managersOnly('approve an entry')(context));
    const entry = await get('expenses', expenseId);
    refuseIf(entry ? entry.replacedBy && REPLACED : NOT_AVAILABLE);
    if (entry.approvedBy) return [];
    const changed = changedFields(approvedValuesOf(entry), valuesOf(seen, FIXED_BY_APPROVAL));
    refuseIf(Object.keys(changed).length > 0 && 'This entry has changed since you saw it. Look at it again.');
    refuseIf(isOwedTo(entry, user.id) && (await otherManagers(context)).length > 0 && OWN_CLAIM);
    return [plainWrite('expenses', expenseId, { approvedBy: user.id, approvedAt: now })];
  },
};

export const withdrawApproval = {
  verb: 'Withdraw approval',
  input: z.object({ expenseId: id() }),
  async run({ expenseId }, context) {
    refuseIf(managersOnly('withdraw an approval')(context));
    const { approvedBy, closedIn } = await getLive(context.get, 'expenses', expenseId);
    refuseIf(closedIn && monthIsClosed(closedIn, 'its approvals stand'));
    return approvedBy ? [plainWrite('expenses', expenseId, { approvedBy: null, approvedAt: null })] : [];
  },
};
