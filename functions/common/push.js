import { transact } from './store.js';

/** PushService.send. `key` names the occasion: however often it is sent, each person gets it once. */
export const sendPush = (orgId, userIds, { key, ...message }) =>
  transact(orgId, async ({ get, write }) => {
    const idFor = (userId) => `${key}_${userId}`;
    const people = [...new Set(userIds)];
    const earlier = await Promise.all(people.map((userId) => get('notifications', idFor(userId))));
    const untold = people.filter((_, index) => !earlier[index]);
    const now = Date.now();
    for (const userId of untold)
      write('notifications', idFor(userId), { ...message, userId, createdAt: now, updatedAt: now });
    return untold;
  });
