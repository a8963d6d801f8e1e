import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useExportLogs } from '@/hooks/useExportLogs';
import { useLogActions } from '@/hooks/useLogActions';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { buildUser } from '@/testing/factories';
import { buildLog, serveLogs } from '@/testing/fakeLogServer';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';
import { setTimezone } from '@/testing/timezone';

function LogProbe() {
  const { defaultDate } = useOpenWeek();
  const { entries, loggedCount, lastSleepValue } = useWeekLogs();
  const { addLog } = useLogActions();
  const { exportLogs } = useExportLogs();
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
      <Button label="Export" onPress={exportLogs} />
    </>
  );
}

async function renderProbe(user = buildUser()) {
  const result = await renderInApp(<LogProbe />, { user });
  await screen.findByText(/^Date/);
  return result;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function resumeAppAt(now: string) {
  await act(async () => focusManager.setFocused(false));
  jest.setSystemTime(new Date(now));
  await act(async () => focusManager.setFocused(true));
}

beforeEach(() => {
  setTimezone('UTC');
  jest.useFakeTimers({ now: new Date('2027-01-12T23:58:00Z') });
});

test('an offline entry is pending until the device reconnects', async () => {
  serveLogs();
  await renderProbe();
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Add');
  expect(screen.getByText('2027-01-12 pending')).toBeOnTheScreen();
  await act(async () => onlineManager.setOnline(true));

  expect(await screen.findByText('2027-01-12 synced')).toBeOnTheScreen();
});

test('foregrounding fetches the entries of another device', async () => {
  const server = serveLogs();
  await renderProbe();
  server.storeWrite(buildLog({ date: '2027-01-11' }));

  await resumeAppAt('2027-01-12T23:59:00Z');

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

  await resumeAppAt('2027-01-13T08:00:00Z');
  await pressButton('Add');

  expect(server.listLiveRows()).toMatchObject([{ date: '2027-01-12' }, { date: '2027-01-13' }]);
});

test('the week rolls over at the close while offline', async () => {
  jest.setSystemTime(new Date('2027-01-17T18:59:00Z'));
  await renderProbe();
  await act(async () => onlineManager.setOnline(false));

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

describe('export', () => {
  test('sends pending entries before it shares the CSV', async () => {
    mockApi.onPost('/logs').replyOnce(503);
    const server = serveLogs();
    mockApi.onGet('/logs/export').reply(() => [200, `rows: ${server.rows.length}`]);
    const { services } = await renderProbe();
    await pressButton('Add');

    await pressButton('Export');

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    expect(services.fileCache.writeFile).toHaveBeenCalledWith('morrow-logs.csv', 'rows: 1');
  });

  test('says how many entries it leaves out', async () => {
    mockApi.onPost('/logs').reply(503);
    mockApi.onGet('/logs/export').reply(200, 'date');
    await renderProbe();
    await pressButton('Add');

    await pressButton('Export');

    expect(await screen.findByText(/^1 log hasn’t synced yet/)).toBeOnTheScreen();
  });

  test('explains a network failure', async () => {
    mockApi.onGet('/logs/export').networkError();
    await renderProbe();

    await pressButton('Export');

    expect(await screen.findByText(/can’t reach Morrow/)).toBeOnTheScreen();
  });
});
