import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.morrow.mobile';

const config: ExpoConfig = {
  name: 'Morrow',
  slug: 'morrow',
  scheme: 'morrow',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#23263F',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  plugins: ['expo-router'],
};

export default config;
