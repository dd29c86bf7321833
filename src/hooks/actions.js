import { useMemo } from 'react';
import { useRuntime } from './session';

/** `service` is `(runtime) => ({ …actions })`, from src/services. */
export function useActions(service) {
  const runtime = useRuntime();
  return useMemo(() => service(runtime), [service, runtime]);
}

const recordActions = ({ save, remove, get }) => ({
  save,
  remove,
  isSaved: (table, id) => Boolean(get(table, id)),
});

export const useRecordActions = () => useActions(recordActions);
