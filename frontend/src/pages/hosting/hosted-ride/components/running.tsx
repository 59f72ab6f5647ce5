import { formatRupees, paymentStateOf, type Booking } from '@humraah/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Chip, ChipRow, MapScreen, Row, Text } from '@/components';
import { hasSeats, sumToCollect } from '@/features/hosting/bookings';
import { namePassengers } from '@/features/hosting/wording';
import { GuidanceMap, TrackingReminder, TurnBanner } from '@/features/tracking';
import { missedPickups } from '@/features/tracking/engine/missed-pickups';
import { SafetyButton, ShareButton } from '@/features/trips';
import { t } from '@/i18n';
import { useStoredValue } from '@/store/stored-value';
import type { StatusViewProps } from '../use-hosted-ride';
import { useRideStep } from '../use-ride-step';
import { StepButtons } from './step-buttons';
import { StepHeading } from './step-heading';
import { StopsChip } from './stops-chip';

export function Running({ onOpenPassenger, ...loaded }: StatusViewProps): ReactElement {
  const { step, guidance, ...current } = useRideStep(loaded);
  const { ride, isCarThere } = current;
  const { bookings } = loaded;
  const missedIds = useStoredValue(missedPickups);
  const missed = bookings.filter(({ id }) => missedIds.includes(id));
  const riding = bookings.filter((booking) => hasSeats(booking) && !missed.includes(booking));

  return (
    <MapScreen
      renderMap={(covered) => (
        <GuidanceMap
          guidance={guidance}
          stops={ride.stops}
          plannedPolyline={ride.polyline}
          padding={covered}
        />
      )}
      top={<TurnBanner guidance={guidance} />}
      mapButtons={
        <Row>
          <ShareButton tripRef={ride.id} variant="floating" compact />
          <SafetyButton tripRef={ride.id} variant="floating" compact />
        </Row>
      }
      footer={step && <StepButtons key={step.id} step={step} {...current} />}
    >
      {step && <StepHeading step={step} isCarThere={isCarThere} guidance={guidance} />}
      <ChipRow>
        <StopsChip ride={ride} bookings={bookings} onOpenPassenger={onOpenPassenger} />
        {[...new Set([...(step?.bookings ?? []), ...riding])].map((booking) => (
          <PassengerChip
            key={booking.id}
            booking={booking}
            onPress={() => onOpenPassenger(booking)}
          />
        ))}
      </ChipRow>
      {missed.length > 0 && (
        <Text variant="caption">
          {t('hosting.passenger.missedUnsent', { names: namePassengers(...missed) })}
        </Text>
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
