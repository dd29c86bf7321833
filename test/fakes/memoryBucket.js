import { ServerFault } from '../../domain/faults.js';

// A file in memory is `{ size }`, with `text` if it matters how it starts. The rest of it follows a pattern, so that
// a byte that ends up in the wrong place is noticed. A piece of a download also has the `from` at which it starts.

const PATTERN = Uint8Array.from({ length: 101 }, (_, index) => 128 + index);

export const fileOf = (text) => ({ size: text.length, text });

export function bytesOf({ size, text = '', from: start = 0 }, from = 0, to = size) {
  const shift = (start + from) % PATTERN.length;
  const pattern = Buffer.concat([PATTERN.subarray(shift), PATTERN.subarray(0, shift)]);
  const bytes = Buffer.alloc(Math.max(0, Math.min(size, to) - from), pattern);
  bytes.write(text.slice(from));
  return new Uint8Array(bytes);
}

/** The file that has these bytes. It throws if there is none. */
export function fileWith(bytes, from = 0) {
  const end = bytes.findIndex((byte) => byte >= PATTERN[0]);
  const text = Buffer.from(end < 0 ? bytes : bytes.subarray(0, end)).toString();
  const file = { size: bytes.length, ...(text && { text }), ...(from > 0 && { from }) };
  if (Buffer.compare(Buffer.from(bytesOf(file)), Buffer.from(bytes)))
    throw new Error('These bytes are garbled.');
  return file;
}

/** As much of a Response as MediaStore reads. Its body comes in `pieces`, each after `pause` milliseconds. */
function responseOf({ status = 200, type = null, pieces = 1, pause, ...file }, { from, signal, link }) {
  let left = bytesOf({ size: 0, ...file }, from);
  const headers = new Map(Object.entries({ 'content-type': type, 'content-length': left.length }));
  async function read() {
    if (!left.length) return { done: true };
    if (pause) await new Promise((resolve) => setTimeout(resolve, pause));
    const count = !signal.aborted && link.spend(Math.min(left.length, Math.ceil(file.size / pieces)));
    if (!count) throw new Error('The connection was lost.');
    const value = left.subarray(0, count);
    left = left.subarray(count);
    return { value };
  }
  return { status, headers, text: async () => file.text ?? '', body: { getReader: () => ({ read }) } };
}

/** Stands in for src/device/fetchFile.js. `device.bucketReply`, if set, answers in the bucket's place. */
export const reachBucket =
  ({ bucket }, device) =>
  async (url, { body, headers, signal }) => {
    const { link } = device;
    const from = Number(/\d+/.exec(headers.Range)?.[0] ?? 0);
    const [name, detail, serve] = body
      ? ['upload', fileWith(body), (path, file) => bucket.set(path, file) && {}]
      : ['download', from, (path) => bucket.get(path)];
    const reply = await link
      .carry(name, [url, detail], (...sent) => device.bucketReply ?? serve(...sent), { signal })
      .catch((error) => (error instanceof ServerFault ? { status: 503 } : Promise.reject(error)));
    return responseOf(reply, { from, signal, link });
  };
