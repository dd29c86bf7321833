import { useMemo } from 'react';
import { formatMonth, monthOf, monthsEnding } from '@/domain/dates';
import { STATE_FILTERS } from '@/domain/finance/entries';
import { lastOpenMonth, periodOf } from '@/domain/finance/periods';
import { CURRENCIES } from '@/domain/money';
import { kindsFor } from '@/domain/tables/finance';
import { Chip, ChipBar, FilterChip, ToggleChip } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { useCategoryOptions } from '../categories';

const MONTHS_OFFERED = 48;

export const NO_FILTERS = {
  vessel: undefined,
  category: undefined,
  currency: undefined,
  kind: undefined,
  payment: undefined,
  receipt: undefined,
};

/** The filters in the URL. The vessel filter applies only among all vessels. */
export function useFilters(vesselInScope) {
  const [{ vessel: named, category, currency, kind, payment, receipt }] = useParams();
  const vessel = vesselInScope ? undefined : named;
  return useMemo(
    () => ({ vessel, category, currency, kind, payment, receipt }),
    [vessel, category, currency, kind, payment, receipt],
  );
}

function PeriodChip({ period }) {
  const today = useToday();
  const [, setParams] = useParams();
  const options = useMemo(() => {
    const spans = ['year', 'twelve'].map((span) => periodOf(monthOf(today), span));
    const months = monthsEnding(lastOpenMonth(today), MONTHS_OFFERED)
      .reverse()
      .map((month) => ({ month }));
    const offered = [...spans, ...months];
    const listed = offered.find(({ month, span }) => month === period.month && span === period.span);
    return (listed ? offered : [period, ...offered]).map((each) => ({
      value: each === listed ? period : each,
      label: each.span ? each.label : formatMonth(each.month, 'MMM YYYY'),
    }));
  }, [today, period]);
  return (
    <FilterChip
      label="Month"
      options={options}
      value={period}
      onChange={({ month, span }) => setParams({ month, span })}
    />
  );
}

export function Filters({ vessel, period, onClear }) {
  const [, setParams] = useParams();
  const filters = useFilters(vessel);
  const vessels = useVessels().map(({ id, name }) => ({ value: id, label: name }));
  const bind = (name) => ({ value: filters[name], onChange: (value) => setParams({ [name]: value }) });
  return (
    <ChipBar>
      {onClear && <Chip label="Clear" icon="close" onPress={onClear} />}
      <PeriodChip period={period} />
      {!vessel && vessels.length > 0 && (
        <FilterChip label="Vessel" any="Any vessel" options={vessels} {...bind('vessel')} />
      )}
      <FilterChip
        label="Category"
        any="Any category"
        options={useCategoryOptions(() => true)}
        {...bind('category')}
      />
      <FilterChip label="Currency" any="Any currency" options={CURRENCIES} {...bind('currency')} />
      <FilterChip label="Type" any="Any type" options={kindsFor(useUser())} {...bind('kind')} />
      <FilterChip label="Payment" any="Paid or not" options={STATE_FILTERS} {...bind('payment')} />
      <ToggleChip
        label="No receipt"
        value={filters.receipt === 'none'}
        onChange={(on) => setParams({ receipt: on ? 'none' : undefined })}
      />
    </ChipBar>
  );
}
