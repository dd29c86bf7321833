import { randomUUID } from 'node:crypto';
import { toastNotifier } from '../../dev/toastNotifier.js';
import { createTabs } from '../../src/device/tabs.js';
import { createMediaStore } from '../../src/services/mediaStore.js';
import { createMemoryAuth, createMemoryBackend } from './memoryBackend.js';
import { bytesOf, fileWith, reachBucket } from './memoryBucket.js';
import { createMemoryLink } from './memoryLink.js';

const FOR_EVER = () => new Promise(() => {});
const WRITES = ['setMany', 'keep', 'write'];

/** What a picker gives. The address carries the size, since there are no bytes. */
export const pickedPhoto = (size = 9_000) => ({ uri: `picked://${size}`, type: 'jpg' });

const storageOver = (values) => ({
  getMany: (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
  setMany: (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  removeMany: (keys) => keys.forEach((key) => values.delete(key)),
  getAllKeys: () => [...values.keys()],
  clear: () => values.clear(),
});

const fileStoreOver = (files) => ({
  keep: (name, uri) =>
    files.set(name, { size: Number(/^picked:\/\/(\d+)/.exec(uri)?.[1] ?? 90_000) }).get(name).size,
  write: (name, bytes) => void files.set(name, fileWith(bytes, Number(/from(\d+)$/.exec(name)?.[1] ?? 0))),
  read: (name, from, to) => files.get(name) && bytesOf(files.get(name), from, to),
  size: (name) => files.get(name)?.size,
  uri: (name) => `file:///${name}`,
  list: () => [...files.keys()],
  remove: (name) => files.delete(name),
});

/** A phone or browser in memory: its disk, clock, link and Auth outlast each run of the app. */
export function createMemoryDevice(server, { latency } = {}) {
  const link = createMemoryLink({ latency });
  const auth = createMemoryAuth(server, link);
  const hints = new Set();
  const newRun = () => ({ alive: true, openTabs: createTabs(), onDeath: [] });
  let run = newRun();

  const device = {
    link,
    auth,
    disk: new Map(),
    /** The notice that the system is set to show. */
    reminder: undefined,
    clockError: 0,
    /** For how long it has slept, which its uptime leaves out. */
    slept: 0,
    /** 'full' fails writes; 'unreadable' fails everything. */
    storageFault: undefined,
    /** The app dies after this many more half-steps: each access to the disk has one before it and one after. */
    fuse: Infinity,

    kill() {
      const dying = run;
      dying.alive = false;
      run = newRun();
      device.fuse = Infinity;
      dying.onDeath.forEach((tell) => tell());
    },
    onDeath: (tell) => run.onDeath.push(tell),
    /** Changes the link and has the system tell the app so. */
    connect(mode) {
      link.set(mode);
      hints.forEach((hint) => hint());
    },
    services,
  };

  /** Until the promise `tab.frozen` resolves, that tab hears nothing from the others. */
  function services(tab = {}) {
    const own = run;
    const area = (name) => device.disk.get(name) ?? device.disk.set(name, new Map()).get(name);

    function survives() {
      if (own.alive && (device.fuse -= 1) < 0) device.kill();
      return own.alive;
    }

    const whenAwake = (hear) => (news) => (tab.frozen ? tab.frozen.then(() => hear(news)) : hear(news));

    const mortal = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...args) => {
            await Promise.resolve();
            if (!survives()) return FOR_EVER();
            if (device.storageFault === 'unreadable' || (device.storageFault && WRITES.includes(name))) {
              throw new Error(`The disk is ${device.storageFault}.`);
            }
            const result = await method(...args);
            return survives() ? result : FOR_EVER();
          },
        ]),
      );

    return {
      settings: {},
      notifier: toastNotifier,
      backend: createMemoryBackend({ server, link, auth }),
      mediaStoreFor: (remote) => createMediaStore({ ...remote, fetchFile: reachBucket(server, device) }),
      device: {
        openStorage: (name) => mortal(storageOver(area(name))),
        openFileStore: (name) => mortal(fileStoreOver(area(name))),
        openTabs(name, onMessage) {
          const tabs = own.openTabs(name, whenAwake(onMessage));
          return { ...tabs, claimLead: (onLeading) => tabs.claimLead(whenAwake(onLeading)) };
        },
        onLinkHint: (hint) => hints.add(hint) && (() => hints.delete(hint)),
        noteWaitingWork: async (_, notice) => void (device.reminder = notice),
        afterPaint: () =>
          new Promise((resolve) => (device.paintTime ? setTimeout(resolve, device.paintTime) : resolve())),
        newId: randomUUID,
        now: () => Date.now() + device.clockError,
        uptime: () => Date.now() - device.slept,
      },
    };
  }

  return device;
}
