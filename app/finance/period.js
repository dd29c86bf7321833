import { useMemo } from 'react';
import { formatMonth, monthOf } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { DEBT_FILTERS } from '@/domain/finance/entries';
import { FIRST_MONTH, lastOpenMonth, periodOf } from '@/domain/finance/periods';
import { date as dateField } from '@/domain/tables/fields';
import { Chips, MonthStepper, Notice } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useParams } from '@/src/hooks/navigation';
import { useSyncState } from '@/src/hooks/sync';

const DATE = dateField();
const SPANS = [{ label: 'Month' }, { value: 'year', label: 'Year so far' }];

/** The period that the URL names; this month if it names none. */
export function usePeriod({ oneMonth } = {}) {
  const [params] = useParams();
  const thisMonth = monthOf(useToday());
  const month = DATE.safeParse(`${params.month}-01`).success ? params.month : thisMonth;
  // Of all months, a device holds only the debts.
  const listsDebts =
    (params.tab ?? 'transactions') === 'transactions' && DEBT_FILTERS.includes(params.payment);
  const span = oneMonth || (params.span === 'all' && !listsDebts) ? undefined : params.span;
  return useMemo(() => periodOf(month, span), [month, span]);
}

export function PeriodStepper() {
  const [, setParams] = useParams();
  return (
    <MonthStepper
      month={usePeriod().month}
      min={FIRST_MONTH}
      max={lastOpenMonth(useToday())}
      onChange={(month) => setParams({ month })}
    />
  );
}

export function SpanChips() {
  const [, setParams] = useParams();
  return (
    <Chips label="Period" options={SPANS} value={usePeriod().span} onChange={(span) => setParams({ span })} />
  );
}

function StillToCome({ which }) {
  const { online } = useSyncState();
  return (
    <Notice tone={online ? 'accent' : 'caution'}>
      {online
        ? `Still receiving ${which}, so these figures may rise.`
        : `This device does not have all of ${which} yet. Connect to see the full figures.`}
    </Notice>
  );
}

export const MissingMonths = ({ months }) =>
  months.length > 0 && (
    <StillToCome which={months.length === 1 ? formatMonth(months[0]) : countOf(months.length, 'month')} />
  );

export const MissingDebts = () => <StillToCome which="the earlier months" />;
