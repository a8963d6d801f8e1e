import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { DeviceServices, Services } from '@/lib/services';
import { registerApp } from '@/registerApp';

import { DevOverlays } from './DevOverlays';
import { createFakeBilling } from './FakeBilling';
import { createNotificationServices } from './push/notificationServices';

const DEFAULT_API_PORT = 8000;

/** The dev server runs on the host that serves the bundle. */
function getApiUrl(): string {
  const bundleHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEFAULT_API_PORT}`;
}

/* eslint-disable @typescript-eslint/no-require-imports -- Each module runs on one platform only. */
function createDeviceServices(): DeviceServices {
  if (Platform.OS === 'web') {
    return require('./browser/browserServices').createBrowserServices();
  }
  return require('@/phoneServices').createPhoneServices();
}
/* eslint-enable @typescript-eslint/no-require-imports */

const apiUrl = getApiUrl();
const deviceServices = createDeviceServices();

const services: Services = {
  ...deviceServices,
  ...createNotificationServices(apiUrl, deviceServices.tokenStore),
  apiUrl,
  createBilling: createFakeBilling,
};

registerApp(services, DevOverlays);
