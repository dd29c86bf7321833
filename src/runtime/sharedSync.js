import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import { noteError } from '@/src/diagnostics';
import { delayAfter } from '@/src/offline/retryPolicy';
import { PREFERENCE } from '@/src/offline/wantedFiles';
import { createDownloads } from '@/src/sync/downloads';
import { startEngine } from '@/src/sync/engine';
import { createTimer } from '@/src/sync/timer';
import { openStores } from './stores';

const SWEEP_AFTER_OPENING = 30_000;
const ignore = () => {};

/**
 * One user's stores and sync, shared between the tabs of a browser; a phone is a browser with one tab.
 * Every tab writes to the queue. The leading tab alone syncs and writes the cache, and tells the others what moved.
 */
export async function openSharedSync({ device, profile, remote, mediaStore, onChange }) {
  const inOrder = pLimit(1);
  const sweeping = createTimer();
  let activity = { link: 'connecting', caughtUp: false, sent: 0, lackingFiles: [] };
  let stores;
  let downloads;
  let downloadCount = 0;
  let engine;
  let closed = false;
  const monthsAsked = [];

  const inTurn = (work) => inOrder(() => stores && !closed && work()).catch(noteError);
  const tabs = device.openTabs(`middlewatch-${profile.id}`, (message) =>
    inTurn(() => HANDLERS[message.type](message)),
  );

  const HANDLERS = {
    queue: () => stores.queue.refresh(),
    cache: ({ shards }) => engine || stores.cache.load(shards),
    local: ({ key }) => stores.locals.reload(key).then(() => localChanged(key)),
    download({ path }) {
      downloaded(path);
      // That tab may not yet have heard that the file's record has gone.
      if (engine) sweepIn(0);
      onChange();
    },
    activity: (message) => engine || show(message.activity),
    hello: () => engine && tabs.post({ type: 'activity', activity }),
    leading: () => monthsAsked.forEach((args) => ask('askForMonths', ...args)),
    ask: ({ action, args }) => void engine?.[action](...args),
  };

  function ask(action, ...args) {
    if (engine) engine[action](...args);
    else tabs.post({ type: 'ask', action, args });
  }

  function localChanged(key) {
    if (key?.startsWith(PREFERENCE)) engine?.preferenceChanged();
  }

  function downloaded(path) {
    downloadCount += 1;
    engine?.fileArrived(path);
    return { path };
  }

  function show(next) {
    if (dequal(activity, next)) return;
    activity = next;
    if (engine) tabs.post({ type: 'activity', activity });
    onChange();
  }

  const sweepIn = (delay) => sweeping.start(delay, () => stores.files.sweep().catch(noteError));

  function lead() {
    engine = startEngine(
      { ...stores, remote, mediaStore, downloads },
      { onActivity: show, onPurge: () => sweepIn(0) },
    );
    sweepIn(SWEEP_AFTER_OPENING);
    HANDLERS.leading();
    tabs.post({ type: 'leading' });
  }

  // The last leader may have been closed between storing something and telling of it.
  const takeOver = () =>
    inTurn(() =>
      Promise.all([stores.cache.loadOrReset(), stores.queue.refresh()]).then(
        () => closed || lead(),
        () => void setTimeout(takeOver, delayAfter(1)),
      ),
    );

  const whenChanged = (type, react) => (event) => {
    if (!stores || closed) return;
    const news = react(event);
    if (news) tabs.post({ type, ...news });
    onChange();
  };

  async function close() {
    closed = true;
    engine?.stop();
    downloads?.stop();
    sweeping.stop();
    await stores?.seal();
    tabs.close();
  }

  await inOrder(async () => {
    const leads = await tabs.claimLead(takeOver);
    stores = await openStores({
      device,
      profile,
      tabs,
      leads,
      onQueue: whenChanged('queue', ({ own }) => {
        engine?.queueChanged();
        return own && {};
      }),
      onCache: whenChanged('cache', ({ stored }) => {
        if (!stored) engine?.cacheChanged();
        return stored && { shards: stored };
      }),
      onLocals: whenChanged('local', ({ stored }) => {
        localChanged(stored);
        return stored && { key: stored };
      }),
    });
    downloads = createDownloads({ ...stores, mediaStore }, whenChanged('download', downloaded));
    if (leads) lead();
    else tabs.post({ type: 'hello' });
  }).catch(async (error) => {
    await close();
    throw error;
  });

  return {
    stores,
    downloads,
    downloadCount: () => downloadCount,
    activity: () => activity,
    isLeading: () => Boolean(engine),
    tryLink: () => ask('tryLink'),
    syncNow: () => ask('syncNow'),
    askForMonths(...args) {
      monthsAsked.push(args);
      ask('askForMonths', ...args);
    },
    close,
  };
}

/** Empties a user's cache once no tab is syncing for them, and gives how many of their changes still wait. */
export async function wipeCacheOf(profile, device) {
  const tabs = device.openTabs(`middlewatch-${profile.id}`, ignore);
  try {
    await new Promise((resolve) => tabs.claimLead(resolve).then((leads) => leads && resolve()));
    const stores = await openStores({
      device,
      profile,
      tabs,
      leads: true,
      onQueue: ignore,
      onCache: ignore,
      onLocals: ignore,
    });
    await stores.wipeCache();
    return stores.queue.changes().length;
  } finally {
    tabs.close();
  }
}
