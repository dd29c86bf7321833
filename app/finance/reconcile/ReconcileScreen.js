import { useState } from 'react';
import { formatDate, formatDateRange } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { isManager } from '@/domain/roles';
import {
  EmptyState,
  Grid,
  ListWithDetail,
  Loading,
  NotAvailable,
  Notice,
  Page,
  PageBody,
  Row,
  StatTile,
} from '@/src/components';
import { useAccountsById } from '@/src/hooks/cash';
import { useOffice } from '@/src/hooks/layout';
import { useGoBack, useOpenLink, useParams } from '@/src/hooks/navigation';
import { useStatement } from '@/src/hooks/reconciling';
import { useNameOf, useReceived, useUser } from '@/src/hooks/records';
import { TransferDetail } from '../cash/TransferDetail';
import { TransferForm } from '../cash/TransferForm';
import { EntryDetail } from '../entry/EntryDetail';
import { LineSheet } from './LineSheet';
import { MatchedLines, UnloggedSide, UnseenSide } from './sides';
import { useReconciliation } from './useReconciliation';

function Balances({ closing, standing: { books, difference, unexplained, complete, open }, currency }) {
  const compact = !useOffice();
  const money = (cents) => formatMoney(cents, currency);
  if (!complete)
    return <Notice>Not complete yet: this device is still fetching what these figures rest on.</Notice>;
  if (!closing)
    return (
      <Notice tone="accent">No statement has given a closing balance. You can type one as you import.</Notice>
    );
  // A line may belong to something that was logged before the first statement, and so is in neither list.
  const mayYetMatch = open.some(({ suggestions }) => suggestions.length > 0);
  const note = `On ${formatDate(closing.date, compact ? 'D MMM' : undefined)}`;
  return (
    <>
      <Row gap={compact ? 'sm' : 'md'}>
        <StatTile compact={compact} label="The bank" value={money(closing.cents)} note={note} />
        <StatTile compact={compact} label="The books" value={money(books)} note={note} />
        <StatTile
          compact={compact}
          label="Difference"
          value={money(difference)}
          tone={difference ? 'caution' : 'good'}
        />
      </Row>
      {unexplained !== 0 && !mayYetMatch && (
        <Notice>{`The two lists leave ${money(Math.abs(unexplained))} unexplained. Check the account’s opening balance, any lines set aside, and that no statement is missing.`}</Notice>
      )}
    </>
  );
}

function Reconciliation({ account, statement }) {
  const standing = useReconciliation(account, statement);
  const [{ entry, transfer }] = useParams();
  const [{ lineId, kind }, setSheet] = useState({});
  const opened = standing.open.find(({ line }) => line.id === lineId);
  const close = () => setSheet({});
  const detail =
    (entry && <EntryDetail key={entry} id={entry} />) ||
    (transfer && <TransferDetail key={transfer} id={transfer} />);
  return (
    <ListWithDetail detail={detail}>
      <PageBody>
        <Balances closing={statement.closing} standing={standing} currency={account.currency} />
        <Grid min={400} most={2}>
          <UnloggedSide open={standing.open} onOpen={({ id }) => setSheet({ lineId: id })} />
          <UnseenSide unseen={standing.unseen} currency={account.currency} />
        </Grid>
        <MatchedLines matched={standing.matched} movements={standing.movements} />
      </PageBody>
      {opened && !kind && (
        <LineSheet
          {...opened}
          free={standing.free}
          account={account}
          onTransfer={(chosen) => setSheet({ lineId, kind: chosen })}
          onClose={close}
        />
      )}
      {opened && kind && (
        <TransferForm kind={kind} vesselId={account.vesselId} line={opened.line} onClose={close} />
      )}
    </ListWithDetail>
  );
}

export function ReconcileScreen() {
  const [params] = useParams();
  const account = useAccountsById().get(params.account);
  const statement = useStatement(params.account);
  const received = [useReceived('moneyAccounts'), useReceived('imports')].every(Boolean);
  const [nameOf, openLink] = [useNameOf(), useOpenLink()];
  const onBack = useGoBack() ?? (() => openLink('/finance?tab=cash'));
  const importing = isManager(useUser()) &&
    account && {
      label: 'Import a statement',
      icon: 'document-outline',
      onPress: () => openLink(`/finance?tab=import&what=statement&into=${account.id}`),
    };
  const about = [
    account && nameOf('vessels', account.vesselId),
    statement && formatDateRange(statement.from, statement.to),
  ];
  return (
    <Page
      overline={about.filter(Boolean).join(' · ')}
      title={account ? `Reconcile ${account.name}` : 'Reconcile'}
      main={statement && importing}
      onBack={onBack}
    >
      {account && statement && <Reconciliation key={account.id} account={account} statement={statement} />}
      {!(account && statement) && !received && <Loading />}
      {!account && received && <NotAvailable />}
      {account && !statement && received && (
        <EmptyState
          icon="git-compare-outline"
          title="No statement yet"
          text="Once a manager has imported the bank’s statement, its lines are matched here to what has been logged."
          action={importing}
        />
      )}
    </Page>
  );
}
