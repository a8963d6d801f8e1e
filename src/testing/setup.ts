/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot use imports. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { hideToast } from '@/lib/toastStore';

import { failOnConsole } from './failOnConsole';
import { mockApi } from './mockApi';
import { setTimezone } from './timezone';

/** The Wednesday of `buildUser`'s open week. */
const START_TIME = new Date('2027-01-13T12:00:00Z');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: false }]),
}));
jest.mock('expo-router', () => ({
  router: {
    push: jest.fn(),
    navigate: jest.fn(),
    replace: jest.fn(),
    back: jest.fn(),
    dismissTo: jest.fn(),
    canDismiss: jest.fn(),
    dismissAll: jest.fn(),
  },
}));
require('react-native-gesture-handler/jestSetup');

failOnConsole();

beforeEach(async () => {
  // No result depends on the machine's clock, timezone or speed, and no timer outlives its test.
  jest.useFakeTimers({ now: START_TIME });
  setTimezone('UTC');
  jest.clearAllMocks();
  mockApi.reset();
  hideToast();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});
