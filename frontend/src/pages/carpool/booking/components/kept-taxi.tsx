import type { Booking } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactNode } from 'react';

import { useTaxiTrip } from '@/api/taxi';
import { Notice } from '@/components';
import { t } from '@/i18n';

interface KeptTaxiProps {
  booking: Booking;
  /** These are drawn instead when no taxi stands behind the booking. */
  children?: ReactNode;
}

/** Reminds a rider who asked for this seat in place of a taxi that they still have the taxi. */
export function KeptTaxi(props: KeptTaxiProps): ReactNode {
  const { replacesTripId, status } = props.booking;
  if (!replacesTripId || status === 'confirmed') return props.children;
  return <TaxiNotice {...props} tripId={replacesTripId} />;
}

function TaxiNotice({ booking, children, tripId }: KeptTaxiProps & { tripId: string }): ReactNode {
  const navigation = useNavigation();
  const trip = useTaxiTrip(tripId).data;
  if (!trip || trip.endedAt) return children;
  return (
    <Notice
      icon={CarTaxiFront}
      message={t(booking.endedAt ? 'swap.taxiStays' : 'swap.taxiStaysUntil')}
      action={{
        label: t('swap.openTaxi'),
        onPress: () => navigation.navigate('TripDetail', { kind: 'taxi', id: tripId }),
      }}
    />
  );
}
