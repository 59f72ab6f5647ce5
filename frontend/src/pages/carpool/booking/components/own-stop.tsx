import type { Booking } from '@humraah/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { useEta } from '@/api/tracking';
import { Column, IconButton, RouteRail, Row, StopDot, Text } from '@/components';
import { openDirections } from '@/features/tracking/open-directions';
import { t } from '@/i18n';

/** Shows the boarding point until the car has passed it, and then the drop-off stop. */
export function OwnStop({ booking }: { booking: Booking }): ReactElement {
  const { rideId, boardingPoint, dropStop } = booking;
  const eta = useEta(rideId);
  // Without an ETA the car's position is unknown, so both ends are shown.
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
