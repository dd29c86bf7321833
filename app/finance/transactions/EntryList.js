import { useMemo } from 'react';
import { addDays, formatDate } from '@/domain/dates';
import { entryTitle } from '@/domain/finance/entries';
import { paidAmount } from '@/domain/finance/payments';
import { inBase, signedCents } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { categoryIcon } from '../categories';
import { RateMissing, PaymentTag } from '../figures';
import { SelectableList } from './ticks';

function dayTitles(today) {
  const titles = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
  const pattern = (date) => (date.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY');
  return ({ date }) => (titles[date] ??= formatDate(date, pattern(date)));
}

function statusOf(entry, rates, today) {
  if (paidAmount(entry) !== entry.cents) return <PaymentTag entry={entry} today={today} />;
  if (entry.currency === rates.base) return null;
  const converted = inBase(entry, rates);
  return converted === undefined ? (
    <RateMissing />
  ) : (
    <Text variant="figureSmall">≈ {formatMoney(converted, rates.base)}</Text>
  );
}

function remarkOn({ kind, ownPocket, receiptPath }) {
  if (kind !== 'expense') return kind;
  return ownPocket ? 'own pocket' : receiptPath && 'receipt';
}

export function EntryList({ showVessel, ...list }) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const sectionOf = useMemo(() => dayTitles(today), [today]);

  function rowOf(entry) {
    const category = nameOf('categories', entry.categoryId);
    return {
      icon: categoryIcon(category),
      title: entryTitle(entry, nameOf),
      subtitle: [showVessel && nameOf('vessels', entry.vesselId), category, remarkOn(entry)]
        .filter(Boolean)
        .join(' · '),
      value: formatMoney(signedCents(entry), entry.currency),
      status: statusOf(entry, rates, today),
    };
  }
  return <SelectableList rowOf={rowOf} sectionOf={sectionOf} {...list} />;
}
