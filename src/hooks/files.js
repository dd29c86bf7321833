import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { Refusal } from '@/domain/refusal';
import { explainError, noteError } from '@/src/diagnostics';
import { useFromRuntime, useRuntime } from './session';

/** A stored file's address on the device, and its type. It is downloaded once, and tried again when the link returns. */
export function useFile(path) {
  const runtime = useRuntime();
  const online = useFromRuntime(() => runtime.status().online);
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let wanted = Boolean(path);
    const settle = (outcome) => wanted && setResult({ path, tries, ...outcome });
    if (wanted)
      runtime
        .openFile(path)
        .then(async (uri) => ({ uri, type: await runtime.fileTypeOf(path) }))
        .then(settle, (error) => settle({ error: explainError(error), refused: error instanceof Refusal }));
    return () => {
      wanted = false;
    };
  }, [runtime, path, tries, online]);

  const { uri, type, error, refused } = result.path === path && result.tries === tries ? result : {};
  return {
    uri,
    type,
    error,
    refused,
    loading: Boolean(path) && !uri && !error,
    retry: () => setTries(tries + 1),
  };
}

const WORST_FIRST = ['missing', 'stuck', 'held', 'coming'];

/** `here` if all these files are on the device. Otherwise how fetching them ahead stands, if they are wanted. */
export function useFilesState(paths) {
  const runtime = useRuntime();
  const key = paths.join();
  const downloadCount = useFromRuntime(() => runtime.downloadCount());
  const lacking = useFromRuntime(() => {
    const own = runtime.status().lackingFiles.filter(({ path }) => paths.includes(path));
    return WORST_FIRST.find((state) => own.some((file) => file.state === state));
  });
  const [found, setFound] = useState({});

  useEffect(() => {
    let wanted = Boolean(key);
    const settle = (each) => wanted && setFound({ key, here: each.every(Boolean) });
    if (wanted) Promise.all(key.split(',').map(runtime.isFileHere)).then(settle, noteError);
    return () => {
      wanted = false;
    };
  }, [runtime, key, downloadCount]);

  if (found.key !== key) return undefined;
  return found.here ? 'here' : lacking;
}

export const useAttach = () => useRuntime().attach;

// By path, and only until the app is closed.
const usePasswords = create(() => ({}));

export const usePdfPassword = (path) => usePasswords((passwords) => passwords[path]);

export const givePdfPassword = (path, password) => usePasswords.setState({ [path]: password });
