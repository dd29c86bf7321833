import { db } from './admin.js';

const AT_ONCE = 10;

/** Runs `job(orgId)` for every organisation. One that fails holds up no other, and is reported at the end. */
export async function forEachFleet(job) {
  const waiting = [...(await db.collection('organisations').select().get()).docs];
  const faults = [];
  while (waiting.length) {
    await Promise.all(
      waiting.splice(0, AT_ONCE).map(({ id }) => job(id).catch((fault) => faults.push(fault))),
    );
  }
  if (faults.length)
    throw new AggregateError(faults, `${faults.length} fleets failed, the first with ${faults[0]}`);
}
