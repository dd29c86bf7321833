import { randomInt, randomUUID } from 'node:crypto';
import { buildSampleFleet, storeFleet } from '../../dev/sample/index.js';
import { MAX_CENTS } from '../../domain/money.js';
import { createFleet, PERMITTED } from '../support/fleet.js';

const LOGINS = {
  manager: 'marta',
  captain: 'james',
  crew: 'sofia',
  bookkeeper: 'priya',
  safetyOfficer: 'lena',
  accountant: 'oliver',
  yachtOwner: 'helen',
};
const TAIL = ' Wolfeschlegelsteinhausenbergerdorff y Borbón-Dos Sicilias';
const NAMES =
  `name department displayName personName byName supplier note title folder task text country visaType rank flag
  number familyName givenNames birthPlace`.split(/\s+/);

function lengthen({ records }) {
  for (const [table, list] of Object.entries(records)) {
    const fields = /certificates/i.test(table) ? [...NAMES, 'type'] : NAMES;
    for (const record of list)
      for (const field of fields) if (record[field]) record[field] = (record[field] + TAIL).slice(0, 60);
  }
  records.expenses.forEach(
    (entry, index) => index % 7 || Object.assign(entry, { cents: MAX_CENTS - 1, split: undefined }),
  );
}

const named = (list, username) => list.find((each) => each.username === username);

// Chance may not supply these.
function addEntriesToVisit({ records: { users, vessels }, add, today, now }) {
  const entry = { vesselId: vessels[0].id, categoryId: 'fuel', cents: 25_000, currency: 'EUR', date: today };
  const by = (role) => ({ ...entry, createdBy: named(users, LOGINS[role]).id });
  add('expenses', { ...by('manager'), kind: 'invoice', supplier: 'Leeward Fuels' });
  for (const kind of ['crew', 'bookkeeper'])
    add('expenses', { ...by(kind), kind: 'expense', note: 'Tender fuel' });
  add('expenses', { ...by('captain'), kind: 'expense', note: 'Tender fuel', deletedAt: now });
}

async function sampleFleet(alter) {
  const sample = buildSampleFleet({ seed: randomInt(2, 2 ** 30), size: { expenses: 600 } });
  const [orgId, fleetCode] = [randomUUID(), randomUUID().slice(0, 6).toUpperCase()];
  Object.assign(sample.records.organisations[0], { id: orgId, fleetCode });
  for (const user of sample.records.users) user.orgId = orgId;
  addEntriesToVisit(sample);
  alter?.(sample);
  await storeFleet({ ...sample, orgId });
  return Object.fromEntries(
    Object.entries(LOGINS).map(([role, username]) => [
      role,
      { ...named(sample.accounts, username), ...named(sample.records.users, username), fleetCode },
    ]),
  );
}

async function fleetWithNoVessel() {
  const fleet = await createFleet({ empty: true, also: PERMITTED });
  for (const role of ['captain', 'crew'])
    fleet[role] = await fleet.addPerson({ role, username: role, displayName: 'Nora Quay' });
  return fleet;
}

/** Each makes a fleet in that state, and gives a user of each kind. */
export const FLEETS = {
  full: sampleFleet,
  offline: sampleFleet,
  long: () => sampleFleet(lengthen),
  empty: () => createFleet({ also: PERMITTED }),
  unassigned: fleetWithNoVessel,
};
