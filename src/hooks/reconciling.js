import { useMemo } from 'react';
import { statementOf } from '@/domain/reconciling/standing';
import { countedCopy } from '@/domain/records';
import { reconcilingActions } from '@/src/services/reconciling';
import { useActions } from './actions';
import { useRecords } from './records';
import { useFromRuntime } from './session';

export const useReconcilingActions = () => useActions(reconcilingActions);

/** The account's statements as one; undefined if none has been imported. */
export function useStatement(accountId) {
  const imports = useRecords('imports');
  return useMemo(() => statementOf(accountId, imports), [accountId, imports]);
}

/** One account's statement lines, or all that the user sees. */
export function useStatementLines(accountId) {
  const lines = useRecords('statementLines');
  return useMemo(
    () => lines.map(countedCopy).filter((line) => line && (!accountId || line.accountId === accountId)),
    [lines, accountId],
  );
}

/** True once the device has the recent lines, and every older one that is not matched. */
export const useHasKeptLines = () => useFromRuntime((runtime) => runtime.hasOlder('statementLines'));
