import { dequal } from 'dequal/lite';
import { MINUTE } from '@/domain/dates';
import { scopesFor } from '@/domain/policy';
import { LIVE_TABLES } from '@/domain/pulses';
import { createTimer } from './timer';

// The most values that Firestore takes in one `in` filter.
const JOINED = 30;
// A commit is stored a little after the `syncedAt` that it was given.
const OVERLAP = 10_000;
const GIVES_WAY_FOR = [5_000, 5_000, 20_000, MINUTE];
const DIAL_ALLOWS = { time: 5_000, bytes: 40_000 };
const SETTLED_AFTER = 30_000;
const LONGEST_BACKOFF = 15 * MINUTE;

/** Each listener costs airtime, so scopes that ask one field for different values share one. */
export function liveScopes(user) {
  return LIVE_TABLES.flatMap((table) => {
    const scopes = scopesFor(user, [table]);
    const filters = scopes.flatMap(({ where }) => where);
    if (!filters.length) return scopes;
    const values = filters.map(([, , value]) => value);
    return Array.from({ length: Math.ceil(values.length / JOINED) }, () => ({
      table,
      where: [[filters[0][0], 'in', values.splice(0, JOINED)]],
    }));
  });
}

/** Keeps the stream open while it is wanted. Nothing waits for it: all that it brings, a check-in would bring later. */
export function createLive({ remote, cache, clock, link }, { onRecords, onChange }) {
  const [givingWay, patience, backoff] = [createTimer(), createTimer(), createTimer()];
  let scopes = [];
  let stream;
  // How many streams in a row did not last.
  let drops = 0;

  function hangUp() {
    if (!stream) return;
    drops = clock.uptime() - stream.liveAt > SETTLED_AFTER ? 0 : drops + 1;
    stream.hangUp();
    stream = undefined;
    patience.stop();
  }

  function drop() {
    hangUp();
    backoff.start(Math.min(500 * 2 ** drops, LONGEST_BACKOFF), onChange);
    // The link has gone, or a listener was refused because the User has changed.
    link.check();
  }

  function dial(checkedInAt) {
    const since = checkedInAt - OVERLAP;
    stream = { newest: since };
    stream.hangUp = remote.listen(scopes, since, {
      onDrop: drop,
      onLive() {
        stream.liveAt = clock.uptime();
        patience.stop();
      },
      onRecords(table, records) {
        stream.newest = Math.max(stream.newest, ...records.map(({ syncedAt }) => syncedAt));
        onRecords(table, records);
      },
    });
    patience.start(DIAL_ALLOWS.time + remote.meter.up.timeFor(DIAL_ALLOWS.bytes) * (drops + 1), drop);
  }

  const isLive = () => stream?.liveAt !== undefined;

  return {
    isLive,
    /** Where the stream does not last, it lets a `busy` link's work go first, or dialling could take all there is. */
    wake({ wanted, busy, checkedInAt }) {
      const next = wanted ? liveScopes(cache.user()) : [];
      if (!dequal(next, scopes)) {
        hangUp();
        scopes = next;
        if (wanted && drops) givingWay.start(GIVES_WAY_FOR[drops - 1] ?? GIVES_WAY_FOR.at(-1), onChange);
      }
      const waits = backoff.isRunning() || (busy && givingWay.isRunning());
      if (scopes.length && !stream && !waits) dial(checkedInAt);
    },
    /** A stream can stall and not say so. That shows when a page brings what it should have brought long before. */
    compare(table, records) {
      const wasMissed = ({ syncedAt }) => syncedAt > stream.newest && clock.now() - syncedAt > SETTLED_AFTER;
      if (isLive() && LIVE_TABLES.includes(table) && records.some(wasMissed)) hangUp();
    },
    endBackoffs() {
      backoff.stop();
      givingWay.stop();
    },
  };
}
