import { isLanguage } from '@humraah/contract';

import { device } from '@/device/current';
import { chooseLanguage, setPhoneLanguage, t, useLanguageStore } from '@/i18n';

const LANGUAGE_KEY = 'language';

/** Sets the language from the stored choice or the phone's, and stores each later choice. */
export async function restoreLanguage(): Promise<void> {
  const { storage } = device();
  readPhoneLanguage();

  const stored = await storage.getItem(LANGUAGE_KEY);
  if (isLanguage(stored)) chooseLanguage(stored);

  useLanguageStore.subscribe(({ chosenLanguage }) => {
    void storage.setItem(LANGUAGE_KEY, chosenLanguage ?? '');
    void nameNotificationChannels();
  });
  await nameNotificationChannels();
}

export function readPhoneLanguage(): void {
  const wanted = device().getLanguages();
  setPhoneLanguage(wanted.find(isLanguage) ?? null);
}

function nameNotificationChannels(): Promise<void> {
  return device().notifications.nameChannels({
    offers: t('shell.channels.offers'),
    trips: t('shell.channels.trips'),
    messages: t('shell.channels.messages'),
    reminders: t('shell.channels.reminders'),
  });
}
