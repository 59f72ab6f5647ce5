import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { startCrashReports } from './adapters/crash-reports';
import { files } from './adapters/files';
import { haptics } from './adapters/haptics';
import { keepAwake } from './adapters/keep-awake';
import { links } from './adapters/links';
import { location } from './adapters/location';
import { watchNetwork } from './adapters/network';
import { notifications } from './adapters/notifications';
import { startOfferRing } from './adapters/offer-ring';
import { photos } from './adapters/photos';
import { secureStorage } from './adapters/secure-storage';
import { DateTimePicker } from './date-time-picker/date-time-picker';
import type { Device } from './device';
import { PhoneMap } from './map/phone-map';

export interface PhoneSettings {
  apiUrl: string;
  sentryDsn?: string;
}

/** Call this once as the entry file loads, since the splash screen cannot be held any later. */
export function createPhoneDevice({ apiUrl, sentryDsn }: PhoneSettings): Device {
  const crashReports = startCrashReports(sentryDsn);
  void SplashScreen.preventAutoHideAsync();

  return {
    apiUrl,
    Map: PhoneMap,
    DateTimePicker,
    location,
    secureStorage,
    storage: AsyncStorage,
    photos,
    links,
    files,
    notifications,
    crashReports,
    haptics,
    network: watchNetwork(apiUrl),
    startOfferRing,
    keepAwake,
    getLanguages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    randomId: randomUUID,
    hideSplash: SplashScreen.hide,
  };
}
