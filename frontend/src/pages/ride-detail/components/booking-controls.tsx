import { formatRupees, type CarpoolRide } from '@humraah/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/connection';
import { Button, Notice, OfflineReason } from '../../../components';
import { SeatStepper } from '../../../components/carpool/seat-stepper';
import { PaymentChoiceField } from '../../../components/money';
import type { PaymentPicker } from '../../../components/money/use-payment-choice';
import { t } from '../../../i18n';
import { useStyles } from '../ride-detail.style';
import { useBookSeats } from '../use-book-seats';
import type { SeatWish } from '../use-ride-detail';

interface BookingControlsProps {
  ride: CarpoolRide;
  wish: SeatWish;
  payment: PaymentPicker;
  disabled: boolean;
  onChangeSeats: (seats: number) => void;
}

export function BookingControls({
  ride,
  wish,
  payment,
  disabled,
  onChangeSeats,
}: BookingControlsProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const booking = useBookSeats(ride);
  const [firstPricePaise] = useState(ride.pricePerSeatPaise);

  function book(): void {
    if (!payment.isReady) return payment.open();
    booking.mutate({
      id: ride.id,
      ...wish,
      ...payment.choice,
      expectedAmountPaise: payment.amountPaise,
    });
  }

  return (
    <>
      {ride.pricePerSeatPaise !== firstPricePaise && (
        <Notice
          tone="warning"
          message={t('carpool.ride.priceChanged', {
            before: formatRupees(firstPricePaise),
            now: formatRupees(ride.pricePerSeatPaise),
          })}
        />
      )}
      <PaymentChoiceField payment={payment}>
        <View style={styles.seats}>
          <SeatStepper seats={wish.seats} max={ride.seatsLeft} onChange={onChangeSeats} />
        </View>
      </PaymentChoiceField>
      <OfflineReason />
      <Button
        label={t(ride.instantBook ? 'carpool.ride.book' : 'carpool.ride.request', {
          count: wish.seats,
          total: formatRupees(payment.amountPaise),
        })}
        disabled={disabled || !isOnline}
        loading={booking.isPending}
        onPress={book}
      />
    </>
  );
}
