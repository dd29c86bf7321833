import { brotliCompressSync, constants, gzipSync, inflateRawSync } from 'node:zlib';
import { HEAD_START, PACKED_LENGTH, PACKED_TYPE } from '../../domain/packing.js';

const LARGEST_HEAD = 10_000_000;
// The longest that any browser allows.
const PREFLIGHT_SECONDS = 86_400;

const COMPRESSORS = {
  // Its best quality takes seconds for a large page.
  br: (text) => brotliCompressSync(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
  gzip: gzipSync,
};

/** Makes a packed request look like a plain one, with any bytes of a file as `base64` among its data. */
function unpack(request) {
  const { rawBody } = request;
  const headEnd = HEAD_START + rawBody.readUInt32BE();
  const head = inflateRawSync(rawBody.subarray(HEAD_START, headEnd), { maxOutputLength: LARGEST_HEAD });
  const base64 = rawBody.toString('base64', headEnd);
  request.body = { data: { ...JSON.parse(head).data, ...(base64 && { base64 }) } };
  request.headers['content-type'] = 'application/json';
}

function compressReply(request, response) {
  const encoding = Object.keys(COMPRESSORS).find((name) => request.acceptsEncodings(name));
  if (!encoding) return;
  response.json = (reply) => {
    const packed = COMPRESSORS[encoding](JSON.stringify(reply));
    return response
      .type('json')
      .set({ 'Content-Encoding': encoding, [PACKED_LENGTH]: packed.length })
      .set('Access-Control-Expose-Headers', PACKED_LENGTH)
      .send(packed);
  };
}

/** A callable function that takes packed requests, compresses its replies, and spares a browser most preflights. */
export function packed(callable) {
  function handle(request, response) {
    if (request.method === 'OPTIONS') response.set('Access-Control-Max-Age', PREFLIGHT_SECONDS);
    try {
      if (request.is(PACKED_TYPE)) unpack(request);
    } catch {
      return response.sendStatus(400);
    }
    compressReply(request, response);
    return callable(request, response);
  }
  return Object.assign(handle, callable);
}
