import { useMemo } from 'react';
import { createPushService, feedActions } from '@/src/services/push';
import { useActions } from './actions';
import { useRecords } from './records';
import { useRuntime, useServices } from './session';

export const useFeedActions = () => useActions(feedActions);

export const useUnreadCount = () => useRecords('notifications').filter(({ readAt }) => !readAt).length;

export function usePushService() {
  const runtime = useRuntime();
  const { notifier } = useServices();
  return useMemo(() => createPushService(runtime, notifier), [runtime, notifier]);
}
