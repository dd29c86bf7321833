import { useEffect, useEffectEvent, useRef } from 'react';
import { showAlerts } from '@/app/compliance/alerts/AlertHost';
import { countOf } from '@/domain/describe';
import { alertIdOf, awaitsAcknowledging } from '@/domain/vessel/alerts';
import { confirm, showToast, useAnyLayer } from '@/src/components';
import { noteError } from '@/src/diagnostics';
import { useFeedActions, usePushService } from '@/src/hooks/feed';
import { useOpenLink } from '@/src/hooks/navigation';
import { useRecords } from '@/src/hooks/records';
import { useServices } from '@/src/hooks/session';

/** Leaving the screen would close an open sheet and lose its work, so the push is shown above it instead. */
function useOpenPush(sheetIsOpen) {
  const { markRead } = useFeedActions();
  const notifications = useRecords('notifications');
  const openLink = useOpenLink();
  const afterwards = useRef();

  useEffect(() => {
    if (sheetIsOpen || !afterwards.current) return;
    openLink(afterwards.current);
    afterwards.current = undefined;
  }, [sheetIsOpen, openLink]);

  return async (link) => {
    const alertId = alertIdOf({ link });
    if (alertId) return showAlerts([alertId]);
    const items = notifications
      .filter((each) => each.link === link)
      .sort((a, b) => b.createdAt - a.createdAt);
    markRead(items).catch(noteError);
    if (!sheetIsOpen) return openLink(link);
    const { title = 'Notification', body: message } = items[0] ?? {};
    if (await confirm({ title, message, confirmLabel: 'Open when I finish', cancelLabel: 'Not now' }))
      afterwards.current = link;
    return undefined;
  };
}

/** Raises a system notification for each push, or a toast where the system will not. */
export function PushListener() {
  const push = usePushService();
  const { notifier } = useServices();
  const sheetIsOpen = useAnyLayer();
  const openPush = useOpenPush(sheetIsOpen);
  const open = useEffectEvent((link) => openPush(link));
  const isInBanner = useEffectEvent(({ alert }) => !sheetIsOpen && awaitsAcknowledging(alert));

  useEffect(() => {
    async function announce(arrivals) {
      const raised = await Promise.all(arrivals.map((each) => notifier.raise(each).catch(() => false)));
      const unraised = arrivals.find(({ alert }, index) => !alert && !raised[index]);
      // The system may be set not to disturb, so a critical alert is always shown in the app too.
      const unseen = arrivals.filter((each) => each.alert && !isInBanner(each));
      if (unseen.length) {
        showToast(unseen.length > 1 ? countOf(unseen.length, 'critical alert') : unseen[0].title, {
          detail: unseen.map(({ body }) => body).join(' · '),
          tone: 'danger',
          onPress: () => showAlerts(unseen.map(({ alert }) => alert.id)),
        });
      } else if (unraised) {
        showToast(unraised.title, {
          detail: unraised.body,
          tone: 'accent',
          onPress: () => open(unraised.link),
        });
      }
    }
    push.register();
    const stops = [push.onReceive(announce), notifier.onOpen((link) => open(link))];
    return () => stops.forEach((stop) => stop());
  }, [push, notifier]);

  return null;
}
