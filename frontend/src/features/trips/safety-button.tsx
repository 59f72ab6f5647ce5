import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { useContacts } from '@/api/contacts';
import { useShareLink } from '@/api/trips';
import { IconButton } from '@/components';
import { t } from '@/i18n';
import type { TripButtonProps } from './trip-button';

export function SafetyButton({
  tripRef,
  variant = 'danger',
  compact,
}: TripButtonProps): ReactElement {
  const navigation = useNavigation();
  // The link and the contacts load now, so that the emergency text is complete when offline.
  useShareLink(tripRef);
  useContacts();
  const label = t('trips.safety.title');
  return (
    <IconButton
      icon={ShieldAlert}
      variant={variant}
      label={label}
      caption={compact ? undefined : label}
      onPress={() => navigation.navigate('Safety', { tripRef })}
    />
  );
}
