import { useLostEditNotices, useUnsentChangesTo } from '@/src/hooks/sync';
import { FailedChange } from './FailedChange';
import { LostEdit } from './LostEdit';

/** For the top of a record's own page: the user's changes to it that failed or lost, and what can be done. */
export function RecordNotices({ table, id }) {
  const failed = useUnsentChangesTo(table, id)?.filter(({ state }) => state === 'failed') ?? [];
  const lost = useLostEditNotices().filter(({ lostEdit }) => lostEdit.table === table && lostEdit.id === id);
  return [
    ...failed.map((change) => <FailedChange key={change.id} change={change} />),
    ...lost.map((notice) => <LostEdit key={notice.id} notice={notice} />),
  ];
}
