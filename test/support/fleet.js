import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { putAccount, putFile, putRecords, recordsOf, transact } from '../../dev/backend/data.js';
import { addDays, HOUR, utcDate } from '../../domain/dates.js';
import { filePath } from '../../domain/files.js';
import { valuesOf } from '../../domain/records.js';
import { TABLES } from '../../domain/tables/index.js';
import { USUAL_CATEGORIES } from '../../domain/usualCategories.js';

const VESSELS = { halcyon: 'Halcyon', seaLark: 'Sea Lark' };

const PEOPLE = {
  manager: { displayName: 'Maria Keel', role: 'manager' },
  captain: { displayName: 'Carl Helm', role: 'captain', vessel: 'halcyon', rank: 'Captain' },
  otherCaptain: { displayName: 'Olga Stern', role: 'captain', vessel: 'seaLark', rank: 'Captain' },
  crew: { displayName: 'Anna Bow', role: 'crew', vessel: 'halcyon', rank: 'Chef', crewCanLogExpenses: true },
  otherCrew: { displayName: 'Ben Cleat', role: 'crew', vessel: 'halcyon', rank: 'Deckhand' },
};

const WITH_PERMISSIONS = {
  bookkeeper: { displayName: 'Pia Ledger', vessel: 'halcyon', rank: 'Purser', keepsBooks: true },
  safetyOfficer: { displayName: 'Sam Davit', vessel: 'halcyon', rank: 'Chief officer', keepsSafety: true },
  accountant: { displayName: 'Ada Tally', role: 'manager', viewOnly: true },
  yachtOwner: {
    displayName: 'Otto Burgee',
    role: 'captain',
    vessel: 'halcyon',
    rank: 'Owner',
    viewOnly: true,
  },
};

export const PERMITTED = Object.keys(WITH_PERMISSIONS);

function fleetHandle(orgId, fleetCode) {
  const today = utcDate(Date.now());

  async function putAll(table, list) {
    const records = list.map((fields) => ({
      id: fields.id ?? TABLES[table].idOf?.(fields) ?? randomUUID(),
      updatedAt: Date.now() - HOUR,
      ...fields,
    }));
    await putRecords(
      orgId,
      table,
      records.map((record) => ({ syncedAt: FieldValue.serverTimestamp(), ...record })),
    );
    return records;
  }
  const put = async (table, fields) => (await putAll(table, [fields]))[0];

  /** Gives the User, with the `password` and `fleetCode` that sign them in and their `assignment`. */
  async function addPerson({ vessel, rank = 'Deckhand', ...fields }) {
    const [id, password] = [randomUUID(), randomUUID()];
    const access = {
      orgId,
      authUid: id,
      active: true,
      vesselIds: vessel ? [vessel.id] : [],
      formerVessels: {},
      alsoListedOn: [],
    };
    const user = await put('users', { id, role: 'crew', crewCanLogExpenses: false, ...access, ...fields });
    const post = { userId: id, personName: user.displayName, rank, startDate: addDays(today, -400) };
    const assignment = vessel && (await put('assignments', { ...post, vesselId: vessel.id }));
    await putAccount(user, password);
    return { ...user, password, fleetCode, assignment };
  }

  return {
    ...recordsOf(orgId),
    orgId,
    fleetCode,
    today,
    put,
    putAll,
    addPerson,
    change: (table, id, fields) => transact(orgId, async ({ write }) => write(table, id, fields)),
    async putFile(table, recordId, bytes, type = 'jpg') {
      const path = filePath(table, recordId, randomUUID(), type);
      await putFile(orgId, path, bytes);
      return path;
    },
  };
}

/**
 * A small organisation for one test: base EUR, the usual categories, and the VESSELS and PEOPLE above under
 * their keys (`empty` leaves only the manager; `also` adds those WITH_PERMISSIONS). Its methods read and write past the rules.
 */
export async function createFleet({ empty = false, also = [] } = {}) {
  const fleet = fleetHandle(randomUUID(), randomUUID().slice(0, 8).toUpperCase());
  const { orgId: id, fleetCode } = fleet;
  await fleet.put('organisations', {
    id,
    fleetCode,
    name: 'Test Fleet',
    baseCurrency: 'EUR',
    createdAt: Date.now(),
  });
  await fleet.putAll('categories', USUAL_CATEGORIES);
  for (const [key, name] of Object.entries(empty ? {} : VESSELS)) {
    fleet[key] = await fleet.put('vessels', { name, type: 'motor_yacht', status: 'in_port' });
  }
  await Promise.all(
    Object.entries({
      ...(empty ? { manager: PEOPLE.manager } : PEOPLE),
      ...valuesOf(WITH_PERMISSIONS, also),
    }).map(async ([key, person]) => {
      fleet[key] = await fleet.addPerson({
        ...person,
        username: key.toLowerCase(),
        vessel: fleet[person.vessel],
      });
    }),
  );

  /** The fields of today's 250.00 EUR of fuel for Halcyon, logged by her captain. */
  fleet.expense = (fields) => ({
    vesselId: fleet.halcyon.id,
    kind: 'expense',
    categoryId: 'fuel',
    cents: 25_000,
    currency: 'EUR',
    date: fleet.today,
    createdBy: fleet.captain.id,
    ...fields,
  });
  return fleet;
}
