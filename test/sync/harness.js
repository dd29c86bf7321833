import { afterEach, beforeEach, vi } from 'vitest';
import { isFailed } from '../../src/offline/change.js';
import { createSession } from '../../src/runtime/session.js';
import { lostEditNotices } from '../../src/services/sync.js';
import { passwordOf } from '../fakes/memoryBackend.js';
import { createMemoryDevice } from '../fakes/memoryDevice.js';
import { FLEET_CODE } from '../fakes/memoryFleet.js';

export const START = Date.UTC(2027, 0, 15, 12);

export const pass = (ms = 20_000) => vi.advanceTimersByTimeAsync(ms);

export function runInFakeTime() {
  beforeEach(() => vi.useFakeTimers({ now: START, toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
  afterEach(() => vi.useRealTimers());
}

export const expense = (fields) => ({
  vesselId: 'halcyon',
  kind: 'expense',
  categoryId: 'fuel',
  cents: 25_000,
  currency: 'EUR',
  date: '2027-01-15',
  ...fields,
});

/** Starts the app, without its screens, as one more tab on the device. */
export async function launch(device) {
  const tab = {};
  const session = createSession(device.services(tab));
  const close = session.open();
  const app = {
    device,
    link: device.link,
    alive: true,
    close,
    /** Gives the function that thaws it. */
    freeze() {
      let thaw;
      tab.frozen = new Promise((resolve) => (thaw = resolve));
      return thaw;
    },
    actions: session.actions,
    session: session.state.getState,
    signOut: () => Promise.all([session.actions.signOut(), pass(100)]),
    async signIn(username, fleetCode = FLEET_CODE) {
      const credentials = { fleetCode, username, password: passwordOf({ username }) };
      await Promise.all([session.actions.signIn(credentials), pass(8 * device.link.latency)]);
    },
    get runtime() {
      return session.state.getState().runtime;
    },
    badge: () => app.runtime.status().label,
    failures: () => app.runtime.changes().filter(isFailed),
    notices: () => lostEditNotices(app.runtime),
  };
  app.death = new Promise((resolve) =>
    device.onDeath(() => {
      app.alive = false;
      close();
      resolve();
    }),
  );
  await pass(0);
  return app;
}

export function restart({ device }) {
  device.kill();
  return launch(device);
}

/** A new device on a satellite link, signed in and up to date. */
export async function boardAs(server, username) {
  const app = await launch(createMemoryDevice(server, { latency: 350 }));
  await app.signIn(username, server.all('organisations')[0].fleetCode);
  await pass();
  return app;
}

/** Does some work with no link, then connects and lets it sync. */
export async function whileOffline({ device }, work) {
  device.connect('down');
  await pass(1_000);
  await work();
  device.connect('up');
  await pass();
}
