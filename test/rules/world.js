import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { LOOPBACK, PORTS } from '../../dev/addresses.js';
import { tablePath } from '../../domain/tables/index.js';

export const RULES = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');

const SIGNED_IN = 1_700_000_000;

const tokenOf = (caller) => ({
  auth_time: SIGNED_IN,
  firebase: { sign_in_provider: caller === 'otherProvider' ? 'microsoft.com' : 'password' },
});

const person = (id, role, vesselIds, more) => ({
  id,
  orgId: 'fleet',
  authUid: id,
  username: id.toLowerCase(),
  displayName: id,
  role,
  vesselIds,
  crewCanLogExpenses: true,
  active: true,
  signInsFrom: SIGNED_IN,
  ...more,
});

/** Each caller's User. `stranger` has an Auth account and nothing else. */
export const CALLERS = {
  manager: person('manager', 'manager', []),
  captain: person('captain', 'captain', ['halcyon']),
  otherCaptain: person('otherCaptain', 'captain', ['seaLark']),
  crew: person('crew', 'crew', ['halcyon'], {
    heldAccounts: { float: 'halcyon' },
    heldUntil: { float: '2099-12-31', purse: '2026-01-05' },
  }),
  otherCrew: person('otherCrew', 'crew', ['halcyon']),
  bookkeeper: person('bookkeeper', 'crew', ['halcyon'], { keepsBooks: true }),
  safetyOfficer: person('safetyOfficer', 'crew', ['halcyon'], { keepsSafety: true }),
  accountant: person('accountant', 'manager', [], { viewOnly: true }),
  yachtOwner: person('yachtOwner', 'captain', ['halcyon'], { viewOnly: true }),
  // Both are captains, so that whatever their listing gave them would show.
  joiner: person('joiner', 'captain', [], { alsoListedOn: ['halcyon'] }),
  leaver: person('leaver', 'captain', [], {
    alsoListedOn: ['halcyon'],
    formerVessels: { halcyon: { from: '2026-01-01', to: '2026-01-10', until: 2 ** 50 } },
  }),
  endedSession: person('endedSession', 'manager', [], { signInsFrom: SIGNED_IN + 1 }),
  temporaryPassword: person('temporaryPassword', 'manager', [], { mustChangePassword: true }),
  otherProvider: person('otherProvider', 'manager', []),
  deactivated: person('deactivated', 'manager', ['halcyon'], { active: false }),
  outsider: person('outsider', 'manager', ['halcyon'], { orgId: 'rival' }),
  stranger: undefined,
  signedOut: undefined,
};

const pathOf = (table) => tablePath('fleet', table);

export const fileOf = (table, id) => `${table}/${id}/00000000-0000-4000-8000-000000000000.jpg`;

export const stamped = (fields) => ({ updatedAt: Date.now(), syncedAt: serverTimestamp(), ...fields });

export const allows = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** The real rules on a project of the test file's own, where no function is triggered. */
export async function openWorld() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 8)}`,
    firestore: { host: LOOPBACK, port: PORTS.firestore, rules: RULES },
  });
  afterAll(() => environment.cleanup());

  const databases = { signedOut: environment.unauthenticatedContext().firestore() };
  const database = (caller) =>
    (databases[caller] ??= environment.authenticatedContext(caller, tokenOf(caller)).firestore());
  // The library closes such a connection when its callback ends, and opening one for each write is slow.
  const unruled = await new Promise((provide) => {
    environment.withSecurityRulesDisabled((context) => new Promise(() => provide(context.firestore())));
  });

  const world = {
    database,
    as: (caller, table, path = pathOf(table)) => database(caller).collection(path),
    put: (table, { id, ...fields }, path = pathOf(table)) => unruled.collection(path).doc(id).set(fields),
    remove: (table, id, path = pathOf(table)) => unruled.collection(path).doc(id).delete(),
  };
  for (const user of Object.values(CALLERS).filter(Boolean)) await world.put('users', user);
  return world;
}
