import { useEffect } from 'react';

/** Has the browser ask before the page is closed or reloaded. */
export function useAskBeforeLeaving(ask) {
  useEffect(() => {
    if (!ask) return undefined;
    const object = (event) => event.preventDefault();
    window.addEventListener('beforeunload', object);
    return () => window.removeEventListener('beforeunload', object);
  }, [ask]);
}
