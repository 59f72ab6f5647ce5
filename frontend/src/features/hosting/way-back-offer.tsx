import { hasWayBack, type TaxiTrip } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useOfferedRides } from '@/api/hosting';
import { serverNow } from '@/clock/server-clock';
import { Notice } from '@/components';
import { t } from '@/i18n';

/** A driver may stay the night before they drive back. */
const OFFERED_FOR_HOURS = 12;
/** A ride that leaves this soon is the way back already, or would clash with it. */
const HAS_PLANS_WITHIN_HOURS = 2;

/** Invites the driver of a long trip to offer the way back as seats. */
export function WayBackOffer({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const isRecent = trip.endedAt !== null && serverNow() < addHours(trip.endedAt, OFFERED_FOR_HOURS);
  return isRecent && hasWayBack(trip) ? <Invitation tripId={trip.id} /> : null;
}

function Invitation({ tripId }: { tripId: string }): ReactElement | null {
  const navigation = useNavigation();
  const [nextRide] = useOfferedRides('upcoming').data ?? [];
  if (nextRide && new Date(nextRide.departAt) < addHours(serverNow(), HAS_PLANS_WITHIN_HOURS))
    return null;
  return (
    <Notice
      tone="seats"
      icon={Undo2}
      title={t('swap.wayBack.title')}
      message={t('swap.wayBack.body')}
      action={{
        label: t('swap.wayBack.open'),
        onPress: () => navigation.navigate('OfferRide', { backFromTripId: tripId }),
      }}
    />
  );
}
