import type { Booking, CarpoolRide } from '@humraah/contract';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';

import { Button, Notice, Screen, Text } from '@/components';
import { CoPassengersCard } from '@/features/carpool/co-passengers';
import { describeRestOfRide } from '@/features/carpool/describe-match';
import { HostCard } from '@/features/carpool/host-card';
import { RouteCard } from '@/features/carpool/route-card';
import { t } from '@/i18n';
import { useBookSeats } from '../use-book-seats';
import type { BookingInput } from '../use-ride-detail';
import { BookingControls } from './booking-controls';
import { JourneyChooser } from './journey-chooser';
import { PriceCard } from './price-card';
import { RideChangedDialog } from './ride-changed-dialog';

interface RideOnOfferProps {
  ride: CarpoolRide;
  input: BookingInput;
  booking: Booking | undefined;
  onChange: (changes: Partial<BookingInput>) => void;
  onFindAnother: () => void;
  onRefresh: () => unknown;
}

export function RideOnOffer({
  ride,
  input,
  booking,
  onChange,
  onFindAnother,
  onRefresh,
}: RideOnOfferProps): ReactElement {
  const { payment, obstacle, alternative, isBooking, book, changeQuestion } = useBookSeats({
    ride,
    input,
    ownBooking: booking,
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
      {ride.womenOnly && (
        <Notice tone="dropOff" icon={Venus} message={t('companions.women.everySeat')} />
      )}
      <RouteCard ride={ride} match={ride.match}>
        {restOfRide ? <Text variant="caption">{restOfRide}</Text> : null}
        {!alternative && <JourneyChooser ride={ride} journey={input} onChange={onChange} />}
      </RouteCard>
      <HostCard ride={ride} />
      <CoPassengersCard ride={ride} />
      {!booking && (
        <PriceCard ride={ride} seats={input.seats} paymentMethod={payment.choice.paymentMethod} />
      )}
      {changeQuestion && (
        <RideChangedDialog ride={ride} amountPaise={payment.amountPaise} {...changeQuestion} />
      )}
    </Screen>
  );
}
