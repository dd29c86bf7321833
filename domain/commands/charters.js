import { z } from 'zod';
import { statementRows } from '../charters/account.js';
import { applyFields } from '../records.js';
import { gone, locked, refuseIf, schemaRefusal } from '../refusal.js';
import { officersOnly } from '../tables/access.js';
import { transfers } from '../tables/cash.js';
import { date, fieldValues, id, optional } from '../tables/fields.js';
import { getLive, plainWrite } from './writes.js';

async function charterRunBy({ user, get }, charterId) {
  const charter = await getLive(get, 'charters', charterId);
  refuseIf(officersOnly('settle a charter')({ user, after: charter }));
  return charter;
}

async function lastTransfer(charter, { id: transferId, values }, { user, now, get }) {
  const entered = { ...values, vesselId: charter.vesselId, charterId: charter.id, createdBy: user.id };
  refuseIf(schemaRefusal(transfers.schema, entered));
  const account = await get('moneyAccounts', entered.fromAccountId ?? entered.toAccountId);
  refuseIf(account?.vesselId !== charter.vesselId && gone('That account is not one of this vessel’s.'));
  refuseIf((await get('transfers', transferId)) && 'That transfer has been entered already.');
  return plainWrite(
    'transfers',
    transferId,
    applyFields({ updatedAt: now }, transfers.schema.parse(entered)),
  );
}

/** Keeps the statement as the guest saw it, which may be with no link, and records the last transfer with it. */
export const settleCharter = {
  verb: 'Settle',
  input: z.object({
    charterId: id(),
    date: date(),
    rows: statementRows,
    transfer: optional(z.object({ id: id(), values: fieldValues() })),
  }),
  async run({ charterId, date: settledOn, rows, transfer }, context) {
    const charter = await charterRunBy(context, charterId);
    refuseIf(charter.settledOn && locked(`${charter.settledByName} has settled this charter already.`));
    return [
      plainWrite('charters', charterId, { settledOn, settledByName: context.user.displayName }),
      plainWrite('settlements', charterId, { vesselId: charter.vesselId, date: settledOn, ...rows }),
      ...(transfer ? [await lastTransfer(charter, transfer, context)] : []),
    ];
  },
};

/** The last transfer stays, since that money did move. */
export const undoSettlement = {
  verb: 'Undo settlement',
  input: z.object({ charterId: id() }),
  async run({ charterId }, context) {
    const { settledOn } = await charterRunBy(context, charterId);
    return settledOn ? [plainWrite('charters', charterId, { settledOn: null, settledByName: null })] : [];
  },
};
