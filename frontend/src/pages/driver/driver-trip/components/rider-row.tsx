import { canCallOnTaxiTrip, formatRupees, type TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column, RatingLabel, Row, Text } from '@/components';
import { CallButton } from '@/features/calls/call-button';
import { UserAvatar } from '@/features/photos/user-avatar';
import { ChatButton } from '@/features/trips';
import { t } from '@/i18n';
import { CancelButton } from './cancel-button';

interface RiderRowProps {
  trip: TaxiTrip;
  onCancelled: () => void;
}

export function RiderRow({ trip, onCancelled }: RiderRowProps): ReactElement {
  const { rider } = trip;
  const method = t(`common.paymentMethod.${trip.paymentMethod}`);
  return (
    <Row gap="sm">
      <UserAvatar user={rider} size={44} />
      <Column grow>
        <Text variant="section" numberOfLines={1}>
          {rider.name}
        </Text>
        {trip.guest && (
          <Text variant="caption" numberOfLines={1}>
            {t('taxiOptions.guest.bookedBy', { name: trip.guest.bookerName })}
          </Text>
        )}
        <Row gap="sm" wrap>
          <RatingLabel rating={rider.ratingAvg} />
          <Text variant="label" color="textSecondary">
            {`${formatRupees(trip.fareEstimatePaise)} · ${method}`}
          </Text>
        </Row>
      </Column>
      <ChatButton tripRef={trip.id} compact />
      {canCallOnTaxiTrip(trip) && <CallButton tripRef={trip.id} compact />}
      {trip.status !== 'in_progress' && <CancelButton trip={trip} onCancelled={onCancelled} />}
    </Row>
  );
}
