import type {
  DeviceLocation,
  Fix,
  LocationPermission,
  PermissionStatus,
  PositionResult,
  Unsubscribe,
} from '@humraah/frontend/src/device/device';

import { getPermission, phoneStore, requestPermission } from './phone-store';

const FIX_EVERY_MS = 5000;

let handleFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
let stopTracking: Unsubscribe | undefined;

function describePermission(status: PermissionStatus): LocationPermission {
  return { status, precise: status === 'granted' };
}

function locate(): PositionResult {
  const { position, locationServicesOn } = phoneStore.getState();
  if (getPermission('location') !== 'granted') return { status: 'no_permission' };
  if (!locationServicesOn) return { status: 'services_off' };
  const { lat, lon, heading = null } = position;
  return {
    status: 'found',
    fix: { lat, lon, heading, accuracyM: 5, atMs: Date.now(), mocked: false },
  };
}

function watchFixes(onFix: (fix: Fix) => void, intervalMs = FIX_EVERY_MS): Unsubscribe {
  function report(): void {
    const result = locate();
    if (result.status === 'found') onFix(result.fix);
  }
  const timer = setInterval(report, intervalMs);
  const stopWatchingMoves = phoneStore.subscribe((state, before) => {
    if (state.position !== before.position) report();
  });
  report();
  return () => {
    clearInterval(timer);
    stopWatchingMoves();
  };
}

export const location: DeviceLocation = {
  getForegroundPermission: async () => describePermission(getPermission('location')),
  requestForegroundPermission: async () => describePermission(requestPermission('location')),
  getBackgroundPermission: async () => getPermission('backgroundLocation'),
  requestBackgroundPermission: async () => requestPermission('backgroundLocation'),
  areServicesOn: async () => phoneStore.getState().locationServicesOn,
  getPosition: async () => locate(),
  async watchPosition(onFix, intervalMs) {
    if (getPermission('location') !== 'granted') throw new Error('Location is not allowed.');
    return watchFixes(onFix, intervalMs);
  },
  canTrackInBackground: true,
  async startBackgroundTracking(_notice, intervalMs) {
    await location.stopBackgroundTracking();
    if (getPermission('location') !== 'granted') return false;
    stopTracking = watchFixes((fix) => void handleFixes?.([fix]), intervalMs);
    return true;
  },
  async stopBackgroundTracking() {
    stopTracking?.();
    stopTracking = undefined;
  },
  isBackgroundTracking: async () => stopTracking !== undefined,
  onBackgroundFixes(handler) {
    handleFixes = handler;
    return () => void (handleFixes = undefined);
  },
};
