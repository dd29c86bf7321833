import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { documentsOf, toFields } from '../../domain/firestoreJson.js';
import { scopesFor } from '../../domain/policy.js';
import { PERMISSIONS, ROLES } from '../../domain/roles.js';
import { tablePath, TABLES } from '../../domain/tables/index.js';
import { readPage } from '../../functions/sync/page.js';
import { queryAsCaller } from '../../functions/sync/queryAsCaller.js';
import { askJson, meaning, wrongIf } from './requests.js';

const DEPLOY = 'Run "firebase deploy --only firestore".';

const KINDS_OF_USER = Object.keys(ROLES).flatMap((role) => [
  { role },
  ...Object.entries(PERMISSIONS)
    .filter(([, { roles }]) => roles.includes(role))
    .map(([permission]) => ({ role, [permission]: true })),
]);

const readsOf = (user) =>
  scopesFor(user).flatMap((scope) => [
    { ...scope, since: Date.now() },
    ...(TABLES[scope.table].monthsKept ? [{ ...scope, from: '2000-01-01' }] : []),
  ]);

/** Makes every query of every kind of user, as `receive` does. Gives the tables that were `refused` and that `failed`. */
async function readEverything({ fleet, firestoreUrl, projectId }) {
  const [refused, failed, errors] = [new Set(), new Set(), []];
  for (const kind of KINDS_OF_USER) {
    const user = { ...fleet.manager, ...kind };
    await fleet.store(['users', user]);
    const query = queryAsCaller({ address: firestoreUrl, projectId }, { user, idToken: fleet.idToken });
    const [reads, onError] = [readsOf(user), (error) => errors.push(error)];
    // Each is a page of its own, since a page that takes long leaves reads out.
    const pages = reads.map((read) =>
      readPage({ reads: [read], bytes: 1 }, { query, now: Date.now(), onError }),
    );
    for (const [index, { results }] of (await Promise.all(pages)).entries()) {
      if (results[0].refused) refused.add(reads[index].table);
      if (results[0].failed) failed.add(reads[index].table);
    }
  }
  await fleet.store(['users', fleet.manager]);
  return { refused: [...refused].join(', '), failed: [...failed].join(', '), errors };
}

export async function checkRules(project) {
  const { fleet, firestoreUrl, projectId } = project;
  const root = documentsOf(projectId);
  const isAllowed = (path, options) =>
    askJson(`${firestoreUrl}/v1/${root}${path}`, options).then(
      () => true,
      (error) => error.status !== 403 && meaning('Firestore did not answer.')(error),
    );
  function mayCreate(table, fields) {
    const write = {
      update: {
        name: `${root}/${tablePath(fleet.orgId, table)}/${randomUUID()}`,
        fields: toFields({ ...fields, updatedAt: 1 }),
      },
      updateTransforms: [{ fieldPath: 'syncedAt', setToServerValue: 'REQUEST_TIME' }],
    };
    return isAllowed(':commit', { body: { writes: [write] }, token: fleet.idToken });
  }

  wrongIf(
    (await isAllowed(`/organisations/${fleet.orgId}`, {})) && `Anyone can read a fleet’s records. ${DEPLOY}`,
  );
  wrongIf(
    (await mayCreate('expenses', { ...fleet.expense, createdBy: 'someone-else' })) &&
      `A user can log an expense in someone else’s name. ${DEPLOY}`,
  );
  wrongIf(!(await mayCreate('expenses', fleet.expense)) && `A manager cannot log an expense. ${DEPLOY}`);
  const { refused } = await readEverything(project);
  wrongIf(refused && `Devices may not read ${refused}, so the rules are not this version’s. ${DEPLOY}`);
  return 'They refuse a stranger and a forged entry, and let each kind of user read their part.';
}

export async function checkIndexes(project) {
  const { refused, failed, errors } = await readEverything(project);
  if (failed)
    meaning(`Devices cannot receive ${failed}. ${DEPLOY} Then wait until every index is built.`)(errors[0]);
  wrongIf(refused && `Those of ${refused} could not be tried, since the rules refuse the query.`);
  return 'Firestore answers every query that a device makes.';
}

export async function checkExpiry({ firestoreUrl, projectId, operatorToken }) {
  const { fieldOverrides } = JSON.parse(
    await readFile(new URL('../../firestore.indexes.json', import.meta.url)),
  );
  const groups = `${firestoreUrl}/v1/projects/${projectId}/databases/(default)/collectionGroups`;
  const [token, lacking] = [await operatorToken(), []];
  for (const { collectionGroup, fieldPath } of fieldOverrides.filter(({ ttl }) => ttl)) {
    const { ttlConfig } = await askJson(`${groups}/${collectionGroup}/fields/${fieldPath}`, { token }).catch(
      meaning('The expiry policies could not be read.'),
    );
    if (!['ACTIVE', 'CREATING'].includes(ttlConfig?.state)) lacking.push(collectionGroup);
  }
  wrongIf(lacking.length && `Old ${lacking.join(', ')} are never cleared. ${DEPLOY}`);
  return 'Old codes and counters are cleared.';
}
