import pLimit from 'p-limit';
import { MINUTE } from '@/domain/dates';
import { NoAnswer, ServerFault } from '@/domain/faults';
import { contentTypeOf, parseFilePath } from '@/domain/files';
import { fromReply, gone, refuseIf } from '@/domain/refusal';
import { getFile as getFromNetwork } from '@/src/device/download';
import { withinTime } from '@/src/firebase/answers';

const SIGNED_AT_ONCE = 25;
const SIGNATURE_LIFE = 10 * MINUTE;
const NETWORK_LOGIN_REQUIRED = 511;
// An upload shares the link with the others under way.
const SHARE_OF_LINK = 3;
const MISSING = gone(
  'This file is missing from the fleet’s storage. Ask whoever added it to attach it again.',
);

/** Something on the way, such as a marina's Wi-Fi, answered in the bucket's place. */
class Intercepted extends NoAnswer {
  message = 'This network sent something other than the file. If it has a login page, log in and try again.';
}

function checkStatus(status, isWebPage) {
  if (status === NETWORK_LOGIN_REQUIRED || (isWebPage && status < 500)) throw new Intercepted();
  if (status !== 200) throw new ServerFault();
}

const answerTo = (request, bytes) =>
  withinTime(request, bytes).catch((cause) => {
    throw new NoAnswer({ cause });
  });

/** Reads a body of exactly `size` bytes. It may take any time, as long as it never falls silent. */
async function readBody(body, size) {
  const reader = body.getReader();
  const bytes = new Uint8Array(size);
  for (let count = 0; ;) {
    const { done, value } = await answerTo(reader.read());
    if (done && count === size) return bytes;
    if (done || count + value.length > size) throw new Intercepted();
    bytes.set(value, count);
    count += value.length;
  }
}

/**
 * MediaStore { put(file) → path, url(path), remove(path) } over any S3-protocol bucket,
 * by short-lived URLs that a function signs after checking access.
 */
export function createMediaStore({ call, putFile, getFile = getFromNetwork }) {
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
    const reply = await answerTo(request, size * SHARE_OF_LINK);
    // A bucket that has stored a file sends no body.
    checkStatus(reply.status, reply.status === 200 && reply.body.includes('<'));
  }

  const signDownload = (path) => call('signDownload', { path });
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
    /** Gives `{ url, size }`, with no size if the bucket lacks the file. */
    url: (path) => (parseFilePath(path).table === 'users' ? inTurn(signDownload, path) : signDownload(path)),
    /** Gives the bytes at what `url` gave. */
    async get({ url, size }, signal) {
      refuseIf(!size && MISSING);
      const response = await answerTo(getFile(url, signal));
      const isWebPage = /html/i.test(response.headers.get('content-type'));
      refuseIf(response.status === 404 && !isWebPage && MISSING);
      checkStatus(response.status, isWebPage);
      return readBody(response.body, size);
    },
    remove: (path) => call('removeFile', { path }),
  };
}
