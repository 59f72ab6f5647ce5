// The phone that the app runs on. A test sets its fields, before or after launching, and reads
// what the app did with it. It outlasts a relaunch, and is new for each test.
import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

import type {
  Coordinates,
  Fix,
  LocalNotification,
  PermissionStatus,
  PhotoResult,
} from '../../../frontend/src/device/device';
import type { Line } from './network';

type Permissions = Record<'location' | 'backgroundLocation' | 'notifications', PermissionStatus>;

function newPhoneState() {
  return {
    /** Koramangala. Null is no GPS signal. */
    position: { lat: 12.9352, lon: 77.6245 } as Coordinates | null,
    isLocationOn: true,
    isLocationPrecise: true,
    isTrackingInBackground: false,
    /** The app started background tracking with this interval. */
    trackingIntervalMs: undefined as number | undefined,
    /** Asks the running app how far apart it wants its fixes. */
    getWantedIntervalMs: undefined as (() => number) | undefined,
    permissions: {
      location: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
    } as Permissions,
    /** What the user answers when asked for a permission that is undetermined or denied. */
    answers: {
      location: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
    } as Permissions,
    /** What the user picks when a date or time picker opens. Null cancels it. */
    pickedTime: null as Date | null,
    /** With `app_killed` the camera never answers, and its photo waits for the next launch. */
    photoOutcome: 'picked' as PhotoResult['status'] | 'app_killed',
    hasPendingPhoto: false,
    hasPhotoOnDisk: false,
    hasCardTokenizer: true,
    canOpenLinks: true,
    languages: ['en'],
    isKeychainLocked: false,
    keychain: new Map<string, string>(),
    storage: new Map<string, string>(),
    line: { isUp: true, calls: [], faults: new Map() } as Line,

    openedLinks: [] as string[],
    sentSms: [] as { phones: readonly string[]; text: string }[],
    shared: [] as string[],
    sharedFiles: [] as { name: string; mimeType: string; base64: string }[],
    clipboard: '',
    shownNotifications: [] as LocalNotification[],
    scheduledNotifications: [] as (LocalNotification & { at: Date })[],
    isRinging: false,
    isVibrating: false,
    isKeptAwake: false,
    isSplashShown: true,
    crashUserId: null as string | null,
    crashes: [] as unknown[],
  };
}

/** What the phone tells the running app. */
export const phoneEvents = new EventEmitter().setMaxListeners(0);

async function tellApp(event: string, ...values: unknown[]) {
  await act(async () => {
    await Promise.all(phoneEvents.listeners(event).map((listener) => listener(...values)));
  });
}

export function fixAt({ lat, lon }: Coordinates): Fix {
  return { lat, lon, heading: null, accuracyM: 5, atMs: Date.now(), mocked: false };
}

export const phone = {
  ...newPhoneState(),

  async moveTo(position: Coordinates, details?: Partial<Fix>) {
    phone.position = position;
    const fix = { ...fixAt(position), ...details };
    await tellApp('fix', fix);
    if (phone.isTrackingInBackground) await tellApp('backgroundFixes', [fix]);
  },
  async goOffline() {
    phone.line.isUp = false;
    await tellApp('network', false);
  },
  async goOnline() {
    phone.line.isUp = true;
    await tellApp('network', true);
  },
  /** The server acts on the next such call, as in `POST /wallet/topups`, but the app never hears. */
  loseNextReply(route: string) {
    phone.line.faults.set(route, 'lose_reply');
  },
  /** The next such call gets a 502 and never reaches the server. */
  failNextCall(route: string) {
    phone.line.faults.set(route, 'server_error');
  },
  failEveryCall(route: string) {
    phone.line.faults.set(route, 'down');
  },
  callsTo: (route: string) => phone.line.calls.filter((call) => call.route === route),
  sendAppToBackground: () => tellApp('appState', 'background'),
  bringAppToFront: () => tellApp('appState', 'active'),
  openLink: (url: string) => tellApp('url', url),
  receivePush: (message: unknown) => tellApp('push', message),
  tapNotification: ({ id, url }: LocalNotification) => tellApp('tap', { id, url: url ?? null }),
};

export function resetPhone() {
  Object.assign(phone, newPhoneState());
}
