import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls back on Android's back button. The latest component to ask is the one that hears. */
export function useBackButton(onBack) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
