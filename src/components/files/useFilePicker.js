import { useEffect, useEffectEvent, useState } from 'react';
import { HAS_CAMERA } from '@/src/device/camera';
import { pickDocument } from '@/src/device/documents';
import { CameraUnavailable, pickPhoto, recoverPhoto, takePhoto } from '@/src/device/photos';
import { explainError } from '@/src/diagnostics';
import { confirm } from '../overlay/confirm';
import { OptionSheet } from '../overlay/OptionSheet';

async function takeOrPickPhoto(options) {
  try {
    return await takePhoto(options);
  } catch (error) {
    if (!(error instanceof CameraUnavailable)) throw error;
    const useLibrary = await confirm({
      title: 'The camera is not available',
      message: 'Allow the camera in this phone’s settings, or choose a photo that you already have.',
      confirmLabel: 'Choose from library',
    });
    return useLibrary ? pickPhoto(options) : undefined;
  }
}

const PICKERS = { camera: takeOrPickPhoto, library: pickPhoto, files: pickDocument };
const SOURCES = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
  { value: 'files', label: 'Choose a PDF or file', icon: 'document-outline' },
];

/**
 * `open()` asks where from, then calls `onPick({ uri, type, size, name, originalUri })` with a shrunk photo or,
 * with `pdf`, perhaps a PDF. `maxSide` makes a small photo, for a portrait. The caller renders `sheet`.
 * In a form that is `resumed`, it first looks for a photo that was being taken when the app was killed.
 */
export function useFilePicker({ pdf, maxSide, resumed, onPick }) {
  const [asking, setAsking] = useState(false);
  const [progress, setProgress] = useState({});

  async function pickFrom(source) {
    setProgress({});
    try {
      const file = await PICKERS[source]({ maxSide, onChosen: () => setProgress({ busy: true }) });
      if (file) await onPick(file);
      setProgress({});
    } catch (error) {
      setProgress({ error: explainError(error) });
    }
  }

  const recover = useEffectEvent(() =>
    recoverPhoto({ maxSide })
      .then((photo) => photo && onPick(photo))
      .catch((error) => setProgress({ error: explainError(error) })),
  );
  useEffect(() => void (resumed && recover()), [resumed]);

  function open() {
    if (HAS_CAMERA) setAsking(true);
    else pickFrom(pdf ? 'files' : 'library');
  }

  const sheet = asking && (
    <OptionSheet
      title={pdf ? 'Add a photo or PDF' : 'Add a photo'}
      options={pdf ? SOURCES : SOURCES.slice(0, 2)}
      onChange={pickFrom}
      onClose={() => setAsking(false)}
    />
  );
  return { open, sheet, ...progress };
}
