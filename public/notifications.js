// Part of the service worker: a tap on a notification opens its link, in the tab that was used last or a new one.

async function openLink(link) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(link);
  // The app follows the link itself, since loading it would close a half-filled form.
  tab.postMessage({ link });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openLink(event.notification.data.link));
});
