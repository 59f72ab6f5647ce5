import {
  istDate,
  translateCancelReason,
  wasEndedByPassenger,
  type BookingReason,
} from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import CircleX from 'lucide-react-native/icons/circle-x';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { refreshCarpool, type Journey } from '@/api/carpool';
import { Button, Card, Divider, Notice, Outcome, Screen, SectionTitle } from '@/components';
import type { Action } from '@/components/button';
import { openRideSearch } from '@/features/carpool/open-carpool';
import { TaxiInstead } from '@/features/carpool/taxi-instead';
import { PaymentPanel } from '@/features/money';
import { SafetyAfterTrip } from '@/features/sos/safety-after-trip';
import { ReportsSection } from '@/features/trips';
import { nameOf } from '@/features/trips/names';
import { useNow } from '@/hooks/use-now';
import { getLanguage, t } from '@/i18n';
import { describeRefund, type BookedRide } from '../booked-ride';
import { useOpenLeg } from '../use-open-leg';
import { BookedEnds } from './booked-ends';
import { BookingTotal } from './booking-total';
import { CommuteInstead } from './commute-instead';
import { KeptTaxi } from './kept-taxi';
import { OtherRides } from './other-rides';
import { PastHost } from './past-host';

/** Other rides and a taxi are suggested for this long after the boarding time. */
const STILL_TRAVELLING_HOURS = 6;

interface EndedEarlyProps extends BookedRide {
  journey: Journey;
  reason: BookingReason;
}

/**
 * Shows who rejected or cancelled a booking, what happened to the money, and other ways to travel.
 */
export function EndedEarly({ booking, ride, journey, reason }: EndedEarlyProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow(60_000);
  const openLeg = useOpenLeg(booking);
  const { strandedPlace } = booking;
  const remaining = { ...journey, origin: strandedPlace ?? journey.origin };
  const leaveAt = strandedPlace && booking.endedAt ? booking.endedAt : booking.boardAt;
  const input = { ...remaining, seats: booking.seats };
  const search = { ...input, date: istDate(max([leaveAt, now])) };
  // Staff cancel a booking by suspending its passenger, who then cannot book anything else.
  const canBook = reason !== 'staff_cancelled';
  const needsAlternatives = canBook && !openLeg && now < addHours(leaveAt, STILL_TRAVELLING_HOURS);
  const mayHaveMetHost = booking.status !== 'rejected';
  const nextStep = findNextStep();

  function openWeek(): void {
    navigation.navigate('Commute', { commuteId: openLeg?.commute.id });
  }

  function findNextStep(): Action | null {
    if (openLeg) return { label: t('commutes.seeWeek'), onPress: openWeek };
    if (reason === 'payment_failed' && ride.status === 'open')
      return {
        label: t('carpool.booking.payAnotherWay'),
        onPress: () => navigation.navigate('RideDetail', { rideId: ride.id, ...input }),
      };
    if (!canBook) return null;
    return { label: t('carpool.ride.findAnother'), onPress: () => openRideSearch(search) };
  }

  return (
    <Screen
      title={t('carpool.booking.title')}
      onRefresh={refreshCarpool}
      footer={nextStep && <Button {...nextStep} />}
    >
      <Ending ride={ride} reason={reason} />
      {openLeg && <CommuteInstead {...openLeg} onPress={openWeek} />}
      {mayHaveMetHost && (
        <SafetyAfterTrip tripRef={booking.id} endedAt={booking.endedAt} vehicle={ride.vehicle} />
      )}
      <Notice tone="info" icon={IndianRupee} message={describeRefund({ booking, ride })} />
      {needsAlternatives && (
        <KeptTaxi booking={booking}>
          {strandedPlace && (
            <Notice
              tone="warning"
              icon={MapPin}
              message={t('carpool.stranded', { place: strandedPlace.label })}
            />
          )}
          <OtherRides search={search} lost={{ rideId: ride.id, boardAt: leaveAt }} />
          <TaxiInstead journey={remaining} seats={booking.seats} at={new Date(leaveAt)} />
        </KeptTaxi>
      )}
      <SectionTitle title={t('carpool.booking.detailsTitle')} />
      <Card>
        <BookedEnds booking={booking} />
        <Divider />
        <BookingTotal booking={booking} />
      </Card>
      <PaymentPanel tripRef={booking.id} payments={booking.payments} />
      <PastHost booking={booking} ride={ride} />
      <ReportsSection tripRef={booking.id} />
    </Screen>
  );
}

function Ending({ ride, reason }: Pick<EndedEarlyProps, 'ride' | 'reason'>): ReactElement {
  const cancellation = reason === 'host_cancelled' ? ride.cancellation : null;
  const ending = cancellation?.by === 'staff' ? 'staff_cancelled_ride' : reason;
  const why = t(`carpool.ended.${ending}.why`, { name: nameOf(ride.host) });
  const hostsReason = translateCancelReason(cancellation?.reason ?? '', getLanguage());
  return (
    <Outcome
      icon={CircleX}
      tone={wasEndedByPassenger(reason) ? 'neutral' : 'danger'}
      title={t(`carpool.ended.${ending}.title`)}
      message={hostsReason ? `${why}\n“${hostsReason}”` : why}
    />
  );
}
