import { NoAnswer } from '@/domain/faults';
import { PACKED_LENGTH } from '@/domain/packing';

/**
 * Gives `post(url, { type, body, signal, enough })`, which resolves to `{ status, text }`. It reads no more of a
 * good reply than `enough` characters. Firebase's SDKs are not used here, since they cannot abort a request.
 */
export function createPost({ meter, auth }) {
  async function readText(response, heard, enough) {
    const packedLength = Number(response.headers.get(PACKED_LENGTH));
    const [reader, decoder] = [response.body.getReader(), new TextDecoder()];
    let text = '';
    heard(packedLength);
    while (!response.ok || text.length < enough) {
      const { done, value } = await reader.read();
      if (done) return text;
      heard(packedLength ? 0 : value.length);
      text += decoder.decode(value, { stream: true });
    }
    reader.cancel().catch(() => {});
    return text;
  }

  return (url, { type, body, signal, enough = Infinity }) =>
    meter.carry({ bytes: body.length, signal }, async (request) => {
      const token = await auth.token();
      const headers = { 'Content-Type': type, ...(token && { Authorization: `Bearer ${token}` }) };
      const response = await fetch(url, { method: 'POST', headers, body, signal: request.signal });
      if (response.status === 401) auth.doubtToken();
      return { status: response.status, text: await readText(response, request.heard, enough) };
    });
}

/** What is not JSON came from something in the way, such as a marina's login page. */
export function parseReply(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch (cause) {
    throw new NoAnswer({ cause });
  }
}
