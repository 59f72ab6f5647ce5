import type { TripLink } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components';
import { t } from '@/i18n';

/** Leads from a screen about one part of a trip to the whole trip. */
export function ViewTripButton({ trip: { kind, id } }: { trip: TripLink }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('trips.viewTrip')}
      onPress={() => navigation.navigate('TripDetail', { kind, id })}
    />
  );
}
