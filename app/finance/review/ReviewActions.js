import { lacksReceipt } from '@/domain/closing/review';
import { countOf } from '@/domain/describe';
import { authorOf, isLive } from '@/domain/finance/entries';
import { owedAmount } from '@/domain/finance/payments';
import { Button, showToast } from '@/src/components';
import { useClosingActions, useThreads } from '@/src/hooks/closing';
import { useUser } from '@/src/hooks/records';
import { PayButton } from '../toPay/PayButton';
import { useMayApprove } from './Standing';

/** Asks each author for the receipts that these entries lack, unless they have been asked already. */
export function AskForReceiptsButton({ entries, disabled, onDone }) {
  const user = useUser();
  const threads = useThreads();
  const { comment } = useClosingActions();
  const lacking = entries.filter(
    (entry) =>
      isLive(entry) &&
      lacksReceipt(entry) &&
      authorOf(entry) !== user.id &&
      threads.get(entry.id)?.query?.kind !== 'request',
  );
  async function ask() {
    await comment(lacking, { kind: 'request' });
    showToast(`Asked for ${countOf(lacking.length, 'receipt')}`);
    onDone();
  }
  return lacking.length > 0 && <Button label="Ask for receipts" disabled={Boolean(disabled)} onPress={ask} />;
}

/** What can be done with the selected rows of a review. */
export function ReviewActions({ entries, disabled, onDone }) {
  const { approve } = useClosingActions();
  const approvable = entries.filter(useMayApprove());
  const debts = entries.filter((entry) => isLive(entry) && owedAmount(entry) > 0);

  async function approveAll() {
    await approve(approvable);
    const own = entries.filter(({ approvedBy }) => !approvedBy).length - approvable.length;
    const detail = `Another manager has to approve ${own === 1 ? 'the one that is' : `the ${own} that are`} owed to you.`;
    showToast(
      `${countOf(approvable.length, 'entry', 'entries')} approved`,
      own > 0 ? { tone: 'caution', detail } : {},
    );
    onDone();
  }
  return (
    <>
      <AskForReceiptsButton entries={entries} disabled={disabled} onDone={onDone} />
      <PayButton
        kind="secondary"
        entries={debts}
        disabled={Boolean(disabled) || debts.length === 0}
        onDone={onDone}
      />
      <Button
        kind="primary"
        label="Approve all"
        icon="checkmark-done"
        disabled={disabled}
        onPress={approveAll}
      />
    </>
  );
}
