import {
  MAX_RIDE_CANCEL_REASON_LENGTH,
  type Booking,
  type CarpoolRide,
  type InputOf,
} from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { Button, Chip, ChipGroup, Sheet, showToast, Skeleton, Text, TextField } from '@/components';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { QueryView } from '@/features/server-data/query-view';
import { api } from '@/api/api';
import { useRideBookings, useSeatVerdicts } from '@/api/carpool';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { t } from '@/i18n';
import { sendBacklog } from '@/features/tracking';
import { filterByVerdict } from './bookings';
import { RefundNotice } from './refund-notice';
import { namePassengers } from './wording';

const REASONS = ['plans', 'car', 'unwell'] as const;

interface CancelRideProps {
  rideId: string;
  onClose: () => void;
}

export function CancelRideSheet({
  visible,
  ...props
}: CancelRideProps & { visible: boolean }): ReactElement {
  // The reason is held outside the sheet, so that it survives when the sheet is dismissed by
  // mistake.
  const [reason, setReason] = useState('');
  return (
    <Sheet visible={visible} title={t('hosting.cancel.title')} onClose={props.onClose}>
      <CancelRide {...props} reason={reason} setReason={setReason} />
    </Sheet>
  );
}

function CancelRide({
  rideId,
  onClose,
  reason,
  setReason,
}: CancelRideProps & { reason: string; setReason: (reason: string) => void }): ReactElement {
  const isOnline = useIsOnline();
  const bookings = useRideBookings(rideId);
  const verdicts = useSeatVerdicts(rideId, sendBacklog);
  const cancel = useAction(cancelAfterPings, {
    onSuccess: () => {
      showToast(t('hosting.cancel.done'));
      onClose();
    },
  });
  const all = bookings.data ?? [];
  const carried = [
    ...all.filter(({ status }) => status === 'completed'),
    ...filterByVerdict(all, verdicts.data ?? [], 'carried'),
  ];
  const live = all.filter((booking) => !booking.endedAt && !carried.includes(booking));

  return (
    <>
      <QueryView query={bookings} skeleton={<Skeleton height={20} />}>
        {() => <Text color="textSecondary">{describeCancelling(live, carried)}</Text>}
      </QueryView>
      <RefundNotice bookings={live} />
      {live.length > 0 && (
        <>
          <TextField
            label={t('hosting.cancel.reason')}
            maxLength={MAX_RIDE_CANCEL_REASON_LENGTH}
            returnKeyType="done"
            value={reason}
            onChangeText={setReason}
          />
          <ChipGroup>
            {REASONS.map((key) => t(`hosting.cancel.reasons.${key}`)).map((label) => (
              <Chip
                key={label}
                label={label}
                selected={label === reason}
                onPress={() => setReason(label)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      <OfflineReason words="hosting.offline" />
      <Button
        variant="danger"
        label={t('hosting.cancel.confirm')}
        disabled={!isOnline || !bookings.data}
        loading={cancel.isPending}
        onPress={() => cancel.mutate({ id: rideId, reason })}
      />
    </>
  );
}

/** Sends the queued pings first, because the server uses them to judge who has been carried. */
async function cancelAfterPings(input: InputOf<'cancelRide'>): Promise<CarpoolRide> {
  await sendBacklog();
  return api.cancelRide(input);
}

function describeCancelling(live: Booking[], carried: Booking[]): string {
  const sentences = [
    live.length > 0 && t('hosting.cancel.told', { names: namePassengers(...live) }),
    carried.length > 0 && t('hosting.cancel.carried', { names: namePassengers(...carried) }),
  ];
  return sentences.filter(Boolean).join(' ') || t('hosting.cancel.nobody');
}
