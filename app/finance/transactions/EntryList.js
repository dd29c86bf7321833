import { useMemo } from 'react';
import { addDays, formatDate } from '@/domain/dates';
import { categoriesOf, entryTitle, pagesOf } from '@/domain/finance/entries';
import { costOf } from '@/domain/finance/lines';
import { owedAmount, paidAmount } from '@/domain/finance/payments';
import { chargeOn, rateNeededBy } from '@/domain/finance/value';
import { formatMoney } from '@/domain/money';
import { Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { categoryIcon } from '../categories';
import { RateMissing, PaymentTag, shareWords } from '../figures';
import { SelectableList } from './ticks';

function dayTitles(today) {
  const titles = { [today]: 'Today', [addDays(today, -1)]: 'Yesterday' };
  const pattern = (date) => (date.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY');
  return ({ date }) => (titles[date] ??= formatDate(date, pattern(date)));
}

function statusOf({ entry, converted }, base, today) {
  if (paidAmount(entry) !== entry.cents) return <PaymentTag entry={entry} today={today} />;
  if (entry.currency === base && !chargeOn(entry)) return null;
  const isExact = rateNeededBy(entry).currency === base;
  return converted === undefined ? (
    <RateMissing />
  ) : (
    <Text variant="figureSmall">{`${isExact ? '=' : '≈'} ${formatMoney(converted, base)}`}</Text>
  );
}

function remarkOn(entry) {
  const { kind, ownPocket, dueDate } = entry;
  if (dueDate && owedAmount(entry) > 0) return `due ${formatDate(dueDate, 'D MMM')}`;
  if (kind !== 'expense') return kind;
  return ownPocket ? 'own pocket' : pagesOf(entry).length > 0 && 'receipt';
}

export function EntryList({ within, showVessel, ...list }) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const sectionOf = useMemo(() => dayTitles(today), [today]);

  function rowOf(entry) {
    const cost = costOf(entry, rates, within);
    return {
      icon: entry.split ? 'git-branch-outline' : categoryIcon(nameOf('categories', entry.categoryId)),
      title: entryTitle(entry, nameOf),
      subtitle: [
        shareWords(cost),
        showVessel && nameOf('vessels', entry.vesselId),
        entry.charterId && 'Charter',
        categoriesOf(entry, nameOf, within),
        remarkOn(entry),
      ]
        .filter(Boolean)
        .join(' · '),
      value: formatMoney(cost.cents, entry.currency),
      status: statusOf(cost, rates.base, today),
    };
  }
  return <SelectableList rowOf={rowOf} sectionOf={sectionOf} {...list} />;
}
