import { useEffect, useId } from 'react';
import { create } from 'zustand';

// The open layers, oldest first. Screen readers are given only the last.
const useStack = create(() => ({ ids: [] }));

export const useAnyLayer = () => useStack(({ ids }) => ids.length > 0);

/** Keeps a layer on the stack while it is mounted, and tells whether a later one covers it. */
export function useCovered() {
  const id = useId();
  useEffect(() => {
    useStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useStack(({ ids }) => ids.slice(0, -1).includes(id));
}
