import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const BLUE = '#0065F4';
const NAVY = '#0A2A5E';

const identifier = process.env.APP_IDENTIFIER ?? 'app.foyer.mobile';
const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
const androidServicesFile = process.env.GOOGLE_SERVICES_JSON;
const iosServicesFile = process.env.GOOGLE_SERVICES_PLIST;

// These plugins fail without the Firebase project's files.
const firebasePlugins: ExpoConfig['plugins'] =
  androidServicesFile || iosServicesFile
    ? [
        // With SPM, Crashlytics' build phase reads ios/GoogleService-Info.plist, which prebuild
        // puts in a subdirectory.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
      ]
    : [];

const config: ExpoConfig = {
  name: 'Foyer',
  slug: 'foyer',
  scheme: 'foyer',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BLUE,
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: identifier,
    buildNumber,
    googleServicesFile: iosServicesFile,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // The share sheet's "Save Image" requires this text.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: englishTexts.ios.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: identifier,
    versionCode: Number(buildNumber),
    googleServicesFile: androidServicesFile,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BLUE,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_CALENDAR',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: englishTexts.ios.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BLUE, defaultChannel: 'system' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: NAVY },
    ],
    ...firebasePlugins,
  ],
};

// A function, because Expo loads this module before it sets NODE_ENV for a release bundle.
export default function getConfig(): ExpoConfig {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('a release requires an EXPO_PUBLIC_API_URL that starts with https://');
  }
  return config;
}
