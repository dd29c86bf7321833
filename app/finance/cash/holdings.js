import { useMemo } from 'react';
import { awaitsConfirmation } from '@/domain/cash/accounts';
import { inCurrencyOrder } from '@/domain/currencies';
import { DAY, formatAge } from '@/domain/dates';
import { formatMoney, sumOf } from '@/domain/money';
import { Column, Icon, Panel, Row, Text } from '@/src/components';
import { useAccounts, useCounts, useLedgers } from '@/src/hooks/cash';
import { useNow } from '@/src/hooks/clock';
import { useOpenLink } from '@/src/hooks/navigation';
import { useUser } from '@/src/hooks/records';
import { ACCOUNT_ICONS, cashBookLink, remarkOn } from './figures';
import { HandoverNotice } from './HandoverNotice';
import { LastDifference } from './LastDifference';
import { ReceiptsNeeded } from './ReceiptsNeeded';

/** The ledgers of the accounts that a person holds on one vessel, or on any. */
export function useHoldings(userId, vesselId) {
  const accounts = useAccounts(vesselId);
  return useLedgers(
    useMemo(() => accounts.filter((each) => each.holderId === userId && !each.archived), [accounts, userId]),
  );
}

/** For Home: what the user holds, and any handover or statement line that waits for them. */
export function Holdings({ vessel }) {
  const openLink = useOpenLink();
  const { ledgers, complete } = useHoldings(useUser().id, vessel.id);
  const handovers = useCounts().filter(awaitsConfirmation);
  return (
    <>
      <ReceiptsNeeded />
      {handovers.map((count) => (
        <HandoverNotice key={count.id} count={count} />
      ))}
      {ledgers.map((ledger) => {
        const { account, balance } = ledger;
        const { tone, note } = remarkOn(ledger, complete);
        return (
          <Panel key={account.id} onPress={() => openLink(cashBookLink(account))}>
            <Row gap="md">
              <Icon name={ACCOUNT_ICONS[account.kind]} size={22} />
              <Column gap="none" grow>
                <Text
                  variant="heading"
                  tone={tone}
                >{`You hold ${formatMoney(balance.cents, account.currency)}`}</Text>
                <Text variant="small">{[account.name, note].filter(Boolean).join(' · ')}</Text>
                <LastDifference ledger={ledger} complete={complete} />
              </Column>
              <Icon name="chevron-forward" size={16} />
            </Row>
          </Panel>
        );
      })}
    </>
  );
}

/** For a fleet card. A vessel at sea may have spent more since she was last heard from. */
export function CashAboard({ vessel: { id, lastHeardAt } }) {
  const now = useNow();
  const accounts = useAccounts(id);
  const { ledgers, complete } = useLedgers(
    useMemo(() => accounts.filter(({ kind }) => kind === 'cash'), [accounts]),
  );
  const inUse = ledgers.filter(({ account, balance }) => !account.archived || balance.cents !== 0);
  if (inUse.length === 0) return null;
  const sumIn = (currency) =>
    formatMoney(
      sumOf(inUse.map(({ account, balance }) => (account.currency === currency ? balance.cents : 0))),
      currency,
    );
  const doubt = inUse.map((ledger) => remarkOn(ledger, complete).note).find(Boolean);
  const age = lastHeardAt ? `As heard ${formatAge(lastHeardAt, now)}` : 'Not heard from yet';
  return (
    <Column gap="none">
      <Text variant="overline">Cash aboard</Text>
      <Text variant="figure">
        {inCurrencyOrder(inUse.map(({ account }) => account.currency))
          .map(sumIn)
          .join(' · ')}
      </Text>
      <Text variant="small" tone={doubt || !(now - lastHeardAt < DAY) ? 'caution' : 'muted'}>
        {[age, doubt].filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
