import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** A file on the phone, as a picker gives it. */
export function pickedFile(name, content) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return { uri: file.uri, name, fileName: name, size: content.length };
}
