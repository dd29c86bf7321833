import { addDays } from '@/domain/dates';
import { reachOf } from '@/domain/reach';
import { today } from './financeHelpers.js';

export const day = (offset) => addDays(today, offset);

/** Ends someone's time on Halcyon so many days ago, as the server would. With `to`, they joined her the day after. */
export function leave(server, userId, daysAgo, { to, ...fields } = {}) {
  server.put('assignments', { id: userId, endDate: day(-daysAgo), vessel: { name: 'Halcyon' }, ...fields });
  if (to)
    server.put('assignments', {
      id: `${userId}2`,
      userId,
      vesselId: to,
      rank: 'Bosun',
      startDate: day(1 - daysAgo),
    });
  const posts = server.all('assignments').filter((post) => post.userId === userId);
  server.put('users', { id: userId, ...reachOf(posts, Date.now()) });
  return server;
}
