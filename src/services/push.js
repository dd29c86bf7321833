import { alertIdOf, isUnresolved } from '@/domain/vessel/alerts';

/** The device's half of PushService { register(), onReceive(cb), send(userIds, payload) }. `send` is the server's. */
export const createPushService = (runtime, notifier) => ({
  register: notifier.register,

  /**
   * Calls back with the unread notifications that arrive together, each with its `alert` if it tells of one.
   * A new device's backlog is not news, and nor is an alert that has been closed.
   */
  onReceive(callback) {
    let handled;
    let heldOffline = runtime.all('alerts');

    function look() {
      if (!runtime.isReceived('notifications')) return;
      const { online, caughtUp } = runtime.status();
      handled ??= new Set((runtime.feedAtOpening ?? runtime.all('notifications')).map(({ id }) => id));
      if (!online) heldOffline = runtime.all('alerts');
      // A notification can arrive before its alert does, or before word that the alert was closed.
      const isCurrent = (alert) => alert && (caughtUp || !heldOffline.includes(alert));

      const arrivals = runtime
        .all('notifications')
        .filter(({ id }) => !handled.has(id))
        .map((each) => ({ ...each, alert: runtime.get('alerts', alertIdOf(each)) }))
        .filter((each) => !alertIdOf(each) || isCurrent(each.alert));
      for (const { id } of arrivals) handled.add(id);
      const news = arrivals.filter(({ readAt, alert }) => !readAt && (!alert || isUnresolved(alert)));
      if (news.length) callback(news);
    }
    look();
    return runtime.signal.subscribe(look);
  },
});

export const feedActions = (runtime) => ({
  markRead: (notifications) =>
    runtime.together(({ save }) =>
      notifications
        .filter(({ readAt }) => !readAt)
        .map(({ id }) => save('notifications', { id, readAt: runtime.now() })),
    ),
});
