import { formatRupees, type Booking, type MatchedRide, type TaxiTrip } from '@humraah/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { min } from 'date-fns/min';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { setBooking } from '@/api/carpool';
import { useIsOnline } from '@/api/connection';
import { useSeatSwap } from '@/api/seat-swap';
import { useAction } from '@/api/use-action';
import { Button, Card, Column, IconTile, Notice, Row, showToast, Text } from '@/components';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import { HostAndPrice } from './ride-card';
import { MatchEnds } from './ride-stops';

/** Offers a seat in place of a scheduled taxi, or shows the request that the rider has made. */
export function SeatSwap({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const navigation = useNavigation();
  const { ride, request } = useSeatSwap(trip).data ?? {};
  if (!request) return ride ? <SeatOffer trip={trip} ride={ride} /> : null;
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={t('swap.waiting.title')}
      message={t('swap.waiting.body', { time: formatDayTime(answerDeadline(trip, request)) })}
      action={{
        label: t('swap.waiting.open'),
        onPress: () => navigation.navigate('Booking', { bookingId: request.id }),
      }}
    />
  );
}

/** A request ends when it expires, or when the search for a driver begins. */
function answerDeadline({ dispatchAt }: TaxiTrip, { expiresAt, boardAt }: Booking): Date {
  return min([dispatchAt ?? boardAt, expiresAt ?? boardAt]);
}

function SeatOffer({ trip, ride }: { trip: TaxiTrip; ride: MatchedRide }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { match, pricePerSeatPaise } = ride;
  const swap = useAction(() => swapAsSeen(trip, ride), { onSuccess: showBooking });

  function showBooking(booking: Booking): void {
    const params = { bookingId: booking.id };
    setBooking(booking, ride);
    // The booking's screen leads to the bank's page, if the card needs it.
    if (booking.isCharging) navigation.navigate('Booking', params);
    if (booking.status !== 'confirmed') return;
    showToast(t('swap.done'), { kind: 'success' });
    navigation.dispatch(StackActions.replace('Booking', params));
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={PiggyBank} tone="seats" size={36} />
        <Column grow>
          <Text role="heading" variant="section">
            {t('swap.title', { amount: formatRupees(match.taxiFarePaise - pricePerSeatPaise) })}
          </Text>
        </Column>
      </Row>
      <HostAndPrice ride={ride} />
      <MatchEnds compact ride={ride} match={match} day={trip.scheduledAt ?? match.boardAt} />
      <Button
        variant="tonal"
        label={t('swap.take', { price: formatRupees(pricePerSeatPaise) })}
        disabled={!isOnline}
        loading={swap.isPending}
        onPress={() => swap.mutate()}
      />
      <Text variant="caption" align="center">
        {t(ride.instantBook ? 'swap.instant' : 'swap.byRequest', {
          method: t(`common.paymentMethod.${trip.paymentMethod}`),
        })}
      </Text>
    </Card>
  );
}

function swapAsSeen(trip: TaxiTrip, ride: MatchedRide): Promise<Booking> {
  const { boardAt, boardingPoint, dropIdx } = ride.match;
  const dropStop = ride.stops[dropIdx];
  return api.swapTaxiForSeat({
    id: trip.id,
    rideId: ride.id,
    expectedAmountPaise: ride.pricePerSeatPaise,
    expectedBoardAt: boardAt,
    expectedEnds: dropStop && { boardingPoint, dropStop },
  });
}
