import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createSession } from '@/src/runtime/session';

const SessionContext = createContext();
const RuntimeContext = createContext();

export function SessionProvider({ services, children }) {
  const [session] = useState(() => ({ services, ...createSession(services) }));
  useEffect(() => session.open(), [session]);
  const runtime = useStore(session.state, (state) => state.runtime);
  return (
    <SessionContext value={session}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </SessionContext>
  );
}

export const useServices = () => useContext(SessionContext).services;
export const useSession = () => useStore(useContext(SessionContext).state);
export const useSessionActions = () => useContext(SessionContext).actions;
export const useRuntime = () => useContext(RuntimeContext);

/** Renders again when what `read(runtime)` gives changes identity. */
export function useFromRuntime(read) {
  const runtime = useRuntime();
  return useStore(runtime.signal, () => read(runtime));
}
