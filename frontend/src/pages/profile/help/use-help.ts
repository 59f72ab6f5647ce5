import { useConfig } from '@/api/config';
import { showToast } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

interface HelpScreen {
  config: ReturnType<typeof useConfig>;
  call: (phone: string) => void;
  writeTo: (email: string) => void;
  openTrips: () => void;
  openMapCredits: () => void;
}

export function useHelp({ navigation }: ScreenProps<'Help'>): HelpScreen {
  return {
    config: useConfig(),
    call: (phone) => void openOrCopy(`tel:${phone.replace(/[^\d+]/g, '')}`, phone),
    writeTo: (email) => void openOrCopy(`mailto:${email}`, email),
    openTrips: () => navigation.popTo('Tabs', { screen: 'Trips' }),
    openMapCredits: () => void openOrCopy(OSM_COPYRIGHT_URL, OSM_COPYRIGHT_URL),
  };
}

async function openOrCopy(url: string, text: string): Promise<void> {
  const { links } = device();
  if (await links.open(url)) return;
  await links.copy(text);
  showToast(t('profile.help.copied', { text }), { kind: 'success' });
}
