import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { pressButton, setOnline } from '@/testing/actions';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('shows the app version', async () => {
  await renderInApp(<SettingsScreen />);

  expect(await screen.findByText('Morrow 1.2.3')).toBeOnTheScreen();
});

test('offline, says that changes need a connection', async () => {
  await renderInApp(<SettingsScreen />);
  await screen.findByText('user@example.com');

  await setOnline(false);

  expect(screen.getByText(/Changes here need a connection/)).toBeOnTheScreen();
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])('%s opens %s', async (name, path) => {
  await renderInApp(<SettingsScreen />);

  await pressButton(name);

  expect(openBrowserAsync).toHaveBeenCalledWith(path);
});

test('shares the exported logs', async () => {
  mockApi.onGet('/logs/export').reply(200, 'date,type,value');
  const { services } = await renderInApp(<SettingsScreen />);

  await pressButton(/Export logs/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), 'text/csv'),
  );
});

test('Export is enabled again although the share sheet never reports a result', async () => {
  mockApi.onGet('/logs/export').reply(200, 'date,type,value');
  const { services } = await renderInApp(<SettingsScreen />);
  jest.mocked(services.sharing.shareFile).mockReturnValue(new Promise(jest.fn()));
  await pressButton(/Export logs/);

  await pressButton(/Export logs/);

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(2));
});

test('deletes all portraits after confirmation', async () => {
  mockApi.onDelete('/portraits').reply(204);
  await renderInApp(<SettingsScreen />);

  await pressButton('Delete portraits');
  await pressButton('Delete all');

  expect(await screen.findByText('Your portraits are deleted.')).toBeOnTheScreen();
});
