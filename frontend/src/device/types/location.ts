import type { Coordinates, PermissionStatus, Unsubscribe } from './common';

export interface Fix extends Coordinates {
  heading: number | null;
  accuracyM: number | null;
  /** The position was measured at this time, by the phone's clock. */
  atMs: number;
  /** This is true if another app faked the position. Only Android can tell. */
  mocked: boolean;
}

export interface LocationPermission {
  status: PermissionStatus;
  /** This is false when the user shares only an approximate position, or none. */
  precise: boolean;
}

export type PositionResult =
  { status: 'found'; fix: Fix } | { status: 'no_permission' | 'services_off' | 'no_signal' };

/** Android shows this in the status bar for as long as tracking runs. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface DeviceLocation {
  getForegroundPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  getBackgroundPermission(): Promise<PermissionStatus>;
  /** Ask after the foreground permission and our own explanation: Android goes straight to Settings. */
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Tells whether the phone's own location switch is on. */
  areServicesOn(): Promise<boolean>;
  /** This never asks for permission, and never rejects. */
  getPosition(): Promise<PositionResult>;
  /** Reports a position at each interval while the app is open. Rejects without permission. */
  watchPosition(onFix: (fix: Fix) => void, intervalMs?: number): Promise<Unsubscribe>;
  /** This is false in Expo Go, where fixes come only from `watchPosition`. */
  canTrackInBackground: boolean;
  /**
   * Starts tracking, or restarts it, and resolves whether it now runs. Android refuses unless the
   * app is on screen. Fixes go to `onBackgroundFixes`, also while the app is open.
   */
  startBackgroundTracking(notice: TrackingNotice, intervalMs?: number): Promise<boolean>;
  stopBackgroundTracking(): Promise<void>;
  isBackgroundTracking(): Promise<boolean>;
  /**
   * Sets the one receiver of tracked fixes: in time order, once each, an interval apart. The
   * phone may start the app with no screen to deliver them, so call this outside React as the app
   * loads. The phone stays awake until the handler settles, for 15 seconds at most.
   */
  onBackgroundFixes(
    handler: (fixes: Fix[]) => Promise<void>,
    getIntervalMs?: () => number,
  ): Unsubscribe;
}
