import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { countedCopy } from '@/domain/records';
import { remembered } from '@/domain/remembered';
import { useFromRuntime, useRuntime } from './session';

export const useUser = () => useFromRuntime((runtime) => runtime.user());

/** A deleted record is given too, with its `deletedAt`. */
export const useRecord = (table, id) => useFromRuntime((runtime) => runtime.get(table, id));

export const useRecords = (table) => useFromRuntime((runtime) => runtime.all(table));

const byId = remembered((records) => new Map(records.map((record) => [record.id, record])));

export const useRecordsById = (table) => byId(useRecords(table));

/** Undefined on a new device until it has arrived. */
export function useOrganisation() {
  const organisation = useRecord('organisations', useUser().orgId);
  return organisation && countedCopy(organisation);
}

/** `nameOf(table, id)` for vessels, categories and users. */
export const useNameOf = () => useFromRuntime((runtime) => runtime.names());

export const useReceived = (table) => useFromRuntime((runtime) => runtime.isReceived(table));

/** A monthly table's groups of `{ vesselId, month, records }`, and the months that are not all here yet. */
export function useMonths(table, months, vesselId) {
  const runtime = useRuntime();
  const wanted = (group) => months.includes(group.month) && (!vesselId || group.vesselId === vesselId);
  const groups = useFromRuntime(useShallow(() => runtime.groups(table).filter(wanted)));
  const missing = useFromRuntime(useShallow(() => runtime.missingMonths(table, months)));
  useEffect(() => {
    if (missing.length) runtime.askForMonths(table, missing);
  }, [runtime, table, missing]);
  return useMemo(() => ({ groups, missing }), [groups, missing]);
}
