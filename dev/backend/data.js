import './environment.js';
import { signInAddress } from '../../domain/usernames.js';
import { presign } from '../../functions/files/presign.js';
import { auth, db } from '../../functions/common/admin.js';
import { collectionOf, writePulses } from '../../functions/common/store.js';
import { addressOf } from '../addresses.js';
import { BUCKET } from '../standins/bucket.js';

// Writes to the local back end from outside the app, past the rules.

export { privateDoc } from '../../functions/common/admin.js';
export { recordsOf, transact } from '../../functions/common/store.js';

const PER_COMMIT = 500;

/** Stores whole records as they are given, `syncedAt` included, with their pulses. */
export async function putRecords(orgId, table, records) {
  for (let start = 0; start < records.length; start += PER_COMMIT) {
    const batch = db.batch();
    const some = records.slice(start, start + PER_COMMIT);
    for (const { id, ...fields } of some) {
      const given = Object.entries(fields).filter(([, value]) => value !== undefined);
      batch.set(collectionOf(orgId, table).doc(id), Object.fromEntries(given));
    }
    writePulses(
      batch,
      orgId,
      some.map((record) => [table, record]),
    );
    await batch.commit();
  }
}

export async function putAccount({ id, orgId, username }, password) {
  await auth.deleteUsers([id]);
  await auth.createUser({ uid: id, email: signInAddress(username, orgId), password });
}

const fileUrl = (orgId, path, method) =>
  presign({ ...BUCKET, url: `${addressOf('bucket')}/${BUCKET.name}` }, { method, key: `${orgId}/${path}` });

export const hasFile = async (orgId, path) => (await fetch(await fileUrl(orgId, path, 'GET'))).ok;

export async function putFile(orgId, path, bytes, storedAt = Date.now()) {
  const response = await fetch(await fileUrl(orgId, path, 'PUT'), {
    method: 'PUT',
    headers: { 'last-modified': new Date(storedAt).toUTCString() },
    body: bytes,
  });
  if (!response.ok) throw new Error(`The bucket answered ${response.status} for ${path}.`);
}
