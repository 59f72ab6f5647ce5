import type {
  Coordinates,
  LocalNotification,
  PermissionStatus,
} from '@humraah/frontend/src/device/device';

/** Where the stand-in phone keeps its state, which a browser test may write before the app starts. */
export const PHONE_STATE_KEY = 'preview.phone';

export type Permission = 'location' | 'backgroundLocation' | 'notifications' | 'camera';

export interface PhoneState {
  position: Coordinates & { heading?: number | null };
  locationServicesOn: boolean;
  /** One that is left out is granted. One that is `undetermined` is granted when the app asks. */
  permissions: Partial<Record<Permission, PermissionStatus>>;
  hasUpiApp: boolean;
  openedLinks: string[];
  shownNotifications: LocalNotification[];
}
