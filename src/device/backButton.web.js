import { useEffect, useEffectEvent } from 'react';

const listeners = [];

globalThis.navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, cancelable, destination, target } = event;
  const backwards = navigationType === 'traverse' && destination.index < target.currentEntry.index;
  if (!(backwards && userInitiated && cancelable && listeners.length)) return;
  event.preventDefault();
  listeners.at(-1)();
});

/** Takes the browser's Back in place of a change of screen. The latest component to ask is the one that hears. */
export function useBackButton(onBack) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const listener = () => back();
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  }, []);
}
