import type { Language } from '@humraah/contract';
import type { ExpoConfig } from 'expo/config';

import {
  TIME_SENSITIVE_ENTITLEMENT,
  withAccentColour,
  withOnlyLocationInBackground,
  withUpiQuery,
} from './native-edits';
import { englishPrompts, hindiPrompts } from './permission-prompts';

const BRAND_GREEN = '#047857';
const BRAND_GREEN_ON_DARK = '#34D399';
const NIGHT = '#0C1217';

/** The phone itself shows these: the app's name and its permission prompts. */
const NATIVE_WORDS = {
  en: { ios: englishPrompts },
  hi: {
    ios: { ...hindiPrompts, CFBundleDisplayName: 'हमराह' },
    android: { app_name: 'हमराह' },
  },
} satisfies Record<Language, object>;

interface AppConfigOptions {
  /** The iOS bundle id and the Android package name. */
  appId: string;
  /** The path of frontend/assets from the folder of the app.config.ts that calls this. */
  assetsDir: string;
  androidMapsKey?: string;
  /** What the entry point reads through expo-constants. */
  extra?: ExpoConfig['extra'];
}

function listPlugins({ assetsDir, androidMapsKey }: AppConfigOptions): ExpoConfig['plugins'] {
  const notificationIcon = `${assetsDir}/notification-icon.png`;
  return [
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishPrompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          englishPrompts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: englishPrompts.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPrompts.NSCameraUsageDescription,
        photosPermission: englishPrompts.NSPhotoLibraryUsageDescription,
        microphonePermission: englishPrompts.NSMicrophoneUsageDescription,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: notificationIcon, color: BRAND_GREEN, sounds: [`${assetsDir}/offer_ring.wav`] },
    ],
    [
      'expo-audio',
      {
        microphonePermission: englishPrompts.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    // Without scenes, an app that is built with Xcode 27 stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: Object.keys(NATIVE_WORDS) }],
    [
      'expo-splash-screen',
      {
        image: `${assetsDir}/splash.png`,
        imageWidth: 200,
        backgroundColor: BRAND_GREEN,
        dark: { backgroundColor: NIGHT },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ];
}

/** The native side of the app, the same for a release and for a development build. */
export function createAppConfig(options: AppConfigOptions): ExpoConfig {
  const { appId, assetsDir, extra } = options;
  const config: ExpoConfig = {
    name: 'Humraah',
    slug: 'humraah',
    scheme: 'humraah',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_GREEN,
    icon: `${assetsDir}/icon.png`,
    locales: NATIVE_WORDS,
    ios: {
      bundleIdentifier: appId,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      entitlements: { [TIME_SENSITIVE_ENTITLEMENT]: true },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        CFBundleAllowMixedLocalizations: true,
        LSApplicationQueriesSchemes: ['upi', 'tez', 'phonepe', 'paytmmp', 'bhim'],
      },
    },
    android: {
      package: appId,
      versionCode: 1,
      // Cached trips and queued positions stay on the phone, out of cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDir}/adaptive-icon.png`,
        monochromeImage: `${assetsDir}/monochrome-icon.png`,
        backgroundColor: BRAND_GREEN,
      },
      // Background fixes arrive as jobs that survive a reboot. Without this, the first one crashes.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // WRITE_EXTERNAL_STORAGE is not blocked: the camera refuses without it up to Android 9.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: listPlugins(options),
    extra,
  };
  const accent = { light: BRAND_GREEN, dark: BRAND_GREEN_ON_DARK };
  return withAccentColour(withUpiQuery(withOnlyLocationInBackground(config)), accent);
}
