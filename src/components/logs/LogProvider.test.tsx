import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLogActions } from '@/hooks/useLogActions';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { getCacheKey, getDurableKey } from '@/lib/auth/accountStorage';
import { advanceTime, pressButton, resumeApp, setOnline } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { buildLog, serveLogs } from '@/testing/fakeLogServer';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

function LogProbe() {
  const { defaultDate } = useOpenWeek();
  const { entries, loggedCount, lastSleepValue } = useWeekLogs();
  const { addLog } = useLogActions();
  return (
    <>
      <Text>Date {defaultDate}</Text>
      <Text>Logged {loggedCount}</Text>
      <Text>Last sleep {lastSleepValue}</Text>
      {entries.map((entry) => (
        <Text key={entry.id}>{`${entry.date} ${entry.syncState}`}</Text>
      ))}
      <Button
        label="Add"
        onPress={() => addLog({ date: defaultDate, type: 'water', value: 250 })}
      />
    </>
  );
}

async function renderProbe(user = buildUser()) {
  const result = await renderInApp(<LogProbe />, { user });
  await screen.findByText(/^Date/);
  return result;
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-12T23:58:00Z'));
});

test('an offline entry is pending until the device reconnects', async () => {
  serveLogs();
  await renderProbe();
  await setOnline(false);

  await pressButton('Add');
  expect(screen.getByText('2027-01-12 pending')).toBeOnTheScreen();
  await setOnline(true);

  expect(await screen.findByText('2027-01-12 synced')).toBeOnTheScreen();
});

test('foregrounding fetches the entries of another device', async () => {
  const server = serveLogs();
  await renderProbe();
  server.storeWrite(buildLog({ date: '2027-01-11' }));

  await resumeApp(new Date('2027-01-12T23:59:00Z'));

  expect(await screen.findByText('2027-01-11 synced')).toBeOnTheScreen();
});

test('an offline start shows the cached entries', async () => {
  serveLogs([buildLog({ date: '2027-01-11' })]);
  await renderProbe();
  await advanceTime(1000);
  screen.unmount();
  onlineManager.setOnline(false);

  await renderProbe();

  expect(screen.getByText('2027-01-11 synced')).toBeOnTheScreen();
});

test('a habit-day counts once, also with a value of 0, and only in the open week', async () => {
  serveLogs([
    buildLog(),
    buildLog(),
    buildLog({ type: 'exercise', value: 0 }),
    buildLog({ date: '2027-01-10' }),
    buildLog({ date: '2027-01-18' }),
  ]);

  await renderProbe();

  expect(await screen.findByText('Logged 2')).toBeOnTheScreen();
});

test('the last sleep value carries over from the previous week', async () => {
  serveLogs([buildLog({ type: 'sleep', date: '2027-01-09', value: 6.5 })]);

  await renderProbe();

  expect(await screen.findByText('Last sleep 6.5')).toBeOnTheScreen();
});

test('the date rolls over at midnight', async () => {
  await renderProbe();

  await advanceTime(2 * 60_000);

  expect(screen.getByText('Date 2027-01-13')).toBeOnTheScreen();
});

test('a log after resuming on the next day leaves the previous day alone', async () => {
  const server = serveLogs();
  await renderProbe();
  await pressButton('Add');

  await resumeApp(new Date('2027-01-13T08:00:00Z'));
  await pressButton('Add');

  expect(server.listLiveRows()).toMatchObject([{ date: '2027-01-12' }, { date: '2027-01-13' }]);
});

test('the week rolls over at the close while offline', async () => {
  jest.setSystemTime(new Date('2027-01-17T18:59:00Z'));
  await renderProbe();
  await setOnline(false);

  await advanceTime(60_000);

  expect(screen.getByText('Date 2027-01-18')).toBeOnTheScreen();
});

test('the close refetches the user', async () => {
  jest.setSystemTime(new Date('2027-01-17T18:59:00Z'));
  await renderProbe();
  mockApi.resetHistory();

  await advanceTime(60_000);

  expect(mockApi.history.get.map((request) => request.url)).toContain('/me');
});

test('an unreadable queue offers Retry and is not overwritten', async () => {
  await renderProbe();
  await pressButton('Add');
  await advanceTime(1000);
  screen.unmount();
  const getItem = jest.mocked(AsyncStorage.getItem);
  const readItem = getItem.getMockImplementation();
  getItem.mockImplementation(async (key) =>
    key.includes('logQueue') ? Promise.reject(new Error('I/O error.')) : null,
  );
  await renderInApp(<LogProbe />);
  await screen.findByText('That didn’t load');

  getItem.mockImplementation(readItem);
  await pressButton('Retry');

  expect(await screen.findByText('2027-01-12 pending')).toBeOnTheScreen();
});

test('a malformed queue is reported instead of blocking the app', async () => {
  await AsyncStorage.setItem(getDurableKey(buildUser().id, 'logQueue/v1'), '{"pending":{"');

  await renderProbe();

  expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
});

test('a malformed cache of synced entries is fetched again', async () => {
  await AsyncStorage.setItem(getCacheKey(buildUser().id, 'logs/v1'), '{"');
  serveLogs([buildLog({ date: '2027-01-11' })]);

  await renderProbe();

  expect(await screen.findByText('2027-01-11 synced')).toBeOnTheScreen();
});

test('an offline start after five weeks logs for today', async () => {
  serveLogs([buildLog()]);
  await renderProbe();
  await advanceTime(1000);
  screen.unmount();
  await setOnline(false);
  jest.setSystemTime(new Date('2027-02-17T12:00:00Z'));
  await renderProbe();

  await pressButton('Add');

  expect(screen.getByText('2027-02-17 pending')).toBeOnTheScreen();
  expect(screen.getByText('Logged 1')).toBeOnTheScreen();
});

test('a response that arrives after a sign-out stores nothing', async () => {
  let respond;
  mockApi.onPost('/logs').reply(
    ({ data }) =>
      new Promise((resolve) => {
        respond = () => resolve([200, { ...JSON.parse(data), isDeleted: false }]);
      }),
  );
  const { sessionStore } = await renderProbe();
  await pressButton('Add');
  await act(() => sessionStore.getState().session.end('signedOut'));

  respond();
  await advanceTime(1000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('after a 401 with a pending entry', () => {
  beforeEach(async () => {
    mockApi.onPost('/logs').replyOnce(401, { code: 'invalid_token' });
    const { sessionStore } = await renderProbe();
    await pressButton('Add');
    await waitFor(() => expect(sessionStore.getState().endReason).toBe('expired'));
    screen.unmount();
  });

  test('another account neither sees nor sends it', async () => {
    const server = serveLogs();

    await renderProbe(buildUser({ id: 'another-account' }));
    await advanceTime(1000);

    expect(screen.getByText('Logged 0')).toBeOnTheScreen();
    expect(server.rows).toEqual([]);
  });

  test('the same account syncs it', async () => {
    serveLogs();

    await renderProbe();

    expect(await screen.findByText('2027-01-12 synced')).toBeOnTheScreen();
  });
});
