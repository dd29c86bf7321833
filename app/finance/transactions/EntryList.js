import { useMemo } from 'react';
import { addDays, formatDate } from '@/domain/dates';
import { entryTitle } from '@/domain/finance/entries';
import { paidAmount } from '@/domain/finance/payments';
import { inBase, signedCents } from '@/domain/finance/totals';
import { formatMoney } from '@/domain/money';
import { List, ListRow, Row, Text } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useRates } from '@/src/hooks/finance';
import { useNameOf } from '@/src/hooks/records';
import { ruled, space } from '@/src/theme';
import { categoryIcon } from '../categories';
import { RateMissing, PaymentTag } from '../figures';
import { SelectionTools } from './ListTools';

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

export function EntryList({ entries, showVessel, selection, onOpen, header, empty }) {
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const sectionOf = useMemo(() => dayTitles(today), [today]);

  function ticking(entry) {
    const ticked = selection.has(entry);
    return {
      role: 'checkbox',
      'aria-checked': ticked,
      icon: ticked ? 'checkbox' : 'square-outline',
      iconTone: 'accent',
      onPress: () => selection.toggle(entry),
    };
  }

  function draw(entry) {
    const category = nameOf('categories', entry.categoryId);
    return (
      <ListRow
        icon={categoryIcon(category)}
        title={entryTitle(entry, nameOf)}
        subtitle={[showVessel && nameOf('vessels', entry.vesselId), category, remarkOn(entry)]
          .filter(Boolean)
          .join(' · ')}
        value={formatMoney(signedCents(entry), entry.currency)}
        status={statusOf(entry, rates, today)}
        sync={entry.sync}
        onPress={() => onOpen(entry)}
        {...(selection.active && ticking(entry))}
      />
    );
  }
  return (
    <>
      {selection.active && (
        <Row style={[ruled, { paddingHorizontal: space.lg, paddingVertical: space.sm }]}>
          <SelectionTools selection={selection} />
        </Row>
      )}
      <List
        items={entries}
        sectionOf={sectionOf}
        renderItem={draw}
        header={!selection.active && header}
        empty={empty}
      />
    </>
  );
}
