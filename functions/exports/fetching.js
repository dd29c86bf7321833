import { pMapIterable } from 'p-map';
import { readFile } from '../files/bucket.js';

// So many are in memory at most, and each may have 25 MB.
const AT_ONCE = 12;

/** Gives each `{ path }` in turn with its `content`: what `convert` makes of its bytes, or of nothing if it is missing. */
export async function* withBytes(files, { user, say }, convert = (bytes) => bytes) {
  const read = async (file) => ({ ...file, content: await convert(await readFile(user.orgId, file.path)) });
  let done = 0;
  for await (const file of pMapIterable(files, read, { concurrency: AT_ONCE })) {
    await say('Gathering the files', { done: (done += 1), total: files.length });
    yield file;
  }
}
