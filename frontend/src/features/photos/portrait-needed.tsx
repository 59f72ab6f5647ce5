import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { Notice } from '@/components';
import { t } from '@/i18n';

/** Asks a driver or host for a portrait, and draws nothing once they have one. */
export function PortraitNeeded(): ReactElement | null {
  const navigation = useNavigation();
  if (useMe().data?.photoUrl !== null) return null;
  return (
    <Notice
      icon={CircleUserRound}
      message={t('companions.portrait.needed')}
      action={{
        label: t('companions.portrait.add'),
        onPress: () => navigation.navigate('EditProfile'),
      }}
    />
  );
}
