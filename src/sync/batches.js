import { subjectOf } from '@/src/offline/queue';

export const MAX_WRITES = 500;
const MAX_COMMANDS = 100;

const waitsForFile = (change) => change.files.some((file) => !file.uploaded);

/** The changes that are stuck, with the later ones to the same records. All others may pass them. */
function heldBack(changes, isStuck) {
  const subjects = new Set();
  return new Set(
    changes.filter((change) => {
      if (isStuck(change)) subjects.add(subjectOf(change));
      return subjects.has(subjectOf(change));
    }),
  );
}

export const heldByFailure = (changes) => heldBack(changes, (change) => change.failure);

/** The next neighbours that can share one commit or one call. An urgent change goes ahead of the rest. */
export function nextBatch(changes, limit, { urgentOnly = false } = {}) {
  const held = heldBack(changes, (change) => change.failure || waitsForFile(change));
  const ready = changes.filter((change) => !held.has(change));
  const urgent = ready.filter((change) => change.urgent);
  const line = urgent.length || urgentOnly ? urgent : ready;
  const asCommands = Boolean(line[0]?.command);
  const seen = new Set();
  const batch = [];
  for (const change of line.slice(0, Math.min(limit, asCommands ? MAX_COMMANDS : MAX_WRITES))) {
    const subject = subjectOf(change);
    // A second change to a record waits to hear what became of the first.
    if (Boolean(change.command) !== asCommands || seen.has(subject)) break;
    seen.add(subject);
    batch.push(change);
  }
  return batch;
}
