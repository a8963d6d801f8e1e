import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.morrow.mobile';
const BACKGROUND_COLOR = '#23263F';
const ICON_BACKGROUND_COLOR = '#3E4260';

const CAMERA_PERMISSION_TEXT =
  'Morrow uses the camera to take the one selfie that your portraits are made from.';

/** Libraries declare these, and Morrow uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** Repeats the reasons in the dependencies' manifests, which Apple may not read from a static pod. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const COLLECTED_DATA_TYPES = [
  { name: 'EmailAddress', isLinked: true },
  { name: 'UserID', isLinked: true },
  { name: 'DeviceID', isLinked: true },
  { name: 'PhotosorVideos', isLinked: true },
  { name: 'Health', isLinked: true },
  { name: 'Fitness', isLinked: true },
  { name: 'PurchaseHistory', isLinked: true },
  { name: 'CustomerSupport', isLinked: true },
  { name: 'CrashData', isLinked: false },
];

const config: ExpoConfig = {
  name: 'Morrow',
  slug: 'morrow',
  scheme: 'morrow',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Morrow adds a portrait to your library when you choose Save Image while sharing it.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(({ name, isLinked }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    // A backup would keep an account's logs after the account is deleted.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        photosPermission: 'Morrow opens only the photo that you choose for your portraits.',
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ICON_BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
