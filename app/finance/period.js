import { useMemo } from 'react';
import { addMonths, formatMonth, monthOf } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { DEBT_FILTERS } from '@/domain/finance/filters';
import { rangeForm } from '@/domain/finance/forms';
import { FINANCE_PAGES } from '@/domain/finance/pages';
import { FIRST_MONTH, lastBudgetMonth, lastOpenMonth, periodOf, rangeOf } from '@/domain/finance/periods';
import { date as dateField } from '@/domain/tables/fields';
import { Chips, MonthStepper, Notice, YearStepper } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useParams } from '@/src/hooks/navigation';
import { useSyncState } from '@/src/hooks/sync';

const DATE = dateField();
const SPANS = [{ label: 'Month' }, { value: 'year', label: 'Year so far' }];

export const NO_RANGE = { start: undefined, end: undefined, due: undefined };

const pageIn = ({ tab }) => FINANCE_PAGES.find(({ value }) => value === tab) ?? FINANCE_PAGES[0];

function spanIn(params) {
  const { value, steps } = pageIn(params);
  if (steps !== 'period') return steps === 'year' ? 'calendar' : undefined;
  // Of all months, a device holds only the debts.
  const listsDebts = value === 'transactions' && DEBT_FILTERS.includes(params.payment);
  return params.span === 'all' && !listsDebts ? undefined : params.span;
}

/** The period that the URL names, as far as the open page can show it; the page's usual month if it names none. */
export function usePeriod() {
  const [params] = useParams();
  const usual = addMonths(monthOf(useToday()), pageIn(params).looksBack ? -1 : 0);
  const month = DATE.safeParse(`${params.month}-01`).success ? params.month : usual;
  const span = spanIn(params);
  const { start, end, due } = pageIn(params).value === 'transactions' ? params : NO_RANGE;
  return useMemo(() => {
    const range = start && rangeForm.safeParse({ start, end, due: Boolean(due) }).data;
    return range ? rangeOf(range) : periodOf(month, span);
  }, [month, span, start, end, due]);
}

export function PeriodStepper() {
  const [params, setParams] = useParams();
  const { steps, looksAhead } = pageIn(params);
  const Stepper = steps === 'year' ? YearStepper : MonthStepper;
  return (
    <Stepper
      month={usePeriod().month}
      min={FIRST_MONTH}
      max={(looksAhead ? lastBudgetMonth : lastOpenMonth)(useToday())}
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
  const { offline } = useSyncState();
  return (
    <Notice tone={offline ? 'caution' : 'accent'}>
      {offline
        ? `This device does not have all of ${which} yet. Connect to see the full figures.`
        : `Still receiving ${which}, so these figures may rise.`}
    </Notice>
  );
}

export const MissingMonths = ({ months }) =>
  months.length > 0 && (
    <StillToCome which={months.length === 1 ? formatMonth(months[0]) : countOf(months.length, 'month')} />
  );

export const MissingDebts = () => <StillToCome which="the earlier months" />;
