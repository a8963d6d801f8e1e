import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { HABIT_TYPES } from '@/lib/habits';
import { FakeLogServer, getPrecedence } from '@/testing/fakeLogServer';

import { listEntries } from './entries';
import { createLogActions } from './logActions';
import type { Undo } from './logActions';
import type { LogApi } from './logApi';
import { LogEngine } from './logEngine';
import { EMPTY_LOG_STATE, getEntryKey } from './logState';
import type { LogVersion } from './logState';
import { createLogStorage } from './logStorage';

const RANGE = { from: '2027-01-11', to: '2027-01-12' };
const START_TIME_MS = Date.parse('2027-01-12T12:00:00Z');

/** A phone whose requests and responses wait in `packets` until the test delivers them. */
class Device {
  isOnline = true;
  losesResponses = false;
  packets: (() => void)[] = [];
  undo: Undo | undefined;
  engine: LogEngine;
  /** Every write that the user made on this device. */
  readonly writes = new Set<LogVersion>();

  constructor(
    private readonly name: string,
    private readonly server: FakeLogServer,
    public timeMs: number,
  ) {
    this.engine = this.createEngine(EMPTY_LOG_STATE);
  }

  get actions() {
    return createLogActions(this.engine, () => new Date(this.timeMs));
  }

  listEntries() {
    return listEntries(this.engine.store.getState());
  }

  async restart() {
    this.engine.stop();
    this.undo = undefined;
    this.engine = this.createEngine(await createLogStorage(this.name).readState());
  }

  sync() {
    void this.engine.flush();
    void this.engine.fetchRange(RANGE);
  }

  async deliverPacket(index: number) {
    this.packets.splice(index % this.packets.length, 1)[0]?.();
    await jest.advanceTimersByTimeAsync(0);
  }

  async syncFully() {
    this.isOnline = true;
    this.losesResponses = false;
    this.sync();
    do {
      await this.deliverPacket(0);
    } while (this.packets.length > 0);
  }

  private async exchange<Result>(handleRequest: () => Result): Promise<Result> {
    await new Promise<void>((resolve) => this.packets.push(resolve));
    const result = handleRequest();
    await new Promise<void>((resolve) => this.packets.push(resolve));
    return result;
  }

  private createEngine(state: typeof EMPTY_LOG_STATE) {
    const api: LogApi = {
      sendWrite: async (write) => {
        const winner = await this.exchange(() => this.server.storeWrite({ ...write }));
        return this.losesResponses ? { outcome: 'unreachable' } : { outcome: 'stored', winner };
      },
      fetchVersions: () => this.exchange(() => this.server.rows),
    };
    const engine = new LogEngine(state, {
      api,
      storage: createLogStorage(this.name),
      isOnline: () => this.isOnline,
      isSessionActive: () => true,
      onStorageError: jest.fn(),
    });
    engine.store.subscribe(({ pending }) => {
      Object.values(pending).forEach((write) => this.writes.add(write));
    });
    return engine;
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...([
      'add',
      'edit',
      'delete',
      'undo',
      'restart',
      'toggleOnline',
      'toggleLoss',
      'sync',
      'deliver',
      'syncFully',
    ] as const),
  ),
  isFirstDevice: fc.boolean(),
  type: fc.constantFrom(...HABIT_TYPES),
  date: fc.constantFrom(RANGE.from, RANGE.to),
  value: fc.nat(16),
  index: fc.nat(20),
  elapsedMs: fc.nat(2),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(device: Device, { action, type, date, value, index }: Step) {
  const entries = device.listEntries();
  const entry = entries[index % entries.length];
  const handlers = {
    add: () => (device.undo = device.actions.addLog({ date, type, value })),
    edit: () => (device.undo = entry && device.actions.editLog(entry, value)),
    delete: () => (device.undo = entry && device.actions.deleteLog(entry)),
    undo: () => device.undo?.(),
    restart: () => device.restart(),
    toggleOnline: () => (device.isOnline = !device.isOnline),
    toggleLoss: () => (device.losesResponses = !device.losesResponses),
    sync: () => device.sync(),
    deliver: () => device.deliverPacket(index),
    syncFully: () => device.syncFully(),
  };
  await handlers[action]();
}

function summarizeLogs(logs: LogVersion[]) {
  return logs.map((log) => `${getEntryKey(log)} ${log.updatedAt}`).sort();
}

function selectLatestLiveWrites(writes: LogVersion[]) {
  const oldestFirst = writes.sort((first, second) => getPrecedence(first) - getPrecedence(second));
  const latestWrites = new Map(oldestFirst.map((write) => [getEntryKey(write), write]));
  return [...latestWrites.values()].filter((write) => !write.isDeleted);
}

function sortById(logs: LogVersion[]) {
  return [...logs].sort((first, second) => first.id.localeCompare(second.id));
}

async function checkConvergence(steps: Step[], clockSkewMs: number) {
  await AsyncStorage.clear();
  const server = new FakeLogServer();
  const first = new Device('first', server, START_TIME_MS);
  const second = new Device('second', server, START_TIME_MS + clockSkewMs);

  for (const step of steps) {
    first.timeMs += step.elapsedMs;
    second.timeMs += step.elapsedMs;
    await runStep(step.isFirstDevice ? first : second, step);
  }
  for (const device of [first, second, first, second]) {
    await device.syncFully();
  }

  const expectedLogs = selectLatestLiveWrites([...first.writes, ...second.writes]);
  expect(summarizeLogs(server.listLiveRows())).toEqual(summarizeLogs(expectedLogs));
  const syncedRows = sortById(server.listLiveRows()).map((row) => ({
    ...row,
    syncState: 'synced',
  }));
  expect(sortById(first.listEntries())).toEqual(syncedRows);
  expect(sortById(second.listEntries())).toEqual(syncedRows);
}

test('two devices converge on the latest write of each entry, none lost or doubled', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
      fc.constantFrom(0, 5, -60_000),
      checkConvergence,
    ),
    { seed: 20270111, numRuns: 300 },
  );
});
