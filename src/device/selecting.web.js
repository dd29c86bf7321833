import { useLayoutEffect } from 'react';

/** react-native-web selects on a timer. On a busy page that fires after the first keys, and the next key replaces them. */
export function useSelectOnFocus(selectTextOnFocus, focused) {
  useLayoutEffect(() => {
    if (selectTextOnFocus && focused) document.activeElement.select?.();
  }, [selectTextOnFocus, focused]);
}
