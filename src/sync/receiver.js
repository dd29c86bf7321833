import { MINUTE } from '@/domain/dates';
import { scopesFor } from '@/domain/policy';
import { noteError } from '@/src/diagnostics';
import { noteProgress, scopeKey } from '@/src/offline/progress';
import { purgeDrafts, purgeNewWages, purgeOutOfScope, purgeUnlistedPeople } from '@/src/offline/purge';
import { delayAfter } from '@/src/offline/retryPolicy';
import { subscribe } from './subscription';
import { createTimer } from './timer';

const FIRST_PATIENCE = 2 * MINUTE;
const LONGEST_PATIENCE = 32 * MINUTE;

/**
 * Keeps one listener on each of the user's scopes while the link is up.
 * All share one ordered stream, so when the server's note of a check-in arrives, so has everything before it.
 */
export function createReceiver(parts, { onChange, onPurge }) {
  const { remote, cache, link } = parts;
  const subscriptions = new Map();
  const watchdog = createTimer();
  const recheck = createTimer();
  let patience = FIRST_PATIENCE;
  let refusals = 0;
  let serverTime;
  let awaited;
  let settling;

  const confirmedAt = () => cache.get('checkIns', cache.user().id)?.at ?? 0;
  const allLive = () => [...subscriptions.values()].every(({ state }) => state === 'live');

  function drop(key) {
    subscriptions.get(key).stop();
    subscriptions.delete(key);
  }

  /** Makes the listeners match the User and the vessels' counters as they are now. */
  function reconcile() {
    if ([purgeOutOfScope(cache), purgeNewWages(cache)].includes(true)) onPurge();
    if (!serverTime) return;
    const scopes = new Map(scopesFor(cache.user()).map((scope) => [scopeKey(scope), scope]));
    for (const key of [...subscriptions.keys()]) if (!scopes.has(key)) drop(key);
    for (const [key, scope] of scopes) {
      const epoch =
        scope.relist && (cache.get('vessels', scope.relist.vesselId)?.[scope.relist.counter] ?? 0);
      if (subscriptions.has(key) && subscriptions.get(key).epoch !== epoch) drop(key);
      if (!subscriptions.has(key))
        subscriptions.set(key, subscribe(parts, { scope, epoch, serverTime, onEvent }));
    }
  }

  function confirm() {
    const at = confirmedAt();
    for (const [key, { state }] of subscriptions) {
      if (state === 'live' && cache.progress()[key].cursor < at) noteProgress(cache, key, { cursor: at });
    }
    if (at >= serverTime && allLive()) {
      if (purgeUnlistedPeople(cache)) onPurge();
      purgeDrafts(parts).catch(noteError);
      watchdog.stop();
      patience = FIRST_PATIENCE;
      refusals = 0;
    }
  }

  function settle() {
    settling = undefined;
    reconcile();
    confirm();
    // With the store full, what arrived stays in memory and is asked for again after a restart.
    cache.persist().catch(noteError);
    onChange();
  }

  const settleSoon = () => (settling ??= Promise.resolve().then(settle));

  function onEvent({ dropped, refused, purged }) {
    if (purged) onPurge();
    // A refusal usually means that the User has changed, which a check-in brings.
    if ((dropped || refused) && !recheck.isRunning()) {
      recheck.start(refused && refusals++ ? delayAfter(refusals - 1) : 0, link.check);
    }
    settleSoon();
  }

  function stop() {
    [...subscriptions.keys()].forEach(drop);
    if (serverTime) remote.hangUp();
    serverTime = undefined;
    watchdog.stop();
    recheck.stop();
  }

  // A long catch-up looks like a dead stream, so each redial waits twice as long.
  function redial() {
    patience = Math.min(patience * 2, LONGEST_PATIENCE);
    stop();
    onChange();
    link.check();
  }

  return {
    checkedIn({ now, routine }) {
      if (!routine || !serverTime) awaited = now;
      serverTime = now;
      for (const [key, { state }] of [...subscriptions]) if (state === 'refused') drop(key);
      if (!watchdog.isRunning()) watchdog.start(patience, redial);
      settle();
    },
    /** For when records reached the cache by another way than a listener. */
    review: settleSoon,
    scopes: () =>
      [...subscriptions.values()].filter(({ state }) => state !== 'refused').map(({ scope }) => scope),
    confirmedAt,
    isCaughtUp: () => Boolean(serverTime) && confirmedAt() >= awaited && allLive(),
    stop,
  };
}
