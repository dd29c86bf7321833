import { NoAnswer } from '@/domain/faults';
import { scopesFor } from '@/domain/policy';
import { TABLES } from '@/domain/tables';
import { APP_VERSION } from '@/domain/versions';
import { noteError } from '@/src/diagnostics';
import { scopeKey } from '@/src/offline/progress';
import { delayAfter } from '@/src/offline/retryPolicy';
import { isOfChanges, listingsFor, notePage, readOf } from './listings';
import { createTimer } from './timer';

const MOST_READS = 150;

/**
 * Brings the server's records to the cache, a page at a time, with the function `receive`.
 * `onRecords(table, records)` hears what each page brings, and `onPurge` that records have left a scope.
 */
export function createReceiver(parts, { onChange, onRecords, onPurge }) {
  const { remote, cache, queue, clock, link } = parts;
  // Scopes whose changes have been read to their end, and those of them that may have had more since.
  const current = new Set();
  const stirred = new Set();
  // Scopes that the server would not or could not read, until the back-off ends.
  const setAside = new Set();
  const backoff = createTimer();
  const asked = new Map();
  let failures = 0;
  let reading;
  let answeredAt;

  const keysOf = (tables) => scopesFor(cache.user(), tables).map(scopeKey);
  const isOwed = ({ key, range }) => !range.since || !current.has(key);
  const isDue = (listing) => !setAside.has(listing.key) && (isOwed(listing) || stirred.has(listing.key));
  const due = () => listingsFor(parts, asked).filter(isDue);

  function stir(tables, justRead = []) {
    for (const key of keysOf(tables)) if (!justRead.includes(key)) stirred.add(key);
  }

  function takeRecords(table, records, justRead) {
    if (table !== 'pulses') return cache.receive(table, records, { inOrder: true });
    // A later version of the server may have tables that this one lacks.
    const known = records.map((pulse) => pulse.table).filter((name) => name in TABLES);
    return stir(known, justRead);
  }

  function endBackoffs() {
    backoff.stop();
    setAside.clear();
  }

  function backOff(listings) {
    for (const { key } of listings) setAside.add(key);
    if (!setAside.size) failures = 0;
    else if (!backoff.isRunning()) backoff.start(delayAfter(++failures), () => onChange(endBackoffs()));
  }

  function takePages(listings, { results, at }) {
    const [keys, justRead] = [keysOf(), listings.filter(isOfChanges).map(({ key }) => key)];
    // A scope may have been purged meanwhile, along with the pages before this one.
    const answers = listings
      .map((listing, index) => ({ listing, ...results[index] }))
      .filter(({ listing: { key, progress } }) => keys.includes(key) && cache.progress()[key] === progress);
    const pages = answers.filter(({ records }) => records);

    for (const key of justRead) current.delete(key);
    for (const { listing, records, after } of pages) {
      takeRecords(listing.scope.table, records, justRead);
      onRecords(listing.scope.table, records);
      if (!isOfChanges(listing) || after) continue;
      current.add(listing.key);
      // What changed while its pages came may lie behind them.
      if (listing.begun) stirred.add(listing.key);
    }
    // After all the records, since one that has left a scope may have come into another.
    for (const page of pages) if (notePage(cache, page, at)) onPurge();
    backOff(answers.filter(({ refused, failed }) => refused || failed).map(({ listing }) => listing));
  }

  async function ask(listings, { device, signal }) {
    const startedAt = clock.uptime();
    const request = {
      device,
      userSyncedAt: cache.get('users', cache.user().id)?.syncedAt,
      reads: listings.map(readOf),
      bytes: remote.meter.down.size(),
    };
    const reply = await remote.call('receive', request, { signal });
    if (device) clock.correct(reply.now, clock.uptime() - startedAt);
    answeredAt = reply.now;
    if (reply.user) cache.receive('users', [reply.user]);
    takePages(listings, reply);
    await cache.persist();
  }

  async function read(options) {
    stir(['pulses']);
    const listings = due().slice(0, MOST_READS);
    const changes = listings.filter(isOfChanges);
    for (const { key } of changes) stirred.delete(key);
    reading = { changes, ...options };
    try {
      await ask(listings, options);
    } catch (error) {
      for (const { key } of changes) current.delete(key);
      if (!(error instanceof NoAnswer)) backOff(listings);
      throw error;
    } finally {
      reading = undefined;
    }
  }

  function readOn() {
    const abort = new AbortController();
    read({ abort, signal: abort.signal })
      .catch((error) => (error instanceof NoAnswer ? abort.signal.aborted || link.lost() : noteError(error)))
      .finally(onChange);
  }

  return {
    wake() {
      if (!link.isOnline()) reading?.abort?.abort();
      else if (!reading && due().length) readOn();
    },
    /** States the app's version, and brings the server's time and the User. Unless `bare`, it brings a page too. */
    checkIn({ bare, signal }) {
      const options = { device: { version: APP_VERSION, deviceId: queue.deviceId() }, signal };
      return bare || reading ? ask([], options) : read(options);
    },
    takeRecords,
    stir,
    /** Has every scope read again, whatever the pulses say. */
    doubt: () => current.clear(),
    askForMonths(table, months) {
      asked.set(table, [...new Set([...[...months].reverse(), ...(asked.get(table) ?? [])])]);
      onChange();
    },
    answeredAt: () => answeredAt,
    isCaughtUp: () => link.isOnline() && !listingsFor(parts, asked).some(isOwed),
    /** Whether changes to this table are on their way. */
    expects: (table) =>
      [...(reading?.changes ?? []), ...due().filter(isOfChanges)].some(({ scope }) => scope.table === table),
    endBackoffs,
  };
}
