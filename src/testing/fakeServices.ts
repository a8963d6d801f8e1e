import { createStoreBilling } from '@/lib/billing/storeBilling';
import type { Services } from '@/lib/services';

import { createFakeStoreModule } from './fakeStoreModule';

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  let storedToken: string | null = null;
  return {
    apiUrl: '',
    createBilling: (session) => createStoreBilling(createFakeStoreModule(), session),
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async (token) => {
        storedToken = token;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    fileCache: {
      findFile: jest.fn(async (name) => `file:///${name}`),
      writeFile: jest.fn(async (name) => `file:///${name}`),
      deleteFile: jest.fn(async () => undefined),
      deleteAllFiles: jest.fn(async () => undefined),
    },
    selfieFiles: {
      createUploadOptions: jest.fn(async () => ({ body: { photo: new Blob() } })),
      deleteAllFiles: jest.fn(async () => undefined),
    },
    sharing: {
      captureView: jest.fn(async () => new Uint8Array([0xff, 0xd8, 0xff, 0xd9])),
      shareFile: jest.fn(async () => undefined),
    },
    push: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getToken: jest.fn(async () => ({ token: 'device', platform: 'ios', isSandbox: false })),
      onTokenChange: jest.fn(() => jest.fn()),
      onReceive: jest.fn(() => jest.fn()),
    },
    reminders: {
      replaceAll: jest.fn(async () => undefined),
      clearAll: jest.fn(async () => undefined),
    },
    DateTimeField: () => null,
    ...overrides,
  };
}
