import { formatPlate, type TaxiTrip, type Vehicle } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { addSeconds } from 'date-fns/addSeconds';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { useTripSafety } from '@/api/safety';
import { MenuGroup, MenuRow } from '@/components';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';

interface SafetyAfterTripProps {
  tripRef: string;
  endedAt: string | null;
  vehicle: Vehicle | null;
}

/** Keeps Safety within reach, because a driver can end or cancel a trip with its rider on board. */
export function SafetyAfterTrip({
  tripRef,
  endedAt,
  vehicle,
}: SafetyAfterTripProps): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow(10_000);
  const { offeredAfterEndS } = useRules().sos;
  const until = endedAt && addSeconds(endedAt, offeredAfterEndS);
  const isOffered = !until || now < until;
  // A trip loses its car when the driver cancels. That car is fetched now, before the signal can go.
  const safety = useTripSafety(tripRef, { enabled: isOffered && !vehicle }).data;
  if (!isOffered) return null;

  const car = vehicle ?? safety?.vehicle;
  const offer = until ? t('sos.offeredUntil', { time: formatTime(until) }) : t('sos.offered');
  return (
    <MenuGroup>
      <MenuRow
        icon={ShieldAlert}
        tone="danger"
        label={t('trips.safety.title')}
        caption={car ? `${formatPlate(car.plate)} · ${offer}` : offer}
        onPress={() => navigation.navigate('Safety', { tripRef })}
      />
    </MenuGroup>
  );
}

/** A taxi trip that no driver ever accepted has nobody to be kept safe from. */
export function SafetyAfterTaxi({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const hasLostDriver = trip.search?.hasLostDriver ?? trip.lostDrivers.length > 0;
  if (!trip.vehicle && !hasLostDriver) return null;
  return <SafetyAfterTrip tripRef={trip.id} endedAt={trip.endedAt} vehicle={trip.vehicle} />;
}
