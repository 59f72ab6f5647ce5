import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { useOpenAlerts } from '@/api/staff-safety';
import { MenuGroup, MenuRow, Text } from '@/components';
import { t } from '@/i18n';

export function SafetyGroup(): ReactElement {
  const navigation = useNavigation();
  const { data: alerts, hasNextPage } = useOpenAlerts();
  return (
    <MenuGroup title={t('alerts.group')}>
      <MenuRow
        icon={Siren}
        tone="danger"
        label={t('alerts.title')}
        caption={t('alerts.hint')}
        trailing={
          alerts && (
            <Text variant="title" color={alerts.length > 0 ? 'danger' : 'textMuted'}>
              {`${alerts.length}${hasNextPage ? '+' : ''}`}
            </Text>
          )
        }
        onPress={() => navigation.navigate('StaffAlerts')}
      />
      <MenuRow
        icon={Search}
        tone="brand"
        label={t('alerts.search.title')}
        caption={t('alerts.search.label')}
        onPress={() => navigation.navigate('DeskSearch')}
      />
      <MenuRow
        icon={ScrollText}
        tone="neutral"
        label={t('alerts.log.title')}
        caption={t('alerts.log.hint')}
        onPress={() => navigation.navigate('StaffLog')}
      />
    </MenuGroup>
  );
}
