import { HOUR } from '@/domain/dates';

/**
 * Starts the service worker that opens the app offline, where the build names one. When a new version has
 * arrived, `onReady` gets a function that switches to it. Drafts and the queue are in IndexedDB, which that leaves alone.
 */
export async function watchForUpdate(onReady) {
  const { serviceWorker } = navigator;
  const script = document.querySelector('meta[name="service-worker"]')?.content;
  // Private windows may refuse, and the app then works only while the page stays open.
  const registration = script && (await serviceWorker?.register(script).catch(() => undefined));
  if (!registration) return;

  function restart() {
    if (!registration.waiting) return location.reload();
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  const offer = () => registration.waiting && serviceWorker.controller && onReady(restart);
  const follow = () => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', follow);
  follow();
  offer();
  setInterval(() => registration.update().catch(() => undefined), HOUR);
}
