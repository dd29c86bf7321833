import { awaitsConfirmation } from '@/domain/cash/accounts';
import { formatMoney } from '@/domain/money';
import { Button, confirm, Notice, showToast } from '@/src/components';
import { useCashActions } from '@/src/hooks/cash';
import { useNameOf, useUser } from '@/src/hooks/records';

/** Asks the next holder to confirm a count. Anyone else sees nothing. */
export function HandoverNotice({ count }) {
  const { confirmHandover } = useCashActions();
  const giver = useNameOf()('users', count.createdBy);
  const amount = formatMoney(count.cents, count.currency);

  async function ask() {
    const agreed = await confirm({
      title: `Does ${count.accountName} hold ${amount}?`,
      message: `Count it yourself first. If it does not, ask ${giver} to delete this count and enter another.`,
      confirmLabel: 'Yes, I hold it now',
    });
    if (agreed) await confirmHandover(count).then(() => showToast('Handover confirmed'));
  }

  if (count.toUserId !== useUser().id || !awaitsConfirmation(count)) return null;
  return (
    <Notice tone="accent" action={<Button kind="quiet" label="Confirm" onPress={ask} />}>
      {`${giver} hands you ${count.accountName}, counted at ${amount}.`}
    </Notice>
  );
}
