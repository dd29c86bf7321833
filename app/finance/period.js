import { useMemo } from 'react';
import { formatMonth, monthOf } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { lastOpenMonth, periodOf } from '@/domain/finance/periods';
import { month as monthField } from '@/domain/tables/fields';
import { Chips, MonthStepper, Notice } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useParams } from '@/src/hooks/navigation';
import { useSyncState } from '@/src/hooks/sync';

const MONTH = monthField();
const SPANS = [{ label: 'Month' }, { value: 'year', label: 'Year so far' }];

/** The period that the URL names; this month if it names none. */
export function usePeriod({ oneMonth } = {}) {
  const [params] = useParams();
  const thisMonth = monthOf(useToday());
  const month = MONTH.safeParse(params.month ?? thisMonth).data ?? thisMonth;
  const span = oneMonth ? undefined : params.span;
  return useMemo(() => periodOf(month, span), [month, span]);
}

export function PeriodStepper() {
  const [, setParams] = useParams();
  return (
    <MonthStepper
      month={usePeriod().month}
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

function StillToCome({ months }) {
  const { online } = useSyncState();
  const which = months.length === 1 ? formatMonth(months[0]) : countOf(months.length, 'month');
  return (
    <Notice tone={online ? 'accent' : 'caution'}>
      {online
        ? `Still receiving ${which}, so these figures may rise.`
        : `This device does not have all of ${which} yet. Connect to see the full figures.`}
    </Notice>
  );
}

export const MissingMonths = ({ months }) => months.length > 0 && <StillToCome months={months} />;
