import { countOf } from '@/domain/describe';
import { isFailed } from '@/src/offline/change';
import { heldByFailure } from './batches';

function wording({ link, caughtUp, sent, lackingFiles }, { pending, moving, failed }) {
  const [coming, stuck] = ['coming', 'stuck'].map(
    (state) => lackingFiles.filter((file) => file.state === state).length,
  );
  if (link === 'offline') return { words: ['Offline', pending && `${pending} pending`], tone: 'caution' };
  if (moving) return { words: ['Syncing', `${sent + 1} of ${sent + moving}`], tone: 'accent' };
  if (link !== 'online' || !caughtUp) return { words: ['Syncing'], tone: 'accent' };
  if (coming) return { words: ['Syncing', countOf(coming, 'file')], tone: 'accent' };
  if (stuck && !failed) return { words: [`${countOf(stuck, 'file')} not fetched`], tone: 'caution' };
  return { words: [!failed && 'Up to date', pending && `${pending} pending`], tone: 'good' };
}

/**
 * What the badge says. It is "Up to date" only with nothing unsent, nothing failed and everything received,
 * including each wanted file that the fleet has.
 */
export function syncStatus(activity, changes) {
  const failed = changes.filter(isFailed).length;
  const pending = changes.length - failed;
  const held = heldByFailure(changes);
  const moving = changes.length - held.size;
  const { words, tone } = wording(activity, { pending, moving, failed });
  return {
    online: activity.link === 'online',
    offline: activity.link === 'offline',
    caughtUp: activity.caughtUp,
    lackingFiles: activity.lackingFiles,
    label: [...words, failed && `${failed} failed`].filter(Boolean).join(' · '),
    tone: failed ? 'danger' : tone,
    pending,
    moving,
    failed,
    held,
  };
}
