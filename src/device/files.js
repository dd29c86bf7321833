import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files by name in a folder under documents, which the system never purges.
 * Only names are stored elsewhere, because iOS moves the app's folder on an update.
 */
export function openFileStore(folderName) {
  const folder = new Directory(Paths.document, folderName);
  const fileNamed = (name) => new File(folder, name);

  // A file gets its name only when it is whole, so a kill or a broken download never leaves half of one.
  async function place(name, fill) {
    folder.create({ idempotent: true });
    const partial = fileNamed(`partial-${name}`);
    if (partial.exists) partial.delete();
    await fill(partial);
    partial.rename(name);
    return fileNamed(name).size;
  }

  return {
    keep: (name, uri) => place(name, (partial) => new File(uri).copy(partial)),
    download: (name, url) => place(name, (partial) => File.downloadFileAsync(url, partial)),
    read: async (name) => (fileNamed(name).exists ? fileNamed(name) : undefined),
    size: async (name) => (fileNamed(name).exists ? fileNamed(name).size : undefined),
    uri: async (name) => fileNamed(name).uri,
    list: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    async remove(name) {
      if (fileNamed(name).exists) fileNamed(name).delete();
    },
  };
}

// iOS's background session would wait out a dead link and retry by itself, behind the queue's back.
const UPLOAD = { httpMethod: 'PUT', sessionType: 'foreground' };

/** PUTs what `read` gave, and gives the HTTP status. */
export const putFile = async (url, body, { headers, signal }) =>
  (await body.upload(url, { ...UPLOAD, headers, signal })).status;
