/** The browser's notifications. `raise` resolves to false if they are not allowed. */
export const systemNotifier = {
  // Browsers ask for the permission only in answer to a click.
  register: async () =>
    document.addEventListener('click', () => window.Notification?.requestPermission(), {
      once: true,
      capture: true,
    }),

  // A phone's browser lets only a service worker show one.
  async raise({ id, title, body, link, critical }) {
    const registration = await navigator.serviceWorker?.getRegistration();
    if (!registration?.active || window.Notification?.permission !== 'granted') return false;
    await registration.showNotification(title, {
      body,
      icon: '/icon-192.png',
      // With the same tag, several tabs raise it once.
      tag: id,
      requireInteraction: Boolean(critical),
      data: { link },
    });
    return true;
  },

  // public/notifications.js passes the tap on.
  onOpen(openLink) {
    const follow = ({ data }) => data?.link && openLink(data.link);
    navigator.serviceWorker?.addEventListener('message', follow);
    return () => navigator.serviceWorker?.removeEventListener('message', follow);
  },
};
