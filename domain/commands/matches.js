import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { payingRefusal } from '../cash/accounts.js';
import { lockRefusal, locksOn } from '../finance/locks.js';
import { isPaidOnEntry } from '../finance/payments.js';
import { signed } from '../finance/value.js';
import { excessOf, sumOf } from '../money.js';
import { lineBehind } from '../reconciling/ids.js';
import { amountOf, entryValuesOf, isTip, takesCharge } from '../reconciling/match.js';
import { applyFields, changedFields, successionOf, valuesOf } from '../records.js';
import { gone, locked, Refusal, refuseIf } from '../refusal.js';
import { isManager, reachesVessel } from '../roles.js';
import { managersOnly } from '../tables/access.js';
import { cents, currency, id } from '../tables/fields.js';
import { getLive, joinWrites, plainWrite } from './writes.js';

const CHANGED = gone('This has changed since you saw it. Look at the match again.');
const TAKEN = locked('Someone has matched this otherwise meanwhile.');

export const mayReconcile = managersOnly('reconcile a statement');

/** The field in which a record names the line of one of its movements. */
function markOf({ transfer }, paymentId, { accountId }) {
  if (transfer) return transfer.fromAccountId === accountId ? 'sentLineId' : 'receivedLineId';
  return paymentId ? `payments.${paymentId}.lineId` : 'lineId';
}

/** The `{ entry, payment }` or `{ transfer }` that a match names, as it is after any correction. */
async function movementAt({ table, id: recordId, paymentId }, get) {
  const record = (await successionOf(get, table, recordId)).at(-1);
  if (table === 'transfers') return { record, transfer: record };
  return { record, entry: record, payment: paymentId && record?.payments?.[paymentId] };
}

const onPayment = (paymentId, fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      paymentId ? `payments.${paymentId}.${name}` : name,
      value,
    ]),
  );

/** What a match sets on an entry or its payment, besides its mark. */
function filledIn(movement, moved, line) {
  const { entry, payment } = movement;
  const paid = payment ?? entry;
  refuseIf(
    (paid.voidedBy || isPaidOnEntry(entry) === Boolean(payment) || Math.sign(moved) !== signed(entry, -1)) &&
      CHANGED,
  );
  refuseIf(paid.lineId && TAKEN);
  refuseIf(
    paid.accountId !== line.accountId &&
      (paid.accountId || paid.closedIn ? CHANGED : !payment && lockRefusal(entry, ['accountId'])),
  );
  refuseIf(excessOf(Math.abs(moved), line.currency));
  const charged = takesCharge(movement, line.currency)
    ? { cents: Math.abs(moved), currency: line.currency }
    : paid.charged;
  return changedFields(paid, { accountId: line.accountId, charged });
}

async function matchOf({ seen, cents: moved, ...named }, line, { get }) {
  const movement = await movementAt(named, get);
  const { record, transfer, payment } = movement;
  refuseIf(
    (!record || record.deletedAt || record.vesselId !== line.vesselId || (named.paymentId && !payment)) &&
      CHANGED,
  );
  const isAsSeen = dequal(amountOf(movement, line.accountId), seen);
  refuseIf((!isAsSeen || (seen.currency === line.currency && Math.abs(moved) !== seen.cents)) && CHANGED);
  const mark = markOf(movement, named.paymentId, line);
  refuseIf(transfer && transfer[moved < 0 ? 'fromAccountId' : 'toAccountId'] !== line.accountId && CHANGED);
  refuseIf(transfer?.[mark] && TAKEN);

  const set = transfer ? {} : filledIn(movement, moved, line);
  refuseIf(set.accountId && (await payingRefusal(record, set.accountId, get)));
  const listed = payment &&
    set.accountId && { paidFrom: [...new Set([...(record.paidFrom ?? []), set.accountId])] };
  const was = applyFields({}, valuesOf(payment ?? record, Object.keys(set)));
  return {
    ...movement,
    note: { ...named, ...(Object.keys(set).length > 0 && { set, was }) },
    write: plainWrite(named.table, record.id, {
      [mark]: line.id,
      ...listed,
      ...onPayment(named.paymentId, set),
    }),
  };
}

/** Nobody rewrites another's amount, so a tip or a fee is an entry of its own, under the same category. */
function restOf(rest, restId, line, entry, { user, now }) {
  const values = {
    ...entryValuesOf({ ...line, cents: rest, description: `Tip or difference · ${line.description}` }),
    ...valuesOf(entry, ['vesselId', 'categoryId', 'supplier', ...(entry.split ? [] : ['charterId'])]),
  };
  return {
    note: { table: 'expenses', id: restId, isRest: true },
    write: plainWrite(
      'expenses',
      restId,
      changedFields({}, { ...values, lineId: line.id, createdBy: user.id, updatedAt: now }),
    ),
  };
}

/** Whoever was asked for a line's receipt matches the entry that they make from it, and nothing else. */
const isOwnAnswer = ({ user }, line, [{ id: entryId } = {}, ...others]) =>
  line?.sentTo?.includes(user.id) &&
  reachesVessel(user, line.vesselId) &&
  others.length === 0 &&
  lineBehind(entryId ?? '') === line.id;

async function match({ lineId, movements, restId }, context) {
  const { user, get } = context;
  const line = await getLive(get, 'statementLines', lineId);
  const idsOf = (list) => list.flatMap((each) => (each.isRest ? [] : (each.paymentId ?? each.id))).sort();
  if (line.matched && dequal(idsOf(line.matched), idsOf(movements))) return [];
  refuseIf(line.matched && TAKEN);
  refuseIf(new Set(idsOf(movements)).size < movements.length && CHANGED);

  const made = await Promise.all(movements.map((each) => matchOf(each, line, context)));
  const rest = movements.length > 0 ? line.cents - sumOf(movements.map((each) => each.cents)) : 0;
  const { entry } = made.find((each) => each.entry) ?? {};
  if (!isManager(user))
    refuseIf(
      (entry?.createdBy !== user.id || (rest && !isTip(rest, line.cents - rest))) && mayReconcile(context),
    );
  if (rest) {
    refuseIf((!restId || !entry || (await get('expenses', restId))) && 'These do not add up to the line.');
    made.push(restOf(rest, restId, line, entry, context));
  }
  // The records come first, so that the command waits on a device until they have been sent.
  return joinWrites([
    ...made.map(({ write }) => write),
    plainWrite('statementLines', lineId, { matched: made.map(({ note }) => note) }),
  ]);
}

/**
 * Matches a line to movements, each with the `cents` of the line that are its share. With none, the line is set aside.
 * A match that is `automatic` gives way quietly to whatever has happened meanwhile.
 */
export const matchLine = {
  verb: 'Match',
  input: z.object({
    lineId: id(),
    movements: z
      .array(
        z.object({
          table: z.enum(['expenses', 'transfers']),
          id: id(),
          paymentId: id().optional(),
          seen: z.object({ cents: cents(), currency: currency() }),
          cents: z.int(),
        }),
      )
      .max(100, 'One line matches at most 100 movements.'),
    restId: id().optional(),
    automatic: z.boolean().optional(),
  }),
  async run(input, context) {
    const line = await context.get('statementLines', input.lineId);
    refuseIf(!isOwnAnswer(context, line, input.movements) && mayReconcile(context));
    try {
      return await match(input, context);
    } catch (error) {
      if (input.automatic && error instanceof Refusal) return [];
      throw error;
    }
  },
};

/** The writes that free a line's movements. What the match filled in stays if it has been approved or closed since. */
export async function unmatchWrites(line, { get, now }) {
  async function free({ set = {}, was, isRest, ...named }) {
    const movement = await movementAt(named, get);
    const { record, payment } = movement;
    if (!record) return [];
    const isFixed = payment ? payment.closedIn : locksOn({ ...record, lineId: undefined }).length > 0;
    const undoing = isRest
      ? { deletedAt: now, undone: true }
      : onPayment(named.paymentId, valuesOf(was, Object.keys(set)));
    return plainWrite(named.table, record.id, {
      [markOf(movement, named.paymentId, line)]: null,
      ...(!isFixed && undoing),
    });
  }
  return (await Promise.all((line.matched ?? []).map(free))).flat();
}

export const unmatchLine = {
  verb: 'Undo match',
  input: z.object({ lineId: id() }),
  async run({ lineId }, context) {
    refuseIf(mayReconcile(context));
    const line = await getLive(context.get, 'statementLines', lineId);
    if (!line.matched) return [];
    return joinWrites([
      ...(await unmatchWrites(line, context)),
      plainWrite('statementLines', lineId, { matched: null, byHand: true }),
    ]);
  },
};
