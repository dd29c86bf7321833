import { useMemo } from 'react';
import { threadsOf } from '@/domain/closing/queries';
import { formatAge } from '@/domain/dates';
import { mayLogExpenses } from '@/domain/tables/finance';
import { closingActions } from '@/src/services/closing';
import { useActions } from './actions';
import { useNow } from './clock';
import { useOrganisation, useRecord, useRecords, useUser } from './records';
import { useFromRuntime, useRuntime } from './session';

export const useClosingActions = () => useActions(closingActions);

/** The vessel's last close as `{ month, at }`, if she has any. */
export const useClosed = (vesselId) => useOrganisation().closed?.[vesselId];

/** A Map from an entry's id to `{ entry, comments, query }`. */
export function useThreads() {
  const runtime = useRuntime();
  const comments = useRecords('comments');
  // A query may end because of what happens to its entry.
  const entries = useFromRuntime(() => comments.length > 0 && runtime.groups('expenses'));
  return useMemo(
    () => threadsOf(comments, (id) => entries && runtime.get('expenses', id)),
    [comments, entries, runtime],
  );
}

/** The names of those aboard who may log expenses, and have not reached the server `since` a time. */
export function useUnheard(vesselId, since) {
  const user = useUser();
  const now = useNow();
  const heard = useRecord('lastHeard', vesselId)?.people ?? {};
  return useRecords('users')
    .filter(
      (person) =>
        person.active &&
        person.id !== user.id &&
        person.vesselIds.includes(vesselId) &&
        mayLogExpenses(person),
    )
    .filter(({ id }) => !(heard[id] >= since))
    .map(({ id, displayName }) => displayName + (heard[id] ? ` (${formatAge(heard[id], now)})` : ''));
}
