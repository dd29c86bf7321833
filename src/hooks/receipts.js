import { useShallow } from 'zustand/react/shallow';
import { pageActions } from '@/src/services/pages';
import { pileActions } from '@/src/services/pile';
import { waitingReceipts } from '@/src/services/pileStore';
import { useActions } from './actions';
import { useFromRuntime } from './session';

export const usePageActions = () => useActions(pageActions);

export const usePileActions = () => useActions(pileActions);

/** The receipts that wait on this device to be checked. */
export const usePile = () => useFromRuntime(useShallow(waitingReceipts));

export const usePileSize = () => useFromRuntime((runtime) => waitingReceipts(runtime).length);
