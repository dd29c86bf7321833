import { deflateSync, strToU8 } from 'fflate';
import { NoAnswer, NotSignedIn, ServerFault } from '@/domain/faults';
import { HEAD_START, PACKED_TYPE } from '@/domain/packing';
import { forbidden, Refusal } from '@/domain/refusal';
import { parseReply } from './post';

const FAULTS = ['INTERNAL', 'UNAVAILABLE', 'UNKNOWN', 'DEADLINE_EXCEEDED', 'ABORTED'];

function pack(data = {}, file = []) {
  const head = deflateSync(strToU8(JSON.stringify({ data })));
  const packed = new Uint8Array(HEAD_START + head.length + file.length);
  new DataView(packed.buffer).setUint32(0, head.length);
  packed.set(head, HEAD_START);
  packed.set(file, HEAD_START + head.length);
  return packed;
}

function errorFor(cause) {
  const { status, message } = cause ?? {};
  if (!status || !message) return new NoAnswer({ cause });
  if (status === 'UNAUTHENTICATED') return new NotSignedIn({ cause });
  if (FAULTS.includes(status)) return new ServerFault({ cause });
  return new Refusal(status === 'PERMISSION_DENIED' ? forbidden(message) : message);
}

/** Gives `call(name, data, { signal, file })` for the callable functions at this address. `file` is bytes. */
export const createCall =
  (post, address) =>
  async (name, data, { signal, file } = {}) => {
    const { text } = await post(`${address}/${name}`, { type: PACKED_TYPE, body: pack(data, file), signal });
    const { result, error } = parseReply(text);
    if (!result) throw errorFor(error);
    return result;
  };
