import { prepareFile } from '@/src/device/documents';
import { useFileChooser } from './useFileChooser';

/**
 * A file chooser that calls `onPick({ uri, type, name, originalUri })` with each file ready to keep: a shrunk photo or,
 * with `pdf`, perhaps a PDF or, with `office`, a Word or Excel file. `maxSide` makes a small photo, for a portrait.
 */
export const useFilePicker = ({ office, maxSide, onPick, ...chooser }) =>
  useFileChooser({
    ...chooser,
    async onChosen(picks) {
      for (const pick of picks) await onPick(await prepareFile(pick, { pdf: chooser.pdf, office, maxSide }));
    },
  });
