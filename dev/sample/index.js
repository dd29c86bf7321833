import { readFileSync } from 'node:fs';
import { HOUR, utcDate } from '../../domain/dates.js';
import { TABLES } from '../../domain/tables/index.js';
import { putAccount, putFile, putRecords, recordsOf } from '../backend/data.js';
import { addCrewRecords } from './crew.js';
import { addFinance } from './finance.js';
import { addFleet } from './fleet.js';
import { addPeople } from './people.js';
import { createRandom } from './random.js';
import { addVesselRecords } from './vessel.js';

export const SAMPLE_LOGINS = JSON.parse(readFileSync(new URL('../accounts.json', import.meta.url), 'utf8'));

const USUAL_SIZE = { vessels: 4, crewPerVessel: 5, expenses: 1300, accountMonths: 2 };

/**
 * Makes a fleet in memory, dated back from `now`. Each area adds to it in turn with `add(table, fields)`,
 * which gives the record with its id, and `addFile(path, bytes)`.
 */
export function buildSampleFleet({ seed = 1, size, now = Date.now() } = {}) {
  const random = createRandom(seed);
  const records = Object.fromEntries(Object.keys(TABLES).map((table) => [table, []]));
  const files = new Map();
  const sample = {
    ...SAMPLE_LOGINS,
    size: { ...USUAL_SIZE, ...size },
    now,
    today: utcDate(now),
    random,
    records,
    files,
    add(table, fields) {
      const id = fields.id ?? TABLES[table].idOf?.(fields) ?? random.id();
      const record = { updatedAt: now - HOUR, ...fields, id };
      records[table].push(record);
      return record;
    },
    addFile: (path, bytes) => files.set(path, bytes),
  };
  for (const addArea of [addFleet, addPeople, addFinance, addVesselRecords, addCrewRecords]) addArea(sample);
  return sample;
}

export const hasSampleFleet = async () =>
  Boolean(await recordsOf(SAMPLE_LOGINS.orgId).get('organisations', SAMPLE_LOGINS.orgId));

/** Puts what `buildSampleFleet` made into the local back end, and gives it. */
export async function storeFleet(sample) {
  const { orgId, now, accounts, files, records } = sample;
  // In the past, or every device would take the whole fleet for a change of the last few minutes.
  const synced = (record) => ({ ...record, syncedAt: new Date(Math.min(record.updatedAt, now - HOUR)) });

  for (const { username, password } of accounts) {
    const user = records.users.find((each) => each.username === username);
    if (user) await putAccount(user, password);
  }
  for (const [path, bytes] of files) await putFile(orgId, path, await bytes);
  // The organisation goes last, as the sign that the rest is there.
  const { organisations, ...rest } = records;
  for (const [table, list] of Object.entries({ ...rest, organisations }))
    await putRecords(orgId, table, list.map(synced));
  return sample;
}

export const loadSampleFleet = (options) => storeFleet(buildSampleFleet(options));
