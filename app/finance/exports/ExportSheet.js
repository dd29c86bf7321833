import { useEffect, useEffectEvent, useState } from 'react';
import { formatBytes } from '@/domain/files';
import { Button, ErrorState, Loading, ProgressBar, Sheet, Text } from '@/src/components';
import { downloadFrom, shareFile } from '@/src/device/share';
import { explainError } from '@/src/diagnostics';
import { useSavingAirtime } from '@/src/hooks/sync';

// At sea a megabyte may cost several dollars, so a larger file waits until it is asked for.
const FETCHED_UNASKED = 2_000_000;

/** Runs `make({ signal, onProgress })` while it is open, says what that waits for, and hands over the file. */
export function ExportSheet({ title, make, onClose }) {
  const savesAirtime = useSavingAirtime();
  const [tries, setTries] = useState(0);
  const [{ stage = 'Asking the server', done, total, file, failure }, setState] = useState({});

  async function handOver({ url, ...content }) {
    await (url ? downloadFrom(url) : shareFile({ mimeType: 'application/pdf', ...content }));
    onClose();
  }
  const run = useEffectEvent(async (signal) => {
    const show = (state) => signal.aborted || setState(state);
    try {
      const made = await make({ signal, onProgress: show });
      if (made?.size > (savesAirtime ? 0 : FETCHED_UNASKED)) show({ file: made });
      else if (!signal.aborted) await handOver(made);
    } catch (error) {
      if (!signal.aborted) show({ failure: explainError(error) });
    }
  });
  useEffect(() => {
    const cancel = new AbortController();
    run(cancel.signal);
    return () => cancel.abort();
  }, [tries]);

  function retry() {
    setState({});
    setTries(tries + 1);
  }
  const footer = file ? (
    <Button
      kind="primary"
      icon="download-outline"
      label={`Download ${formatBytes(file.size)}`}
      // A link lasts only 15 minutes, and the user may have waited for a better connection.
      onPress={() => file.renew().then(handOver)}
    />
  ) : (
    <Button label="Cancel" onPress={onClose} />
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {file && <Text>{`“${file.name}” is ready.`}</Text>}
      {failure && <ErrorState title="Nothing was exported" text={failure} onRetry={retry} />}
      {!file && !failure && <Loading label={total ? `${stage}: ${done} of ${total}` : stage} />}
      {total > 0 && <ProgressBar label={stage} value={done / total} />}
    </Sheet>
  );
}
