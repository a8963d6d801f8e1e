import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { planReminders } from '@/lib/reminders/reminderPlan';
import { buildUser } from '@/testing/factories';
import { createFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderHookInApp } from '@/testing/renderHookInApp';

import { useReminderSchedule } from './useReminderSchedule';

const user = buildUser({ reminderTime: '21:00' });

async function renderSchedule() {
  const { services } = await renderHookInApp(useReminderSchedule, { user });
  await waitFor(() => expect(services.reminders.replaceAll).toHaveBeenCalled());
  return services.reminders;
}

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

test('schedules reminders at launch', async () => {
  const reminders = await renderSchedule();

  expect(reminders.replaceAll.mock.calls).toEqual([[planReminders('21:00')]]);
});

test('schedules 21:00 again on foreground, offline too, so Android adopts a new timezone', async () => {
  const reminders = await renderSchedule();
  await act(async () => onlineManager.setOnline(false));

  await returnToForeground();

  await waitFor(() => expect(reminders.replaceAll).toHaveBeenCalledTimes(2));
  expect(reminders.replaceAll).toHaveBeenLastCalledWith(planReminders('21:00'));
});

test('follows a changed reminder time', async () => {
  const reminders = await renderSchedule();
  mockApi.onGet('/me').reply(200, { ...user, reminderTime: '07:30' });

  await returnToForeground();

  await waitFor(() =>
    expect(reminders.replaceAll).toHaveBeenLastCalledWith(planReminders('07:30')),
  );
});

test('schedules nothing without permission', async () => {
  const { push, reminders } = createFakeServices();
  push.getPermission.mockResolvedValue('blocked');
  await renderHookInApp(useReminderSchedule, { user, services: { push, reminders } });
  await waitFor(() => expect(push.getPermission).toHaveBeenCalled());

  await returnToForeground();

  expect(reminders.replaceAll).not.toHaveBeenCalled();
});
