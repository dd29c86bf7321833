import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { countedCopy } from '@/domain/records';
import { isFailed } from '@/src/offline/change';
import { importActions } from '@/src/services/imports';
import { useActions } from './actions';
import { useToday } from './clock';
import { useOrganisation, useRecords, useUser } from './records';
import { useFromRuntime, useRuntime } from './session';
import { useUnsentChanges } from './sync';

const NAMED = ['vessels', 'categories', 'moneyAccounts', 'charters', 'users'];

export const useImportActions = () => useActions(importActions);

/** What the readers of entries and budgets need to know of the fleet. */
export function useFleetToImportInto() {
  const [user, today, base] = [useUser(), useToday(), useOrganisation().baseCurrency];
  const lists = useFromRuntime(useShallow((runtime) => NAMED.map(runtime.all)));
  return useMemo(() => {
    const tables = NAMED.map((table, index) => [table, lists[index].map(countedCopy).filter(Boolean)]);
    return { ...Object.fromEntries(tables), user, today, base };
  }, [lists, user, today, base]);
}

/** `get(table, id)`, with a new identity whenever this table changes. */
export function useLookUp(table) {
  const { get } = useRuntime();
  const groups = useFromRuntime((runtime) => runtime.groups(table));
  return useMemo(() => groups && ((...key) => get(...key)), [get, groups]);
}

/** Each import as the list of its chunks, the latest first. */
export function useImports() {
  const chunks = useRecords('imports');
  return useMemo(() => {
    const byImport = new Map();
    for (const chunk of chunks.map(countedCopy).filter(Boolean))
      byImport.set(chunk.importId, [...(byImport.get(chunk.importId) ?? []), chunk]);
    return [...byImport.values()].sort(([a], [b]) => b.at - a.at);
  }, [chunks]);
}

/** How many of an import's records this device has `waiting` to send, and how many have `failed`. */
export function useImportProgress(chunks) {
  const { changesTo } = useRuntime();
  const changes = useUnsentChanges();
  return useMemo(() => {
    const progress = { waiting: 0, failed: 0 };
    const note = (unsent, count) =>
      unsent && (progress[unsent.some(isFailed) ? 'failed' : 'waiting'] += count);
    for (const { id, table, items, count, undoneAt } of changes.length > 0 ? chunks : []) {
      if (undoneAt) note(changesTo('imports', id), count);
      else for (const item of items) note(changesTo(table, item.id), 1);
    }
    return progress;
  }, [changes, changesTo, chunks]);
}
