import pLimit from 'p-limit';
import { MINUTE } from '@/domain/dates';
import { NoAnswer, ServerFault } from '@/domain/faults';
import { contentTypeOf, parseFilePath } from '@/domain/files';
import { fromReply, refuseIf } from '@/domain/refusal';
import { withinTime } from '@/src/firebase/answers';

const SIGNED_AT_ONCE = 25;
const SIGNATURE_LIFE = 10 * MINUTE;
const NETWORK_LOGIN_REQUIRED = 511;
// An upload shares the link with the others under way.
const SHARE_OF_LINK = 3;

/**
 * MediaStore { put(file) → path, url(path), remove(path) } over any S3-protocol bucket,
 * by short-lived URLs that a function signs after checking access.
 */
export function createMediaStore({ call, putFile }) {
  const grants = new Map();
  const isSigned = ({ path }) => Math.abs(Date.now() - grants.get(path)?.at) < SIGNATURE_LIFE;

  /** Each grant is used once. Asking for one signs the files that come next too, to save round trips. */
  function takeGrant(file, upcoming) {
    if (!isSigned(file)) {
      const others = upcoming.filter((other) => other.path !== file.path && !isSigned(other));
      const files = [file, ...others].slice(0, SIGNED_AT_ONCE).map(({ path, size }) => ({ path, size }));
      const reply = call('signUploads', { files });
      reply.catch(() => files.forEach(({ path }) => grants.delete(path)));
      for (const { path } of files) grants.set(path, { at: Date.now(), reply });
    }
    return grants.get(file.path).reply.then(({ results }) => results.find(({ path }) => path === file.path));
  }

  async function send({ path, size, body }, url, signal) {
    const request = putFile(url, body, { headers: { 'Content-Type': contentTypeOf(path) }, signal });
    const status = await withinTime(request, size * SHARE_OF_LINK).catch((cause) => {
      throw new NoAnswer({ cause });
    });
    if (status === NETWORK_LOGIN_REQUIRED) throw new NoAnswer();
    if (status !== 200) throw new ServerFault();
  }

  const signDownload = async (path) => (await call('signDownload', { path })).url;
  // A crew list asks for dozens of portraits, which must not crowd out sync or a document.
  const inTurn = pLimit(1);

  return {
    async put(file, { upcoming = [], signal } = {}) {
      try {
        const { url, stored, ...refusal } = await takeGrant(file, upcoming);
        refuseIf(fromReply(refusal));
        if (!stored) await send(file, url, signal);
        return file.path;
      } finally {
        grants.delete(file.path);
      }
    },
    url: (path) => (parseFilePath(path).table === 'users' ? inTurn(signDownload, path) : signDownload(path)),
    remove: (path) => call('removeFile', { path }),
  };
}
