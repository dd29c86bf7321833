import { NoAnswer, ServerFault } from '@/domain/faults';
import { documentsOf, fromDocument, toFields } from '@/domain/firestoreJson';
import { applyFields } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { tablePath } from '@/domain/tables';
import { parseReply } from './post';

const REFUSALS = [400, 403, 404];
const SYNCED_NOW = [{ fieldPath: 'syncedAt', setToServerValue: 'REQUEST_TIME' }];
// The rest of a commit's reply only says the time again for each write.
const ENOUGH_OF_A_COMMIT = 1000;

function errorFor({ status, text }) {
  const [{ error: cause } = {}] = [parseReply(text)].flat();
  if (!cause?.message || status === 401) return new NoAnswer({ cause });
  return REFUSALS.includes(status)
    ? new Refusal('The server did not accept this.')
    : new ServerFault({ cause });
}

const quoted = (fieldPath) => fieldPath.replace(/[^.]+/g, '`$&`');

/** An owner's writes, straight to Firestore's REST API. */
export function createCommits(post, { address, projectId }, { id: userId, orgId }) {
  const root = documentsOf(projectId);
  const nameOf = (table, id) => `${root}/${tablePath(orgId, table)}/${id}`;
  const noteId = (deviceId) => `${userId}_${deviceId}`;
  const ask = (method, request, options) =>
    post(`${address}/v1/${root}:${method}`, {
      type: 'application/json',
      body: JSON.stringify(request),
      ...options,
    });

  const toWrite = ({ table, id, fields, creates }) => ({
    update: { name: nameOf(table, id), fields: toFields(applyFields({}, fields)) },
    updateTransforms: SYNCED_NOW,
    ...(!creates && {
      updateMask: { fieldPaths: Object.keys(fields).map(quoted) },
      currentDocument: { exists: true },
    }),
  });

  return {
    async commit(writes, { deviceId, sequence, changeIds }, { signal } = {}) {
      const fields = { userId, sequence, changeIds: changeIds.join(' ') };
      const note = { table: 'devices', id: noteId(deviceId), fields, creates: true };
      const request = { writes: [...writes, note].map(toWrite) };
      const reply = await ask('commit', request, { signal, enough: ENOUGH_OF_A_COMMIT });
      if (reply.status !== 200 || !reply.text.includes('"writeResults"')) throw errorFor(reply);
    },

    async readLastCommit(deviceId, options) {
      const reply = await ask('batchGet', { documents: [nameOf('devices', noteId(deviceId))] }, options);
      const { found, missing } = parseReply(reply.text)[0] ?? {};
      if (missing) return undefined;
      if (!found) throw errorFor(reply);
      const { sequence, changeIds } = fromDocument(found);
      return { sequence, changeIds: changeIds.split(' ') };
    },
  };
}
