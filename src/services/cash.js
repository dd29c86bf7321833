import { likelyTime } from '@/domain/cash/movements';
import { feeIdOf, TRANSFER_KINDS } from '@/domain/cash/transfers';
import { isPaidOnEntry } from '@/domain/finance/payments';
import { recordFrom } from '@/domain/reconciling/ids';
import { newId } from '@/src/device/ids';
import { matchToItsLine } from './reconciling';

export const cashActions = (runtime) => ({
  /** A fee is spending, and so an entry of its own, saved with the transfer or not at all. `line` is a statement's that it is made from. */
  async saveTransfer({ feeCents, feeCategoryId, line, ...values }, original) {
    const { vesselId, kind, date, sent, fromAccountId, movedAt = likelyTime(date, runtime.now()) } = values;
    const { id = newId() } =
      original ?? (line ? recordFrom(line, (each) => runtime.get('transfers', each)) : {});
    const transfer = { ...values, id, movedAt };
    const fee = {
      id: feeIdOf(transfer.id),
      vesselId,
      kind: 'expense',
      categoryId: feeCategoryId,
      cents: feeCents,
      currency: sent.currency,
      date,
      movedAt,
      accountId: fromAccountId,
      note: `${TRANSFER_KINDS[kind].label} fee`,
    };
    await runtime.together(({ save }) => [
      save('transfers', transfer, original),
      ...(feeCents ? [save('expenses', fee)] : []),
    ]);
    if (line) await matchToItsLine(runtime, 'transfers', id);
  },

  saveCount: (account, values) =>
    runtime.save('counts', {
      ...values,
      vesselId: account.vesselId,
      accountId: account.id,
      accountName: account.name,
      currency: account.currency,
      countedAt: runtime.now(),
      fromUserId: values.toUserId && account.holderId,
    }),

  confirmHandover: ({ id }) => runtime.command('confirmHandover', { countId: id }),

  /** For a transfer or a count. */
  deleteRecord: (table, { id, createdBy }) =>
    createdBy === runtime.user().id
      ? runtime.remove(table, id)
      : runtime.command('deleteCashRecord', { table, id }),

  place: (entries, accountId) =>
    runtime.together(({ save, command }) =>
      entries.map(({ id, ...entry }) =>
        entry.createdBy === runtime.user().id && isPaidOnEntry(entry)
          ? save('expenses', { id, accountId, movedAt: entry.movedAt ?? entry.updatedAt })
          : command('placeEntry', { expenseId: id, accountId }),
      ),
    ),
});
