import { useConfig } from '@/api/config';
import { openLegalPage, openOrCopy } from '@/features/links/open-outside';
import type { ScreenProps } from '@/router/routes';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

interface HelpScreen {
  config: ReturnType<typeof useConfig>;
  call: (phone: string) => void;
  writeTo: (email: string) => void;
  openTrips: () => void;
  openLegalPage: typeof openLegalPage;
  openMapCredits: () => void;
}

export function useHelp({ navigation }: ScreenProps<'Help'>): HelpScreen {
  return {
    config: useConfig(),
    call: (phone) => void openOrCopy(`tel:${phone.replace(/[^\d+]/g, '')}`, phone),
    writeTo: (email) => void openOrCopy(`mailto:${email}`, email),
    openTrips: () => navigation.popTo('Tabs', { screen: 'Trips' }),
    openLegalPage,
    openMapCredits: () => void openOrCopy(OSM_COPYRIGHT_URL, OSM_COPYRIGHT_URL),
  };
}
