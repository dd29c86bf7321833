let follow;

/** The browser's notifications. `raise` resolves to false if they are not allowed. */
export const systemNotifier = {
  // Browsers ask for the permission only in answer to a click.
  register: async () =>
    document.addEventListener('click', () => window.Notification?.requestPermission(), {
      once: true,
      capture: true,
    }),

  async raise({ id, title, body, link, critical }) {
    if (window.Notification?.permission !== 'granted') return false;
    // With the same tag, several tabs raise it once.
    const notification = new Notification(title, { body, tag: id, requireInteraction: Boolean(critical) });
    notification.onclick = () => {
      window.focus();
      follow?.(link);
      notification.close();
    };
    return true;
  },

  onOpen(openLink) {
    follow = openLink;
    return () => (follow = undefined);
  },
};
