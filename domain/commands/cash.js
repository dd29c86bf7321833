import { z } from 'zod';
import { holderRefusal, holderWrites, payingRefusal, unplacedIn } from '../cash/accounts.js';
import { monthIsClosed } from '../closing/months.js';
import { lockRefusal, transferLock } from '../finance/locks.js';
import { isPaidOnEntry } from '../finance/payments.js';
import { notify } from '../notices.js';
import { forbidden, gone, NOT_AVAILABLE, refuseIf } from '../refusal.js';
import { officersOnly } from '../tables/access.js';
import { CONFIRMED } from '../tables/cash.js';
import { id } from '../tables/fields.js';
import { editEntry, entryRunBy } from './entries.js';
import { competingWrite, getLive, plainWrite } from './writes.js';

function placedPayments(entry, accountId) {
  const placed = unplacedIn(entry).map((payment) => [`payments.${payment.id}.accountId`, accountId]);
  const paidFrom = [...new Set([...(entry.paidFrom ?? []), accountId])];
  return placed.length > 0
    ? [plainWrite('expenses', entry.id, { ...Object.fromEntries(placed), paidFrom })]
    : [];
}

/** Says which account paid someone's entry, or those of its payments that name none. */
export const placeEntry = {
  verb: 'Place',
  input: z.object({ expenseId: id(), accountId: id('Choose an account') }),
  async run({ expenseId, accountId }, context) {
    const entry = await entryRunBy(context, expenseId, 'place an entry');
    refuseIf(await payingRefusal(entry, accountId, context.get));
    if (!isPaidOnEntry(entry)) return placedPayments(entry, accountId);
    if (entry.accountId === accountId) return [];
    refuseIf(lockRefusal(entry, ['accountId']));
    return [editEntry(context, entry, { accountId, movedAt: entry.movedAt ?? entry.updatedAt })];
  },
};

/** Deletes a transfer or a count that someone else entered. */
export const deleteCashRecord = {
  verb: 'Delete',
  input: z.object({ table: z.enum(['transfers', 'counts']), id: id() }),
  async run({ table, id: recordId }, context) {
    const current = await context.get(table, recordId);
    refuseIf(current ? officersOnly('delete this')({ ...context, after: current }) : NOT_AVAILABLE);
    if (current.deletedAt) return [];
    refuseIf(current.closedIn && monthIsClosed(current.closedIn, 'this transfer cannot be deleted'));
    refuseIf(transferLock(current) || (current.confirmedAt && CONFIRMED));
    return [competingWrite(context, { table, id: recordId, current }, { deletedAt: context.now })];
  },
};

export const confirmHandover = {
  verb: 'Confirm',
  input: z.object({ countId: id() }),
  async run({ countId }, context) {
    const { user, now, get, edit } = context;
    const count = await getLive(get, 'counts', countId);
    refuseIf(count.toUserId !== user.id && forbidden('Only the next holder can confirm a handover.'));
    if (count.confirmedAt) return [];
    const confirmation = plainWrite('counts', countId, { confirmedAt: Math.min(edit.stamp, now) });
    const account = await get('moneyAccounts', count.accountId);
    // A crew member's device gets the account only once the server has made it theirs.
    if (!account || account.holderId === user.id) return [confirmation];

    const giver = await get('users', count.createdBy);
    const mayGive = account.holderId === count.createdBy || giver?.role !== 'crew';
    const isCurrent =
      account.vesselId === count.vesselId && account.holderId === count.fromUserId && !count.lapsed;
    refuseIf(
      !(mayGive && isCurrent) &&
        gone('This account has changed hands since that count. Ask for a new handover.'),
    );
    refuseIf(await holderRefusal(account, user.id, context));
    return [
      confirmation,
      plainWrite('moneyAccounts', account.id, { holderId: user.id }),
      ...(await holderWrites(account, [account.holderId, user.id], context, countId)),
      ...notify([{ id: count.createdBy }], `handedOver_${countId}`, now, {
        title: `${user.displayName} now holds ${account.name}`,
        body: 'They have confirmed your count.',
        link: '/home',
      }),
    ];
  },
};
