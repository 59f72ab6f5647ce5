import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components';
import { t } from '@/i18n';

interface OfferAgainButtonProps {
  rideId: string;
  variant: 'tonal' | 'secondary';
}

export function OfferAgainButton({ rideId, variant }: OfferAgainButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon={CopyPlus}
      label={t('hosting.ride.offerAgain')}
      onPress={() => navigation.navigate('OfferRide', { rideId, isCopy: true })}
    />
  );
}
