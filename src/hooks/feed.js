import { useEffect, useMemo } from 'react';
import { alertIdOf } from '@/domain/vessel/alerts';
import { noteError } from '@/src/diagnostics';
import { createPushService, feedActions } from '@/src/services/push';
import { useActions } from './actions';
import { useRecords } from './records';
import { useRuntime, useServices } from './session';

export const useFeedActions = () => useActions(feedActions);

export const useUnreadCount = () => useRecords('notifications').filter(({ readAt }) => !readAt).length;

/** Marks an alert's notification as read while the alert is shown, even if the notification comes later. */
export function useReadOnSight(alertId) {
  const { markRead } = useFeedActions();
  const unread = useRecords('notifications').find((each) => !each.readAt && alertIdOf(each) === alertId);
  useEffect(() => void (unread && markRead([unread]).catch(noteError)), [markRead, unread]);
}

export function usePushService() {
  const runtime = useRuntime();
  const { notifier } = useServices();
  return useMemo(() => createPushService(runtime, notifier), [runtime, notifier]);
}
