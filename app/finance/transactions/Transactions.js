import { useCallback, useMemo, useState } from 'react';
import { filterEntries, linesWithin } from '@/domain/finance/filters';
import { isOwnExpense, mayAddEntry } from '@/domain/finance/own';
import { describeTally, isAllInBase, settlementOf, vesselsSettlementOf } from '@/domain/finance/totals';
import { isCrew } from '@/domain/roles';
import { mayLogExpenses } from '@/domain/tables/finance';
import { EmptyState, ListWithDetail, Row, SearchBox, Text, useWhyHidden } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { OWN, useDebts, useDepartments, useRates } from '@/src/hooks/finance';
import { useLowOffice, useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useRecordsById, useUser } from '@/src/hooks/records';
import { space } from '@/src/theme';
import { PlaceButton } from '../cash/placing';
import { EntryDetail, useRoomForTotals } from '../entry/EntryDetail';
import { RecategoriseButton } from '../entry/RecategoriseButton';
import { CharteredNote } from '../figures';
import { OwedElsewhere } from '../ownExpenses';
import { MissingDebts, MissingMonths } from '../period';
import { AskForReceiptsButton } from '../review/ReviewActions';
import { EntryList } from './EntryList';
import { EntryTable } from './EntryTable';
import { Filters, NO_FILTERS, useFilters } from './Filters';
import { ListActions, ListTools } from './ListTools';
import { ShownTotals } from './ShownTotals';
import { useEntriesIn } from './useEntriesIn';
import { useSelection } from './useSelection';

function EntriesActions({ kind, ...selected }) {
  const [{ receipt }] = useParams();
  return (
    <>
      {receipt && <AskForReceiptsButton {...selected} />}
      <PlaceButton {...selected} />
      <RecategoriseButton kind={kind} {...selected} />
    </>
  );
}

function NothingShown({ period, own, onClear }) {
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
  if (own && !isCrew(user)) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={`Nothing from your own pocket for ${period.label}`}
        text="Whatever else you log for a vessel goes into her books, and stays with her."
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
  const low = useLowOffice();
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
  const { entries: all, missing } = useEntriesIn(period, whose, owed.debts);
  const awaitsDebts = (period.span === 'all' || Boolean(period.due)) && !owed.complete;
  const categories = useRecordsById('categories');
  const departments = useDepartments();
  const within = useMemo(() => linesWithin(filters, departments), [filters, departments]);
  const narrow = useCallback(
    (list) => filterEntries(list, { ...filters, query }, { today, nameOf, categories, departments }),
    [filters, query, today, nameOf, categories, departments],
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
  const isApart = !own && !filters.charter;
  const sums = useMemo(
    () => (isApart ? vesselsSettlementOf : settlementOf)(entries, rates, today, within),
    [isApart, entries, rates, today, within],
  );
  const selection = useSelection(entries, !own && EntriesActions);

  const open = useCallback(({ id }) => setParams({ entry: id }), [setParams]);

  function clear() {
    setTyped('');
    setParams(NO_FILTERS);
  }

  const search = (
    <SearchBox
      label="Search entries"
      placeholder="Supplier, note, amount, number or person"
      value={typed}
      onChange={setTyped}
      autoFocus={!office}
      style={office && { width: 330 }}
    />
  );
  const byCurrency = !isAllInBase(sums.total, rates.base) && (
    <Text variant="figureSmall" style={!filtered && { paddingTop: space.md }}>
      {describeTally(sums.total)}
    </Text>
  );
  const actions = entries.length > 0 && { entries, within, selection, vessel, own, period };
  const Entries = office ? EntryTable : EntryList;
  return (
    <ListWithDetail detail={openId && <EntryDetail key={openId} id={openId} />}>
      <Entries
        entries={entries}
        within={within}
        showVessel={!vessel}
        showAuthor={!own}
        selection={selection}
        openId={openId}
        onOpen={open}
        empty={
          awaitsDebts || (missing.length > 0 && !filtered) ? null : (
            <NothingShown period={period} own={own} onClear={filtered && clear} />
          )
        }
        footer={!filtered && byCurrency}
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
            {roomForTotals && <CharteredNote tally={sums.chartered} />}
            {!own && <OwedElsewhere />}
            <Filters
              vessel={vessel}
              own={own}
              period={period}
              onClear={filtered && clear}
              tools={!office && actions && <ListActions {...actions} />}
              scrolls={low || !roomForTotals}
            />
            <MissingMonths months={missing} />
            {awaitsDebts && <MissingDebts />}
            {office ? (
              <Row gap="md" wrap>
                {search}
                {actions && <ListTools total={!openId && sums.total} {...actions} />}
              </Row>
            ) : (
              filtered && byCurrency
            )}
          </>
        }
      />
    </ListWithDetail>
  );
}
