import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { CHANNEL } from './notifier';

const TASK = 'send-waiting-work';
// In minutes: the least that Android allows. iOS chooses its own times.
const EVERY = 15;
const inOrder = pLimit(1);

/** Call as the bundle loads, since the system starts it with no screens to run the task. */
export const whileClosed = (work) => defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success));

/**
 * With a notice, has the system run the task from now on and show `{ title, body, link }` after its `delay`.
 * With none, calls that notification off.
 */
export const noteWaitingWork = (userId, notice) =>
  inOrder(async () => {
    const identifier = `waiting-${userId}`;
    if (!notice) return Notifications.cancelScheduledNotificationAsync(identifier);
    const { title, body, link, delay } = notice;
    await registerTaskAsync(TASK, { minimumInterval: EVERY });
    return Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: { link } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(delay / 1000),
        channelId: CHANNEL,
      },
    });
  });
