import { useMemo } from 'react';
import { useRuntime } from './session';

/** `service` is `(runtime) => ({ …actions })`, from src/services. */
export function useActions(service) {
  const runtime = useRuntime();
  return useMemo(() => service(runtime), [service, runtime]);
}

const recordActions = ({ save, remove, together, get }) => ({
  save,
  remove,
  together,
  isSaved: (table, id) => Boolean(get(table, id)),
});

export const useRecordActions = () => useActions(recordActions);
