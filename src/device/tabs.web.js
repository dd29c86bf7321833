/** Messages and locks between the browser's tabs. The browser frees a tab's locks when it closes or crashes. */
export function openTabs(name, onMessage) {
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event) => onMessage(event.data);
  const closing = new AbortController();
  const closed = new Promise((resolve) => closing.signal.addEventListener('abort', resolve));
  const lead = `${name}-lead`;

  function waitForLead(onLead) {
    const hold = () => {
      onLead();
      return closed;
    };
    // Rejects only when this tab stops waiting.
    navigator.locks.request(lead, { signal: closing.signal }, hold).catch(() => {});
  }

  return {
    exclusive: (work) => navigator.locks.request(`${name}-queue`, work),

    /** True if this tab leads from now on; otherwise `onLeadLater` is called when its turn comes. */
    claimLead: (onLeadLater) =>
      new Promise((resolve) => {
        navigator.locks.request(lead, { ifAvailable: true }, (lock) => {
          resolve(Boolean(lock));
          return lock ? closed : waitForLead(onLeadLater);
        });
      }),

    post: (message) => closing.signal.aborted || channel.postMessage(message),
    close() {
      closing.abort();
      channel.close();
    },
  };
}
