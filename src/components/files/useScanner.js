import { useEffect, useState } from 'react';
import { PDF_LOCKED } from '@/domain/files';
import { Picture } from '@/src/device/Picture';
import { readFile } from '@/src/device/reading';
import { shrinkPhoto } from '@/src/device/shrink';
import { explainError } from '@/src/diagnostics';
import { dimmed } from '@/src/theme';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { showToast } from '../overlay/toast';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { PasswordPrompt } from './PasswordPrompt';
import { useFilePicker } from './useFilePicker';

async function readUpright(file, onProgress) {
  const uri = file.originalUri ?? file.uri;
  const { text, turns } = await readFile({ ...file, uri }, { onProgress });
  return { text, file: { ...file, ...(turns && (await shrinkPhoto(uri, { turns }))) } };
}

const Progress = ({ file, value }) => (
  <>
    {file.type !== 'pdf' && (
      <Picture
        uri={file.uri}
        alt="The picture being read"
        contentFit="contain"
        style={{ ...dimmed, height: 260 }}
      />
    )}
    <ProgressBar label="Reading" value={value} />
    <Text variant="small" align="center">
      The text is read on this device. You can correct every field next.
    </Text>
  </>
);

/**
 * `open()` takes or picks a photo or PDF, shows it while its text is read on the device, and calls `onRead(text, file)`
 * with the file set upright. The text is empty after a failure, or for a user who would rather type.
 * The caller renders `sheet`.
 */
export function useScanner({ title, onRead }) {
  const [scan, setScan] = useState();
  const [lockedFile, setLockedFile] = useState();
  const [progress, setProgress] = useState(0);

  function read(file, finish) {
    setProgress(0);
    setScan({ file, finish });
    readUpright(file, setProgress).then(finish, (error) => {
      if (error.reason === PDF_LOCKED) return setLockedFile(file);
      showToast('The text could not be read', { tone: 'caution', detail: explainError(error) });
      return finish({ text: '', file });
    });
  }

  const picker = useFilePicker({
    pdf: true,
    async onPick(file) {
      const result = await new Promise((finish) => read(file, finish));
      setScan(undefined);
      if (result) await onRead(result.text, result.file);
    },
  });
  useEffect(() => {
    if (picker.error) showToast(picker.error, { tone: 'danger' });
  }, [picker.error]);

  const { file, finish } = scan ?? {};
  const sheet = scan && (
    <Sheet
      title={title}
      footer={<Button label="Fill it in by hand" onPress={() => finish({ text: '', file })} />}
      onClose={() => finish()}
    >
      {file === lockedFile ? (
        <PasswordPrompt
          wasWrong={Boolean(file.password)}
          onGive={(password) => read({ ...file, password }, finish)}
        />
      ) : (
        <Progress file={file} value={progress} />
      )}
    </Sheet>
  );
  return { open: picker.open, sheet: picker.sheet || sheet };
}
