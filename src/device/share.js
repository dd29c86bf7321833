import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the system. Its content is one of `text`, `base64` or the `uri` of a local file. */
export async function shareFile({ name, mimeType, text, base64, uri }) {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%[\]]/g, '-'));
  if (file.exists) file.delete();
  if (uri) await new File(uri).copy(file);
  else file.write(text ?? base64, { encoding: base64 ? 'base64' : 'utf8' });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The system's browser saves a file of any size straight to the disk. */
export const downloadFrom = openURL;
