import { COMMANDS } from '@/domain/commands';
import { referencesIn, TABLES } from '@/domain/tables';

/**
 * @typedef {'waiting' | 'sent' | 'failed'} ChangeState
 * waiting  The server does not have it, so a later save may still merge into it.
 * sent     The server may have it, so it stays as it is until the answer is known.
 * failed   It was refused, or kept erring. It waits to be mended, retried or discarded.
 * A change that the server has taken leaves the queue.
 */

/**
 * One thing that a user did, as the queue stores it. `stamp`, `was` and `madeAt` are those of an Edit.
 *
 * @typedef {object} Change
 * @property {string} id
 * @property {number} order  Its place in the queue.
 * @property {ChangeState} state
 * @property {{ table, id, fields, creates?, stamped? }[]} writes  The first is to the record that it is about.
 * @property {{ name, input }} [command]  If the server makes the writes; `writes` is then the expected result.
 * @property {{ path, size, uploaded?, uploadedAt? }[]} files
 * @property {number} stamp
 * @property {number} after  The `updatedAt` of the copy on which it was made.
 * @property {object} [was]
 * @property {object} [madeAt]
 * @property {{ write, lost }} [settled]  An owner's edit as it was sent, and who lost by it.
 * @property {number} [attempts]  The server's errors so far.
 * @property {{ code, message, userSyncedAt? }} [failure]  A refusal's Reason, or the code `serverFault` or `appFault`.
 * @property {string} title
 * @property {string} [vesselName]
 * @property {number} savedAt
 * @property {boolean} [urgent]
 */

export const isWaiting = (change) => change.state === 'waiting';
export const isSent = (change) => change.state === 'sent';
export const isFailed = (change) => change.state === 'failed';

export const isSave = (change) => !change.command || change.command.name === 'save';
export const isCreation = (change) => Boolean(change.writes[0].creates);
export const waitsForFile = (change) => change.files.some((file) => !file.uploaded);
export const unsentFiles = (changes) =>
  changes.flatMap((change) => (isFailed(change) ? [] : change.files.filter((file) => !file.uploaded)));

/** An owner's write to a record that may exist. The rules refuse it if it was settled against an outdated copy. */
export const needsLatestCopy = ({ command, writes: [{ table, creates }] }) =>
  !command && (!creates || Boolean(TABLES[table].idOf));

/** Changes with the same subject keep their order. A position is its own subject, apart from its vessel. */
export function subjectOf({ command, writes: [{ table, id }] }) {
  return `${COMMANDS[command?.name]?.keepsNewestOnly ? command.name : table}/${id}`;
}

/** The other records that a change points at, as `[{ field, table, id }]`. */
export const referencesOf = ({ writes: [{ fields }] }) => referencesIn(fields);

/** An edit is later than the copy it was made on, whatever the device's clock says. */
export function newChange({ clock, newId }, { after = 0, files = [], ...content }) {
  const now = clock.now();
  // The id is short, since a commit lists up to 500 of them.
  return {
    id: newId().slice(-12),
    state: 'waiting',
    savedAt: now,
    after,
    stamp: Math.max(now, after + 1),
    files,
    ...content,
  };
}

/**
 * Fixes the stamp of a change as it is sent: it may not pass the server's time, and it stays later
 * than the copy it was made on, whose own stamp may have been capped since.
 */
export function asSent(change, { cache, clock }) {
  if (isSent(change)) return change;
  const [{ table, id }] = change.writes;
  const after = Math.min(change.after, cache.get(table, id)?.updatedAt ?? 0);
  return { ...change, state: 'sent', after, stamp: Math.max(Math.min(change.stamp, clock.now()), after + 1) };
}

export const asWaiting = (change) => ({
  ...change,
  state: 'waiting',
  settled: undefined,
  failure: undefined,
});

/** A change that is forbidden notes which copy of the User that was true of. */
export const asFailed = (change, reason, user) => ({
  ...change,
  state: 'failed',
  settled: undefined,
  failure: { ...reason, ...(reason.code === 'forbidden' && { userSyncedAt: user.syncedAt }) },
});
