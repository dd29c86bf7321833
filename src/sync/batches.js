import { isCreation, isFailed, referencesOf, subjectOf, waitsForFile } from '@/src/offline/change';

export const MAX_WRITES = 500;
const MAX_COMMANDS = 100;

const pointsAtAny = (change, subjects) =>
  referencesOf(change).some(({ table, id }) => subjects.has(`${table}/${id}`));

/**
 * The changes that are stuck, with those that depend on them. All others may pass.
 * A change depends on the making of its record and of those it points at, and on earlier changes to its record
 * or to the one that it replaces.
 * An edit that has failed holds nothing back, since what follows may be its remedy.
 */
function heldBack(changes, isStuck) {
  const unmade = new Set(changes.filter(isCreation).map(subjectOf));
  const blocked = new Set();
  return new Set(
    changes.filter((change) => {
      const subject = subjectOf(change);
      const [{ table, fields }] = change.writes;
      const follows = blocked.has(subject) || blocked.has(`${table}/${fields.replaces}`);
      const held = isStuck(change) || follows || pointsAtAny(change, unmade);
      if (!held) unmade.delete(subject);
      else if (isCreation(change) || !isFailed(change)) blocked.add(subject);
      return held;
    }),
  );
}

export const heldByFailure = (changes) => (changes.some(isFailed) ? heldBack(changes, isFailed) : new Set());

/** The next neighbours that can share one commit or one call. An urgent change goes ahead of the rest. */
export function nextBatch(changes, limit, { urgentOnly = false } = {}) {
  const held = heldBack(changes, (change) => isFailed(change) || waitsForFile(change));
  const ready = changes.filter((change) => !held.has(change));
  const urgent = ready.filter((change) => change.urgent);
  const line = urgent.length || urgentOnly ? urgent : ready;
  const asCommands = Boolean(line[0]?.command);
  const [written, made] = [new Set(), new Set()];
  const batch = [];
  for (const change of line.slice(0, Math.min(limit, asCommands ? MAX_COMMANDS : MAX_WRITES))) {
    const subject = subjectOf(change);
    // A change waits to hear what became of one that it depends on.
    if (Boolean(change.command) !== asCommands || written.has(subject) || pointsAtAny(change, made)) break;
    written.add(subject);
    if (isCreation(change)) made.add(subject);
    batch.push(change);
  }
  return batch;
}
