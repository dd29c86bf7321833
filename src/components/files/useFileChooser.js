import { useEffect, useEffectEvent, useState } from 'react';
import { HAS_CAMERA } from '@/src/device/camera';
import { pickDocuments } from '@/src/device/documents';
import { useDroppedFiles } from '@/src/device/drops';
import { CameraUnavailable, pickPhotos, recoverPhoto, takePhoto } from '@/src/device/photos';
import { explainError } from '@/src/diagnostics';
import { confirm } from '../overlay/confirm';
import { OptionSheet } from '../overlay/OptionSheet';

const SOURCES = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
  { value: 'files', label: 'Choose a PDF or file', icon: 'document-outline' },
];
const PICKERS = { camera: takePhoto, library: pickPhotos, files: pickDocuments, recovered: recoverPhoto };

const offerLibrary = () =>
  confirm({
    title: 'The camera is not available',
    message: 'Allow the camera in this phone’s settings, or choose a photo that you already have.',
    confirmLabel: 'Choose from library',
  });

/**
 * `open()` asks where from, then awaits `onChosen(picks)` with the files as they are. The caller renders `sheet`.
 *
 * pdf            offers the device's files beside its photos
 * several        more than one can be picked
 * keepsShooting  the camera opens again after each photo, until the user backs out of it
 * takesDrops     files that are dropped on the page, or pasted, count as chosen
 * resumed        it first looks for a photo that was being taken when the app was killed
 */
export function useFileChooser({ pdf, several, keepsShooting, takesDrops, resumed, onChosen }) {
  const [asking, setAsking] = useState(false);
  const [progress, setProgress] = useState({});
  const fail = (error) => setProgress({ error: explainError(error) });

  async function take(picks) {
    setProgress({ busy: true });
    await onChosen(picks);
    setProgress({});
  }

  async function pickFrom(source) {
    try {
      const picks = await PICKERS[source]({ several });
      if (picks.length === 0) return;
      await take(picks);
      if (keepsShooting && source === 'camera') await pickFrom(source);
    } catch (error) {
      if (!(error instanceof CameraUnavailable)) fail(error);
      else if (await offerLibrary()) await pickFrom('library');
    }
  }

  const recover = useEffectEvent(() => pickFrom('recovered'));
  useEffect(() => void (resumed && recover()), [resumed]);
  useDroppedFiles(Boolean(takesDrops), (picks) => take(picks).catch(fail));

  function open() {
    if (!progress.busy) setProgress({});
    if (HAS_CAMERA) setAsking(true);
    else pickFrom('files');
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
