import pLimit from 'p-limit';
import { MINUTE } from '@/domain/dates';
import { Intercepted, NoAnswer, ServerFault } from '@/domain/faults';
import { contentTypeOf, parseFilePath } from '@/domain/files';
import { LARGEST_PIECE, lengthOf } from '@/domain/pieces';
import { fromReply, gone, refuseIf } from '@/domain/refusal';
import { fetchFile as fetchFromNetwork } from '@/src/device/fetchFile';
import { STRETCH } from '@/src/sync/pace';

const SIGNED_AT_ONCE = 25;
const SIGNATURE_LIFE = 10 * MINUTE;
const NETWORK_LOGIN_REQUIRED = 511;
// With no more than this sent in pieces, a file is sent whole after all if the link turns out to be fast.
const BARELY_BEGUN = 0.1;
const MISSING = gone(
  'This file is missing from the fleet’s storage. Ask whoever added it to attach it again.',
);

function checkStatus(status, isWebPage) {
  if (status === NETWORK_LOGIN_REQUIRED || (isWebPage && status < 500)) throw new Intercepted();
  if (status >= 300) throw new ServerFault();
}

/** Takes a piece of about this length off the front of the gaps. */
function takePiece(gaps, length) {
  const [from, end] = gaps.shift();
  const to = from + Math.min(end - from <= length * STRETCH ? end - from : Math.ceil(length), LARGEST_PIECE);
  if (to < end) gaps.unshift([to, end]);
  return [from, to];
}

/**
 * MediaStore { put(file) → path, url(path), remove(path) } over any S3-protocol bucket,
 * by short-lived URLs that a function signs after checking access.
 */
export function createMediaStore({ call, meter, fetchFile = fetchFromNetwork }) {
  const grants = new Map();
  const isSigned = ({ path }) => Math.abs(Date.now() - grants.get(path)?.at) < SIGNATURE_LIFE;

  /** Each grant is used once. Asking for one signs the files that come next too, to save round trips. */
  function takeGrant(file, { upcoming = [], signal }) {
    if (!isSigned(file)) {
      const others = upcoming.filter((other) => other.path !== file.path && !isSigned(other));
      const files = [file, ...others].slice(0, SIGNED_AT_ONCE).map(({ path, size }) => ({ path, size }));
      const reply = call('signUploads', { files }, { signal });
      reply.catch(() => files.forEach(({ path }) => grants.delete(path)));
      for (const { path } of files) grants.set(path, { at: Date.now(), reply });
    }
    return grants.get(file.path).reply.then(({ results }) => results.find(({ path }) => path === file.path));
  }

  async function sendWhole({ path, size, read }, url, signal) {
    const init = {
      method: 'PUT',
      headers: { 'Content-Type': contentTypeOf(path) },
      body: await read(0, size),
    };
    await meter.carry({ bytes: size, signal }, async (request) => {
      const response = await fetchFile(url, { ...init, signal: request.signal });
      request.heard(0);
      // A bucket that has stored a file sends no body.
      checkStatus(response.status, response.status === 200 && (await response.text()).includes('<'));
    });
  }

  /** Sends what the server lacks of a file: whole if the link can carry it in one turn, and otherwise in pieces. */
  async function send(file, { url, missing: gaps }, { signal, onProgress }) {
    const { path, size, read } = file;
    let left = lengthOf(gaps);
    let isJoined = false;
    const goesWhole = () => size <= meter.up.size() && size - lengthOf(gaps) <= size * BARELY_BEGUN;

    async function sendPieces(firstShare) {
      for (let share = firstShare; gaps.length && !goesWhole(); share = 1) {
        const [from, to] = takePiece(gaps, meter.up.size() * share);
        const reply = await call('uploadPiece', { path, size, from }, { signal, file: await read(from, to) });
        refuseIf(fromReply(reply));
        isJoined ||= reply.stored;
        onProgress?.((left -= to - from));
      }
    }

    onProgress?.(left);
    // Two at a time and out of step, so that one fills the link while the other waits for its answer.
    await Promise.all([0.5, 1].map(sendPieces));
    if (gaps.length) await sendWhole(file, url, signal).then(() => onProgress?.(0));
    else if (!isJoined) throw new ServerFault();
  }

  const signDownload = (path, signal) => call('signDownload', { path }, { signal });
  // A crew list asks for dozens of portraits, which must not crowd out sync or a document.
  const inTurn = pLimit(1);

  return {
    /** `file` is `{ path, size, read(from, to) }`. `onProgress` hears how many bytes are left. */
    async put(file, options = {}) {
      try {
        const grant = await takeGrant(file, options);
        refuseIf(fromReply(grant));
        if (!grant.stored) await send(file, grant, options);
        return file.path;
      } finally {
        grants.delete(file.path);
      }
    },
    /** Gives `{ url, size }`, with no size if the bucket lacks the file. */
    url: (path, signal) =>
      parseFilePath(path).table === 'users' ? inTurn(signDownload, path, signal) : signDownload(path, signal),
    /** Hands `onChunk` the bytes at what `url` gave, from byte `from` to the end. It may take any time. */
    async get({ url, size }, { from, signal, onChunk }) {
      refuseIf(!size && MISSING);
      let left = size - from;
      if (!left) return;
      await meter.carry({ signal }, async (request) => {
        const init = { headers: { Range: `bytes=${from}-` }, signal: request.signal };
        const { status, headers, body } = await fetchFile(url, init);
        request.heard(0);
        const isWebPage = /html/i.test(headers.get('content-type'));
        refuseIf(status === 404 && !isWebPage && MISSING);
        checkStatus(status, isWebPage);
        if (Number(headers.get('content-length')) !== left) throw new Intercepted();
        for (const reader = body.getReader(); left > 0;) {
          const { done, value } = await reader.read();
          if (done) throw new NoAnswer();
          left -= value.length;
          request.heard(value.length);
          await onChunk(value);
        }
      });
    },
    remove: (path) => call('removeFile', { path }),
  };
}
