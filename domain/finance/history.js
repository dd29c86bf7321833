import { fieldLabel, fieldText } from '../describe.js';
import { formatMoney } from '../money.js';

function describeChange({ field, from, to, reference }, currencies, nameOf) {
  if (field === 'deletedAt') return to ? 'Deleted' : 'Restored';
  if (field === 'payment') {
    const deed = `${to ? 'Paid' : 'Voided a payment of'} ${formatMoney(to ?? from, currencies.to)}`;
    return reference ? `${deed}, reference ${reference}` : deed;
  }
  if (field === 'receiptPath')
    return from && to ? 'Replaced the receipt' : `${to ? 'Added a' : 'Removed the'} receipt`;
  const text = (value, currency) => fieldText('expenses', { currency, [field]: value }, field, nameOf);
  return `${fieldLabel(field)}: ${text(from, currencies.from)} → ${text(to, currencies.to)}`;
}

/** An entry's history lines, newest first, each with `sentences`. Amounts are in the currency of their time. */
export function historyOf(entry, lines, nameOf) {
  let { currency } = entry;
  return lines
    .filter((line) => line.expenseId === entry.id)
    .sort((a, b) => b.at - a.at)
    .map((line) => {
      const currencies = line.changes.find(({ field }) => field === 'currency') ?? {
        from: currency,
        to: currency,
      };
      currency = currencies.from;
      return { ...line, sentences: line.changes.map((change) => describeChange(change, currencies, nameOf)) };
    });
}
