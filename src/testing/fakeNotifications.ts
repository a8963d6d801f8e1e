import type { NotificationRequestInput } from 'expo-notifications';

type Listener = (event: unknown) => void;

function createEmitter() {
  const listeners = new Set<Listener>();
  return {
    addListener(listener: Listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event: unknown) => Promise.all([...listeners].map((listener) => listener(event))),
  };
}

const arrivals = createEmitter();
const taps = createEmitter();
const tokens = createEmitter();
let lastResponse: unknown = null;
let scheduledRequests: NotificationRequestInput[] = [];

/** What the operating system does to the app. */
export const notificationSystem = {
  deliverNotification: (data: object) => arrivals.emit({ request: { content: { data } } }),
  tapNotification(data: object) {
    lastResponse = { notification: { request: { content: { data } } } };
    return taps.emit(lastResponse);
  },
  changeToken: tokens.emit,
  listScheduledRequests: () => scheduledRequests,
};

/** The part of expo-notifications that the app calls. */
export const fakeNotificationsModule = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getDevicePushTokenAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addPushTokenListener: tokens.addListener,
  addNotificationReceivedListener: arrivals.addListener,
  addNotificationResponseReceivedListener: taps.addListener,
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
  scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) => {
    scheduledRequests.push(request);
  }),
  async cancelAllScheduledNotificationsAsync() {
    scheduledRequests = [];
  },
};
