import { useState } from 'react';
import { ACCOUNT_KINDS } from '@/domain/cash/accounts';
import { formatDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { isOfficer } from '@/domain/roles';
import {
  Button,
  EmptyState,
  Grid,
  Icon,
  PageBody,
  Panel,
  Row,
  SectionTitle,
  SyncMark,
  Text,
} from '@/src/components';
import { useAccounts, useCounts, useLedgers } from '@/src/hooks/cash';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';
import { AccountForm } from './AccountForm';
import { ACCOUNT_ICONS, cashBookLink, remarkOn } from './figures';
import { LastDifference } from './LastDifference';
import { MoveMoneyButton } from './MoveMoneyButton';
import { UnplacedNotice } from './placing';

function AccountCard({ ledger, complete }) {
  const { account, balance } = ledger;
  const nameOf = useNameOf();
  const openLink = useOpenLink();
  const [lastCount] = useCounts(account.id);
  const { tone, note, noteTone } = remarkOn(ledger, complete);
  const about = [
    account.archived ? 'Archived' : ACCOUNT_KINDS[account.kind],
    account.holderId && nameOf('users', account.holderId),
    lastCount && `counted ${formatDate(lastCount.date, 'D MMM')}`,
  ];
  return (
    <Panel onPress={() => openLink(cashBookLink(account))} style={{ flexGrow: 1, gap: 2 }}>
      <Row>
        <Icon name={ACCOUNT_ICONS[account.kind]} />
        <Text variant="heading" lines={1} grow>
          {account.name}
        </Text>
        <SyncMark sync={account.sync} />
      </Row>
      <Text variant="figureLarge" tone={tone} style={{ fontSize: 22 }}>
        {formatMoney(balance.cents, account.currency)}
      </Text>
      <Text variant="small">{about.filter(Boolean).join(' · ')}</Text>
      <LastDifference ledger={ledger} complete={complete} />
      {note && (
        <Text variant="small" tone={noteTone}>
          {note}
        </Text>
      )}
    </Panel>
  );
}

function VesselAccounts({ vessel, titled }) {
  const accounts = useAccounts(vessel.id);
  const { ledgers, complete } = useLedgers(accounts);
  if (accounts.length === 0) return null;
  return (
    <>
      {titled && <SectionTitle>{vessel.name}</SectionTitle>}
      <Grid min={250} most={4}>
        {ledgers.map((ledger) => (
          <AccountCard key={ledger.id} ledger={ledger} complete={complete} />
        ))}
      </Grid>
      <UnplacedNotice vesselId={vessel.id} accounts={accounts} />
    </>
  );
}

export function Accounts({ vessel }) {
  const officer = isOfficer(useUser());
  const vessels = useVessels();
  const hasAny = useAccounts(vessel?.id).length > 0;
  const [adding, setAdding] = useState(false);
  const add = { label: 'Add account', icon: 'add', onPress: () => setAdding(true) };
  return (
    <PageBody>
      {!hasAny && (
        <EmptyState
          icon="cash-outline"
          title="No money accounts yet"
          text={
            officer
              ? 'Add a cash box, a card or a bank account, and each expense can say what it was paid from.'
              : 'A captain or manager adds these.'
          }
          action={officer && add}
        />
      )}
      {hasAny && officer && (
        <Row>
          <MoveMoneyButton kind="primary" vesselId={vessel?.id} />
          <Button {...add} />
        </Row>
      )}
      {(vessel ? [vessel] : vessels).map((each) => (
        <VesselAccounts key={each.id} vessel={each} titled={!vessel} />
      ))}
      {adding && <AccountForm vesselId={vessel?.id} onClose={() => setAdding(false)} />}
    </PageBody>
  );
}
