import { useCallback } from 'react';
import { PREFERENCE } from '@/src/offline/locals';
import { draftActions } from '@/src/services/drafts';
import { useActions } from './actions';
import { useFromRuntime, useRuntime } from './session';

export function usePreference(key, fallback) {
  const { locals } = useRuntime();
  const value = useFromRuntime(() => locals.get(PREFERENCE + key));
  return [value ?? fallback, useCallback((next) => locals.note(PREFERENCE + key, next), [locals, key])];
}

export const useDraftActions = () => useActions(draftActions);
