import { dequal } from 'dequal/lite';
import { runCommand } from '../../domain/commands/index.js';
import { MINUTE } from '../../domain/dates.js';
import { canRead, scopesFor, writeRefusal } from '../../domain/policy.js';
import { applyFields } from '../../domain/records.js';
import { NOT_ACTIVE, Refusal, refuseIf, toReply } from '../../domain/refusal.js';
import { inScope } from '../../domain/tables/access.js';
import { filesOf, TABLES } from '../../domain/tables/index.js';
import { noteDevice } from '../../domain/versions.js';

export const DENIED = 'The server did not accept this.';

/** One fleet's back end in memory. It judges by the policy in domain/, which the rules test holds to the rules. */
export function createMemoryServer() {
  const tables = new Map(Object.keys(TABLES).map((table) => [table, new Map()]));
  const lastCommits = new Map();
  const commandsDone = new Map();
  const watchers = new Set();
  const bucket = new Map();
  const applied = [];
  let lastCommit = 0;

  const get = (table, id) => tables.get(table).get(id);
  const all = (table) => [...tables.get(table).values()];

  const ownScope = (userId, { table, id, where }) =>
    scopesFor(get('users', userId), [table]).find((own) => own.id === id && dequal(own.where, where));
  const mayQuery = (userId, scope) => Boolean(ownScope(userId, scope));

  function query(userId, scope) {
    refuseIf(!mayQuery(userId, scope) && DENIED);
    return all(scope.table).filter((record) => inScope(record, scope));
  }

  function store(entries, syncedAt = (lastCommit = Math.max(Date.now(), lastCommit + 0.01))) {
    for (const [table, record] of entries) tables.get(table).set(record.id, { ...record, syncedAt });
    watchers.forEach((watcher) => watcher());
  }

  function apply(writes) {
    const hasFiles = ({ table, fields }) => filesOf(table, fields).every((path) => bucket.has(path));
    applied.push(...writes.map((write) => ({ ...write, hasFiles: hasFiles(write) })));
    store(writes.map((write) => [write.table, resultOf(write)]));
  }

  const resultOf = ({ table, id, fields, creates }) => ({
    ...applyFields(creates ? {} : get(table, id), fields),
    id,
  });

  function allows(user, write) {
    const { table } = write;
    const [before, after, now] = [get(table, write.id), resultOf(write), Date.now()];
    const inTime = after.updatedAt > (before?.updatedAt ?? 0) && after.updatedAt <= now + MINUTE;
    const follows =
      !before ||
      !after.edits ||
      dequal(before.edits, after.edits) ||
      after.basedOn === (before.updatedAt ?? 0);
    const deletedNow = !after.deletedAt || Math.abs(after.deletedAt - now) <= 10 * MINUTE;
    return (
      TABLES[table].owner &&
      inTime &&
      follows &&
      deletedNow &&
      !writeRefusal({ user, table, before, after, now })
    );
  }

  async function carryOut(userId, command) {
    const user = get('users', userId);
    if (!commandsDone.has(command.id)) {
      const list = async (table, where) => all(table).filter((record) => inScope(record, { where }));
      const writes = await runCommand(
        { ...command, stamp: Math.min(command.stamp, Date.now() + MINUTE) },
        {
          user,
          now: Date.now(),
          get: async (...key) => get(...key),
          list,
        },
      );
      apply(writes);
      commandsDone.set(command.id, writes);
    }
    const written = commandsDone.get(command.id).map(({ table, id }) => ({ table, record: get(table, id) }));
    return written.filter(({ table, record }) => canRead(user, table, record));
  }

  return {
    get,
    all,
    mayQuery,
    query,
    bucket,
    /** Every write that a device got through, in order. */
    applied,
    put: (table, records, syncedAt) =>
      store(
        [records].flat().map((record) => [table, { ...get(table, record.id), ...record }]),
        syncedAt,
      ),
    watch: (watcher) => watchers.add(watcher),
    readLastCommit: (userId, deviceId) => lastCommits.get(`${userId}_${deviceId}`),

    commit(userId, writes, { deviceId, ...lastCommit }) {
      const key = `${userId}_${deviceId}`;
      refuseIf(lastCommit.sequence !== (lastCommits.get(key)?.sequence ?? 0) + 1 && DENIED);
      refuseIf(!writes.every((write) => allows(get('users', userId), write)) && DENIED);
      lastCommits.set(key, lastCommit);
      apply(writes);
    },

    read(userId, table, id) {
      refuseIf(!(get(table, id) && canRead(get('users', userId), table, get(table, id))) && DENIED);
      return get(table, id);
    },

    /** Callable functions by name. A test adds those that its screens need. */
    functions: {
      findFleet({ fleetCode }) {
        const [fleet] = all('organisations');
        refuseIf(fleet.fleetCode !== fleetCode && 'No fleet has that code.');
        return { orgId: fleet.id, fleetCode, name: fleet.name };
      },
      hasSessionEnded({ userId, signInsFrom }) {
        const user = get('users', userId);
        return { ended: !user.active || user.signInsFrom > signInsFrom };
      },
      checkIn(device, userId) {
        const [now, user] = [Date.now(), get('users', userId)];
        const { devices, oldest } = noteDevice(get('checkIns', userId)?.devices, device, now);
        store([['checkIns', { id: userId, at: now, devices }]]);
        if (oldest !== user.appVersion) store([['users', { ...user, appVersion: oldest }]]);
        return { now, user };
      },
      readOlder: ({ table, where, before }, userId) => ({
        records: query(userId, { table, where }).filter(
          (record) =>
            record.date < before &&
            (ownScope(userId, { table, where }).fetchedWhole || TABLES[table].keptWhile(record, Date.now())),
        ),
      }),
      async runCommands({ commands }, userId) {
        refuseIf(!get('users', userId).active && NOT_ACTIVE);
        const results = [];
        for (const command of commands) {
          try {
            results.push({ id: command.id, records: await carryOut(userId, command) });
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            results.push({ id: command.id, ...toReply(error.reason) });
          }
        }
        return { results };
      },
      signUploads({ files }, userId) {
        refuseIf(!get('users', userId).active && NOT_ACTIVE);
        return { results: files.map(({ path }) => ({ path, url: path })) };
      },
      signDownload: ({ path }) => ({ url: path }),
      removeFile: ({ path }) => bucket.delete(path),
    },
  };
}
