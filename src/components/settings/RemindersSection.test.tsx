import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { pressButton } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { createFakeServices } from '@/testing/fakeServices';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { RemindersSection } from './RemindersSection';

function MorningTimeField({ label, onChange }) {
  return <Button label={label} onPress={() => onChange(new Date(2027, 0, 11, 7, 5))} />;
}

async function renderReminders({ reminderTime = '21:00', permission = 'granted' } = {}) {
  const { push } = createFakeServices();
  push.getPermission.mockResolvedValue(permission);
  mockApi.onPatch('/me').reply(({ data }) => [200, buildUser(JSON.parse(data))]);
  await renderInApp(<RemindersSection />, {
    user: buildUser({ reminderTime }),
    services: { push, DateTimeField: MorningTimeField },
  });
  return push;
}

async function toggleReminderAndSave() {
  await pressButton(/Daily reminder/);
  await userEvent.press(screen.getByRole('switch'));
  await pressButton('Save');
}

test('saves a new time', async () => {
  await renderReminders();

  await pressButton('Daily reminder, 9:00 PM');
  await pressButton('Reminder time');
  await pressButton('Save');

  expect(await screen.findByText('7:05 AM')).toBeOnTheScreen();
});

test('turns the reminder off', async () => {
  await renderReminders();

  await toggleReminderAndSave();

  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

test('turning the reminder on requests an undetermined permission', async () => {
  const push = await renderReminders({ reminderTime: null, permission: 'undetermined' });

  await toggleReminderAndSave();

  await waitFor(() => expect(push.requestPermission).toHaveBeenCalled());
});

test('a blocked permission leads to the system settings', async () => {
  await renderReminders({ permission: 'blocked' });

  await pressButton(/Notifications are off/);

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('granting permission removes the warning', async () => {
  await renderReminders({ permission: 'undetermined' });

  await pressButton(/Notifications are off/);

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});
