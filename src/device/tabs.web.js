/** Messages and locks between the browser's tabs. The browser frees a tab's locks when it closes or crashes. */
export function openTabs(name, onMessage) {
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event) => onMessage(event.data);
  const closing = new AbortController();
  const closed = new Promise((resolve) => closing.signal.addEventListener('abort', resolve));
  let onLeading;

  // It is aborted when this tab closes, or when another takes the lead from it.
  const requestLead = (options, hold) =>
    navigator.locks.request(`${name}-lead`, options, hold).catch((error) => {
      if (error.name !== 'AbortError' || closing.signal.aborted) return;
      onLeading(false);
      waitInLine();
    });
  const holdLead = () => (onLeading(true), closed);
  const waitInLine = () => void requestLead({ signal: closing.signal }, holdLead);

  return {
    exclusive: (work) => navigator.locks.request(`${name}-queue`, work),

    /** True if this tab leads from now on. `listener(true | false)` hears when it later gains or loses the lead. */
    claimLead: (listener) =>
      new Promise((resolve) => {
        onLeading = listener;
        requestLead({ ifAvailable: true }, (lock) => {
          resolve(Boolean(lock));
          return lock ? closed : waitInLine();
        });
      }),
    takeLead: () => void requestLead({ steal: true }, holdLead),

    post: (message) => closing.signal.aborted || channel.postMessage(message),
    close() {
      closing.abort();
      channel.close();
    },
  };
}
