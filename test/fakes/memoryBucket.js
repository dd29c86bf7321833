import { ServerFault } from '../../domain/faults.js';

// A file in memory is `{ size }`, with `text` if it matters how it starts.

export const fileOf = (text) => ({ size: text.length, text });

export function bytesOf({ size, text = '' }, count = size) {
  const bytes = Buffer.alloc(Math.min(size, count));
  bytes.write(text);
  return new Uint8Array(bytes);
}

/** As much of a Response as a download reads. Its body comes in `pieces`, each after `pause` milliseconds. */
export function responseOf({ status = 200, type = null, pieces = 1, pause, ...file }, signal) {
  let left = bytesOf({ size: 0, ...file });
  const step = Math.ceil(left.length / pieces);
  async function read() {
    if (!left.length) return { done: true };
    if (pause) await new Promise((resolve) => setTimeout(resolve, pause));
    if (signal?.aborted) throw new Error('Aborted');
    const value = left.subarray(0, step);
    left = left.subarray(step);
    return { value };
  }
  return { status, headers: { get: () => type }, body: { getReader: () => ({ read }) } };
}

/** What MediaStore needs to reach the server's bucket. `device.bucketReply`, if set, answers in the bucket's place. */
export const reachBucket = ({ bucket }, device, call) => ({
  async call(name, data) {
    const reply = await call(name, data);
    return name === 'signDownload' ? { ...reply, size: bucket.get(data.path)?.size } : reply;
  },
  getFile: async (url, signal) =>
    responseOf(
      await device.link.carry('download', [url], (path) => device.bucketReply ?? bucket.get(path)),
      signal,
    ),
  putFile: (url, body) =>
    device.link
      .carry('upload', [url, body], (path, file) =>
        device.bucketReply
          ? { status: 200, body: device.bucketReply.text }
          : bucket.set(path, file) && { status: 200, body: '' },
      )
      .catch((error) => (error instanceof ServerFault ? { status: 503 } : Promise.reject(error))),
});
