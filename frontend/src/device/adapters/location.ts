import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';

import type {
  DeviceLocation,
  Fix,
  LocationPermission,
  PermissionStatus,
  PositionResult,
  Unsubscribe,
} from '../device';
import {
  isBackgroundTracking,
  onBackgroundFixes,
  startBackgroundTracking,
  stopBackgroundTracking,
} from './background-tracking';
import { createFixThrottle, DEFAULT_INTERVAL_MS, toFix, UPDATE_OPTIONS } from './fixes';
import { toPermissionStatus } from './permission-status';

const GOOD_ENOUGH_FOR_PICKUP = { maxAge: 15_000, requiredAccuracy: 50 };
const POSITION_TIMEOUT_MS = 15_000;

function toLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const approximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return { status: toPermissionStatus(response), precise: response.granted && !approximate };
}

/** Expo Go does not declare this permission, and throws when asked about it. */
async function askAboutBackground(
  ask: () => Promise<Location.PermissionResponse>,
): Promise<PermissionStatus> {
  return isRunningInExpoGo() ? 'blocked' : toPermissionStatus(await ask());
}

/** The library has no timeout of its own, and indoors a fix may never come. */
function measurePosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No fix in time')), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync(UPDATE_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getPosition(): Promise<PositionResult> {
  try {
    // iOS reports the permission as denied while the switch is off, so the switch comes first.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'services_off' };
    const permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'no_permission' };

    const recent = await Location.getLastKnownPositionAsync(GOOD_ENOUGH_FOR_PICKUP);
    return { status: 'found', fix: toFix(recent ?? (await measurePosition())) };
  } catch {
    return { status: 'no_signal' };
  }
}

async function watchPosition(
  onFix: (fix: Fix) => void,
  intervalMs = DEFAULT_INTERVAL_MS,
): Promise<Unsubscribe> {
  const isDue = createFixThrottle();
  const options = { ...UPDATE_OPTIONS, timeInterval: intervalMs };
  const subscription = await Location.watchPositionAsync(options, (position) => {
    const fix = toFix(position);
    if (isDue(fix, intervalMs)) onFix(fix);
  });
  return () => subscription.remove();
}

export const location: DeviceLocation = {
  getForegroundPermission: () =>
    Location.getForegroundPermissionsAsync().then(toLocationPermission),
  requestForegroundPermission: () =>
    Location.requestForegroundPermissionsAsync().then(toLocationPermission),
  getBackgroundPermission: () => askAboutBackground(Location.getBackgroundPermissionsAsync),
  requestBackgroundPermission: () => askAboutBackground(Location.requestBackgroundPermissionsAsync),
  areServicesOn: Location.hasServicesEnabledAsync,
  getPosition,
  watchPosition,
  canTrackInBackground: !isRunningInExpoGo(),
  startBackgroundTracking,
  stopBackgroundTracking,
  isBackgroundTracking,
  onBackgroundFixes,
};
