import { waitFor } from '@testing-library/react-native';

import { planReminders } from '@/lib/reminders/reminderPlan';
import { resumeApp, setOnline } from '@/testing/actions';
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

test('schedules reminders at launch', async () => {
  const reminders = await renderSchedule();

  expect(reminders.replaceAll.mock.calls).toEqual([[planReminders('21:00')]]);
});

test('schedules 21:00 again on foreground, offline too, so Android adopts a new timezone', async () => {
  const reminders = await renderSchedule();
  await setOnline(false);

  await resumeApp();

  await waitFor(() => expect(reminders.replaceAll).toHaveBeenCalledTimes(2));
  expect(reminders.replaceAll).toHaveBeenLastCalledWith(planReminders('21:00'));
});

test('follows a changed reminder time', async () => {
  const reminders = await renderSchedule();
  mockApi.onGet('/me').reply(200, { ...user, reminderTime: '07:30' });

  await resumeApp();

  await waitFor(() =>
    expect(reminders.replaceAll).toHaveBeenLastCalledWith(planReminders('07:30')),
  );
});

test('schedules nothing without permission', async () => {
  const { push, reminders } = createFakeServices();
  push.getPermission.mockResolvedValue('blocked');
  await renderHookInApp(useReminderSchedule, { user, services: { push, reminders } });
  await waitFor(() => expect(push.getPermission).toHaveBeenCalled());

  await resumeApp();

  expect(reminders.replaceAll).not.toHaveBeenCalled();
});
