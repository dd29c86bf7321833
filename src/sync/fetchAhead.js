import { HOUR } from '@/domain/dates';
import { StorageFault } from '@/domain/faults';
import { Refusal } from '@/domain/refusal';
import { noteError } from '@/src/diagnostics';
import { isOnHold } from '@/src/offline/airtime';
import { delayAfter } from '@/src/offline/retryPolicy';
import { wantedFiles } from '@/src/offline/wantedFiles';
import { movingChanges } from './batches';
import { createTimer } from './timer';

// Each try may cost the whole file's airtime, so after these it gets one an hour.
const QUICK_TRIES = 5;

function stateAfter(error, tries) {
  if (error instanceof Refusal) return 'missing';
  return tries < QUICK_TRIES && !(error instanceof StorageFault) ? 'coming' : 'stuck';
}

/** Fetches the files that the device should hold, one at a time, while nothing else needs the link. */
export function createFetchAhead(parts, { isCaughtUp, onChange }) {
  const { locals, link, downloads } = parts;
  let wanted = new Map();
  let fetching;

  function backOff(file, error) {
    file.state = stateAfter(error, ++file.tries);
    noteError(error);
    if (link.state() !== 'stopped')
      file.backoff.start(file.state === 'coming' ? delayAfter(file.tries) : HOUR, onChange);
  }

  async function start(file) {
    fetching = file;
    const obtain = isOnHold(locals, file.path) ? downloads.isHere : downloads.fetch;
    await obtain(file.path).then(
      (isHere) => (file.state = isHere ? 'here' : 'held'),
      (error) => backOff(file, error),
    );
    fetching = undefined;
    onChange();
  }

  const lacking = () => [...wanted.values()].filter(({ state }) => state !== 'here');

  function wake() {
    const noteOf = (path) => wanted.get(path) ?? { path, state: 'coming', tries: 0, backoff: createTimer() };
    wanted = new Map(wantedFiles(parts).map((path) => [path, noteOf(path)]));
    for (const file of lacking())
      if (file.state === 'held' && !isOnHold(locals, file.path)) file.state = 'coming';
    const next = fetching ?? lacking().find(({ state, backoff }) => state !== 'held' && !backoff.isRunning());
    if (!next) return;

    const sending = movingChanges(parts);
    const isUnwanted = !wanted.has(next.path) || isOnHold(locals, next.path);
    if (isUnwanted || sending.some(({ urgent }) => urgent)) downloads.breakOff(next.path);
    if (!fetching && !sending.length && isCaughtUp()) start(next);
  }

  return {
    wake,
    /**
     * The wanted files that are not here, as `[{ path, state }]`. The state is `coming`; `held` to save
     * airtime; `stuck` if it keeps failing or there is no room for it; or `missing` if the fleet lacks it too.
     */
    lacking: () => lacking().map(({ path, state }) => ({ path, state })),
    /** For a file that someone has fetched by opening it. */
    arrived(path) {
      if (!wanted.has(path)) return;
      wanted.get(path).state = 'here';
      onChange();
    },
    endBackoffs: () => wanted.forEach(({ backoff }) => backoff.stop()),
  };
}
