import type { ReactElement } from 'react';

import { Card, Column, Notice, Row, Text } from '@/components';
import { describeLength } from '@/features/hosting/wording';
import { RouteMap } from '@/features/places/route-map';
import { TripStatusTag } from '@/features/trips';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/format';
import { MAP_HEIGHT, useStyles } from '../hosted-ride.style';
import { listBoardingPoints } from '../ride-with-bookings';
import { PassengersByStop, type PassengersByStopProps } from './passengers-by-stop';

/** Shows the ride's map, day and stops, with who gets in and out at each. */
export function RideCard(props: PassengersByStopProps): ReactElement {
  const styles = useStyles();
  const { ride, bookings } = props;
  const { startedAt, endedAt, drivenPolyline } = ride;
  const isUnbooked = !endedAt && bookings.every((booking) => booking.endedAt);

  return (
    <Card padded={false}>
      <RouteMap
        stops={ride.stops}
        boardingPoints={listBoardingPoints(props)}
        polyline={drivenPolyline ?? ride.polyline}
        height={MAP_HEIGHT}
        smallEnds={ride.stops.length > 2}
      />
      <Column gap="lg" style={styles.cardBody}>
        <Row align="flex-start">
          <Column grow>
            <Text role="heading" variant="section">
              {formatDay(ride.departAt)}
            </Text>
            <Text variant="caption">
              {drivenPolyline && startedAt && endedAt
                ? t('hosting.ride.asDriven', {
                    from: formatTime(startedAt),
                    to: formatTime(endedAt),
                  })
                : describeLength(ride)}
            </Text>
          </Column>
          <TripStatusTag kind="ride" status={ride.status} />
        </Row>
        <PassengersByStop {...props} />
        {isUnbooked && <Notice message={t('hosting.ride.noBookings')} />}
      </Column>
    </Card>
  );
}
