import { LEGAL_PAGES } from '@humraah/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';

import { MenuGroup, MenuRow, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { RulesInForce } from './components/rules-in-force';
import { useHelp } from './use-help';

export function HelpPage(props: ScreenProps<'Help'>): ReactElement {
  const { config, call, writeTo, openTrips, openLegalPage, openMapCredits } = useHelp(props);

  return (
    <Screen title={t('profile.help.title')} onRefresh={config.refetch}>
      <QueryView query={config}>
        {({ support: { phone, email }, grievance, rules }) => (
          <>
            <MenuGroup title={t('profile.help.contact')}>
              <MenuRow
                icon={Phone}
                label={t('profile.help.call')}
                caption={phone}
                onPress={() => call(phone)}
              />
              <MenuRow
                icon={Mail}
                tone="info"
                label={t('profile.help.email')}
                caption={email}
                onPress={() => writeTo(email)}
              />
              <MenuRow
                icon={Flag}
                tone="dropOff"
                label={t('profile.help.tripProblem')}
                caption={t('profile.help.tripProblemHint')}
                onPress={openTrips}
              />
              {grievance && (
                <MenuRow
                  icon={Scale}
                  tone="seats"
                  label={t('profile.help.grievance')}
                  caption={[grievance.name, grievance.email].filter(Boolean).join('\n')}
                  onPress={() => writeTo(grievance.email)}
                />
              )}
            </MenuGroup>
            <RulesInForce rules={rules} />
            <MenuGroup title={t('profile.help.legal')}>
              {LEGAL_PAGES.map((page) => (
                <MenuRow
                  key={page}
                  icon={FileText}
                  tone="neutral"
                  label={t(`profile.help.pages.${page}`)}
                  onPress={() => openLegalPage(page)}
                />
              ))}
            </MenuGroup>
            <MenuGroup title={t('profile.help.credits')}>
              <MenuRow
                icon={MapIcon}
                tone="neutral"
                label={t('profile.help.osm')}
                caption={t('profile.help.osmHint')}
                onPress={openMapCredits}
              />
            </MenuGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
