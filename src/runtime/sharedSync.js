import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import { noteError } from '@/src/diagnostics';
import { DRAFT, PREFERENCE } from '@/src/offline/locals';
import { delayAfter } from '@/src/offline/retryPolicy';
import { createDownloads } from '@/src/sync/downloads';
import { startEngine } from '@/src/sync/engine';
import { NO_ACTIVITY } from '@/src/sync/status';
import { createTimer } from '@/src/sync/timer';
import { joinTabs } from './lead';
import { openStores } from './stores';

const SWEEP_AFTER_OPENING = 30_000;

/**
 * One user's stores and sync, shared between the tabs of a browser, or a phone's app and its background task.
 * Every tab writes to the queue. The leading tab alone syncs and writes the cache, and tells the others what moved.
 */
export async function openSharedSync({ device, profile, remote, mediaStore, onChange }) {
  const inOrder = pLimit(1);
  const sweeping = createTimer();
  let activity = NO_ACTIVITY;
  let stores;
  let downloads;
  let downloadCount = 0;
  let engine;
  let closed = false;
  const monthsAsked = [];

  const inTurn = (work) => inOrder(() => stores && !closed && work()).catch(noteError);
  const tabs = joinTabs(device, profile.id, {
    onMessage: (message) => inTurn(() => HANDLERS[message.type](message)),
    onLeading: (leads) => (leads ? takeOver() : standDown()),
  });

  const HANDLERS = {
    queue: (message) => stores.queue.refresh(message),
    cache({ shards }) {
      if (!engine) return stores.cache.load(shards);
      // A tab that was frozen has stored these before hearing that it no longer leads.
      stores.cache.touch(shards);
      return stores.cache.persist();
    },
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
    activity = { ...NO_ACTIVITY, ...next };
    if (engine) tabs.post({ type: 'activity', activity });
    onChange();
  }

  function sweep() {
    downloads.dropUnwanted();
    stores.files.sweep().catch(noteError);
  }
  const sweepIn = (delay) => sweeping.start(delay, sweep);

  function lead() {
    if (engine || closed || !tabs.leads()) return;
    engine = startEngine(
      { ...stores, remote, mediaStore, downloads },
      { onActivity: show, onPurge: () => sweepIn(0) },
    );
    sweepIn(SWEEP_AFTER_OPENING);
    HANDLERS.leading();
    tabs.post({ type: 'leading' });
  }

  // The last leader may have stopped between storing something and telling of it.
  function takeOver() {
    show(NO_ACTIVITY);
    inTurn(() => {
      const { cache, queue } = stores;
      if (engine || !tabs.leads()) return undefined;
      return Promise.all([cache.load().catch(cache.reset), queue.refresh({ unstored: true })]).then(
        lead,
        () => void setTimeout(takeOver, delayAfter(1)),
      );
    });
  }

  function standDown() {
    engine?.stop();
    engine = undefined;
    sweeping.stop();
    show(NO_ACTIVITY);
    inTurn(() => stores.cache.load());
    tabs.post({ type: 'hello' });
  }

  const whenChanged = (type, react) => (event) => {
    if (!stores || closed) return;
    const news = react(event);
    if (news) tabs.post({ type, ...news });
    onChange();
  };

  async function open() {
    const leads = await tabs.claimLead();
    stores = await openStores({
      device,
      profile,
      tabs,
      onQueue: whenChanged('queue', ({ own, unstored }) => {
        engine?.queueChanged();
        return own && { unstored };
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
    downloads = createDownloads({ ...stores, remote, mediaStore }, whenChanged('download', downloaded));
    if (!leads) tabs.post({ type: 'hello' });
    return leads;
  }

  async function finishOpening(leads) {
    const { cache } = stores;
    await device.afterPaint();
    if (leads) await cache.loadEarlierMonths().catch(cache.reset).then(lead);
    else await cache.loadEarlierMonths();
  }

  async function close() {
    closed = true;
    engine?.stop();
    downloads?.stop();
    sweeping.stop();
    await stores?.seal();
    tabs.close();
  }

  const opening = inOrder(open);
  const whole = inTurn(() => opening.then(finishOpening));
  await opening.catch((error) => close().then(() => Promise.reject(error)));
  // A form that takes up its draft looks for its record at once.
  if (stores.locals.entries(DRAFT).length) await whole;

  return {
    stores,
    /** Resolves once the cache's earlier months have been read. */
    whole,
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
  let tabs;
  try {
    await new Promise((resolve) => {
      const onLeading = (leads) => leads && resolve();
      tabs = joinTabs(device, profile.id, { onLeading });
      tabs.claimLead().then(onLeading);
    });
    const stores = await openStores({ device, profile, tabs });
    await stores.wipeCache();
    return stores.queue.changes().length;
  } finally {
    tabs.close();
  }
}
