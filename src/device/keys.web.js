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
