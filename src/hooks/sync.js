import { useShallow } from 'zustand/react/shallow';
import { replacedEdits, syncActions } from '@/src/services/sync';
import { useActions } from './actions';
import { useFromRuntime } from './session';

export function useSyncState() {
  const status = useFromRuntime((runtime) => runtime.status());
  const lastSyncedAt = useFromRuntime((runtime) => runtime.locals.get('lastSyncedAt'));
  return { ...status, lastSyncedAt };
}

export const useOnline = () => useFromRuntime((runtime) => runtime.status().online);

export const useUnsentChanges = () => useFromRuntime((runtime) => runtime.changes());

export const useReplacedEdits = () => useFromRuntime(useShallow(replacedEdits));

export const useSyncActions = () => useActions(syncActions);
