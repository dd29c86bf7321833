import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { formatDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { recordFrom } from '@/domain/reconciling/ids';
import { entryValuesOf } from '@/domain/reconciling/match';
import { FirstFew, ListRow, Panel, showToast } from '@/src/components';
import { useFinanceActions } from '@/src/hooks/finance';
import { useParams } from '@/src/hooks/navigation';
import { useNameOf, useRecord, useUser } from '@/src/hooks/records';
import { useFromRuntime } from '@/src/hooks/session';
import { openEntryForm } from '../entry/EntryFormHost';

/** Gives the function that opens a new entry's form, filled in from a statement's line. Saving it matches the two. */
export function useLogLine() {
  const { findEntry } = useFinanceActions();
  return (line) =>
    openEntryForm({
      id: recordFrom(line, findEntry).id,
      vesselId: line.vesselId,
      values: entryValuesOf(line),
    });
}

/** For Home: the lines on the user's cards that the office has no entry for. A link from the feed opens one. */
export function ReceiptsNeeded() {
  const [user, nameOf, logLine] = [useUser(), useNameOf(), useLogLine()];
  const { findEntry } = useFinanceActions();
  const isNeeded = (line) => line.askedOf === user.id && !line.matched && !recordFrom(line, findEntry).isMade;
  const needed = useFromRuntime(useShallow((runtime) => runtime.all('statementLines').filter(isNeeded)));

  const [params, setParams] = useParams();
  const linked = useRecord('statementLines', params.line);
  const follow = useEffectEvent(() => {
    setParams({ line: undefined });
    if (isNeeded(linked)) logLine(linked);
    else showToast('That receipt is no longer needed');
  });
  const linkedId = linked?.id;
  useEffect(() => void (linkedId && follow()), [linkedId]);

  const draw = (line) => (
    <ListRow
      key={line.id}
      icon="card-outline"
      title={line.description || 'No description'}
      subtitle={`${formatDate(line.date)} · ${nameOf('moneyAccounts', line.accountId)}`}
      value={formatMoney(Math.abs(line.cents), line.currency)}
      onPress={() => logLine(line)}
    />
  );
  return (
    needed.length > 0 && (
      <Panel title="Receipt needed" tone="caution">
        <FirstFew items={needed} first={3} draw={draw} />
      </Panel>
    )
  );
}
