import { useMemo } from 'react';
import { useRuntime } from './session';

/** `service` is `(runtime) => ({ …actions })`, from src/services. */
export function useActions(service) {
  const runtime = useRuntime();
  return useMemo(() => service(runtime), [service, runtime]);
}

const recordActions = ({ save, remove }) => ({ save, remove });

export const useRecordActions = () => useActions(recordActions);
