import type { Booking } from '@humraah/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { useEta } from '@/api/tracking';
import { Column, IconButton, RouteRail, Row, StopDot, Text } from '@/components';
import { openDirections } from '@/features/tracking/open-directions';
import { t } from '@/i18n';

/** Where to board until the car has passed that point, and then where to get off. */
export function OwnStop({ booking }: { booking: Booking }): ReactElement {
  const { rideId, boardingPoint, dropStop } = booking;
  const eta = useEta(rideId);
  // With no word from the car, either end may be the one that matters.
  if (!eta) return <RouteRail compact stops={[boardingPoint, dropStop]} />;

  const isWaiting = eta.target === 'pickup';
  return (
    <Row gap="md">
      <StopDot kind={isWaiting ? 'pickup' : 'dropOff'} />
      <Column grow>
        <Text variant="row" weight="medium">
          {isWaiting
            ? t('carpool.booking.boardAt', { place: boardingPoint.label })
            : t('carpool.booking.leaveAt', { place: dropStop.label })}
        </Text>
      </Column>
      {isWaiting && (
        <IconButton
          variant="outlined"
          icon={Navigation}
          label={t('carpool.booking.directions')}
          onPress={() => void openDirections(boardingPoint, 'walking')}
        />
      )}
    </Row>
  );
}
