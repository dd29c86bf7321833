import { Directory, File, FileMode, Paths } from 'expo-file-system';

/**
 * Files by name in a folder under documents, which the system never purges.
 * Only names are stored elsewhere, because iOS moves the app's folder on an update.
 */
export function openFileStore(folderName) {
  const folder = new Directory(Paths.document, folderName);
  const fileNamed = (name) => new File(folder, name);

  function remove(name) {
    if (fileNamed(name).exists) fileNamed(name).delete();
  }

  // A file gets its name only when it is whole, so a kill or a full disk never leaves half of one.
  async function place(name, fill) {
    folder.create({ idempotent: true });
    const partial = fileNamed(`partial-${name}`);
    remove(partial.name);
    await fill(partial);
    remove(name);
    partial.rename(name);
    return fileNamed(name).size;
  }

  return {
    keep: (name, uri) => place(name, (partial) => new File(uri).copy(partial)),
    write: (name, bytes) => place(name, (partial) => partial.write(bytes)),
    async read(name, from = 0, to = Infinity) {
      if (!fileNamed(name).exists) return undefined;
      const handle = fileNamed(name).open(FileMode.ReadOnly);
      try {
        handle.offset = from;
        return handle.readBytes(Math.max(0, Math.min(to, fileNamed(name).size) - from));
      } finally {
        handle.close();
      }
    },
    size: async (name) => (fileNamed(name).exists ? fileNamed(name).size : undefined),
    uri: async (name) => fileNamed(name).uri,
    list: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    remove: async (name) => remove(name),
  };
}
