import { formatRupees, type CarpoolRide } from '@humraah/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connection';
import { Button, Notice } from '@/components';
import { SeatStepper } from '@/features/carpool/seat-stepper';
import { PaymentChoiceField } from '@/features/money';
import type { PaymentPicker } from '@/features/money/use-payment-choice';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { useStyles } from '../ride-detail.style';

interface BookingControlsProps {
  ride: CarpoolRide;
  seats: number;
  payment: PaymentPicker;
  disabled: boolean;
  isBooking: boolean;
  onBook: () => void;
  onChangeSeats: (seats: number) => void;
}

export function BookingControls({
  ride,
  seats,
  payment,
  disabled,
  isBooking,
  onBook,
  onChangeSeats,
}: BookingControlsProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [firstPricePaise] = useState(ride.pricePerSeatPaise);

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
      <PaymentChoiceField
        payment={payment}
        directMethods={ride.acceptsUpi ? ['cash', 'upi'] : ['cash']}
      >
        <View style={styles.seats}>
          <SeatStepper seats={seats} max={ride.seatsLeft} onChange={onChangeSeats} />
        </View>
      </PaymentChoiceField>
      <OfflineReason />
      <Button
        label={t(ride.instantBook ? 'carpool.ride.book' : 'carpool.ride.request', {
          count: seats,
          total: formatRupees(payment.amountPaise),
        })}
        disabled={disabled || !isOnline}
        loading={isBooking}
        onPress={onBook}
      />
    </>
  );
}
