import * as Notifications from 'expo-notifications';

import { notificationSystem } from '@/testing/fakeNotifications';

import { expoReminders } from './expoReminders';
import { planReminders } from './reminderPlan';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/testing/fakeNotifications').fakeNotificationsModule,
);

function listTriggers() {
  return notificationSystem.listScheduledRequests().map(({ trigger }) => trigger);
}

function buildTrigger(weekday, hour, minute) {
  return { type: 'weekly', channelId: 'reminders', weekday, hour, minute };
}

beforeEach(() => Notifications.cancelAllScheduledNotificationsAsync());

test('schedules wall-clock triggers: Monday to Saturday at the given time, Sunday at 18:00', async () => {
  await expoReminders.replaceAll(planReminders('07:05'));

  expect(listTriggers()).toEqual([
    ...[2, 3, 4, 5, 6, 7].map((weekday) => buildTrigger(weekday, 7, 5)),
    buildTrigger(1, 18, 0),
  ]);
});

test('three launches leave one Sunday reminder', async () => {
  await expoReminders.replaceAll(planReminders('21:00'));
  await expoReminders.replaceAll(planReminders('21:00'));
  await expoReminders.replaceAll(planReminders('21:00'));

  expect(listTriggers().filter(({ weekday }) => weekday === 1)).toEqual([buildTrigger(1, 18, 0)]);
});

test('concurrent calls do not double reminders', async () => {
  await Promise.all([
    expoReminders.replaceAll(planReminders('21:00')),
    expoReminders.replaceAll(planReminders('21:00')),
  ]);

  expect(listTriggers()).toHaveLength(7);
});

test('a null reminder time cancels every reminder', async () => {
  await expoReminders.replaceAll(planReminders('21:00'));

  await expoReminders.replaceAll(planReminders(null));

  expect(listTriggers()).toEqual([]);
});

test('clearAll cancels reminders that are still being scheduled', async () => {
  await Promise.all([expoReminders.replaceAll(planReminders('21:00')), expoReminders.clearAll()]);

  expect(listTriggers()).toEqual([]);
});

test('clearAll dismisses delivered notifications, also after a failed operation', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed.'));
  await expect(expoReminders.replaceAll(planReminders('21:00'))).rejects.toThrow();

  await expoReminders.clearAll();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
