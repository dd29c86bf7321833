import { useMemo, useState } from 'react';
import { datesOfMonth, formatMonth, monthOf } from '@/domain/dates';
import { DEBT_FILTERS } from '@/domain/finance/filters';
import { rangeForm } from '@/domain/finance/forms';
import { monthsToOffer, periodOf } from '@/domain/finance/periods';
import { ChoiceField, DateField, FilterChip, FormSheet, Row } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { OWN, useEntryGroups } from '@/src/hooks/finance';
import { useParams } from '@/src/hooks/navigation';
import { NO_RANGE } from '../period';

const ANY_DATES = { value: 'dates', label: 'Choose dates…' };
const GOES_BY = [
  { value: false, label: 'Entry’s date' },
  { value: true, label: 'Due date' },
];

const keyOf = ({ month, span }) => [month, span].filter(Boolean).join(' ');

/** Puts a range of dates in the URL. With `byDate`, it does not offer to go by due dates. */
export function RangeForm({ period, byDate, onClose }) {
  const [, setParams] = useParams();
  const {
    month,
    months,
    start = `${months[0] ?? month}-01`,
    end = datesOfMonth(month).at(-1),
    due = false,
  } = period;
  return (
    <FormSheet
      title="Dates"
      submitLabel="Show entries"
      schema={rangeForm}
      defaultValues={{ start, end, due }}
      onSubmit={(range) => setParams({ ...range, due: range.due ? '1' : undefined })}
      onClose={onClose}
    >
      <Row align="flex-start">
        <DateField name="start" label="From" grow />
        <DateField name="end" label="To" grow />
      </Row>
      {!byDate && <ChoiceField name="due" label="Go by" options={GOES_BY} />}
    </FormSheet>
  );
}

export function PeriodChip({ period, own }) {
  const today = useToday();
  const groups = useEntryGroups(own ? OWN : undefined);
  const [{ payment }, setParams] = useParams();
  const [asking, setAsking] = useState(false);
  const options = useMemo(() => {
    const offered = [
      ...(DEBT_FILTERS.includes(payment) ? [periodOf(period.month, 'all')] : []),
      ...['year', 'twelve'].map((span) => periodOf(monthOf(today), span)),
      ...monthsToOffer(today, groups).map((month) => ({ month })),
    ];
    const isListed = offered.map(keyOf).includes(keyOf(period));
    return (isListed ? offered : [period, ...offered]).map((each) => ({
      value: keyOf(each),
      label: each.span ? each.label : formatMonth(each.month, 'MMM YYYY'),
    }));
  }, [today, groups, payment, period]);

  function choose(key) {
    if (key === ANY_DATES.value) return setAsking(true);
    const [month, span] = key.split(' ');
    return setParams({ ...NO_RANGE, month, span });
  }
  return (
    <>
      <FilterChip label="Month" options={[ANY_DATES, ...options]} value={keyOf(period)} onChange={choose} />
      {asking && <RangeForm period={period} byDate={own} onClose={() => setAsking(false)} />}
    </>
  );
}
