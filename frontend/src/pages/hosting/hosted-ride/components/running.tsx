import { formatRupees, paymentStateOf, type Booking } from '@humraah/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Chip, ChipRow, MapScreen, Row } from '@/components';
import { hasSeats, sumToCollect } from '@/features/hosting/bookings';
import { namePassengers } from '@/features/hosting/wording';
import { GuidanceMap, TrackingReminder, TurnBanner, useGuidance } from '@/features/tracking';
import { SafetyButton, ShareButton } from '@/features/trips';
import { t } from '@/i18n';
import type { StatusViewProps } from '../use-hosted-ride';
import { findNextWaypoint } from '../next-waypoint';
import { HereNotice } from './here-notice';
import { NextWaypointHeading } from './next-waypoint-heading';
import { RunningSteps } from './running-steps';

export function Running({ ride, bookings, onOpenPassenger }: StatusViewProps): ReactElement {
  const guidance = useGuidance({ tripId: ride.id, stopIdx: ride.nextStopIdx });
  const riding = bookings.filter(hasSeats);
  const waypoint = findNextWaypoint(ride, riding, guidance.directions);
  const atWaypoint = waypoint ? [...waypoint.boarding, ...waypoint.leaving] : [];

  return (
    <MapScreen
      renderMap={(covered) => (
        <GuidanceMap guidance={guidance} stops={ride.stops} padding={covered} />
      )}
      top={<TurnBanner guidance={guidance} />}
      mapButtons={
        <Row>
          <ShareButton tripRef={ride.id} variant="floating" compact />
          <SafetyButton tripRef={ride.id} variant="floating" compact />
        </Row>
      }
      footer={
        <RunningSteps
          ride={ride}
          bookings={bookings}
          guidance={guidance}
          isStopNext={waypoint?.isStop ?? true}
          onOpenPassenger={onOpenPassenger}
        />
      }
    >
      <HereNotice riding={riding} guidance={guidance} />
      {waypoint && <NextWaypointHeading waypoint={waypoint} guidance={guidance} />}
      {riding.length > 0 && (
        <ChipRow>
          {[...new Set([...atWaypoint, ...riding])].map((booking) => (
            <PassengerChip
              key={booking.id}
              booking={booking}
              onPress={() => onOpenPassenger(booking)}
            />
          ))}
        </ChipRow>
      )}
      <TrackingReminder />
    </MapScreen>
  );
}

function PassengerChip({
  booking,
  onPress,
}: {
  booking: Booking;
  onPress: () => void;
}): ReactElement {
  const duePaise = sumToCollect(booking);
  const values = { name: namePassengers(booking), amount: formatRupees(duePaise) };
  const isOnTheirWord = booking.payments.some((payment) => paymentStateOf(payment) === 'says_paid');
  const paidWords = isOnTheirWord ? 'claims.saysPaid' : 'hosting.run.paid';
  return (
    <Chip
      icon={duePaise > 0 ? Banknote : Check}
      label={t(duePaise > 0 ? 'hosting.run.owes' : paidWords, values)}
      onPress={onPress}
    />
  );
}
