import { HOUR } from '@/domain/dates';

/**
 * Starts the service worker that opens the app offline, where the build names one. Once a new version is whole
 * on the device, `onReady` gets a function that switches to it. Drafts and the queue are in IndexedDB, which that leaves alone.
 */
export async function watchForUpdate(onReady) {
  const { serviceWorker } = navigator;
  const script = document.querySelector('meta[name="service-worker"]')?.content;
  if (!serviceWorker || !script) return;

  let current = serviceWorker.controller;
  serviceWorker.addEventListener('controllerchange', () => {
    if (current) onReady(() => location.reload());
    current = serviceWorker.controller;
  });
  // Private windows may refuse, and the app then works only while the page stays open.
  const registration = await serviceWorker.register(script).catch(() => undefined);
  const check = () => registration?.update().catch(() => undefined);
  setInterval(check, HOUR);
  // At sea a link may not last until the hour is up.
  window.addEventListener('online', check);
}
