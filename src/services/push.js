/** The device's half of PushService { register(), onReceive(cb), send(userIds, payload) }. `send` is the server's. */
export const createPushService = (runtime, notifier) => ({
  register: notifier.register,

  /** Calls back with the unread notifications that arrive together. A new device's backlog is not news. */
  onReceive(callback) {
    let seen;
    function look() {
      const current = runtime.all('notifications');
      if (current === seen || !runtime.isReceived('notifications')) return;
      const known = new Set((seen ?? current).map(({ id }) => id));
      const arrivals = current.filter(({ id, readAt }) => !readAt && !known.has(id));
      seen = current;
      if (arrivals.length) callback(arrivals);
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
