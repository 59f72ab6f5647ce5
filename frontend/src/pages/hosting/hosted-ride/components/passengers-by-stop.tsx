import { formatRupees, isPaidDirectly, type Booking, type Place } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, Row, Text, Touchable } from '@/components';
import { BookingCallButton } from '@/features/calls/call-button';
import { formatTimeOn } from '@/features/carpool/format-time-on';
import { RideStops } from '@/features/carpool/ride-stops';
import { hasSeats, sumToCollect, sumToReturn } from '@/features/hosting/bookings';
import { describeBooking, namePassengers } from '@/features/hosting/wording';
import { UserAvatar } from '@/features/photos/user-avatar';
import { ChatButton } from '@/features/trips';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { useStyles } from '../hosted-ride.style';
import {
  boardsAt,
  describeOutcome,
  wasCalledOff,
  type RideWithBookings,
} from '../ride-with-bookings';

export interface PassengersByStopProps extends RideWithBookings {
  onOpenPassenger: (booking: Booking) => void;
}

export function PassengersByStop({
  ride,
  bookings,
  onOpenPassenger,
}: PassengersByStopProps): ReactElement {
  const listed = bookings.filter((booking) => hasSeats(booking) || wasLeftBehind(booking));

  function renderPeople(stopIdx: number): ReactElement | null {
    const boarding = listed.filter(({ pickupIdx }) => pickupIdx === stopIdx);
    const leaving = listed.filter((booking) => hasSeats(booking) && booking.dropIdx === stopIdx);
    if (boarding.length + leaving.length === 0) return null;
    return (
      <Column gap="sm">
        {leaving.length > 0 && (
          <Text variant="caption">
            {t('hosting.run.leaving', { names: namePassengers(...leaving) })}
          </Text>
        )}
        {boarding.map((booking) => (
          <PassengerRow
            key={booking.id}
            booking={booking}
            stop={ride.stops[stopIdx]}
            departAt={ride.departAt}
            onPress={() => onOpenPassenger(booking)}
          />
        ))}
      </Column>
    );
  }

  return <RideStops ride={ride} renderExtra={renderPeople} />;
}

/**
 * These passengers stay listed after their booking ends, so that the host can still contact them.
 */
function wasLeftBehind(booking: Booking): boolean {
  return describeOutcome(booking) !== null || wasCalledOff(booking);
}

interface PassengerRowProps {
  booking: Booking;
  /** The row is shown under this stop. */
  stop: Place | undefined;
  departAt: string;
  onPress: () => void;
}

function PassengerRow({ booking, stop, departAt, onPress }: PassengerRowProps): ReactElement {
  const styles = useStyles();
  const { passenger, boardingPoint, boardAt } = booking;
  const outcome = describeOutcome(booking);
  const warning = findWarning(booking);
  return (
    <Column gap="xs" style={styles.passenger}>
      <Row>
        <Touchable onPress={onPress} style={styles.passengerButton}>
          <UserAvatar user={passenger} size={36} />
          <Column grow>
            <Text variant="label" weight="semibold" color="heading" numberOfLines={1}>
              {nameOf(passenger)}
            </Text>
            <Text variant="caption">{describeBooking(booking)}</Text>
          </Column>
        </Touchable>
        <ChatButton tripRef={booking.id} compact />
        <BookingCallButton booking={booking} compact />
      </Row>
      {!boardsAt(booking, stop) && (
        <Text variant="caption" color="info">
          {t('hosting.passenger.onTheWay', {
            place: boardingPoint.label,
            time: formatTimeOn(departAt, boardAt),
          })}
        </Text>
      )}
      {outcome ? (
        <Text variant="badge" color={booking.verdict === 'carried' ? 'primary' : 'textSecondary'}>
          {outcome}
        </Text>
      ) : null}
      {warning ? (
        <Text variant="badge" color="warning">
          {warning}
        </Text>
      ) : null}
    </Column>
  );
}

function findWarning(booking: Booking): string | null {
  if (booking.isCharging) return t('hosting.passenger.charging');
  const owedPaise = sumToReturn(booking);
  if (owedPaise > 0) return t('hosting.passenger.toReturn', { amount: formatRupees(owedPaise) });
  if (booking.payments.some(({ refundedTo }) => refundedTo && !isPaidDirectly(refundedTo)))
    return t('money.states.refunded');
  const duePaise = sumToCollect(booking);
  return duePaise > 0 ? t('hosting.passenger.toCollect', { amount: formatRupees(duePaise) }) : null;
}
