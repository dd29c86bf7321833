import { serverTimestamp } from 'firebase/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { runCommand } from '../../domain/commands/index.js';
import { canRead, scopesFor, writeRefusal } from '../../domain/policy.js';
import { Refusal } from '../../domain/refusal.js';
import { inScope } from '../../domain/tables/access.js';
import { TABLES } from '../../domain/tables/index.js';
import { EXPECTED } from './expected.js';
import { allows, CALLERS, openWorld, RULES, stamped } from './world.js';

const world = await openWorld();
const narrow = (query, where) => where.reduce((narrowed, filter) => narrowed.where(...filter), query);

async function whoMay(attempt) {
  const allowed = [];
  for (const caller of Object.keys(CALLERS)) if (await attempt(caller)) allowed.push(caller);
  return allowed;
}

// The policy is only ever asked about a member's own organisation, and once their session has been accepted.
const TURNED_AWAY = ['endedSession', 'temporaryPassword', 'otherProvider'];
const whomPolicyLets = (attempt) =>
  whoMay(
    (caller) =>
      CALLERS[caller]?.orgId === 'fleet' && !TURNED_AWAY.includes(caller) && attempt(CALLERS[caller]),
  );

it('has a row for every table, and for every collection in the rules', () => {
  const inRules = [...RULES.matchAll(/match \/(?!databases)(\w+)\//g)].map(([, name]) => name);
  const withRow = EXPECTED.map(({ table }) => table);
  expect([...Object.keys(TABLES), ...inRules].filter((table) => !withRow.includes(table))).toEqual([]);
});

describe.each(EXPECTED.map((row) => [row.name ?? row.table, row]))('%s', (_, row) => {
  const { table, path, record, edit = { at: 2 }, where = [], byCommand = {} } = row;
  const { id, ...fields } = record;
  const declared = TABLES[table];
  const collection = (caller) => world.as(caller, table, path);
  const stamp = declared ? stamped : (values) => ({ ...values, syncedAt: serverTimestamp() });
  const changes = { create: fields, update: edit, delete: { deletedAt: Date.now() } };

  beforeEach(() => world.put(table, record, path));

  it('get', async () => {
    expect(await whoMay((caller) => allows(collection(caller).doc(id).get()))).toEqual(row.get ?? []);
    if (declared) expect(await whomPolicyLets((user) => canRead(user, table, record))).toEqual(row.get);
  });

  it('list', async () => {
    expect(await whoMay((caller) => allows(narrow(collection(caller), where).get()))).toEqual(row.list ?? []);
    expect(await whoMay((caller) => allows(collection(caller).get()))).toEqual(row.listAll ?? []);
  });

  it.each(Object.keys(changes))('%s', async (operation) => {
    const before = operation === 'create' ? undefined : record;
    const reset = () => (before ? world.put(table, record, path) : world.remove(table, id, path));
    await reset();
    const byRules = await whoMay(async (caller) => {
      const allowed = await allows(
        collection(caller).doc(id)[before ? 'update' : 'set'](stamp(changes[operation])),
      );
      if (allowed) await reset();
      return allowed;
    });
    expect(byRules, 'rules').toEqual(row[operation] ?? []);

    const now = Date.now();
    const after = { ...before, ...changes[operation], id };
    if (declared?.owner) {
      const byPolicy = await whomPolicyLets((user) => !writeRefusal({ user, table, before, after, now }));
      expect(byPolicy, 'policy').toEqual(row[operation] ?? []);
    }

    const stored = { users: Object.values(CALLERS).filter(Boolean), vessels: [{ id: 'halcyon' }] };
    const list = async (name, filters) =>
      (stored[name] ?? []).filter((each) => inScope(each, { where: filters }));
    const get = async (name, key) =>
      name === table && key === id ? before : stored[name]?.find((each) => each.id === key);
    const { vesselIds: _addedByServer, ...entered } = changes[operation];
    const command = { name: 'save', input: { table, id, fields: entered }, stamp: now };
    const byServer = await whomPolicyLets((user) =>
      runCommand(command, { user, now, get, list }).catch(
        (error) => !(error instanceof Refusal) && Promise.reject(error),
      ),
    );
    expect(byServer, 'command').toEqual(byCommand[operation] ?? []);
  });

  it('is erased by nobody', async () => {
    expect(await whoMay((caller) => allows(collection(caller).doc(id).delete()))).toEqual([]);
  });
});

it.each([
  'manager',
  'captain',
  'crew',
  'bookkeeper',
  'safetyOfficer',
  'accountant',
  'yachtOwner',
  'leaver',
  'temporaryPassword',
  'deactivated',
])('answers every query that the device of %s makes', async (caller) => {
  for (const { table, id, where } of scopesFor(CALLERS[caller])) {
    const collection = world.as(caller, table);
    const target = id ? collection.doc(id) : narrow(collection, [...where, ['syncedAt', '>=', new Date(0)]]);
    expect(await allows(target.get()), `${table} ${id ?? JSON.stringify(where)}`).toBe(true);
  }
});

it.each([
  ['expenses', []],
  ['expenses', [['createdBy', '==', 'bookkeeper']]],
  ['expenses', [['kind', 'in', ['expense', 'wage']]]],
  ['expenses', [['kind', '!=', 'expense']]],
  ['expenses', [['kind', '>', 'refund']]],
  ['expenses', [['ownPocket', '==', true]]],
  ['expenses', [['kind', '==', 'expense']]],
  ['moneyAccounts', []],
  ['transfers', []],
  ['counts', []],
  ['closes', []],
  ['statementLines', []],
  ['comments', []],
  ['history', []],
  ['budgets', []],
])(
  'refuses someone who keeps the books the vessel’s %s where %j, which could hold a wage',
  async (table, where) => {
    const query = narrow(world.as('bookkeeper', table), [['vesselId', '==', 'halcyon'], ...where]);
    expect(await allows(query.get())).toBe(false);
  },
);
