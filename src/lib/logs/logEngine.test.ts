import { createApiClient } from '@/lib/api/client';
import { buildLog, serveLogs } from '@/testing/fakeLogServer';
import { mockApi } from '@/testing/mockApi';

import { listEntries, listRejectedEntries } from './entries';
import { createLogActions } from './logActions';
import { createLogApi } from './logApi';
import { LogEngine } from './logEngine';
import type { LogEngineOptions } from './logEngine';
import { mergeServerVersions } from './logState';
import { createLogStorage } from './logStorage';

const RANGE = { from: '2027-01-04', to: '2027-01-24' };
const WATER = { date: '2027-01-13', type: 'water', value: 250 } as const;
const SLEEP = { date: '2027-01-13', type: 'sleep', value: 7 } as const;
const OFFLINE = { isOnline: () => false };

async function startDevice(options: Partial<LogEngineOptions> = {}) {
  const storage = createLogStorage('account');
  const engine = new LogEngine(await storage.readState(), {
    api: createLogApi(createApiClient('')),
    storage,
    isOnline: () => true,
    isSessionActive: () => true,
    onStorageError: jest.fn(),
    ...options,
  });
  return {
    engine,
    ...createLogActions(engine, () => new Date()),
    listEntries: () => listEntries(engine.store.getState()),
    listRejectedEntries: () => listRejectedEntries(engine.store.getState()),
  };
}

test('an entry is pending before any response arrives', async () => {
  serveLogs();
  const device = await startDevice();

  device.addLog(WATER);

  expect(device.listEntries()).toMatchObject([{ value: 250, syncState: 'pending' }]);
});

test('an offline entry survives a restart and a fetch that lacks it, then syncs', async () => {
  serveLogs();
  (await startDevice(OFFLINE)).addLog(WATER);
  const device = await startDevice();

  await device.engine.fetchRange(RANGE);
  expect(device.listEntries()).toMatchObject([{ syncState: 'pending' }]);
  await device.engine.flush();

  expect(device.listEntries()).toMatchObject([{ syncState: 'synced' }]);
});

test('a retry after a lost response repeats the same request', async () => {
  mockApi.onPost('/logs').timeoutOnce();
  serveLogs();
  const device = await startDevice();

  device.addLog(WATER);
  await jest.advanceTimersByTimeAsync(1000);

  const [firstRequest, secondRequest] = mockApi.history.post;
  expect(secondRequest?.data).toBe(firstRequest?.data);
  expect(device.listEntries()).toMatchObject([{ syncState: 'synced' }]);
});

test('the retry delay doubles', async () => {
  mockApi.onPost('/logs').reply(503);
  const device = await startDevice();

  device.addLog(WATER);
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(mockApi.history.post).toHaveLength(4);
});

test.each([401, 403, 404, 429])(
  'a %d without a verdict keeps the entry pending',
  async (status) => {
    mockApi.onPost('/logs').reply(status);
    const device = await startDevice();

    device.addLog(WATER);
    await device.engine.flush();

    expect(device.listEntries()).toMatchObject([{ syncState: 'pending' }]);
  },
);

test.each([
  [409, { code: 'week_closed' }],
  [500, {}],
])('an entry answered with %d does not block the queue', async (status, body) => {
  mockApi.onPost('/logs', { asymmetricMatch: ({ type }) => type === 'sleep' }).reply(status, body);
  const server = serveLogs();
  const device = await startDevice();

  device.addLog(SLEEP);
  device.addLog(WATER);
  await device.engine.flush();

  expect(server.listLiveRows()).toMatchObject([WATER]);
});

async function startDeviceWithRejection() {
  mockApi.onPost('/logs').replyOnce(409, { code: 'week_closed' });
  const server = serveLogs();
  const device = await startDevice();
  device.addLog(WATER);
  await device.engine.flush();
  return { device, server };
}

test('a rejected entry keeps its reason across a restart', async () => {
  await startDeviceWithRejection();

  expect((await startDevice()).listRejectedEntries()).toMatchObject([{ reason: 'weekClosed' }]);
});

test('a rejected entry can be moved to another date', async () => {
  const { device, server } = await startDeviceWithRejection();

  device.listRejectedEntries().forEach((entry) => device.moveRejectedLog(entry, '2027-01-18'));
  await device.engine.flush();

  expect(server.listLiveRows()).toMatchObject([{ date: '2027-01-18', value: 250 }]);
  expect(device.listRejectedEntries()).toEqual([]);
});

test('a rejected entry can be discarded', async () => {
  const { device } = await startDeviceWithRejection();

  device.listRejectedEntries().forEach(device.discardRejectedLog);

  expect([...device.listRejectedEntries(), ...device.listEntries()]).toEqual([]);
});

test('a stale fetch does not hide a newer synced write', async () => {
  const staleVersion = buildLog({ value: 250 });
  serveLogs([staleVersion]);
  const device = await startDevice();
  device.editLog(staleVersion, 500);
  await device.engine.flush();

  device.engine.applyChange((state) => mergeServerVersions(state, [staleVersion]));

  expect(device.listEntries()).toMatchObject([{ value: 500 }]);
});

test('an edit outranks a version stamped in the future', async () => {
  const entry = buildLog({ updatedAt: '2030-01-01T00:00:00Z' });
  const server = serveLogs([entry]);
  const device = await startDevice();
  await device.engine.fetchRange(RANGE);

  device.editLog(entry, 500);
  await device.engine.flush();

  expect(server.listLiveRows()).toMatchObject([{ value: 500 }]);
});

test('undoing an addition whose request is running deletes it on the server', async () => {
  const server = serveLogs();
  const device = await startDevice();

  device.addLog(WATER)();
  await device.engine.flush();

  expect(server.rows).toMatchObject([{ isDeleted: true }]);
});

test('undoing a second sleep log restores the first', async () => {
  const device = await startDevice(OFFLINE);
  device.addLog(SLEEP);

  device.addLog({ ...SLEEP, value: 9 })();

  expect(device.listEntries()).toMatchObject([{ value: 7 }]);
});

describe('an Undo just after the close', () => {
  const CLOSE_TIME_MS = Date.parse('2027-01-17T19:00:00Z');

  async function undoAcrossClose(device, writeChange) {
    jest.setSystemTime(CLOSE_TIME_MS - 1000);
    const undo = writeChange();
    await device.engine.flush();
    jest.setSystemTime(CLOSE_TIME_MS + 1000);
    undo();
    return Date.parse(device.listEntries()[0].updatedAt);
  }

  test('of an unsent deletion restores a late log, which the server accepts', async () => {
    const device = await startDevice(OFFLINE);
    device.addLog(WATER);

    const stampMs = await undoAcrossClose(device, () => device.deleteLog(device.listEntries()[0]));

    expect(stampMs).toBeLessThan(CLOSE_TIME_MS);
  });

  test('of a synced deletion is a write after the close, which the server rejects', async () => {
    serveLogs();
    const device = await startDevice();
    device.addLog(WATER);

    const stampMs = await undoAcrossClose(device, () => device.deleteLog(device.listEntries()[0]));

    expect(stampMs).toBeGreaterThan(CLOSE_TIME_MS);
  });
});

test('undoing a move restores the sleep entry that it replaced, and the rejected entry', async () => {
  mockApi.onPost('/logs').replyOnce(409, { code: 'week_closed' });
  serveLogs();
  const device = await startDevice();
  device.addLog({ ...SLEEP, date: '2027-01-10', value: 5 });
  device.addLog(SLEEP);
  await device.engine.flush();

  device.moveRejectedLog(device.listRejectedEntries()[0], SLEEP.date)();

  expect(device.listEntries()).toMatchObject([SLEEP]);
  expect(device.listRejectedEntries()).toMatchObject([{ date: '2027-01-10', value: 5 }]);
});

test('nothing is stored or sent after the session ends', async () => {
  const device = await startDevice({ isSessionActive: () => false });

  device.addLog(WATER);
  await device.engine.flush();

  expect((await startDevice()).listEntries()).toEqual([]);
  expect(mockApi.history.post).toEqual([]);
});

test('a storage failure is reported and the entry still syncs', async () => {
  const server = serveLogs();
  const onStorageError = jest.fn();
  const writeState = () => Promise.reject(new Error('The disk is full.'));
  const storage = { ...createLogStorage('account'), writeState };
  const device = await startDevice({ storage, onStorageError });

  device.addLog(WATER);
  await device.engine.flush();

  expect(onStorageError).toHaveBeenCalled();
  expect(server.listLiveRows()).toMatchObject([WATER]);
});
