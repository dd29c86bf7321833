import { createHash, createHmac } from 'node:crypto';

// AWS Signature Version 4 for presigned URLs. It shares no code with the signer, so that it checks it.

const hmac = (key, text) => createHmac('sha256', key).update(text).digest();

const encode = (text) =>
  encodeURIComponent(text).replace(/[!'()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);

function canonicalRequest(request, url) {
  const signedHeaders = url.searchParams.get('X-Amz-SignedHeaders') ?? '';
  const query = [...url.searchParams]
    .filter(([name]) => name !== 'X-Amz-Signature')
    .map((pair) => pair.map(encode).join('='))
    .sort();
  const headers = signedHeaders.split(';').map((name) => `${name}:${request.headers[name] ?? ''}\n`);
  return [
    request.method,
    url.pathname,
    query.join('&'),
    headers.join(''),
    signedHeaders,
    'UNSIGNED-PAYLOAD',
  ].join('\n');
}

/** S3's error code for a request that its URL does not authorise, or nothing. */
export function signatureFault(request, url, { accessKeyId, secretAccessKey }) {
  const param = (name) => url.searchParams.get(`X-Amz-${name}`) ?? '';
  const [keyId, ...scope] = param('Credential').split('/');
  if (keyId !== accessKeyId) return 'AccessDenied';

  const signedAt = Date.parse(param('Date').replace(/(....)(..)(..)T(..)(..)(..)Z/, '$1-$2-$3T$4:$5:$6Z'));
  if (!(Date.now() <= signedAt + Number(param('Expires')) * 1000)) return 'AccessDenied';

  const digest = createHash('sha256').update(canonicalRequest(request, url)).digest('hex');
  const key = scope.reduce(hmac, `AWS4${secretAccessKey}`);
  const expected = hmac(key, ['AWS4-HMAC-SHA256', param('Date'), scope.join('/'), digest].join('\n'));
  return expected.toString('hex') === param('Signature') ? undefined : 'SignatureDoesNotMatch';
}
