import { subjectOf } from './queue';
import { stampFor } from './stamps';

const DELAYS = [5_000, 30_000, 120_000];
const MAX_ATTEMPTS = 10;

export const delayAfter = (failures) => DELAYS[Math.min(failures, DELAYS.length) - 1];

/** Called only when the server answered: a dead link uses no attempt. */
export function afterServerFault({ attempts = 0 }) {
  const spent = attempts + 1 >= MAX_ATTEMPTS;
  const failure = { reason: `The server could not take this change after ${MAX_ATTEMPTS} tries.` };
  return { attempts: attempts + 1, ...(spent && { failure }) };
}

function withDependants(changes, id) {
  const first = changes.find((change) => change.id === id && change.failure);
  if (!first) return [];
  return changes.filter((change) => change.order >= first.order && subjectOf(change) === subjectOf(first));
}

/** Retrying an edit that lost is a new decision, made after seeing the other value, so it is stamped afresh. */
export function retrying(changes, id, now) {
  const chain = withDependants(changes, id);
  const theirs = chain[0]?.failure.theirs;
  const revive = (change) => ({ ...change, failure: undefined, attempts: 0 });
  if (!theirs) return { put: chain.slice(0, 1).map(revive) };
  const latest = Math.max(now, theirs.updatedAt);
  return {
    put: chain.map((change, index) => ({
      ...revive(change),
      sent: false,
      ...stampFor(now, latest + index),
    })),
  };
}

/** Later changes to a record that will now never exist go with it. */
export function discarding(changes, id) {
  const chain = withDependants(changes, id);
  return { drop: chain[0]?.writes[0].creates ? chain : chain.slice(0, 1) };
}
