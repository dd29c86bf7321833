import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/src/components';
import { useFeedActions, usePushService } from '@/src/hooks/feed';
import { useOpenLink } from '@/src/hooks/navigation';
import { useRecords } from '@/src/hooks/records';
import { useServices } from '@/src/hooks/session';

/** Raises a system notification for each push, or a toast where the system will not. */
export function PushListener() {
  const push = usePushService();
  const { notifier } = useServices();
  const { markRead } = useFeedActions();
  const notifications = useRecords('notifications');
  const openLink = useOpenLink();

  const open = useEffectEvent((link) => {
    openLink(link);
    // If this cannot be stored, the item simply stays unread.
    markRead(notifications.filter((each) => each.link === link)).catch(() => {});
  });

  useEffect(() => {
    async function announce(arrivals) {
      const raised = await Promise.all(arrivals.map((each) => notifier.raise(each).catch(() => false)));
      const { title, body, link, critical } = arrivals.find((each) => each.critical) ?? arrivals[0];
      // The system may be set not to disturb, so a critical alert is always shown in the app too.
      if (critical || !raised.every(Boolean))
        showToast(title, { detail: body, tone: critical ? 'danger' : 'accent', onPress: () => open(link) });
    }
    push.register();
    const stops = [push.onReceive(announce), notifier.onOpen((link) => open(link))];
    return () => stops.forEach((stop) => stop());
  }, [push, notifier]);

  return null;
}
