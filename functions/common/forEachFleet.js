import pMap from 'p-map';
import { db } from './admin.js';

const AT_ONCE = 10;

/** Runs `job(orgId)` for every organisation. One that fails holds up no other, and is reported at the end. */
export async function forEachFleet(job) {
  const { docs } = await db.collection('organisations').select().get();
  const faults = [];
  await pMap(docs, ({ id }) => job(id).catch((fault) => faults.push(fault)), { concurrency: AT_ONCE });
  if (faults.length)
    throw new AggregateError(faults, `${faults.length} fleets failed, the first with ${faults[0]}`);
}
