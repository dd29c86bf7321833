import { useCallback, useMemo, useState } from 'react';
import { isOfficer } from '@/domain/roles';
import { useUser } from '@/src/hooks/records';

/** Which of the entries in view are ticked, for the button `Action` if any. One that a filter hides is not acted on. */
export function useSelection(entries, Action) {
  const [ids, setIds] = useState();
  const chosen = useMemo(() => (ids ? entries.filter(({ id }) => ids.has(id)) : []), [entries, ids]);
  return {
    allowed: isOfficer(useUser()) && Boolean(Action),
    active: Boolean(ids),
    Action,
    chosen,
    allChosen: chosen.length === entries.length,
    has: useCallback(({ id }) => Boolean(ids?.has(id)), [ids]),
    start: () => setIds(new Set()),
    stop: useCallback(() => setIds(undefined), []),
    chooseAll: useCallback(() => setIds(new Set(entries.map(({ id }) => id))), [entries]),
    toggle: useCallback(
      ({ id }) => {
        const next = new Set(ids);
        if (!next.delete(id)) next.add(id);
        setIds(next.size > 0 ? next : undefined);
      },
      [ids],
    ),
  };
}
