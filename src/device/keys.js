import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls back on Android's back button. The latest component to ask is the one that hears. */
export function useEscapeKey(onEscape) {
  const escape = useEffectEvent(onEscape);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      escape();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
