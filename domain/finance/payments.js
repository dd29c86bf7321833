import { shareOut } from '../money.js';

export const PAYMENT_STATES = { unpaid: 'Unpaid', part_paid: 'Part paid', paid: 'Paid' };

/** A quick expense was paid at the till, unless from the person's own pocket. A refund leaves nothing to pay. */
export const isPaidOnEntry = ({ kind, ownPocket }) => kind === 'refund' || (kind === 'expense' && !ownPocket);

/** Oldest first, voided ones included. */
export const paymentsOf = ({ payments = {} }) =>
  Object.entries(payments)
    .map(([id, payment]) => ({ ...payment, id }))
    .sort((a, b) => `${a.date}${a.id}`.localeCompare(`${b.date}${b.id}`));

/** A field's different values among the payments that count, such as their references, as one text. */
export const listOfPayments = (entry, field) =>
  [...new Set(paymentsOf(entry).flatMap((payment) => (!payment.voidedBy && payment[field]) || []))].join(
    ', ',
  );

export const hasPayment = ({ payments = {} }) => Object.values(payments).some(({ voidedBy }) => !voidedBy);

export const hasChargedPayment = ({ payments = {} }) =>
  Object.values(payments).some(({ charged }) => charged);

export function paidAmount(entry) {
  let cents = isPaidOnEntry(entry) ? entry.cents : 0;
  for (const id in entry.payments) if (!entry.payments[id].voidedBy) cents += entry.payments[id].cents;
  return cents;
}

export const owedAmount = (entry) => Math.max(0, entry.cents - paidAmount(entry));
export const overpaidAmount = (entry) => Math.max(0, paidAmount(entry) - entry.cents);

/** A payment of all that is left on each entry. What the bank `charged` for them together is shared out. */
export function paymentsInFull(entries, { charged, ...details }) {
  const amounts = entries.map(owedAmount);
  const shares = charged ? shareOut(charged.cents, amounts) : [];
  return entries.map((entry, index) => ({
    ...details,
    entry,
    cents: amounts[index],
    charged: shares[index] ? { ...charged, cents: shares[index] } : undefined,
  }));
}

export function paymentState(entry) {
  const paid = paidAmount(entry);
  if (paid >= entry.cents) return 'paid';
  return paid > 0 ? 'part_paid' : 'unpaid';
}

export const isOverdue = (entry, today) => entry.dueDate < today && owedAmount(entry) > 0;

/** The one word that matters most about an entry's payment. */
export function paymentLabel(entry, today) {
  if (isOverdue(entry, today)) return 'Overdue';
  return overpaidAmount(entry) > 0 ? 'Overpaid' : PAYMENT_STATES[paymentState(entry)];
}
