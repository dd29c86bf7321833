import { useCallback, useMemo } from 'react';
import { DRAFT } from '@/src/offline/locals';
import { useFromRuntime, useRuntime } from './session';

export function usePreference(key, fallback) {
  const { locals } = useRuntime();
  const value = useFromRuntime(() => locals.get(`preference/${key}`));
  return [value ?? fallback, useCallback((next) => locals.note(`preference/${key}`, next), [locals, key])];
}

/** A half-filled form, kept on the device for this user. `draft` is read when asked for and causes no render. */
export function useDraft(key) {
  const { locals } = useRuntime();
  return useMemo(
    () => ({
      get draft() {
        return locals.get(DRAFT + key);
      },
      // A full store is reported when the form is saved, not at each key press.
      keep: (values) => locals.note(DRAFT + key, values),
      clear: () => locals.note(DRAFT + key, undefined),
    }),
    [locals, key],
  );
}
