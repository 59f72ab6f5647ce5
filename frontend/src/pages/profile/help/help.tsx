import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { MenuGroup, MenuRow, Screen, showToast } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { device } from '@/device/current';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { RulesInForce } from './components/rules-in-force';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function HelpPage({ navigation }: ScreenProps<'Help'>): ReactElement {
  const config = useConfig();

  return (
    <Screen title={t('profile.help.title')} onRefresh={config.refetch}>
      <QueryView query={config}>
        {({ support: { phone, email }, rules }) => (
          <>
            <MenuGroup title={t('profile.help.contact')}>
              <MenuRow
                icon={Phone}
                label={t('profile.help.call')}
                caption={phone}
                onPress={() => openOrCopy(`tel:${phone.replace(/[^\d+]/g, '')}`, phone)}
              />
              <MenuRow
                icon={Mail}
                tone="info"
                label={t('profile.help.email')}
                caption={email}
                onPress={() => openOrCopy(`mailto:${email}`, email)}
              />
              <MenuRow
                icon={Flag}
                tone="dropOff"
                label={t('profile.help.tripProblem')}
                caption={t('profile.help.tripProblemHint')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Trips' })}
              />
            </MenuGroup>
            <RulesInForce rules={rules} />
            <MenuGroup title={t('profile.help.credits')}>
              <MenuRow
                icon={MapIcon}
                tone="neutral"
                label={t('profile.help.osm')}
                caption={t('profile.help.osmHint')}
                onPress={() => openOrCopy(OSM_COPYRIGHT_URL, OSM_COPYRIGHT_URL)}
              />
            </MenuGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

async function openOrCopy(url: string, text: string): Promise<void> {
  const { links } = device();
  if (await links.open(url)) return;
  await links.copy(text);
  showToast(t('profile.help.copied', { text }), { kind: 'success' });
}
