// How calls are packed to save airtime. The server also takes the callable protocol's plain JSON.
//
// A packed request is the length of its head in four bytes; the head, which is that JSON deflated; and then
// any bytes of a file. A reply is compressed in the usual way for HTTP.

export const PACKED_TYPE = 'application/octet-stream';
export const HEAD_START = 4;

/** The header that gives a reply's compressed length, since a phone hides Content-Length once it has unpacked it. */
export const PACKED_LENGTH = 'Packed-Length';
