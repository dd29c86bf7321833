import { useMemo } from 'react';
import { formatMonth, monthOf } from '@/domain/dates';
import { DEBT_FILTERS, STATE_FILTERS } from '@/domain/finance/entries';
import { monthsToOffer, periodOf } from '@/domain/finance/periods';
import { CURRENCIES } from '@/domain/money';
import { kindsSeenBy } from '@/domain/tables/finance';
import { Chip, ChipBar, FilterChip, ToggleChip } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { OWN, useEntryGroups } from '@/src/hooks/finance';
import { useParams } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { useCategoryOptions } from '../categories';

export const NO_FILTERS = {
  vessel: undefined,
  category: undefined,
  currency: undefined,
  kind: undefined,
  payment: undefined,
  receipt: undefined,
  creditor: undefined,
  overdue: undefined,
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

const keyOf = ({ month, span }) => [month, span].filter(Boolean).join(' ');

function PeriodChip({ period, own }) {
  const today = useToday();
  const groups = useEntryGroups(own ? OWN : undefined);
  const [{ payment }, setParams] = useParams();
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
    const [month, span] = key.split(' ');
    setParams({ month, span });
  }
  return <FilterChip label="Month" options={options} value={keyOf(period)} onChange={choose} />;
}

export function Filters({ vessel, own, period, onClear }) {
  const [{ span }, setParams] = useParams();
  const filters = useFilters(vessel);
  const vessels = useVessels().map(({ id, name }) => ({ value: id, label: name }));
  const bind = (name) => ({ value: filters[name], onChange: (value) => setParams({ [name]: value }) });
  // A debt does not end with its month, so these filters start from all months.
  const filterPayment = (payment) =>
    setParams({ payment, span: DEBT_FILTERS.includes(payment) ? (span ?? 'all') : span });
  return (
    <ChipBar>
      {onClear && <Chip label="Clear" icon="close" onPress={onClear} />}
      <PeriodChip period={period} own={own} />
      {!vessel && !own && (
        <FilterChip label="Vessel" any="Any vessel" options={vessels} {...bind('vessel')} />
      )}
      <FilterChip
        label="Category"
        any="Any category"
        options={useCategoryOptions(() => true)}
        {...bind('category')}
      />
      <FilterChip label="Currency" any="Any currency" options={CURRENCIES} {...bind('currency')} />
      <FilterChip label="Type" any="Any type" options={kindsSeenBy(useUser())} {...bind('kind')} />
      <FilterChip
        label="Payment"
        any="Paid or not"
        options={STATE_FILTERS}
        value={filters.payment}
        onChange={filterPayment}
      />
      <ToggleChip
        label="No receipt"
        value={filters.receipt === 'none'}
        onChange={(on) => setParams({ receipt: on ? 'none' : undefined })}
      />
    </ChipBar>
  );
}
