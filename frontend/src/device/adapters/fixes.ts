import { Accuracy, type LocationObject, type LocationOptions } from 'expo-location';

import type { Fix } from '../device';

export const DEFAULT_INTERVAL_MS = 5000;
/** Android can deliver a position slightly early, and dropping it would double the gap. */
const JITTER_MS = 500;

export const UPDATE_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  timeInterval: DEFAULT_INTERVAL_MS,
  // Android otherwise waits for 50 m of movement, and a parked driver would fall silent.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** For a value that it does not know, iOS gives a negative number and Android gives zero. */
function nullIfUnknown(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

export function toFix({ coords, timestamp, mocked }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    heading: nullIfUnknown(coords.heading),
    accuracyM: nullIfUnknown(coords.accuracy),
    atMs: Math.round(timestamp),
    mocked: mocked ?? false,
  };
}

/** iOS ignores `timeInterval` and reports every second, and both systems can repeat a fix. */
export function createFixThrottle(): (fix: Fix, intervalMs: number) => boolean {
  let lastAtMs = -Infinity;
  return (fix, intervalMs) => {
    if (fix.atMs - lastAtMs < intervalMs - JITTER_MS) return false;
    lastAtMs = fix.atMs;
    return true;
  };
}
