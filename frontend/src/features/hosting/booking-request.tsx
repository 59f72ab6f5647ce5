import type { Booking } from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button, Column, Row, showToast, Tag, Text } from '@/components';
import { ChatButton, PersonRow } from '@/features/trips';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { PassengerEnds } from './passenger-ends';
import { describeBooking, namePassengers } from './wording';

const CLOCK_TICK_MS = 10_000;

/** Shows a booking request that waits for the host's answer. */
export function BookingRequest({ booking }: { booking: Booking }): ReactElement {
  const isOnline = useIsOnline();
  const { id, expiresAt } = booking;
  const name = namePassengers(booking);
  const accept = useAction(api.acceptBooking, { onSuccess: showOutcome });
  const reject = useAction(api.rejectBooking, {
    onSuccess: () => showToast(t('hosting.request.rejected', { name })),
  });

  return (
    <Column gap="md">
      <PersonRow
        user={booking.passenger}
        role="passenger"
        trailing={<ChatButton tripRef={id} compact />}
      />
      <PassengerEnds booking={booking} />
      <Row justify="space-between" wrap>
        <Text variant="label" color="textSecondary">
          {describeBooking(booking)}
        </Text>
        {expiresAt ? <TimeLeft expiresAt={expiresAt} /> : null}
      </Row>
      <Row>
        <Button
          grow
          size="small"
          variant="secondary"
          label={t('hosting.request.reject')}
          accessibilityLabel={t('hosting.request.rejectNamed', { name })}
          disabled={!isOnline || accept.isPending}
          loading={reject.isPending}
          onPress={() => reject.mutate({ id })}
        />
        <Button
          grow
          size="small"
          variant="tonal"
          label={t('hosting.request.accept')}
          accessibilityLabel={t('hosting.request.acceptNamed', { name })}
          disabled={!isOnline || reject.isPending}
          loading={accept.isPending}
          onPress={() => accept.mutate({ id })}
        />
      </Row>
    </Column>
  );
}

/** Accepting charges the passenger, which can take a while, or fail. */
function showOutcome(booking: Booking): void {
  const name = namePassengers(booking);
  if (booking.endedAt) showToast(t('hosting.request.paymentFailed', { name }), { kind: 'error' });
  else if (booking.isCharging) showToast(t('hosting.request.charging', { name }));
  else showToast(t('hosting.request.accepted', { name }), { kind: 'success' });
}

export function TimeLeft({ expiresAt }: { expiresAt: string }): ReactElement {
  const duration = formatDuration(differenceInSeconds(expiresAt, useNow(CLOCK_TICK_MS)));
  return (
    <Tag tone="warning" icon={Hourglass} label={t('hosting.request.timeLeft', { duration })} />
  );
}
