import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Fix, TrackingNotice, Unsubscribe } from '../device';
import { createFixThrottle, toFix, UPDATE_OPTIONS } from './fixes';

const TASK_NAME = 'humraah.tracking';

type FixesHandler = (fixes: Fix[]) => Promise<void>;

let handleFixes: FixesHandler | undefined;
let isDue = createFixThrottle();

// The phone may load the app only to run this task, and forgets a task that it finds undefined.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error) return;
  const fixes = data.locations
    .map(toFix)
    .sort((a, b) => a.atMs - b.atMs)
    .filter(isDue);
  if (fixes.length > 0) await handleFixes?.(fixes);
});

export function onBackgroundFixes(handler: FixesHandler): Unsubscribe {
  handleFixes = handler;
  return () => {
    if (handleFixes === handler) handleFixes = undefined;
  };
}

export async function startBackgroundTracking(notice: TrackingNotice): Promise<boolean> {
  // With location switched off, Android accepts the task and then never runs it.
  if (isRunningInExpoGo() || !(await Location.hasServicesEnabledAsync())) return false;

  // A clock that was set back would otherwise silence tracking until it caught up.
  isDue = createFixThrottle();
  try {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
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
