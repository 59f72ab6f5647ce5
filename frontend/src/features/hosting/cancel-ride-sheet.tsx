import {
  MAX_RIDE_CANCEL_REASON_LENGTH,
  readyCancelReasons,
  type Booking,
  type CarpoolRide,
  type InputOf,
} from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useRideBookings, useSeatVerdicts } from '@/api/carpool';
import { useIsOnline } from '@/api/connection';
import { useFollowingRides } from '@/api/hosting';
import { useAction } from '@/api/use-action';
import { Button, Chip, ChipGroup, Sheet, showToast, Skeleton, Text, TextField } from '@/components';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { QueryView } from '@/features/server-data/query-view';
import { sendBacklog } from '@/features/tracking';
import { getLanguage, t } from '@/i18n';
import { filterByVerdict } from './bookings';
import { RefundNotice } from './refund-notice';
import { SeriesScopeChoice, type SeriesScope } from './series-scope';
import { namePassengers } from './wording';

interface CancelRideProps {
  ride: CarpoolRide;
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
  ride,
  onClose,
  reason,
  setReason,
}: CancelRideProps & { reason: string; setReason: (reason: string) => void }): ReactElement {
  const isOnline = useIsOnline();
  const bookings = useRideBookings(ride.id);
  const verdicts = useSeatVerdicts(ride.id, sendBacklog);
  const following = useFollowingRides(ride).data;
  const [scope, setScope] = useState<SeriesScope>('one');
  const alsoCancelled = scope === 'following' ? following : undefined;
  const laterBookings = alsoCancelled?.bookingsToCancel ?? 0;
  const cancel = useAction(cancelAfterPings, {
    onSuccess: () => {
      showToast(t(alsoCancelled ? 'series.cancel.done' : 'hosting.cancel.done'));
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
      {following && following.ridesToCancel > 0 && (
        <SeriesScopeChoice
          value={scope}
          followingCount={following.ridesToCancel}
          followingCaption={
            following.ridesToCancel > following.ridesToEdit
              ? t('series.cancel.withReturns')
              : undefined
          }
          onChange={setScope}
        />
      )}
      <QueryView query={bookings} skeleton={<Skeleton height={20} />}>
        {() => (
          <Text color="textSecondary">{describeCancelling(live, carried, laterBookings)}</Text>
        )}
      </QueryView>
      <RefundNotice bookings={live} />
      {live.length + laterBookings > 0 && (
        <>
          <TextField
            label={t('hosting.cancel.reason')}
            maxLength={MAX_RIDE_CANCEL_REASON_LENGTH}
            returnKeyType="done"
            value={reason}
            onChangeText={setReason}
          />
          <ChipGroup>
            {readyCancelReasons
              .map((ready) => ready[getLanguage()])
              .map((label) => (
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
        label={
          alsoCancelled
            ? t('series.cancel.confirm', { count: alsoCancelled.ridesToCancel + 1 })
            : t('hosting.cancel.confirm')
        }
        disabled={!isOnline || !bookings.data}
        loading={cancel.isPending}
        onPress={() => cancel.mutate({ id: ride.id, reason, scope })}
      />
    </>
  );
}

/** Sends the queued pings first, because the server uses them to judge who has been carried. */
async function cancelAfterPings({
  scope,
  ...input
}: InputOf<'cancelRide'> & { scope: SeriesScope }): Promise<CarpoolRide> {
  await sendBacklog();
  return scope === 'one' ? api.cancelRide(input) : api.cancelFollowingRides(input);
}

function describeCancelling(live: Booking[], carried: Booking[], laterBookings: number): string {
  const sentences = [
    live.length > 0 && t('hosting.cancel.told', { names: namePassengers(...live) }),
    carried.length > 0 && t('hosting.cancel.carried', { names: namePassengers(...carried) }),
    laterBookings > 0 && t('series.cancel.booked', { count: laterBookings }),
  ];
  return sentences.filter(Boolean).join(' ') || t('hosting.cancel.nobody');
}
