// What Safari and Android's Chrome do that desktop Chromium does not. Each function runs in the page, before the app.

export const SAFARI =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15';

/** Does not promise to keep storage, and `dropConnections()` closes every IndexedDB connection with no event. */
export function withSafarisStorage() {
  const [connections, { open }] = [[], indexedDB];
  indexedDB.open = (...args) => {
    const request = open.apply(indexedDB, args);
    request.addEventListener('success', () => connections.push(request.result));
    return request;
  };
  window.dropConnections = () => connections.splice(0).forEach((connection) => connection.close());
  if (navigator.storage) navigator.storage.persist = async () => false;
}

/**
 * Blocks a pop-up that opens over a second after its click. It also stands in for Google's script, which takes two
 * seconds to load, and whose frame relays the pop-up's result: `relayAuthEvent(event)`.
 */
export function withSafarisPopUps() {
  const { open } = window;
  let clickedAt = -Infinity;
  addEventListener('click', () => (clickedAt = performance.now()), true);
  window.open = (...args) => (performance.now() - clickedAt < 1_000 ? open(...args) : null);

  const frame = {
    restyle() {},
    send() {},
    ping: async () => {},
    register: (_, listener) => (window.relayAuthEvent = (authEvent) => listener({ authEvent })),
  };
  const iframes = { getContext: () => ({ open: (_, opened) => opened(frame) }) };
  window.gapi = { iframes, load: (_, { callback }) => (window.loadsGapi = setTimeout(callback, 2_000)) };
  window.withoutStandIns = true;
}

export function withAndroidsNotifications() {
  window.Notification = new Proxy(Notification, {
    construct() {
      throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification() instead.');
    },
  });
  window.withoutStandIns = true;
}
