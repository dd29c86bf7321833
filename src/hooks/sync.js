import { useShallow } from 'zustand/react/shallow';
import { isSavingAirtime } from '@/src/offline/airtime';
import { airtimeOf, lostEditNotices, syncActions } from '@/src/services/sync';
import { useActions } from './actions';
import { useFromRuntime } from './session';

export function useSyncState() {
  const status = useFromRuntime((runtime) => runtime.status());
  const lastSyncedAt = useFromRuntime((runtime) => runtime.locals.get('lastSyncedAt'));
  return { ...status, lastSyncedAt };
}

export const useOnline = () => useFromRuntime((runtime) => runtime.status().online);

export const useAirtime = () => useFromRuntime(useShallow(airtimeOf));

export const useSavingAirtime = () => useFromRuntime(({ locals }) => isSavingAirtime(locals));

export const useUnsentChanges = () => useFromRuntime((runtime) => runtime.changes());

/** Undefined if the record has none. */
export const useUnsentChangesTo = (table, id) => useFromRuntime((runtime) => runtime.changesTo(table, id));

export const useLostEditNotices = () => useFromRuntime(useShallow(lostEditNotices));

/** True while the device holds records that only a later version can show. */
export const useNeedsUpdate = () => useFromRuntime((runtime) => runtime.needsUpdate());

export const useSyncActions = () => useActions(syncActions);
