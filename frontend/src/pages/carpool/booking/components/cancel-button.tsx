import { formatRupees } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, ConfirmDialog } from '@/components';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import type { BookedRide } from '../booked-ride';

export function CancelButton({
  booking,
  ride,
  isMainAction,
}: BookedRide & { isMainAction?: boolean }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const cancel = useAction(api.cancelBooking, {
    onError(error) {
      setIsAsking(false);
      showFailure(error);
    },
  });
  const stage = booking.status === 'confirmed' ? 'confirmed' : 'requested';
  const isPaid = booking.payments.some(({ status }) => status === 'succeeded');
  return (
    <>
      <Button
        {...(isMainAction
          ? { grow: true, variant: 'secondary' }
          : { variant: 'quietDanger', size: 'small' })}
        label={t(`carpool.cancel.${stage}.open`)}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        title={t(`carpool.cancel.${stage}.title`)}
        message={t(isPaid ? 'carpool.cancel.refund' : 'carpool.cancel.free', {
          amount: formatRupees(booking.amountPaise),
          name: nameOf(ride.host),
        })}
        confirmLabel={t(`carpool.cancel.${stage}.yes`)}
        cancelLabel={t('carpool.cancel.keep')}
        loading={cancel.isPending}
        onConfirm={() => cancel.mutate({ id: booking.id })}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
