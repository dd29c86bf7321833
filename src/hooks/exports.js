import { exportActions } from '@/src/services/exports';
import { useActions } from './actions';

export const useExportActions = () => useActions(exportActions);
