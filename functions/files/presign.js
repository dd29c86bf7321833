import { AwsV4Signer } from 'aws4fetch';

const URL_SECONDS = 15 * 60;
const signingKeys = new Map();

/** A short-lived URL for one request to an S3-protocol bucket, which must carry exactly these `headers`. */
export async function presign({ url: bucketUrl, ...credentials }, { method, key, headers, query }) {
  const signer = new AwsV4Signer({
    ...credentials,
    service: 's3',
    method,
    url: `${bucketUrl.replace(/\/+$/, '')}/${key}?${new URLSearchParams({ ...query, 'X-Amz-Expires': URL_SECONDS })}`,
    headers,
    signQuery: true,
    // Otherwise the content type and length are left out of the signature.
    allHeaders: true,
    cache: signingKeys,
  });
  return (await signer.sign()).url.toString();
}
