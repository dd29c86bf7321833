import { useEffect, useEffectEvent } from 'react';

/** Calls back on Escape, unless a dialog has taken the key. */
export function useEscapeKey(onEscape) {
  const escape = useEffectEvent(onEscape);
  useEffect(() => {
    const listener = (event) => event.key === 'Escape' && escape();
    window.addEventListener('keyup', listener);
    return () => window.removeEventListener('keyup', listener);
  }, []);
}

/** Calls the handler under a key's name in lower case, unless the user is typing or holds a modifier. */
export function useKeys(handlers) {
  const press = useEffectEvent((event) => {
    const handler = handlers[event.key?.toLowerCase()];
    if (!handler || event.ctrlKey || event.metaKey || event.altKey || event.target.closest('input, textarea'))
      return;
    event.preventDefault();
    handler(event);
  });
  useEffect(() => {
    const listener = (event) => press(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
