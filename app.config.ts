import type {ExpoConfig} from 'expo/config';

import {version} from './package.json';

const APP_ID = 'org.crowdcapacity.planner';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Crowd Capacity',
  slug: 'crowd-capacity',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: 'light',
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#050F77',
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      // Gradle brings these with WorkManager, which only renews old map tiles.
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WAKE_LOCK',
    ],
  },
  // The one text that the system shows on the app's behalf.
  locales: {
    es: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Tu ubicación lleva el mapa hasta donde estás.',
      },
    },
  },
  web: {output: 'single', favicon: './assets/favicon.png'},
  plugins: [
    './plugins/withLightTheme',
    './plugins/withoutRequestCache',
    // Built with the iOS 27 SDK, an app without scenes dies at launch.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    ['expo-localization', {supportedLocales: ['en', 'es']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location moves the map to where you stand.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', {androidGoogleMapsApiKey: googleMapsKey}],
  ],
  // Android's map crashes without a key, so the app must know whether to mount it.
  extra: {hasGoogleMapsKey: Boolean(googleMapsKey)},
};

export default config;
