import { useMemo } from 'react';
import { inCurrencyOrder, MAIN_CURRENCIES } from '@/domain/currencies';
import { DEBT_FILTERS, NONE, STATE_FILTERS } from '@/domain/finance/filters';
import { kindsSeenBy } from '@/domain/tables/finance';
import { Chip, ChipBar, FilterChip, ToggleChip } from '@/src/components';
import { useAccounts } from '@/src/hooks/cash';
import { useCharters } from '@/src/hooks/charters';
import { OWN, useDepartments, useInUse } from '@/src/hooks/finance';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { useCategoryOptions } from '../categories';
import { PeriodChip } from './PeriodChip';

export const NO_FILTERS = {
  vessel: undefined,
  category: undefined,
  department: undefined,
  author: undefined,
  currency: undefined,
  kind: undefined,
  payment: undefined,
  receipt: undefined,
  account: undefined,
  charter: undefined,
  creditor: undefined,
  overdue: undefined,
};

/** The filters in the URL. The vessel filter applies only among all vessels. */
export function useFilters(vesselInScope) {
  const [
    { vessel: named, category, department, author, currency, kind, payment, receipt, account, charter },
  ] = useParams();
  const vessel = vesselInScope ? undefined : named;
  return useMemo(
    () => ({ vessel, category, department, author, currency, kind, payment, receipt, account, charter }),
    [vessel, category, department, author, currency, kind, payment, receipt, account, charter],
  );
}

export function Filters({ vessel, own, period, onClear, tools, scrolls }) {
  const [{ span }, setParams] = useParams();
  const filters = useFilters(vessel);
  const vessels = useVessels().map(({ id, name }) => ({ value: id, label: name }));
  const departments = useDepartments().map(({ id, name }) => ({ value: id, label: name }));
  const nameOf = useNameOf();
  const { currencies, authors } = useInUse(own ? OWN : vessel?.id);
  const people = [...new Set([...authors.keys(), filters.author].filter(Boolean))]
    .map((id) => ({ value: id, label: nameOf('users', id, authors.get(id)) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const accounts = useAccounts(vessel?.id ?? filters.vessel).map((each) => ({
    value: each.id,
    label: each.name,
    detail: nameOf('vessels', each.vesselId),
  }));
  const charters = useCharters(vessel?.id).map(({ id, guest }) => ({ value: id, label: guest }));
  const bind = (name) => ({ value: filters[name], onChange: (value) => setParams({ [name]: value }) });
  // A debt does not end with its month, so these filters start from all months.
  const filterPayment = (payment) =>
    setParams({ payment, span: DEBT_FILTERS.includes(payment) ? (span ?? 'all') : span });
  return (
    <ChipBar after={tools} scrolls={scrolls}>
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
      {departments.length > 0 && !own && (
        <FilterChip label="Department" any="Any department" options={departments} {...bind('department')} />
      )}
      <FilterChip
        label="Currency"
        any="Any currency"
        options={inCurrencyOrder([...MAIN_CURRENCIES, ...currencies, filters.currency].filter(Boolean))}
        {...bind('currency')}
      />
      <FilterChip label="Type" any="Any type" options={kindsSeenBy(useUser())} {...bind('kind')} />
      <FilterChip
        label="Payment"
        any="Paid or not"
        options={STATE_FILTERS}
        value={filters.payment}
        onChange={filterPayment}
      />
      {!own && <FilterChip label="Logged by" any="Anyone" options={people} {...bind('author')} />}
      {accounts.length > 0 && !own && (
        <FilterChip
          label="Paid from"
          any="Any account"
          options={[{ value: NONE, label: 'No account' }, ...accounts]}
          {...bind('account')}
        />
      )}
      {charters.length > 0 && (
        <FilterChip
          label="Charter"
          any="Charter or not"
          options={[{ value: NONE, label: 'The vessel’s own' }, ...charters]}
          {...bind('charter')}
        />
      )}
      <ToggleChip
        label="No receipt"
        value={filters.receipt === NONE}
        onChange={(on) => setParams({ receipt: on ? NONE : undefined })}
      />
    </ChipBar>
  );
}
