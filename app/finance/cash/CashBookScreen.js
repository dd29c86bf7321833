import { useMemo, useState } from 'react';
import { ACCOUNT_KINDS } from '@/domain/cash/accounts';
import { cashBookOf } from '@/domain/cash/balances';
import { cashBookCsv } from '@/domain/cash/cashBookCsv';
import { addMonths, formatDate, monthOf } from '@/domain/dates';
import { rangeForm } from '@/domain/finance/forms';
import { rangeOf } from '@/domain/finance/periods';
import { formatMoney } from '@/domain/money';
import { cashBookPage } from '@/domain/print/cashBook';
import { reachesVessel, runsVessel, seesWages, seesWholeFleet } from '@/domain/roles';
import {
  Button,
  Chip,
  IconButton,
  ListWithDetail,
  Loading,
  NotAvailable,
  Page,
  Row,
  StatTile,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';
import { printPage } from '@/src/device/print';
import { shareFile } from '@/src/device/share';
import { useAccountsById, useCounts, useLedger } from '@/src/hooks/cash';
import { useToday } from '@/src/hooks/clock';
import { useOffice } from '@/src/hooks/layout';
import { useGoBack, useOpenLink, useParams } from '@/src/hooks/navigation';
import { useMonths, useNameOf, useReceived, useRecord, useUser } from '@/src/hooks/records';
import { EntryDetail } from '../entry/EntryDetail';
import { MissingMonths } from '../period';
import { MissingRates } from '../rates/MissingRates';
import { reconcileLink } from '../reconcile/words';
import { RangeForm } from '../transactions/PeriodChip';
import { AccountForm } from './AccountForm';
import { CashBookRows } from './CashBookRows';
import { CountDetail } from './CountDetail';
import { CountForm } from './CountForm';
import { remarkOn } from './figures';
import { MoveMoneyButton } from './MoveMoneyButton';
import { TransferDetail } from './TransferDetail';

/** The dates that the URL names, or else from the start of last month up to the latest movement. */
function useDates({ account, movements }) {
  const [{ start, end }] = useParams();
  const today = useToday();
  return useMemo(() => {
    const last = movements.reduce((latest, { date }) => (date > latest ? date : latest), today);
    const recent = [`${addMonths(monthOf(today), -1)}-01`, account.openedOn, last].sort()[1];
    return rangeOf(rangeForm.safeParse({ start, end, due: false }).data ?? { start: recent, end: last });
  }, [start, end, today, account, movements]);
}

function CashBook({ account, onBack }) {
  const { vesselId, currency } = account;
  const user = useUser();
  const office = useOffice();
  const nameOf = useNameOf();
  const openLink = useOpenLink();
  const [{ entry, transfer, count }, setParams] = useParams();
  const [sheet, setSheet] = useState();
  const ledger = useLedger(account);
  const counts = useCounts(account.id);
  const dates = useDates(ledger);
  const book = useMemo(
    () => cashBookOf(account, ledger.movements, counts, dates),
    [account, ledger, counts, dates],
  );
  // What no close has stored is on the device already.
  const closedMonths = account.closed
    ? rangeOf({ start: dates.start, end: `${account.closed.month}-01` }).months
    : [];
  const { missing } = useMonths('expenses', closedMonths, vesselId);
  const isWhole = ledger.complete && missing.length === 0;
  const inCharge = runsVessel(user, vesselId);
  const mayCount = account.kind === 'cash' && reachesVessel(user, vesselId);
  const close = () => setSheet(undefined);
  const page = () => cashBookPage(book, { account, nameOf });
  const exportCsv = () =>
    shareFile({
      name: `${page().name}.csv`,
      mimeType: 'text/csv',
      text: cashBookCsv(book, { account, nameOf, locale: deviceLocale() }),
    });
  const tile = (label, cents, more) => (
    <StatTile compact={!office} label={label} value={formatMoney(cents, currency)} {...more} />
  );

  const detail =
    (entry && <EntryDetail key={entry} id={entry} />) ||
    (transfer && <TransferDetail key={transfer} id={transfer} />) ||
    (count && <CountDetail key={count} id={count} ledger={ledger} />);
  const header = (
    <>
      <Row gap={office ? 'md' : 'sm'}>
        {tile('Balance', ledger.balance.cents, {
          note: account.holderId && `Held by ${nameOf('users', account.holderId)}`,
          ...remarkOn(ledger, ledger.complete),
        })}
        {tile('Brought forward', book.opening, { note: `On ${formatDate(book.start)}` })}
        {office && !detail && tile('Money in', book.moneyIn)}
        {office && !detail && tile('Money out', book.moneyOut)}
      </Row>
      <Row gap="xs" wrap>
        <Chip
          label={dates.label}
          aria-label={`Dates: ${dates.label}`}
          trailingIcon="chevron-down"
          onPress={() => setSheet('dates')}
        />
        <Row grow />
        {seesWholeFleet(user) && account.kind !== 'cash' && (
          <Button
            label="Reconcile"
            icon="git-compare-outline"
            onPress={() => openLink(reconcileLink(account))}
          />
        )}
        {inCharge && !account.archived && <MoveMoneyButton vesselId={vesselId} account={account} />}
      </Row>
      <MissingMonths months={missing} />
      <MissingRates gaps={ledger.balance.gaps} />
    </>
  );
  return (
    <Page
      overline={`${ACCOUNT_KINDS[account.kind]} · ${nameOf('vessels', vesselId)}`}
      title={account.name}
      onBack={onBack}
      main={mayCount && { label: 'Count', icon: 'calculator-outline', onPress: () => setSheet('count') }}
      actions={
        <Row gap="xs">
          <IconButton
            framed
            icon="print-outline"
            label="Print the cash book"
            disabled={!isWhole}
            onPress={() => printPage(page())}
          />
          <IconButton
            framed
            icon="download-outline"
            label="Export CSV"
            disabled={!isWhole}
            onPress={exportCsv}
          />
          {inCharge && (
            <IconButton
              framed
              icon="create-outline"
              label="Edit account"
              onPress={() => setSheet('account')}
            />
          )}
        </Row>
      }
    >
      <ListWithDetail detail={detail}>
        <CashBookRows book={book} currency={currency} header={header} />
      </ListWithDetail>
      {sheet === 'dates' && <RangeForm period={dates} byDate onClose={close} />}
      {sheet === 'account' && <AccountForm account={account} onClose={close} />}
      {sheet === 'count' && (
        <CountForm
          ledger={ledger}
          onSaved={(id) => setParams({ count: id, entry: undefined, transfer: undefined })}
          onClose={close}
        />
      )}
    </Page>
  );
}

export function CashBookScreen() {
  const [params] = useParams();
  const transfer = useRecord('transfers', params.transfer);
  const account = useAccountsById().get(params.account ?? transfer?.fromAccountId ?? transfer?.toAccountId);
  // A link to a transfer names no account, and closing the transfer must not lose it.
  const [lastShown, setLastShown] = useState(account);
  if (account && account !== lastShown) setLastShown(account);
  const shown = params.account ? account : lastShown;
  const received = useReceived('moneyAccounts');
  const openLink = useOpenLink();
  const above = seesWages(useUser()) ? '/finance?tab=cash' : '/home';
  const onBack = useGoBack() ?? (() => openLink(above));
  if (shown) return <CashBook key={shown.id} account={shown} onBack={onBack} />;
  return (
    <Page title="Cash book" onBack={onBack}>
      {received ? <NotAvailable /> : <Loading />}
    </Page>
  );
}
