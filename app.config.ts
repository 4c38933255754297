import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const BLUE = '#0065F4';
const NAVY = '#0A2A5E';

const identifier = process.env.APP_IDENTIFIER ?? 'app.foyer.mobile';
const androidServicesFile = process.env.GOOGLE_SERVICES_JSON;
const iosServicesFile = process.env.GOOGLE_SERVICES_PLIST;

// These plugins fail without the Firebase project's files.
const firebasePlugins =
  androidServicesFile || iosServicesFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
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
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: identifier,
    googleServicesFile: iosServicesFile,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: identifier,
    googleServicesFile: androidServicesFile,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BLUE,
    },
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'SYSTEM_ALERT_WINDOW',
    ].map((permission) => `android.permission.${permission}`),
  },
  plugins: [
    'expo-router',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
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

export default config;
