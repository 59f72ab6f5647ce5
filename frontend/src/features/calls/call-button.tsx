import { canCallOnBooking, firstNameOf, type Booking } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { describeFailure, showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { ConfirmDialog, IconButton } from '@/components';
import { openOrCopy } from '@/features/links/open-outside';
import type { TripButtonProps } from '@/features/trips/trip-button';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';

/** The number is fetched at each tap and never stored, so a withdrawn consent holds at once. */
export function CallButton({ tripRef, variant = 'tonal', compact }: TripButtonProps): ReactElement {
  const navigation = useNavigation();
  const call = useAction(api.startCall, {
    onError: (error) => isRefusal(error, 'calls_not_allowed') || showFailure(error),
  });
  const callee = call.data;
  const name = firstNameOf(callee?.name);

  function dial(phone: string): void {
    call.reset();
    void openOrCopy(`tel:${phone}`, phone);
  }

  function openChat(): void {
    call.reset();
    navigation.navigate('Chat', { tripRef });
  }

  return (
    <>
      <IconButton
        icon={Phone}
        variant={variant}
        label={t('calls.call')}
        caption={compact ? undefined : t('calls.call')}
        loading={call.isPending}
        onPress={() => call.mutate({ tripRef })}
      />
      {callee && (
        <ConfirmDialog
          visible
          icon={Phone}
          title={t('calls.question', { name })}
          message={t('calls.yourNumberShows', { name })}
          confirmLabel={t('calls.dial')}
          onConfirm={() => dial(callee.phone)}
          onCancel={call.reset}
        />
      )}
      {isRefusal(call.error, 'calls_not_allowed') && (
        <ConfirmDialog
          visible
          icon={PhoneOff}
          title={t('calls.notAllowed')}
          message={describeFailure(call.error)}
          confirmLabel={t('calls.sendMessage')}
          onConfirm={openChat}
          onCancel={call.reset}
        />
      )}
    </>
  );
}

interface BookingCallButtonProps extends Omit<TripButtonProps, 'tripRef'> {
  booking: Booking;
}

/** Draws nothing until an hour before boarding. */
export function BookingCallButton({
  booking,
  ...look
}: BookingCallButtonProps): ReactElement | null {
  const canCall = canCallOnBooking(booking, useNow(10_000));
  return canCall ? <CallButton tripRef={booking.id} {...look} /> : null;
}
