import { dequal } from 'dequal/lite';
import { fieldLabel, fieldText } from '../describe.js';
import { formatMoney } from '../money.js';
import { expenses } from '../tables/finance.js';

const change = (field, from, to) => ({
  field,
  ...(from !== undefined && { from }),
  ...(to !== undefined && { to }),
});

/** What a history line notes of one write to an entry, as `[{ field, from, to }]`. */
export function changesBetween(before, after) {
  // A close approves a whole month, which is worth no line on each entry.
  const byHand = before.closedIn === after.closedIn ? ['approvedBy'] : [];
  const changes = [...Object.keys(expenses.schema.shape), 'addedPages', 'replacedBy', ...byHand]
    .filter((field) => ![expenses.owner, 'movedAt'].includes(field) && !dequal(before[field], after[field]))
    .map((field) => change(field, before[field], after[field]));
  if (!before.deletedAt !== !after.deletedAt && !after.replacedBy && !after.undone)
    changes.push(change('deletedAt', before.deletedAt, after.deletedAt));

  const countedCents = (payment) => (payment && !payment.voidedBy ? payment.cents : undefined);
  for (const [id, payment] of Object.entries(after.payments ?? {})) {
    const [from, to] = [before.payments?.[id], payment].map(countedCents);
    const { reference } = payment;
    if (from !== to) changes.push({ ...change('payment', from, to), ...(reference && { reference }) });
  }
  return changes;
}

function describeChange({ field, from, to, reference }, currencies, nameOf) {
  if (field === 'deletedAt') return to ? 'Deleted' : 'Restored';
  if (field === 'replacedBy') return 'Replaced by a correction';
  if (field === 'approvedBy') return to ? 'Approved' : 'Withdrew the approval';
  if (field === 'addedPages') return 'Added a receipt';
  if (field === 'morePages')
    return `${['Removed', 'Replaced', 'Added'][Math.sign((to?.length ?? 0) - (from?.length ?? 0)) + 1]} a page`;
  if (field === 'payment') {
    const deed = `${to ? 'Paid' : 'Voided a payment of'} ${formatMoney(to ?? from, currencies.to)}`;
    return reference ? `${deed}, reference ${reference}` : deed;
  }
  if (field === 'receiptPath')
    return from && to ? 'Replaced the receipt' : `${to ? 'Added a' : 'Removed the'} receipt`;
  const text = (value, currency) => fieldText('expenses', { currency, [field]: value }, field, nameOf);
  return `${fieldLabel(field)}: ${text(from, currencies.from)} → ${text(to, currencies.to)}`;
}

const currenciesAround = (changes, currency) =>
  changes.find(({ field }) => field === 'currency') ?? { from: currency, to: currency };

/** A sentence for each of the changes that left an entry in this `currency`. */
export const describeChanges = (changes, currency, nameOf) =>
  changes.map((each) => describeChange(each, currenciesAround(changes, currency), nameOf));

/** An entry's history lines, newest first, each with `sentences`. Amounts are in the currency of their time. */
export function historyOf(entry, lines, nameOf) {
  let { currency } = entry;
  return lines
    .filter((line) => line.expenseId === entry.id)
    .sort((a, b) => b.at - a.at)
    .map((line) => {
      const sentences = describeChanges(line.changes, currency, nameOf);
      currency = currenciesAround(line.changes, currency).from;
      return { ...line, sentences: line.isCorrection ? ['Corrected', ...sentences] : sentences };
    });
}
