import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { MenuRow, Tag } from '@/components';
import { t } from '@/i18n';

export function PortraitRow(): ReactElement {
  const navigation = useNavigation();
  const hasPortrait = Boolean(useMe().data?.photoUrl);
  const tone = hasPortrait ? 'brand' : 'neutral';
  const status = t(hasPortrait ? 'companions.portrait.added' : 'companions.portrait.missing');
  return (
    <MenuRow
      icon={CircleUserRound}
      tone={tone}
      label={t('companions.portrait.title')}
      caption={t('companions.portrait.why')}
      trailing={<Tag status tone={tone} label={status} />}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}
