import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { focusManager } from '@tanstack/react-query';
import { createElement, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type {
  DateTimePickerProps,
  Device,
  KeyValueStorage,
  MapSurfaceProps,
  PickedPhoto,
} from '../../../frontend/src/device/device';
import { fakeCardTokenizer } from '../../fakes/card-tokenizer';
import { fixAt, phone, phoneEvents } from './phone';

const PHOTO_FILE = path.join(__dirname, '../../../frontend/assets/icon.png');

const photo: PickedPhoto = {
  previewUri: `file://${PHOTO_FILE}`,
  appendTo: (form, field) =>
    form.append(field, new Blob([readFileSync(PHOTO_FILE)], { type: 'image/png' }), 'photo.png'),
};

/** `screen.getByTestId('map').props` is what the map on the screen in front was told to show. */
export function FakeMapSurface(props: MapSurfaceProps) {
  return createElement('Map', { ...props, testID: 'map' });
}

function FakeDateTimePicker({ onConfirm, onCancel }: DateTimePickerProps) {
  const answer = useEffectEvent(() =>
    phone.pickedTime ? onConfirm(phone.pickedTime) : onCancel(),
  );
  useEffect(() => void answer(), []);
  return null;
}

function listenTo(event: string) {
  return (listener: Parameters<typeof phoneEvents.on>[1]) => {
    phoneEvents.on(event, listener);
    return () => void phoneEvents.off(event, listener);
  };
}

function storageOver(entries: Map<string, string>, isLocked = () => false): KeyValueStorage {
  const open = () => {
    if (isLocked()) throw new Error('User interaction is not allowed.');
    return entries;
  };
  return {
    getItem: async (key) => open().get(key) ?? null,
    setItem: async (key, value) => void open().set(key, value),
    removeItem: async (key) => void open().delete(key),
  };
}

function askFor(name: keyof typeof phone.permissions) {
  const canAsk = ['undetermined', 'denied'].includes(phone.permissions[name]);
  if (canAsk) phone.permissions[name] = phone.answers[name];
  return phone.permissions[name];
}

async function openLink(url: string) {
  if (phone.canOpenLinks) phone.openedLinks.push(url);
  return phone.canOpenLinks;
}

function switchOn(flag: 'isRinging' | 'isVibrating') {
  phone[flag] = true;
  return () => void (phone[flag] = false);
}

let keepAwakeHolds = 0;

/** As on a real phone, the screen stays on until the last caller lets go. */
function keepAwake() {
  phone.isKeptAwake = ++keepAwakeHolds > 0;
  return () => void (phone.isKeptAwake = --keepAwakeHolds > 0);
}

const location: Device['location'] = {
  async getForegroundPermission() {
    const status = phone.permissions.location;
    return { status, precise: status === 'granted' && phone.isLocationPrecise };
  },
  requestForegroundPermission() {
    askFor('location');
    return location.getForegroundPermission();
  },
  getBackgroundPermission: async () => phone.permissions.backgroundLocation,
  requestBackgroundPermission: async () => askFor('backgroundLocation'),
  areServicesOn: async () => phone.isLocationOn,
  async getPosition() {
    if (phone.permissions.location !== 'granted') return { status: 'no_permission' };
    if (!phone.isLocationOn) return { status: 'services_off' };
    return phone.position
      ? { status: 'found', fix: fixAt(phone.position) }
      : { status: 'no_signal' };
  },
  async watchPosition(onFix) {
    const first = await location.getPosition();
    if (first.status === 'no_permission') throw new Error('Location permission is required.');
    if (first.status === 'found') onFix(first.fix);
    return listenTo('fix')(onFix);
  },
  canTrackInBackground: true,
  async startBackgroundTracking(_notice, intervalMs) {
    phone.isTrackingInBackground = phone.permissions.location === 'granted';
    phone.trackingIntervalMs = intervalMs;
    return phone.isTrackingInBackground;
  },
  stopBackgroundTracking: async () => void (phone.isTrackingInBackground = false),
  isBackgroundTracking: async () => phone.isTrackingInBackground,
  onBackgroundFixes(handler, getIntervalMs) {
    phone.getWantedIntervalMs = getIntervalMs;
    return listenTo('backgroundFixes')(handler);
  },
};

const notifications: Device['notifications'] = {
  nameChannels: async () => undefined,
  getPermission: async () => phone.permissions.notifications,
  requestPermission: async () => askFor('notifications'),
  show: async (notification) => void phone.shownNotifications.push(notification),
  async dismiss(id) {
    phone.shownNotifications = phone.shownNotifications.filter((shown) => shown.id !== id);
  },
  async dismissAll() {
    phone.shownNotifications = [];
  },
  async schedule(notification, at) {
    const others = phone.scheduledNotifications.filter(({ id }) => id !== notification.id);
    phone.scheduledNotifications = [...others, { ...notification, at }];
  },
  listScheduledIds: async () => phone.scheduledNotifications.map(({ id }) => id),
  async cancelScheduled(id) {
    phone.scheduledNotifications = phone.scheduledNotifications.filter((due) => due.id !== id);
  },
  onTap: listenTo('tap'),
};

function followAppState() {
  AppState.currentState = 'active';
  // Launches share the library, which remembers that an earlier one went to the background.
  focusManager.setFocused(undefined);
  phoneEvents.on('appState', (state) => (AppState.currentState = state));
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') phoneEvents.on('appState', listener);
    return { remove: () => void phoneEvents.off('appState', listener) };
  });
}

interface Launch extends Pick<Device, 'apiUrl' | 'Map'> {
  link?: string;
}

export function createFakeDevice({ apiUrl, Map, link }: Launch): Device {
  followAppState();
  return {
    apiUrl,
    Map,
    DateTimePicker: FakeDateTimePicker,
    location,
    notifications,
    storage: storageOver(phone.storage),
    secureStorage: storageOver(phone.keychain, () => phone.isKeychainLocked),
    photos: {
      async pick() {
        const status = phone.photoOutcome;
        phone.hasPhotoOnDisk = status === 'picked' || status === 'app_killed';
        if (status === 'picked') return { status, photo };
        if (status !== 'app_killed') return { status };
        phone.hasPendingPhoto = true;
        return new Promise(() => undefined);
      },
      async takePending() {
        const pending = phone.hasPendingPhoto
          ? { uri: photo.previewUri, type: 'image/jpeg' }
          : null;
        phone.hasPendingPhoto = false;
        return pending;
      },
      deleteAll: () => void (phone.hasPhotoOnDisk = false),
    },
    links: {
      open: openLink,
      openDirections: ({ lat, lon }) => openLink(`geo:${lat},${lon}`),
      openSettings: async () => void phone.openedLinks.push('app-settings:'),
      openLocationSwitch: async () => void phone.openedLinks.push('location-switch:'),
      async composeSms(phones, text) {
        if (phone.canOpenLinks) phone.sentSms.push({ phones, text });
        return phone.canOpenLinks;
      },
      share: async (text) => void phone.shared.push(text),
      copy: async (text) => void (phone.clipboard = text),
      getInitialUrl: async () => link ?? null,
      onUrl: listenTo('url'),
    },
    files: {
      share: async (file) => void phone.sharedFiles.push(file),
      deleteShared: async () => void (phone.sharedFiles = []),
    },
    push: { register: async () => `test-push-${randomUUID()}`, onMessage: listenTo('push') },
    cardTokenizer: phone.hasCardTokenizer ? fakeCardTokenizer : undefined,
    crashReports: {
      setUserId: (userId) => void (phone.crashUserId = userId),
      capture: (error) => void phone.crashes.push(error),
    },
    haptics: { play: () => undefined, startOfferVibration: () => switchOn('isVibrating') },
    network: {
      onChange(listener) {
        listener(phone.line.isUp);
        return listenTo('network')(listener);
      },
      refresh: () => undefined,
    },
    startOfferRing: () => switchOn('isRinging'),
    keepAwake,
    getLanguages: () => phone.languages,
    randomId: () => randomUUID(),
    hideSplash: () => void (phone.isSplashShown = false),
  };
}
