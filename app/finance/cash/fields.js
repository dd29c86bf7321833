import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { likelyTime } from '@/domain/cash/movements';
import { formatDate, formatTime } from '@/domain/dates';
import { isCrew } from '@/domain/roles';
import { ChoiceField, Notice, Toggle, useField } from '@/src/components';
import { useAccounts, useAccountsById, useCounts } from '@/src/hooks/cash';
import { useNow, useToday } from '@/src/hooks/clock';
import { usePreference } from '@/src/hooks/local';
import { useRecordsById } from '@/src/hooks/records';
import { ACCOUNT_ICONS } from './figures';

export const NO_ACCOUNT = { value: '', label: 'Not listed' };

export const accountOption = ({ id, name, kind, currency }) => ({
  value: id,
  label: name,
  detail: currency,
  icon: ACCOUNT_ICONS[kind],
});

/** The accounts from which the user can pay for a vessel. One that crew hold pays no wages, since they see its balance. */
export function usePayingAccounts(vesselId, paysWages) {
  const users = useRecordsById('users');
  const isCrews = ({ holderId }) => users.has(holderId) && isCrew(users.get(holderId));
  return useAccounts(vesselId).filter(
    (account) => vesselId && !account.archived && !(paysWages && isCrews(account)),
  );
}

/** By vessel, the account that the user last chose for an `occasion`: `[idFor(vesselId), remember(vesselId, id)]`. */
export function useLastAccount(occasion) {
  const [last, store] = usePreference(`paidFrom/${occasion}`);
  return [
    (vesselId) => last?.[vesselId],
    (vesselId, id = '') => id !== (last?.[vesselId] ?? '') && store({ ...last, [vesselId]: id }),
  ];
}

/** What the form's date means for the balances of these accounts: it may be before one opened, or on the day of a count. */
export function TimingFields({ accountIds, dateName = 'date' }) {
  const date = useWatch({ name: dateName });
  const { value: movedAt, onChange } = useField('movedAt');
  const now = useNow();
  const accounts = useAccountsById();
  const unopened = accountIds
    .map((id) => accounts.get(id))
    .find((account) => date && date < account?.openedOn);
  const count = useCounts().find((each) => accountIds.includes(each.accountId) && each.date === date);
  if (unopened)
    return (
      <Notice>{`${unopened.name} opened on ${formatDate(unopened.openedOn)}, so this will not change its balance.`}</Notice>
    );
  if (!count) return null;
  const afterwards = Math.max(now, count.countedAt + 1);
  return (
    <Toggle
      label="This was before the count"
      hint={`${count.accountName} was counted that day, and the count entered at ${formatTime(count.countedAt, 'HH:mm')}.`}
      value={(movedAt || likelyTime(date, afterwards)) <= count.countedAt}
      onChange={(before) => void onChange(before ? count.countedAt : afterwards)}
    />
  );
}

/** "Paid from" for a payment. A vessel with no account has none. */
export function PaymentAccountField({ vesselId, paysWages, dateName }) {
  const accounts = usePayingAccounts(vesselId, paysWages);
  const { value: accountId, onChange } = useField('accountId');
  const isOffered = !accountId || accounts.some(({ id }) => id === accountId);
  useEffect(() => void (isOffered || onChange('')), [isOffered, onChange]);
  return (
    accounts.length > 0 && (
      <>
        <ChoiceField
          name="accountId"
          label="Paid from"
          options={[...accounts.map(accountOption), NO_ACCOUNT]}
          most={6}
        />
        <TimingFields accountIds={[accountId]} dateName={dateName} />
      </>
    )
  );
}

/** A payment form's `blank` values, with the account that the user last paid from, and the way to `remember` that. */
export function usePaymentStart(vesselId, paysWages) {
  const accounts = usePayingAccounts(vesselId, paysWages);
  const [lastFor, remember] = useLastAccount('payment');
  const accountId = accounts.find(({ id }) => id === lastFor(vesselId))?.id ?? '';
  return {
    blank: { date: useToday(), reference: '', charged: '', chargedCurrency: '', accountId, movedAt: '' },
    remember: (payment) => remember(vesselId, payment.accountId),
  };
}
