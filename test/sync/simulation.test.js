import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { MINUTE } from '../../domain/dates.js';
import { readableBy } from '../../domain/policy.js';
import { syncActions } from '../../src/services/sync.js';
import { pass, restart, runInFakeTime, START } from './harness.js';
import { histories, ignoreRefusal, play } from './history.js';

const numRuns = Number(process.env.SYNC_HISTORIES ?? 100);
const seed = Number(process.env.SYNC_SEED ?? 2027);

runInFakeTime();

const confirmed = ({ deeds }, ...types) =>
  deeds.filter((deed) => deed.confirmed && types.includes(deed.type));
const deedsOn = ({ deeds }, id) => deeds.filter(({ seen }) => seen?.id === id);
const amountOf = ({ cents, currency }) => `${cents} ${currency}`;
const isHeld = ({ apps }, { who }, text) =>
  JSON.stringify(apps[who].runtime.changes()).includes(JSON.stringify(text));

function expectOwnEntriesInView(world) {
  for (const { who, seen } of confirmed(world, 'create'))
    expect(world.apps[who].runtime.get('expenses', seen.id), `${seen.id} is in view`).toBeDefined();
}

function expectOnlyAmountsThatWereEntered(world) {
  for (const entry of world.server.all('expenses')) {
    const entered = deedsOn(world, entry.id)
      .filter(({ values }) => values?.cents || values?.currency)
      .map(({ seen, values }) => amountOf({ ...seen, ...values }));
    expect(entered, `the amounts entered for ${entry.id}`).toContain(amountOf(entry));
  }
}

function expectEntriesAndPaymentsOnce(world) {
  const { applied, get } = world.server;
  expect(applied.filter((write) => !write.hasFiles)).toEqual([]);
  for (const deed of confirmed(world, 'create', 'pay', 'transfer', 'count')) {
    const { type, seen, paymentId } = deed;
    const isIt = ({ id, creates, fields }) =>
      id === seen.id &&
      (type !== 'pay'
        ? creates
        : fields[`payments.${paymentId}`]?.cents && !fields[`payments.${paymentId}`].voidedBy);
    const arrivals = applied.filter(isIt).length;
    expect(
      arrivals || Number(isHeld(world, deed, paymentId ?? seen.id)),
      `arrivals of step ${deed.index}`,
    ).toBe(1);
    const entry = get('expenses', seen.id);
    const payment = entry?.payments?.[paymentId];
    if (type === 'pay' && payment && !payment.voidedBy) expect(entry.currency).toBe(seen.currency);
  }
}

/** An edit holds, or waits in view, or was replaced by someone who saw it or by its own author, or its author is told. */
function expectNoEditDroppedUntold(world) {
  const { server } = world;
  for (const deed of confirmed(world, 'edit', 'recategorise', 'revise', 'putBack')) {
    const { table, seen, values, index, userId } = deed;
    const deletedItself = (later) => later.type === 'remove' && later.who === deed.who && later.index > index;
    if (deedsOn(world, seen.id).some(deletedItself)) continue;
    for (const [field, entered] of Object.entries(values)) {
      const value = [entered].flat().at(-1);
      const has = (record) => [record[field]].flat().includes(value);
      const replacesKnowingly = (other) =>
        other !== deed &&
        field in (other.values ?? {}) &&
        field !== 'attachments' &&
        (has(other.seen) || (other.who === deed.who && other.index > index));
      const tells = ({ userId: to, lostEdit }) =>
        to === userId && lostEdit.id === seen.id && lostEdit.names.includes(field) && has(lostEdit.values);
      const waits = world.apps[deed.who].runtime
        .changes()
        .some(({ writes: [write] }) => write.id === seen.id && field in write.fields);
      expect(
        has(server.get(table, seen.id) ?? {}) ||
          waits ||
          deedsOn(world, seen.id).some(replacesKnowingly) ||
          server.all('notifications').some(tells),
        `the ${field} of step ${index} is accounted for`,
      ).toBe(true);
    }
  }
}

/** Outages fail nothing: a change fails only because of what another device did to its record. */
function expectOnlyCrossingsToFail(world) {
  for (const [who, app] of world.apps.entries()) {
    for (const { failure, writes } of app.failures()) {
      expect(failure.message).toMatch(/deleted|not available|payment/);
      expect(deedsOn(world, writes[0].id).some((deed) => deed.who !== who)).toBe(true);
    }
  }
}

/** Users void the payments that are in their way and retry. They discard only what that cannot mend. */
async function mendFailures({ apps }) {
  const manager = apps.find(({ runtime }) => runtime.user().role === 'manager').runtime;
  for (const { failure, writes } of apps.flatMap((app) => app.failures())) {
    const { id: expenseId, payments = {} } = manager.get('expenses', writes[0].id);
    for (const paymentId of failure.code === 'locked' ? Object.keys(payments) : [])
      await manager.command('voidPayment', { expenseId, paymentId }).catch(ignoreRefusal);
  }
  await pass();
  for (const { runtime } of apps) await syncActions(runtime).retryAll();
  await pass(MINUTE);
  for (const { runtime, failures } of apps) for (const change of failures()) await runtime.discard(change);
  await pass(MINUTE);
}

function expectEqualToServer(server, { runtime }) {
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const table of ['expenses', 'transfers', 'counts', 'procedures', 'notifications']) {
    expect(byId(runtime.groups(table).flatMap((group) => group.records))).toEqual(
      byId(server.all(table).filter(readableBy(runtime.user(), table))),
    );
  }
}

test(
  `no confirmed save is lost, doubled or garbled in ${numRuns} random histories`,
  { timeout: 60_000 + numRuns * 600 },
  async () => {
    const holds = fc.asyncProperty(histories, async (steps) => {
      vi.clearAllTimers();
      vi.setSystemTime(START);
      const world = await play(steps, (soFar) => {
        expectOwnEntriesInView(soFar);
        expectOnlyAmountsThatWereEntered(soFar);
      });
      expectEntriesAndPaymentsOnce(world);
      expectNoEditDroppedUntold(world);
      expectOnlyCrossingsToFail(world);
      await mendFailures(world);
      expectOnlyAmountsThatWereEntered(world);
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
