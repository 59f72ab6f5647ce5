import { hasWayBack, type TaxiTrip } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useOfferedRides } from '@/api/hosting';
import { serverNow } from '@/clock/server-clock';
import { Button, Notice } from '@/components';
import { t } from '@/i18n';

/** A driver may stay the night before they drive back. */
const OFFERED_FOR_HOURS = 12;
/** A ride that leaves this soon is the way back already, or would clash with it. */
const HAS_PLANS_WITHIN_HOURS = 2;

interface WayBackOfferProps {
  trip: TaxiTrip;
  /** Draws only the button, which suits a footer. */
  compact?: boolean;
}

/** Invites the driver of a long trip to offer the way back as seats. */
export function WayBackOffer({ trip, compact }: WayBackOfferProps): ReactElement | null {
  const isRecent = trip.endedAt !== null && serverNow() < addHours(trip.endedAt, OFFERED_FOR_HOURS);
  return isRecent && hasWayBack(trip) ? <Invitation trip={trip} compact={compact} /> : null;
}

function Invitation({ trip, compact }: WayBackOfferProps): ReactElement | null {
  const navigation = useNavigation();
  const [nextRide] = useOfferedRides('upcoming').data ?? [];
  if (nextRide && new Date(nextRide.departAt) < addHours(serverNow(), HAS_PLANS_WITHIN_HOURS))
    return null;

  const action = {
    label: t('swap.wayBack.open'),
    onPress: (): void => navigation.navigate('OfferRide', { backFromTripId: trip.id }),
  };
  if (compact) return <Button variant="tonal" size="small" icon={Undo2} {...action} />;
  return (
    <Notice
      tone="seats"
      icon={Undo2}
      title={t('swap.wayBack.title')}
      message={t('swap.wayBack.body')}
      action={action}
    />
  );
}
