import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { describeLateness, isClosed } from '@/domain/closing/months';
import { datesOfMonth, formatDate, formatMonth, monthOf } from '@/domain/dates';
import { entryTitle, likelyDuplicate, sameInvoice } from '@/domain/finance/entries';
import { lastOpenMonth } from '@/domain/finance/periods';
import { formatMoney } from '@/domain/money';
import { date as dateField } from '@/domain/tables/fields';
import { Button, Notice } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useClosed } from '@/src/hooks/closing';
import { useEntryGroups } from '@/src/hooks/finance';
import { useMonths, useNameOf } from '@/src/hooks/records';
import { useTypedCents } from './useTypedCents';

const DATE = dateField();

export function DuplicateWarning() {
  const nameOf = useNameOf();
  const draft = useWatch();
  const cents = useTypedCents('cents', draft.currency);
  const months = DATE.safeParse(draft.date).success ? [monthOf(draft.date)] : [];
  const { groups } = useMonths('expenses', draft.vesselId ? months : [], draft.vesselId);
  const twin = likelyDuplicate(groups[0]?.records ?? [], { ...draft, cents });
  return twin ? (
    <Notice>
      Possible duplicate: “{entryTitle(twin, nameOf).replace(/(.{40}).+/su, '$1…')}” has the same date and
      amount. You can still save.
    </Notice>
  ) : null;
}

export function SameInvoiceWarning() {
  const nameOf = useNameOf();
  const groups = useEntryGroups();
  const [id, kind, supplier, invoiceNumber] = useWatch({ name: ['id', 'kind', 'supplier', 'invoiceNumber'] });
  const twin = useMemo(
    () => sameInvoice(groups, { id, kind, supplier, invoiceNumber }),
    [groups, id, kind, supplier, invoiceNumber],
  );
  return twin ? (
    <Notice>
      {twin.supplier}’s {twin.invoiceNumber} is already there: {formatMoney(twin.cents, twin.currency)} on{' '}
      {formatDate(twin.date)}, for {nameOf('vessels', twin.vesselId)}. You can still save.
    </Notice>
  ) : null;
}

export function ClosedMonthNotice({ vesselId, dateName = 'date', what = 'this' }) {
  const date = useWatch({ name: dateName });
  const closed = useClosed(vesselId);
  if (!DATE.safeParse(date).success || !isClosed(date, closed)) return null;
  return <Notice tone="accent">{describeLateness(date, closed, what)}</Notice>;
}

/** A new entry is dated today. Someone who is looking at another `month` may well mean that one. */
export function MonthOffer({ month }) {
  const today = useToday();
  const { setValue } = useFormContext();
  const date = datesOfMonth(month).at(month < monthOf(today) ? -1 : 0);
  const isOffered =
    useWatch({ name: 'date' }) === today && month !== monthOf(today) && month <= lastOpenMonth(today);
  const accept = () => setValue('date', date, { shouldDirty: true });
  return (
    isOffered && (
      <Notice
        tone="accent"
        action={<Button kind="quiet" label={`Date it ${formatDate(date, 'D MMM')}`} onPress={accept} />}
      >
        Is it for {formatMonth(month)}?
      </Notice>
    )
  );
}
