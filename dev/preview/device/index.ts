import { findDevServer } from '@humraah/dev-menu/dev-server';
import type { Device, KeyValueStorage, Network } from '@humraah/frontend/src/device/device';
import { createMap } from '@humraah/frontend/src/device/map/create-map';

import { LeafletSurface } from '../map/leaflet-surface';
import { DateTimePicker } from './date-time-picker';
import { files } from './files';
import { links } from './links';
import { location } from './location';
import { notifications } from './notifications';
import { startOfferRing } from './offer-ring';
import { photos } from './photos';

function doNothing(): void {}

/** Survives a reload and belongs to one tab, so a rider and a driver can sit side by side. */
const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const network: Network = {
  onChange(listener) {
    const stopper = new AbortController();
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: stopper.signal });
    window.addEventListener('offline', report, { signal: stopper.signal });
    report();
    return () => stopper.abort();
  },
  refresh: () => window.dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline')),
};

export const previewDevice: Device = {
  apiUrl:
    new URLSearchParams(window.location.search).get('api') ??
    findDevServer(window.location.hostname),
  Map: createMap(LeafletSurface),
  DateTimePicker,
  location,
  secureStorage: tabStorage,
  storage: tabStorage,
  photos,
  links,
  files,
  notifications,
  network,
  crashReports: { setUserId: doNothing, capture: console.error },
  haptics: { play: doNothing, startOfferVibration: () => doNothing },
  startOfferRing,
  keepAwake: () => doNothing,
  getLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  randomId: () => crypto.randomUUID(),
  hideSplash() {
    document.body.dataset.started = 'true';
  },
};
