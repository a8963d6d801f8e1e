import { randomUUID } from 'node:crypto';

import type { LogVersion } from '@/lib/logs/logState';

import { mockApi } from './mockApi';

export function buildLog(overrides: Partial<LogVersion> = {}): LogVersion {
  return {
    id: randomUUID(),
    date: '2027-01-13',
    type: 'water',
    value: 250,
    updatedAt: '2027-01-11T08:00:00.000Z',
    isDeleted: false,
    ...overrides,
  };
}

/** Orders versions as the server does: by stamp, and a deletion wins a tie. */
export function getPrecedence(version: LogVersion): number {
  return 2 * Date.parse(version.updatedAt) + Number(version.isDeleted);
}

/** An in-memory copy of the server's last-write-wins rules. */
export class FakeLogServer {
  constructor(public rows: LogVersion[] = []) {}

  storeWrite(write: LogVersion): LogVersion {
    const isVersion = (row: LogVersion) =>
      row.id === write.id ||
      (row.type === 'sleep' && write.type === 'sleep' && row.date === write.date);
    const [latest] = this.rows
      .filter(isVersion)
      .sort((first, second) => getPrecedence(second) - getPrecedence(first));
    if (latest && getPrecedence(latest) >= getPrecedence(write)) {
      return latest;
    }
    const otherRows = this.rows
      .filter((row) => row.id !== write.id)
      .map((row) => (isVersion(row) ? { ...row, isDeleted: true } : row));
    this.rows = [...otherRows, write];
    return write;
  }

  listLiveRows(): LogVersion[] {
    return this.rows.filter((row) => !row.isDeleted);
  }
}

/** Answers the /logs routes from a new `FakeLogServer`. */
export function serveLogs(rows: LogVersion[] = []): FakeLogServer {
  const server = new FakeLogServer(rows);
  mockApi.onGet(/^\/logs\?/).reply(() => [200, { items: server.rows }]);
  mockApi
    .onAny(/^\/logs(\/[\da-f-]{36})?$/)
    .reply(({ data, method }) => [
      200,
      server.storeWrite({ ...JSON.parse(data), isDeleted: method === 'delete' }),
    ]);
  return server;
}
