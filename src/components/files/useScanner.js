import { useEffect, useState } from 'react';
import { Picture } from '@/src/device/Picture';
import { recogniseText } from '@/src/device/textRecognition';
import { explainError } from '@/src/diagnostics';
import { dimmed } from '@/src/theme';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { showToast } from '../overlay/toast';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { useFilePicker } from './useFilePicker';

function explain(error) {
  showToast('The text could not be read', { tone: 'caution', detail: explainError(error) });
  return '';
}

/**
 * `open()` takes or picks a picture, shows it while its text is read on the device, and calls `onRead(text, file)`.
 * The text is empty for a PDF, a failure, or a user who would rather type. The caller renders `sheet`.
 */
export function useScanner({ title, onRead }) {
  const [reading, setReading] = useState();
  const [progress, setProgress] = useState(0);

  const read = (photo) =>
    new Promise((finish) => {
      setProgress(0);
      setReading({ photo, finish });
      recogniseText(photo.originalUri, setProgress).catch(explain).then(finish);
    }).finally(() => setReading(undefined));

  const picker = useFilePicker({
    pdf: true,
    async onPick(file) {
      const text = file.type === 'pdf' ? '' : await read(file);
      if (text !== undefined) await onRead(text, file);
    },
  });
  useEffect(() => {
    if (picker.error) showToast(picker.error, { tone: 'danger' });
  }, [picker.error]);

  const sheet = reading && (
    <Sheet
      title={title}
      footer={<Button label="Fill it in by hand" onPress={() => reading.finish('')} />}
      onClose={() => reading.finish()}
    >
      <Picture
        uri={reading.photo.uri}
        alt="The picture being read"
        contentFit="contain"
        style={{ ...dimmed, height: 260 }}
      />
      <ProgressBar label="Reading" value={progress} />
      <Text variant="small" align="center">
        The text is read on this device. You can correct every field next.
      </Text>
    </Sheet>
  );
  return { open: picker.open, sheet: picker.sheet || sheet };
}
