import { isLanguage } from '@humraah/contract';

import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { chooseLanguage, setPhoneLanguage, t, useLanguageStore } from '@/i18n';
import { deviceStorage } from './storage';

/** Sets the language that the user chose, or else the phone's language. */
export async function restoreLanguage(): Promise<void> {
  readPhoneLanguage();
  const stored = await deviceStorage.get('language');
  chooseLanguage(isLanguage(stored) ? stored : null);
}

export function readPhoneLanguage(): void {
  setPhoneLanguage(device().getLanguages().find(isLanguage) ?? null);
}

export function keepLanguageStored(): Unsubscribe {
  return useLanguageStore.subscribe(({ chosenLanguage }, before) => {
    if (chosenLanguage !== before.chosenLanguage)
      void deviceStorage.set('language', chosenLanguage);
  });
}

/** Android's Settings lists the notification channels by name, so they follow the app's language. */
export function keepChannelsNamed(): Unsubscribe {
  nameChannels();
  return useLanguageStore.subscribe(nameChannels);
}

function nameChannels(): void {
  void device().notifications.nameChannels({
    offers: t('shell.channels.offers'),
    trips: t('shell.channels.trips'),
    messages: t('shell.channels.messages'),
    reminders: t('shell.channels.reminders'),
  });
}
