import { useCallback, useMemo } from 'react';
import { creditorId, creditorName, soonestDueFirst } from '@/domain/finance/debts';
import { isOverdue } from '@/domain/finance/payments';
import { owedTally } from '@/domain/finance/totals';
import { Chip, ChipBar, Chips, EmptyState, ListWithDetail, Row, ToggleChip } from '@/src/components';
import { useToday } from '@/src/hooks/clock';
import { OWN, useDebts, useRates } from '@/src/hooks/finance';
import { useOffice } from '@/src/hooks/layout';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf } from '@/src/hooks/records';
import { EntryDetail, useRoomForTotals } from '../entry/EntryDetail';
import { OwedElsewhere } from '../ownExpenses';
import { MissingDebts } from '../period';
import { MissingRates } from '../rates/MissingRates';
import { NO_FILTERS } from '../transactions/Filters';
import { ListTools } from '../transactions/ListTools';
import { useSelection } from '../transactions/useSelection';
import { Creditors } from './Creditors';
import { Debts } from './Debts';
import { DebtTile } from './DebtTile';
import { PayButton } from './PayButton';

const ORDERS = [{ label: 'By due date' }, { value: 'creditor', label: 'By supplier or person' }];

function NothingToPay({ own, onClear }) {
  const text = own
    ? 'What you pay from your own pocket waits here until it is reimbursed.'
    : 'Invoices, wages, fees and claims wait here until they are paid, however old.';
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={onClear ? 'Nothing matches' : `Nothing ${own ? 'is owed to you' : 'to pay'}`}
      text={!onClear && text}
      action={onClear && { label: 'Show all to pay', kind: 'secondary', onPress: onClear }}
    />
  );
}

function Totals({ owed: { unpaid, overdue, complete }, own }) {
  const [, setParams] = useParams();
  return (
    <>
      <Row gap={useOffice() ? 'md' : 'sm'}>
        <DebtTile
          tally={unpaid}
          own={own}
          complete={complete}
          onPress={!own && (() => setParams(NO_FILTERS))}
        />
        {!own && (
          <DebtTile
            label="Overdue"
            tally={overdue}
            tone={overdue.count ? 'danger' : undefined}
            complete={complete}
            onPress={() => setParams({ ...NO_FILTERS, overdue: 'only' })}
          />
        )}
      </Row>
      <MissingRates gaps={unpaid.gaps} />
    </>
  );
}

export function ToPay({ vessel, own }) {
  const roomForTotals = useRoomForTotals();
  const today = useToday();
  const rates = useRates();
  const nameOf = useNameOf();
  const [{ entry: openId, ...params }, setParams] = useParams();
  const { by, creditor, overdue: overdueOnly } = own ? {} : params;
  const owed = useDebts(own ? OWN : vessel?.id);
  const { debts, complete } = owed;

  const shown = useMemo(() => {
    const passes = (debt) =>
      (!overdueOnly || isOverdue(debt, today)) && (!creditor || creditorId(debt) === creditor);
    return soonestDueFirst(debts.filter(passes));
  }, [debts, overdueOnly, creditor, today]);
  const total = useMemo(() => owedTally(shown, rates), [shown, rates]);
  const selection = useSelection(shown, !own && PayButton);
  const open = useCallback(({ id }) => setParams({ entry: id }), [setParams]);
  const openCreditor = useCallback(({ id }) => setParams({ creditor: id }), [setParams]);
  const showOverdue = (only) => setParams({ overdue: only ? 'only' : undefined });
  const clear = () => setParams(NO_FILTERS);
  const listsCreditors = by === 'creditor' && !creditor;

  function order(next) {
    selection.stop();
    setParams({ by: next, creditor: undefined });
  }

  const header = (
    <>
      {roomForTotals && <Totals owed={owed} own={own} />}
      {!complete && <MissingDebts />}
      {!own && <OwedElsewhere />}
      {!own && (
        <ChipBar>
          {creditor && (
            <Chip
              selected
              icon="close"
              label={shown.length ? creditorName(shown[0], nameOf) : 'Clear'}
              onPress={() => order(by)}
            />
          )}
          <Chips label="Order" options={ORDERS} value={by} onChange={order} />
          <ToggleChip label="Overdue only" value={overdueOnly} onChange={showOverdue} />
        </ChipBar>
      )}
      {shown.length > 0 && !listsCreditors && (
        <Row>
          <ListTools
            entries={shown}
            total={total}
            selection={selection}
            vessel={vessel}
            own={own}
            subject="to pay"
          >
            {creditor && selection.allowed && (
              <PayButton label="Pay all" entries={shown} onDone={() => order(by)} />
            )}
          </ListTools>
        </Row>
      )}
    </>
  );
  const empty = complete ? <NothingToPay own={own} onClear={debts.length > 0 && clear} /> : null;

  return (
    <ListWithDetail detail={openId && <EntryDetail key={openId} id={openId} />}>
      {listsCreditors ? (
        <Creditors debts={shown} onOpen={openCreditor} header={header} empty={empty} />
      ) : (
        <Debts
          debts={shown}
          own={own}
          showVessel={!vessel}
          selection={selection}
          openId={openId}
          onOpen={open}
          header={header}
          empty={empty}
        />
      )}
    </ListWithDetail>
  );
}
