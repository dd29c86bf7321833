import { dequal } from 'dequal/lite';
import { isOvertaken } from '../../domain/cash/accounts.js';
import { planClose, planReopening } from '../../domain/closing/close.js';
import { newsOfCommit } from '../../domain/closing/news.js';
import { runCommand } from '../../domain/commands/index.js';
import { MINUTE } from '../../domain/dates.js';
import { departureNotes } from '../../domain/finance/departures.js';
import { notify } from '../../domain/notices.js';
import { gapsBetween } from '../../domain/pieces.js';
import { canRead, isAdmitted, scopesFor, writeRefusal } from '../../domain/policy.js';
import { pulsesFor } from '../../domain/pulses.js';
import { applyFields, without } from '../../domain/records.js';
import { NOT_ACTIVE, Refusal, refuseIf, toReply } from '../../domain/refusal.js';
import { inScope } from '../../domain/tables/access.js';
import { filesOf, TABLES } from '../../domain/tables/index.js';
import { noteDevice } from '../../domain/versions.js';
import { readPage } from '../../functions/sync/page.js';

export const DENIED = 'The server did not accept this.';

const RANGES = { '>=': (value, bound) => value >= bound, '<': (value, bound) => value < bound };

function compare(place, other) {
  const index = place.findIndex((value, each) => value !== other[each]);
  return index < 0 ? 0 : Number(place[index] > other[index]) || -1;
}

/** One fleet's back end in memory. It judges by the policy in domain/, which the rules test holds to the rules. */
export function createMemoryServer() {
  const tables = new Map(
    [...Object.keys(TABLES), 'checkIns', 'closeSettings'].map((table) => [table, new Map()]),
  );
  const lastCommits = new Map();
  const commandsDone = new Map();
  const watchers = new Set();
  const storedAt = new WeakMap();
  const bucket = new Map();
  const pieces = new Map();
  const applied = [];
  let time = 0;

  // No two things happen at the same time, even while a test's clock stands still.
  const tick = () => (time = Math.max(Date.now(), time + 0.001));
  const get = (table, id) => tables.get(table).get(id);
  const all = (table) => [...tables.get(table).values()];

  // A filter that joins several values is allowed if the scope of each is.
  function mayQuery(userId, { table, id, where }) {
    const isOwn = (filters) =>
      scopesFor(get('users', userId), [table]).some((own) => own.id === id && dequal(own.where, filters));
    const [[field, test, values] = []] = where ?? [];
    return isOwn(where) || (test === 'in' && values.every((value) => isOwn([[field, '==', value]])));
  }

  function query(userId, scope) {
    refuseIf(!mayQuery(userId, scope) && DENIED);
    return all(scope.table).filter((record) => inScope(record, scope));
  }

  function queryOne(userId, table, id) {
    const [user, record] = [get('users', userId), get(table, id)];
    return record && isAdmitted(user) && canRead(user, table, record)
      ? [record]
      : query(userId, { table, id });
  }

  /** The `query` of `readPage`. */
  function queryPage(userId, { table, id, where, order, after, limit }) {
    const ranges = where.filter(([, test]) => test in RANGES);
    const placeOf = (record) => order.map((field) => record[field]);
    const found = id ? queryOne(userId, table, id) : query(userId, { table, where: without(where, ranges) });
    const rows = found
      .filter((record) => ranges.every(([field, test, bound]) => RANGES[test](record[field], bound)))
      .filter((record) => !after || compare(placeOf(record), after) > 0)
      .sort((a, b) => compare(placeOf(a), placeOf(b)))
      .slice(0, limit)
      .map((record) => ({ record, storedAt: storedAt.get(record) }));
    return { rows, readAt: tick() };
  }

  function store(entries, syncedAt = tick()) {
    function keep(table, record) {
      tables.get(table).set(record.id, record);
      storedAt.set(record, tick());
    }
    for (const [table, record] of entries) keep(table, { ...record, syncedAt });
    for (const pulse of pulsesFor(entries)) keep('pulses', { ...pulse, syncedAt: tick() });
    watchers.forEach((watcher) => watcher());
  }

  function checkIn(device, userId) {
    const [now, user] = [Date.now(), get('users', userId)];
    const { devices, oldest } = noteDevice(get('checkIns', userId)?.devices, device, now);
    store([['checkIns', { id: userId, at: now, devices }]]);
    if (oldest !== user.appVersion) store([['users', { ...user, appVersion: oldest }]]);
    return { now, user };
  }

  function uploadOf({ path, size }) {
    const missing = gapsBetween(pieces.get(path) ?? [], size);
    if (!missing.length && pieces.delete(path)) bucket.set(path, { size });
    return bucket.has(path) ? { stored: true } : { missing };
  }

  function apply(writes) {
    const hasFiles = ({ table, fields }) => filesOf(table, fields).every((path) => bucket.has(path));
    applied.push(...writes.map((write) => ({ ...write, hasFiles: hasFiles(write) })));
    const edited = writes.flatMap(({ table, id }) => (table === 'expenses' && get(table, id)) || []);
    store(writes.map((write) => [write.table, resultOf(write)]));
    for (const note of edited.flatMap((before) => departureNotes(before, get('expenses', before.id))))
      store([[note.table, resultOf(note)]]);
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
      !writeRefusal({ user, table, before, after, now, organisation: get('organisations', user.orgId) })
    );
  }

  const contextOf = (userId) => ({
    user: get('users', userId),
    now: Date.now(),
    get: async (...key) => get(...key),
    list: async (table, where) => all(table).filter((record) => inScope(record, { where })),
  });

  const planned = (plan) => async (input, userId) => {
    const { writes, ...reply } = await plan(input, contextOf(userId));
    store(writes.map((write) => [write.table, resultOf(write)]));
    return reply;
  };

  async function announce(userId, writes) {
    const written = {};
    for (const { table, id } of writes) (written[table] ??= []).push(get(table, id));
    for (const { userIds, key, ...message } of await newsOfCommit(written, contextOf(userId))) {
      const people = userIds.map((id) => ({ id }));
      store(notify(people, key, Date.now(), message).map((write) => [write.table, resultOf(write)]));
    }
    for (const count of written.counts ?? []) {
      if (await isOvertaken(count, contextOf(userId))) store([['counts', { ...count, lapsed: true }]]);
    }
  }

  async function carryOut(userId, command) {
    const user = get('users', userId);
    if (!commandsDone.has(command.id)) {
      const writes = await runCommand(
        { ...command, stamp: Math.min(command.stamp, Date.now() + MINUTE) },
        contextOf(userId),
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
    watch: (watcher) => watchers.add(watcher) && (() => watchers.delete(watcher)),
    readLastCommit: (userId, deviceId) => lastCommits.get(`${userId}_${deviceId}`),

    commit(userId, writes, { deviceId, ...lastCommit }) {
      const key = `${userId}_${deviceId}`;
      refuseIf(lastCommit.sequence !== (lastCommits.get(key)?.sequence ?? 0) + 1 && DENIED);
      refuseIf(!writes.every((write) => allows(get('users', userId), write)) && DENIED);
      lastCommits.set(key, lastCommit);
      apply(writes);
      announce(userId, writes);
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
      checkIn,
      closeMonth: planned(planClose),
      reopenMonth: planned(planReopening),
      async receive({ device, userSyncedAt, reads, bytes = Infinity }, userId) {
        const { now, user } = device
          ? checkIn(device, userId)
          : { now: Date.now(), user: get('users', userId) };
        const page = await readPage(
          { reads, bytes },
          {
            query: async (asked) => queryPage(userId, asked),
            now: tick(),
            organisation: get('organisations', user.orgId),
          },
        );
        return { now, ...(user.syncedAt !== userSyncedAt && { user }), ...page };
      },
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
        return { results: files.map((file) => ({ path: file.path, url: file.path, ...uploadOf(file) })) };
      },
      uploadPiece({ from, piece, ...file }, userId) {
        refuseIf(!get('users', userId).active && NOT_ACTIVE);
        pieces.set(file.path, [...(pieces.get(file.path) ?? []), [from, from + piece.size]]);
        return uploadOf(file);
      },
      signDownload: ({ path }) => ({ url: path, size: bucket.get(path)?.size }),
      removeFile: ({ path }) => bucket.delete(path),
    },
  };
}
