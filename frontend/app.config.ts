// Expo compiles only this file. tsx lets it import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from './config/app-config';
import { readReleaseSettings } from './config/release-settings';

export default function createReleaseConfig(): ExpoConfig {
  const { apiUrl, androidMapsKey, sentryDsn } = readReleaseSettings(process.env);
  return createAppConfig({
    appId: 'com.humraah.app',
    assetsDir: './assets',
    androidMapsKey,
    extra: { apiUrl, sentryDsn },
  });
}
