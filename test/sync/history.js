import fc from 'fast-check';
import { DAY, MINUTE } from '../../domain/dates.js';
import { ServerFault } from '../../domain/faults.js';
import { Refusal } from '../../domain/refusal.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, launch, pass } from './harness.js';

// The captain has two devices, so that one owner's writes can cross.
const PEOPLE = ['captain', 'captain', 'manager'];
const WRITES = ['commit', 'runCommands', 'upload'];

const step = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    who: fc.nat(PEOPLE.length - 1),
    which: fc.nat(2),
    ...fields,
  }),
});

export const histories = fc.array(
  fc.oneof(
    step(4, 'create', { photo: fc.boolean() }),
    step(6, 'edit', {
      field: fc.constantFrom('note', 'supplier', 'receiptPath'),
      date: fc.constantFrom('2027-01-15', '2026-12-31'),
    }),
    step(1, 'remove'),
    step(2, 'pay'),
    step(2, 'recategorise'),
    step(3, 'link', { mode: fc.constantFrom('up', 'up', 'down', 'silent', 'deaf') }),
    step(3, 'trouble', { mode: fc.constantFrom('deaf', 'mute', 'mute', 'late', 'down', 'fault') }),
    step(2, 'kill', { fuse: fc.nat(24) }),
    step(1, 'skew', { error: fc.constantFrom(-DAY, 0, DAY, 90_000) }),
    step(8, 'wait', { ms: fc.constantFrom(100, 400, 800, 3_000, 20_000, 82_000, 7 * MINUTE) }),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

// Each save gives the one value by which it can be found again.
const SAVES = {
  async create(runtime, { photo }, { token }) {
    const receiptPath = photo ? await runtime.attach('expenses', token, pickedPhoto()) : undefined;
    await runtime.save('expenses', expense({ id: token, kind: 'invoice', receiptPath }));
    return { id: token, field: 'kind', value: 'invoice' };
  },
  async edit(runtime, { field, date }, { token, own }) {
    if (!own) return undefined;
    const value = field === 'receiptPath' ? await runtime.attach('expenses', own.id, pickedPhoto()) : token;
    await runtime.save('expenses', { id: own.id, [field]: value, date });
    return { id: own.id, field, value };
  },
  async remove(runtime, _, { own }) {
    if (own) await runtime.remove('expenses', own.id);
    return own && { id: own.id, field: 'deletedAt' };
  },
  async pay(runtime, _, { token, any }) {
    if (any)
      await runtime.command('pay', { expenseId: any.id, paymentId: token, cents: 100, date: '2027-01-15' });
    return any && { id: any.id, field: `payments.${token}` };
  },
  async recategorise(runtime, _, { token, any }) {
    if (any) await runtime.command('recategorise', { expenseId: any.id, categoryId: token });
    return any && { id: any.id, field: 'categoryId', value: token };
  },
};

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
  wait: (_, { ms }) => pass(ms),
};

function ignoreRefusal(error) {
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
  const apps = [];
  for (const username of PEOPLE) apps.push(await boardAs(server, username));
  // `tried` has the saves that a kill cut short too, which may or may not have been stored.
  const world = { server, apps, confirmed: [], tried: [] };

  async function revive() {
    for (const [index, app] of apps.entries()) if (!app.alive) apps[index] = await launch(app.device);
  }

  async function save(current, index) {
    const { runtime, death } = apps[current.who];
    const entries = [...runtime.all('expenses')].sort((a, b) => a.id.localeCompare(b.id));
    const pick = (list) => list[current.which % list.length];
    const targets = {
      token: tokens[index],
      any: pick(entries),
      own: pick(entries.filter((entry) => entry.createdBy === runtime.user().id)),
    };
    const target = ['edit', 'remove'].includes(current.type) ? targets.own : targets.any;
    world.tried.push({
      ...current,
      index,
      onFailed: target?.sync === 'failed',
      id: current.type === 'create' ? tokens[index] : target?.id,
    });
    const saved = await Promise.race([
      SAVES[current.type](runtime, current, targets).catch(ignoreRefusal),
      death,
    ]);
    if (saved) world.confirmed.push({ ...current, ...saved, index });
  }

  for (const [index, current] of steps.entries()) {
    if (SAVES[current.type]) await save(current, index);
    else await EVENTS[current.type](apps[current.who].device, current);
    await pass(0);
    await revive();
    afterStep(world);
  }

  for (const { device } of apps) {
    device.fuse = Infinity;
    device.link.intercept = undefined;
    device.link.set('up');
  }
  await revive();
  await pass(20 * MINUTE);
  return world;
}
