import { useState } from 'react';
import { countedMonth, isLate } from '@/domain/closing/months';
import { activeManagers, isOwedTo } from '@/domain/closing/review';
import { formatMonth, formatTime } from '@/domain/dates';
import { authorOf } from '@/domain/finance/entries';
import { isManager } from '@/domain/roles';
import { mayQuery } from '@/domain/tables/closing';
import { Button, Notice, Row, showToast } from '@/src/components';
import { useClosed, useClosingActions } from '@/src/hooks/closing';
import { useNameOf, useRecords, useUser } from '@/src/hooks/records';
import { CommentForm } from './CommentForm';

/** Gives the test of whether the user can approve an entry now. */
export function useMayApprove() {
  const user = useUser();
  const isAlone = activeManagers(useRecords('users')).length < 2;
  return (entry) => isManager(user) && !entry.approvedBy && (isAlone || !isOwedTo(entry, user.id));
}

/** Says if an entry arrived late, is approved or is in a closed month. */
export function StandingNotices({ entry }) {
  const closed = useClosed(entry.vesselId);
  const nameOf = useNameOf();
  const user = useUser();
  const { withdrawApproval } = useClosingActions();
  const { approvedBy, approvedAt, closedIn } = entry;
  if (entry.deletedAt) return null;
  const words = [
    approvedBy && `Approved by ${nameOf('users', approvedBy)} on ${formatTime(approvedAt, 'D MMM YYYY')}.`,
    closedIn && `${formatMonth(closedIn)} is closed.`,
  ].filter(Boolean);
  const withdrawal = isManager(user) && !closedIn && (
    <Button
      kind="quiet"
      label="Withdraw"
      aria-label="Withdraw the approval"
      onPress={() => withdrawApproval(entry).then(() => showToast('Approval withdrawn'))}
    />
  );
  return (
    <>
      {isLate(entry, closed) && (
        <Notice>{`This arrived after ${formatMonth(entry.date, 'MMMM')} was closed, so it counts in ${formatMonth(countedMonth(entry, closed))}.`}</Notice>
      )}
      {words.length > 0 && (
        <Notice tone="good" action={withdrawal}>
          {words.join(' ')}
        </Notice>
      )}
    </>
  );
}

/** The office's two acts on an entry, wherever it is opened. */
export function OfficeButtons({ entry }) {
  const user = useUser();
  const mayApprove = useMayApprove()(entry);
  const { approve } = useClosingActions();
  const [asking, setAsking] = useState(false);
  const mayAsk = mayQuery(user, entry.vesselId) && authorOf(entry) !== user.id && !entry.deletedAt;
  return (
    (mayAsk || mayApprove) && (
      <Row>
        {mayAsk && (
          <Button
            grow
            kind="quiet"
            label="Query"
            icon="help-circle-outline"
            onPress={() => setAsking(true)}
          />
        )}
        {mayApprove && (
          <Button
            grow
            kind="quiet"
            label={entry.deletedAt ? 'Approve the deletion' : 'Approve'}
            icon="checkmark"
            onPress={() => approve([entry]).then(() => showToast('Approved'))}
          />
        )}
        {asking && <CommentForm entry={entry} kind="question" onClose={() => setAsking(false)} />}
      </Row>
    )
  );
}
