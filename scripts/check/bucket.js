import { randomBytes, randomUUID } from 'node:crypto';
import { contentTypeOf, filePath } from '../../domain/files.js';
import { meaning, request, wrongIf } from './requests.js';

const SETTINGS = 'Check BUCKET_URL, BUCKET_REGION, and the key with its rights and secret.';
const SIZE = 2_000;
const HALF = SIZE / 2;

/** Runs `work` with a new file's `path`, the address that takes it, and `addressToGet()`. Then removes the file. */
async function withFile(fleet, work) {
  const id = randomUUID();
  const path = filePath('documents', id, randomUUID(), 'pdf');
  const call = (name, data) =>
    fleet.call(name, data).catch(meaning(`The function ${name} could not use the bucket. ${SETTINGS}`));
  async function addressToGet() {
    await fleet.store(['documents', { id, vesselId: fleet.vessel.id, visibility: 'all', filePath: path }]);
    return (await call('signDownload', { path })).url;
  }
  const { results } = await call('signUploads', { files: [{ path, size: SIZE }] });
  const remove = () => fleet.remove('documents', id).then(() => call('removeFile', { path }));
  // If both fail, it is the first failure that says why.
  await work({ path, call, addressToPut: results[0].url, addressToGet }).then(remove, (error) =>
    remove().finally(() => Promise.reject(error)),
  );
}

async function askBucket(what, url, init) {
  const response = await request(url, init).catch(meaning(`Devices cannot reach the bucket. ${SETTINGS}`));
  const body = Buffer.from(await response.arrayBuffer());
  const [, code = response.status] = /<Code>(\w+)</.exec(body) ?? [];
  wrongIf(!response.ok && `The bucket answered ${code} to ${what}. ${SETTINGS}`);
  return body;
}

export async function checkBucket({ fleet }) {
  const bytes = randomBytes(SIZE);
  await withFile(fleet, ({ path, addressToPut }) =>
    askBucket('an upload', addressToPut, {
      method: 'PUT',
      headers: { 'content-type': contentTypeOf(path) },
      body: bytes,
    }),
  );
  await withFile(fleet, async ({ path, call, addressToGet }) => {
    for (const from of [0, HALF])
      await call('uploadPiece', {
        path,
        size: SIZE,
        from,
        base64: bytes.toString('base64', from, from + HALF),
      });
    const rest = await askBucket('a download', await addressToGet(), {
      headers: { range: `bytes=${HALF}-` },
    });
    wrongIf(
      !rest.equals(bytes.subarray(HALF)) && 'Downloads cannot resume. Use a bucket that honours Range.',
    );
  });
  return 'A file goes up whole and in pieces, resumes on its way down, and can be removed.';
}

async function allowsBrowser(origin, url, method, header) {
  const { ok, headers } = await request(url, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': method, 'access-control-request-headers': header },
  });
  const allows = (what, wanted) =>
    (headers.get(`access-control-allow-${what}`) ?? '')
      .toLowerCase()
      .split(/\s*,\s*/)
      .some((allowed) => ['*', wanted.toLowerCase()].includes(allowed));
  return ok && allows('origin', origin) && allows('methods', method) && allows('headers', header);
}

export async function checkCors({ fleet, appUrl }) {
  const { origin } = new URL(appUrl);
  await withFile(fleet, async ({ addressToPut, addressToGet }) => {
    for (const [url, method, header] of [
      [addressToPut, 'PUT', 'content-type'],
      [await addressToGet(), 'GET', 'range'],
    ])
      wrongIf(
        !(await allowsBrowser(origin, url, method, header)) &&
          `The bucket does not let ${origin} make a ${method} with a ${header} header. Give it the CORS rule in docs/release.md.`,
      );
  });
  return `A browser at ${origin} may use the bucket.`;
}
