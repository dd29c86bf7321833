import { isFailed } from '@/src/offline/change';
import { heldByFailure } from './batches';

function wording({ link, caughtUp, sent }, { pending, moving, failed }) {
  if (link === 'offline') return { words: ['Offline', pending && `${pending} pending`], tone: 'caution' };
  if (moving) return { words: ['Syncing', `${sent + 1} of ${sent + moving}`], tone: 'accent' };
  if (link !== 'online' || !caughtUp) return { words: ['Syncing'], tone: 'accent' };
  return { words: [!failed && 'Up to date', pending && `${pending} pending`], tone: 'good' };
}

/** What the badge says. It is "Up to date" only with nothing unsent, nothing failed and everything received. */
export function syncStatus(activity, changes) {
  const failed = changes.filter(isFailed).length;
  const pending = changes.length - failed;
  const held = heldByFailure(changes);
  const moving = changes.length - held.size;
  const { words, tone } = wording(activity, { pending, moving, failed });
  return {
    online: activity.link === 'online',
    offline: activity.link === 'offline',
    label: [...words, failed && `${failed} failed`].filter(Boolean).join(' · '),
    tone: failed ? 'danger' : tone,
    pending,
    moving,
    failed,
    held,
  };
}
