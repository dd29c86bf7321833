import { useEffect, useEffectEvent } from 'react';

const holdsFiles = (data) => data.types.includes('Files');

// A spreadsheet puts a picture of the copied cells beside their text.
const isTextForField = ({ clipboardData, target }) =>
  clipboardData?.types.includes('text/plain') && target.matches?.('input, textarea');

/** While `wanted`, calls `onPicks([{ uri, name, size }])` with the files that are dropped on the page or pasted. */
export function useDroppedFiles(wanted, onPicks) {
  const take = useEffectEvent((event) => {
    const data = event.dataTransfer ?? event.clipboardData;
    if (!holdsFiles(data) || isTextForField(event)) return;
    event.preventDefault();
    onPicks(
      [...data.files].map((file) => ({ uri: URL.createObjectURL(file), name: file.name, size: file.size })),
    );
  });

  useEffect(() => {
    if (!wanted) return undefined;
    const listening = new AbortController();
    const listen = (type, listener) => window.addEventListener(type, listener, { signal: listening.signal });
    listen('dragover', (event) => holdsFiles(event.dataTransfer) && event.preventDefault());
    listen('drop', (event) => take(event));
    listen('paste', (event) => take(event));
    return () => listening.abort();
  }, [wanted]);
}
