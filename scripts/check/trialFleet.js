import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { utcDate } from '../../domain/dates.js';
import { tablePath } from '../../domain/tables/index.js';
import { signInAddress } from '../../domain/usernames.js';
import { askJson, meaning } from './requests.js';

const NO_ACCESS =
  'You have no access to this project’s Firestore. Run "gcloud auth application-default login" as its owner.';
const NO_SIGN_IN =
  'Authentication would not make a trial account. Check the API key, and that Email/Password is turned on.';

/**
 * A new fleet with one vessel and a signed-in manager. `call` acts as that manager's device would.
 * `store`, `remove` and `idsIn` go past the rules, with the operator's own credentials.
 */
export async function openTrialFleet({ projectId, apiKey, authUrl, functionsUrl, operatorToken }) {
  await operatorToken().catch(meaning(NO_ACCESS));
  const [orgId, vesselId, today] = [`check-${randomUUID()}`, 'vessel', utcDate(Date.now())];
  const askAuth = (action, body) => askJson(`${authUrl}/v1/accounts:${action}?key=${apiKey}`, { body });
  const account = {
    email: signInAddress('check', orgId),
    password: `A${randomUUID()}`,
    returnSecureToken: true,
  };
  const { idToken, localId: id } = await askAuth('signUp', account).catch(meaning(NO_SIGN_IN));
  const app = initializeApp({ projectId }, orgId);
  const db = getFirestore(app);
  const collection = (table) => db.collection(tablePath(orgId, table));
  const exportJob = db.collection('exports').doc(orgId);
  const leave = () => Promise.all([askAuth('delete', { idToken }), deleteApp(app)]);

  /** Stores whole records, each given as `[table, record]`, in one commit. */
  function store(...records) {
    const batch = db.batch();
    for (const [table, { id: recordId, ...fields }] of records)
      batch.set(collection(table).doc(recordId), { ...fields, syncedAt: FieldValue.serverTimestamp() });
    return batch.commit();
  }

  const access = { orgId, authUid: id, role: 'manager', active: true, vesselIds: [vesselId] };
  const manager = { id, username: 'check', displayName: 'The project check', ...access };
  const vessel = { id: vesselId, name: 'Trial vessel', type: 'motor_yacht', status: 'in_port' };
  await store(
    ['organisations', { id: orgId, name: 'a trial fleet', fleetCode: 'none', baseCurrency: 'EUR' }],
    ['vessels', vessel],
    ['users', manager],
  ).catch((error) => leave().then(() => meaning(NO_ACCESS)(error)));

  return {
    orgId,
    manager,
    vessel,
    idToken,
    expense: {
      vesselId,
      kind: 'expense',
      categoryId: 'fuel',
      cents: 100,
      currency: 'EUR',
      date: today,
      createdBy: id,
    },
    store,
    exportJob,
    remove: (table, recordId) => collection(table).doc(recordId).delete(),
    idsIn: async (table) => (await collection(table).select().get()).docs.map((found) => found.id),
    call: async (name, data, headers) =>
      (await askJson(`${functionsUrl}/${name}`, { body: { data }, token: idToken, headers })).result,
    async close() {
      const people = await collection('users').where('orgId', '==', orgId).get();
      await Promise.all([exportJob, ...people.docs.map(({ ref }) => ref)].map((ref) => ref.delete()));
      await db.recursiveDelete(collection('organisations').doc(orgId));
      await leave();
    },
  };
}
