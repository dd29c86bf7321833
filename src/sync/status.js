import { countOf } from '@/domain/describe';
import { isFailed } from '@/src/offline/change';
import { heldBy, heldByFailure, weightOf } from './batches';

/**
 * What the engine tells of itself.
 *
 * @typedef {object} Activity
 * @property {'connecting' | 'online' | 'silent' | 'offline'} link
 * @property {boolean} caughtUp
 * @property {number} sent  How many changes have gone since the queue was last empty or offline.
 * @property {{ path, left, held }[]} unsentFiles
 * @property {{ path, state }[]} lackingFiles
 * @property {{ up, down }} [rates]  The link's speed, in bytes a millisecond.
 * @property {boolean} [storageFull]
 */
export const NO_ACTIVITY = {
  link: 'connecting',
  caughtUp: false,
  sent: 0,
  unsentFiles: [],
  lackingFiles: [],
};

function wording({ link, caughtUp, sent, lackingFiles, storageFull }, { pending, moving, failed, onHold }) {
  const [coming, stuck, unasked] = ['coming', 'stuck', 'held'].map(
    (state) => lackingFiles.filter((file) => file.state === state).length,
  );
  const unsent = pending && `${pending} pending`;
  if (link === 'offline') return { words: ['Offline', unsent], tone: 'caution' };
  if (link === 'silent') return { words: ['Nothing getting through'], tone: 'caution' };
  if (moving) return { words: ['Syncing', `${sent + 1} of ${sent + moving}`], tone: 'accent' };
  if (link !== 'online' || !caughtUp) return { words: ['Syncing'], tone: 'accent' };
  if (onHold.size) return { words: ['On hold', unsent], tone: 'caution' };
  if (coming) return { words: ['Syncing', countOf(coming, 'file')], tone: 'accent' };
  if (failed) return { words: [unsent], tone: 'danger' };
  if (stuck) return { words: [`${countOf(stuck, 'file')} not fetched`], tone: 'caution' };
  if (storageFull) return { words: ['Storage full'], tone: 'caution' };
  if (unasked) return { words: ['On hold', countOf(unasked, 'file')], tone: 'caution' };
  return { words: ['Up to date'], tone: 'good' };
}

/**
 * What the badge says. It is "Up to date" only with nothing unsent, nothing failed and everything received,
 * including each wanted file that the fleet has.
 */
export function syncStatus(activity, changes) {
  const { link, unsentFiles } = activity;
  const failed = changes.filter(isFailed).length;
  const pending = changes.length - failed;
  const unsent = new Map(unsentFiles.map((file) => [file.path, file]));
  const held = heldByFailure(changes);
  const onHold = heldBy(changes, ({ files }) => files.some(({ path }) => unsent.get(path)?.held));
  const going = changes.filter((change) => !held.has(change) && !onHold.has(change));
  const { words, tone } = wording(activity, { pending, moving: going.length, failed, onHold });

  const leftOf = (file) => (file.uploaded ? 0 : (unsent.get(file.path)?.left ?? file.size));
  const fileBytesLeft = ({ files }) => files.reduce((sum, file) => sum + leftOf(file), 0);
  return {
    ...activity,
    online: link === 'online',
    offline: link === 'offline' || link === 'silent',
    label: [...words, failed && `${failed} failed`].filter(Boolean).join(' · '),
    tone: failed ? 'danger' : tone,
    pending,
    moving: going.length,
    failed,
    /** The changes that have failed or wait for one that has, and those that wait for a file on hold. */
    held,
    onHold,
    fileBytesLeft,
    bytesToSend: () => going.reduce((sum, change) => sum + weightOf(change) + fileBytesLeft(change), 0),
  };
}
