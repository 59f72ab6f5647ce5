import type { CarpoolRide } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Button, Notice, Screen, Text } from '@/components';
import { HostCard } from '@/features/carpool/host-card';
import { describeRestOfRide } from '@/features/carpool/leg';
import { RouteCard } from '@/features/carpool/route-card';
import { t } from '@/i18n';
import { useBookSeats } from '../use-book-seats';
import type { BookingInput } from '../use-ride-detail';
import { BookingControls } from './booking-controls';
import { JourneyChooser } from './journey-chooser';
import { PriceCard } from './price-card';

interface RideOnOfferProps {
  ride: CarpoolRide;
  input: BookingInput;
  bookingId: string | undefined;
  onChange: (changes: Partial<BookingInput>) => void;
  onFindAnother: () => void;
  onRefresh: () => unknown;
}

export function RideOnOffer({
  ride,
  input,
  bookingId,
  onChange,
  onFindAnother,
  onRefresh,
}: RideOnOfferProps): ReactElement {
  const { payment, obstacle, alternative, isBooking, book } = useBookSeats({
    ride,
    input,
    bookingId,
    onFindAnother,
  });
  const restOfRide = ride.match && describeRestOfRide(ride, ride.match);

  return (
    <Screen
      title={t('carpool.ride.title')}
      onRefresh={onRefresh}
      footer={
        <>
          {obstacle && !isBooking && (
            <Notice
              tone={alternative ? 'info' : 'warning'}
              message={t(`carpool.ride.obstacle.${obstacle}`)}
            />
          )}
          {alternative ? (
            <Button {...alternative} />
          ) : (
            <BookingControls
              ride={ride}
              seats={input.seats}
              isBooking={isBooking}
              onBook={book}
              payment={payment}
              disabled={obstacle !== null}
              onChangeSeats={(seats) => onChange({ seats })}
            />
          )}
        </>
      }
    >
      <RouteCard ride={ride} leg={ride.match}>
        {restOfRide ? <Text variant="caption">{restOfRide}</Text> : null}
        {!alternative && <JourneyChooser ride={ride} journey={input} onChange={onChange} />}
      </RouteCard>
      <HostCard ride={ride} />
      {!bookingId && (
        <PriceCard ride={ride} seats={input.seats} paymentMethod={payment.choice.paymentMethod} />
      )}
    </Screen>
  );
}
