import { DAY } from '@/domain/dates';
import { noteError } from '@/src/diagnostics';

/** Gives `remind()`, which keeps a notification set for each whole day that the user's oldest change has waited. */
export function createReminder(device, { cache, queue, clock }) {
  let told = {};

  return function remind() {
    const [changes, now] = [queue.changes(), clock.now()];
    if (changes === told.changes) return;
    const oldest = changes.reduce((time, { savedAt }) => Math.min(time, savedAt), now);
    const days = Math.floor((now - oldest) / DAY) + 1;
    const dueAt = changes.length ? oldest + days * DAY : null;
    const notice = dueAt && {
      title: `Your work has waited ${days > 1 ? `${days} days` : 'a day'}`,
      body: 'Some changes are still only on this phone. Open Middlewatch when you have a link.',
      link: '/feed?changes=1',
      delay: dueAt - now,
    };
    if (dueAt !== told.dueAt) device.noteWaitingWork(cache.user().id, notice).catch(noteError);
    told = { changes, dueAt };
  };
}
