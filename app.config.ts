import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.ebikeheartrate.app';
/** Increment for each store upload. The watch target copies it. */
const BUILD_NUMBER = 1;

// Expo transpiles this file alone, so it cannot import src/theme.
const BACKGROUND_COLORS = { light: '#F6F5F0', dark: '#0D1310' };
const ACCENT_COLORS = { light: '#0B5D3B', dark: '#4FE08F' };
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

const PURPOSE_STRINGS = {
  bluetooth: 'Bluetooth lets the app read your heart rate from your strap or band while you ride.',
  location:
    'Your location gives you speed and distance during a ride, also with the screen locked. It stays on your phone.',
  healthUpdate: 'The app saves your rides to Health, with their heart rate and distance.',
  healthShare:
    'The app looks only for rides that it saved to Health, so that sending one again makes no duplicate.',
  // Never shown: App Store Connect requires these two because linked libraries reference the APIs.
  microphone: 'The app only plays sounds. It never records and does not need your microphone.',
  motion: 'The app does not use your motion activity, and works fully without it.',
};

const config: ExpoConfig = {
  name: 'E Bike Heart Rate',
  slug: 'e-bike-heart-rate',
  scheme: 'ebikeheartrate',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLORS.light,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      // Each screen sets its own orientations, which must be a subset of these.
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        // Files in the app's container, and a backup file that the rider picked.
        NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
        // Free space before a write.
        NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
        // Elapsed time between events in the app.
        NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
        // Values that only this app reads.
        NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // The libraries' plugins add the Bluetooth, location and audio permissions.
    permissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager delivers location batches as persisted jobs, which require it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'android.permission.health.WRITE_DISTANCE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_HEART_RATE',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so the local plugins see the libraries' changes.
    './plugins/withAndroidRideService',
    './plugins/withAndroidLocationOnEverySdk',
    './plugins/withAndroidOfflineRelease',
    './plugins/withAndroidBackupRules',
    ['./plugins/withAndroidAccentColor', ACCENT_COLORS],
    './plugins/withoutUnusedIosCapabilities',
    ['expo-router', { sitemap: false }],
    [
      'expo-build-properties',
      {
        // Health Connect's client library requires API 26.
        android: { minSdkVersion: 26 },
        // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    // The text is English, and the zone ruler runs from left to right in every locale.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 192,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLORS.light }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationWhenInUsePermission: PURPOSE_STRINGS.location,
        locationAlwaysAndWhenInUsePermission: PURPOSE_STRINGS.location,
        locationAlwaysPermission: PURPOSE_STRINGS.location,
        motionUsagePermission: PURPOSE_STRINGS.motion,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: PURPOSE_STRINGS.microphone,
        recordAudioAndroid: false,
        // True would add an Android media service; cues play under the ride service.
        enableBackgroundPlayback: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: PURPOSE_STRINGS.bluetooth,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: PURPOSE_STRINGS.healthShare,
        NSHealthUpdateUsageDescription: PURPOSE_STRINGS.healthUpdate,
      },
    ],
    '@bacons/apple-targets',
  ],
};

export default config;
