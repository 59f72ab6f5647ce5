import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { describe, expect, it } from 'vitest';

import { readReleaseSettings } from '../../frontend/config/release-settings';

const frontend = path.resolve(import.meta.dirname, '../../frontend');
const release = {
  API_URL: 'https://api.example.com/',
  ANDROID_MAPS_KEY: 'maps-key',
  SENTRY_DSN: '',
};

async function introspect(settings, cwd = frontend) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    { cwd, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings } },
  );
  return JSON.parse(stdout);
}

const config = await introspect(release);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

describe('a release', () => {
  it('stops with a clear message when its settings are missing', async () => {
    await expect(introspect({ API_URL: '', ANDROID_MAPS_KEY: '' })).rejects.toThrow(
      /API_URL must be .*\n- ANDROID_MAPS_KEY must be/,
    );
  });

  it.each([
    ['API_URL', undefined],
    ['API_URL', 'api.example.com'],
    ['API_URL', 'http://api.example.com'],
    ['ANDROID_MAPS_KEY', undefined],
    ['SENTRY_DSN', 'not a dsn'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => readReleaseSettings({ ...release, [name]: value })).toThrow(`${name} must be`);
  });

  it('has an example of each of its settings', () => {
    const example = parseEnv(readFileSync(path.join(frontend, '.env.example'), 'utf8'));

    expect(Object.keys(example).sort()).toEqual(Object.keys(release).sort());
  });

  it("gives the app the server's address without its last slash", () => {
    expect(config.extra).toEqual({ apiUrl: 'https://api.example.com' });
  });

  it('has every picture and sound that it names', () => {
    const pictures = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.(png|wav)/g);

    expect(pictures.filter((picture) => !existsSync(path.join(frontend, picture)))).toEqual([]);
  });
});

describe('on Android', () => {
  it('asks only for the permissions that the app uses', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    // CAMERA and POST_NOTIFICATIONS join these from their libraries' own manifests.
    expect(asked.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('carries the maps key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  it('can see UPI apps', () => {
    expect(JSON.stringify(manifest.queries)).toContain('"android:scheme":"upi"');
  });

  it('opens humraah:// links', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];

    expect(JSON.stringify(filters)).toContain('"android:scheme":"humraah"');
  });

  it('keeps cached trips out of cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('on iOS', () => {
  it('declares only the purposes that its code needs', () => {
    expect(promptKeys.toSorted()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(promptKeys)("words %s itself instead of using a library's default", (key) => {
    expect(infoPlist[key]).toContain('Humraah');
  });

  it.each(promptKeys)('has %s in Hindi', (key) => {
    expect(config.locales.hi.ios[key]).toContain('हमराह');
  });

  it('runs in the background for location alone', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('can see UPI apps', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
      'upi',
      'tez',
      'phonepe',
      'paytmmp',
      'bhim',
    ]);
  });

  it('opens humraah:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('humraah');
  });

  it('starts in a scene, as iOS 27 requires', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('may send time-sensitive notifications', () => {
    expect(config._internal.modResults.ios.entitlements).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('has a development build that a free Apple account can sign', async () => {
    const development = await introspect({}, path.join(frontend, '../dev/phone'));

    expect(development._internal.modResults.ios.entitlements).toEqual({});
  });

  it('allows no plain http beyond the local network', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
