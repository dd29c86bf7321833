import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { MINUTE } from '../../domain/dates.js';
import { pass, restart, runInFakeTime, START } from './harness.js';
import { histories, play } from './history.js';

const numRuns = Number(process.env.SYNC_HISTORIES ?? 100);
const seed = Number(process.env.SYNC_SEED ?? 2027);

runInFakeTime();

const carries = (save) => (write) =>
  write.id === save.id &&
  save.field in write.fields &&
  (save.value === undefined || write.fields[save.field] === save.value);

const wasRemoved = ({ tried }, id) => tried.some((other) => other.type === 'remove' && other.id === id);

/** A delete that failed is withdrawn when its user edits the entry instead. */
const wasWithdrawn = ({ tried }, { type, who, id, index }) =>
  type === 'remove' &&
  tried.some(
    (later) =>
      later.type === 'edit' && later.onFailed && later.who === who && later.id === id && later.index > index,
  );

const standingSaves = (world) => world.confirmed.filter((save) => !wasWithdrawn(world, save));

function expectOwnEntriesInView(world) {
  for (const { type, who, id } of standingSaves(world)) {
    const shown = world.apps[who].runtime.get('expenses', id);
    if (type === 'create' && !wasRemoved(world, id)) expect(shown, `${id} is in view`).toBeDefined();
    if (type === 'remove' && shown && shown.sync !== 'failed')
      expect(shown.deletedAt, `${id} stays deleted`).toBeDefined();
  }
}

function expectEachSaveOnce(world) {
  const { server, apps, tried } = world;
  expect(server.applied.filter((write) => !write.hasFiles)).toEqual([]);
  for (const save of standingSaves(world)) {
    const arrivals = server.applied.filter(carries(save)).length;
    const stillHeld = apps[save.who].runtime.changes().some((change) => change.writes.some(carries(save)));
    const superseded = tried.some(
      (later) =>
        later.who === save.who &&
        later.id === save.id &&
        (later.type === 'remove'
          ? later.index >= save.index
          : later.index > save.index && later.field === save.field),
    );
    if (superseded) expect(arrivals, `arrivals of step ${save.index}`).toBeLessThanOrEqual(1);
    else expect(arrivals + Number(stillHeld), `arrivals of step ${save.index}`).toBe(1);
  }
}

/** Outages fail nothing: a change fails only because another device changed or deleted its record. */
function expectOnlyConflictsToFail({ apps, tried }) {
  for (const [who, app] of apps.entries()) {
    for (const { failure, writes } of app.failures()) {
      expect(failure.reason).toMatch(/changed this after you|deleted|not available/);
      expect(
        tried.some((other) => other.who !== who && other.id === writes[0].id && other.type !== 'pay'),
      ).toBe(true);
    }
  }
}

async function settleFailures({ apps }) {
  for (let round = 0; apps.some((app) => app.failures().length); round += 1) {
    for (const { runtime, failures } of apps) {
      for (const { id, failure } of failures())
        await (failure.theirs && round === 0 ? runtime.retry(id) : runtime.discard(id));
    }
    await pass(MINUTE);
  }
}

function expectEqualToServer(server, { runtime }) {
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  expect(byId(runtime.groups('expenses').flatMap((group) => group.records))).toEqual(
    byId(server.all('expenses')),
  );
}

test(
  `no confirmed save is lost or doubled in ${numRuns} random histories`,
  { timeout: 60_000 + numRuns * 200 },
  async () => {
    const holds = fc.asyncProperty(histories, async (steps) => {
      vi.clearAllTimers();
      vi.setSystemTime(START);
      const world = await play(steps, expectOwnEntriesInView);
      expectEachSaveOnce(world);
      expectOnlyConflictsToFail(world);
      await settleFailures(world);
      for (const app of world.apps) {
        expect(app.badge()).toBe('Up to date');
        expectEqualToServer(world.server, app);
        app.link.set('down');
        expectEqualToServer(world.server, await restart(app));
      }
    });
    await fc.assert(holds, { numRuns, seed, endOnFailure: !process.env.SYNC_SEED });
  },
);
