import { monthOf } from '../../dates.js';
import { fieldLabel } from '../../describe.js';
import { isPaidOnEntry } from '../../finance/payments.js';
import { lastOpenMonth } from '../../finance/periods.js';
import { splitInto } from '../../finance/split.js';
import { mayBeCharged } from '../../finance/value.js';
import { scaleCents, sumOf } from '../../money.js';
import { changedFields } from '../../records.js';
import { refuseIf } from '../../refusal.js';
import { isCrew } from '../../roles.js';
import { expenses, MOST_SHARES } from '../../tables/finance.js';

const totalOf = (lines, figure) => sumOf(lines.map((line) => line[figure] ?? 0));

/**
 * An entry from one's own pocket is owed to whoever logs it. So someone else's claim comes in as an invoice from them,
 * for what they were charged, or as a plain expense if it has been repaid.
 */
function asOwnEntry(lines, user) {
  const [{ ownPocket, author }] = lines;
  if (!ownPocket || !author || author === user.displayName) return lines;
  if (totalOf(lines, 'owed') === 0) return lines.map((line) => ({ ...line, ownPocket: false }));
  return lines.map(({ charged, ...line }) => {
    const asCharged = (cents) => cents && scaleCents(cents, charged, line.cents);
    return {
      ...line,
      ...(charged && {
        cents: charged,
        currency: line.chargedIn,
        owed: asCharged(line.owed),
        tax: asCharged(line.tax),
      }),
      kind: 'invoice',
      ownPocket: false,
      supplier: author,
      note: ['Own pocket', line.supplier, line.note].filter(Boolean).join(' · ').slice(0, 500),
    };
  });
}

function paymentOf(lines) {
  const [{ owed, isPaid, date, paidOn = date, paymentReference: reference, accountId }] = lines;
  const whole = totalOf(lines, 'cents');
  const cents =
    owed === undefined ? isPaid && whole : whole - totalOf(lines, 'owed') + totalOf(lines, 'overpaid');
  refuseIf(cents < 0 && 'More is still to pay than its amount');
  return cents ? changedFields({}, { cents, date: paidOn, reference, accountId }) : undefined;
}

function isHeldByCrew(accountId, { moneyAccounts, users }) {
  const { holderId } = moneyAccounts.find(({ id }) => id === accountId);
  return users.some((user) => user.id === holderId && isCrew(user));
}

/** The `values` of the entry that one line makes, or the lines of a split, and any `payment` that it comes with. */
export function entryOf(given, fleet, names) {
  refuseIf(given.length > MOST_SHARES && `A split has at most ${MOST_SHARES} lines`);
  const lines = asOwnEntry(given, fleet.user);
  const [{ vesselId, kind, categoryId, currency, date, supplier, note, invoiceNumber, ...first }] = lines;
  const charterId = lines.find((line) => line.charterId)?.charterId;
  const charged = totalOf(lines, 'charged');
  const ownPocket = (kind === 'expense' && first.ownPocket) || undefined;
  const isAtTill = isPaidOnEntry({ kind, ownPocket });
  const crewUserId = kind === 'wage' ? names.known('users', supplier)?.id : undefined;
  const values = changedFields(
    {},
    {
      ...{
        vesselId,
        kind,
        categoryId,
        currency,
        date,
        note,
        invoiceNumber,
        charterId,
        ownPocket,
        crewUserId,
      },
      cents: totalOf(lines, 'cents'),
      taxCents: totalOf(lines, 'tax') || null,
      charged:
        charged && first.chargedIn && mayBeCharged(kind)
          ? { cents: charged, currency: first.chargedIn }
          : null,
      split:
        lines.length > 1
          ? splitInto(lines.map((line) => ({ ...line, toCharter: line.charterId === charterId })))
          : null,
      supplier: crewUserId ? null : supplier,
      ...(isAtTill ? { accountId: first.accountId } : { dueDate: first.dueDate }),
    },
  );
  const [issue] = expenses.schema.safeParse({ ...values, createdBy: fleet.user.id }).error?.issues ?? [];
  refuseIf(issue && `${fieldLabel(issue.path[0])}: ${issue.message}`);
  refuseIf(monthOf(date) > lastOpenMonth(fleet.today) && 'Its date is later than next month');
  const payment = isAtTill ? undefined : paymentOf(lines);
  refuseIf(
    kind === 'wage' &&
      payment?.accountId &&
      isHeldByCrew(payment.accountId, fleet) &&
      'Wages cannot be paid from an account that crew hold',
  );
  return { values, payment };
}
