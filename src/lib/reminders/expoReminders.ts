import * as Notifications from 'expo-notifications';

import { createChannels, REMINDER_CHANNEL_ID } from '@/lib/push/channels';

import type { Reminders, WeeklyReminder } from './reminders';

let lastOperation = Promise.resolve();

/** Operations run in order, so one that is in flight cannot schedule after `clearAll`. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function scheduleReminder({ title, body, ...time }: WeeklyReminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: REMINDER_CHANNEL_ID,
      ...time,
    },
  });
}

export const expoReminders: Reminders = {
  replaceAll: (reminders) =>
    enqueueOperation(async () => {
      await createChannels();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) {
        await scheduleReminder(reminder);
      }
    }),

  clearAll: () =>
    enqueueOperation(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
};
