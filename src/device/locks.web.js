/**
 * Resolves to the function that frees the lock, or to undefined if any tab holds it already.
 * The browser frees a tab's locks when it closes or crashes.
 */
export const tryLock = (name) =>
  new Promise((resolve, reject) => {
    const hold = (lock) => (lock ? new Promise((free) => resolve(free)) : resolve(undefined));
    navigator.locks.request(name, { ifAvailable: true }, hold).catch(reject);
  });
