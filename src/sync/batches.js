import { waitsToBeAsked } from '@/src/offline/airtime';
import { isCreation, isFailed, referencesOf, subjectOf, waitsForFile } from '@/src/offline/change';
import { STRETCH } from './pace';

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

export const heldBy = (changes, isStuck) => (changes.some(isStuck) ? heldBack(changes, isStuck) : new Set());
export const heldByFailure = (changes) => heldBy(changes, isFailed);

/** The changes that will go without the user's help. */
export function movingChanges({ queue, locals }) {
  const held = heldBy(queue.changes(), (change) => isFailed(change) || waitsToBeAsked(locals, change));
  return queue.changes().filter((change) => !held.has(change));
}

/** A critical alert, for which everything else gives way unless the server keeps erring on it. */
export const isPressing = (change) => Boolean(change.urgent) && !isFailed(change) && !change.attempts;

/** About how many bytes a change takes to send. Commands are packed, and Firestore's form of a write is wordy. */
export const weightOf = ({ command, writes }) =>
  command ? JSON.stringify(command).length / 2 : JSON.stringify(writes).length * 2;

const recordsOf = ({ writes }) => writes.map(({ table, id }) => `${table}/${id}`);

/** Of changes in order, those that can share the first one's commit or call. They pass what they do not depend on. */
function* companionsIn(line) {
  const asCommands = Boolean(line[0]?.command);
  const [passed, made, edited] = [new Set(), new Set(), new Set()];
  for (const change of line) {
    const [subject, { stamped }] = [subjectOf(change), change.writes[0]];
    const isAlike = Boolean(change.command) === asCommands;
    // A change waits to hear what became of one that it depends on.
    const waits =
      recordsOf(change).some((record) => passed.has(record) || made.has(record)) ||
      pointsAtAny(change, made) ||
      (stamped && edited.has(subject));
    // One command may be checked against what another wrote, so commands keep their order.
    if (asCommands && isAlike && waits) return;
    if (isAlike && !waits) yield change;
    else recordsOf(change).forEach((record) => passed.add(record));
    if (isCreation(change)) made.add(subject);
    if (stamped) edited.add(subject);
  }
}

/** The next changes to send, up to a `limit` and about so many `bytes`. An urgent change goes ahead of the rest. */
export function nextBatch(changes, { limit, bytes = Infinity, urgentOnly = false }) {
  const held = heldBack(changes, (change) => isFailed(change) || waitsForFile(change));
  const ready = changes.filter((change) => !held.has(change));
  const urgent = ready.filter((change) => change.urgent);
  const batch = [];
  let [weight, fitting] = [0, 0];
  for (const change of companionsIn(urgent.length || urgentOnly ? urgent : ready)) {
    if (batch.length === Math.min(limit, change.command ? MAX_COMMANDS : MAX_WRITES)) break;
    if (weight < bytes) fitting += 1;
    batch.push(change);
    weight += weightOf(change);
    if (weight > bytes * STRETCH) return batch.slice(0, fitting);
  }
  return batch;
}
