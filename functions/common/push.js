import { transact } from './store.js';

export const notificationId = (key, userId) => `${key}_${userId}`;

/**
 * PushService.send: a running app shows each Notification as it arrives. `key` names the occasion, and however
 * often it is sent, each person gets it once. Gives those who were told now, whom a push vendor would wake.
 */
export const sendPush = (orgId, userIds, { key, ...message }) =>
  transact(orgId, async ({ get, write }) => {
    const people = [...new Set(userIds)];
    const earlier = await Promise.all(
      people.map((userId) => get('notifications', notificationId(key, userId))),
    );
    const untold = people.filter((_, index) => !earlier[index]);
    const now = Date.now();
    for (const userId of untold)
      write('notifications', notificationId(key, userId), {
        ...message,
        userId,
        createdAt: now,
        updatedAt: now,
      });
    return untold;
  });
