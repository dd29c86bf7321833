import fc from 'fast-check';
import { DAY, MINUTE } from '../../domain/dates.js';
import { ServerFault } from '../../domain/faults.js';
import { Refusal } from '../../domain/refusal.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { DEEDS, NEW_VALUES } from './deeds.js';
import { boardAs, expense, launch, pass } from './harness.js';

// The captain has two devices, so that one owner's writes can cross.
const PEOPLE = ['captain', 'captain', 'manager', 'chef'];
const WRITES = ['commit', 'runCommands', 'upload'];

const step = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    who: fc.nat(PEOPLE.length - 1),
    which: fc.nat(1),
    ...fields,
  }),
});

export const histories = fc.array(
  fc.oneof(
    step(3, 'create', { photo: fc.boolean(), paid: fc.boolean() }),
    step(6, 'edit', { field: fc.constantFrom(...Object.keys(NEW_VALUES)) }),
    step(6, 'edit', { field: fc.constantFrom('cents', 'currency', 'categoryId') }),
    step(3, 'revise', { field: fc.constantFrom('title', 'body', 'attachments') }),
    ...['pay', 'recategorise', 'transfer', 'count'].map((type) => step(2, type)),
    ...['remove', 'voidPayment', 'retry', 'saveAgain', 'putBack'].map((type) => step(1, type)),
    step(1, 'permit', { allowed: fc.boolean() }),
    step(3, 'link', { mode: fc.constantFrom('up', 'up', 'down', 'silent', 'deaf') }),
    step(3, 'trouble', { mode: fc.constantFrom('deaf', 'mute', 'mute', 'late', 'down', 'fault') }),
    step(2, 'kill', { fuse: fc.nat(24) }),
    step(1, 'skew', { error: fc.constantFrom(-DAY, 0, DAY, 90_000) }),
    step(8, 'wait', { ms: fc.constantFrom(100, 400, 800, 3_000, 20_000, 82_000, 7 * MINUTE) }),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

const EVENTS = {
  link: (device, { mode }) => device.link.set(mode),
  trouble({ link }, { mode }) {
    link.intercept = (name) => {
      if (!WRITES.includes(name)) return undefined;
      link.intercept = undefined;
      if (mode === 'fault') throw new ServerFault();
      return mode;
    };
  },
  kill: (device, { fuse }) => Object.assign(device, { fuse }),
  skew: (device, { error }) => Object.assign(device, { clockError: error }),
  permit: (_, { allowed }, server) => server.put('users', { id: 'chef', crewCanLogExpenses: allowed }),
  wait: (_, { ms }) => pass(ms),
};

export function ignoreRefusal(error) {
  if (!(error instanceof Refusal)) throw error;
}

/** Plays a history on the real queue and sync code. `afterStep(world)` is called while every app is running. */
export async function play(steps, afterStep) {
  const server = createMemoryFleet();
  const tokens = steps.map((_, index) => `step${index}`);
  server.put(
    'categories',
    tokens.map((id) => ({ id, name: id, archived: false })),
  );
  const first = expense({ id: 'first', kind: 'invoice', createdBy: 'captain', updatedAt: 1 });
  server.put('expenses', first);
  server.put('procedures', {
    id: 'fire',
    vesselId: 'halcyon',
    title: 'Fire',
    body: 'Muster',
    attachments: [],
    updatedAt: 1,
  });
  const opened = {
    vesselId: 'halcyon',
    kind: 'cash',
    currency: 'EUR',
    openingCents: 0,
    openedOn: '2026-01-01',
  };
  server.put(
    'moneyAccounts',
    ['safe', 'float'].map((id) => ({ id, name: id, ...opened })),
  );
  server.put('users', { id: 'chef', heldAccounts: { float: 'halcyon' }, heldUntil: { float: '2099-12-31' } });
  const apps = [];
  for (const username of PEOPLE) apps.push(await boardAs(server, username));
  // A deed that is not `confirmed` was refused, or cut short by a kill and so may or may not have been stored.
  const world = { server, apps, deeds: [{ table: 'expenses', seen: first, values: first }] };

  async function revive() {
    for (const [index, app] of apps.entries()) if (!app.alive) apps[index] = await launch(app.device);
  }

  async function perform(current, index) {
    const { runtime, death, notices } = apps[current.who];
    const userId = runtime.user().id;
    const entries = [...runtime.all('expenses')].sort((a, b) => a.id.localeCompare(b.id));
    const pick = (list) => list[current.which % list.length];
    const own = pick(entries.filter((entry) => entry.createdBy === userId));
    const turn = {
      runtime,
      index,
      token: tokens[index],
      entries,
      any: pick(entries),
      own,
      notices: notices(),
    };
    const planned = await Promise.race([DEEDS[current.type](turn, current), death]);
    if (!planned) return;
    const deed = { ...current, ...planned, userId, index };
    world.deeds.push(deed);
    deed.confirmed = await Promise.race([deed.act().then(() => true, ignoreRefusal), death]);
  }

  for (const [index, current] of steps.entries()) {
    if (DEEDS[current.type]) await perform(current, index);
    else await EVENTS[current.type](apps[current.who].device, current, server);
    await pass(0);
    await revive();
    afterStep(world);
  }

  for (const { device } of apps) {
    device.fuse = Infinity;
    device.link.intercept = undefined;
    device.link.set('up');
  }
  EVENTS.permit(undefined, { allowed: true }, server);
  await revive();
  await pass(20 * MINUTE);
  return world;
}
