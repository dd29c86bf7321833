import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { scopesFor } from '../../domain/policy.js';
import { PERMISSIONS, ROLES } from '../../domain/roles.js';
import { TABLES } from '../../domain/tables/index.js';

const indexField = ([fieldPath, test]) =>
  test === 'array-contains' ? { fieldPath, arrayConfig: 'CONTAINS' } : { fieldPath, order: 'ASCENDING' };

/** The composite indexes that devices need: each scope's filters, then a range on `syncedAt` or `date`. */
function neededIndexes() {
  const indexes = Object.keys(ROLES)
    .flatMap((role) => Object.keys(PERMISSIONS).map((permission) => ({ role, [permission]: true })))
    .flatMap((user) =>
      scopesFor({
        ...user,
        id: 'me',
        orgId: 'fleet',
        active: true,
        vesselIds: ['vessel'],
        heldAccounts: { float: 'vessel' },
      }),
    )
    .filter(({ where }) => where?.length)
    .flatMap(({ table, where }) =>
      ['syncedAt', ...(TABLES[table].monthsKept ? ['date'] : [])].map((range) => ({
        collectionGroup: table,
        queryScope: 'COLLECTION',
        fields: [...where, [range]].map(indexField),
      })),
    );
  return [...new Map(indexes.map((index) => [JSON.stringify(index), index])).values()];
}

// The emulator does not check indexes. The server's own queries need none beyond these.
it('declares exactly the composite indexes that devices need', () => {
  const { indexes } = JSON.parse(
    readFileSync(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'),
  );
  expect(new Set(indexes)).toEqual(new Set(neededIndexes()));
});
