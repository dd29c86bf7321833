import { useCallback, useMemo, useState } from 'react';
import { filterEntries, newestFirst } from '@/domain/finance/entries';
import { isOwnExpense, mayAddEntry } from '@/domain/finance/own';
import { settlementOf } from '@/domain/finance/totals';
import { isCrew } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { EmptyState, ListWithDetail, Row, SearchBox, useWhyHidden } from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { useToday } from '@/src/hooks/clock';
import { OWN, useDebts, useEntryMonths, useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { RecategoriseButton } from '../entry/EntryActions';
import { EntryDetail, useRoomForTotals } from '../entry/EntryDetail';
import { OwedElsewhere } from '../ownExpenses';
import { MissingDebts, MissingMonths } from '../period';
import { EntryList } from './EntryList';
import { EntryTable } from './EntryTable';
import { Filters, NO_FILTERS, useFilters } from './Filters';
import { ListTools } from './ListTools';
import { ShownTotals } from './ShownTotals';
import { useSelection } from './useSelection';

function NothingShown({ period, onClear }) {
  const user = useUser();
  if (onClear) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches"
        text="Try a longer period, or fewer filters."
        action={{ label: 'Clear filters', kind: 'secondary', onPress: onClear }}
      />
    );
  }
  const lacksPermission = isCrew(user) && !mayLogExpenses(user);
  const text = mayAddEntry(user)
    ? 'Use + to add an expense. It works with no connection.'
    : `Choose another month${lacksPermission ? ', or ask your captain for permission to log expenses' : ''}.`;
  return <EmptyState icon="receipt-outline" title={`Nothing logged for ${period.label}`} text={text} />;
}

export function Transactions({ vessel, own, period, searching }) {
  const user = useUser();
  const office = useOffice();
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const [{ entry: openId }, setParams] = useParams();
  const roomForTotals = useRoomForTotals();
  const [typed, setTyped] = useState('');
  const query = office || searching ? typed.trim() : '';
  const filters = useFilters(vessel || own);
  const filtered = Boolean(query) || Object.values(filters).some(Boolean);

  const whose = own ? OWN : vessel?.id;
  const owed = useDebts(whose);
  const { groups, missing } = useEntryMonths(period.months, whose);
  const everyDebt = period.span === 'all' && owed.debts;
  const awaitsDebts = everyDebt && !owed.complete;
  const all = useMemo(() => newestFirst(everyDebt ? [{ records: everyDebt }] : groups), [everyDebt, groups]);
  const narrow = useCallback(
    (list) => filterEntries(list, { ...filters, query }, { today, nameOf, locale: deviceLocale() }),
    [filters, query, today, nameOf],
  );
  const entries = useMemo(() => narrow(all), [narrow, all]);
  useWhyHidden(
    (saved, table) =>
      table === 'expenses' && narrow([saved]).length === 0 && 'Your filters or search hide it.',
  );
  useWhyHidden(
    (saved, table) =>
      own &&
      table === 'expenses' &&
      !isOwnExpense(saved, user) &&
      'Only what you paid yourself is listed here.',
  );
  const sums = useMemo(() => settlementOf(entries, rates, today), [entries, rates, today]);
  const selection = useSelection(entries, !own && RecategoriseButton);

  const open = useCallback(({ id }) => setParams({ entry: id }), [setParams]);

  function clear() {
    setTyped('');
    setParams(NO_FILTERS);
  }

  const search = (
    <SearchBox
      label="Search entries"
      placeholder="Supplier, note, amount or reference"
      value={typed}
      onChange={setTyped}
      autoFocus={!office}
      style={office && { width: 290 }}
    />
  );
  const Entries = office ? EntryTable : EntryList;
  return (
    <ListWithDetail detail={openId && <EntryDetail key={openId} id={openId} />}>
      <Entries
        entries={entries}
        showVessel={!vessel}
        selection={selection}
        openId={openId}
        onOpen={open}
        empty={
          awaitsDebts || (missing.length > 0 && !filtered) ? null : (
            <NothingShown period={period} onClear={filtered && clear} />
          )
        }
        header={
          <>
            {!office && searching && search}
            {roomForTotals && (
              <ShownTotals
                sums={sums}
                owed={owed}
                period={period}
                vessel={vessel}
                own={own}
                filtered={filtered}
              />
            )}
            {!own && <OwedElsewhere />}
            <Filters vessel={vessel} own={own} period={period} onClear={filtered && clear} />
            <MissingMonths months={missing} />
            {awaitsDebts && <MissingDebts />}
            <Row gap="md" wrap>
              {office && search}
              {entries.length > 0 && (
                <ListTools
                  entries={entries}
                  total={sums.total}
                  selection={selection}
                  vessel={vessel}
                  own={own}
                  subject={period.label}
                />
              )}
            </Row>
          </>
        }
      />
    </ListWithDetail>
  );
}
