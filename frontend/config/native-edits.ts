import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

/** This lets an offer's notification through an iOS Focus. */
export const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';

/** Removes the entitlements that a free Apple account cannot sign. */
export function withoutPaidEntitlements(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    delete mod.modResults[TIME_SENSITIVE_ENTITLEMENT];
    return mod;
  });
}

/** From Android 11 on, an app sees only the kinds of app that it declares an interest in. */
export function withUpiQuery(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    mod.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': 'upi' } }],
        },
      ],
    });
    return mod;
  });
}

/** expo-task-manager also declares background fetch, and App Review refuses an unused mode. */
export function withOnlyLocationInBackground(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
}

/** Android's date and time dialogs are teal unless the app's theme has an accent. */
export function withAccentColour(
  config: ExpoConfig,
  accent: { light: string; dark: string },
): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const name = 'colorAccent';
  const withLight = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: accent.light });
    return mod;
  });
  const withBoth = withAndroidColorsNight(withLight, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: accent.dark });
    return mod;
  });
  return withAndroidStyles(withBoth, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return mod;
  });
}
