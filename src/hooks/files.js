import { useEffect, useState } from 'react';
import { explainError } from '@/src/diagnostics';
import { useFromRuntime, useRuntime } from './session';

/** A stored file's address on the device. It is downloaded once, and tried again when the link returns. */
export function useFile(path) {
  const runtime = useRuntime();
  const online = useFromRuntime(() => runtime.status().online);
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let wanted = Boolean(path);
    const settle = (outcome) => wanted && setResult({ path, tries, ...outcome });
    if (wanted)
      runtime.openFile(path).then(
        (uri) => settle({ uri }),
        (error) => settle({ error: explainError(error) }),
      );
    return () => {
      wanted = false;
    };
  }, [runtime, path, tries, online]);

  const { uri, error } = result.path === path && result.tries === tries ? result : {};
  return { uri, error, loading: Boolean(path) && !uri && !error, retry: () => setTries(tries + 1) };
}

export const useAttach = () => useRuntime().attach;
