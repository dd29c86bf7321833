import { accountsById } from '@/domain/cash/balances';
import { movementsOf } from '@/domain/cash/movements';
import { feeIdOf } from '@/domain/cash/transfers';
import { rateBook } from '@/domain/finance/rates';
import { lineBehind } from '@/domain/reconciling/ids';
import { isTip, planMatch } from '@/domain/reconciling/match';
import { newId } from '@/src/device/ids';
import { noteError } from '@/src/diagnostics';

function inputFor(line, chosen) {
  const { movements, rest } = planMatch(line, chosen);
  return { lineId: line.id, movements, ...(rest !== 0 && { restId: newId() }) };
}

function movementsOn(runtime, { accountId }, record) {
  const { baseCurrency } = runtime.get('organisations', runtime.user().orgId);
  const all = movementsOf(
    record,
    accountsById(runtime.all('moneyAccounts')),
    rateBook(runtime.all('fxRates'), baseCurrency),
  );
  return all.filter((movement) => movement.accountId === accountId);
}

/** Matches a new entry or transfer to the line that it was made from, if it was, and still suits that line. */
export async function matchToItsLine(runtime, table, id) {
  const line = lineBehind(id) && runtime.get('statementLines', lineBehind(id));
  const records = line ? [runtime.get(table, id), runtime.get('expenses', feeIdOf(id))] : [];
  const movements = records.flatMap((record) => (record ? movementsOn(runtime, line, record) : []));
  if (movements.length === 0) return;
  const { rest } = planMatch(line, movements);
  // The record is saved whatever becomes of this, and the office's screen finds the match again.
  if (rest === 0 || isTip(rest, line.cents - rest))
    await runtime.command('matchLine', { ...inputFor(line, movements), automatic: true }).catch(noteError);
}

export const reconcilingActions = (runtime) => ({
  /** With no movements, the line is set aside. */
  match: (line, movements) => runtime.command('matchLine', inputFor(line, movements)),

  matchSure: (found) =>
    runtime.together(({ command }) =>
      found.map(({ line, sure }) => command('matchLine', { ...inputFor(line, sure), automatic: true })),
    ),

  unmatch: ({ id }) => runtime.command('unmatchLine', { lineId: id }),

  askForReceipt: ({ id }) => runtime.command('askForReceipt', { lineId: id }),

  /** Records the line as a payment of `cents` of a bill, and matches it to that. */
  async payWith(line, { id, currency }, cents) {
    const paymentId = newId();
    await runtime.command('pay', {
      expenseId: id,
      paymentId,
      cents,
      currency,
      date: line.date,
      accountId: line.accountId,
    });
    const paid = movementsOn(runtime, line, runtime.get('expenses', id)).filter(
      ({ payment }) => payment.id === paymentId,
    );
    if (paid.length > 0) await runtime.command('matchLine', inputFor(line, paid));
  },
});
