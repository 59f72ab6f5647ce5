import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Fix, TrackingNotice, Unsubscribe } from '../device';
import { createFixThrottle, DEFAULT_INTERVAL_MS, toFix, UPDATE_OPTIONS } from './fixes';

const TASK_NAME = 'humraah.tracking';

type FixesHandler = (fixes: Fix[]) => Promise<void>;

let receiver: { handler: FixesHandler; getIntervalMs: () => number } | undefined;
let isDue = createFixThrottle();

// The phone may load the app only to run this task, and forgets a task that it finds undefined.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error || !receiver) return;
  const { handler, getIntervalMs } = receiver;
  const fixes = data.locations
    .map(toFix)
    .sort((a, b) => a.atMs - b.atMs)
    .filter((fix) => isDue(fix, getIntervalMs()));
  if (fixes.length > 0) await handler(fixes);
});

export function onBackgroundFixes(
  handler: FixesHandler,
  getIntervalMs = (): number => DEFAULT_INTERVAL_MS,
): Unsubscribe {
  receiver = { handler, getIntervalMs };
  return () => {
    if (receiver?.handler === handler) receiver = undefined;
  };
}

export async function startBackgroundTracking(
  notice: TrackingNotice,
  intervalMs = DEFAULT_INTERVAL_MS,
): Promise<boolean> {
  // With location switched off, Android accepts the task and then never runs it.
  if (isRunningInExpoGo() || !(await Location.hasServicesEnabledAsync())) return false;

  // A clock that was set back would otherwise silence tracking until it caught up.
  isDue = createFixThrottle();
  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      timeInterval: intervalMs,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // The types call false the default, but iOS pauses a parked car unless it is passed.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
    });
    return true;
  } catch {
    return false;
  }
}

export async function isBackgroundTracking(): Promise<boolean> {
  return !isRunningInExpoGo() && Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

export async function stopBackgroundTracking(): Promise<void> {
  // Stopping a task that is not running throws.
  if (await isBackgroundTracking()) await Location.stopLocationUpdatesAsync(TASK_NAME);
}
