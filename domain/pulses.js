import { ownVesselsById, wholeFleet } from './tables/access.js';
import { TABLES } from './tables/index.js';
import { EVERYONE } from './tables/pulses.js';

/** The tables that devices listen to. All others have pulses. */
export const LIVE_TABLES = ['alerts', 'presence', 'pulses'];

export const hasPulses = (table) => table in TABLES && !LIVE_TABLES.includes(table);

/** Between them, these must reach everyone who can read the record. */
function audiencesOf(table, record) {
  const { reads, owner } = TABLES[table];
  if (reads === ownVesselsById) return [record.id];
  const named = [record.vesselId, record.vesselIds, record.userId, record[owner]].flat().filter(Boolean);
  return named.length && reads !== wholeFleet && table !== 'users' ? named : [EVERYONE];
}

export const pulseOf = (table, audience) => ({ id: `${table}_${audience}`, table, audience });

/** The pulses to write for some records that have changed, each given as `[table, record]`. */
export function pulsesFor(changed) {
  const pulses = changed
    .filter(([table]) => hasPulses(table))
    .flatMap(([table, record]) => audiencesOf(table, record).map((audience) => pulseOf(table, audience)));
  return [...new Map(pulses.map((pulse) => [pulse.id, pulse])).values()];
}
